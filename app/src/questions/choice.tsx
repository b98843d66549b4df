import { isAnswered, phrase, t } from '@hybrid-school/core'
import { Text } from '../components/ui'
import type { ViewsOf } from './kind'
import { OptionList } from './OptionList'

type ChoiceViews = ViewsOf<'single' | 'multi'>

/** What single and multiple choice have in common. */
function choiceViews(control: 'radio' | 'checkbox') {
  return {
    icon: 'help-outline',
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

export const single: ChoiceViews = {
  ...choiceViews('radio'),
  name: phrase('Single choice'),
  instruction: phrase('Single choice'),
  answeredBy: 'oneTap',
  editor: ({ choiceEditor }) =>
    choiceEditor('radio', {
      label: phrase('Options: mark the correct one'),
      addLabel: phrase('Add single choice'),
    }),
}

export const multi: ChoiceViews = {
  ...choiceViews('checkbox'),
  name: phrase('Multiple choice'),
  instruction: phrase('Choose all that apply'),
  answeredBy: 'taps',
  editor: ({ choiceEditor }) =>
    choiceEditor('checkbox', {
      label: phrase('Options: mark all that are correct'),
      addLabel: phrase('Add multiple choice'),
    }),
}
