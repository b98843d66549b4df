import { expect, test } from 'vitest'
import { publishClass, publishTest } from '../../testing/content'
import { startSitting } from '../attempts/testing/sitting'
import { pdfText } from '../reports/testing/read'

/** Both students are in the teacher's group and in a colleague's club, which has private work. */
async function startWithSecrets() {
  const room = await startSitting({ students: 2 })
  const { network, colleague, student, students } = room
  const club = await network.addGroup('Club', [colleague, ...students])
  const secret = await publishTest(colleague, [club], { title: 'Secret quiz' })
  const attempt = await student.post('/attempts', { testId: secret.id })
  await student.post(`/attempts/${attempt.id}/submit`, { answers: [] })
  await students[1]!.post('/attempts', { testId: secret.id })
  const help = await publishClass(colleague, [], { title: 'Secret lesson' })
  const work = { itemType: 'class', itemId: help.id, studentIds: [student.id] }
  await colleague.post('/assignments/remedial', work)
  const views = [
    { scope: 'school', scopeId: network.school.id },
    { scope: 'group', scopeId: room.group.id },
    { scope: 'student', scopeId: student.id },
  ]
  return { ...room, secret, help, attempt, views }
}

test("a colleague's private work is in the totals, and is named by no list, PDF or CSV", async () => {
  const { app, teacher, colleague, secret, help, attempt, views } = await startWithSecrets()
  for (const view of views) {
    const path = `/analytics/${view.scope}/${view.scopeId}`
    expect(await teacher.get(path)).toMatchObject({ assessed: 1, averagePercent: 0 })
    const lists = ['filters', 'silence', 'remedial', 'csv']
    if (view.scope === 'student') lists.push('tests')
    const said = [await pdfText(app, teacher, view)]
    for (const list of lists) said.push(JSON.stringify(await teacher.get(`${path}/${list}`)))
    for (const text of said) {
      expect(text).not.toMatch(new RegExp(`Secret|${secret.id}|${help.id}|${attempt.id}`))
    }
    expect((await teacher.get(`${path}/remedial`)).items).toMatchObject([
      { title: 'A colleague’s class', itemId: null, sent: 1 },
    ])
  }
  const school = `/analytics/school/${views[0]!.scopeId}`
  expect((await colleague.get(`${school}/filters`)).tests).toMatchObject([{ title: 'Secret quiz' }])
  expect((await colleague.get(`${school}/remedial`)).items).toMatchObject([{ itemId: help.id }])
})

test("a student's attempt shows neither the title nor the key of a colleague's private test", async () => {
  const { teacher, colleague, student, secret, attempt } = await startWithSecrets()
  const seen = async () => [
    (await teacher.get(`/attempts?studentId=${student.id}`)).items.length,
    (await teacher.send('GET', `/attempts/${attempt.id}`)).status,
    (await teacher.send('GET', `/attempts/${attempt.id}/review`)).status,
    (await teacher.send('POST', '/attempts/accept', { attemptIds: [attempt.id] })).status,
  ]
  expect(await seen()).toEqual([0, 403, 403, 403])
  await colleague.patch(`/tests/${secret.id}`, { visibility: 'shared' })
  expect(await seen()).toEqual([1, 200, 200, 200])
})

test("a colleague's test is no filter until it is shared", async () => {
  const { teacher, colleague, student, secret, help, views } = await startWithSecrets()
  const testId = secret.id
  async function statuses() {
    const replies = []
    for (const view of views) {
      const path = `/analytics/${view.scope}/${view.scopeId}`
      for (const part of ['', '/difficulty', '/csv']) {
        replies.push(await teacher.send('GET', `${path}${part}?testId=${testId}`))
      }
      replies.push(await teacher.send('POST', '/reports', { ...view, testId }))
    }
    return [...new Set(replies.map(({ status }) => status))]
  }
  expect(await statuses()).toEqual([403])
  expect((await teacher.send('GET', `/classes/${help.id}/analysis`)).status).toBe(403)
  const own = await student.get(`/analytics/student/${student.id}/tests?testId=${testId}`)
  expect(own.items).toMatchObject([{ title: 'Secret quiz' }])

  await colleague.patch(`/tests/${testId}`, { visibility: 'shared' })
  expect(await statuses()).toEqual([200, 201])
})

test('a report that may name private work opens only for those who may know of it', async () => {
  const { teacher, colleague, student, secret, help, views } = await startWithSecrets()
  const { id } = await colleague.post('/reports', views[2])
  const statusFor = async (user: typeof teacher) =>
    (await user.send('GET', `/reports/${id}/pdf`)).status
  expect([await statusFor(teacher), await statusFor(student)]).toEqual([403, 200])

  await colleague.patch(`/tests/${secret.id}`, { visibility: 'shared' })
  await colleague.patch(`/classes/${help.id}`, { visibility: 'shared' })
  expect(await statusFor(teacher)).toBe(200)
})

test("a colleague's private work opens for the teachers of a group that has it, not of a student", async () => {
  const { teacher, colleague, network, student, secret, help, group } = await startWithSecrets()
  await colleague.post('/assignments', {
    itemType: 'test',
    itemId: secret.id,
    studentIds: [student.id],
  })
  const paths = [`/tests/${secret.id}`, `/classes/${help.id}`]
  const statuses = () =>
    Promise.all(paths.map(async (path) => (await teacher.send('GET', path)).status))
  expect(await statuses()).toEqual([403, 403])

  for (const path of paths) await network.admin.patch(path, { groupIds: [group.id] })
  expect(await statuses()).toEqual([200, 200])
})
