import {
  chunks,
  type Answer,
  type Attempt,
  type Class,
  fold,
  type Group,
  type Role,
  type School,
  type Test,
} from '@hybrid-school/core'
import { singleChoice, textBlock } from '../../server/src/testing/parts'
import { ApiUser } from './api-user'
import type { ServerProcess } from './server-process'

export * from '../../server/src/testing/parts'

type Fields = Record<string, unknown>

/** Options picked, or an essay's text. */
export type Reply = number[] | string

export async function takeTest(student: ApiUser, test: Test, replies: Reply[]) {
  const answers = test.questions.flatMap(({ id: questionId }, index): Answer[] => {
    const reply = replies[index]
    if (reply === undefined) return []
    return [typeof reply === 'string' ? { questionId, text: reply } : { questionId, choice: reply }]
  })
  const attempt = await student.post<Attempt>('/attempts', { testId: test.id })
  return student.post<Attempt>(`/attempts/${attempt.id}/submit`, { answers })
}

export interface SampleSchoolOptions {
  /** Another name gives another network on the same server. */
  network?: string
  /** Of its people's addresses, if not the network's name. */
  domain?: string
  /** Names, or how many. */
  students?: string[] | number
  /** In place of the command `init`. */
  addNetwork?: typeof runInit
}

async function runInit(server: ServerProcess, name: string, adminEmail: string) {
  await server.cli('init', '--network', name, '--admin', adminEmail)
}

/** A network of one school, one teacher and one group, built through the CLI and the API. */
export async function createSampleSchool(server: ServerProcess, options: SampleSchoolOptions = {}) {
  const { network = 'Riverside', students: wanted = ['Amara Okafor', 'Ben Carter'] } = options
  const slug = (name: string) => fold(name).replace(/[^a-z0-9]+/g, '-')
  const { domain = `${slug(network)}.example`, addNetwork = runInit } = options
  const emailOf = (name: string) => `${slug(name)}@${domain}`

  await addNetwork(server, network, emailOf('admin'))
  const admin = await ApiUser.signIn(server, emailOf('admin'))
  const school = await admin.post<School>('/schools', { name: `${network} School` })

  async function addUser(role: Role, displayName: string, schoolId = school.id) {
    const email = emailOf(displayName)
    await admin.post('/users', { email, displayName, role, schoolId })
    return ApiUser.signIn(server, email)
  }

  const addGroup = (name: string, teachers: ApiUser[], members: ApiUser[], schoolId = school.id) =>
    admin.post<Group>('/groups', {
      schoolId,
      name,
      gradeLevel: 'Grade 6',
      teacherIds: teachers.map(({ id }) => id),
      studentIds: members.map(({ id }) => id),
    })

  const teacher = await addUser('teacher', 'Grace Mensah')
  const names =
    typeof wanted === 'number'
      ? Array.from({ length: wanted }, (_, n) => `Student ${n + 1}`)
      : wanted
  const students: ApiUser[] = []
  for (const some of chunks(names, 50)) {
    const batch = some.map((name) => addUser('student', name))
    students.push(...(await Promise.all(batch)))
  }
  const group = await addGroup('6A', [teacher], students)

  /** Published to the group, unless `groupIds` is given. */
  async function publish<Item extends { id: string }>(path: string, fields: Fields, by: ApiUser) {
    const { groupIds = [group.id], ...content } = fields
    const draft = await by.post<Item>(path, { subject: 'Maths', gradeLevel: 'Grade 6', ...content })
    return by.patch<Item>(`${path}/${draft.id}`, { status: 'published', groupIds })
  }

  const publishClass = (fields: Fields = {}, by = teacher) =>
    publish<Class>(
      '/classes',
      {
        title: 'Adding fractions',
        topics: ['fractions'],
        blocks: [textBlock('<p>Add the numerators and keep the denominator.</p>')],
        ...fields,
      },
      by,
    )

  const publishTest = (fields: Fields = {}, by = teacher) =>
    publish<Test>(
      '/tests',
      {
        title: 'Fractions check',
        questions: [singleChoice('What is 1/4 + 2/4?', ['3/8', '3/4'], 1)],
        ...fields,
      },
      by,
    )

  return {
    id: school.id,
    admin,
    teacher,
    students,
    student: students[0] as ApiUser,
    group,
    addUser,
    addGroup,
    publishClass,
    publishTest,
  }
}

export type SampleSchool = Awaited<ReturnType<typeof createSampleSchool>>
