import { fireEvent, screen, within } from '@testing-library/react-native'
import { launchApp, renderApp, startStandIn } from '../../testing'
import { untilSaved } from '../../testing/savedReplies'
import { expectText } from '../../testing/user'
import { colors } from '../../theme'

const DAY = 24 * 60 * 60_000

test('a student with no work reads "Nothing pending."', async () => {
  const server = await startStandIn()
  await renderApp(server.student)
  await expectText('Nothing pending.')
})

test('work is listed by due date, late work in red and remedial work apart, also offline', async () => {
  const server = await startStandIn()
  const { teacher, group, student } = server
  await server.publishClass(teacher, [group], { title: 'Undated' })
  await server.publishClass(teacher, [group], { title: 'Late', dueAt: server.clock.in(DAY) })
  await server.publishTest(teacher, [group], { title: 'Missed', dueAt: server.clock.in(2 * DAY) })
  const extra = await server.publishClass(teacher, [], { title: 'Extra' })
  const remedial = { itemType: 'class', itemId: extra.id, topic: 'fractions' }
  await teacher.post('/assignments/remedial', { ...remedial, studentIds: [student.id] })
  server.clock.advance(3 * DAY)

  const { key } = await renderApp(student)
  await untilSaved(key, 'home', 'Undated')
  await server.goOffline()
  await launchApp()

  await screen.findByLabelText('To do')
  const todo = within(screen.getByLabelText('To do'))
  expect(
    todo.getAllByText(/^(Undated|Late|Missed|Extra)$/).map(({ props }) => props.children),
  ).toEqual(['Late', 'Missed', 'Undated'])
  expect(todo.getByText(/^Overdue by \d days?$/)).toHaveStyle({ color: colors.bad })
  expect(todo.getByText('Closed')).toHaveStyle({ color: colors.bad })
  const recommended = within(screen.getByLabelText('Recommended for you'))
  expect(recommended.getByText('More practice on fractions')).toBeVisible()
})

test('Done counts all finished work, and shows what is older than Home on request', async () => {
  const server = await startStandIn()
  const { teacher, group, student } = server
  for (let number = 1; number <= 12; number++) {
    const { id, blocks } = await server.publishClass(teacher, [group], {
      title: `Lesson ${number}`,
    })
    await student.post('/progress', { classId: id, completedBlockIds: blocks.map((b) => b.id) })
    server.clock.advance(1000)
  }
  await renderApp(student)

  await screen.findByText('Done (12)')
  fireEvent.press(screen.getByText('Done (12)'))
  expect(screen.getAllByText(/^Lesson/)).toHaveLength(10)
  fireEvent.press(screen.getByText('Show older work'))

  await expectText('Lesson 1')
  expect(screen.getAllByText(/^Lesson/)).toHaveLength(12)
})
