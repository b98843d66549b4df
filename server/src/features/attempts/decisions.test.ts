import { expect, test } from 'vitest'
import { FULL_MARKS, HOUR, MINUTE, startSitting } from './testing/sitting'

async function handedInLate(inTime: number[][] = [[1]]) {
  const room = await startSitting({ dueIn: HOUR })
  const { id } = await room.start()
  const path = `/attempts/${id}`
  await room.student.patch(path, { answers: room.answers(...inTime) })
  await room.wait(2 * HOUR)
  const late = room.answers(...FULL_MARKS)
  await room.student.post(`${path}/submit`, { answers: late })
  async function decide(decision: string) {
    room.clock.advance(MINUTE)
    await room.teacher.post(`${path}/${decision}`)
    return room.student.get(path)
  }
  return { ...room, id, path, late, decide }
}

test('a student is told of declined answers and still has them, and declining can be undone', async () => {
  const { decide, late, answers, notices, teacher, path, figures } = await handedInLate()
  expect(await decide('decline')).toMatchObject({
    decision: 'declined',
    totalPercent: 30,
    answers: answers([1]),
    declinedAnswers: late,
  })
  expect(await notices()).toEqual(['work_declined'])

  expect(await decide('accept')).toMatchObject({
    decision: 'accepted',
    totalPercent: 100,
    syncedLate: true,
    answers: late,
    declinedAnswers: [],
  })
  expect(await notices()).toEqual(['work_accepted', 'work_declined'])
  expect((await teacher.get(`${path}/review`)).otherAnswers).toEqual([])
  expect(await figures()).toMatchObject([{ averagePercent: 100 }])
})

test('declined work of which nothing came in time keeps its answers, and can be accepted', async () => {
  const { decide, late, notices } = await handedInLate([])
  expect(await decide('decline')).toMatchObject({ decision: 'declined', answers: late })
  expect(await decide('accept')).toMatchObject({ totalPercent: 100 })
  expect(await notices()).toEqual(['work_accepted', 'work_declined'])
})

test('each decision is told once, however often it is sent', async () => {
  const { decide, notices, teacher, id, path, clock } = await handedInLate()
  await teacher.post('/attempts/accept', { attemptIds: [id, id] })
  expect((await decide('accept')).decision).toBe('accepted')
  await decide('set-aside')
  expect((await decide('set-aside')).decision).toBe('setAside')
  await decide('decline')
  expect((await decide('decline')).decision).toBe('declined')
  clock.advance(MINUTE)
  await teacher.send('DELETE', path)
  expect(await notices()).toEqual([
    'work_removed',
    'work_declined',
    'work_set_aside',
    'work_accepted',
  ])
})

test.each([[[[1]]], [[]]])(
  'undoing a decline puts the work back to wait (%j in time)',
  async (inTime) => {
    const { decide, late, notices, teacher, id, figures } = await handedInLate(inTime)
    await decide('decline')
    await decide('undo-decline')
    expect(await decide('undo-decline')).toMatchObject({
      state: 'submitted',
      holdReason: 'finishedLate',
      decision: null,
      totalPercent: null,
      answers: late,
    })
    expect((await teacher.get('/needs-review')).items).toMatchObject([{ id }])
    expect(await figures()).toEqual([])
    expect(await notices()).toEqual(['work_waiting', 'work_declined'])
  },
)

test('a declined draft is not lost by undoing that, nor by setting it aside', async () => {
  const room = await startSitting({ dueIn: HOUR })
  const path = `/attempts/${(await room.start()).id}`
  await room.student.patch(path, { answers: room.answers([1]) })
  await room.wait(2 * HOUR)
  const answers = room.answers(...FULL_MARKS)
  await room.student.patch(path, { answers })
  for (const decision of ['decline', 'undo-decline']) await room.teacher.post(`${path}/${decision}`)
  expect(await room.student.get(path)).toMatchObject({ holdReason: 'provisional', answers })
  for (const decision of ['decline', 'set-aside', 'accept']) {
    await room.teacher.post(`${path}/${decision}`)
  }
  expect(await room.student.get(path)).toMatchObject({ totalPercent: 100, answers })
})
