import { expect, test } from 'vitest'
import { buildApp } from '../../app/buildApp'
import { DAY } from '../../testing/classroom'
import { publishClass } from '../../testing/content'
import { MINUTE, startLiveClass } from './testing/liveClass'

const idsOf = (sessions) => sessions.map(({ id }) => id)

test('a scheduled class is on the homes of its group, soonest first, and on no other', async () => {
  const { network, teacher, student, colleague, group, session, schedule, clock } =
    await startLiveClass()
  const lesson = await publishClass(teacher, [group], { title: 'Adding fractions' })
  const last = await schedule(120, { title: ' Revision ' })
  const second = await schedule(60, { classId: lesson.id })

  expect(session).toMatchObject({ state: 'scheduled', teacherId: teacher.id, roomId: session.id })
  const { live } = await student.get('/home')
  expect(live.map(({ title }) => title)).toEqual(['7A', 'Adding fractions', 'Revision'])
  expect(live[0]).toMatchObject({ teacherName: 'Tess Teacher', startAt: clock.in(5 * MINUTE) })

  const page = await teacher.get('/live-sessions?limit=2')
  const rest = await teacher.get(`/live-sessions?cursor=${page.nextCursor}`)
  expect(idsOf([...page.items, ...rest.items])).toEqual(idsOf([session, second, last]))

  const outsider = await network.addUser('student', 'Otto Outsider')
  expect((await outsider.get('/home')).live).toEqual([])
  for (const user of [outsider, colleague]) {
    expect((await user.get('/live-sessions')).items).toEqual([])
    expect((await user.send('GET', `/live-sessions/${session.id}`)).status).toBe(403)
    expect((await user.send('GET', `/live-sessions/${session.id}/chat`)).status).toBe(403)
    expect((await user.send('DELETE', `/live-sessions/${session.id}`)).status).toBe(403)
  }
})

test('scheduling names what is wrong, and a repeated request schedules once', async () => {
  const { teacher, colleague, group, session, schedule, clock } = await startLiveClass()
  await expect(schedule(60, { durationMin: 14 })).rejects.toThrow(/400.*15 to 180/)
  await expect(schedule(60, { durationMin: 181 })).rejects.toThrow(/400.*15 to 180/)
  await expect(schedule(-11)).rejects.toThrow(/400.*has passed/)
  await expect(schedule((367 * DAY) / MINUTE)).rejects.toThrow(/400.*within the next year/)
  const draft = await colleague.post('/classes', { title: 'Private notes' })
  await expect(schedule(60, { classId: draft.id })).rejects.toThrow(/403/)
  const fields = { groupId: group.id, startAt: clock.in(0), durationMin: 30 }
  expect((await colleague.send('POST', '/live-sessions', fields)).status).toBe(403)

  expect((await schedule(5)).id).toBe(session.id)
  expect((await teacher.get('/live-sessions')).items).toHaveLength(1)
})

test('only staff start and end a class, and its state only moves forward', async () => {
  const { teacher, student, path, schedule } = await startLiveClass()
  const move = async (user, state, to = path) => (await user.send('PATCH', to, { state })).status
  expect(await move(teacher, 'live', `/live-sessions/${(await schedule(11)).id}`)).toBe(409)
  expect(await move(student, 'live')).toBe(403)
  expect(await move(teacher, 'ended')).toBe(409)
  expect([await move(teacher, 'live'), await move(teacher, 'live')]).toEqual([200, 200])
  expect((await student.get('/home')).live[0].state).toBe('live')
  expect([await move(teacher, 'scheduled'), await move(teacher, 'cancelled')]).toEqual([409, 409])
  expect((await teacher.send('PATCH', path, { durationMin: 60 })).status).toBe(409)
  expect((await teacher.send('PATCH', path, await teacher.get(path))).status).toBe(200)
  expect([await move(teacher, 'ended'), await move(teacher, 'live')]).toEqual([200, 409])
  expect((await student.get('/home')).live).toHaveLength(1)
  expect((await student.get('/live-sessions?when=past')).items).toMatchObject([{ state: 'ended' }])
})

test('whoever starts a class becomes its teacher', async () => {
  const { network, path } = await startLiveClass()
  const started = await network.admin.patch(path, { state: 'live' })
  expect(started).toMatchObject({ teacherId: network.admin.id, teacherName: 'Ada Admin' })
})

test('a class ends by itself 15 minutes after its duration, though the server restarted', async () => {
  const { app, services, network, teacher, student, path, clock } = await startLiveClass()
  await teacher.patch(path, { state: 'live' })
  await app.jobs.stop()
  clock.advance((5 + 30 + 15) * MINUTE - 1)
  expect((await student.get(path)).state).toBe('live')
  clock.advance(1)
  expect((await student.get(path)).state).toBe('ended')
  expect((await student.get('/home')).live).toEqual([])

  const stored = network.scope.from('liveSessions').select('state')
  expect(await stored.execute()).toEqual([{ state: 'live' }])
  const restarted = buildApp(services)
  await restarted.ready()
  await restarted.jobs.runDue()
  await restarted.close()
  expect(await stored.execute()).toEqual([{ state: 'ended' }])
})

test('a class that was moved does not end at its first time', async () => {
  const { app, teacher, path, clock } = await startLiveClass()
  await teacher.patch(path, { startAt: clock.in(DAY) })
  clock.advance(DAY)
  await app.jobs.runDue()
  expect((await teacher.get(path)).state).toBe('scheduled')
})

test('a session outlives its class, holds on to its teacher, and goes with its group', async () => {
  const { network, colleague, student, group, clock } = await startLiveClass()
  const { admin } = network
  await admin.post(`/groups/${group.id}/members`, { add: [colleague.id] })
  const draft = await colleague.post('/classes', { title: 'Angles' })
  const fields = { groupId: group.id, startAt: clock.in(DAY), durationMin: 30, classId: draft.id }
  const path = `/live-sessions/${(await colleague.post('/live-sessions', fields)).id}`

  await colleague.delete(`/classes/${draft.id}`)
  expect(await student.get(path)).toMatchObject({ title: 'Angles', classId: null })
  await expect(admin.delete(`/users/${colleague.id}`)).rejects.toThrow(/409.*Deactivate/)
  await admin.delete(`/groups/${group.id}?unassign=true`)
  expect((await admin.send('GET', path)).status).toBe(404)
  const { items } = await student.get('/notifications')
  const cancelled = { kind: 'live_cancelled', sessionId: null }
  expect(items).toMatchObject([cancelled, cancelled])
  expect(items.map(({ title }) => title)).toContain('Angles')
})
