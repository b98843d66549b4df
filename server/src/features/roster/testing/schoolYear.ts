import { publishTest, singleChoice } from '../../../testing/content'
import { addClassroom, type TestUser } from '../../../testing/people'
import { startTestServer } from '../../../testing/testServer'

/** Two short terms in Auckland, early in the first: 7A with three students, and 7B with only a teacher. */
export async function startSchoolYear() {
  const server = await startTestServer({ startAt: Date.parse('2027-03-01T10:00+13:00') })
  const network = await server.addNetwork()
  const { admin } = network
  await admin.patch('/network', { timeZone: 'Pacific/Auckland' })
  const classroom = await addClassroom(network, 3)
  const colleague = await network.addUser('teacher', 'Colin Colleague')
  const otherGroup = await network.addGroup('7B', [colleague])
  const first = await admin.post('/terms', { name: 'First', from: '2027-03-01', to: '2027-03-05' })
  const second = await admin.post('/terms', {
    name: 'Second',
    from: '2027-03-08',
    to: '2027-03-12',
  })

  return {
    ...server,
    ...classroom,
    ...{ network, admin, colleague, otherGroup, first, second },
    goTo: (localTime: string) => server.clock.set(Date.parse(`2027-03-${localTime}+13:00`)),
    async move({ id }: TestUser, from = classroom.group, to = otherGroup) {
      await admin.post(`/groups/${from.id}/members`, { remove: [id] })
      await admin.post(`/groups/${to.id}/members`, { add: [id] })
    },
    /** Gives a test of one question, on which each of these students gets full marks or none. */
    async examine(teacher: TestUser, group: { id: string }, marks: [TestUser, 0 | 100][]) {
      const question = singleChoice('Which?', ['a', 'b'], 1, { topic: 'fractions' })
      const test = await publishTest(teacher, [group], { questions: [question] })
      for (const [student, percent] of marks) {
        const { id } = await student.post('/attempts', { testId: test.id })
        const answers = [{ questionId: question.id, choice: [percent / 100] }]
        await student.post(`/attempts/${id}/submit`, { answers })
      }
      return test
    },
  }
}
