import { phrase, t, type ErrorCode, type ErrorReply } from '@hybrid-school/core'

export const OFFLINE_MESSAGE = phrase('You are offline.')

/**
 * - `refused`: our own API said no (4xx), and `code` says why. Only this kind is a verdict.
 * - `server`: a 5xx, from our server (with a `code`) or from a proxy before it.
 * - `intercepted`: something else answered, such as a Wi-Fi sign-in page.
 */
export type FailureKind = 'refused' | 'server' | 'timeout' | 'unreachable' | 'intercepted'

export class ApiFailure extends Error {
  override name = 'ApiFailure'

  constructor(
    readonly kind: FailureKind,
    message: string,
    readonly status?: number,
    readonly code?: ErrorCode,
    readonly details: Omit<ErrorReply, 'code' | 'message'> = {},
  ) {
    super(message)
  }
}

/** Whether our own API refused: with one of `codes`, if any are given. */
export function isRefusal(
  error: unknown,
  ...codes: ErrorCode[]
): error is ApiFailure & { kind: 'refused'; code: ErrorCode } {
  if (!(error instanceof ApiFailure) || error.kind !== 'refused') return false
  return codes.length === 0 || codes.some((code) => code === error.code)
}

/** What our own API said of one field of the request, if anything. */
export const problemWith = (error: unknown, field: string) =>
  isRefusal(error)
    ? error.details.problems?.find((problem) => problem.field === field)?.message
    : undefined

/** Twice more, unless our own API has given its verdict. */
export const worthRetrying = (failures: number, error: unknown) => failures < 2 && !isRefusal(error)

/** The item is no longer this account's to see. */
export const isGone = (error: unknown): boolean => isRefusal(error, 'forbidden', 'not_found')

export const isOffline = (error: unknown): boolean =>
  error instanceof ApiFailure && (error.kind === 'unreachable' || error.kind === 'intercepted')

/** A sentence to show for whatever was thrown. */
export const failureMessage = (error: unknown) =>
  error instanceof ApiFailure ? error.message : t('Something went wrong. Try again.')
