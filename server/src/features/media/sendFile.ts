import { isShownByBrowsers, phrase } from '@hybrid-school/core'
import contentDisposition from 'content-disposition'
import type { FastifyReply, FastifyRequest } from 'fastify'
import parseRange from 'range-parser'
import { ApiError, found } from '../../platform/http/apiError'
import type { ByteRange } from '../../platform/storage/storage'
import { localeOf } from '../roster/readerLocale'
import type { MediaFileRow } from './tables'

const contentRange = (span: string, size: number) => `bytes ${span}/${size}`

type SentFile = Pick<MediaFileRow, 'name' | 'contentType' | 'bytes'> &
  ({ storageKey: string } | { content: Buffer })

/** Several ranges, a malformed one, or one of another version all get the whole file, as HTTP allows. */
function requestedRange({ headers }: FastifyRequest, bytes: number, etag: string) {
  if (!headers.range || (headers['if-range'] ?? etag) !== etag) return undefined
  const ranges = parseRange(bytes, headers.range, { combine: true })
  if (ranges === -1) return 'unsatisfiable'
  return ranges !== -2 && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined
}

async function contentOf({ server }: FastifyRequest, file: SentFile, range?: ByteRange) {
  if ('content' in file) return file.content.subarray(range?.start, range && range.end + 1)
  const stored = await server.services.storage.read(file.storageKey, range)
  return found(stored, phrase('There is no such file in storage.'))
}

export async function sendFile(
  request: FastifyRequest,
  reply: FastifyReply,
  file: SentFile,
  filename: string,
) {
  const { name, contentType, bytes } = file
  const etag = `"${name}"`
  reply.headers({ etag, 'accept-ranges': 'bytes' })
  if (request.headers['if-none-match']?.includes(etag)) return reply.status(304).send()

  const range = requestedRange(request, bytes, etag)
  if (range === 'unsatisfiable') {
    const refusal = new ApiError(
      'invalid_request',
      phrase('This file has only {bytes} bytes.', { bytes }),
    )
    const locale = await localeOf(request.scope)
    return reply
      .status(416)
      .header('content-range', contentRange('*', bytes))
      .send(refusal.toReply(locale))
  }
  const content = request.method === 'HEAD' ? undefined : await contentOf(request, file, range)

  if (range)
    reply.status(206).header('content-range', contentRange(`${range.start}-${range.end}`, bytes))
  const shown = isShownByBrowsers(contentType)
  if (!shown) reply.header('content-security-policy', "sandbox; default-src 'none'")
  return reply
    .headers({
      'content-type': contentType === 'text/plain' ? 'text/plain; charset=utf-8' : contentType,
      'content-length': range ? range.end - range.start + 1 : bytes,
      'content-disposition': contentDisposition(filename, {
        type: shown ? 'inline' : 'attachment',
        fallback: filename.replace(/[^ -~]/gu, '_'),
      }),
    })
    .send(content)
}
