import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen, waitFor } from '@testing-library/react-native'
import { editorProps, typeInEditor } from '../../components/richText/testing/editor'
import { launchApp, navigate, renderApp, startStandIn } from '../../testing'
import { press } from '../../testing/user'

const mockCounted: string[] = []
jest.mock('../../../../core/src/text/essayText', () => {
  const actual = jest.requireActual('../../../../core/src/text/essayText')
  const noting = (read) => (text: string) => {
    mockCounted.push(text)
    return read(text)
  }
  return {
    ...actual,
    countVisibleCharacters: noting(actual.countVisibleCharacters),
    essayPlainText: noting(actual.essayPlainText),
  }
})

const FULL_ESSAY = `<p>${'light '.repeat(800)}</p>`

/** Leaves a student on the third essay, with two full ones behind them. */
async function writeTwoEssays() {
  const server = await startStandIn()
  const questions = ['Why?', 'How?', 'When?'].map((prompt) => server.essay(prompt))
  const { id } = await server.publishTest(server.teacher, [server.group], { questions })
  await renderApp(server.student, 'TestRunner', { testId: id })
  await press('Start test')
  for (const prompt of ['Why?', 'How?']) {
    await screen.findByText(prompt)
    await typeInEditor(FULL_ESSAY)
    await press('Next')
  }
  await screen.findByText('When?')
  const received = async () =>
    (await server.student.get(`/attempts?testId=${id}`)).items[0].answers.map(({ text }) => text)
  await waitFor(async () => expect(await received()).toEqual([FULL_ESSAY, FULL_ESSAY]))
  return { server, id, received }
}

test('a key neither counts nor stores the other answers, and reaches the server with them', async () => {
  const { received } = await writeTwoEssays()
  const writes = jest.mocked(AsyncStorage.multiSet)
  const writeOf = (text: string) =>
    writes.mock.calls.map((call) => JSON.stringify(call)).find((write) => write.includes(text))

  mockCounted.length = 0
  await typeInEditor('<p>At</p>')
  await typeInEditor('<p>At noon</p>')
  await waitFor(() => expect(writeOf('At noon')).toBeDefined())
  expect(writeOf('<p>At</p>')!.length).toBeLessThan(500)
  await waitFor(async () =>
    expect(await received()).toEqual([FULL_ESSAY, FULL_ESSAY, '<p>At noon</p>']),
  )
  // Once for the box's tally, and once for the line of steps.
  expect(mockCounted.map(({ length }) => length)).toEqual([9, 9, 14, 14])
})

test('a key typed just before the app is killed is sent without opening the test again', async () => {
  const { server, id, received } = await writeTwoEssays()
  await server.goOffline()
  await typeInEditor('<p>At noon</p>')
  await launchApp()
  await server.goOnline()
  await waitFor(async () => expect((await received())[2]).toBe('<p>At noon</p>'))
  await navigate('TestRunner', { testId: id })
  expect((await editorProps()).value).toBe('<p>At noon</p>')
})
