import { expect, test } from 'vitest'
import { FULL_MARKS, HOUR, startSitting } from '../../../features/attempts/testing/sitting'
import { apiCaller } from '../../../testing/apiCaller'
import { startTestServer } from '../../../testing/testServer'
import { SchemaEditor } from '../migration'
import { decisions } from './0010-decisions'

test('decisions that were taken before the upgrade are read from what they left', async () => {
  const room = await startSitting({ students: 5, dueIn: HOUR })
  const { teacher, students, answers, testId, clock } = room
  const paths: string[] = []
  for (const student of students) {
    paths.push(`/attempts/${(await room.start(student)).id}`)
    await student.patch(paths.at(-1), { answers: answers([1]) })
  }
  await room.wait(2 * HOUR)
  const late = { answers: answers(...FULL_MARKS) }
  for (const [place, decision] of ['decline', 'set-aside', 'accept', null].entries()) {
    await students[place].post(`${paths[place]}/submit`, late)
    if (decision) await teacher.post(`${paths[place]}/${decision}`)
  }
  // The last one's late draft is declined, but they are given more time and hand in.
  await students[4].patch(paths[4], { answers: answers([1], [0]) })
  await teacher.post(`${paths[4]}/decline`)
  await teacher.patch(`/tests/${testId}`, { dueAt: clock.in(HOUR) })
  await room.wait(1000)
  await students[4].post(`${paths[4]}/submit`, late)

  const { queries, engine } = room.services.database
  await queries.schema.dropTable('testChanges').execute()
  await queries.schema.dropIndex('attempts_testId_id').execute()
  for (const column of ['decision', 'timeUnverified', 'regradedAt']) {
    await queries.schema.alterTable('attempts').dropColumn(column).execute()
  }
  await decisions(new SchemaEditor(queries, engine))

  // As after a real upgrade: the first server's prepared statements know the old order of columns.
  const { app } = await startTestServer({ settings: room.services.settings, startAt: clock.now() })
  const upgraded = apiCaller(app, teacher.token)
  expect(await Promise.all(paths.map((path) => upgraded.get(path)))).toMatchObject([
    { decision: 'declined', totalPercent: 30, declinedAnswers: late.answers },
    { decision: 'setAside', totalPercent: null },
    { decision: null, totalPercent: 100 },
    { decision: null, totalPercent: 100 },
    { decision: null, totalPercent: 100, declinedAnswers: [] },
  ])
})
