import type { FastifyInstance } from 'fastify'
import { JobRunner } from './runner'

declare module 'fastify' {
  interface FastifyInstance {
    jobs: JobRunner
  }
}

/**
 * Jobs run by themselves after `app.jobs.start()`. Tests call `app.jobs.runDue()` instead, even on a
 * listening app: polling would race with a clock that they move by hours at once.
 */
export function addJobs(app: FastifyInstance) {
  const jobs = new JobRunner(app.services, app.log)
  app.decorate('jobs', jobs)
  app.addHook('onReady', () => jobs.prepare())
  app.addHook('preClose', () => jobs.stop())
}
