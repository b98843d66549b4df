import type { SignedIn } from '@hybrid-school/core'
import type { ServerProcess } from './server-process'

async function exchange(url: string, method: string, body?: unknown, token?: string) {
  const response = await fetch(url, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
    body: body === undefined ? undefined : JSON.stringify(body),
  })
  return { status: response.status, text: await response.text() }
}

async function call<Reply>(url: string, method: string, body?: unknown, token?: string) {
  const { status, text } = await exchange(url, method, body, token)
  if (status >= 400) throw new Error(`${method} ${url} answered ${status}: ${text}`)
  return (text ? JSON.parse(text) : undefined) as Reply
}

/** A signed-in person, over HTTP. Calls return the reply's body, and throw on a refusal. */
export class ApiUser {
  readonly id: string
  readonly email: string
  readonly displayName: string
  readonly token: string
  readonly membership: SignedIn['membership']

  static async signIn(server: ServerProcess, email: string) {
    const code = await server.signInCode(email, () =>
      call(`${server.url}/auth/request-code`, 'POST', { email }),
    )
    return new ApiUser(server.url, await call(`${server.url}/auth/verify`, 'POST', { email, code }))
  }

  private constructor(
    readonly url: string,
    readonly signedIn: SignedIn,
  ) {
    const { user, token, membership } = signedIn
    this.id = user.id
    this.email = user.email!
    this.displayName = user.displayName
    this.token = token
    this.membership = membership
  }

  /** The same person and token, talking to another process of the same installation. */
  on = (server: ServerProcess) => new ApiUser(server.url, this.signedIn)

  /** Gives the status and body, whatever they are. Throws only when no reply comes. */
  send = async (method: string, path: string, body?: unknown) => {
    const { status, text } = await exchange(this.url + path, method, body, this.token)
    return { status, body: text ? JSON.parse(text) : undefined }
  }

  get = <Reply>(path: string) => call<Reply>(this.url + path, 'GET', undefined, this.token)
  post = <Reply>(path: string, body: unknown = {}) =>
    call<Reply>(this.url + path, 'POST', body, this.token)
  patch = <Reply>(path: string, body: unknown) =>
    call<Reply>(this.url + path, 'PATCH', body, this.token)
  delete = (path: string) => call<void>(this.url + path, 'DELETE', undefined, this.token)
}
