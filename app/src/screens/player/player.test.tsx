import { act, cleanupAsync, screen, waitFor } from '@testing-library/react-native'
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
  await screen.findByText('Block 1 of 4')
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
  await screen.findByText('Block 1 of 4')
  await play(0, 50)
  await play(0, 50)
  await play(98, 100)
  await play(50, 60)
  expect(screen.getByText('Watch the video to complete this block.')).toBeVisible()

  await launchApp()
  await open()
  await screen.findByText('Block 1 of 4')
  expect(mockVideo.mock.lastCall[0].startAt).toBe(60)
  await play(60, 88)
  await expectText('Completed.')
})

test('a class reopens where the student stopped, and its summary leads to what is left', async () => {
  const { server, open } = await setUp()
  await renderApp(server.student)
  await open()
  await press('Next')
  await screen.findByLabelText('Blocks completed')
  await waitFor(() =>
    expect(screen.getByLabelText('Blocks completed')).toHaveProp('aria-valuenow', 1),
  )
  await launchApp()
  await open()
  await screen.findByText('Block 2 of 2')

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
  await expectText('Block 2 of 2')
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
  await screen.findByText('Block 2 of 2')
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
  await expectText('Block 2 of 2')
})

test('a student returns to the block that they were working on, after it is moved', async () => {
  const { server, lesson, open } = await setUp({ media: true })
  const { key } = await renderApp(server.student)
  await open()
  await screen.findByText('Block 1 of 4')
  await play(0, 30)
  const [video, text, ...others] = lesson.blocks
  await server.teacher.patch(`/classes/${lesson.id}`, { blocks: [text, video, ...others] })
  await cleanupAsync()
  await documents.remove(key, 'queries')

  await launchApp()
  await open()
  await screen.findByText(/^Block . of 4/)
  expect(screen.getByText('Block 2 of 4')).toBeVisible()
})
