import { ClientEvent, MAX_SOCKET_MESSAGE_BYTES } from '@hybrid-school/core'
import { expect, test } from 'vitest'
import { addressOf, TestSocket } from '../../testing/socket'
import { branchesOf, breakages, describeBreakage, shapeOf, toJsonText } from './testing/breakages'
import { PATIENCE } from './testing/patience'
import { startTrial } from './testing/trial'

const MESSAGE_TOO_BIG = 1009

test(
  'no socket event, however broken, gets anything worse than an error that names the cause',
  PATIENCE,
  async () => {
    const { app, clock, faults, furnish } = await startTrial()
    const { teacher, student, ids, readEverything } = await furnish()
    const sessionId = ids['live-sessions']
    await teacher.patch(`/live-sessions/${sessionId}`, { state: 'live' })
    const url = await addressOf(app)
    const fields = {
      ...{ sessionId, text: 'Hello', userId: student.id },
      ...{ question: 'unknown', questionId: 'unknown', choice: [0] },
    }
    let refused = 0

    /** Events are answered in order, so the refusal of a marker shows that the one before is done. */
    async function errorsFrom(socket, text) {
      socket.events.length = 0
      socket.raw.send(text)
      socket.raw.send('{"type":"marker"}')
      await socket.until(() => socket.all('error').at(-1)?.event === 'marker')
      return socket.all('error').slice(0, -1)
    }

    for (const user of [student, teacher]) {
      let socket = await TestSocket.open(url, user)
      for (const shape of branchesOf(shapeOf(ClientEvent))) {
        const sample = { type: shape.properties.type.const, ...fields }
        expect(ClientEvent.safeParse(sample).error).toBeUndefined()
        for (const broken of breakages(shape, sample)) {
          // Time for the limits on rate to be earned back.
          clock.advance(3000)
          const text = toJsonText(broken.whole, 3900) ?? ''
          if (Buffer.byteLength(text) > MAX_SOCKET_MESSAGE_BYTES) {
            socket.raw.send(text)
            expect(await socket.closed).toBe(MESSAGE_TOO_BIG)
            socket = await TestSocket.open(url, user)
            continue
          }
          const problem = ClientEvent.safeParse(JSON.parse(text || 'null')).error?.issues[0]
          if (!problem) await errorsFrom(socket, JSON.stringify({ type: 'join', sessionId }))
          const [error] = await errorsFrom(socket, text)
          const isRight = problem
            ? error?.code === 'invalid_request' && error.message.includes(problem.path[0] ?? '')
            : error?.code !== 'internal'
          if (!isRight) faults.push(`${sample.type} ${describeBreakage(broken)}: ${error?.message}`)
          if (problem) refused++
        }
      }
    }
    await readEverything('the events')
    expect(faults).toEqual([])
    expect(refused).toBeGreaterThan(200)
  },
)
