import { CONTENT_LIMITS, optionLetter, t, type ListedAnswers } from '@hybrid-school/core'
import type { FieldErrors } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { Icon, Tappable, TextField } from '../../components/ui'
import { Field } from '../../components/ui/Field'
import { colors, sizes, space } from '../../theme'
import { AddRow, RemoveRow, replaced, rowStyles } from './rows'

const MARKS = {
  radio: { on: 'checkmark-circle', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const

/** Takes out an option, and keeps the key on the options that it marked. */
const withoutOption = ({ options, correct }: ListedAnswers, removed: number) => ({
  options: options.filter((_, index) => index !== removed),
  correct: correct
    .filter((index) => index !== removed)
    .map((index) => (index > removed ? index - 1 : index)),
})

interface OptionsFieldProps {
  label: string
  control: keyof typeof MARKS
  typed: ListedAnswers
  errors: FieldErrors<ListedAnswers> | undefined
  locked: boolean
  onChange: (change: Partial<ListedAnswers>) => void
}

export function OptionsField({
  label,
  control,
  typed,
  errors,
  locked,
  onChange,
}: OptionsFieldProps) {
  const { options, correct } = typed
  function mark(option: number) {
    if (control === 'radio') return onChange({ correct: [option] })
    onChange({
      correct: correct.includes(option)
        ? correct.filter((other) => other !== option)
        : [...correct, option],
    })
  }
  return (
    <Field label={label} error={errors?.options?.message ?? errors?.correct?.message}>
      {options.map((option, index) => {
        const letter = optionLetter(index)
        const name = t('Option {letter}', { letter })
        const marked = correct.includes(index)
        return (
          <View key={index} style={rowStyles.row}>
            <Tappable
              role={control}
              aria-label={t('Option {letter} is correct', { letter })}
              aria-checked={marked}
              onPress={() => mark(index)}
              style={styles.mark}
            >
              <Icon
                name={MARKS[control][marked ? 'on' : 'off']}
                size={26}
                color={marked ? colors.good : colors.muted}
              />
            </Tappable>
            <TextField
              hideLabel
              label={name}
              placeholder={name}
              style={rowStyles.fill}
              value={option}
              onChangeText={(text) => onChange({ options: replaced(options, index, text) })}
              error={errors?.options?.[index]?.message}
            />
            {!locked && options.length > 2 && (
              <RemoveRow
                label={t('Remove Option {letter}', { letter })}
                onPress={() => onChange(withoutOption(typed, index))}
              />
            )}
          </View>
        )
      })}
      {!locked && options.length < CONTENT_LIMITS.options && (
        <AddRow label={t('Add option')} onPress={() => onChange({ options: [...options, ''] })} />
      )}
    </Field>
  )
}

const styles = StyleSheet.create({
  mark: {
    width: sizes.touch,
    height: sizes.control,
    marginLeft: -space.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
