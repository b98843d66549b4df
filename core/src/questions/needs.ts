import { QuestionKind, type ShownQuestion } from './registry'

/** In which an app lists what it can show of a question, so that it is never given more. */
export const SHOWS_HEADER = 'x-shows-questions'

export const ALL_NEEDS = [...QuestionKind.options, 'html', 'passage']

export const needsOf = ({ kind, format, passageId }: ShownQuestion) => [
  kind,
  ...(format === 'html' ? ['html'] : []),
  ...(passageId ? ['passage'] : []),
]
