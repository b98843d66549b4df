import { act, cleanupAsync, screen, waitFor } from '@testing-library/react-native'
import { deviceEngine } from '../../offline/engine/deviceEngine'
import { documents } from '../../platform/documents'
import { foreignPage, launchApp, navigate, renderApp, startStandIn } from '../../testing'
import { expectText, press } from '../../testing/user'

// The player and the file opener have tests of their own. Here they only report.
const mockVideo = jest.fn().mockReturnValue(null)
const mockFile = jest.fn().mockReturnValue(null)
jest.mock('../../components/media/VideoBlock', () => ({
  VideoBlock: (props: object) => mockVideo(props),
}))
jest.mock('../../components/media/FileBlock', () => ({
  FileBlock: (props: object) => mockFile(props),
}))

const play = (from: number, to: number) =>
  act(async () => mockVideo.mock.lastCall[0].onPlayback({ from, to, duration: 100 }))

async function setUp({ media = false } = {}) {
  const server = await startStandIn()
  const question = server.singleChoice('Which equals 3/4?', ['4/5', '6/8'], 1)
  const blocks: object[] = [server.textBlock('<p>Same amount.</p>'), server.questionBlock(question)]
  if (media) {
    const { app, teacher, upload } = server
    blocks.unshift(server.videoBlock(await upload(app, teacher, await server.makeVideo())))
    blocks.push(server.fileBlock(await upload(app, teacher, server.noise(100), server.AS_PDF)))
  }
  const lesson = await server.publishClass(server.teacher, [server.group], {
    blocks,
    questions: [question],
  })
  const open = () => navigate('ClassPlayer', { classId: lesson.id })
  const progress = async () => (await server.student.get(`/progress?classId=${lesson.id}`)).items[0]
  return { server, lesson, open, progress }
}

test('video, text, question and file blocks finished offline all arrive: 100%', async () => {
  const { server, open, progress } = await setUp({ media: true })
  await renderApp(server.student)
  await open()
  await screen.findByText('Part 1 of 4')
  await server.goOffline()

  await play(0, 90)
  await press('Next')
  await press('Next')
  await press('4/5', 'radio')
  expect(screen.getByText('Not quite. The right answer is: 6/8')).toBeVisible()
  await press('Next')
  await act(async () => mockFile.mock.lastCall[0].onOpened())
  await press('Finish')
  await screen.findByText('100% done')
  expect(await progress()).toBeUndefined()

  await server.goOnline()
  await screen.findByText('Your teacher has your progress.')
  expect(await progress()).toMatchObject({ percent: 100, answers: [{ choice: [0] }] })
})

test('watching the first half twice, or jumping to the end, does not complete a video', async () => {
  const { server, open } = await setUp({ media: true })
  await renderApp(server.student)
  await open()
  await screen.findByText('Part 1 of 4')
  await play(0, 50)
  await play(0, 50)
  await play(98, 100)
  await play(50, 60)
  expect(screen.getByText('Watch the video to complete this part.')).toBeVisible()

  await launchApp()
  await open()
  await screen.findByText('Part 1 of 4')
  expect(mockVideo.mock.lastCall[0].startAt).toBe(60)
  await play(60, 88)
  await expectText('Completed.')
})

test('once progress is removed, Home shows it unasked, and a video must be watched again', async () => {
  const { server, open, progress } = await setUp({ media: true })
  await renderApp(server.student)
  await open()
  await screen.findByText('Part 1 of 4')
  await play(0, 95)
  await expectText('Completed.')
  await press('Go back')
  await act(() => deviceEngine.catchUp(0))
  await expectText('Class · 1 of 4 done')

  await server.teacher.delete(`/progress/${(await progress()).id}`)
  await server.goOffline()
  await server.goOnline()
  await waitFor(() => expect(screen.queryByText('Class · 1 of 4 done')).toBeNull())

  await open()
  await screen.findByText('Part 1 of 4')
  await play(0, 5)
  await act(() => deviceEngine.catchUp(0))
  expect(await progress()).toMatchObject({ percent: 0 })
  await play(5, 90)
  await expectText('Completed.')
})

test('a class reopens where the student stopped, and its summary leads to what is left', async () => {
  const { server, open } = await setUp()
  await renderApp(server.student)
  await open()
  await press('Next')
  await screen.findByLabelText('Parts completed')
  await waitFor(() =>
    expect(screen.getByLabelText('Parts completed')).toHaveProp('aria-valuenow', 1),
  )
  await launchApp()
  await open()
  await screen.findByText('Part 2 of 2')

  await press('Finish')
  await screen.findByText('50% done')
  await press(/Answer the question/)
  await press('6/8', 'radio')
  expect(screen.getByText("That's right.")).toBeVisible()
})

test('a fresh install shows the progress made elsewhere, and opens at the first block left', async () => {
  const { server, lesson, progress } = await setUp()
  await server.student.post('/progress', {
    classId: lesson.id,
    completedBlockIds: [lesson.blocks[0]!.id],
  })
  await renderApp(server.student)
  await press(/1 of 2 done/)
  await expectText('Part 2 of 2')
  expect((await progress()).percent).toBe(50)
})

test("a Wi-Fi sign-in page's 403 hides nothing; our own hides the class until it is assigned again", async () => {
  const { server, lesson, open } = await setUp()
  await renderApp(server.student)
  await open()
  await press('Next')
  await press('Go back')

  server.meddle(foreignPage(403))
  await open()
  await screen.findByText('Part 2 of 2')
  await press('Go back')
  await expectText('Class · 1 of 2 done')

  server.meddle()
  await server.teacher.patch(`/classes/${lesson.id}`, { groupIds: [] })
  await open()
  await screen.findByText('This is not available.')
  await press('Go back')
  await screen.findByText('Nothing pending.')

  await server.teacher.patch(`/classes/${lesson.id}`, { groupIds: [server.group.id] })
  await navigate('Tabs', { screen: 'Offline' })
  await screen.findByText('Received')
  await navigate('Tabs', { screen: 'Home' })
  await expectText('Class · 1 of 2 done')
})

test('a finished class to which the teacher adds a block opens at that block', async () => {
  const server = await startStandIn()
  const { teacher, student } = server
  const first = { type: 'text', html: '<p>Old</p>' }
  const { id, blocks } = await server.publishClass(teacher, [server.group], {
    blocks: [first],
    questions: [],
  })
  await renderApp(student, 'ClassPlayer', { classId: id })
  await press('Finish')
  await press('Close')
  await teacher.patch(`/classes/${id}`, { blocks: [...blocks, { ...first, html: '<p>New</p>' }] })

  await navigate('ClassPlayer', { classId: id })
  await expectText('Part 2 of 2')
})

test('a student returns to the block that they were working on, after it is moved', async () => {
  const { server, lesson, open } = await setUp({ media: true })
  const { key } = await renderApp(server.student)
  await open()
  await screen.findByText('Part 1 of 4')
  await play(0, 30)
  const [video, text, ...others] = lesson.blocks
  await server.teacher.patch(`/classes/${lesson.id}`, { blocks: [text, video, ...others] })
  await cleanupAsync()
  await documents.remove(key, 'queries')

  await launchApp()
  await open()
  await screen.findByText(/^Part . of 4/)
  expect(screen.getByText('Part 2 of 4')).toBeVisible()
})

describe('when the teacher edits the class', () => {
  async function answerOffline() {
    const set = await setUp()
    const { server, lesson, open } = set
    await renderApp(server.student)
    await open()
    await press('Next')
    await server.goOffline()
    await press('6/8', 'radio')
    await press('Go back')
    const edit = (fields: object) =>
      server.teacher.patch(`/classes/${lesson.id}`, {
        questions: [{ ...lesson.questions[0], ...fields }],
      })
    return { ...set, edit }
  }

  test('a choice made offline follows its option', async () => {
    const { server, open, edit, progress } = await answerOffline()
    await edit({ options: ['6/8', '4/5'], correct: [0] })
    await server.goOnline()
    await waitFor(async () => expect((await progress()).answers).toMatchObject([{ choice: [0] }]))
    await open()
    await waitFor(() => expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('6/8, right'))
    expect(screen.getByText("That's right.")).toBeVisible()
  })

  test('a rewritten question is to do, with the old answer beside the old wording', async () => {
    const { server, open, edit } = await answerOffline()
    await edit({ prompt: 'Which equals 1/2?', options: ['2/4', '2/3'], correct: [0] })
    await server.goOnline()
    await expectText('Class · 1 of 2 done')
    await open()
    await expectText('Your earlier answers')
    expect(screen.getByText('Which equals 3/4?')).toBeVisible()
    expect(screen.getByRole('radio', { name: '6/8, right' })).toBeChecked()
    await press('2/4', 'radio')
    await press('Finish')
    await expectText('100% done')
  })

  test('a reply stays beside the earlier essay, and not the new one', async () => {
    const server = await startStandIn()
    const { teacher, student } = server
    const question = server.essay('What is a half?', [])
    const { id: classId, revision } = await server.publishClass(teacher, [server.group], {
      blocks: [server.questionBlock(question)],
      questions: [question],
    })
    const answer = (revision: number, text: string) => {
      const answers = [{ questionId: question.id, text }]
      return student.post('/progress', { classId, revision, completedBlockIds: [], answers })
    }
    await answer(revision, 'I do not understand')
    const [seen] = (await teacher.get(`/marking/${classId}`)).essays
    const marks = [{ ...seen, replaces: [seen.mark], mark: { note: 'Cut it in two.' } }]
    await teacher.post(`/marking/${classId}`, { marks })
    const questions = [{ ...question, prompt: 'What is a third?' }]
    await answer((await teacher.patch(`/classes/${classId}`, { questions })).revision, 'One part')

    await renderApp(student, 'ClassPlayer', { classId })
    await expectText('Your earlier answers')
    await expectText('One part')
    await screen.findAllByText('Cut it in two.')
    const inOrder = screen.getAllByText(/^(Your earlier answers|Cut it in two.)$/)
    expect(inOrder).toHaveLength(2)
    expect(inOrder[1]).toHaveTextContent('Cut it in two.')
  })

  test('a copy that is behind counts as Home does', async () => {
    const { server, lesson, open } = await setUp()
    await renderApp(server.student)
    await open()
    await press('Next')
    await press('6/8', 'radio')
    await press('Go back')
    const blocks = [...lesson.blocks, server.textBlock('<p>New</p>')]
    await server.teacher.patch(`/classes/${lesson.id}`, { blocks })
    server.meddle((request, forward) =>
      request.url.startsWith('/classes') ? foreignPage(200)(request, forward) : forward(),
    )
    await launchApp()
    await expectText('Class · 2 of 3 done')

    await open()
    await press('Finish')
    await expectText('66.7% done')
    await expectText('Your teacher has changed this class. Connect to get 1 new part.')
  })
})

test('Next hands in an answer that was never checked', async () => {
  const server = await startStandIn()
  const question = server.multiChoice('Which are even?', ['2', '3', '4'], [0, 2])
  const { id } = await server.publishClass(server.teacher, [server.group], {
    questions: [question],
    blocks: [server.questionBlock(question)],
  })
  await renderApp(server.student, 'ClassPlayer', { classId: id })
  await press('4', 'checkbox')
  await press('Finish')
  await expectText('Your answer is handed in.')
  await expectText('Your teacher has your progress.')
  expect((await server.student.get('/progress')).items).toMatchObject([
    { percent: 100, answers: [{ choice: [2] }] },
  ])
})

test('a video asks its questions offline, and one that is put off comes after it', async () => {
  const server = await startStandIn()
  const { app, teacher, upload } = server
  const video = server.videoBlock(await upload(app, teacher, await server.makeVideo()))
  const questions = ['Early?', 'Late?'].map((prompt) =>
    server.singleChoice(prompt, ['Yes', 'No'], 0),
  )
  const pinned = questions.map((question, place) => ({
    ...server.questionBlock(question),
    pin: { blockId: 'film', atSeconds: 30 * (place + 1) },
  }))
  const { id } = await server.publishClass(teacher, [server.group], {
    questions,
    blocks: [{ ...video, id: 'film' }, ...pinned],
  })
  await renderApp(server.student, 'ClassPlayer', { classId: id })
  await expectText('Questions in this video: 0 of 2 answered.')
  await server.goOffline()
  const stop = () => mockVideo.mock.lastCall[0].stop

  await play(0, 30)
  await act(async () => stop().onReached())
  await expectText('Paused at 0:30 for a question.')
  await press('No', 'radio')
  await screen.findByRole('button', { name: 'Go on with the video' })
  expect(stop()).toMatchObject({ atSeconds: 30, holding: true })
  await press('Go on with the video')
  expect(stop()).toMatchObject({ atSeconds: 60, holding: false })
  await act(async () => stop().onReached())
  await press('Answer after the video')
  expect(stop()).toBeUndefined()
  await press('Next')
  await expectText('Late?')

  await server.goOnline()
  await waitFor(async () => {
    const { questions, videos } = await teacher.get(`/classes/${id}/analysis`)
    expect(questions).toMatchObject([{ answered: 1, correctShare: 0 }, { answered: 0 }])
    expect(videos[0].stretches[3]).toEqual({ fromSeconds: 30, played: 0, stoppedHere: 1 })
  })
})
