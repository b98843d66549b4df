import { randomUUID } from 'node:crypto'
import { fold, type Role } from '@hybrid-school/core'
import type { FastifyInstance } from 'fastify'
import { issueToken } from '../auth/tokens'
import { NetworkScope } from '../db/scope'
import { apiCaller } from './apiCaller'

/** A network with one school and its administrator, and ways to add to it. */
export async function addNetwork(app: FastifyInstance, name: string) {
  const { services } = app
  const id = randomUUID()
  await services.database.queries
    .insertInto('networks')
    .values({ id, name, createdAt: 0 })
    .execute()
  const scope = new NetworkScope(services, id)

  async function addSchool(name: string) {
    const school = { id: randomUUID(), name, search: fold(name) }
    await scope.insert('schools', school).execute()
    return school
  }
  const school = await addSchool('Hillside School')

  async function addUser(role: Role, displayName: string, schoolId: string = school.id) {
    const id = randomUUID()
    const user = { id, authId: id, email: `${id}@example.org`, displayName, role, schoolId }
    await scope
      .insert('users', { ...user, active: 1, search: fold(displayName), createdAt: 0 })
      .execute()
    const token = await issueToken(services, user.email)
    return { ...user, token, ...apiCaller(app, token) }
  }

  async function addGroup(
    name: string,
    members: { id: string; role: Role }[],
    schoolId: string = school.id,
  ) {
    const group = { id: randomUUID(), schoolId, name, gradeLevel: '7', search: fold(name) }
    await scope.insert('groups', group).execute()
    await scope.insertAll(
      'groupMembers',
      members.map(({ id, role }) => ({
        groupId: group.id,
        userId: id,
        role: role === 'student' ? role : ('teacher' as const),
      })),
    )
    return group
  }

  return {
    id,
    scope,
    school,
    admin: await addUser('admin', 'Ada Admin'),
    addSchool,
    addUser,
    addGroup,
  }
}

export type TestNetwork = Awaited<ReturnType<typeof addNetwork>>
export type TestUser = TestNetwork['admin']

/** One teacher and one group of students. */
export async function addClassroom(network: TestNetwork, studentCount = 1) {
  const teacher = await network.addUser('teacher', 'Tess Teacher')
  const students: TestUser[] = []
  for (let number = 1; number <= studentCount; number++) {
    students.push(await network.addUser('student', `Student ${number}`))
  }
  const group = await network.addGroup('7A', [teacher, ...students])
  return { teacher, students, student: students[0]!, group }
}
