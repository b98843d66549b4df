import { phrase } from '@hybrid-school/core'
import { choiceViews, type ChoiceViews } from './choice'

export const single: ChoiceViews = {
  ...choiceViews({ control: 'radio', label: phrase('Options: mark the correct one') }),
  name: phrase('Single choice'),
  addLabel: phrase('Add single choice'),
  instruction: phrase('Single choice'),
  answeredBy: 'oneTap',
}
