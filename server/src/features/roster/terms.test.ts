import { describe, expect, test } from 'vitest'
import { publishClass, singleChoice } from '../../testing/content'
import { csvRows, pdfText } from '../reports/testing/read'
import { startSchoolYear } from './testing/schoolYear'

test("terms are whole days of the network's time zone, and do not overlap", async () => {
  const { admin, student, first, second, goTo } = await startSchoolYear()
  const states = async () => (await student.get('/terms')).items.map(({ state }) => state)
  goTo('05T23:59:59')
  expect(await states()).toEqual(['running', 'upcoming'])
  goTo('06T00:00')
  expect(await states()).toEqual(['finished', 'upcoming'])

  const refusalOf = async (dates) => (await admin.send('PATCH', `/terms/${second.id}`, dates)).body
  expect((await refusalOf({ from: '2027-03-05' })).message).toContain('overlap First')
  expect((await refusalOf({ to: '2027-03-07' })).message).toContain('must not end before')
  expect((await refusalOf({ to: '2027-02-30' })).code).toBe('invalid_request')
  const renamed = await admin.patch(`/terms/${second.id}`, { ...second, name: 'Autumn' })
  expect(renamed).toEqual({ ...second, name: 'Autumn' })
  await admin.delete(`/terms/${first.id}`)
  expect((await admin.get('/terms')).items).toEqual([renamed])
  const gone = await admin.send('GET', `/analytics/student/${student.id}?termId=${first.id}`)
  expect(gone.status).toBe(404)
})

test('a draft that had its groups in one term is work of the term in which it is published', async () => {
  const { teacher, student, group, first, second, goTo } = await startSchoolYear()
  const questions = [singleChoice('Which?', ['a', 'b'], 1)]
  const { id } = await teacher.post('/tests', { title: 'Exam', questions, groupIds: [group.id] })
  goTo('09T10:00')
  await teacher.patch(`/tests/${id}`, { status: 'published', groupIds: [group.id] })

  const givenIn = async (term) => [
    (await teacher.get(`/groups/${group.id}/gradebook?termId=${term.id}`)).columns.length,
    (await teacher.get(`/analytics/student/${student.id}/tests?termId=${term.id}`)).items.length,
  ]
  expect(await givenIn(first)).toEqual([0, 0])
  expect(await givenIn(second)).toEqual([1, 1])
})

test("a finished term's figures stand when people move, leave and arrive", async () => {
  const year = await startSchoolYear()
  const { admin, network, teacher, colleague, group, otherGroup, first, second } = year
  const [mover, leaver, stayer] = year.students
  const { id: testId } = await year.examine(teacher, group, [
    [mover, 100],
    [leaver, 0],
  ])
  await year.examine(teacher, group, [])
  const valley = await network.addSchool('Valley School')
  const views = [`group/${group.id}`, `school/${network.school.id}`, `network/${network.id}`]
  const parts = ['', '/difficulty', '/students', '/silence', '/filters']
  const paths = [...views, `test/${testId}`].flatMap((view) => parts.map((part) => view + part))
  const figures = async (query) => ({
    all: await Promise.all(paths.map((path) => admin.get(`/analytics/${path}?${query}`))),
    teachers: await teacher.get(`/analytics/group/${group.id}/heat-map?${query}`),
    student: await teacher.get(`/analytics/student/${mover.id}?${query}`).then((it) => it.topics),
  })
  const queries = [`termId=${first.id}`, `termId=${first.id}&subject=Maths`, 'to=2027-03-05']
  year.goTo('06T00:00')
  const before = await Promise.all(queries.map(figures))
  expect(before[0].all[0]).toMatchObject({ students: 3, assessed: 2, averagePercent: 50 })
  expect(before[0].all[10]).toMatchObject({ students: 3, assessed: 2, averagePercent: 50 })
  expect(before[1]).toEqual(before[0])

  await year.move(mover)
  await admin.patch(`/users/${leaver.id}`, { active: false })
  await admin.patch(`/users/${stayer.id}`, { schoolId: valley.id })
  const newcomer = await network.addUser('student', 'New Comer')
  await admin.post(`/groups/${group.id}/members`, { add: [newcomer.id] })
  year.goTo('08T09:00')
  await year.examine(colleague, otherGroup, [[mover, 0]])

  expect(await Promise.all(queries.map(figures))).toEqual(before)
  expect(await teacher.get(`/tests/${testId}/analysis?termId=${first.id}`)).toMatchObject({
    attempts: 2,
  })
  expect((await teacher.send('GET', `/analytics/student/${mover.id}`)).status).toBe(403)
  expect((await admin.send('DELETE', `/users/${stayer.id}`)).body.message).toContain('First')

  const compared = { termId: second.id, compareTermId: first.id }
  const path = `/analytics/network/${network.id}`
  expect(await admin.get(`${path}?${new URLSearchParams(compared)}`)).toMatchObject({
    ...{ students: 3, assessed: 1, averagePercent: 0 },
    earlier: { term: 'First', students: 3, assessed: 2, averagePercent: 50 },
  })
  expect(await admin.get(path)).toMatchObject({ students: 3, assessed: 1, averagePercent: 50 })
  const pdf = await pdfText(year.app, admin, { scope: 'network', scopeId: network.id, ...compared })
  expect(pdf).toMatch(/Second[\s\S]*Compared with First[\s\S]*Overall 50\.0% 0\.0% −50/)
  expect(await csvRows(admin, path, `?${new URLSearchParams(compared)}`)).toContainEqual(
    expect.objectContaining({ Section: 'Earlier term', Note: 'First' }),
  )
})

test('a retake in a later term replaces the mark in the term of the first attempt', async () => {
  const { admin, teacher, student, group, network, first, second, ...year } =
    await startSchoolYear()
  const { id: testId, questions } = await year.examine(teacher, group, [[student, 0]])
  year.goTo('08T09:00')
  const [earlier] = (await teacher.get(`/attempts?testId=${testId}`)).items
  await teacher.post(`/attempts/${earlier.id}/retake`)
  const { id } = await student.post('/attempts', { testId })
  const answers = [{ questionId: questions[0].id, choice: [1] }]
  await student.post(`/attempts/${id}/submit`, { answers })

  for (const view of [`group/${group.id}`, `network/${network.id}`]) {
    const inTerm = (term) => admin.get(`/analytics/${view}?termId=${term.id}`)
    expect(await inTerm(first)).toMatchObject({ assessed: 1, averagePercent: 100 })
    expect(await inTerm(second)).toMatchObject({ assessed: 0 })
  }
  expect(await teacher.get(`/tests/${testId}/analysis?termId=${first.id}`)).toMatchObject({
    attempts: 1,
    questions: [{ facility: 0 }],
  })
  const listed = async (term) =>
    (await teacher.get(`/analytics/student/${student.id}/tests?termId=${term.id}`)).items
  expect(await listed(first)).toMatchObject([{ testId, totalPercent: 100 }])
  expect(await listed(second)).toEqual([])
})

test.each([
  ['reopen', 'app'],
  ['reopen', 'paper'],
  ['retake', 'paper'],
])('after a %s in a later term, the mark by %s stays in its first term', async (chance, way) => {
  const { admin, teacher, student, group, first, second, ...year } = await startSchoolYear()
  const { id: testId, questions } = await year.examine(teacher, group, [[student, 0]])
  year.goTo('08T09:00')
  const [{ id }] = (await teacher.get(`/attempts?testId=${testId}`)).items
  await teacher.post(`/attempts/${id}/${chance}`)
  const answers = [{ questionId: questions[0].id, choice: [1] }]
  const scorePerQuestion = questions.map(({ points }) => points)
  const marks = [{ studentId: student.id, scorePerQuestion, replace: true }]
  if (way === 'app') await student.post(`/attempts/${id}/submit`, { answers })
  else await teacher.post(`/tests/${testId}/paper-marks`, { marks })

  const inTerm = (term) => admin.get(`/analytics/group/${group.id}?termId=${term.id}`)
  expect(await inTerm(first)).toMatchObject({ assessed: 1, averagePercent: 100 })
  expect(await inTerm(second)).toMatchObject({ assessed: 0 })
  const { rows } = await teacher.get(`/groups/${group.id}/gradebook?termId=${first.id}`)
  expect(rows.find(({ studentId }) => studentId === student.id).cells[0].percent).toBe(100)
})

test('a group that changes school stays in the finished terms of the one that it was in', async () => {
  const { admin, teacher, student, group, network, first, second, ...year } =
    await startSchoolYear()
  await year.examine(teacher, group, [[student, 100]])
  const valley = await network.addSchool('Valley School')
  const groupsOf = async (school, term) =>
    (await admin.get(`/analytics/school/${school.id}/comparison?termId=${term.id}`)).items
  year.goTo('08T09:00')
  const before = await groupsOf(network.school, first)
  expect(before).toMatchObject([{ name: '7A', averagePercent: 100, canOpen: true }])

  await admin.patch(`/groups/${group.id}`, { schoolId: valley.id })
  expect(await groupsOf(network.school, first)).toEqual(before)
  expect(await groupsOf(valley, first)).toEqual([])
  expect(await groupsOf(valley, second)).toMatchObject([{ name: '7A' }])
})

test('a term that is entered, moved or re-zoned afterwards is counted again', async () => {
  const year = await startSchoolYear()
  const { admin, network, teacher, group, student, first } = year
  year.goTo('06T09:00')
  await year.examine(teacher, group, [[student, 100]])
  year.goTo('09T09:00')
  const assessedIn = async ({ id }) =>
    (await admin.get(`/analytics/network/${network.id}?termId=${id}`)).assessed
  expect(await assessedIn(first)).toBe(0)
  const holiday = await admin.post('/terms', { name: 'Camp', from: '2027-03-06', to: '2027-03-06' })
  expect(await assessedIn(holiday)).toBe(1)
  await admin.patch('/network', { timeZone: 'UTC' })
  expect([await assessedIn(first), await assessedIn(holiday)]).toEqual([1, 0])
  await admin.patch(`/terms/${first.id}`, { to: '2027-03-04' })
  expect(await assessedIn(first)).toBe(0)
})

describe('a teacher whose student has moved on', () => {
  async function startMovedOn() {
    const year = await startSchoolYear()
    const { teacher, colleague, student, group, otherGroup } = year
    await year.examine(teacher, group, [[student, 0]])
    const help = await publishClass(teacher, [])
    const sending = { itemType: 'class', itemId: help.id, topic: 'fractions' }
    await teacher.post('/assignments/remedial', { ...sending, studentIds: [student.id] })
    year.goTo('08T09:00')
    await year.move(student)
    const later = await year.examine(colleague, otherGroup, [[student, 100]])
    return { ...year, later }
  }

  test('cannot compare their term with a later one', async () => {
    const { teacher, colleague, student, first, second } = await startMovedOn()
    const path = `/analytics/student/${student.id}`
    expect((await teacher.get(`${path}?termId=${first.id}`)).averagePercent).toBe(0)
    const forwards = `${path}?termId=${first.id}&compareTermId=${second.id}`
    expect((await teacher.send('GET', forwards)).status).toBe(403)
    expect(
      (await colleague.get(`${path}?termId=current&compareTermId=${first.id}`)).earlier,
    ).toMatchObject({ averagePercent: 0 })
  })

  test('does not find them on a colleague’s later work by naming the old term', async () => {
    const { teacher, colleague, student, otherGroup, first, later } = await startMovedOn()
    await colleague.patch(`/tests/${later.id}`, { visibility: 'shared' })
    const lesson = await publishClass(colleague, [otherGroup], { visibility: 'shared' })
    await student.post('/progress', {
      classId: lesson.id,
      completedBlockIds: [lesson.blocks[0].id],
    })
    for (const path of [`/tests/${later.id}/participation`, `/classes/${lesson.id}/analysis`])
      expect(await teacher.get(`${path}?termId=${first.id}`)).toMatchObject({
        students: 0,
        items: [],
      })
  })

  test('does not follow their marks since, as an administrator does', async () => {
    const { teacher, admin, group } = await startMovedOn()
    const followedBy = async (user) =>
      (await user.get(`/analytics/group/${group.id}/remedial?to=2027-03-05`)).items[0].students
    expect(await followedBy(teacher)).toMatchObject([{ beforePercent: 0, afterPercent: null }])
    expect(await followedBy(admin)).toMatchObject([{ beforePercent: 0, afterPercent: 100 }])
  })
})
