import fc from 'fast-check'
import { applyEvent, EMPTY_ROOM, listParticipants } from './roomModel'

const person = (displayName, fields = {}) => ({
  userId: displayName,
  displayName,
  isStaff: false,
  handRaisedAt: null,
  ...fields,
})

test('however messages are batched, ordered or repeated, each shows once and in order', () => {
  const batches = fc.array(fc.uniqueArray(fc.integer({ min: 1, max: 30 })))
  fc.assert(
    fc.property(batches, (seqs) => {
      const room = seqs
        .map((batch) => ({ type: 'chat', messages: batch.map((seq) => ({ id: `m${seq}`, seq })) }))
        .reduce(applyEvent, EMPTY_ROOM)
      const expected = [...new Set(seqs.flat())].sort((a, b) => b - a)
      expect(room.messages.map(({ seq }) => seq)).toEqual(expected)
    }),
    { seed: 6 },
  )
})

test('hands come first, in the order raised, then staff, then students by name', () => {
  const come = (participants, fields) => ({
    type: 'participants',
    participants,
    left: [],
    ...fields,
  })
  const room = [
    come([person('Gone in the drop')]),
    come(
      ['Zoe', 'Éva', 'Ben', 'Yan', 'Fay', 'Left'].map((name) => person(name)),
      { complete: true },
    ),
    come([person('Teacher', { isStaff: true })], { left: ['Left'] }),
    { type: 'hand', userId: 'Zoe', raisedAt: '2030-01-01T09:00:01.000Z' },
    { type: 'hand', userId: 'Ben', raisedAt: '2030-01-01T09:00:02.000Z' },
    { type: 'hand', userId: 'Left', raisedAt: '2030-01-01T09:00:03.000Z' },
  ].reduce(applyEvent, EMPTY_ROOM)
  const names = listParticipants(room.participants).map(({ displayName }) => displayName)
  expect(names).toEqual(['Zoe', 'Ben', 'Teacher', 'Éva', 'Fay', 'Yan'])
})
