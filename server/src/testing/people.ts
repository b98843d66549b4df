import { randomUUID } from 'node:crypto'
import type { Role, User } from '@hybrid-school/core'
import type { FastifyInstance } from 'fastify'
import { issueToken } from '../features/auth/tokens'
import { createGroup } from '../features/roster/groups'
import { createNetwork } from '../features/roster/networks'
import { createSchool } from '../features/roster/schools'
import { changeUser, createUser } from '../features/roster/users'
import { apiCaller } from './apiCaller'

const newAddress = () => `${randomUUID()}@example.org`

/** A network with one school and its administrator, and ways to add to it. */
export async function addNetwork(app: FastifyInstance, name: string) {
  const { services } = app
  const { id, scope, admin } = await createNetwork(services, {
    name,
    adminEmail: newAddress(),
    adminName: 'Ada Admin',
  })
  const addSchool = (name: string) => createSchool(scope, { name })
  const school = await addSchool('Hillside School')

  async function signIn(user: User, schoolId: string) {
    const email = user.email!
    const token = await issueToken(services, email)
    return { ...user, email, schoolId, token, ...apiCaller(app, token) }
  }

  const addUser = async (role: Role, displayName: string, schoolId: string = school.id) =>
    signIn(await createUser(scope, { email: newAddress(), displayName, role, schoolId }), schoolId)

  const addGroup = (
    name: string,
    members: { id: string; role: Role }[],
    schoolId: string = school.id,
  ) =>
    createGroup(scope, {
      schoolId,
      name,
      gradeLevel: '7',
      teacherIds: members.filter(({ role }) => role !== 'student').map(({ id }) => id),
      studentIds: members.filter(({ role }) => role === 'student').map(({ id }) => id),
    })

  return {
    id,
    scope,
    school,
    admin: await signIn(await changeUser(scope, admin.id, { schoolId: school.id }), school.id),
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
  const earlier = await network.scope.from('groups').select('id').execute()
  const name = earlier.length === 0 ? '7A' : `7A (${earlier.length + 1})`
  const group = await network.addGroup(name, [teacher, ...students])
  return { teacher, students, student: students[0]!, group }
}
