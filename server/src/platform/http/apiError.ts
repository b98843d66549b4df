import {
  ERROR_STATUS,
  inLocale,
  paramsOf,
  t,
  wordIn,
  type ErrorCode,
  type ErrorReply,
  type InputProblem,
  type Locale,
  type Phrase,
} from '@hybrid-school/core'

type Details = Pick<ErrorReply, 'field' | 'reason'>

/** A refusal as plain data, which can cross a thread. */
export interface Refusal {
  code: ErrorCode
  words: Phrase
  details: Details
}

export const joinProblems = (problems: InputProblem[]) =>
  problems.map(({ field, message }) => (field ? `${field}: ${message}` : message)).join('; ')

/** A refusal whose words are fit to show to the user. Its `message` is in English, for the logs. */
export class ApiError extends Error implements Refusal {
  constructor(
    readonly code: ErrorCode,
    readonly words: Phrase,
    readonly details: Details = {},
  ) {
    super(joinProblems([{ field: details.field, message: wordIn('en', words) }]))
  }

  get status() {
    return ERROR_STATUS[this.code]
  }

  /** In the current locale. There is at least one. */
  protected wordProblems(): InputProblem[] {
    return [{ field: this.details.field, message: t(this.words), params: paramsOf(this.words) }]
  }

  toReply(locale: Locale): ErrorReply {
    const problems = inLocale(locale, () => this.wordProblems())
    return {
      code: this.code,
      ...problems[0],
      message: joinProblems(problems),
      problems: problems.some(({ field }) => field) ? problems : undefined,
      reason: this.details.reason,
    }
  }
}

/** Another network's rows are never found, so they answer 404 like those that don't exist. */
export function found<Row>(row: Row | undefined, missing: Phrase): Row {
  if (row === undefined) throw new ApiError('not_found', missing)
  return row
}
