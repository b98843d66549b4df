import type { Readable } from 'node:stream'
import { paginateListObjectsV2, S3, S3ServiceException } from '@aws-sdk/client-s3'
import { Upload } from '@aws-sdk/lib-storage'
import { phrase } from '@hybrid-school/core'
import { ApiError } from '../http/apiError'
import { CONNECTION_LIMITS } from '../http/connections'
import { SetupError, type S3Settings } from '../settings'
import type { ByteRange } from './storage'

/** S3 takes 10,000 parts, so this allows objects of 80 GB. */
const PART_BYTES = 8 * 1024 * 1024

/** A reply is also silent while the phone that it is passed on to has stopped reading. */
const SILENCE_MS = CONNECTION_LIMITS.connectionTimeout

const REFUSALS: Record<number, string> = {
  301: 'S3_REGION is not the region of this bucket',
  403: 'it refused S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY, or this clock is wrong',
  404: 'it has no bucket named as S3_BUCKET. Create it first',
}

const statusOf = (error: unknown) =>
  error instanceof S3ServiceException ? error.$metadata.httpStatusCode : undefined

/** Tells the user that trying again will help. The cause goes to the log. */
function unavailable(error: Error): never {
  const refusal = new ApiError(
    'unavailable',
    phrase("The server's file store is not working. Try again."),
  )
  throw Object.assign(refusal, { cause: error })
}

export function connect(
  { endpoint, region, accessKeyId, secretAccessKey }: S3Settings,
  silenceMs = SILENCE_MS,
) {
  // The release in use runs on Node 20. Its notice about later ones would break the JSON logs.
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true'
  // A phone holds a connection for as long as it plays a video, so the SDK's cap of 50 would stall all.
  const agent = { maxSockets: Infinity }
  return new S3({
    // With all of these given, the SDK asks no other host for anything, whatever AWS_* says.
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    useFipsEndpoint: false,
    useDualstackEndpoint: false,
    forcePathStyle: true,
    // Many compatible stores lack the checksums that the SDK adds by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 10_000,
      requestTimeout: 60_000,
      throwOnRequestTimeout: true,
      // The time-out above ends with the reply's headers.
      socketTimeout: silenceMs,
      httpAgent: agent,
      httpsAgent: agent,
    },
  })
}

/** The few calls that we make to an S3-compatible store. */
export class S3Bucket {
  private readonly client: S3
  private readonly name: string

  constructor(settings: S3Settings, silenceMs?: number) {
    this.client = connect(settings, silenceMs)
    this.name = settings.bucket
  }

  async check() {
    await this.client.headBucket({ Bucket: this.name }).catch((error: NodeJS.ErrnoException) => {
      const status = statusOf(error)
      const cause = status
        ? (REFUSALS[status] ?? `it answered ${status}`)
        : error.message || error.code
      throw new SetupError(`Could not use the store at S3_ENDPOINT: ${cause}.`)
    })
  }

  async put(key: string, content: Readable | Uint8Array) {
    const params = { Bucket: this.name, Key: key, Body: content }
    await new Upload({ client: this.client, params, partSize: PART_BYTES, queueSize: 2 })
      .done()
      .catch(unavailable)
  }

  read(key: string, range?: ByteRange, abortSignal?: AbortSignal) {
    const Range = range && `bytes=${range.start}-${range.end}`
    return this.client.getObject({ Bucket: this.name, Key: key, Range }, { abortSignal }).then(
      ({ Body }) => Body as Readable,
      (error: Error) => (error.name === 'NoSuchKey' ? undefined : unavailable(error)),
    )
  }

  async remove(key: string) {
    await this.client.deleteObject({ Bucket: this.name, Key: key }).catch(unavailable)
  }

  async *keys(prefix?: string) {
    const pages = paginateListObjectsV2(
      { client: this.client },
      { Bucket: this.name, Prefix: prefix },
    )
    try {
      for await (const { Contents = [] } of pages) yield* Contents.map(({ Key }) => Key!)
    } catch (error) {
      unavailable(error as Error)
    }
  }
}
