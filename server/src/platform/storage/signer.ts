import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  type KeyObject,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto'
import { deflateRawSync, inflateRawSync } from 'node:zlib'
import { phrase } from '@hybrid-school/core'
import type { FastifyInstance } from 'fastify'
import { ApiError } from '../http/apiError'
import type { Services } from '../services'

const SECRET_ID = 'links'

const CIPHER = 'aes-256-gcm'
const NONCE_BYTES = 12
const TAG_BYTES = 16
/** Each save is sealed, so this is set for speed and little memory. */
const PACKING = { level: 1, windowBits: 12, memLevel: 5, chunkSize: 1024 }

declare module 'fastify' {
  interface FastifyInstance {
    signer: Signer
  }
}

/** Signs links for players and viewers that cannot send a Bearer header, and seals receipts. */
export class Signer {
  private secret = randomBytes(32).toString('base64url')
  private readonly keys = new Map<string, KeyObject>()

  constructor(private readonly services: Services) {}

  /** Takes up the secret in the database, which every process shares; the first one stores its own. */
  async load() {
    const { value } = await this.services.database.write({ realm: 'secrets' }, (queries) =>
      queries
        .insertInto('secrets')
        .values({ id: SECRET_ID, value: this.secret })
        .onConflict((conflict) => conflict.column('id').doUpdateSet({ id: SECRET_ID }))
        .returning('value')
        .executeTakeFirstOrThrow(),
    )
    this.secret = value
    this.keys.clear()
  }

  /** Lets one user reach `resource` for a while. Fits a query or one segment of a path. */
  sign(resource: string, userId: string, lifetimeMs: number) {
    const expiresAt = this.services.now() + lifetimeMs
    return this.signatureOf(resource, userId, String(expiresAt))
  }

  /** The id of the user that it was signed for. Refuses with 401 what is forged or has expired. */
  verify(resource: string, signature: string) {
    const [userId = '', expiresAt = ''] = signature.split('.')
    const expected = Buffer.from(this.signatureOf(resource, userId, expiresAt))
    const given = Buffer.from(signature)
    const genuine = given.length === expected.length && timingSafeEqual(given, expected)
    if (!genuine || Number(expiresAt) <= this.services.now()) {
      throw new ApiError(
        'link_expired',
        phrase('This link has expired. Open it again from the app.'),
      )
    }
    return userId
  }

  /** A value for a device to keep, which it can neither read nor change. Backups hold the key. */
  seal(purpose: string, value: unknown) {
    const nonce = randomBytes(NONCE_BYTES)
    const cipher = createCipheriv(CIPHER, this.keyFor(purpose), nonce)
    const sealed = cipher.update(deflateRawSync(JSON.stringify(value), PACKING))
    return Buffer.concat([nonce, sealed, cipher.final(), cipher.getAuthTag()]).toString('base64url')
  }

  /** Undefined unless this server sealed it, for this purpose. */
  unseal(purpose: string, text: string): unknown {
    const bytes = Buffer.from(text, 'base64url')
    try {
      const nonce = bytes.subarray(0, NONCE_BYTES)
      const options = { authTagLength: TAG_BYTES }
      const cipher = createDecipheriv(CIPHER, this.keyFor(purpose), nonce, options)
      cipher.setAuthTag(bytes.subarray(-TAG_BYTES))
      const packed = [cipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), cipher.final()]
      return JSON.parse(inflateRawSync(Buffer.concat(packed)).toString())
    } catch {
      return undefined
    }
  }

  private keyFor(purpose: string) {
    if (!this.keys.has(purpose)) {
      const bytes = createHmac('sha256', this.secret).update(`key for ${purpose}`).digest()
      this.keys.set(purpose, createSecretKey(bytes))
    }
    return this.keys.get(purpose)!
  }

  private signatureOf(resource: string, userId: string, expiresAt: string) {
    const mac = createHmac('sha256', this.secret)
      .update(JSON.stringify([resource, userId, expiresAt]))
      .digest()
    return [userId, expiresAt, mac.subarray(0, 24).toString('base64url')].join('.')
  }
}

export function addSigner(app: FastifyInstance) {
  const signer = new Signer(app.services)
  app.decorate('signer', signer)
  app.addHook('onReady', () => signer.load())
}
