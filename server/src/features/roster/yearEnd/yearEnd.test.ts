import { DAY_MS, proposeFate } from '@hybrid-school/core'
import { expect, test } from 'vitest'
import { essay, publishTest } from '../../../testing/content'
import { startSchoolYear } from '../testing/schoolYear'

/** 7A, with marks and an essay that waits, goes up to 8A, whose own students leave. */
async function startEnding() {
  const year = await startSchoolYear()
  const { admin, network, teacher, group, student, first } = year
  const leaver = await network.addUser('student', 'Lea Ver')
  const oldest = await network.addGroup('8A', [year.colleague, leaver, year.students[2]])
  const check = await year.examine(teacher, group, [[student, 100]])
  await year.examine(year.colleague, oldest, [[leaver, 0]])
  const question = essay('Why?', [])
  const { id: testId } = await publishTest(teacher, [group], { questions: [question] })
  const { id } = await student.post('/attempts', { testId })
  await student.post(`/attempts/${id}/submit`, {
    answers: [{ questionId: question.id, text: 'So.' }],
  })

  const path = `/terms/${first.id}/year-end`
  const { groups } = await admin.get(path)
  expect(groups.map(({ name, students }) => `${name} ${students}`)).toEqual(['7A 3', '8A 2'])
  const plan = { groups: [proposeFate(groups[0]), { groupId: oldest.id, action: 'leave' }] }
  const names = async (query = '') =>
    (await admin.get(`/groups${query}`)).items.map(({ name }) => name)
  return { ...year, leaver, oldest, check, path, plan, names }
}

test('last year stays readable, the new group starts clean, and old work is given again', async () => {
  const year = await startEnding()
  const { admin, network, teacher, student, leaver, group, first, second, path, plan } = year
  year.goTo('07T09:00')
  const views = [`group/${group.id}`, `school/${network.school.id}`, `network/${network.id}`]
  const figures = () =>
    Promise.all(views.map((view) => admin.get(`/analytics/${view}?termId=${first.id}`)))
  const before = await figures()

  const outcome = { goingUp: 1, archived: 1, leavers: 1, leaverNames: ['Lea Ver'], openTests: 3 }
  expect(await admin.post(`${path}?dryRun=true`, plan)).toEqual({ ...outcome, state: 'preview' })
  expect(await year.names('?archived=true')).toEqual([])
  expect(await admin.post(path, plan)).toEqual({ ...outcome, state: 'done' })
  expect(await admin.post(path, plan)).toMatchObject({ goingUp: 0, leavers: 0 })

  expect([await year.names(), await year.names('?archived=true')]).toEqual([
    ['7B', '8A'],
    ['7A', '8A'],
  ])
  expect(await figures()).toEqual(before)
  expect((await leaver.send('GET', '/home')).status).toBe(401)
  expect((await teacher.get('/needs-review')).total).toBe(1)
  expect(await student.get('/home')).toMatchObject({ todo: [], doneCount: 2 })
  const [next] = (await teacher.get('/groups')).items
  expect(next.studentIds.toSorted()).toEqual(group.studentIds.toSorted())
  const { items: history } = await admin.get(`/history?userId=${student.id}`)
  expect(history.slice(0, 2)).toMatchObject([
    { action: 'unenrolled', actorId: admin.id, groupId: group.id, before: { role: 'student' } },
    { action: 'enrolled', actorId: admin.id, groupId: next.id, after: { role: 'student' } },
  ])
  const again = { groups: [{ groupId: next.id, action: 'up', name: '9A', gradeLevel: '9' }] }
  expect((await admin.send('POST', path, again)).body.message).toContain('already gone up')

  year.goTo('08T09:00')
  const opened = `/analytics/group/${next.id}?termId=current&compareTermId=${first.id}`
  expect(await teacher.get(opened)).toMatchObject({
    ...{ students: 3, assessed: 0 },
    earlier: { name: '7A', averagePercent: 100 },
  })
  const giving = { itemId: year.check.id, dueAt: year.clock.in(DAY_MS) }
  expect((await teacher.send('POST', `/groups/${group.id}/copies`, giving)).status).toBe(409)
  const copy = await teacher.post(`/groups/${next.id}/copies`, giving)
  expect((await teacher.send('POST', `/groups/${next.id}/copies`, giving)).status).toBe(409)
  expect((await student.get('/home')).todo).toMatchObject([
    { itemId: copy.id, dueAt: giving.dueAt },
  ])
  await year.examine(teacher, next, [[student, 0]])
  expect(await teacher.get(`/analytics/group/${next.id}?termId=${second.id}`)).toMatchObject({
    averagePercent: 0,
  })
  expect(await teacher.get(`/analytics/group/${group.id}`)).toMatchObject({
    students: 3,
    averagePercent: 100,
  })
})

test('saving last year’s test from the editor leaves it in the archived group’s gradebook', async () => {
  const { admin, teacher, group, first, check, path, plan, goTo } = await startEnding()
  goTo('07T09:00')
  await admin.post(path, plan)
  const statuses = async () => {
    const { rows } = await teacher.get(`/groups/${group.id}/gradebook?termId=${first.id}`)
    return rows.map(({ cells }) => cells.find(({ itemId }) => itemId === check.id).status)
  }
  const before = await statuses()

  // The editor offers, and so sends, only this year's groups.
  const saved = await teacher.patch(`/tests/${check.id}`, { title: 'Check', groupIds: [] })
  expect(await statuses()).toEqual(before)
  expect(saved.groupIds).toEqual([group.id])
})

test('a plan made during the last term waits for the day after it, and can be called off', async () => {
  const { admin, app, goTo, path, plan, names, leaver } = await startEnding()
  await admin.post(path, plan)
  await admin.delete(path)
  expect((await admin.get(path)).scheduled).toBeNull()
  const clashing = { groups: plan.groups.slice(0, 1) }
  expect((await admin.send('POST', path, clashing)).body.message).toContain('7A cannot become 8A')

  expect(await admin.post(path, plan)).toMatchObject({ state: 'scheduled' })
  goTo('05T23:58')
  await app.jobs.runDue()
  expect(await names()).toEqual(['7A', '7B', '8A'])
  goTo('06T00:00')
  await app.jobs.runDue()
  expect(await names()).toEqual(['7B', '8A'])
  expect(await admin.get(`/users/${leaver.id}`)).toMatchObject({ active: false })
  expect(await admin.get(path)).toEqual({ groups: [], scheduled: null })
})

test('a group that goes up does not take a name that was given away after the plan was made', async () => {
  const { admin, app, network, goTo, path, plan, names } = await startEnding()
  await admin.post(path, { groups: [{ ...plan.groups[0], name: '8C' }, plan.groups[1]] })
  await network.addGroup('8c', [])
  await network.addGroup('8C (2)', [])
  goTo('06T00:00')
  await app.jobs.runDue()
  expect((await names()).toSorted()).toEqual(['7B', '8C (2)', '8C (3)', '8c'])
})

test('deleting a group that has had work archives it with its figures, and frees its name', async () => {
  const { admin, network, teacher, group, otherGroup, goTo } = await startEnding()
  goTo('02T09:00')
  const before = await teacher.get(`/analytics/group/${group.id}`)
  await admin.delete(`/groups/${group.id}?unassign=true`)
  await admin.delete(`/groups/${otherGroup.id}`)
  expect(await teacher.get(`/analytics/group/${group.id}`)).toEqual(before)
  expect((await admin.send('GET', `/groups/${otherGroup.id}`)).status).toBe(404)
  expect((await network.addGroup('7A', [])).archivedAt).toBeNull()
})
