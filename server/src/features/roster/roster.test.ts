import { DAY_MS, MINUTE_MS } from '@hybrid-school/core'
import { expect, test } from 'vitest'
import { addClassroom } from '../../testing/people'
import { startTestServer } from '../../testing/testServer'
import { newGroupRow } from './groups'
import { newSchoolRow } from './schools'

async function setUp() {
  const server = await startTestServer()
  const network = await server.addNetwork()
  return { server, network, admin: network.admin, ...(await addClassroom(network)) }
}
const statusOf = async (user, method, path, body?) => (await user.send(method, path, body)).status
const idsOf = async (user, path) => (await user.get(path)).items.map(({ id }) => id).sort()

async function publishClass(teacher, group) {
  const blocks = [{ type: 'text', html: '<p>Halves</p>' }]
  const { id } = await teacher.post('/classes', {
    title: 'Fractions',
    subject: 'Maths',
    gradeLevel: '7',
    blocks,
  })
  return teacher.patch(`/classes/${id}`, { status: 'published', groupIds: [group.id] })
}

test('schools, users and groups are created, changed by what GET returned, and deleted', async () => {
  const { admin } = await setUp()
  const school = await admin.post('/schools', { name: 'North' })
  const user = await admin.post('/users', {
    email: 'Ana@X.org',
    displayName: 'Ana',
    role: 'student',
    schoolId: school.id,
  })
  const group = await admin.post('/groups', {
    schoolId: school.id,
    name: '6A',
    studentIds: [user.id, user.id],
  })
  expect([user.email, group.studentIds]).toEqual(['ana@x.org', [user.id]])
  expect(await statusOf(admin, 'DELETE', `/schools/${school.id}`)).toBe(409)

  for (const [path, field] of [
    [`/groups/${group.id}`, 'name'],
    [`/users/${user.id}`, 'displayName'],
    [`/schools/${school.id}`, 'name'],
  ]) {
    const before = await admin.get(path)
    expect(await admin.patch(path, before)).toEqual(before)
    await admin.patch(path, { [field]: 'Renamed' })
    expect(await admin.get(path)).toEqual({ ...before, [field]: 'Renamed' })
    await admin.delete(path)
    expect(await statusOf(admin, 'GET', path)).toBe(404)
  }
})

test('users are searched by name or address, filtered and paged', async () => {
  const { admin, network, student, group } = await setUp()
  const jose = await network.addUser('student', 'José Álvarez')
  expect(await idsOf(admin, '/users?q=ALVAREZ+jose')).toEqual([jose.id])
  expect(await idsOf(admin, `/users?q=${jose.email}`)).toEqual([jose.id])
  expect(await idsOf(admin, `/users?role=student&active=true&groupId=${group.id}`)).toEqual([
    student.id,
  ])
  const first = await admin.get('/users?limit=2')
  const second = await admin.get(`/users?limit=2&cursor=${first.nextCursor}`)
  expect([...first.items, ...second.items].map((user) => user.displayName)).toEqual([
    'Ada Admin',
    'José Álvarez',
    'Student 1',
    'Tess Teacher',
  ])
})

test('a teacher sees only the groups that they teach and their members, and a student sees none', async () => {
  const { network, teacher, student, group } = await setUp()
  const other = await addClassroom(network)
  const otherSchool = await network.addSchool('Lakeside')
  expect(await idsOf(teacher, '/groups')).toEqual([group.id])
  expect(await idsOf(teacher, '/users')).toEqual([teacher.id, student.id].sort())
  expect(await idsOf(teacher, '/schools')).toEqual([network.school.id])
  for (const path of [
    `/groups/${other.group.id}`,
    `/users/${other.student.id}`,
    `/users?groupId=${other.group.id}`,
    `/schools/${otherSchool.id}`,
    '/roster/export',
  ]) {
    expect(await statusOf(teacher, 'GET', path), path).toBe(403)
  }
  for (const path of ['/users', '/groups', '/schools'])
    expect(await statusOf(student, 'GET', path)).toBe(403)
})

test("another network's rows cannot be named, and its addresses tell nothing", async () => {
  const { server, admin, network, student, group } = await setUp()
  const theirs = await server.addNetwork('Lakeside')
  expect(
    await statusOf(admin, 'PATCH', `/users/${student.id}`, { schoolId: theirs.school.id }),
  ).toBe(404)
  expect(
    await statusOf(admin, 'POST', `/groups/${group.id}/members`, { add: [theirs.admin.id] }),
  ).toBe(404)
  expect(await statusOf(admin, 'POST', `/users/${theirs.admin.id}/sign-in-codes`)).toBe(404)
  const add = (email) =>
    admin.send('POST', '/users', {
      email,
      displayName: 'X',
      role: 'student',
      schoolId: network.school.id,
    })
  expect(await add(theirs.admin.email)).toEqual(await add(student.email))
  expect((await add(student.email)).status).toBe(409)
})

test('the last administrator stays, even when two remove each other at once', async () => {
  const { admin, network } = await setUp()
  const path = `/users/${admin.id}`
  expect(await statusOf(admin, 'DELETE', path)).toBe(409)
  expect(await statusOf(admin, 'PATCH', path, { role: 'teacher' })).toBe(409)
  expect(await statusOf(admin, 'PATCH', path, { active: false })).toBe(409)

  const second = await network.addUser('admin', 'Bo')
  const statuses = await Promise.all([
    statusOf(admin, 'DELETE', `/users/${second.id}`),
    statusOf(second, 'DELETE', path),
  ])
  expect(statuses.filter((status) => status === 204)).toHaveLength(1)
})

test('deactivating or changing an address ends tokens and codes for good', async () => {
  const { server, admin, student, teacher } = await setUp()
  await admin.patch(`/users/${student.id}`, { active: false })
  await admin.patch(`/users/${student.id}`, { active: true })
  const { email, code } = await admin.post(`/users/${teacher.id}/sign-in-codes`)
  await admin.patch(`/users/${teacher.id}`, { email: 'new@x.org' })
  for (const user of [student, teacher]) expect(await statusOf(user, 'GET', '/auth/me')).toBe(401)
  expect(await statusOf(server.anonymous, 'POST', '/auth/verify', { email, code })).toBe(401)
})

test('people join a group as what they are, and leave it when that changes', async () => {
  const { admin, network, teacher, student, group } = await setUp()
  const path = `/groups/${group.id}`
  const joiner = await network.addUser('student', 'Jo')
  expect(await statusOf(admin, 'PATCH', path, { teacherIds: [student.id] })).toBe(400)
  expect(
    await admin.post(`${path}/members`, { add: [joiner.id, teacher.id], remove: [student.id] }),
  ).toMatchObject({
    teacherIds: [teacher.id],
    studentIds: [joiner.id],
  })
  await admin.patch(`/users/${joiner.id}`, { role: 'teacher' })
  expect(await admin.get(path)).toMatchObject({ teacherIds: [teacher.id], studentIds: [] })
})

test('deleting never takes work or assignments with it unasked', async () => {
  const { admin, teacher, student, group } = await setUp()
  const { id } = await publishClass(teacher, group)
  await student.get(`/classes/${id}`)
  for (const user of [teacher, student]) {
    expect((await admin.send('DELETE', `/users/${user.id}`)).body.message).toContain('Deactivate')
    expect(await statusOf(user, 'GET', '/auth/me')).toBe(200)
  }
  expect(await statusOf(admin, 'DELETE', `/groups/${group.id}`)).toBe(409)
  await admin.delete(`/groups/${group.id}?unassign=true`)
  expect((await teacher.get(`/classes/${id}`)).title).toBe('Fractions')
})

test('someone who changes school leaves the groups of the old one, and no others', async () => {
  const { admin, network, teacher, student, group } = await setUp()
  const [lakeside, valley] = [
    await network.addSchool('Lakeside'),
    await network.addSchool('Valley'),
  ]
  const band = await network.addGroup('Band', [teacher, student], valley.id)
  await admin.post(`/groups/${group.id}/members`, { add: [admin.id] })
  for (const { id } of [student, teacher]) {
    await admin.patch(`/users/${id}`, { schoolId: lakeside.id })
    expect(await idsOf(admin, `/groups?userId=${id}`)).toEqual([band.id])
  }
  await admin.patch(`/users/${admin.id}`, { schoolId: null })
  expect(await idsOf(admin, `/groups?userId=${admin.id}`)).toEqual([group.id])
})

test("a group cannot take another's name in its school, by being added, renamed or moved", async () => {
  const { admin, network, group } = await setUp()
  const { schoolId } = group
  const lakeside = await network.addSchool('Lakeside')
  const namesake = await admin.post('/groups', { schoolId: lakeside.id, name: '7A' })
  const other = await admin.post('/groups', { schoolId, name: '7B' })
  for (const [method, path, body] of [
    ['POST', '/groups', { schoolId, name: ' 7a' }],
    ['PATCH', `/groups/${other.id}`, { name: '7A' }],
    ['PATCH', `/groups/${namesake.id}`, { schoolId }],
  ]) {
    expect(await admin.send(method, path, body)).toMatchObject({
      status: 409,
      body: { message: 'Hillside School already has a group named 7A. Choose another name.' },
    })
  }
  expect((await admin.patch(`/groups/${group.id}`, { name: '7a' })).name).toBe('7a')

  const add = () => statusOf(admin, 'POST', '/groups', { schoolId, name: '8A' })
  expect((await Promise.all([add(), add()])).sort()).toEqual([201, 409])
})

test("a school cannot take another's name in its network", async () => {
  const { admin, server } = await setUp()
  const { id } = await admin.post('/schools', { name: 'Lakeside' })
  expect(await statusOf(admin, 'POST', '/schools', { name: 'LAKESIDE' })).toBe(409)
  expect(await statusOf(admin, 'PATCH', `/schools/${id}`, { name: 'Hillside school' })).toBe(409)
  const elsewhere = await server.addNetwork('Elsewhere')
  expect(await statusOf(elsewhere.admin, 'POST', '/schools', { name: 'Lakeside' })).toBe(201)
})

test('groups and schools that already share a name can still be edited, and told apart', async () => {
  const { admin, network, group, student } = await setUp()
  const [twin, twinSchool] = [newGroupRow(group), newSchoolRow(network.school.name)]
  await network.scope.insert('groups', twin).execute()
  await network.scope.insert('schools', twinSchool).execute()
  const edit = { name: '7A', gradeLevel: '8', studentIds: [student.id] }
  expect(await admin.patch(`/groups/${twin.id}`, edit)).toMatchObject(edit)
  for (const path of [`/groups/${twin.id}`, `/schools/${twinSchool.id}`]) {
    await admin.patch(path, await admin.get(path))
    expect((await admin.patch(path, { name: 'Annexe' })).name).toBe('Annexe')
  }
})

test("deleting a group names its live classes first, and its students' notices outlive it", async () => {
  const { server, admin, network, teacher, student, group } = await setUp()
  const schedule = (title, ahead) =>
    teacher.post('/live-sessions', {
      groupId: group.id,
      title,
      startAt: server.clock.in(ahead),
      durationMin: 30,
    })
  await schedule('Over', 0)
  server.clock.advance(DAY_MS)
  const running = await schedule('Running', 0)
  await teacher.patch(`/live-sessions/${running.id}`, { state: 'live' })
  const planned = await schedule('Fractions', DAY_MS)
  await teacher.delete(`/live-sessions/${(await schedule('Called off', 2 * DAY_MS)).id}`)
  server.clock.advance(MINUTE_MS)

  expect(await admin.send('DELETE', `/groups/${group.id}`)).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining('7A has 2 live classes') },
  })
  expect((await admin.send('DELETE', `/groups/${group.id}`)).body.message).toContain(
    'Running, Fractions',
  )
  expect(await statusOf(admin, 'DELETE', `/schools/${network.school.id}`)).toBe(409)
  expect((await student.get(`/live-sessions/${planned.id}`)).state).toBe('scheduled')

  await admin.delete(`/groups/${group.id}?unassign=true`)
  expect(await statusOf(admin, 'GET', `/groups/${group.id}`)).toBe(404)
  expect(await student.get('/notifications')).toMatchObject({
    unread: 2,
    items: [
      { kind: 'live_cancelled', title: 'Fractions', at: planned.startAt, sessionId: null },
      { kind: 'live_cancelled', title: 'Called off', sessionId: null },
    ],
  })
  expect((await teacher.get('/notifications')).items).toEqual([])
})
