import { QuestionKind, type ShownQuestion } from './registry'

/** In which an app lists what it can show of a question, so that it is never given more. */
export const SHOWS_HEADER = 'x-shows-questions'

export const ALL_NEEDS = [...QuestionKind.options, 'html', 'passage', 'notes', 'photos']

const hasNotes = ({ explanation, optionFeedback, keywords }: ShownQuestion) =>
  !!(explanation ?? optionFeedback ?? keywords?.some(({ alternatives }) => alternatives))

/** A student can do without a question's notes, but an editor that did not know them would drop them. */
export const needsOf = (question: ShownQuestion, toEdit: boolean) => [
  question.kind,
  ...(question.format === 'html' ? ['html'] : []),
  ...(question.passageId ? ['passage'] : []),
  ...('acceptsPhotos' in question ? ['photos'] : []),
  ...(toEdit && hasNotes(question) ? ['notes'] : []),
]
