import { startClassroom } from '../../../testing/classroom'
import { addressOf, TestSocket } from '../../../testing/socket'

export const MINUTE = 60_000

/** A classroom on a listening server, with a 30-minute live class due to start in five minutes. */
export async function startLiveClass(studentCount = 2) {
  const classroom = await startClassroom(studentCount)
  const { app, clock, teacher, group } = classroom
  const url = await addressOf(app)

  const schedule = (minutesAhead: number, fields?: object) =>
    teacher.post('/live-sessions', {
      groupId: group.id,
      startAt: clock.in(minutesAhead * MINUTE),
      durationMin: 30,
      ...fields,
    })
  const session = await schedule(5)
  const connect = (user: { token: string }) => TestSocket.open(url, user)

  async function enter(user: { token: string }) {
    const socket = await connect(user)
    await socket.join(session.id)
    return socket
  }

  const path = `/live-sessions/${session.id}`
  return { ...classroom, url, session, path, schedule, connect, enter }
}
