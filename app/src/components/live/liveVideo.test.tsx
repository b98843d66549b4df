import { randomUUID } from 'node:crypto'
import { NO_ENCODER_MESSAGE, t } from '@hybrid-school/core'
import { act, cleanupAsync, screen, waitFor } from '@testing-library/react-native'
import { File, Paths } from 'expo-file-system'
import { AppState, Modal } from 'react-native'
import {
  launchApp,
  navigate,
  noConnection,
  renderApp,
  renderAs,
  SERVER_URL,
  startStandIn,
} from '../../testing'
import { expectText, press } from '../../testing/user'
import { Broadcaster } from './Broadcaster'
import { StreamPlayer } from './StreamPlayer'

const mockCamera = { granted: true, props: undefined, recordings: [], stopRecording: jest.fn() }
jest.mock('expo-camera', () => {
  const ask = async () => ({ granted: mockCamera.granted })
  class CameraView extends require('react').Component {
    recordAsync = (options) =>
      new Promise((resolve, reject) => mockCamera.recordings.push({ options, resolve, reject }))
    stopRecording = mockCamera.stopRecording
    componentDidMount = () => this.props.onCameraReady()
    render = () => void (mockCamera.props = this.props)
  }
  const Camera = {
    ...{ getCameraPermissionsAsync: ask, getMicrophonePermissionsAsync: ask },
    ...{ requestCameraPermissionsAsync: ask, requestMicrophonePermissionsAsync: ask },
  }
  return { ...jest.requireActual('expo-camera'), Camera, CameraView }
})

const mockPlayers = []
const mockNativeFullScreen = jest.fn()
jest.mock('expo-video', () => ({
  VideoView: class extends require('react').Component {
    enterFullscreen = mockNativeFullScreen
    render = () => null
  },
  useVideoPlayer: (_source, setup) =>
    require('react').useState(() => {
      let position = 0
      const player = {
        ...require('../../testing/videoDefaults').nativePlayerDefaults(),
        status: 'readyToPlay',
        bufferedPosition: 0,
        play: jest.fn(),
        get currentTime() {
          return (position += 0.25)
        },
      }
      setup?.(player)
      mockPlayers.push(Object.assign(player, { replaceAsync: jest.fn(async () => undefined) }))
      return player
    })[0],
}))

beforeEach(() => {
  Object.assign(mockCamera, { granted: true, props: undefined, recordings: [] })
  mockPlayers.length = 0
})

async function setUp() {
  const server = await startStandIn()
  const { id } = await server.goLive(server.teacher, server.group, server.clock.now())
  return { ...server, id, clip: await server.phoneClip() }
}

async function nextRecording() {
  await waitFor(() => expect(mockCamera.recordings).toHaveLength(1))
  return mockCamera.recordings.pop()
}

async function finishRecording(clip: Uint8Array) {
  const file = new File(Paths.cache, `${randomUUID()}.mp4`)
  file.create()
  file.write(new Uint8Array(clip))
  const { options, resolve } = await nextRecording()
  expect(options).toEqual({ maxDuration: 2, codec: 'avc1' })
  resolve({ uri: file.uri })
  await waitFor(() => expect(file.exists).toBe(false))
}

test("a phone's clips become a stream, through a failed recording and a lost connection", async () => {
  const { teacher, student, id, clip, meddle } = await setUp()
  await renderAs(teacher as never, <Broadcaster sessionId={id} startedHere />)
  ;(await nextRecording()).reject(new Error('Interrupted'))
  expect(mockCamera.props).toMatchObject({ mode: 'video', facing: 'front', mute: false })

  meddle(noConnection)
  await finishRecording(clip)
  await screen.findByText(/Students are missing parts/)
  meddle()
  for (let count = 0; count < 4; count++) await finishRecording(clip)
  await waitFor(async () =>
    expect((await student.get(`/live-sessions/${id}/stream`)).state).toBe('playing'),
  )
  expect(screen.queryByText(/Students are missing parts/)).toBeNull()

  mockCamera.stopRecording.mockClear()
  await press('Turn microphone off')
  await waitFor(() => expect(mockCamera.stopRecording).toHaveBeenCalledTimes(1))
  await nextRecording()
  await press('Switch camera')
  await nextRecording()
  expect(mockCamera.props).toMatchObject({ facing: 'back', mute: true })
})

test('after a reload, neither the camera nor the microphone comes on without its own tap', async () => {
  const { teacher, group, clock } = await startStandIn()
  const times = { startAt: clock.in(60_000), durationMin: 30 }
  const { id: sessionId } = await teacher.post('/live-sessions', { groupId: group.id, ...times })
  await renderApp(teacher as never, 'LiveRoom', { sessionId })
  await press('Start class')
  await nextRecording()
  expect(mockCamera.props.mute).toBe(false)
  await press('Turn microphone off')

  await launchApp()
  mockCamera.props = undefined
  await navigate('LiveRoom', { sessionId })
  await screen.findByText('People (1)')
  expect(mockCamera.props).toBeUndefined()
  await press('Turn camera on')
  await nextRecording()
  expect(mockCamera.props.mute).toBe(true)
  await expectText('Your microphone is off.')
  await press('Turn microphone on')
  await waitFor(() => expect(mockCamera.props.mute).toBe(false))
})

test('a class started on one device does not turn on the camera of another', async () => {
  const { teacher, group, clock } = await startStandIn()
  const times = { startAt: clock.in(60_000), durationMin: 30 }
  const { id: sessionId } = await teacher.post('/live-sessions', { groupId: group.id, ...times })
  await renderApp(teacher as never, 'LiveRoom', { sessionId })
  await screen.findByText('People (1)')
  await teacher.patch(`/live-sessions/${sessionId}`, { state: 'live' })
  await screen.findByRole('button', { name: 'End class' })
  expect(screen.getByText('Your camera and microphone are off.')).toBeVisible()
  expect(mockCamera.props).toBeUndefined()
})

test('a teacher who refused the camera is told, and can try again', async () => {
  const { teacher, id } = await setUp()
  mockCamera.granted = false
  await renderAs(teacher as never, <Broadcaster sessionId={id} startedHere />)
  await screen.findByText(/Allow the camera and microphone/)
  expect(mockCamera.recordings).toEqual([])
  mockCamera.granted = true
  await press('Try again')
  await nextRecording()
})

test('a student waits for the stream, and gets it again after an error or a spell in another app', async () => {
  const { app, clock, teacher, student, id, clip, clipRequest } = await setUp()
  await renderAs(student as never, <StreamPlayer sessionId={id} />)
  await screen.findByText(/Waiting for the teacher’s video/)
  const takeId = randomUUID()
  for (const capturedAt of [0, 2000]) {
    await app.inject({ ...clipRequest(teacher, id, { takeId, capturedAt }), payload: clip })
  }
  async function playing(number: number) {
    await waitFor(() => expect(mockPlayers[number]?.play).toHaveBeenCalled())
    const [{ uri, contentType }] = mockPlayers[number].replaceAsync.mock.lastCall
    expect(contentType).toBe('hls')
    expect((await app.inject(uri.slice(SERVER_URL.length))).body).toContain('#EXTM3U')
    return uri
  }
  const firstLink = await playing(0)
  await screen.findByRole('button', { name: 'Full screen' })

  clock.advance(1)
  mockPlayers[0].status = 'error'
  expect(await playing(1)).not.toBe(firstLink)

  const [, onChange] = (AppState.addEventListener as jest.Mock).mock.lastCall
  act(() => ['background', 'active'].forEach((state) => onChange(state)))
  await playing(2)
})

async function watchStream() {
  const { app, teacher, student, id, clip, clipRequest } = await setUp()
  const takeId = randomUUID()
  for (const capturedAt of [0, 2000]) {
    await app.inject({ ...clipRequest(teacher, id, { takeId, capturedAt }), payload: clip })
  }
  await renderAs(student as never, <StreamPlayer sessionId={id} />)
  await screen.findByRole('button', { name: 'Full screen' })
}

test("catching up with the class keeps the pitch of the teacher's voice", async () => {
  await watchStream()
  expect(mockPlayers[0].preservesPitch).toBe(true)
})

test('in full screen the app goes on running, and gets a broken stream again', async () => {
  await watchStream()
  await press('Full screen')
  // On Android that starts another Activity, which stops the app's timers: see `VideoView.kt`.
  expect(mockNativeFullScreen).not.toHaveBeenCalled()
  await screen.findByRole('button', { name: 'Leave full screen' })

  const count = mockPlayers.length
  mockPlayers.at(-1).status = 'error'
  await waitFor(() => expect(mockPlayers[count]?.play).toHaveBeenCalled())
  expect(screen.getByRole('button', { name: 'Leave full screen' })).toBeVisible()
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose())
  await screen.findByRole('button', { name: 'Full screen' })
})

test('both sides are told when the server has no ffmpeg', async () => {
  const { teacher, student, id, meddle } = await setUp()
  meddle(async (request, forward) => {
    const reply = await forward()
    if (!request.url?.endsWith('/stream')) return reply
    return { ...reply, data: { state: 'noEncoder', url: null } }
  })
  await renderAs(student as never, <StreamPlayer sessionId={id} />)
  await screen.findByText(t(NO_ENCODER_MESSAGE))
  await cleanupAsync()
  await renderAs(teacher as never, <Broadcaster sessionId={id} startedHere />)
  await screen.findByText(t(NO_ENCODER_MESSAGE))
})
