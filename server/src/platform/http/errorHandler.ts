import {
  phrase,
  sizeInWords,
  verbatim,
  type ErrorCode,
  type Locale,
  type Phrase,
} from '@hybrid-school/core'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { ZodError } from 'zod'
import type { Scope } from '../db/scope'
import { askedLocale } from './acceptLanguage'
import { ApiError } from './apiError'
import { InvalidInput } from './invalidInput'
import { asOutage } from './outages'

const CODE_BY_STATUS: Record<number, ErrorCode> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
  429: 'rate_limited',
}

/** The framework's own words for these repeat the whole address, don't say what to do, or are in English alone. */
const MESSAGE_BY_CODE: Record<string, Phrase> = {
  FST_ERR_BAD_URL: phrase('The address is not percent-encoded properly.'),
  FST_ERR_MAX_PARAM_LENGTH: phrase('A part of the address is too long.'),
  FST_ERR_CTP_INVALID_MEDIA_TYPE: phrase('This Content-Type is not accepted here.'),
  FST_ERR_CTP_EMPTY_JSON_BODY: phrase(
    "Body cannot be empty when content-type is set to 'application/json'",
  ),
  FST_ERR_CTP_INVALID_JSON_BODY: phrase(
    "Body is not valid JSON but content-type is set to 'application/json'",
  ),
}

/** Turns anything thrown into a refusal that names its cause and leaks nothing. */
export function toApiError(thrown: unknown): ApiError {
  if (thrown instanceof ApiError) return thrown
  if (thrown instanceof ZodError) return new InvalidInput(thrown)
  const { statusCode = 500, code = '', message = '' } = thrown as Partial<FastifyError>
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

type LocaleOf = (scope: Scope) => Promise<Locale>

/** Puts a refusal into its reader's language, which `localeOf` knows for a signed-in caller. */
export async function wordRefusal(
  error: ApiError,
  { scope, headers }: FastifyRequest,
  localeOf: LocaleOf,
) {
  const asked = () => askedLocale(headers['accept-language']) ?? 'en'
  // The database knows the network's language, and may be the very thing that failed.
  return error.toReply(scope && error.status < 500 ? await localeOf(scope).catch(asked) : asked())
}

export const errorHandler =
  (localeOf: LocaleOf) => async (thrown: unknown, request: FastifyRequest, reply: FastifyReply) => {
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
    const body = await wordRefusal(error, request, localeOf)
    return reply.status(error.status).type('application/json').send(body)
  }
