import { DAY_MS } from '@hybrid-school/core'
import { screen } from '@testing-library/react-native'
import { renderApp, startStandIn } from '../../testing'
import { press } from '../../testing/user'
// Compiled here, and not while a test waits for the screen.
import './screens'

test('deactivating a teacher asks who takes over', async () => {
  const { admin, teacher, group, network, publishTest } = await startStandIn()
  const { id } = await publishTest(teacher, [group])
  const successor = await network.addUser('teacher', 'Sam Successor')
  await renderApp(admin, 'RosterUser', { userId: teacher.id })
  await press('Deactivate person')
  await screen.findByText('1 class or test · 1 group')
  await press(/Sam Successor/, 'radio')
  await press('Hand over and deactivate')

  await screen.findByRole('button', { name: 'Reactivate person' })
  expect(await admin.get(`/tests/${id}`)).toMatchObject({ ownerId: successor.id })
  await screen.findByText(/1 student · 1 teacher/)
})

test("the year's end names its leavers first, and waits for the term to finish", async () => {
  const { admin, clock } = await startStandIn()
  const day = (days) => clock.in(days * DAY_MS).slice(0, 10)
  const term = await admin.post('/terms', { name: 'Summer', from: day(-9), to: day(9) })
  await renderApp(admin, 'Terms')
  await press('End the year')
  await screen.findByText('Goes up to 8A · 1 student')
  await press('7', 'checkbox')
  await press('Preview')
  await screen.findByText('1 student is deactivated')
  await screen.findByText('Student 1')
  await press('Schedule the year’s end')

  await screen.findByText('The year’s end is scheduled.')
  const { scheduled } = await admin.get(`/terms/${term.id}/year-end`)
  expect(scheduled.groups).toMatchObject([{ action: 'leave' }])

  await screen.findByText(/^This plan takes effect on the day after/)
  await press('Change or call off')
  await press('Call off')
  await press('Go back')
  await screen.findByRole('button', { name: 'End the year' })
})
