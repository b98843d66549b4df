import { SOCKET_CLOSE } from '@hybrid-school/core'
import { describe, expect, onTestFinished, test } from 'vitest'
import { startPostgresCluster } from '../../../testing/postgresCluster'
import { onPostgres, PATIENCE, startTwoProcesses } from '../../../testing/processes'
import { TestSocket } from '../../../testing/socket'

/** The teacher is on the first process, and a student on the second. */
async function startSharedRoom(options) {
  const { first, second, school } = await startTwoProcesses(options)
  const host = await TestSocket.open(first.url, school.teacher)
  const phone = await TestSocket.open(second.url, school.student)
  const fields = { groupId: school.group.id, startAt: new Date().toISOString(), durationMin: 30 }
  const { id } = await school.teacher.post('/live-sessions', fields)
  await host.join(id)
  await phone.join(id)
  await host.until(() => host.names.length === 2)
  return { first, second, school, host, phone, id, path: `/live-sessions/${id}` }
}

describe.runIf(onPostgres())('two processes', PATIENCE, () => {
  test('share a room, its notifications and who may be in it', async () => {
    const { second, school, host, phone, id, path } = await startSharedRoom()
    await phone.until(() => phone.all('notification')[0]?.notification.sessionId === id)
    expect(phone.names).toEqual(['Amara Okafor', 'Grace Mensah'])
    await school.teacher.patch(path, { state: 'live' })
    expect((await phone.next('state')).session.state).toBe('live')

    for (let turn = 0; turn < 20; turn++) {
      host.send({ type: 'chat', text: `Teacher ${turn}` })
      phone.send({ type: 'chat', text: `Student ${turn}` })
    }
    for (const socket of [host, phone]) await socket.until(() => socket.texts.length >= 40)
    expect(phone.texts).toEqual(host.texts)
    expect(new Set(phone.texts).size).toBe(40)

    phone.send({ type: 'raise_hand' })
    expect((await host.next('hand')).userId).toBe(school.student.id)
    host.send({ type: 'floor', userId: school.student.id })
    expect((await phone.next('state')).floor.userId).toBe(school.student.id)
    host.send({ type: 'mute_all' })
    expect((await phone.next('state')).muted).toBe(true)

    host.send({ type: 'ask', question: { prompt: 'Which?', options: ['a', 'b'], correct: 0 } })
    const questionId = (await phone.next('question')).question.id
    phone.send({ type: 'answer', questionId, choice: [1] })
    await host.until(() => host.all('question').at(-1)?.result.counts[1] === 1)
    expect((await school.teacher.get(`${path}/attendance`)).items).toMatchObject([
      { studentId: school.student.id, minutes: 1 },
    ])

    const other = await TestSocket.open(second.url, school.students[1])
    await other.join(id)
    await school.students[1].post('/auth/sign-out')
    expect(await other.closed).toBe(SOCKET_CLOSE.signedOut)
    await school.teacher.patch(path, { state: 'ended' })
    expect((await phone.next('ended')).reason).toBe('ended')
  })

  test.each(['teacher', 'student'])('lose no chat when the %s’s is killed', async (role) => {
    const { first, second, school, host, phone, id, path } = await startSharedRoom()
    const [doomed, survivor] = role === 'teacher' ? [first, second] : [second, first]
    const [sender, listener] = role === 'teacher' ? [host, phone] : [phone, host]
    const texts = Array.from({ length: 25 }, (_, turn) => `m${turn}`)
    for (const text of texts) sender.send({ type: 'chat', id: text, text })
    await sender.next('chat')
    await doomed.stop('SIGKILL')
    await sender.closed

    const stored = (await school[role].on(survivor).get(`${path}/chat`)).items.map((it) => it.text)
    expect(stored.slice(0, sender.texts.length)).toEqual(sender.texts)
    // Nothing announces a death: the survivor must notice by itself. Once is enough to wait for.
    if (role === 'student') await listener.until(() => listener.names.length === 1)

    const back = await TestSocket.open(survivor.url, school[role])
    await back.join(id)
    expect(back.names).toEqual(['Amara Okafor', 'Grace Mensah'])
    for (const text of texts.slice(sender.texts.length)) back.send({ type: 'chat', id: text, text })
    await listener.until(() => listener.texts.length >= texts.length)
    expect(listener.texts).toEqual(texts)
  })

  test('keep their room through a restart of the database', async () => {
    const cluster = await startPostgresCluster()
    onTestFinished(() => cluster.remove())
    const { host, phone } = await startSharedRoom({ env: { DATABASE_URL: cluster.url } })
    const message = { type: 'chat', id: 'm1', text: 'Can you hear me?' }
    cluster.stop()
    host.send(message)
    const refusal = await host.next('error').finally(cluster.start)
    expect(refusal).toMatchObject({ event: 'chat', id: 'm1' })
    host.send(message)
    await phone.next('chat')
    expect(phone.texts).toEqual([message.text])
  })
})
