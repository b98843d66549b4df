import { ErrorReply } from '@hybrid-school/core'
import type { InjectOptions, RouteOptions } from 'fastify'
import { addClassroom, type TestUser } from '../../../testing/people'
import { sampleRequests, watchRoutes } from '../../../testing/sampleRequests'
import { startTestServer } from '../../../testing/testServer'

interface Expected {
  refusal?: boolean
  /** What the refusal's message must mention. */
  naming?: string
}

/** A server to send bad requests to, which notes each reply that is not as it should be. */
export async function startTrial() {
  const routes = new Map<string, RouteOptions>()
  const server = await startTestServer({ prepare: (app) => watchRoutes(app, routes) })
  const faults: string[] = []
  const counts = { accepted: 0, refused: 0 }

  async function check(label: string, user: TestUser, request: InjectOptions, expected?: Expected) {
    const headers = { ...user.headers, ...request.headers }
    const reply = await server.app.inject({ ...request, headers })
    const { statusCode, body } = reply
    const note = () => faults.push(`${label}: ${statusCode} ${body.slice(0, 150)}`)
    counts[statusCode < 400 ? 'accepted' : 'refused']++
    if (statusCode >= 500 || (statusCode < 400 && expected?.refusal)) note()
    else if (statusCode >= 400 && request.method !== 'HEAD') {
      const { message = '' } = ErrorReply.safeParse(reply.json()).data ?? {}
      if (!message || message.length > 1000 || !message.includes(expected?.naming ?? '')) note()
    }
    // A batch is answered 200, with a status for each of its entries.
    if (/"status":5\d\d/.test(body)) note()
    return reply
  }

  /** A network of its own, with one of everything, so that what is accepted spoils no later route. */
  async function furnish() {
    const network = await server.addNetwork()
    const cast = { admin: network.admin, ...(await addClassroom(network)) }
    const samples = await sampleRequests(server.app, cast)

    /** Whatever was accepted must be readable afterwards. */
    async function readEverything(after: string) {
      for (const [name, route] of routes) {
        if (!name.startsWith('GET') || name === 'GET /openapi.json') continue
        const request = samples.requestTo(name)
        await check(`${name} after ${after}`, samples.callerOf(route), request)
      }
      await check(`Network after ${after}`, cast.admin, { url: `/analytics/network/${network.id}` })
    }
    return { ...cast, ...samples, network, readEverything }
  }

  // What would take away the things or the token that the other requests need goes last.
  const rank = ([name]: [string, unknown]) =>
    ['DELETE', 'sign-out'].findIndex((word) => name.includes(word))
  return {
    ...server,
    routes: [...routes].sort((a, b) => rank(a) - rank(b)),
    faults,
    counts,
    check,
    furnish,
  }
}
