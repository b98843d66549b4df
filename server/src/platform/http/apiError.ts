import {
  ERROR_STATUS,
  inLocale,
  t,
  type ErrorCode,
  type ErrorReply,
  type Phrase,
} from '@hybrid-school/core'

export interface Problem {
  words: Phrase
  /** The path of the request's field that is at fault, such as `questions.0.prompt`. */
  field?: string
}

/** A refusal as plain data, which can cross a thread. */
export interface Refusal {
  code: ErrorCode
  words: Phrase
  details?: Pick<Problem, 'field'> & Pick<ErrorReply, 'reason'>
}

/** A refusal whose words are fit to show to the user. Its `message` is in English, for the logs. */
export class ApiError extends Error implements Refusal {
  constructor(
    readonly code: ErrorCode,
    readonly words: Phrase,
    readonly details: NonNullable<Refusal['details']> = {},
  ) {
    super(inLocale('en', () => [details.field, t(words)].filter(Boolean).join(': ')))
  }

  get status() {
    return ERROR_STATUS[this.code]
  }

  toReply(): ErrorReply {
    return {
      code: this.code,
      message: this.message,
      ...(this.details.reason && { reason: this.details.reason }),
    }
  }
}

/** Another network's rows are never found, so they answer 404 like those that don't exist. */
export function found<Row>(row: Row | undefined, missing: Phrase): Row {
  if (row === undefined) throw new ApiError('not_found', missing)
  return row
}
