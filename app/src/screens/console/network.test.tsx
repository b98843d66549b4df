import { screen } from '@testing-library/react-native'
import { renderApp, startStandIn } from '../../testing'
import { press, typeInto } from '../../testing/user'
// Compiled here, and not while a test waits for the screen.
import './screens'

jest.mock('expo-document-picker', () => ({}))
jest.mock('expo-image-picker', () => ({}))
jest.mock('expo-print', () => ({}))
jest.mock('expo-sharing', () => ({}))

const onDevice = (options) =>
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue(options)

afterEach(() => onDevice({}).mockRestore())

test("the network takes the first administrator's language and time zone, which can be changed", async () => {
  const { admin } = await startStandIn()
  onDevice({ locale: 'pt-BR', timeZone: 'America/Recife' })
  await renderApp(admin)
  await press(/pt-BR · America\/Recife/)
  await screen.findByText(/1\.200 is read as 1200/)
  await typeInto('Time zone', 'Recife')
  await press('Save')
  await screen.findByText('Give an IANA time zone, such as Europe/Lisbon.')
  await typeInto('Time zone', 'America/Manaus')
  await typeInto('Name', 'Rede Norte')
  await press('Save')

  await screen.findByRole('button', { name: /pt-BR · America\/Manaus/ })
  expect(await admin.get('/network')).toMatchObject({
    name: 'Rede Norte',
    language: 'pt-BR',
    timeZone: 'America/Manaus',
  })
})

test('a device that does not know its time zone still gives its language', async () => {
  const { admin } = await startStandIn()
  onDevice({ locale: 'sw-KE', timeZone: 'Etc/Unknown' })
  await renderApp(admin)
  await screen.findByRole('button', { name: /sw-KE · UTC/ })
})
