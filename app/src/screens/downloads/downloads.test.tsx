import { act, screen } from '@testing-library/react-native'
import {
  downloadOnlyWhenAsked,
  navigate,
  renderApp,
  startStandIn,
  storeSignIn,
} from '../../testing'
import { expectText, press } from '../../testing/user'

test('a download that meets an expired sign-in says so, and goes on after the next', async () => {
  const server = await startStandIn()
  await server.publishClass(server.teacher, [server.group])
  await downloadOnlyWhenAsked(server.student)
  await renderApp(server.student)
  await screen.findByRole('button', { name: 'Download all' })
  server.meddle((request, forward) => {
    request.headers.set('Authorization', 'Bearer expired')
    return forward()
  })
  await press('Download all')
  await navigate('Tabs', { screen: 'Offline' })
  await expectText('Sign in again to download')
  expect(screen.queryByText(/Waiting for a connection/)).toBeNull()

  server.meddle()
  await act(() => storeSignIn(server.student))
  await expectText(/No videos or files/)
})
