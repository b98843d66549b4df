import { currentLocale, verbatim, type InputProblem } from '@hybrid-school/core'
import type * as z from 'zod'
import { ApiError, joinProblems } from './apiError'

const MAX_PROBLEMS_NAMED = 5
const MAX_PATH_SHOWN = 100

function paramsOf(issue: z.core.$ZodIssue): InputProblem['params'] {
  if (issue.code === 'too_big') return { most: Number(issue.maximum) }
  if (issue.code === 'too_small') return { least: Number(issue.minimum) }
  if (issue.code === 'invalid_type') return { expected: issue.expected }
}

const problemsOf = ({ issues }: z.ZodError): InputProblem[] =>
  issues.slice(0, MAX_PROBLEMS_NAMED).map((issue) => ({
    field: issue.path.join('.').slice(0, MAX_PATH_SHOWN) || undefined,
    message: issue.message,
    params: paramsOf(issue),
  }))

/**
 * Input that its schema refused. zod words its issues as it finds them, before the reader is known,
 * so for a reader of another language the input is checked again. Good input never pays for that.
 */
export class InvalidInput extends ApiError {
  private readonly wordedIn = currentLocale()
  private readonly problems: InputProblem[]
  private readonly checkAgain: () => z.ZodError

  constructor(error: z.ZodError, checkAgain = () => error) {
    const problems = problemsOf(error)
    super('invalid_request', verbatim(joinProblems(problems)))
    this.problems = problems
    this.checkAgain = checkAgain
  }

  protected override wordProblems() {
    return currentLocale() === this.wordedIn ? this.problems : problemsOf(this.checkAgain())
  }
}

/** In the form that Fastify asks of a validator. */
export function checkInput<Value>(schema: z.ZodType<Value>, input: unknown) {
  const result = schema.safeParse(input)
  if (result.success) return { value: result.data, error: undefined }
  return { error: new InvalidInput(result.error, () => schema.safeParse(input).error!) }
}

export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown) {
  const { value, error } = checkInput(schema, input)
  if (error) throw error
  return value
}
