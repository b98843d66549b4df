import { phrase } from '../messages'
import { rulesOf, type FieldProblem, type Question } from '../questions'

function forbiddenQuestionEdit(published: Question, edited: Question): FieldProblem | undefined {
  if (edited.kind !== published.kind) {
    const message = phrase('A published question keeps its kind. Copy the test to change that.')
    return { path: ['kind'], message }
  }
  if (edited.points !== published.points) {
    const message = phrase('A published question keeps its points. Copy the test to change that.')
    return { path: ['points'], message }
  }
  return rulesOf(published).forbiddenEdit?.(published, edited)
}

/**
 * A published test keeps its questions and their points, because answers to them may be waiting
 * on a phone. Says what an edit does that it may not, or gives null.
 */
export function forbiddenTestEdit(published: Question[], edited: Question[]): FieldProblem | null {
  const publishedById = new Map(published.map((question) => [question.id, question]))
  if (edited.length !== published.length || edited.some(({ id }) => !publishedById.has(id))) {
    const message = phrase('A published test keeps its questions. Copy it to add or remove one.')
    return { path: ['questions'], message }
  }
  for (const [index, question] of edited.entries()) {
    const problem = forbiddenQuestionEdit(publishedById.get(question.id)!, question)
    if (problem) return { ...problem, path: ['questions', index, ...problem.path] }
  }
  return null
}
