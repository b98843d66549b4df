import { ERROR_STATUS, type ErrorCode, type ErrorReply } from '@hybrid-school/core'

/** A refusal whose message is fit to show to the user. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Omit<ErrorReply, 'code' | 'message'> = {},
  ) {
    super(message)
  }

  get status() {
    return ERROR_STATUS[this.code]
  }

  toReply(): ErrorReply {
    return { code: this.code, message: this.message, ...this.details }
  }
}

/** Another network's rows are never found, so they answer 404 like those that don't exist. */
export function found<Row>(row: Row | undefined, noun: string): Row {
  if (row === undefined) throw new ApiError('not_found', `There is no such ${noun}.`)
  return row
}
