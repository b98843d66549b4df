import { useQuery } from '@tanstack/react-query'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Text } from 'react-native'
import { dateWords } from '../../offline/timeWords'
import { documents } from '../../platform/documents'
import { chooseServer, lockAccount, removeAccount, setPin, useDevice } from '../../stores/accounts'
import { useApi } from '../../stores/session'
import { launchApp, navigate, renderAs, SERVER_URL, startStandIn, storeSignIn } from '../../testing'
import { untilSaved } from '../../testing/savedReplies'
import { press as pressRole, typeInto } from '../../testing/user'
import { press, signInThroughScreens } from './testing/steps'

async function choosePin(pin: string) {
  await typeInto('New PIN', pin)
  await typeInto('Repeat the PIN', pin)
}

/** The first student has a PIN and has handed the phone on. */
async function handedOn() {
  const server = await startStandIn({ students: 2 })
  await chooseServer(SERVER_URL)
  const { key } = await storeSignIn(server.student)
  await setPin(key, '1111')
  await lockAccount()
  return { server, key }
}

async function everyHomeSaved() {
  for (const { key } of useDevice.getState().accounts) await untilSaved(key, 'home')
}

test('a second student must choose a PIN; each then opens offline with their own saved screens', async () => {
  const { server } = await handedOn()
  const second = server.students[1]
  const group = await server.network.addGroup('Extra', [server.teacher, second])
  await server.publishClass(server.teacher, [group], { title: 'Only for the second' })
  await launchApp()
  await press('Add an account')
  await signInThroughScreens(server, second)
  await typeInto('New PIN', '2222')
  await typeInto('Repeat the PIN', '2223')
  await screen.findByText('The two PINs were different. Start again.')
  await choosePin('2222')
  await screen.findByText('Only for the second')
  await waitFor(async () =>
    expect(await documents.read(useDevice.getState().activeKey, 'queries')).toContain(
      'Only for the second',
    ),
  )
  await everyHomeSaved()

  await server.goOffline()
  await launchApp()
  await press(/Student 1/)
  await typeInto('PIN', '2222')
  await screen.findByText('That is not the PIN.')
  await typeInto('PIN', '1111')
  // Their Home was fetched while the other account was open.
  await screen.findByText('Nothing pending.')
  expect(screen.queryByText('Only for the second')).toBeNull()

  await navigate('Tabs', { screen: 'Profile' })
  await press(/Switch account/)
  await press(/Student 2/)
  await typeInto('PIN', '2222')
  await screen.findByText('Only for the second')
})

test('each person on a phone keeps their own language, and changes it offline', async () => {
  const { server } = await handedOn()
  await launchApp()
  await press('Add an account')
  await typeInto('E-mail address', 'half@typed')
  await press(/^Language/)
  await pressRole('Español', 'radio')
  await screen.findByText('Enviar código')
  expect(screen.getByLabelText('Correo electrónico').props.value).toBe('half@typed')
  await setPin((await storeSignIn(server.students[1])).key, '2222')
  await screen.findByText('Nada pendiente.')
  await everyHomeSaved()

  await server.goOffline()
  await launchApp()
  await screen.findByText('¿Quién eres?')
  await press(/Student 1/)
  await typeInto('PIN', '1111')
  await screen.findByText('Nothing pending.')
  await navigate('Tabs', { screen: 'Profile' })
  await press(/^Language/)
  await pressRole('Português', 'radio')
  await screen.findByRole('tab', { name: 'Início' })
  expect(dateWords(new Date(2027, 1, 1, 9, 5), 'dayAndTime')).toBe('seg, 1 de fev, 09:05')

  await press(/^Trocar de conta/)
  await press(/Student 2/)
  await typeInto('PIN', '2222')
  await screen.findByText('Nada pendiente.')
  expect(dateWords(new Date(2027, 1, 1), 'month')).toBe('febrero de 2027')
})

test('a forgotten PIN is cleared by signing in, to the same stored account', async () => {
  const { server, key } = await handedOn()
  await launchApp()
  await press(/Student 1/)
  await press('I forgot my PIN')
  await signInThroughScreens(server, server.student)
  await screen.findByRole('tab', { name: 'Home' })
  expect(useDevice.getState().accounts).toMatchObject([{ key, hasPin: false }])
})

test("a client that outlives its account never sends the next account's token", async () => {
  const server = await startStandIn({ students: 2 })
  let api
  function KeepClient() {
    api = useApi()
    return null
  }
  const { key } = await renderAs(server.student, <KeepClient />)
  await storeSignIn(server.students[1])
  expect((await api.get('/auth/me')).user.id).toBe(server.student.id)

  await removeAccount(key)
  await expect(api.get('/auth/me')).rejects.toMatchObject({ code: 'unauthenticated' })
})

test("our API's 403 removes the saved copy of an item", async () => {
  const server = await startStandIn()
  const lesson = await server.publishClass(server.teacher, [server.group], { title: 'Angles' })
  function Title() {
    const api = useApi()
    const { data, refetch } = useQuery({
      queryKey: ['lesson'],
      queryFn: () => api.get(`/classes/${lesson.id}`),
    })
    return <Text onPress={() => refetch()}>{data?.title ?? 'Nothing'}</Text>
  }
  const { key } = await renderAs(server.student, <Title />)
  const saved = async () =>
    JSON.parse(await documents.read(key, 'queries')).clientState.queries.find(
      ({ queryKey }) => queryKey[0] === 'lesson',
    )?.state.data.title
  await waitFor(async () => expect(await saved()).toBe('Angles'))

  await server.teacher.patch(`/classes/${lesson.id}`, { groupIds: [] })
  fireEvent.press(screen.getByText('Angles'))
  await screen.findByText('Nothing')
  await waitFor(async () => expect(await saved()).toBeUndefined())
})
