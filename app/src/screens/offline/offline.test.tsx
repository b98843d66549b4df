import { screen } from '@testing-library/react-native'
import { foreignPage, launchApp, navigate, renderApp, startStandIn } from '../../testing'
import { expectText, press } from '../../testing/user'

const openOfflineTab = () => navigate('Tabs', { screen: 'Offline' })

test('a downloaded test taken offline is "On this phone", then "Marked"', async () => {
  const server = await startStandIn()
  const { id } = await server.publishTest(server.teacher, [server.group])
  await renderApp(server.student)
  await screen.findByText('Downloaded')
  await server.goOffline()

  await launchApp()
  await navigate('TestRunner', { testId: id })
  await press('Start test')
  await press('3/4', 'radio')
  await press('Submit')
  await press('Submit answers')
  await press('Close')
  await openOfflineTab()
  await screen.findByText('1 thing waiting to send')
  expect(screen.getByText('On this phone')).toBeVisible()

  server.meddle()
  await press('Send now')
  await screen.findByText('Marked')
  expect(screen.getByText('Score 100.0%')).toBeVisible()
  expect(screen.getByText(/^Last sent today/)).toBeVisible()
})

test('late work that the teacher sets aside no longer says that it is waiting', async () => {
  const server = await startStandIn()
  const { teacher } = server
  const { id } = await server.publishTest(teacher, [server.group])
  await renderApp(server.student, 'TestRunner', { testId: id })
  await press('Start test')
  await screen.findByRole('radio', { name: '3/4' })
  await server.goOffline()
  await press('3/4', 'radio')
  await press('Submit')
  await press('Submit answers')
  await press('Close')
  await teacher.post(`/tests/${id}/release-answers`, {})
  server.clock.advance(60 * 60_000)
  await server.goOnline()
  await openOfflineTab()
  await screen.findByText(/^Waiting for your teacher/)

  const [attempt] = (await teacher.get(`/attempts?testId=${id}`)).items
  await teacher.post(`/attempts/${attempt.id}/set-aside`, {})
  await launchApp()
  await openOfflineTab()
  await expectText('Set aside by your teacher')
})

test('refused work shows as "Not sent" with the reason, and Retry sends it', async () => {
  const server = await startStandIn()
  const { id } = await server.publishClass(server.teacher, [server.group])
  await renderApp(server.student, 'ClassPlayer', { classId: id })
  server.meddle((request, forward) => {
    if (request.url === '/sync') request.data = request.data.replaceAll(id, 'another-class')
    return forward()
  })
  await press('Next')
  await screen.findByText('Not sent. There is no such class.')
  await press('Go back')
  await openOfflineTab()
  await screen.findByText('Not sent')
  expect(screen.getByText('There is no such class.')).toBeVisible()

  server.meddle()
  await press('Retry Adding fractions')
  await screen.findByText('Received')
  expect(screen.getByText('1 of 2 done')).toBeVisible()
})

test("a download outlasts a Wi-Fi sign-in page's 403, and goes with our own", async () => {
  const server = await startStandIn()
  const { id } = await server.publishTest(server.teacher, [server.group])
  await renderApp(server.student)
  await screen.findByText('Downloaded')

  server.meddle(foreignPage(403))
  await navigate('TestRunner', { testId: id })
  await screen.findByText('Start test')
  await press('Go back')
  await screen.findByText('Downloaded')

  server.meddle()
  await server.teacher.patch(`/tests/${id}`, { groupIds: [] })
  await navigate('TestRunner', { testId: id })
  await screen.findByText('This is not available.')
  await press('Go back')
  await openOfflineTab()
  await expectText('Nothing on this device yet')
})
