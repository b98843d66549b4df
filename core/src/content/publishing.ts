import type { Question } from './schemas'

/** What a question still needs before students can be given it. */
export function unfinishedFields({
  kind,
  prompt,
  options,
  correct,
  keywords,
}: Pick<Question, 'kind' | 'prompt' | 'options' | 'correct' | 'keywords'>) {
  const missing: { path: (string | number)[]; message: string }[] = []
  const needText = (text: string, ...path: (string | number)[]) => {
    if (!text) missing.push({ path, message: 'Fill this in.' })
  }
  needText(prompt, 'prompt')
  if (kind === 'essay') {
    keywords.forEach(({ term }, index) => needText(term, 'keywords', index, 'term'))
    return missing
  }
  options.forEach((option, index) => needText(option, 'options', index))
  if (options.length < 2) missing.push({ path: ['options'], message: 'Give at least two options.' })
  else if (correct.length === 0)
    missing.push({ path: ['correct'], message: 'Mark the correct option.' })
  return missing
}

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
