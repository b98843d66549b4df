import { screen } from '@testing-library/react-native'
import { renderApp, startStandIn } from '../../testing'
import { chooseDate } from '../../testing/chooseDate'
import { expectText, press, typeInto } from '../../testing/user'
// Compiled here, and not while a test waits for the screen.
import '../dashboard/GroupWorkScreen'
import './EditorScreens'

const LAST_YEAR = '2020-03-01T09:30:00.000Z'

/** The students start only once the editor is open, so an old figure would be "nobody". */
async function editTestBeingSat() {
  const standIn = await startStandIn({ students: 3 })
  const { teacher, students, group, publishTest } = standIn
  const { id } = await publishTest(teacher, [group])
  await renderApp(teacher, 'TestEditor', { testId: id })
  await screen.findByLabelText('Title')
  const [first, second, third] = students
  for (const student of [first, second]) await student.post('/attempts', { testId: id })
  await third.get(`/tests/${id}`)
  const who = `2 students are sitting it now: ${first.displayName}, ${second.displayName}. 1 more has it on a device, and may be working offline.`
  return { ...standIn, who: new RegExp(who), stored: () => teacher.get(`/tests/${id}`) }
}

test('a due date in the past is saved only after a question that says who is sitting the test', async () => {
  const { who, stored } = await editTestBeingSat()
  await chooseDate('Due date', LAST_YEAR)

  await press('Save changes')
  await expectText('This due date has passed')
  await expectText(who)
  await press('Cancel')
  expect(await stored()).toMatchObject({ dueAt: null, status: 'published' })

  await press('Save changes')
  await press('Save this date')
  await screen.findByText('Saved.')
  expect(await stored()).toMatchObject({ dueAt: LAST_YEAR, status: 'closed' })
})

test('so is one that another teacher of the group gives it in "Work by group"', async () => {
  const { network, teacher, student, publishTest } = await startStandIn()
  const colleague = await network.addUser('teacher', 'Colin')
  const group = await network.addGroup('Both', [teacher, colleague, student])
  const { id, title } = await publishTest(teacher, [group])
  await student.post('/attempts', { testId: id })
  await renderApp(colleague, 'GroupWork', { groupId: group.id })
  await press(new RegExp(title))
  await press(/Move the due date/)
  await chooseDate('Due date', LAST_YEAR)

  await press('Save')
  await expectText(new RegExp(`1 student is sitting it now: ${student.displayName}`))
  await press('Cancel')
  expect(await teacher.get(`/tests/${id}`)).toMatchObject({ dueAt: null })

  await press('Save')
  await press('Save this date')
  await screen.findByText('Saved.')
  expect(await teacher.get(`/tests/${id}`)).toMatchObject({ dueAt: LAST_YEAR })
})

test('a test that is already overdue is saved without a question', async () => {
  const { teacher, group, publishTest } = await startStandIn()
  const { id } = await publishTest(teacher, [group], { dueAt: LAST_YEAR })
  await renderApp(teacher, 'TestEditor', { testId: id })
  await typeInto('Title', 'Renamed')

  await press('Save changes')

  await screen.findByText('Saved.')
  expect((await teacher.get(`/tests/${id}`)).title).toBe('Renamed')
})

test.each([
  ['Delete test', 'Delete', 'Archived, because it has reached students’ devices.', 'archived'],
  ['Close test', 'Close now', 'The test is closed.', 'closed'],
])('"%s" first says who is sitting it', async (action, confirmation, done, status) => {
  const { who, stored } = await editTestBeingSat()

  await press('More actions')
  await press(action)
  await expectText(who)
  expect((await stored()).status).toBe('published')

  await press(confirmation)
  await screen.findByText(done)
  expect((await stored()).status).toBe(status)
})

test('a test is not deleted while the figures cannot be fetched', async () => {
  const { goOffline } = await editTestBeingSat()
  await press('More actions')
  await goOffline()

  await press('Delete test')

  await expectText('You are offline.')
  expect(screen.queryByText('Delete this test?')).toBeNull()
})

test('unticking a group first says who is sitting the test', async () => {
  const { who, stored, group } = await editTestBeingSat()
  await press('7A', 'checkbox')

  await press('Save changes')
  await expectText(who)
  expect((await stored()).groupIds).toEqual([group.id])

  await press('Take it away')
  await screen.findByText('Saved.')
  expect((await stored()).groupIds).toEqual([])
})

test.each([
  ['an administrator', 'Publish to other groups too?', 1],
  ['its owner', 'Publish to no group?', 0],
])(
  'publishing a draft tells the truth of an unseen group that %s chose',
  async (chooser, title, groups) => {
    const { network, admin, teacher, textBlock } = await startStandIn()
    const club = await network.addGroup('Club', [teacher])
    const { id } = await teacher.post('/classes', {
      title: 'Angles',
      blocks: [textBlock('<p>Look.</p>')],
    })
    await (chooser === 'its owner' ? teacher : admin).patch(`/classes/${id}`, {
      groupIds: [club.id],
    })
    await admin.patch(`/groups/${club.id}`, { teacherIds: [] })
    await renderApp(teacher, 'ClassEditor', { classId: id })

    await press('Publish')
    await expectText(title)
    expect((await teacher.get(`/classes/${id}`)).status).toBe('draft')

    await press('Publish anyway')
    await screen.findByText(/^Published\./)
    expect((await teacher.get(`/classes/${id}`)).groupIds).toHaveLength(groups)
  },
)

test('deleting a class, or unticking its group, first says who is part-way through', async () => {
  const { teacher, student, group, publishClass } = await startStandIn()
  const { id, blocks } = await publishClass(teacher, [group])
  await student.post('/progress', { classId: id, completedBlockIds: [blocks[0].id] })
  await renderApp(teacher, 'ClassEditor', { classId: id })
  const who = new RegExp(`1 student is part-way through it: ${student.displayName}.`)

  await press('7A', 'checkbox')
  await press('Save changes')
  await expectText(who)
  await press('Cancel')

  await press('More actions')
  await press('Delete class')
  await expectText('Delete this class?')
  await expectText(who)
})

test.each([
  ['A small fix', 100],
  ['A new question', 0],
])('a reworded question that a student has answered is "%s"', async (meaning, percent) => {
  const { teacher, student, group, publishClass, singleChoice, questionBlock } =
    await startStandIn()
  const question = singleChoice('Capital of Spain?', ['Seville', 'Madrid'], 1)
  const { id, blocks } = await publishClass(teacher, [group], {
    questions: [question],
    blocks: [questionBlock(question)],
  })
  await student.post('/progress', { classId: id, completedBlockIds: [blocks[0].id] })
  await renderApp(teacher, 'ClassEditor', { classId: id })
  await press(/Capital of Spain/)
  await typeInto('Question', 'The capital of Spain?')

  await press('Save changes')
  await expectText('1 student has this class already.')
  await press(meaning)
  await screen.findByText('Saved.')
  expect((await student.get('/progress')).items).toMatchObject([{ percent }])
})
