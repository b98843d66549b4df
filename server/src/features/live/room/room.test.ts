import { SOCKET_CLOSE } from '@hybrid-school/core'
import { expect, test } from 'vitest'
import { onPostgres } from '../../../testing/testServer'
import { MINUTE, startLiveClass } from '../testing/liveClass'
import { storeChat } from './chat'
import { CHAT_HISTORY } from './room'
import { RoomScope } from './roomScope'

test('those who wait see the class start, each other, and its end', async () => {
  const { teacher, students, session, path, enter } = await startLiveClass()
  const first = await enter(students[0])
  expect(first.all('state')).toEqual([{ type: 'state', session, muted: false }])
  const [host, second] = [await enter(teacher), await enter(students[1])]
  expect(second.names).toEqual(['Student 1', 'Student 2', 'Tess Teacher'])
  await first.until(() => first.names.length === 3)

  await teacher.patch(path, { state: 'live' })
  expect((await first.next('state')).session.state).toBe('live')
  second.send({ type: 'leave' })
  await first.close()
  await host.until(() => host.names.length === 1)

  await teacher.patch(path, { state: 'ended' })
  expect(await host.next('ended')).toMatchObject({ sessionId: session.id, reason: 'ended' })
  second.send({ type: 'join', sessionId: session.id })
  expect((await second.next('ended')).reason).toBe('ended')
})

test('someone on two devices is listed once, until both have gone', async () => {
  const { teacher, students, enter } = await startLiveClass()
  const [host, phone] = [await enter(teacher), await enter(students[0])]
  await enter(students[0])
  await phone.close()
  await enter(students[1])
  await host.until(() => host.names.includes('Student 2'))
  expect(host.names).toEqual(['Student 1', 'Student 2', 'Tess Teacher'])
})

test('a room is told when its class is cancelled, runs out of time or loses its group', async () => {
  const { network, teacher, student, group, session, schedule, connect, clock } =
    await startLiveClass()
  const socket = await connect(student)
  await socket.join(session.id)
  await teacher.delete(`/live-sessions/${session.id}`)
  expect((await socket.next('ended')).reason).toBe('cancelled')

  await socket.join((await schedule(0)).id)
  clock.advance(45 * MINUTE)
  expect((await socket.next('ended')).reason).toBe('ended')

  await socket.join((await schedule(0)).id)
  await network.admin.delete(`/groups/${group.id}?unassign=true`)
  expect((await socket.next('ended')).reason).toBe('cancelled')
})

test('only the group gets in, and only from ten minutes before the start', async () => {
  const { addNetwork, network, student, colleague, session, schedule, connect } =
    await startLiveClass()
  const refusals = [
    [await network.addUser('student', 'Otto Outsider'), session, 'forbidden'],
    [colleague, session, 'forbidden'],
    [(await addNetwork('Another')).admin, session, 'not_found'],
    [student, await schedule(11), 'conflict'],
  ]
  for (const [user, { id }, code] of refusals) {
    const socket = await connect(user)
    socket.send({ type: 'join', sessionId: id })
    socket.send({ type: 'chat', text: 'Hello' })
    expect(await socket.next('error')).toMatchObject({ code, event: 'join' })
    expect(await socket.next('error')).toMatchObject({ code: 'conflict', event: 'chat' })
    expect(socket.all('state')).toEqual([])
  }
})

test('someone who is removed, deactivated or signed out hears no more', async () => {
  const { network, teacher, students, group, enter } = await startLiveClass(3)
  const [host, removed, deactivated, signedOut] = await Promise.all(
    [teacher, ...students].map(enter),
  )
  await network.admin.post(`/groups/${group.id}/members`, { remove: [students[0].id] })
  expect((await removed.next('ended')).reason).toBe('removed')
  await network.admin.patch(`/users/${students[1].id}`, { active: false })
  expect(await deactivated.closed).toBe(SOCKET_CLOSE.signedOut)
  await students[2].post('/auth/sign-out')
  expect(await signedOut.closed).toBe(SOCKET_CLOSE.signedOut)

  await host.until(() => host.names.length === 1)
  host.send({ type: 'chat', text: 'Private' })
  await host.next('chat')
  removed.send({ type: 'chat', text: 'Still here' })
  expect((await removed.next('error')).code).toBe('conflict')
  expect(removed.texts).toEqual([])
})

test('a teacher who is made a student loses the socket that could mute the room', async () => {
  const { network, teacher, enter } = await startLiveClass()
  const host = await enter(teacher)
  await network.admin.patch(`/users/${teacher.id}`, { role: 'student' })
  expect(await host.closed).toBe(SOCKET_CLOSE.goingAway)
})

test('chat arrives as typed, and someone who returns gets just what they missed', async () => {
  const { teacher, student, session, path, enter, connect } = await startLiveClass()
  const [host, phone] = [await enter(teacher), await enter(student)]
  const text = '<b>3 & 4</b> = "½" 🙂'
  phone.send({ type: 'chat', text })
  const [message] = (await phone.next('chat')).messages
  expect(message).toMatchObject({ text, displayName: 'Student 1', fromStaff: false })
  await phone.close()

  host.send({ type: 'chat', text: 'One' })
  host.send({ type: 'chat', text: 'Two' })
  await host.until(() => host.texts.length === 3)
  const missed = await (await connect(student)).join(session.id, message.seq)
  expect(missed).toMatchObject([{ text: 'One', fromStaff: true }, { text: 'Two' }])
  expect((await student.get(`${path}/chat`)).items).toEqual([message, ...missed])
})

test('a message that is sent again is stored once, and echoed only to its sender', async () => {
  const { teacher, student, enter } = await startLiveClass()
  const [host, phone, retry] = await Promise.all([teacher, student, student].map(enter))
  for (const socket of [phone, retry]) socket.send({ type: 'chat', id: 'm1', text: 'Once' })
  await host.next('chat')
  host.send({ type: 'mute_all' })
  await retry.next('state')

  const before = retry.texts.length
  retry.send({ type: 'chat', id: 'm1', text: 'Once' })
  await retry.until(() => retry.texts.length > before)
  host.send({ type: 'chat', id: 'm1', text: 'Mine' })
  expect(await host.next('error')).toMatchObject({ code: 'conflict', id: 'm1' })
  expect(host.texts).toEqual(['Once'])
  expect(retry.all('error')).toEqual([])
})

test('a crowd that joins and talks at once all see one list and one order', async () => {
  const { students, session, connect } = await startLiveClass(40)
  const sockets = await Promise.all(students.map(connect))
  for (const [place, socket] of sockets.entries()) {
    socket.send({ type: 'join', sessionId: session.id })
    for (const turn of [1, 2, 3]) socket.send({ type: 'chat', text: `${place}.${turn}` })
  }
  for (const socket of sockets) {
    await socket.until(() => socket.texts.length >= 120 && socket.names.length === 40)
    expect(socket.texts).toEqual(sockets[0].texts)
    // Each person is sent once, not in a new list at every arrival.
    expect(socket.all('participants').flatMap((event) => event.participants)).toHaveLength(40)
  }
  expect(new Set(sockets[0].texts).size).toBe(120)
})

test('a newcomer to a long class gets only its latest chat', async () => {
  const { network, teacher, student, session, connect } = await startLiveClass()
  const lastSeq = CHAT_HISTORY + 20
  const rows = Array.from({ length: lastSeq }, (_, place) => ({
    ...{ sessionId: session.id, userId: teacher.id, text: 'Earlier', sentAt: 0 },
    ...{ id: `m${place}`, seq: place + 1 },
  }))
  await network.scope.insertAll('chatMessages', rows)
  await network.scope.update('liveSessions').set({ lastSeq }).execute()
  const history = await (await connect(student)).join(session.id)
  expect(history.map(({ id }) => id)).toEqual(rows.slice(20).map(({ id }) => id))
})

test('mute-all stops students’ chat until it is lifted, but not their hands', async () => {
  const { teacher, students, enter } = await startLiveClass()
  const [host, phone] = [await enter(teacher), await enter(students[0])]
  phone.send({ type: 'mute_all' })
  expect(await phone.next('error')).toMatchObject({ code: 'forbidden', event: 'mute_all' })
  host.send({ type: 'mute_all' })
  expect((await phone.next('state')).muted).toBe(true)
  expect((await enter(students[1])).all('state')[0].muted).toBe(true)

  phone.send({ type: 'chat', id: 'm1', text: 'Muted' })
  expect(await phone.next('error')).toMatchObject({ code: 'forbidden', id: 'm1' })
  phone.send({ type: 'raise_hand' })
  expect(await host.next('hand')).toMatchObject({ userId: students[0].id, raised: true })
  host.send({ type: 'chat', text: 'Listen' })
  host.send({ type: 'mute_all', muted: false })
  expect((await phone.next('state')).muted).toBe(false)
  phone.send({ type: 'chat', text: 'Thanks' })
  await host.until(() => host.texts.includes('Thanks'))
  expect(host.texts).toEqual(['Listen', 'Thanks'])
})

test('a hand stays up over a dropped connection, and only its owner or staff lower it', async () => {
  const { teacher, students, enter, clock } = await startLiveClass()
  const [host, phone, other] = await Promise.all([teacher, ...students].map(enter))
  const userId = students[0].id
  phone.send({ type: 'raise_hand' })
  await other.next('hand')
  other.send({ type: 'raise_hand', raised: false, userId })
  host.send({ type: 'raise_hand', raised: true, userId: students[1].id })
  expect((await other.next('error')).code).toBe('forbidden')
  expect((await host.next('error')).code).toBe('forbidden')

  await phone.close()
  const back = await enter(students[0])
  const { participants } = back.all('participants')[0]
  expect(participants.find((it) => it.userId === userId).handRaisedAt).toBe(clock.in(0))
  host.send({ type: 'raise_hand', raised: false, userId })
  expect(await back.next('hand')).toMatchObject({ userId, raised: false, raisedAt: null })
})

test('a student’s 31st message in a minute is refused, on any socket', async () => {
  const { student, enter, clock } = await startLiveClass()
  const [phone, tablet] = [await enter(student), await enter(student)]
  for (let count = 0; count < 30; count++) phone.send({ type: 'chat', text: 'Again' })
  await tablet.until(() => tablet.texts.length === 30)
  tablet.send({ type: 'chat', text: 'Too many' })
  expect((await tablet.next('error')).code).toBe('rate_limited')
  clock.advance(MINUTE)
  tablet.send({ type: 'chat', text: 'Later' })
  await tablet.until(() => tablet.texts.length === 31)
  expect(tablet.texts.at(-1)).toBe('Later')
})

test('a student who has chatted can be deleted, and their messages go too', async () => {
  const { network, teacher, students, path, enter } = await startLiveClass()
  const [host, phone] = [await enter(teacher), await enter(students[0])]
  phone.send({ type: 'raise_hand' })
  phone.send({ type: 'chat', text: 'Hello' })
  await host.next('chat')
  await network.admin.delete(`/users/${students[0].id}`)
  expect(await phone.closed).toBe(SOCKET_CLOSE.signedOut)
  expect((await teacher.get(`${path}/chat`)).items).toEqual([])
  expect((await enter(students[1])).texts).toEqual([])
})

test('a message that cannot be stored takes no other with it', async () => {
  const { services, network, teacher, student, session, path } = await startLiveClass()
  const room = new RoomScope(services, network.id, session.id)
  await network.admin.delete(`/users/${student.id}`)
  // The first is written at once, and the rest gather behind it.
  const senders = [teacher, teacher, student, teacher]
  const outcomes = await Promise.allSettled(
    senders.map((sender, place) => storeChat(room, sender, `m${place}`, 'Hello')),
  )
  expect(outcomes.map(({ status }) => status === 'fulfilled')).toEqual([true, true, false, true])
  expect((await teacher.get(`${path}/chat`)).items.map(({ id }) => id)).toEqual(['m0', 'm1', 'm3'])
})

test.runIf(onPostgres())(
  'a class ends while a hand is going down, and its hands go later',
  async () => {
    const { app, services, network, teacher, students, session, path, clock } =
      await startLiveClass()
    await teacher.patch(path, { state: 'live' })
    const hands = students.map(({ id }) => ({ sessionId: session.id, userId: id, raisedAt: 0 }))
    await network.scope.insertAll('raisedHands', hands)

    // Were the end to wait for this write, a chat message in the same commit would deadlock with it.
    await new RoomScope(services, network.id, session.id).writeInTurn(async (scope) => {
      await scope.deleteFrom('raisedHands').where('userId', '=', students[0].id).execute()
      expect((await teacher.patch(path, { state: 'ended' })).state).toBe('ended')
    })
    clock.advance(50 * MINUTE)
    await app.jobs.runDue()
    expect(await network.scope.from('raisedHands').selectAll().execute()).toEqual([])
  },
)
