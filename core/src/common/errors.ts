import * as z from 'zod'

/** Every refusal the API can give, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  unauthenticated: 401,
  wrong_code: 401,
  link_expired: 401,
  /** The person has been erased, so a device must wipe all that it holds of them. */
  erased: 401,
  forbidden: 403,
  no_membership: 403,
  wrong_start_code: 403,
  not_found: 404,
  conflict: 409,
  already_submitted: 409,
  edited_elsewhere: 409,
  upload_pending: 409,
  closed: 410,
  too_large: 413,
  unsupported_type: 415,
  rate_limited: 429,
  internal: 500,
  report_failed: 500,
  unavailable: 503,
  storage_full: 507,
} as const

export type ErrorCode = keyof typeof ERROR_STATUS

export const InputProblem = z.object({
  /** A path into the request, such as `questions.0.prompt`. */
  field: z.string().optional(),
  /** Fit to show beside the field, which it does not name. */
  message: z.string(),
  /** The figures and names that the message was filled in with. */
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
})
export type InputProblem = z.infer<typeof InputProblem>

export const ErrorReply = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  /** In the reader's language, with the path of each field before its problem. */
  message: z.string(),
  /** These two are the first problem's. */
  field: InputProblem.shape.field,
  params: InputProblem.shape.params,
  /** When a field is at fault: each problem by itself, up to five. */
  problems: z.array(InputProblem).optional(),
  /** With `unauthenticated`: the user was deactivated or deleted, so signing in again cannot help. */
  reason: z.literal('account_closed').optional(),
})
export type ErrorReply = z.infer<typeof ErrorReply>
