import type { FastifyInstance } from 'fastify'
import { sha256Of, type Cast, type Reply } from '../../server/src/testing/storedReleases'
import { figureRequests } from './figures'

function readerOf(app: FastifyInstance, people: Cast['people']) {
  const replies: Reply[] = []
  async function read(as: string, path: string) {
    const headers = { authorization: `Bearer ${people[as]!.token}` }
    const reply = await app.inject({ url: path, headers })
    if (reply.statusCode !== 200) throw new Error(`${path}: ${reply.body}`)
    const isJson = String(reply.headers['content-type']).includes('json')
    const body = isJson ? reply.json() : sha256Of(reply.rawPayload)
    replies.push({ as, path, body })
    return body
  }
  return { replies, read }
}

export async function readFigures(app: FastifyInstance, cast: Cast) {
  const { replies, read } = readerOf(app, cast.people)
  for (const { as, path } of figureRequests(cast)) await read(as, path)
  return replies
}

/** Asks the release for all else that a later one must still answer alike. */
export async function readReplies(app: FastifyInstance, { people, ids }: Cast) {
  const { replies, read } = readerOf(app, people)
  for (const path of ['/schools', '/users', '/groups', `/analytics/network/${ids.network}`]) {
    await read('admin', path)
  }
  for (const path of [
    ...['/auth/me', '/assignments', '/needs-review', '/needs-review?kind=decided'],
    ...[`/classes/${ids.lesson}`, `/classes/${ids.draft}`, `/classes/${ids.lesson}/analysis`],
    ...[`/progress?classId=${ids.lesson}`, '/live-sessions', `/live-sessions/${ids.live}/chat`],
    ...[`/analytics/group/${ids.group}`, `/analytics/student/${people.ben!.id}`],
    ...[`/reports/${ids.report}`, `/reports/${ids.report}/pdf`, ids.video!, ids.file!],
    ...[ids.test, ids.written, ids.remedial].flatMap((id) =>
      ['', '/analysis', '/participation'].map((part) => `/tests/${id}${part}`),
    ),
  ]) {
    await read('teacher', path)
  }
  for (const { id } of (await read('teacher', '/attempts')).items) {
    await read('teacher', `/attempts/${id}/review`)
  }
  await read('ana', `/classes/${ids.lesson}/manifest`)
  for (const student of ['ana', 'ben', 'cy', 'dee', 'fay']) {
    for (const path of ['/home', '/attempts', '/notifications']) await read(student, path)
  }
  return replies
}
