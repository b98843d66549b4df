import { describeWhereabouts } from '@hybrid-school/core'
import { expect, test, vi } from 'vitest'
import { LIMITS } from '../../platform/http/countedLimits'
import { DAY } from '../../testing/classroom'
import { publishClass } from '../../testing/content'
import { FULL_MARKS, startSitting } from '../attempts/testing/sitting'
import { pdfKey } from './store'
import { csvRows, pdfPages } from './testing/read'

test('screen, PDF and CSV agree after a submission and after an override', async () => {
  const { app, teacher, group, test, take, answers, figures } = await startSitting()
  async function expectEverywhere(percent: number) {
    expect((await figures())[0].averagePercent).toBe(percent)
    const [page] = await pdfPages(app, teacher, { scope: 'group', scopeId: group.id })
    expect(page).toContain(`fractions ${percent.toFixed(1)}%`)
    expect(await csvRows(teacher, `/analytics/group/${group.id}`)).toContainEqual(
      expect.objectContaining({ Section: 'Topic', 'Average %': String(percent) }),
    )
  }
  const attempt = await take(answers([0], [0, 2], 'water'))
  await expectEverywhere(32.5)
  await teacher.post(`/attempts/${attempt.id}/review`, { scores: { [test.questions[2]!.id]: 9 } })
  await expectEverywhere(65)
})

test('every student in difficulty is named, in any script, over pages with headings', async () => {
  const { app, admin, network, students, take, answers } = await startSitting({
    students: 70,
  }).then((room) => ({ ...room, admin: room.network.admin }))
  const names = ['Nguyễn', 'Σοφία', 'Дмитрий', '王芳', '김민준', 'שרה', 'محمد', 'สมชาย', '=1+1']
  for (const [at, student] of students.entries()) {
    if (names[at]) await admin.patch(`/users/${student.id}`, { displayName: names[at] })
    await take(answers([0], [], ''), student)
  }
  const pages = await pdfPages(app, admin, { scope: 'network', scopeId: network.id })
  const text = pages.join(' ')
  for (const name of names) expect(text).toContain(name)
  for (let number = 10; number <= 70; number++) expect(text).toContain(`Student ${number} `)
  const listing = pages.filter((page) => /Student \d/.test(page))
  expect(listing.length).toBeGreaterThan(1)
  for (const page of listing) expect(page).toContain('Average on each')

  const rows = await csvRows(admin, `/analytics/network/${network.id}`)
  const flagged = rows.filter((row) => row.Section === 'Student in difficulty')
  expect(flagged).toHaveLength(70)
  expect(flagged.map((row) => row.Name)).toEqual(expect.arrayContaining(['王芳', "'=1+1"]))
})

test('a name in any national script has a glyph for every letter', async () => {
  const names = [
    ...['प्रिया शर्मा', 'শ্রীকৃষ্ণ', 'கௌசல்யா', 'శ్రీలక్ష్మి', 'ಕೃಷ್ಣಮೂರ್ತಿ', 'മേനോൻ', 'કીર્તિ'],
    ...['ਹਰਪ੍ਰੀਤ', 'ସୌମ୍ୟ', 'ශ්‍රියානි', 'ស្រីពៅ', 'ແກ້ວມະນີ', 'အောင်မြင့်', 'ފާތިމަތު'],
    ...['བསྟན་འཛིན', 'ⵜⴰⵏⵉⵔⵜ', 'አበበ', 'Անի', 'ნინო'],
  ]
  const room = await startSitting({ students: names.length })
  for (const [at, { id }] of room.students.entries()) {
    await room.network.admin.patch(`/users/${id}`, { displayName: names[at] })
  }
  const pages = await pdfPages(room.app, room.teacher, { scope: 'group', scopeId: room.group.id })
  const text = pages.join(' ')
  expect(text).not.toMatch(/[?\0]/)
  // Shaping reorders and joins letters, so the text layer is searched for the script alone.
  const blockOf = (letter: string) => letter.charCodeAt(0) >> 7
  const drawn = new Set([...text].map(blockOf))
  expect(names.filter((name) => !drawn.has(blockOf(name)))).toEqual([])
})

test('maths and symbols are printed in a topic and in a title, for every scope', async () => {
  const { app, network, teacher, student, group, test, testId, take, answers } =
    await startSitting()
  const symbols = '⅓ △ ✓ ⋅ → ℝ ∛ ₂ ⁻'
  const questions = test.questions.map((question) => ({ ...question, topic: `Topic ${symbols}` }))
  await teacher.patch(`/tests/${testId}`, { title: `Title ${symbols}`, questions })
  await take(answers([0], [], ''))
  const scopes = { student, group, school: network.school, network, test }
  for (const [scope, { id }] of Object.entries(scopes)) {
    const text = (await pdfPages(app, network.admin, { scope, scopeId: id })).join('')
    const label = scope === 'test' ? 'Title' : 'Topic'
    expect(text.replaceAll(' ', '')).toContain(label + symbols.replaceAll(' ', ''))
  }
})

test('a report names only whom its maker may see, and shows a student no key', async () => {
  const room = await startSitting()
  const { app, network, colleague, student, teacher, testId } = room
  await room.take(room.answers([0], [], ''))
  const school = { scope: 'school', scopeId: network.school.id }
  const totals = (await pdfPages(app, colleague, school)).join(' ')
  expect(totals).toContain('1 of 1 in difficulty')
  expect(totals).not.toMatch(/Student 1|· Key/)
  expect(await colleague.get(`/analytics/school/${school.scopeId}/csv`)).not.toContain('Student 1')

  const own = await pdfPages(app, student, { scope: 'student', scopeId: student.id, testId })
  expect(own.join(' ')).not.toContain('· Key')
  const ofTest = await pdfPages(app, teacher, { scope: 'test', scopeId: testId })
  expect(ofTest.join(' ')).toContain('B · 0% · Key · 3/4')

  const { id } = await network.admin.post('/reports', school)
  const outsider = (await room.addNetwork('Elsewhere')).admin
  for (const path of [`/reports/${id}`, `/reports/${id}/pdf`]) {
    expect((await teacher.send('GET', path)).status).toBe(403)
    expect((await student.send('GET', path)).status).toBe(403)
    expect((await outsider.send('GET', path)).status).toBe(404)
    expect((await room.anonymous.send('GET', path)).status).toBe(401)
  }
})

test('screen, PDF and CSV say where each student is found, as far as the reader may know', async () => {
  const room = await startSitting({ students: 2 })
  const { app, network, teacher, group, student, testId } = room
  const { admin } = network
  await network.addGroup('Choir', [student])
  await network.addGroup('Band', [student], (await network.addSchool('Lakeside')).id)
  await room.take(room.answers([0], [], ''))
  const school = 'Hillside School'
  const all = ['7A', 'Band (Lakeside)', 'Choir']

  for (const [user, scope, scopeId, flagged, silent] of [
    [admin, 'network', network.id, { school, groups: all }, { school, groups: ['7A'] }],
    [admin, 'school', network.school.id, { groups: all }, { groups: ['7A'] }],
    [teacher, 'school', network.school.id, { groups: ['7A'] }, { groups: ['7A'] }],
    [teacher, 'test', testId, { school, groups: ['7A'] }, { school, groups: ['7A'] }],
    [admin, 'group', group.id, {}, {}],
  ]) {
    const path = `/analytics/${scope}/${scopeId}`
    const text = (await pdfPages(app, user, { scope, scopeId })).join(' ')
    const rows = await csvRows(user, path)
    for (const [name, place, lists] of [
      ['Student 1', flagged, ['difficulty', 'students']],
      ['Student 2', silent, ['silence']],
    ]) {
      for (const list of lists) {
        const [{ displayName, school, groups }] = (await user.get(`${path}/${list}`)).items
        expect({ displayName, school, groups }).toEqual({ displayName: name, ...place })
      }
      expect(text).toContain(`${name} ${describeWhereabouts(place)}`)
      const cells = rows.filter((row) => row.Name === name).map((row) => [row.School, row.Groups])
      expect(cells).toContainEqual([place.school ?? '', place.groups?.join(', ') ?? ''])
      expect(new Set(cells.map(String)).size).toBe(1)
    }
    if (user === teacher) expect(text).not.toMatch(/7A, (Band|Choir)/)
  }
})

test("a group's report and a student's name their school", async () => {
  const { app, teacher, group, student } = await startSitting()
  for (const [scope, scopeId, name] of [
    ['group', group.id, '7A'],
    ['student', student.id, 'Student 1'],
  ]) {
    const path = `/analytics/${scope}/${scopeId}`
    expect(await teacher.get(path)).toMatchObject({ name, school: 'Hillside School' })
    const [page] = await pdfPages(app, teacher, { scope, scopeId })
    expect(page).toContain(`REPORT ${name} Hillside School`)
    expect(page).toContain(`report: ${name} · Hillside School`)
    expect((await csvRows(teacher, path))[0]).toMatchObject({
      Name: name,
      School: 'Hillside School',
    })
  }
})

test('a report on one test lists only the remedial work that bears on it', async () => {
  const { app, teacher, group, student, testId } = await startSitting()
  for (const [title, topics, sentFor] of [
    ['Sent for its topic', ['angles'], { topic: 'Fractions' }],
    ['Covers its topic', ['angles', 'fractions'], {}],
    ['Sent from its results', ['angles'], { sourceTestId: testId }],
    ['Unrelated topic', ['angles'], {}],
    ['Unrelated purpose', ['angles', 'fractions'], { topic: 'angles' }],
  ]) {
    const { id: itemId } = await publishClass(teacher, [], { title, topics })
    const work = { itemType: 'class', itemId, studentIds: [student.id] }
    await teacher.post('/assignments/remedial', { ...work, ...sentFor })
  }
  const related = ['Covers its topic', 'Sent for its topic', 'Sent from its results']

  for (const [scope, scopeId] of [
    ['test', testId],
    ['group', group.id],
    ['student', student.id],
  ]) {
    const path = `/analytics/${scope}/${scopeId}`
    const query = scope === 'test' ? '' : `?testId=${testId}`
    const { items } = await teacher.get(`${path}/remedial${query}`)
    expect(items.map(({ title }) => title).sort()).toEqual(related)
    const text = (await pdfPages(app, teacher, { scope, scopeId, testId })).join(' ')
    for (const report of [text, await teacher.get(`${path}/csv${query}`)]) {
      for (const title of related) expect(report).toContain(title)
      expect(report).not.toContain('Unrelated')
    }
  }
  expect((await teacher.get(`/analytics/group/${group.id}/remedial`)).items).toHaveLength(5)
})

test('a report can be renamed and deleted; its link and then its file expire', async () => {
  const { teacher, group, anonymous, services, wait, take, answers } = await startSitting()
  await take(answers(...FULL_MARKS))
  const make = () => teacher.post('/reports', { scope: 'group', scopeId: group.id })
  const [kept, dropped] = [await make(), await make()]
  const renamed = await teacher.patch(`/reports/${kept.id}`, { ...kept, title: '../Term 1' })
  expect(renamed.fileName).toMatch(/^Term-1-[\d-]+\.pdf$/)
  await teacher.delete(`/reports/${dropped.id}`)
  expect(await services.storage.read(pdfKey(dropped.id))).toBeUndefined()
  expect((await teacher.get('/reports')).items).toMatchObject([{ title: '../Term 1' }])

  await wait(DAY)
  expect((await anonymous.send('GET', kept.pdfUrl)).body.code).toBe('link_expired')
  expect(await teacher.get(`/reports/${kept.id}/pdf`)).toMatch(/^%PDF/)
  await wait(30 * DAY)
  expect(await services.storage.read(pdfKey(kept.id))).toBeUndefined()
})

test("deleting reports does not give back the hour's allowance", async () => {
  const { teacher, network, group, services, clock } = await startSitting()
  const request = { scope: 'group', scopeId: group.id }
  const makeAndDelete = async () =>
    teacher.delete(`/reports/${(await teacher.post('/reports', request)).id}`)
  await makeAndDelete()
  await services.database.queries
    .updateTable('limitCounts')
    .set({ count: LIMITS.reportsMade.most - 1 })
    .where('subject', '=', teacher.id)
    .execute()
  await makeAndDelete()

  expect((await teacher.send('POST', '/reports', request)).body.code).toBe('rate_limited')
  expect((await network.admin.send('POST', '/reports', request)).status).toBe(201)
  clock.advance(LIMITS.reportsMade.periodMs)
  expect((await teacher.send('POST', '/reports', request)).status).toBe(201)
})

test('a report that cannot be made says so, and is not listed', async () => {
  const { app, teacher, group, services } = await startSitting()
  const request = { scope: 'group', scopeId: group.id }
  const misplaced = await teacher.send('POST', '/reports', { ...request, timeZone: 'Mars/Base' })
  expect(misplaced.body).toMatchObject({
    code: 'invalid_request',
    message: expect.stringContaining('timeZone'),
  })

  app.log.level = 'silent'
  vi.spyOn(services.storage, 'put').mockRejectedValue(new Error('broken'))
  expect(await teacher.send('POST', '/reports', request)).toEqual({
    status: 500,
    body: { code: 'report_failed', message: 'Report failed, try again.' },
  })
  expect((await teacher.get('/reports')).items).toEqual([])
})
