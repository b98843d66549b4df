import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto'
import { phrase } from '@hybrid-school/core'
import type { FastifyInstance } from 'fastify'
import { ApiError } from '../http/apiError'
import type { Services } from '../services'

const SECRET_ID = 'links'

declare module 'fastify' {
  interface FastifyInstance {
    signer: Signer
  }
}

/** Signs links for players and viewers that cannot send a Bearer header. */
export class Signer {
  private secret = randomBytes(32).toString('base64url')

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
