import { startStandIn } from '../testing/standIn'
import { MINUTE, Phone } from './testing/phone'

test.each([
  ['its disk is full', { code: 'SQLITE_FULL' }, 507],
  ['its database is restarting', { code: '57P03' }, 503],
  ['it is limiting this account', { statusCode: 429 }, 429],
  ['it fails for no known reason', {}, 500],
])(
  'work waits while the server says that %s, and then arrives by itself',
  async (_, cause, status) => {
    const server = await startStandIn()
    const lesson = await server.publishClass(server.teacher, [server.group])
    const phone = await new Phone(server, server.student).launch()
    const statuses = new Set<number>()
    server.meddle(async (_request, forward) => {
      const reply = await forward()
      statuses.add(reply.status)
      return reply
    })
    const failing = jest.spyOn(server.services.database, 'write').mockRejectedValue(cause)

    for (const { id } of lesson.blocks) await phone.work.completeBlock(lesson, id)
    await phone.goOnline()
    await phone.launch()
    await phone.goOnline()
    expect(statuses).toContain(status)
    expect(phone.queue.map(({ refusal }) => refusal)).toEqual([undefined])
    expect(phone.work.sender.status.getState().problem).toBe('serverBusy')

    failing.mockRestore()
    server.clock.advance(5 * MINUTE)
    await phone.idle()
    expect(phone.queue).toEqual([])
    expect((await server.student.get('/progress')).items).toMatchObject([{ percent: 100 }])
  },
)
