import type { FastifyInstance, InjectOptions } from 'fastify'

type Method = NonNullable<InjectOptions['method']>

/** Calls the app in process as one user. */
export function apiCaller(app: FastifyInstance, token?: string, languages?: string) {
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(languages && { 'accept-language': languages }),
  }

  /** Gives the status and body, whatever they are. */
  async function send(method: Method, url: string, payload?: object) {
    const reply = await app.inject({ method, url, payload, headers })
    const isJson = String(reply.headers['content-type']).includes('json')
    return { status: reply.statusCode, body: isJson ? reply.json() : reply.body }
  }

  /** Gives the body, and throws on a refusal. */
  const expectOk = (method: Method) => async (url: string, payload?: object) => {
    const { status, body } = await send(method, url, payload)
    if (status >= 400) throw new Error(`${method} ${url}: ${status} ${JSON.stringify(body)}`)
    return body
  }

  return {
    headers,
    send,
    get: expectOk('GET'),
    post: expectOk('POST'),
    patch: expectOk('PATCH'),
    delete: expectOk('DELETE'),
  }
}
