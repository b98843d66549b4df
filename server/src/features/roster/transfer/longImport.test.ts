import { describe, expect, test, vi } from 'vitest'
import { Scope } from '../../../platform/db/scope'
import { ROWS, setUp, sheet } from './testing/importing'

describe('a long import', () => {
  const STUDENTS = 600
  const LONG = sheet([
    ROWS[0],
    ...Array.from({ length: STUDENTS }, (_, n) => {
      const groups = Array.from({ length: 8 }, (_, subject) => `G${subject}-${n % 5}`).join('|')
      return [`s${n}@x.org`, `Student ${n}`, 'student', 'North', groups, '6']
    }),
  ])
  const rowsIn = async (scope, table) => (await scope.from(table).selectAll().execute()).length

  /** Runs `act` once the import has had its first write. Returns what reads its result. */
  function meanwhile({ services: { database } }, act) {
    const { write } = database
    let result
    vi.spyOn(database, 'write').mockImplementationOnce(async (...args) => {
      const written = await write(...args)
      result = await act()
      return written
    })
    return () => result
  }

  test("lets a student's write through before it ends", async () => {
    const { upload, server, network } = await setUp()
    const student = new Scope(server.services, await network.addUser('student', 'Sam'))
    const seen = meanwhile(server, () => student.write((scope) => rowsIn(scope, 'groupMembers')))
    expect((await upload(LONG)).created).toBe(STUDENTS)
    expect(seen()).toBeLessThan(STUDENTS * 8)
    expect(await rowsIn(network.scope, 'groupMembers')).toBe(STUDENTS * 8)
  })

  test('stops if someone else changes what it has yet to write, and is completed by running it again', async () => {
    const { upload, server, network, admin } = await setUp()
    const last = { email: `s${STUDENTS - 1}@x.org`, displayName: 'Early', role: 'admin' }
    meanwhile(server, () => admin.post('/users', last))
    expect(await upload(LONG)).toMatchObject({
      status: 409,
      message: expect.stringContaining('Import the file again'),
    })
    expect(await upload(LONG)).toMatchObject({ status: 200, problems: [] })
    expect(await rowsIn(network.scope, 'groups')).toBe(40)
    expect(await rowsIn(network.scope, 'groupMembers')).toBe(STUDENTS * 8)
    expect((await upload(LONG)).unchanged).toBe(STUDENTS)
  })

  test("does not undo another administrator's edit", async () => {
    const { upload, server, admin, person } = await setUp()
    await upload(LONG)
    const path = `/users/${(await person(`s${STUDENTS - 1}@`)).id}`
    meanwhile(server, () => admin.patch(path, { active: false }))
    expect((await upload(LONG.replaceAll('Student ', 'Pupil '))).status).toBe(409)
    expect((await admin.get(path)).active).toBe(false)
  })

  test('that is sent twice at once goes in once', async () => {
    const { upload, network } = await setUp()
    const replies = await Promise.all([upload(LONG), upload(LONG)])
    expect(replies.map(({ created }) => created).sort()).toEqual([0, STUDENTS])
    expect(await rowsIn(network.scope, 'groups')).toBe(40)
  })
})
