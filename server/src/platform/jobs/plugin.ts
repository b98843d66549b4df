import type { FastifyInstance } from 'fastify'
import { JobRunner } from './runner'

declare module 'fastify' {
  interface FastifyInstance {
    jobs: JobRunner
  }
}

/** Jobs run by themselves only while the app listens; otherwise call `app.jobs.runDue()`. */
export function addJobs(app: FastifyInstance) {
  const jobs = new JobRunner(app.services, app.log)
  app.decorate('jobs', jobs)
  app.addHook('onReady', () => jobs.prepare())
  app.addHook('onListen', async () => jobs.start())
  app.addHook('preClose', () => jobs.stop())
}
