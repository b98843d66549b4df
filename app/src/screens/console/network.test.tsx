import { screen } from '@testing-library/react-native'
import { Phone } from '../../offline/testing/phone'
import { renderApp, startStandIn } from '../../testing'
import { press, typeInto } from '../../testing/user'
// Compiled here, and not while a test waits for the screen.
import '../recovery/RecoveredWorkScreen'
import './screens'

const onDevice = (options) =>
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue(options)

afterEach(() => onDevice({}).mockRestore())

test("the network takes the first administrator's language and time zone, which can be changed", async () => {
  const { admin } = await startStandIn()
  onDevice({ locale: 'pt-BR', timeZone: 'America/Recife' })
  await renderApp(admin)
  await press(/Português · America\/Recife/)
  await screen.findByText(/1\.200 is read as 1200/)
  await typeInto('Time zone', 'Recife')
  await press('Save')
  await screen.findByText('Give an IANA time zone, such as Europe/Lisbon.')
  await typeInto('Time zone', 'America/Manaus')
  await typeInto('Name', 'Rede Norte')
  await press('Save')

  await screen.findByRole('button', { name: /Português · America\/Manaus/ })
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

test('the Console warns of backups, counts what came back after a restore, and shows what was kept aside', async () => {
  const server = await startStandIn()
  const { admin, teacher, group, student } = server
  const questions = () => [server.singleChoice('Which is larger?', ['1/3', '1/2'], 1)]
  const older = await server.publishTest(teacher, [group], { questions: questions() })
  const restore = await server.backUpInMemory(server.services)
  const lost = await server.publishTest(teacher, [group], { title: 'Quiz', questions: questions() })
  const phone = await new Phone(server, student).launch()
  for (const { id, questions } of [older, lost]) {
    await phone.work.startTest(id)
    await phone.work.submitTest(id, [{ questionId: questions[0].id, choice: [1] }])
    await phone.idle()
  }
  await restore()
  await phone.goOnline()

  await renderApp(admin)
  await press(/No backup yet · 1 warning/)
  await screen.findByText('1 device has sent work back. 1 piece of work is in place again.')
  await press('See 1 piece kept aside')
  await press(/Quiz · Handed in .* Was marked 100\.0%/)
  await screen.findByText('Which is larger?')
  expect(screen.getByText('1/2')).toBeOnTheScreen()
})
