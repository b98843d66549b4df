import { expect, test } from 'vitest'
import { addClassroom } from '../testing/people'
import { sampleRequests, watchRoutes } from '../testing/sampleRequests'
import { startTestServer } from '../testing/testServer'

// Who may call what is written out here, not read from the routes, so that a slip in either shows.
// A new route that is in none of these lists is held to be for staff only.
const PUBLIC =
  /^(POST \/(restores\/receipts|erasures\/among)|GET \/(health|restores|openapi\.json|live-streams\/.*)|POST \/auth\/(request-code|verify|card))$/
const ADMINS_ONLY =
  /^GET \/(history|users\/:id\/data)|\/backups|\/roster\/|sign-in-codes|year-end|duties|unattended|^(POST|PATCH|DELETE) \/(schools|users|groups(?!.*(copies|gradebook))|network|terms)/
const STUDENTS_ONLY =
  /^(GET \/home(\/done)?|GET \/comments|POST \/(sync|recovered-work|progress|attempts|attempts\/:id\/submit)|PATCH \/progress\/:id)$/
const ANY_MEMBER = [
  /^GET \/recovered-work/,
  /\/auth\/|\/reports|\/media\/|\/analytics\/:scope(?!.*\/(mistakes|practice))/,
  /^GET \/(classes|tests|assignments|attempts|progress)(\/:id(\/manifest)?)?$/,
  /^PATCH \/attempts\/:id$/,
  /^GET \/attempts\/:id\/history$/,
  /\/sealed-media\//,
  /^GET \/(network|terms(\/:id)?)$/,
  /^POST \/formulae$/,
  /\/notifications|^GET \/(ws|live-sessions(\/:id(\/chat|\/stream)?)?)$|\/voice$/,
]
const ANSWERED_BY_ENTRY = /^POST \/sync$/

/** A network that holds one of everything, and a way to aim any route at it. */
async function startWalk() {
  const routes = new Map()
  const server = await startTestServer({ prepare: (app) => watchRoutes(app, routes) })
  const network = await server.addNetwork()
  const { teacher, student, group } = await addClassroom(network)
  const cast = { admin: network.admin, teacher, student, group }
  const { ids, requestTo } = await sampleRequests(server.app, cast)

  function call(route, caller) {
    const request = requestTo(route)
    return server.app.inject({ ...request, headers: { ...request.headers, ...caller.headers } })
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

  const guarded = [...routes.keys()].filter((route) => !PUBLIC.test(route))
  const ourIds = [network.id, teacher.id, ...Object.values(ids)]
  const namesOurs = (route) =>
    !ANSWERED_BY_ENTRY.test(route) &&
    ourIds.some((id) => JSON.stringify(requestTo(route)).includes(id))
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
