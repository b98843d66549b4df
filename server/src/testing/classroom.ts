import { addClassroom } from './people'
import { startTestServer } from './testServer'

export const DAY = 24 * 60 * 60 * 1000

/** A test server with one group and its teacher, and a colleague who teaches nobody. */
export async function startClassroom(studentCount = 1) {
  const server = await startTestServer()
  const network = await server.addNetwork()
  const classroom = await addClassroom(network, studentCount)
  const colleague = await network.addUser('teacher', 'Colin Colleague')
  return { ...server, ...classroom, network, colleague }
}
