import { act, screen, waitFor } from '@testing-library/react-native'
import { countUnsent } from '../../offline/unsent'
import { documents } from '../../platform/documents'
import { keyValues } from '../../platform/keyValues'
import { chooseServer, useDevice } from '../../stores/accounts'
import { launchApp, renderApp, SERVER_URL, startStandIn } from '../../testing'
import { expectText, press, typeInto } from '../../testing/user'
import { enterCode, signInThroughScreens } from './testing/steps'

const change = (server, user, changes) =>
  act(() => server.admin.patch(`/users/${user.id}`, changes))
const savedReplies = async (key) => (await documents.read(key, 'queries')) ?? ''

async function teacherAtWork() {
  const server = await startStandIn()
  await server.publishClass(server.teacher, [server.group], { title: 'Angles' })
  const { key } = await renderApp(server.teacher)
  await waitFor(async () => expect(await savedReplies(key)).toContain('Angles'))
  return { server, key }
}

test('deactivating a teacher whose app is open closes the account, and nothing is left to read', async () => {
  const { server, key } = await teacherAtWork()
  await change(server, server.teacher, { active: false })
  await expectText(/Your school has closed this account/)
  expect(screen.queryByText('Angles')).toBeNull()

  await server.goOffline()
  await launchApp()
  expect(screen.queryByRole('tab')).toBeNull()
  expect(await savedReplies(key)).toBe('')
})

test('a teacher who becomes a student keeps nothing that only staff may read', async () => {
  const { server, key } = await teacherAtWork()
  await change(server, server.teacher, { role: 'student' })
  await launchApp()
  await screen.findByRole('tab', { name: 'Home' })
  expect(await savedReplies(key)).not.toContain('Angles')
})

test("a closed account's unsent work stays, and arrives once the student is let back in", async () => {
  const { server, lesson } = await studentWithUnsentWork()
  const { student, teacher } = server
  await change(server, student, { active: false })
  await server.goOnline()
  await expectText(/Your school has closed this account/)

  await change(server, student, { active: true })
  await signInThroughScreens(server, student)
  await waitFor(async () =>
    expect((await teacher.get(`/progress?classId=${lesson.id}`)).items).toMatchObject([
      { percent: 100 },
    ]),
  )
})

async function studentWithUnsentWork() {
  const server = await startStandIn()
  const lesson = await server.publishClass(server.teacher, [server.group], {
    blocks: [{ type: 'text', html: '<p>Read this.</p>' }],
  })
  await chooseServer(SERVER_URL)
  const { key } = await renderApp(server.student, 'ClassPlayer', { classId: lesson.id })
  await expectText('Read this.')
  await server.goOffline()
  await press('Finish')
  await waitFor(async () => expect(await countUnsent(key)).toBe(1))
  const { id, displayName: confirm } = server.student
  const erase = () => act(() => server.admin.post(`/users/${id}/erase`, { confirm }))
  async function held() {
    const records = await keyValues.multiGet(await keyValues.getAllKeys())
    const theirs = records.filter((record) => record.join().includes(id))
    return [...theirs, ...(await documents.names(key))]
  }
  return { server, lesson, key, erase, held }
}

test("an erasure wipes all that the device holds of a student, and nobody else's", async () => {
  const { server, key, erase, held } = await studentWithUnsentWork()
  const anothers = `queue/${key.slice(0, 17)}someone-else/entry`
  await keyValues.setItem(anothers, '{}')
  await erase()
  await server.goOnline()
  await expectText(/Your school has erased this account/)
  await waitFor(async () => expect(await held()).toEqual([]))
  expect(await keyValues.getItem(anothers)).toBe('{}')
})

test('work left by an account that was closed earlier is wiped once the student is erased', async () => {
  const { server, key, erase, held } = await studentWithUnsentWork()
  await change(server, server.student, { active: false })
  await server.goOnline()
  await expectText(/Your school has closed this account/)
  expect(await countUnsent(key)).toBe(1)
  await erase()
  await launchApp()
  await waitFor(async () => expect(await held()).toEqual([]))
})

test("a teacher's unsaved edits, left on a device, are wiped once the teacher is erased", async () => {
  const { server, key } = await teacherAtWork()
  await chooseServer(SERVER_URL)
  await documents.write(key, 'edits-class-new', '{}')
  await change(server, server.teacher, { active: false })
  await expectText(/Your school has closed this account/)
  expect(await documents.names(key)).toContain('edits-class-new')
  // Their documents may be all that the device still has of them.
  await keyValues.multiRemove((await keyValues.getAllKeys()).filter((name) => name.includes(key)))
  const { id, displayName: confirm } = server.teacher
  await act(() => server.admin.post(`/users/${id}/erase`, { confirm }))
  await launchApp()
  await waitFor(async () => expect(await documents.names(key)).toEqual([]))
})

test('someone whose address was corrected signs in again with the new one', async () => {
  const server = await startStandIn()
  const { key } = await renderApp(server.student)
  await change(server, server.student, { email: 'corrected@example.org' })
  await expectText(/Sign in again to send your work/)
  await press('Sign in')
  await signInThroughScreens(server, { email: 'corrected@example.org' })

  await waitFor(() =>
    expect(useDevice.getState().accounts).toMatchObject([
      { key, needsSignIn: false, user: { email: 'corrected@example.org' } },
    ]),
  )
})

test('a server with no mail says so, and takes a code from an administrator', async () => {
  const server = await startStandIn({ settings: { publicUrl: SERVER_URL } })
  await chooseServer(SERVER_URL)
  await launchApp()
  await expectText('This server sends no e-mail. Ask your administrator for a code.')
  expect(screen.queryByRole('button', { name: 'Send code' })).toBeNull()

  await typeInto('E-mail address', server.student.email)
  await press('I already have a code')
  await expectText('Enter your code')
  await enterCode((await server.admin.post(`/users/${server.student.id}/sign-in-codes`)).code)
  await screen.findByRole('tab', { name: 'Home' })
})
