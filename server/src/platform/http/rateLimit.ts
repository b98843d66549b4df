import { randomUUID } from 'node:crypto'
import rateLimit from '@fastify/rate-limit'
import { MINUTE_MS, phrase, type Role } from '@hybrid-school/core'
import type { FastifyInstance } from 'fastify'
import { LRUCache } from 'lru-cache'
import { clockSetting, isRunning } from '../clock'
import type { Events, Topic } from '../events/events'
import { ApiError } from './apiError'

/** Only a program gone wrong gets here. An administrator's scripts may well add a whole network. */
export const WRITES_A_MINUTE: Record<Role, number> = {
  student: 6000,
  teacher: 20_000,
  admin: 60_000,
}

/** No person makes this many changes in a minute, so a submission never pays for an event. */
export const SHARE_EVERY = 100

/** How many writes one process has taken from an account, in a minute that has `leftMs` to run. */
const COUNTED: Topic<{ by: string; userId: string; count: number; leftMs: number }> = 'http.counted'

/** Lets processes tell each other of busy accounts. Each count is whole, so a lost one is no harm. */
function shareCounts(events: Events) {
  const self = randomUUID()
  const heard = new LRUCache<string, Map<string, { count: number; until: number }>>({ max: 5000 })
  // Minutes go by the same clock as in the library that does the counting.
  events.subscribe(COUNTED, ({ by, userId, count, leftMs }) => {
    if (by === self) return
    const byProcess = heard.get(userId) ?? new Map()
    heard.set(userId, byProcess.set(by, { count, until: Date.now() + leftMs }))
  })
  return {
    tell(userId: string, count: number, leftMs: number) {
      if (count % SHARE_EVERY === 0) events.publish(COUNTED, { by: self, userId, count, leftMs })
    },
    elsewhere: (userId: string) =>
      [...(heard.get(userId)?.values() ?? [])]
        .filter(({ until }) => isRunning(MINUTE_MS, until, Date.now()))
        .reduce((sum, { count }) => sum + count, 0),
  }
}

/**
 * Keeps one account from filling the queue of writes that everyone shares. It counts by user, as a
 * whole school has one IP address.
 */
export function limitWrites(app: FastifyInstance) {
  const counts = shareCounts(app.services.events)
  app.register(rateLimit, { global: false }).after(() => {
    const count = app.createRateLimit({
      // The library would keep a minute that began by a wrong clock until that clock's time came.
      keyGenerator: ({ scope }) => `${scope.user.id} ${clockSetting()}`,
      max: ({ scope: { user } }) => WRITES_A_MINUTE[user.role] - counts.elsewhere(user.id),
      timeWindow: MINUTE_MS,
    })
    app.addHook('onRequest', (request, reply, done) => {
      if (!request.scope || request.method === 'GET' || request.method === 'HEAD') return done()
      const { id, role } = request.scope.user
      count(request).then((limit) => {
        if (limit.isAllowed) return done()
        if (!limit.isExceeded) {
          counts.tell(id, limit.max - limit.remaining, limit.ttl)
          return done()
        }
        reply.header('retry-after', limit.ttlInSeconds)
        const advice = phrase('Your account can make {most} changes a minute. Wait a moment.', {
          most: WRITES_A_MINUTE[role],
        })
        done(new ApiError('rate_limited', advice))
      }, done)
    })
  })
}
