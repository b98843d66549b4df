import { expect, test } from 'vitest'
import { DAY, startClassroom } from '../../testing/classroom'
import { emailOf, STUDENT, TEACHER } from './content/people'
import { keepLiveClassReady } from './liveClass'

test('the demo has one live class to start at any time, and another once it is over', async () => {
  const { services, network, teacher, student, clock } = await startClassroom()
  const { admin } = network
  const upcoming = async () => {
    await Promise.all([keepLiveClassReady(services), keepLiveClassReady(services)])
    return (await admin.get('/live-sessions')).items
  }
  expect(await upcoming()).toEqual([])
  await admin.patch(`/users/${teacher.id}`, { email: emailOf(TEACHER) })
  await admin.patch(`/users/${student.id}`, { email: emailOf(STUDENT) })

  for (const wait of [0, 0, 9 * DAY]) {
    clock.advance(wait)
    const sessions = await upcoming()
    expect(sessions).toMatchObject([{ state: 'scheduled', teacherId: teacher.id }])
    await admin.patch(`/live-sessions/${sessions[0].id}`, { state: 'live' })
    await admin.patch(`/live-sessions/${sessions[0].id}`, { state: 'ended' })
  }
})
