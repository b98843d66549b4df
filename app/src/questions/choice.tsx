import { isAnswered, t, type Phrase } from '@hybrid-school/core'
import * as z from 'zod'
import { Text } from '../components/ui'
import type { ViewsOf } from './kind'
import { OptionList } from './OptionList'

interface ChoiceLook {
  control: 'radio' | 'checkbox'
  /** Above the options in the editor. */
  label: Phrase
}

export type ChoiceViews = ViewsOf<'single' | 'multi', { options: string[]; correct: number[] }>

/** What single and multiple choice have in common. */
export function choiceViews({ control, label }: ChoiceLook) {
  const key = z.array(z.number())
  return {
    icon: 'help-outline',
    Typed: z.object({
      options: z.array(z.string()).catch(['', '']),
      correct: (control === 'radio' ? key.max(1) : key).catch([]),
    }),
    toTyped: ({ options, correct = [] }) => ({ options, correct }),
    fromTyped: (typed) => typed,
    Editor: ({ parts: { OptionsField }, ...props }) => (
      <OptionsField {...props} control={control} label={t(label)} />
    ),
    keyPicker: control,

    AnswerField: ({ question, given: { choice = [] }, onChange }) => (
      <OptionList {...{ control, question, choice }} onChange={(choice) => onChange({ choice })} />
    ),
    GivenAnswer: ({ question, given: { choice = [] } }) => (
      <OptionList {...{ control, question, choice }} correct={question.correct} />
    ),
    Key: ({ question, question: { correct = [] } }) => (
      <OptionList {...{ control, question, correct }} choice={correct} />
    ),
    Review: ({ question, answer }) => (
      <>
        {!isAnswered(question, answer) && <Text color="muted">{t('Not answered.')}</Text>}
        <OptionList {...{ control, question }} choice={answer.choice} correct={question.correct} />
      </>
    ),
  } satisfies Partial<ChoiceViews>
}
