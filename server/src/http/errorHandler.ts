import type { ErrorCode } from '@hybrid-school/core'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { ZodError } from 'zod'
import { ApiError } from './apiError'

const MAX_PROBLEMS_NAMED = 5

const CODE_BY_STATUS: Record<number, ErrorCode> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
  429: 'rate_limited',
}

const DISK_FULL_CODES = new Set(['ENOSPC', 'SQLITE_FULL', '53100'])

function invalid(problems: { path: string; message?: string }[]) {
  const named = problems
    .slice(0, MAX_PROBLEMS_NAMED)
    .map(({ path, message }) => (path ? `${path}: ${message}` : message))
  return new ApiError('invalid_request', named.join('; '))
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
  if (statusCode < 500)
    return new ApiError(CODE_BY_STATUS[statusCode] ?? 'invalid_request', message)
  if (DISK_FULL_CODES.has(code)) {
    return new ApiError('storage_full', "The server's disk is full, so this was not saved.")
  }
  return new ApiError('internal', 'Something went wrong on the server. Try again.')
}

export function handleError(thrown: unknown, request: FastifyRequest, reply: FastifyReply) {
  const error = toApiError(thrown)
  if (error.status >= 500) request.log.error({ err: thrown }, 'request failed')
  return reply.status(error.status).type('application/json').send(error.toReply())
}
