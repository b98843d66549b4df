import { htmlOfPlainText, t, type Phrase } from '@hybrid-school/core'
import { useState } from 'react'
import * as z from 'zod'
import type { EditorProps, KindEditor } from './kind'
import { OptionsField, type TypedOptions } from './OptionsField'
import { AddRow } from './rows'

export const trueOrFalse = () => [t('True'), t('False')].map(htmlOfPlainText)

export function choiceEditor(
  control: 'radio' | 'checkbox',
  words: { label: Phrase; addLabel: Phrase },
): KindEditor<'single' | 'multi', Required<TypedOptions>> {
  const key = z.array(z.number())
  return {
    addLabel: words.addLabel,
    Typed: z.object({
      options: z.array(z.string()).min(1).catch(['', '']),
      correct: (control === 'radio' ? key.max(1) : key).catch([]),
      optionFeedback: z.array(z.string()).catch([]),
    }),
    toTyped: ({ options, correct = [], optionFeedback = [] }) => ({
      options,
      correct,
      optionFeedback,
    }),
    fromTyped: (typed) => typed,
    Editor: function ChoiceEditor(props: EditorProps<Required<TypedOptions>>) {
      const { options, optionFeedback } = props.typed
      const [withFeedback, setWithFeedback] = useState(optionFeedback.some(Boolean))
      return (
        <OptionsField {...props} {...{ control, withFeedback }} label={t(words.label)}>
          {control === 'radio' && !options.some(Boolean) && (
            <AddRow
              label={t('Use True and False')}
              onPress={() => props.onChange({ options: trueOrFalse(), correct: [] })}
            />
          )}
          {!withFeedback && (
            <AddRow label={t('Add feedback')} onPress={() => setWithFeedback(true)} />
          )}
        </OptionsField>
      )
    },
  }
}
