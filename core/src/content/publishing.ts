import type { Question } from './schemas'

type Shape = Pick<Question, 'id' | 'kind' | 'options' | 'points'>

/** Answers name options by position, so moving one would change what students picked. */
const movesAnOption = (before: string[], after: string[]) =>
  after.some(
    (option, index) =>
      option !== before[index] &&
      before.some((old, oldIndex) => old === option && after[oldIndex] !== old),
  )

/**
 * A published test keeps its questions, options and points, because answers to them may be waiting
 * on a phone. Says what an edit does that it may not, or gives null.
 */
export function forbiddenTestEdit(published: Shape[], edited: Shape[]): string | null {
  const publishedById = new Map(published.map((question) => [question.id, question]))
  if (edited.length !== published.length || edited.some(({ id }) => !publishedById.has(id))) {
    return 'questions: A published test keeps its questions. Copy it to add or remove one.'
  }
  for (const [index, { id, kind, options, points }] of edited.entries()) {
    const before = publishedById.get(id)!
    const kept = (field: string) =>
      `questions.${index}.${field}: A published question keeps its ${field}. Copy the test to change that.`
    if (kind !== before.kind) return kept('kind')
    if (points !== before.points) return kept('points')
    if (options.length !== before.options.length || movesAnOption(before.options, options)) {
      return kept('options')
    }
  }
  return null
}
