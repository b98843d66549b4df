import { phrase } from '@hybrid-school/core'
import { choiceViews, type ChoiceViews } from './choice'

export const multi: ChoiceViews = {
  ...choiceViews({ control: 'checkbox', label: phrase('Options: mark all that are correct') }),
  name: phrase('Multiple choice'),
  addLabel: phrase('Add multiple choice'),
  instruction: phrase('Choose all that apply'),
  answeredBy: 'taps',
}
