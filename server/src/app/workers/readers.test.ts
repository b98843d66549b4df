import { expect, onTestFinished, test } from 'vitest'
import { readWeakestTopics } from '../../features/analytics/weakestTopics'
import { Scope } from '../../platform/db/scope'
import { Readers } from '../../platform/workers/readers'
import { startClassroom } from '../../testing/classroom'
import { READER_WORKER } from './tasks'

test('one account cannot take every place in the queue for long reads', async () => {
  const { app, services, teacher, colleague } = await startClassroom()
  const readers = new Readers(services.settings, READER_WORKER, app.log)
  onTestFinished(() => readers.close())
  const read = ({ id, networkId, schoolId, role }) =>
    readers
      .run(new Scope(services, { id, networkId, schoolId, role }), Infinity, readWeakestTopics)
      .then(
        () => 'read',
        (error) => error.code,
      )
  const flood = Array.from({ length: 250 }, () => read(colleague))
  expect(await read(teacher)).toBe('read')
  expect(new Set(await Promise.all(flood))).toEqual(new Set(['read', 'rate_limited']))
  expect(await read(colleague)).toBe('read')
})
