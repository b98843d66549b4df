import { onTestFinished } from 'vitest'
import { createSampleSchool, type SampleSchoolOptions } from '../../../scripts/lib/sample-school'
import { type ServerOptions, ServerProcess } from '../../../scripts/lib/server-process'
import { emptyDatabaseUrl } from './postgresDatabases'

export { ApiUser } from '../../../scripts/lib/api-user'
export { takeTest } from '../../../scripts/lib/sample-school'
export { onPostgres } from './testServer'

/** For a test that starts processes, on a machine that may be busy. */
export const PATIENCE = { timeout: 240_000 }

/** The built command on this run's database engine, not yet started; killed when the test ends. */
export async function createProcess(options: ServerOptions = {}) {
  const databaseUrl = options.env?.DATABASE_URL ?? (await emptyDatabaseUrl())
  const server = await ServerProcess.create({
    ...options,
    env: { ...(databaseUrl && { DATABASE_URL: databaseUrl }), ...options.env },
  })
  onTestFinished(() => server.dispose())
  return server
}

/** One running process, with a school of signed-in people. */
export async function startProcess(options: ServerOptions & SampleSchoolOptions = {}) {
  const server = await createProcess(options)
  await server.start()
  return { server, school: await createSampleSchool(server, options) }
}

/**
 * Two processes, started at once on one PostgreSQL and one store. The school's people talk to
 * `first`; `student.on(second)` talks to the other.
 */
export async function startTwoProcesses(options: ServerOptions & SampleSchoolOptions = {}) {
  const first = await createProcess(options)
  const { DATABASE_URL, S3_BUCKET } = first.settings
  if (!DATABASE_URL) throw new Error('Two processes need PostgreSQL: use test.runIf(onPostgres()).')
  const sharedFolder: Record<string, string> = S3_BUCKET ? {} : { DATA_DIR: first.dataDir }
  const second = await createProcess({ ...options, env: { ...first.settings, ...sharedFolder } })
  await Promise.all([first.start(), second.start()])
  return { first, second, school: await createSampleSchool(first, options) }
}
