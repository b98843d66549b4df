import { screen } from '@testing-library/react-native'
import { renderApp, startStandIn } from '../../testing'
import { press, valueIn } from '../../testing/user'
// Compiled here, and not while a test waits for the screen.
import '../editors/EditorScreens'

// The preview can hold videos and files, but none is opened here.

test("a colleague's test is previewed with its key, and its copy opens in the editor", async () => {
  const { network, teacher, publishTest } = await startStandIn()
  await publishTest(await network.addUser('teacher', 'Colin'), [], { visibility: 'shared' })
  await renderApp(teacher)
  await press('Library', 'tab')
  await press(/^Fractions check/)
  await press('Preview')
  await screen.findByLabelText('3/4, right')

  await press('Copy to my tests')

  expect(await valueIn('Title')).toBe('Fractions check')
  expect((await teacher.get('/tests')).items).toMatchObject([
    { status: 'draft', visibility: 'private' },
  ])
})

test('the Library needs a connection', async () => {
  const { teacher, publishClass, goOffline, goOnline } = await startStandIn()
  await publishClass(teacher, [], { visibility: 'shared' })
  await renderApp(teacher, 'Tabs', { screen: 'Library' })
  await screen.findByText(/by Tess Teacher/)

  await goOffline()
  await screen.findByText('You are offline.')
  expect(screen.queryByText(/by Tess Teacher/)).toBeNull()

  await goOnline()
  await screen.findByText(/by Tess Teacher/)
})
