import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { describe, expect, test } from 'vitest'
import { toXlsx } from '../../../platform/sheets/write'
import { CLEAN, ROWS, setUp, sheet } from './testing/importing'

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
