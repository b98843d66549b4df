import { expect, onTestFinished, test } from 'vitest'
import { startPostgresCluster } from '../../testing/postgresCluster'
import { onPostgres, startProcess } from '../../testing/processes'
import { studentLoad } from './testing/load'
import { PATIENCE } from './testing/patience'

test.runIf(onPostgres())(
  'when PostgreSQL crashes under load the server says so, loses nothing, and goes on once it is back',
  PATIENCE,
  async () => {
    const cluster = await startPostgresCluster()
    onTestFinished(cluster.remove)
    const { server, school } = await startProcess({
      env: { DATABASE_URL: cluster.url },
      students: 24,
    })
    const { teacher, group } = school
    const load = studentLoad(school)
    // Reports are read on threads with connections of their own, which must recover too.
    const report = () => teacher.post('/reports', { scope: 'group', scopeId: group.id })
    await report()

    for (const answers of [40, 75]) {
      const failures = await load.strikeAfter(answers, cluster.stop)
      const whileDown = await teacher.send('GET', '/classes').finally(cluster.start)
      expect(failures).toEqual(['unavailable'])
      expect(whileDown).toMatchObject({
        status: 503,
        body: { message: expect.stringContaining('database') },
      })
    }
    await load.expectNothingLost()
    await report()
    expect(server.child.exitCode).toBeNull()
  },
)
