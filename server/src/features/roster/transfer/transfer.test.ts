import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import fc from 'fast-check'
import { describe, expect, test, vi } from 'vitest'
import { Scope } from '../../../platform/db/scope'
import { toXlsx } from '../../../platform/sheets/write'
import { startTestServer } from '../../../testing/testServer'
import { newGroupRow } from '../groups'
import { newSchoolRow } from '../schools'

async function setUp() {
  const server = await startTestServer()
  const network = await server.addNetwork()
  const { admin } = network
  async function upload(file, query = {}, type = 'text/csv') {
    const headers = { ...admin.headers, 'content-type': type }
    const reply = await server.app.inject({
      method: 'POST',
      url: '/roster/import',
      query,
      headers,
      payload: Buffer.from(file),
    })
    return { status: reply.statusCode, ...reply.json() }
  }
  const person = async (q) => (await admin.get(`/users?q=${encodeURIComponent(q)}`)).items[0]
  return { server, network, admin, upload, person, download: () => admin.get('/roster/export') }
}

const ROWS = [
  ['E-mail', 'Name', 'Role', 'School', 'Groups', 'Grade level'],
  ['sarka@x.org', 'Šárka O’Neil', 'Teacher', 'École Nord', '6A|6B', ''],
  ['joao@x.org', 'João Conceição', 'student', 'École Nord', '6A', '6'],
]
const sheet = (rows, separator = ',', end = '\r\n') =>
  rows.map((row) => row.join(separator)).join(end)
const CLEAN = sheet(ROWS)

test('a preview writes nothing, and the import then does what it said', async () => {
  const { upload, admin, person } = await setUp()
  const preview = await upload(CLEAN, { dryRun: 'true' })
  expect(preview).toMatchObject({
    created: 2,
    problems: [],
    newSchools: ['École Nord'],
    newGroups: ['6A', '6B'],
  })
  expect(await person('joao')).toBeUndefined()

  expect(await upload(CLEAN)).toEqual(preview)
  expect((await admin.get('/groups?q=6a')).items).toMatchObject([
    {
      gradeLevel: '6',
      teacherIds: [(await person('sarka')).id],
      studentIds: [(await person('joao')).id],
    },
  ])
})

test('the preview shows the names that a wrong code page has garbled, as they would be stored', async () => {
  const { upload, person } = await setUp()
  const plain = Array.from({ length: 50 }, (_, n) => [`p${n}@x.org`, `Pat ${n}`, 'admin'])
  // "Łukasz" as Windows-1250 writes it, and as Excel does in a code page without that letter.
  const garbled = [
    ['a@x.org', '\xa3ukasz', 'admin'],
    ['b@x.org', '?ukasz', 'admin'],
  ]
  const file = Buffer.from(sheet([['E-mail', 'Name', 'Role'], ...plain, ...garbled]), 'latin1')

  const { sampleNames } = await upload(file, { dryRun: 'true' })

  expect(sampleNames).toHaveLength(12)
  expect(sampleNames.slice(0, 3)).toEqual(['£ukasz', '?ukasz', 'Pat 0'])
  await upload(file)
  expect(await person('£ukasz')).toMatchObject({ displayName: '£ukasz' })
  expect((await upload('E-mail,Name\na@x.org,Łukasz\np1@x.org,Pat 1')).sampleNames).toEqual([
    'Łukasz',
  ])
})

test('a file is read in the charset that its Content-Type names', async () => {
  const { upload } = await setUp()
  const preview = (name, encoding, charset) =>
    upload(
      Buffer.from(`E-mail,Name,Role\na@x.org,${name},admin`, encoding),
      { dryRun: 'true' },
      `text/csv; charset=${charset}`,
    )
  for (const [name, ...sent] of [
    ['Łukasz', '\xa3ukasz', 'latin1', 'windows-1250'],
    ['Иван', '\xc8\xe2\xe0\xed', 'latin1', '"CP1251"; header=present'],
    ['山田', '\x8eR\x93c', 'latin1', 'Shift_JIS'],
    ['João', 'João', 'utf16le', 'utf-16le'],
    ['João', 'João', 'latin1', 'UTF-8'],
    ['João', 'João', 'utf8', 'ISO-8859-1'],
  ]) {
    expect((await preview(...sent)).sampleNames).toEqual([name])
  }
  expect((await preview('Pat', 'latin1', 'klingon')).status).toBe(415)
})

test("a schoolId column places people by our ids, and another system's numbers are ignored", async () => {
  const { server, network, admin, upload, person } = await setUp()
  const north = await admin.post('/schools', { name: 'North' })
  const foreign = (await server.addNetwork('Elsewhere')).school
  const defaults = { schoolId: network.school.id, role: 'student' }
  const file = (...ids) =>
    sheet([['email', 'displayName', 'schoolId'], ...ids.map((id, n) => [`p${n}@x.org`, 'Pat', id])])

  expect(await upload(file(north.id, '', foreign.id), defaults)).toMatchObject({
    created: 2,
    problems: [{ row: 4, column: 'schoolId' }],
  })
  expect((await person('p0@')).schoolId).toBe(north.id)
  expect((await person('p1@')).schoolId).toBe(network.school.id)
  expect(await upload(file('101', '102'), defaults)).toMatchObject({
    unchanged: 2,
    problems: [],
    ignoredColumns: ['schoolId'],
  })
})

test("a spreadsheet's ways of saving a file all mean the same", async () => {
  const { upload } = await setUp()
  await upload(CLEAN)
  const forms = {
    semicolons: sheet(ROWS, ';'),
    'named separator': `sep=;\r\n${sheet(ROWS, ';')}`,
    'UTF-8 with a mark': `\ufeff${CLEAN}`,
    'UTF-16 with tabs': Buffer.from(`\ufeff${sheet(ROWS, '\t')}`, 'utf16le'),
    'Windows-1252': Buffer.from(CLEAN.replace('Š', '\x8a').replace('’', '\x92'), 'latin1'),
    'separate accents': CLEAN.normalize('NFD'),
    'title and empty rows': sheet(
      [['Roster, by name'], [], ROWS[0], ['', '', ''], ...ROWS.slice(1), []],
      ';',
      '\n',
    ),
    'stray spaces': sheet(ROWS.map((row) => row.map((cell) => ` "${cell}\u00a0"`))),
    'other order': sheet(ROWS.map((row) => [...row].reverse())),
    'other headings': sheet([
      ['STUDENT_EMAIL', 'Full name*', 'user type', 'School Name', 'Class', 'Year'],
      ...ROWS.slice(1),
    ]),
    'split names':
      'Surname,First name,Username,Email,Parent email\nO’Neil,Šárka,s,SARKA@x.org,p@x.org\nConceição,João,,joao@x.org,',
    '.xlsx': await toXlsx(ROWS),
  }
  for (const [form, file] of Object.entries(forms)) {
    expect(await upload(file), form).toMatchObject({
      created: 0,
      updated: 0,
      unchanged: 2,
      problems: [],
    })
  }
})

test('a grade level that is saved as 6.0 is 6', async () => {
  const { upload, admin } = await setUp()
  await upload(`${CLEAN}.0`)
  expect((await admin.get('/groups?q=6a')).items).toMatchObject([{ gradeLevel: '6' }])
})

test('one address twice, in different case, gives one user and names both rows', async () => {
  const { upload } = await setUp()
  const result = await upload(`${CLEAN}\nJOAO@X.org,João,student,Other School,,`)
  expect(result).toMatchObject({
    created: 2,
    newSchools: ['École Nord'],
    problems: [{ row: 4, column: 'E-mail' }],
  })
  expect(result.problems[0].message).toContain('Row 3')
})

test('a bad value deep in a file is named by row, column and value, and the rest goes in', async () => {
  const { upload, network } = await setUp()
  const rows = Array.from({ length: 1500 }, (_, n) => [`s${n}@x.org`, `"Student\n${n}"`, 'student'])
  rows[1200][2] = 'head of year'
  rows[1300][0] = 'no-address'
  rows[1400] = ['late@x.org', 'Lee', 'student', 'Jr']
  const result = await upload(sheet([['Autumn'], [], ['Mail', 'Name', 'User role'], ...rows]), {
    schoolId: network.school.id,
  })
  expect(result).toMatchObject({
    created: 1497,
    problems: [
      {
        row: 1204,
        column: 'User role',
        value: 'head of year',
        message: expect.stringContaining('head of year'),
      },
      { row: 1304, column: 'Mail', value: 'no-address' },
      { row: 1404, message: expect.stringContaining('more cells') },
    ],
  })
})

test('an export imports twice without changing anything, whatever the names', async () => {
  const { upload, download, network, admin } = await setUp()
  const letters = fc.constantFrom(...'aÉ ,;|"\'=+-@\n\t李')
  const names = fc
    .sample(fc.string({ unit: letters, minLength: 1 }), { seed: 7, numRuns: 60 })
    .map((name) => name.trim())
    .filter(Boolean)
  // Earlier releases let schools and groups share a name.
  const twinSchool = newSchoolRow(network.school.name)
  await network.scope.insert('schools', twinSchool).execute()
  for (const [index, name] of names.entries()) {
    const user = await network.addUser('student', name, index % 2 ? twinSchool.id : undefined)
    for (const groupName of [name, '7A']) {
      const group = newGroupRow({ schoolId: network.school.id, name: groupName })
      await network.scope.insert('groups', group).execute()
      await admin.post(`/groups/${group.id}/members`, { add: [user.id] })
    }
    if (index % 5 === 0) await admin.patch(`/users/${user.id}`, { active: false })
  }
  const file = await download()
  const nothing = {
    created: 0,
    updated: 0,
    unchanged: names.length + 1,
    problems: [],
    newGroups: [],
    newSchools: [],
  }
  expect(await upload(file)).toMatchObject(nothing)
  expect(await upload(file)).toMatchObject(nothing)
  expect(await download()).toBe(file)
})

test('an export opens in Excel with its accents, and runs no formula', async () => {
  const { upload, download, network } = await setUp()
  await upload(CLEAN)
  await network.addUser('student', '=1+1')
  const file = await download()
  expect(file).toMatch(/^\ufeffE-mail,Name/)
  expect(file).toContain('sarka@x.org,Šárka O’Neil,teacher,École Nord,"6A; 6B"')
  expect(file).toContain(",'=1+1,")
})

test("choices for the whole file never change people who exist, and nobody's own access is lost", async () => {
  const { upload, network, admin, person } = await setUp()
  const student = await network.addUser('student', 'Sam')
  const file = `email,name\n${student.email},Sam Lee\nnew@x.org,New`
  expect((await upload(file)).problems).toMatchObject([{ row: 3, column: 'role' }])
  expect(await upload(file, { role: 'admin' })).toMatchObject({
    created: 1,
    newAdmins: ['new@x.org'],
  })
  expect(await person('Sam Lee')).toMatchObject({ role: 'student' })
  expect((await upload(`email,role\n${admin.email},student`)).problems[0].message).toContain(
    'your own access',
  )
})

test("another network's address is a problem that tells nothing of it", async () => {
  const { upload, server } = await setUp()
  const { admin } = await server.addNetwork('Lakeside')
  const result = await upload(`email,name,role,school\n${admin.email},Eve,student,New`)
  expect(result).toMatchObject({ created: 0, updated: 0, newSchools: [], problems: [{ row: 2 }] })
  expect(JSON.stringify(result)).not.toMatch(/Lakeside|Ada/)
})

test('a file that cannot be a roster is refused with the cause', async () => {
  const { upload } = await setUp()
  for (const [file, cause] of [
    ['', 'empty'],
    ['%PDF-1.7', 'not a CSV'],
    ['name,role\nAna,student', 'headed "E-mail"'],
    ['email,name\n', 'no people'],
    ['email,E-mail\na@x.org,b@x.org', 'mean the same'],
    ['email,name\na@x.org,Ana\nb@x.org,"Bo\nc@x.org,Cy', 'Row 3'],
    ['x\n'.repeat(100_001), '100,000 rows'],
    [Buffer.alloc(21 * 2 ** 20), '20 MB'],
  ]) {
    expect((await upload(file)).message).toContain(cause)
  }
})

test("a spreadsheet's million blank rows are passed over, and rows keep their numbers", async () => {
  const { upload } = await setUp()
  const blanks = ',,,,,\r\n'.repeat(500_000) + '\r\n'.repeat(500_000) + '"",""," ",,,\r\n'
  expect(await upload(`Autumn\r\n${CLEAN}\r\n${blanks}stray,,,,,\r\n,,,,,`)).toMatchObject({
    created: 2,
    problems: [{ row: 1_000_006, value: 'stray' }],
  })
  expect((await upload('email,name\n\n,\nb@x.org,"Bo\n')).message).toContain('Row 4')
})

test("a student who is moved joins the new school's group of the same name, and leaves the old", async () => {
  const { upload, admin, person } = await setUp()
  const file = (school) => `email,name,role,school,groups\njo@x.org,Jo,student,${school},6A`
  await upload(file('Hillside'))
  expect(await upload(file('Lakeside'))).toMatchObject({ updated: 1, newGroups: ['6A'] })

  const [lakeside] = (await admin.get('/schools?q=lakeside')).items
  const { items } = await admin.get(`/groups?userId=${(await person('jo@')).id}`)
  expect(items).toMatchObject([{ name: '6A', schoolId: lakeside.id }])
  expect(await upload(file('Lakeside'))).toMatchObject({ updated: 0, unchanged: 1 })
})

test("an account that another system has suspended arrives inactive, whatever that system's words", async () => {
  const { upload, person } = await setUp()
  const cases = [
    ['Status', 'Suspended', false],
    ['Status [READ ONLY]', 'Active', true],
    ['Status', '', true],
    ['Account status', 'Archived', false],
    ['suspended', '1', false],
    ['suspended', '0', true],
    ['Suspended', 'Suspended', false],
    ['Block credential', 'True', false],
    ['accountEnabled', 'False', false],
    ['status,enabledUser', 'tobedeleted,true', false],
    ['status,enabledUser', 'active,false', false],
  ]
  for (const [n, [headings, cells, active]] of cases.entries()) {
    await upload(`email,name,role,${headings}\np${n}@x.org,Pat,admin,${cells}`)
    expect((await person(`p${n}@x.org`))?.active, `${headings}: ${cells}`).toBe(active)
  }
  expect(await upload('email,name,role,Active,Status\nq@x.org,Q,admin,yes,On leave')).toMatchObject(
    {
      created: 0,
      problems: [{ row: 2, column: 'Status', value: 'On leave' }],
    },
  )
})

test('an address is taken from "username" where "email" is blank', async () => {
  const { upload, person } = await setUp()
  const rows = 'ana@x.org,,Ana\nbo@login.org,bo@x.org,Bo\ncy,,Cy'
  expect(await upload(`username,email,name\n${rows}`, { role: 'admin' })).toMatchObject({
    created: 2,
    problems: [{ row: 4, column: 'username', message: expect.stringContaining('need an e-mail') }],
    ignoredColumns: [],
  })
  expect((await person('Bo')).email).toBe('bo@x.org')
  expect((await upload('username,email\nana@x.org,')).unchanged).toBe(1)
})

test('columns that mean the same are read where they agree', async () => {
  const { upload, network, person } = await setUp()
  const file = sheet([
    ['email', 'name', 'role1', 'role2', 'E-mail'],
    ['ana@x.org', 'Ana', 'student', 'Student', 'ANA@x.org'],
    ['bo@x.org', 'Bo', 'teacher', 'editingteacher', ''],
    ['', 'Cy', '', 'student', 'cy@x.org'],
    ['di@x.org', 'Di', 'student', 'teacher', ''],
  ])
  expect(await upload(file, { schoolId: network.school.id })).toMatchObject({
    created: 3,
    problems: [{ row: 5, column: 'role2', value: 'teacher' }],
  })
  expect([(await person('bo@x')).role, (await person('cy@x')).role]).toEqual(['teacher', 'student'])
})

test('the preview names those whom the file deactivates, lets back in, promotes or moves', async () => {
  const { upload } = await setUp()
  const file = (...rows) => ['email,name,role,school,groups,active', ...rows].join('\n')
  const names = ['Ana', 'Bo', 'Cy', 'Di', 'Ed']
  await upload(
    file(...names.map((name) => `${name}@x.org,${name},student,North,6A,${name !== 'Bo'}`)),
  )
  const next = file(
    'ana@x.org,,,,,no',
    'bo@x.org,,,,,yes',
    'cy@x.org,,teacher,,,',
    'di@x.org,,,South,,',
    'ed@x.org,Edward,,,6B,',
  )
  const preview = await upload(next, { dryRun: 'true' })
  expect(preview.accessChanges).toEqual([
    { email: 'ana@x.org', username: null, displayName: 'Ana', active: false, leaves: [] },
    { email: 'bo@x.org', username: null, displayName: 'Bo', active: true, leaves: [] },
    { email: 'cy@x.org', username: null, displayName: 'Cy', role: 'teacher', leaves: ['6A'] },
    { email: 'di@x.org', username: null, displayName: 'Di', school: 'South', leaves: ['6A'] },
  ])
  expect(await upload(next)).toEqual(preview)
})

describe("an office's list", () => {
  const list = (...rows) => ['Adm. No.,Name,Class,School,Role,E-mail', ...rows].join('\n')
  const STUDENTS = { role: 'student' }
  const membersOf = async (admin, name) => {
    const [group] = (await admin.get(`/groups?q=${name}`)).items
    return (await admin.get(`/users?groupId=${group.id}`)).items.map((user) => user.displayName)
  }

  test('knows students by their number in their school, through Excel and back', async () => {
    const { upload, download, person } = await setUp()
    const file = list(
      '0042,Ana,6A,North',
      '0042,Bo,6A,South',
      'k/7,Cy,6A,North',
      '1.2E+11,Di,6A,North',
      ',Ed,6A,North',
    )
    expect(await upload(file, STUDENTS)).toMatchObject({
      created: 3,
      problems: [{ row: 5, value: '1.2E+11' }, { row: 6 }],
    })
    expect(await upload(await download())).toMatchObject({ created: 0, updated: 0, problems: [] })
    const again = await toXlsx([
      ['Student ID', 'School'],
      [42, 'North'],
      ['K/7', 'North'],
    ])
    expect(await upload(again)).toMatchObject({ unchanged: 2, problems: [] })

    expect(await upload(list('42,,,North,,ana@x.org'))).toMatchObject({ created: 0, updated: 1 })
    expect(await person('ana@')).toMatchObject({ displayName: 'Ana', username: '0042' })
    const { problems } = await upload(list('42,Eve,,North,student,eve@x.org'))
    expect(problems[0].message).toContain('Ana has this admission number')
  })

  test('may mark a number’s thousands, and put a dash for what is missing', async () => {
    const { upload } = await setUp()
    const first = await upload(
      list('2000,Ana,,North,,-', '2,Bo,,North,,N/A', '-,Cy,,North'),
      STUDENTS,
    )
    expect(first).toMatchObject({ created: 2, problems: [{ row: 4 }] })
    for (const number of ['2.000', '"2,000"', '2 000', '2000.0', '２０００']) {
      expect(await upload(list(`${number},Ana,,North`)), number).toMatchObject({ unchanged: 1 })
    }
  })

  test('may have a row for each enrolment, but not two names for one number', async () => {
    const { upload, admin } = await setUp()
    const file = list(
      '1,Ana,6A,North',
      '2,Bo,6A,North',
      '1,ANA,Choir,North',
      '2,Cy,Choir,North',
      '1,Ana,6a,North',
    )
    const problems = [
      { row: 5, message: expect.stringMatching(/Row 3 .* "Name"/) },
      { row: 6, message: expect.stringContaining('Row 2') },
    ]
    expect(await upload(file, STUDENTS)).toMatchObject({ created: 2, updated: 0, problems })
    expect(await membersOf(admin, 'choir')).toEqual(['Ana'])
    expect(await upload(file, STUDENTS)).toMatchObject({ created: 0, unchanged: 2, problems })
  })

  test('makes its groups match when asked, and leaves teachers, other groups and doubts alone', async () => {
    const { upload, admin, network } = await setUp()
    const teacher = ',Tess,6A,North,teacher,t@x.org'
    await upload(
      list(
        '1,Ana,6A;Choir,North',
        '2,Bo,6A,North',
        '3,Cy,6A,North',
        '4,Di,6B,North',
        '5,Ed,6B,North',
        teacher,
      ),
      STUDENTS,
    )
    const next = list('1,Ana,6B,North', '2,Bo,6A,North', '4,Di,6B,North', '5,Ed,6B,North,studnet')
    const found = {
      unlisted: [{ group: '6A', school: 'North', names: ['Ana', 'Cy'] }],
      unmatchedGroups: ['6B'],
    }
    expect(await upload(next)).toMatchObject({ updated: 1, ...found })
    const preview = await upload(next, { matchGroups: 'true', dryRun: 'true' })
    expect(preview).toMatchObject({ updated: 2, unchanged: 2, ...found })
    expect(await membersOf(admin, '6a')).toEqual(['Ana', 'Bo', 'Cy', 'Tess'])

    expect(await upload(next, { matchGroups: 'true' })).toEqual(preview)
    expect(await membersOf(admin, '6a')).toEqual(['Bo', 'Tess'])
    expect(await membersOf(admin, '6b')).toEqual(['Ana', 'Di', 'Ed'])
    expect(await membersOf(admin, 'choir')).toEqual(['Ana'])
    expect(await network.scope.from('pastMembers').selectAll().execute()).toHaveLength(2)
  })
})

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

const samples = join(process.env.REFERENCE_DATA ?? '', 'rosters')
describe.skipIf(!existsSync(samples))("other products' sample rosters", () => {
  const sample = (name) => readFileSync(join(samples, name))

  test('School Data Sync: addresses in "username", and no guess at "aide" or "staff"', async () => {
    const { upload, network, admin } = await setUp()
    const result = await upload(sample('school-data-sync-users.csv'), {
      schoolId: network.school.id,
    })
    expect(result.created).toBe(27)
    expect(result.problems.map(({ value }) => value).sort()).toEqual(['aide', 'staff'])
    expect(result.ignoredColumns).toContain('password')
    expect((await admin.get('/users?role=teacher')).items).toHaveLength(5)
  })

  test('Moodle: names in two columns, and cohorts as groups', async () => {
    const { upload, network, person } = await setUp()
    const result = await upload(sample('moodle-users.csv'), {
      schoolId: network.school.id,
      role: 'student',
    })
    expect(result).toMatchObject({ created: 4, problems: [], newGroups: ['ASD', 'DSA'] })
    expect((await person('tomjones@')).displayName).toBe('Tom Jones')
  })

  test('Kolibri: its learners come in by their usernames, and its staff need addresses', async () => {
    const { upload, network, person } = await setUp()
    const result = await upload(sample('kolibri-users.csv'), { schoolId: network.school.id })
    expect(result.problems.map(({ message }) => message)).toEqual(
      Array(result.problems.length).fill(expect.stringContaining('need an e-mail')),
    )
    expect(result).toMatchObject({ created: 11, newGroups: ['Primera', 'Segunda'] })
    expect(await person('marcg')).toMatchObject({ displayName: 'Marc G.', email: null })
  })
})
