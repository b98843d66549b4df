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
import { NativeMicrophone } from '../../testing/nativeMicrophone'
import { expectText, press } from '../../testing/user'
import { SoundTrack } from '../../platform/soundTrack'
import { Broadcaster } from './Broadcaster'
import { StreamPlayer } from './StreamPlayer'

const mockCamera = { granted: true, props: undefined, recordings: [], asked: [] }
jest.mock('expo-camera', () => {
  const read = async () => ({
    granted: mockCamera.granted,
    status: mockCamera.granted ? 'granted' : 'denied',
  })
  const ask = (what) => () => (mockCamera.asked.push(what), read())
  class CameraView extends require('react').Component {
    recordAsync = (options) =>
      new Promise((resolve, reject) => mockCamera.recordings.push({ options, resolve, reject }))
    componentDidMount = () => this.props.onCameraReady()
    render = () => void (mockCamera.props = this.props)
  }
  const Camera = {
    ...{ getCameraPermissionsAsync: read, getMicrophonePermissionsAsync: read },
    ...{
      requestCameraPermissionsAsync: ask('camera'),
      requestMicrophonePermissionsAsync: ask('microphone'),
    },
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
  Object.assign(mockCamera, { granted: true, props: undefined, recordings: [], asked: [] })
  NativeMicrophone.made.length = 0
  mockPlayers.length = 0
})

async function setUp() {
  const server = await startStandIn()
  const { id } = await server.goLive(server.teacher, server.group, server.clock.now())
  return { ...server, id, clip: await server.phoneClip() }
}

const microphoneOn = () => NativeMicrophone.made.find(({ isStreaming }) => isStreaming)
const expectMicrophone = (on: boolean) => waitFor(() => expect(!!microphoneOn()).toBe(on))
/** Samples that are all different from their neighbours, so that one out of place shows. */
const samples = (seconds: number, rate = 16_000) =>
  Uint8Array.from({ length: seconds * rate * 2 }, (_, at) => at % 251)

/** The clips that the app posts from now on. */
function watchClips(meddle) {
  const sent = []
  meddle(async (request, forward) => {
    const reply = await forward()
    if (request.params?.takeId) {
      sent.push({ ...request.params, status: reply.status, bytes: Buffer.from(request.data) })
    }
    return reply
  })
  return sent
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
  expect(mockCamera.props).toMatchObject({ mode: 'video', facing: 'front', mute: true })

  meddle(noConnection)
  await finishRecording(clip)
  await screen.findByText(/Students are missing parts/)
  meddle()
  for (let count = 0; count < 4; count++) {
    // Filming takes its time. The server skips what a clip repeats of the one before.
    await act(() => new Promise((resolve) => setTimeout(resolve, 2000)))
    await expectMicrophone(true)
    microphoneOn().hear(samples(2))
    await finishRecording(clip)
  }
  await waitFor(async () =>
    expect((await student.get(`/live-sessions/${id}/stream`)).state).toBe('playing'),
  )
  expect(screen.queryByText(/Students are missing parts/)).toBeNull()

  await expectMicrophone(true)
  await press('Turn microphone off')
  await expectMicrophone(false)
  await nextRecording()
  await press('Switch camera')
  await nextRecording()
  expect(mockCamera.props).toMatchObject({ facing: 'back' })
  expect(microphoneOn()).toBeUndefined()
})

test('every sample of the microphone goes with a silent clip, and it is started again if it falls silent', async () => {
  const { teacher, id, clip, meddle } = await setUp()
  await renderAs(teacher as never, <Broadcaster sessionId={id} startedHere />)
  const sent = watchClips(meddle)
  const spoken = samples(4.5)
  for (const [index, part] of [spoken.subarray(0, 73_600), spoken.subarray(73_600)].entries()) {
    await expectMicrophone(true)
    microphoneOn().hear(part)
    await finishRecording(clip)
    await waitFor(() => expect(sent).toHaveLength(index + 1))
  }
  expect(microphoneOn().options).toEqual({ sampleRate: 16_000, channels: 1, encoding: 'int16' })
  expect(sent.map(({ status }) => status)).toEqual([204, 204])
  const sounds = sent.map(({ bytes, soundBytes }) => bytes.subarray(-soundBytes).subarray(44))
  expect(Buffer.concat(sounds).equals(spoken)).toBe(true)

  microphoneOn().stop()
  await expectMicrophone(true)
  act(() => (AppState.addEventListener as jest.Mock).mock.lastCall[1]('background'))
  expect(microphoneOn()).toBeUndefined()
})

async function planFloor() {
  const server = await setUp()
  const host = await server.sockets.join(server.teacher, server.id)
  await renderApp(server.student as never, 'LiveRoom', { sessionId: server.id })
  await screen.findByText('People (2)')
  await press('Raise hand')
  await screen.findByRole('button', { name: 'Lower hand' })
  host.send({ type: 'floor', userId: server.student.id })
  await expectText('It is your turn to speak.')
  const floor = () => host.events.findLast(({ type }) => type === 'state').floor
  return { ...server, host, floor }
}

test('a student is asked for the microphone only on their own tap, and is heard until Mute all', async () => {
  const { teacher, id, host, meddle } = await planFloor()
  expect([mockCamera.asked, NativeMicrophone.made]).toEqual([[], []])
  const sent = watchClips(meddle)
  await press('Turn microphone on')
  await expectMicrophone(true)
  expect(mockCamera.asked).toEqual(['microphone'])
  // Android gives another rate where the phone lacks the one asked for.
  microphoneOn().hear(samples(1, 44_100), 44_100)
  await waitFor(() => expect(sent).toMatchObject([{ status: 204 }]))
  expect(sent[0].bytes.readUInt32LE(24)).toBe(44_100)
  await waitFor(async () => {
    const { url } = await teacher.get(`/live-sessions/${id}/voice`)
    expect(url).not.toBeNull()
  })
  host.send({ type: 'mute_all' })
  await expectMicrophone(false)
})

test('a student who refuses the microphone is listen-only, and gives the floor back', async () => {
  const { floor } = await planFloor()
  mockCamera.granted = false
  await press('Turn microphone on')
  await expectText(/^Listen-only/)
  await waitFor(() => expect(floor()).toBeUndefined())
  expect(NativeMicrophone.made).toEqual([])
})

test('while a student speaks, the teacher’s phone plays their voice and rests its microphone', async () => {
  const { app, teacher, student, id, sockets, clip, clipRequest } = await setUp()
  const pupil = await sockets.join(student, id)
  pupil.send({ type: 'raise_hand' })
  await renderApp(teacher as never, 'LiveRoom', { sessionId: id })
  await press('Turn camera on')
  await press('Turn microphone on')
  await expectMicrophone(true)
  await press('People (2) · 1 raised', 'tab')
  await press(/^Let .* speak$/)
  await expectMicrophone(false)

  const request = clipRequest(student, id, { takeId: 'phone', capturedAt: 0 }, 'voice')
  await app.inject({ ...request, payload: clip })
  await waitFor(() => expect(mockPlayers[0]?.play).toHaveBeenCalled())
  const [{ uri }] = mockPlayers[0].replaceAsync.mock.lastCall
  expect((await app.inject(uri.slice(SERVER_URL.length))).body).toContain('#EXTM3U')
  await press('Take it back')
  await expectMicrophone(true)
})

test('after a reload, neither the camera nor the microphone comes on without its own tap', async () => {
  const { teacher, group, clock } = await startStandIn()
  const times = { startAt: clock.in(60_000), durationMin: 30 }
  const { id: sessionId } = await teacher.post('/live-sessions', { groupId: group.id, ...times })
  await renderApp(teacher as never, 'LiveRoom', { sessionId })
  await press('Start class')
  await nextRecording()
  await expectMicrophone(true)
  await press('Turn microphone off')

  await launchApp()
  mockCamera.props = undefined
  await navigate('LiveRoom', { sessionId })
  await screen.findByText('People (1)')
  expect(mockCamera.props).toBeUndefined()
  await press('Turn camera on')
  await nextRecording()
  expect(microphoneOn()).toBeUndefined()
  await expectText('Your microphone is off.')
  await press('Turn microphone on')
  await expectMicrophone(true)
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

test('nor does a class that is taken back elsewhere turn on the camera that started it', async () => {
  const { admin, teacher, group, clock } = await startStandIn()
  const times = { startAt: clock.in(60_000), durationMin: 30 }
  const { id: sessionId } = await teacher.post('/live-sessions', { groupId: group.id, ...times })
  await renderApp(teacher as never, 'LiveRoom', { sessionId })
  await screen.findByText('People (1)')
  await press('Start class')
  await waitFor(() => expect(screen.getByRole('button', { name: 'End class' })).not.toBeBusy())
  await nextRecording()
  await admin.post(`/live-sessions/${sessionId}/take-over`)
  await screen.findByRole('button', { name: 'Take over this class' })
  mockCamera.props = undefined
  await teacher.post(`/live-sessions/${sessionId}/take-over`)
  await expectText('Your camera and microphone are off.')
  expect([mockCamera.props, microphoneOn()]).toEqual([undefined, undefined])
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

test('sound is timed by its samples, however unevenly they arrive', () => {
  const track = new SoundTrack()
  const startOf = (arrivals: number[]) => {
    for (const now of arrivals) track.add(samples(0.1), 16_000, now)
    return track.take()?.capturedAt
  }
  expect([startOf([1100, 1290]), startOf([1295, 1700]), startOf([])]).toEqual([
    1000,
    1200,
    undefined,
  ])
  track.restart()
  expect(startOf([5100])).toBe(5000)
})
