import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { essay, oneOfEachKind, publishTest, singleChoice } from '../../../testing/content'
import { addClassroom } from '../../../testing/people'
import { startTestServer } from '../../../testing/testServer'

const KEY =
  /"correct"|"accepted"(?!:\[\])|"explanation"|"optionFeedback"|"keywords"|"modelAnswer"|"suspectKey"|chlorophyll|Sunlight feeds/i

test("no route gives a student a test's key before it is released", async () => {
  const routes = []
  const server = await startTestServer({
    prepare: (app) =>
      app.addHook('onRoute', ({ method, url }) => {
        for (const verb of [method].flat()) routes.push({ verb, url })
      }),
  })
  const network = await server.addNetwork()
  const { teacher, student, group } = await addClassroom(network)
  const questions = [
    singleChoice('Which gas?', ['Oxygen', 'Argon'], 0, { optionFeedback: ['Yes.', 'No.'] }),
    essay('How do plants feed?', [{ term: 'chlorophyll', weight: 1 }], {
      modelAnswer: 'Sunlight feeds them.',
    }),
    ...oneOfEachKind(),
  ]
  const quiz = await publishTest(teacher, [group], { questions, visibility: 'shared' })
  const [assignment] = (await teacher.get('/assignments')).items
  const answers = [
    { questionId: questions[0].id, choice: [1] },
    { questionId: questions[1].id, text: 'With roots.' },
  ]
  const ids = [quiz.id, student.id, group.id, assignment.id]

  /** Reads every address with every id that the student knows. */
  async function readEverything() {
    let granted = 0
    for (const { verb, url } of routes) {
      if (verb !== 'GET' || url === '/openapi.json') continue
      for (const scope of url.includes(':scope/') ? ['student', 'group', 'test'] : ['']) {
        for (const id of ids) {
          const address = `${url.replace(':scope/', `${scope}/`).replace(/:\w+/g, id)}?testId=${quiz.id}`
          const { status, body } = await student.send('GET', address)
          expect(JSON.stringify(body), address).not.toMatch(KEY)
          if (status === 200) granted++
        }
      }
    }
    expect(granted).toBeGreaterThan(10)
  }

  async function write(verb, url, payload) {
    const { body } = await student.send(verb, url, payload)
    expect(JSON.stringify(body), url).not.toMatch(KEY)
    return body
  }

  await readEverything()
  const attempt = await write('POST', '/attempts', { testId: quiz.id })
  ids.push(attempt.id)
  await write('PATCH', `/attempts/${attempt.id}`, { answers })
  await readEverything()
  expect((await write('POST', `/attempts/${attempt.id}/submit`, { answers })).state).toBe('graded')
  const entries = [
    { id: randomUUID(), kind: 'attempt.submit', body: { testId: quiz.id, answers } },
    { id: randomUUID(), kind: 'download', body: { itemId: quiz.id, downloaded: true } },
    { id: randomUUID(), kind: 'progress', body: { classId: quiz.id, completedBlockIds: [] } },
  ]
  expect((await write('POST', '/sync', { deviceId: 'phone', entries })).results).toHaveLength(3)
  for (const { verb, url } of routes) {
    if (!['POST', 'PATCH'].includes(verb) || !url.includes(':id')) continue
    for (const id of ids) await write(verb, url.replace(':id', id), {})
  }
  await readEverything()
  await teacher.patch(`/tests/${quiz.id}`, { status: 'closed' })
  await readEverything()

  await teacher.post(`/tests/${quiz.id}/release-answers`)
  expect(JSON.stringify(await student.get(`/tests/${quiz.id}`))).toMatch(KEY)
})
