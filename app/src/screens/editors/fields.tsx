import { fold, t } from '@hybrid-school/core'
import { useController, type FieldPathByValue } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { Button, Inline, Stack, TextField, type TextFieldProps } from '../../components/ui'
import type { ItemValues } from './formModel'

const MAX_SUGGESTIONS = 4

interface SuggestingFieldProps extends TextFieldProps {
  suggestions?: readonly string[]
  onPick?: (suggestion: string) => void
}

/** Free text, with the spellings already in use offered beneath it. */
export function SuggestingField({
  suggestions = [],
  onPick,
  style,
  ...field
}: SuggestingFieldProps) {
  const typed = fold(field.value ?? '')
  const matches = suggestions.filter((suggestion) => fold(suggestion).includes(typed))
  const settled = !onPick && matches.some((match) => fold(match) === typed)
  const offered = settled ? [] : matches.slice(0, MAX_SUGGESTIONS)
  return (
    <Stack gap="xs" style={style}>
      <TextField {...field} />
      {offered.length > 0 && (
        <Inline style={styles.suggestions}>
          {offered.map((suggestion) => (
            <Button
              key={suggestion}
              variant="link"
              icon="add"
              label={suggestion}
              accessibilityLabel={t('Use {suggestion}', { suggestion })}
              onPress={() => (onPick ?? field.onChangeText)?.(suggestion)}
            />
          ))}
        </Inline>
      )}
    </Stack>
  )
}

export function FormText({
  name,
  ...props
}: SuggestingFieldProps & { name: FieldPathByValue<ItemValues, string> }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<ItemValues, typeof name>({ name })
  return (
    <SuggestingField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
    />
  )
}

const styles = StyleSheet.create({ suggestions: { rowGap: 0 } })
