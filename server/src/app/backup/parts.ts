import { createHash } from 'node:crypto'
import { createReadStream } from 'node:fs'
import { writeFile } from 'node:fs/promises'
import { Readable } from 'node:stream'
import * as z from 'zod'
import { SetupError } from '../../platform/settings'
import { roomIn } from '../../platform/storage/disks'
import { placeFile } from '../../platform/storage/syncToDisk'

const READ_BUFFER_BYTES = 1024 * 1024
const CHECK_ROOM_EVERY_BYTES = 8 * 1024 * 1024

/** Of a part as it is before any encryption. */
export const Digest = z.object({ bytes: z.int(), sha256: z.string() })
export type Digest = z.infer<typeof Digest>

export class NoRoom extends Error {}

const age = () => import('age-encryption')

export const newKey = async () => (await age()).generateX25519Identity()

/** The public half of a key. It says which key opens a backup, and opens nothing. */
export const recipientOf = async (key: string) =>
  (await age()).identityToRecipient(key).catch(() => {
    throw new SetupError('BACKUP_KEY has a wrong or missing letter. Copy it again.')
  })

type Bytes = AsyncIterable<Uint8Array>

/** Pulls one piece at a time, so that a video is never in memory whole. */
const asWebStream = (content: Bytes) =>
  (ReadableStream as unknown as { from(content: Bytes): ReadableStream<Uint8Array> }).from(content)

async function* encrypted(content: Bytes, key: string) {
  const encrypter = new (await age()).Encrypter()
  encrypter.addRecipient(await recipientOf(key))
  yield* (await encrypter.encrypt(asWebStream(content))) as unknown as Bytes
}

async function* decrypted(path: string, key: string) {
  const decrypter = new (await age()).Decrypter()
  decrypter.addIdentity(key)
  const file = readPart(path)
  try {
    yield* (await decrypter.decrypt(asWebStream(file))) as unknown as Bytes
  } finally {
    file.destroy()
  }
}

export const readPart = (path: string, key?: string): Readable =>
  key
    ? Readable.from(decrypted(path, key), { objectMode: false })
    : createReadStream(path, { highWaterMark: READ_BUFFER_BYTES })

function digester() {
  const hash = createHash('sha256')
  let bytes = 0
  return {
    add(chunk: Uint8Array) {
      hash.update(chunk)
      bytes += chunk.length
    },
    finish: (): Digest => ({ bytes, sha256: hash.digest('hex') }),
  }
}

export async function digestOf(content: Readable) {
  const digest = digester()
  for await (const chunk of content) digest.add(chunk)
  return digest.finish()
}

export interface Writing {
  key?: string
  /** Stops with `NoRoom` short of the room that the disk should keep. */
  keepsReserve?: boolean
}

async function assertRoom(path: string) {
  const { free, reserve } = await roomIn(path)
  if (free - CHECK_ROOM_EVERY_BYTES < reserve) throw new NoRoom()
}

export async function writePart(path: string, content: Readable, { key, keepsReserve }: Writing) {
  const digest = digester()
  async function* measured() {
    let unchecked = Infinity
    for await (const chunk of content as Bytes) {
      if (keepsReserve && unchecked >= CHECK_ROOM_EVERY_BYTES) {
        await assertRoom(path)
        unchecked = 0
      }
      unchecked += chunk.length
      digest.add(chunk)
      yield chunk
    }
  }
  // An error before the first read is thrown by that read, and must not go unheard until then.
  content.on('error', () => {})
  await placeFile(path, (partial) =>
    writeFile(partial, key ? encrypted(measured(), key) : measured(), { mode: 0o600 }),
  ).finally(() => content.destroy())
  return digest.finish()
}
