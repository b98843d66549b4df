import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { chooseServer, tokenOf, useDevice } from '../../stores/accounts'
import {
  foreignPage,
  launchApp,
  navigate,
  renderApp,
  SERVER_URL,
  startStandIn,
} from '../../testing'
import { typeInto } from '../../testing/user'
import { askForCode, enterCode, press, signInThroughScreens } from './testing/steps'

const { keychain } = jest.requireMock('expo-secure-store')

async function atSignIn() {
  const server = await startStandIn()
  await chooseServer(SERVER_URL)
  await launchApp()
  return server
}

test('a new phone is pointed at a school, signs in, and is still signed in after a restart', async () => {
  const server = await startStandIn()
  await launchApp()
  fireEvent.changeText(screen.getByLabelText('Server address'), 'elsewhere.test')
  await press('Connect')
  await screen.findByText(/No Hybrid School server answered at https:\/\/elsewhere.test/)

  fireEvent.changeText(screen.getByLabelText('Server address'), `${SERVER_URL}/app/home`)
  await press('Connect')
  await signInThroughScreens(server, server.teacher)
  await screen.findByRole('tab', { name: 'Profile' })

  await launchApp()
  await navigate('Tabs', { screen: 'Profile' })
  await waitFor(() => expect(screen.getByText('Tess Teacher')).toBeOnTheScreen())
})

test('the token goes to the keychain and nowhere else', async () => {
  const server = await atSignIn()
  await signInThroughScreens(server, server.student)
  await screen.findByRole('tab', { name: 'Profile' })

  const token = tokenOf(useDevice.getState().activeKey)
  expect([...keychain.values()]).toContain(token)
  expect(
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
  ).not.toContain(token)
})

test('a mistyped address and a wrong code are explained in place, and the right code still works', async () => {
  const server = await atSignIn()
  fireEvent.changeText(screen.getByLabelText('E-mail address'), 'not an address')
  await press('Send code')
  await screen.findByText('Enter an e-mail address, such as name@school.org.')

  const code = await askForCode(server, ` ${server.student.email.toUpperCase()} `)
  await enterCode(code === '000000' ? '111111' : '000000')
  await screen.findByRole('alert')
  expect(screen.getByRole('alert')).toHaveTextContent(/code/)

  await enterCode(`${code.slice(0, 3)} ${code.slice(3)}`)
  await screen.findByRole('tab', { name: 'Profile' })
})

test('an address with no membership is told so, and nothing is stored', async () => {
  const server = await atSignIn()
  await signInThroughScreens(server, { email: 'stranger@example.org' })
  await screen.findByText('Your account is not linked to a school yet.')
  expect(useDevice.getState().accounts).toEqual([])
  expect(keychain.size).toBe(0)
})

test('a slow request shows a spinner, and can be tried again after 15 seconds', async () => {
  const server = await atSignIn()
  server.meddle(() => new Promise(() => undefined))
  jest.useFakeTimers()
  fireEvent.changeText(screen.getByLabelText('E-mail address'), server.student.email)
  await press('Send code')
  await screen.findByRole('button', { name: 'Send code', busy: true })

  await act(() => jest.advanceTimersByTimeAsync(14_000))
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull()
  await act(() => jest.advanceTimersByTimeAsync(1_000))
  const retry = screen.getByRole('button', { name: 'Try again' })

  jest.useRealTimers()
  server.meddle()
  fireEvent.press(retry)
  await screen.findByText('Look where the server runs')
})

test('a Wi-Fi sign-in page is not taken for a sent code', async () => {
  const server = await atSignIn()
  server.meddle(foreignPage(200))
  fireEvent.changeText(screen.getByLabelText('E-mail address'), server.student.email)
  await press('Send code')
  await screen.findByText('You are offline. This Wi-Fi may need you to sign in.')
})

test('a refused token leaves the app open, and signing in again ends the notice', async () => {
  const server = await startStandIn()
  const { key } = await renderApp(server.student)
  await server.student.post('/auth/sign-out')
  await launchApp()

  await screen.findByText('Sign in again to send your work. You can keep studying.')
  expect(screen.getByRole('tab', { name: 'Profile' })).toBeOnTheScreen()
  await press('Sign in')
  await signInThroughScreens(server, server.student)

  await screen.findByRole('tab', { name: 'Profile' })
  expect(screen.queryByText(/Sign in again/)).toBeNull()
  expect(useDevice.getState().accounts).toMatchObject([{ key, needsSignIn: false }])
})

test('signing out ends the token on the server and on the phone', async () => {
  const server = await startStandIn()
  await renderApp(server.teacher, 'Tabs', { screen: 'Profile' })
  await press('Sign out')
  await screen.findByText('Sign out?')
  await press('Sign out')

  await waitFor(async () => expect((await server.teacher.send('GET', '/auth/me')).status).toBe(401))
  expect(keychain.size).toBe(0)
  expect(screen.queryByRole('tab')).toBeNull()
})

test('a student with no address types their card, and after it is replaced comes back to the same account', async () => {
  const server = await atSignIn()
  const { admin, school } = server.network
  const fields = { username: '42', displayName: 'Zoë', role: 'student', schoolId: school.id }
  const studentIds = [(await admin.post('/users', fields)).id]
  const newCard = async () => (await admin.post('/sign-in-cards', { studentIds })).items[0].code
  async function type(code) {
    await typeInto('Card code', code)
    await press('Sign in')
  }

  const lost = await newCard()
  await press('I have a card')
  await type(lost.slice(1))
  await screen.findByText('The code has 16 letters and digits.')
  await type(lost.toLowerCase())
  await screen.findByRole('tab', { name: 'Profile' })
  const key = useDevice.getState().activeKey

  const fresh = await newCard()
  await launchApp()
  await screen.findByText('Sign in again to send your work. You can keep studying.')
  await press('Sign in')
  await type(lost)
  await screen.findByText(/the card was replaced/)
  await type(fresh)
  await screen.findByRole('tab', { name: 'Profile' })
  expect(useDevice.getState().accounts).toMatchObject([{ key, needsSignIn: false }])
})
