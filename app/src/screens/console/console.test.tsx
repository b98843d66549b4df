import { Picker } from '@react-native-picker/picker'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import { noConnection, renderApp, startStandIn } from '../../testing'
import { press, typeInto } from '../../testing/user'
// Compiled here, and not while a test waits for the screen.
import './screens'
import { nameSome } from './words'

test('a new person is kept through a refusal and a lost connection, then enrolled', async () => {
  const { admin, teacher, group, meddle } = await startStandIn()
  await renderApp(admin)
  await screen.findByRole('button', { name: 'Export roster' })
  await press('Add person')
  await typeInto('Name', 'João Conceição')
  await typeInto('E-mail', teacher.email)
  await press('Save')
  await screen.findByText('This e-mail address already has an account.')
  await typeInto('E-mail', 'joao@x.org')
  meddle((request, forward) =>
    request.method === 'post' ? noConnection(request, forward) : forward(),
  )
  await press('Save')
  await waitFor(() => expect(screen.queryByText(/already has an account/)).not.toBeOnTheScreen())
  await screen.findAllByText('You are offline.')
  meddle()
  await press('Close')
  await press('Stay')
  await press('Save')

  await press('Enrol in groups')
  await press(new RegExp(group.name), 'checkbox')
  await screen.findByRole('button', { name: `Remove João Conceição from ${group.name}` })
  expect((await admin.get(`/users?groupId=${group.id}&q=joao`)).items).toMatchObject([
    { displayName: 'João Conceição', email: 'joao@x.org', role: 'student' },
  ])
})

test('an import’s preview counts a name that repeats', () => {
  expect(nameSome(['6A', '6B', '6A'])).toBe('6A (×2), 6B')
})

test("an edit leaves another administrator's change to the other fields standing", async () => {
  const { admin, group } = await startStandIn()
  await renderApp(admin, 'RosterGroup', { groupId: group.id })
  await press('Edit group')
  await typeInto('Name', '6 Blue')
  await admin.patch(`/groups/${group.id}`, { gradeLevel: 'Year 7' })
  await press('Save')

  await screen.findByRole('heading', { name: '6 Blue' })
  expect(await admin.get(`/groups/${group.id}`)).toMatchObject({
    name: '6 Blue',
    gradeLevel: 'Year 7',
  })
})

test('the last administrator cannot step down, and another who does gets the tabs of a teacher', async () => {
  const { admin, teacher, network } = await startStandIn()
  await admin.patch(`/users/${admin.id}`, {
    schoolId: (await admin.get(`/users/${teacher.id}`)).schoolId,
  })
  await renderApp(admin, 'RosterUser', { userId: admin.id })
  await press('Edit person')
  await press('Teacher', 'radio')
  await press('Save')
  await screen.findByText(/last administrator/)

  await network.addUser('admin', 'Second')
  await press('Save')
  await screen.findByRole('heading', { name: 'Dashboard' })
  expect(screen.queryByRole('tab', { name: 'Console' })).toBeNull()
})

test("a file on the phone is previewed and imported, and the export is saved with Excel's mark", async () => {
  const { admin } = await startStandIn()
  const picked = new File(Paths.cache, 'term.csv')
  picked.create({ overwrite: true })
  picked.write('E-mail,Name,Role,School\nzoe@x.org,Zoë,student,North\nsam@x.org,Sam,cook,North')
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: picked.uri, name: 'term.csv' }] })
  const folder = new Directory(Paths.document, 'chosen')
  folder.create()
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder)
  await renderApp(admin)

  await screen.findByRole('button', { name: 'Export roster' })
  await press('Import roster')
  await press('Choose a file')
  await screen.findByText('Row 3 · Role')
  await screen.findByText(/^"cook": This is not a role/)
  expect((await admin.get('/users?q=zoe')).items).toEqual([])
  await press('Import 1 person')
  await press('Done')
  await screen.findByText('Student · North · zoe@x.org')

  await press('Export roster')
  await screen.findByText('The roster is saved as roster.csv.')
  const saved = Buffer.from(await new File(folder, 'roster.csv').bytes()).toString()
  expect(saved).toMatch(/^\ufeff.*Zoë/s)
})

test('the console needs a connection', async () => {
  const { admin, goOffline, goOnline } = await startStandIn()
  await renderApp(admin)
  await screen.findByText('Tess Teacher')

  await goOffline()
  await screen.findByText('You are offline.')
  expect(screen.queryByText('Tess Teacher')).toBeNull()

  await goOnline()
  await screen.findByText('Tess Teacher')
})

test('the preview names everyone whom a file deactivates, promotes or moves', async () => {
  const { admin, student, students } = await startStandIn({ students: 13 })
  const rows = students.slice(1).map(({ email }) => `${email},,,Suspended`)
  const picked = new File(Paths.cache, 'term.csv')
  picked.create({ overwrite: true })
  picked.write(['E-mail,Role,School,Status', `${student.email},teacher,North,`, ...rows].join('\n'))
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: picked.uri, name: 'term.csv' }] })
  await renderApp(admin, 'RosterImport')
  await press('Choose a file')

  await screen.findByText('Deactivated, so they cannot sign in: 12 people')
  screen.getByText('Role changed to teacher: 1 person')
  screen.getByText('Moved to North: 1 person')
  expect(screen.getAllByText(`Student 1 (${student.email}), leaves 7A`)).toHaveLength(2)
  expect(screen.queryByText(/Student 13 /)).toBeNull()
  await press('Show 2 more')
  await screen.findByText(/Student 13 /)
})

test("an edit that changes someone's school says first that they leave its groups", async () => {
  const { admin, student, network } = await startStandIn()
  const lakeside = await network.addSchool('Lakeside')
  await renderApp(admin, 'RosterUser', { userId: student.id })
  await press('Edit person')
  if (Platform.OS === 'ios') await press('School')
  // Android draws every picker of the page and the sheet at once, the sheet's last.
  const schoolPicker = () => screen.UNSAFE_getAllByType(Picker).at(-1)
  await waitFor(() => expect(schoolPicker().props.children).toHaveLength(3))
  fireEvent(schoolPicker(), 'valueChange', lakeside.id)
  await screen.findByText(/They leave their groups at Hillside School/)
  await press('Save')
  await screen.findByText('Saved.')
  expect((await admin.get(`/groups?userId=${student.id}`)).items).toEqual([])
})
