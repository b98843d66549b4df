import { CONTENT_LIMITS, optionLetter, t, type ListedAnswers } from '@hybrid-school/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { RichInput } from '../../components/richText'
import { Icon, Inline, Stack, Tappable } from '../../components/ui'
import { Field } from '../../components/ui/Field'
import { colors, sizes, space } from '../../theme'
import { problemAt, type EditorProps } from './kind'
import { AddRow, RemoveRow, replaced, rowStyles, without, withoutOption } from './rows'
import { useRows } from './useRows'

const MARKS = {
  radio: { on: 'checkmark-circle', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const

export type TypedOptions = ListedAnswers & { optionFeedback?: string[] }

interface OptionsFieldProps extends Omit<EditorProps<TypedOptions>, 'inTest'> {
  label: string
  control: keyof typeof MARKS
  withFeedback?: boolean
  /** Go beside "Add option". */
  children?: ReactNode
}

export function OptionsField({ control, typed, errors, onChange, ...props }: OptionsFieldProps) {
  const { options, correct } = typed
  const feedback = options.map((_, option) => typed.optionFeedback?.[option] ?? '')
  const rows = useRows({
    count: options.length,
    range: [2, CONTENT_LIMITS.options],
    locked: props.locked,
    lastIsBlank: !options.at(-1),
    add: () => onChange({ options: [...options, ''] }),
    remove: (option) =>
      onChange({ ...withoutOption(typed, option), optionFeedback: without(feedback, option) }),
    onDone: props.onDone,
  })

  function mark(option: number) {
    if (control === 'radio') return onChange({ correct: [option] })
    onChange({
      correct: correct.includes(option)
        ? correct.filter((other) => other !== option)
        : [...correct, option],
    })
  }

  return (
    <Field label={props.label} error={problemAt(errors, 'options') ?? problemAt(errors, 'correct')}>
      {options.map((option, index) => {
        const letter = optionLetter(index)
        const name = t('Option {letter}', { letter })
        const feedbackName = t('Feedback on option {letter}', { letter })
        const marked = correct.includes(index)
        return (
          <View key={rows.keyOf(index)} style={rowStyles.row}>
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
            <Stack gap="xs" style={rowStyles.fill}>
              <RichInput
                {...rows.field(index)}
                hideLabel
                label={name}
                placeholder={name}
                value={option}
                onChange={(html) => onChange({ options: replaced(options, index, html) })}
                error={problemAt(errors, 'options', index)}
              />
              {props.withFeedback && (
                <RichInput
                  label={feedbackName}
                  style={styles.feedback}
                  value={feedback[index]!}
                  onChange={(html) => onChange({ optionFeedback: replaced(feedback, index, html) })}
                  error={problemAt(errors, 'optionFeedback', index)}
                />
              )}
            </Stack>
            {rows.canRemove && (
              <RemoveRow
                label={t('Remove Option {letter}', { letter })}
                onPress={() => rows.remove(index)}
              />
            )}
          </View>
        )
      })}
      <Inline gap="xs">
        {rows.canAdd && <AddRow label={t('Add option')} onPress={rows.add} />}
        {props.children}
      </Inline>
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
  feedback: { marginBottom: space.sm },
})
