import { phrase, sizeInWords, verbatim, type ErrorCode, type Phrase } from '@hybrid-school/core'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { ZodError } from 'zod'
import { ApiError } from './apiError'
import { asOutage } from './outages'

const MAX_PROBLEMS_NAMED = 5
const MAX_PATH_SHOWN = 100

const CODE_BY_STATUS: Record<number, ErrorCode> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
  429: 'rate_limited',
}

/** The framework's own words for these repeat the whole address, or don't say what to do. */
const MESSAGE_BY_CODE: Record<string, Phrase> = {
  FST_ERR_BAD_URL: phrase('The address is not percent-encoded properly.'),
  FST_ERR_MAX_PARAM_LENGTH: phrase('A part of the address is too long.'),
  FST_ERR_CTP_INVALID_MEDIA_TYPE: phrase('This Content-Type is not accepted here.'),
}

function invalid(problems: { path: string; message?: string }[]) {
  const named = problems
    .slice(0, MAX_PROBLEMS_NAMED)
    .map(({ path, message }) => (path ? `${path.slice(0, MAX_PATH_SHOWN)}: ${message}` : message))
  return new ApiError('invalid_request', verbatim(named.join('; ')))
}

/** Turns anything thrown into a refusal that names its cause and leaks nothing. */
export function toApiError(thrown: unknown): ApiError {
  if (thrown instanceof ApiError) return thrown
  if (thrown instanceof ZodError) {
    return invalid(thrown.issues.map(({ path, message }) => ({ path: path.join('.'), message })))
  }
  const { validation, statusCode = 500, code = '', message = '' } = thrown as Partial<FastifyError>
  if (validation) {
    return invalid(
      validation.map(({ instancePath, message }) => ({
        path: instancePath.slice(1).replaceAll('/', '.'),
        message,
      })),
    )
  }
  if (statusCode < 500) {
    return new ApiError(
      CODE_BY_STATUS[statusCode] ?? 'invalid_request',
      MESSAGE_BY_CODE[code] ?? verbatim(message),
    )
  }
  return (
    asOutage(code, message) ??
    new ApiError('internal', phrase('Something went wrong on the server. Try again.'))
  )
}

export function handleError(thrown: unknown, request: FastifyRequest, reply: FastifyReply) {
  const error =
    (thrown as FastifyError).code === 'FST_ERR_CTP_BODY_TOO_LARGE'
      ? new ApiError(
          'too_large',
          phrase('This request is over the limit of {limit}.', {
            limit: sizeInWords(request.routeOptions.bodyLimit),
          }),
        )
      : toApiError(thrown)
  if (error.status >= 500) request.log.error({ err: thrown }, 'request failed')
  return reply.status(error.status).type('application/json').send(error.toReply())
}
