import fc from 'fast-check'
import { expect, test } from 'vitest'
import { startSitting } from '../attempts/testing/sitting'
import { csvRows, pdfText } from '../reports/testing/read'
import { dateIn, monthsIn, startOfDay } from './calendar'

test('days and months agree with Intl around the turn of any month', () => {
  const zone = fc.constantFrom('UTC', 'Pacific/Kiritimati', 'Asia/Kathmandu', 'America/Asuncion')
  const quarterHours = fc.integer({ min: -60, max: 60 })
  const holds = fc.property(
    zone,
    fc.nat(120),
    quarterHours,
    fc.nat(1),
    (timeZone, months, near, early) => {
      const moment = Date.UTC(2020, months) + near * 900_000 - early
      const date = new Date(moment).toLocaleDateString('sv', { timeZone })
      expect(dateIn(timeZone, moment)).toBe(date)
      expect(monthsIn(timeZone)(moment)).toBe(
        Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1,
      )
      expect(moment).toBeGreaterThanOrEqual(startOfDay(date, timeZone))
      expect(moment).toBeLessThan(startOfDay(date, timeZone, 1))
    },
  )
  fc.assert(holds, { seed: 3, numRuns: 300 })
})

test("months, days and printed dates are the network's, also once its time zone changes", async () => {
  const room = await startSitting()
  const { app, network, clock, student } = room
  const { admin } = network
  const year = new Date(clock.in(0)).getUTCFullYear() + 1
  const finishedAt = Date.parse(`${year}-03-01T10:00+13:00`)
  await room.take(room.answers([1], [], ''))
  // As if it had been taken then, without the year in which sign-ins expire.
  await network.scope.update('attempts').set({ finishedAt }).execute()
  await room.teacher.patch(`/tests/${room.testId}`, { passThreshold: 61 })
  const views = [`student/${student.id}`, `group/${room.group.id}`, `network/${network.id}`]
  const months = (query = '') =>
    Promise.all(
      views.map(async (view) => {
        const { trend } = await admin.get(`/analytics/${view}?${query}`)
        return trend.map(({ month, assessed }) => `${month.slice(5)}: ${assessed}`).join()
      }),
    )
  expect(await months()).toEqual(['02: 1', '02: 1', '02: 1'])

  await admin.patch('/network', { timeZone: 'Pacific/Auckland' })

  for (const query of ['', 'subject=Maths', `from=${year}-03-01&to=${year}-03-01`]) {
    expect(await months(query)).toEqual(['03: 1', '03: 1', '03: 1'])
  }
  expect(await months(`to=${year}-02-28`)).toEqual(['', '', ''])
  const pdf = await pdfText(app, admin, { scope: 'student', scopeId: student.id })
  expect(pdf).toContain(`1 Mar ${year}`)
  expect(await csvRows(admin, `/analytics/${views[2]}`)).toContainEqual(
    expect.objectContaining({ Section: 'Month', Name: `Mar ${year}` }),
  )

  await admin.patch('/network', { timeZone: 'America/Lima' })
  expect(await months()).toEqual(['02: 1', '02: 1', '02: 1'])
})
