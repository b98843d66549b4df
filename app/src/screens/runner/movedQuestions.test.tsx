import AsyncStorage from '@react-native-async-storage/async-storage'
import { cleanupAsync, screen, waitFor, within } from '@testing-library/react-native'
import { documents } from '../../platform/documents'
import { launchApp, navigate, renderApp, startStandIn } from '../../testing'
import { expectText, press, pressTopmost } from '../../testing/user'

async function startTest() {
  const server = await startStandIn()
  const { id, questions } = await server.publishTest(server.teacher, [server.group], {
    questions: [
      server.singleChoice('Half of 6?', ['2', '3'], 1, { points: 2 }),
      server.singleChoice('Half of 8?', ['4', '5'], 0),
      server.singleChoice('Half of 12?', ['6', '7'], 0),
    ],
  })
  const { key } = await renderApp(server.student, 'TestRunner', { testId: id })
  await press('Start test')
  await screen.findByText('Half of 6?')

  const moveLastToTop = () =>
    server.teacher.patch(`/tests/${id}`, { questions: [questions[2], questions[0], questions[1]] })
  const reopen = async () => {
    await launchApp()
    await navigate('TestRunner', { testId: id })
  }
  return { server, id, key, moveLastToTop, reopen }
}

/** Gets only the first question right, and the last one wrong. */
async function handIn() {
  await press('3', 'radio')
  await press('Next')
  await press('Next')
  await press('7', 'radio')
  await press('Submit')
  await press('Submit answers')
  await screen.findByText('Score 50.0%')
}

/** The phone learns of the new order, but not of the result as it is in that order. */
async function resultOfflineAfterMove({ server, key, moveLastToTop, reopen }) {
  const { revision } = await moveLastToTop()
  server.meddle((request, forward) =>
    request.url === '/attempts' ? new Promise(() => {}) : forward(),
  )
  await reopen()
  await waitFor(() => expect(question(1).getByText('Half of 12?')).toBeVisible())
  await waitFor(async () =>
    expect(await documents.read(key, 'queries')).toContain(`"revision":${revision}`),
  )
  await server.goOffline()
  await reopen()
  await waitFor(() => expect(question(1).getByText('Half of 12?')).toBeVisible())
}

const question = (number: number) => within(screen.getByLabelText(`Question ${number}`))

test('marks on a result opened offline follow their questions', async () => {
  const sitting = await startTest()
  await handIn()
  await resultOfflineAfterMove(sitting)
  expect(question(1).getByText('0 of 1 point')).toBeVisible()
  expect(question(2).getByText('2 of 2 points')).toBeVisible()
})

test('a result stored without its questions’ ids shows its total, and no mark that may be wrong', async () => {
  const sitting = await startTest()
  await handIn()
  await cleanupAsync()
  const storageKey = `receipt/${sitting.key}/${sitting.id}`
  const stored = JSON.parse((await AsyncStorage.getItem(storageKey))!)
  delete stored.value.attempt.questionIds
  await AsyncStorage.setItem(storageKey, JSON.stringify(stored))

  await resultOfflineAfterMove(sitting)
  expect(screen.getByText('Score 50.0%')).toBeVisible()
  expect(screen.queryByText(/^\d of \d points?$/)).toBeNull()

  await sitting.server.goOnline()
  await sitting.reopen()
  await waitFor(() => expect(question(2).getByText('2 of 2 points')).toBeVisible())
})

test('a student in mid-test stays on their question, also one that they never turned to', async () => {
  const { moveLastToTop, reopen } = await startTest()
  await press('3', 'radio')
  await moveLastToTop()
  await reopen()
  await press('All questions')
  await waitFor(() => expect(screen.getAllByText(/^Half of/).at(-3)).toHaveTextContent(/12/))
  await pressTopmost('Close')
  expect(screen.getByText('Question 2 of 3')).toBeVisible()
  expect(screen.getByText('Half of 6?')).toBeVisible()
  expect(screen.getByRole('radio', { name: '3' })).toBeChecked()
  await press('Next')
  await expectText('Half of 8?')
})

test('a wrong pick on a result has no tick', async () => {
  await startTest()
  await handIn()
  const pick = screen.getByRole('radio', { name: '7' })
  expect(pick).toBeChecked()
  expect(pick.findAll(({ props }) => /^checkmark/.test(props.name))).toHaveLength(0)
  expect(within(pick).getByText('Chosen')).toBeVisible()
})
