import { expect, test } from 'vitest'
import { publishClass, publishTest } from '../testing/content'
import { addClassroom } from '../testing/people'
import { startTestServer } from '../testing/testServer'

test('publishes', async () => {
  const { teacher, student, group } = await addClassroom(
    await (await startTestServer()).addNetwork(),
  )
  const c = await publishClass(teacher, [group])
  const t = await publishTest(teacher, [group])
  expect(await student.get(`/classes/${c.id}`)).toEqual(c)
  expect((await student.get(`/tests/${t.id}`)).questions[0].correct).toBeUndefined()
  expect((await student.get(`/tests?status=published`)).items).toHaveLength(1)
  expect((await teacher.get(`/tests/${t.id}/unsynced`)).total).toBe(1)
  expect((await teacher.delete(`/tests/${t.id}`)).status).toBe('archived')
})
