import { expect, test } from 'vitest'
import { essay, publishClass, publishTest, singleChoice } from '../testing/content'
import { AS_PDF, fileBlock, noise, TUS_BODY, upload } from '../testing/media'
import { addClassroom } from '../testing/people'
import { startTestServer } from '../testing/testServer'

// Who may call what is written out here, not read from the routes, so that a slip in either shows.
// A new route that is in none of these lists is held to be for staff only.
const PUBLIC = /^(GET \/(health|openapi\.json)|POST \/auth\/(request-code|verify))$/
const ADMINS_ONLY = /\/roster\/|sign-in-codes|^(POST|PATCH|DELETE) \/(schools|users|groups)/
const STUDENTS_ONLY =
  /^(GET \/home|POST \/(sync|progress|attempts|attempts\/:id\/submit)|PATCH \/progress\/:id)$/
const ANY_MEMBER = [
  /\/auth\/|\/reports|\/media\/|\/analytics\/:scope/,
  /^GET \/(classes|tests|assignments|attempts|progress)(\/:id(\/manifest)?)?$/,
  /^PATCH \/attempts\/:id$/,
]

/** A network that holds one of everything, and a way to aim any route at it. */
async function startWalk() {
  const registered = []
  const server = await startTestServer({
    prepare: (app) =>
      app.addHook('onRoute', ({ method, url }) => {
        for (const verb of [method].flat()) registered.push(`${verb} ${url}`)
      }),
  })
  const network = await server.addNetwork()
  const { teacher, student, group } = await addClassroom(network)
  const visibility = 'shared'
  const mediaUrl = await upload(server.app, teacher, noise(100), AS_PDF)
  const blocks = [fileBlock(mediaUrl)]
  const classId = (await publishClass(teacher, [group], { blocks, visibility })).id
  const question = essay('Explain.')
  const questions = [singleChoice('Pick.', ['a', 'b'], 1), question]
  const testId = (await publishTest(teacher, [group], { questions, visibility })).id
  const attempt = await student.post('/attempts', { testId })
  await student.post(`/attempts/${attempt.id}/submit`, { answers: [] })
  const groupScope = { scope: 'group', scopeId: group.id }

  const ids = {
    schools: network.school.id,
    users: student.id,
    groups: group.id,
    classes: classId,
    tests: testId,
    assignments: (await teacher.get('/assignments')).items[0].id,
    attempts: attempt.id,
    progress: (await student.post('/progress', { classId, completedBlockIds: [] })).id,
    reports: (await teacher.post('/reports', groupScope)).id,
    media: mediaUrl.split('/').at(-1),
    uploads: mediaUrl.split('/').at(-1),
  }
  const item = { itemType: 'class', itemId: classId }
  const bodies = {
    'POST /users': {
      email: 'new@example.org',
      displayName: 'New',
      role: 'student',
      schoolId: ids.schools,
    },
    'POST /groups': { name: '8B', gradeLevel: '8', schoolId: ids.schools },
    'POST /assignments': { ...item, groupId: group.id },
    'POST /assignments/remedial': { ...item, studentIds: [student.id] },
    'POST /attempts': { testId },
    'POST /attempts/:id/submit': { answers: [] },
    'POST /attempts/:id/review': { scores: { [question.id]: 1 } },
    'PATCH /attempts/:id': { answers: [] },
    'POST /progress': { classId, completedBlockIds: [] },
    'PATCH /progress/:id': { completedBlockIds: [] },
    'POST /reports': groupScope,
  }

  function call(route, caller) {
    const [method, path] = route.split(' ')
    const url = path
      .replace(':scope/:scopeId/tests', `student/${student.id}/tests`)
      .replace(':scope/:scopeId', `group/${group.id}`)
      .replace(':id', () => ids[path.split('/')[1]] ?? expect.unreachable(`No id for ${route}`))
    if (path.startsWith('/uploads')) {
      const tus = { 'tus-resumable': '1.0.0', 'upload-offset': '0' }
      const headers = { ...caller.headers, ...tus, ...(method === 'PATCH' && TUS_BODY) }
      return server.app.inject({ method, url, headers })
    }
    const payload = method === 'POST' || method === 'PATCH' ? (bodies[route] ?? {}) : undefined
    return server.app.inject({ method, url, payload, headers: caller.headers })
  }

  /** The routes that answer `caller` with anything but `status`. */
  async function exceptions(routes, caller, status) {
    expect(routes.length).toBeGreaterThan(5)
    const wrong = []
    for (const route of routes) {
      const { statusCode } = await call(route, caller)
      if (statusCode !== status) wrong.push(`${route}: ${statusCode}`)
    }
    return wrong
  }

  // HEAD runs its GET's handler, and OPTIONS is the browser's preflight.
  const routes = registered.filter((route) => !/^(HEAD (?!\/uploads)|OPTIONS)/.test(route))
  const guarded = routes.filter((route) => !PUBLIC.test(route))
  const ourIds = [network.id, teacher.id, ...Object.values(ids)]
  const namesOurs = (route) => route.includes(':') || route in bodies
  return { server, network, teacher, student, guarded, ourIds, namesOurs, call, exceptions }
}

test('every route but the public ones answers 401 with no token, or a made-up one', async () => {
  const { guarded, exceptions } = await startWalk()
  expect(await exceptions(guarded, { headers: {} }, 401)).toEqual([])
  expect(await exceptions(guarded, { headers: { authorization: 'Bearer x' } }, 401)).toEqual([])
})

test('every route answers 403 to the wrong role', async () => {
  const { network, teacher, student, guarded, exceptions } = await startWalk()
  const forStudents = guarded.filter((route) => STUDENTS_ONLY.test(route))
  const forAdmins = guarded.filter((route) => ADMINS_ONLY.test(route))
  const forStaff = guarded.filter(
    (route) => ![STUDENTS_ONLY, ...ANY_MEMBER].some((pattern) => pattern.test(route)),
  )
  expect(await exceptions(forStaff, student, 403)).toEqual([])
  expect(await exceptions([...forAdmins, ...forStudents], teacher, 403)).toEqual([])
  expect(await exceptions(forStudents, network.admin, 403)).toEqual([])
})

test("no route finds, or lists, anything of ours for another network's users", async () => {
  const { server, guarded, ourIds, namesOurs, call, exceptions } = await startWalk()
  const other = await server.addNetwork('Another network')
  const { teacher, student } = await addClassroom(other)

  const aimed = guarded.filter(namesOurs)
  const forStudents = aimed.filter((route) => STUDENTS_ONLY.test(route))
  const forStaff = aimed.filter((route) => !STUDENTS_ONLY.test(route))
  expect(await exceptions(forStaff, other.admin, 404)).toEqual([])
  expect(
    await exceptions([...forStudents, 'GET /tests/:id', 'GET /classes/:id'], student, 404),
  ).toEqual([])

  const rest = guarded.filter((route) => !namesOurs(route) && route !== 'POST /auth/sign-out')
  for (const caller of [other.admin, teacher, student]) {
    for (const route of rest) {
      const { body, statusCode } = await call(route, caller)
      expect(statusCode, route).toBeLessThan(500)
      expect(
        ourIds.filter((id) => body.includes(id)),
        route,
      ).toEqual([])
    }
  }
})
