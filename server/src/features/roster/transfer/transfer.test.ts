import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { toXlsx } from '../../../platform/sheets/write'
import { newGroupRow } from '../groups'
import { newSchoolRow } from '../schools'
import { CLEAN, setUp } from './testing/importing'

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
