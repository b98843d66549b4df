import type { Class, Recording } from '@hybrid-school/core'
import type { Page } from '@playwright/test'
import { clipRequest, goLive, postClip, toneClip, tonesIn } from '../server/src/testing/liveVideo'
import {
  createSampleSchool,
  expect,
  expectAccessible,
  LAPTOP,
  SMALL_PHONE,
  STORING_APP,
  test,
  WITH_CAMERA,
} from './support'
import { openItem, press } from './support/student'

const TONES = { teacher: 440, speaker: 1000, heckler: 1700 }
const PATIENTLY = { timeout: 90_000 }

/** Gives a page's microphone a tone of its own, and its screen a slide. */
const equip = (page: Page, frequency: number) =>
  page.evaluate((frequency) => {
    const devices = navigator.mediaDevices
    const open = devices.getUserMedia.bind(devices)
    devices.getUserMedia = async (wanted) => {
      const audio = new AudioContext()
      const [tone, microphone] = [
        new OscillatorNode(audio, { frequency }),
        audio.createMediaStreamDestination(),
      ]
      tone.connect(new GainNode(audio, { gain: 0.2 })).connect(microphone)
      tone.start()
      const camera = wanted?.video ? (await open({ video: { width: 160 } })).getTracks() : []
      return new MediaStream([...camera, ...microphone.stream.getTracks()])
    }
    devices.getDisplayMedia = async () => {
      const slide = Object.assign(document.createElement('canvas'), { width: 1280, height: 720 })
      const pen = Object.assign(slide.getContext('2d')!, { font: '32px sans-serif' })
      setInterval(() => {
        Object.assign(pen, { fillStyle: 'white' }).fillRect(0, 0, 1280, 720)
        Object.assign(pen, { fillStyle: 'black' }).fillText(
          'A ratio compares two amounts.',
          80,
          200,
        )
      }, 200)
      return slide.captureStream()
    }
  }, frequency)

/** Whose tones come out of a page's players over a second. */
const heardOn = (page: Page) =>
  page.evaluate(async (tones) => {
    const audio = new AudioContext()
    const meter = new AnalyserNode(audio, { fftSize: 4096 })
    for (const player of document.querySelectorAll('video')) {
      if (player.muted || player.paused || player.readyState < 2) continue
      const output = (player as unknown as { captureStream(): MediaStream }).captureStream()
      audio.createMediaStreamSource(output).connect(meter)
    }
    const levels = new Float32Array(meter.frequencyBinCount)
    const heard = new Set<string>()
    for (let reading = 0; reading < 10; reading++) {
      await new Promise((resolve) => setTimeout(resolve, 100))
      meter.getFloatFrequencyData(levels)
      for (const [name, hertz] of Object.entries(tones)) {
        if (levels[Math.round((hertz * meter.fftSize) / audio.sampleRate)]! > -45) heard.add(name)
      }
    }
    await audio.close()
    return [...heard]
  }, TONES)

const expectToHear = (page: Page, ...names: string[]) =>
  expect.poll(() => heardOn(page), { ...PATIENTLY, intervals: [100] }).toEqual(names)

test.use(WITH_CAMERA)

test('a student speaks and answers, and one who was absent gets the lesson offline', async ({
  server,
  pageFor,
}) => {
  test.setTimeout(400_000)
  const school = await createSampleSchool(server, { students: ['Amara', 'Ben', 'Chidi'] })
  const { id, title } = await goLive(school.teacher, school.group)
  const [teacher, speaker, listener, heckle] = await Promise.all([
    pageFor(school.teacher, { viewport: LAPTOP }),
    pageFor(school.students[0]!, { viewport: SMALL_PHONE }),
    pageFor(school.students[1]!),
    toneClip(TONES.heckler, 2),
  ])
  await Promise.all([equip(teacher, TONES.teacher), equip(speaker, TONES.speaker)])
  await Promise.all([teacher, speaker, listener].map((page) => press(page, /^Join/)))
  await press(teacher, 'Record this class')
  await expect(listener.getByText('Recording', { exact: true })).toBeVisible()

  // The camera comes on late: each second of video slows three pages, and is encoded again at the end.
  await press(teacher, 'Ask a quick question')
  await teacher.getByRole('textbox', { name: 'Question' }).fill('Half of 8?')
  await teacher.getByRole('textbox', { name: 'Option A' }).fill('Four')
  await teacher.getByRole('textbox', { name: 'Option B' }).fill('Six')
  await teacher.getByRole('combobox', { name: 'Right answer' }).selectOption('Option A')
  await press(teacher, 'Ask the class')
  await listener.getByRole('radio', { name: 'Six' }).click()
  await press(listener, 'Send answer')
  await expect(teacher.getByText('1 answer', { exact: true })).toBeVisible()
  await press(teacher, 'Show result')
  await expect(listener.getByText('Right answer')).toBeVisible()
  await expectAccessible(listener)

  await press(speaker, 'Raise hand')
  await teacher.getByRole('tab', { name: /^People.*1 raised/ }).click()
  await press(teacher, 'Turn camera on')
  await press(teacher, 'Turn microphone on')
  await expectToHear(listener, 'teacher')
  await press(teacher, 'Let Amara speak')
  await press(speaker, 'Turn microphone on')
  for (const [kind, refusal] of [
    ['voice', 409],
    ['clips', 403],
  ] as const) {
    const request = clipRequest(school.students[1]!, id, { takeId: 'ben', capturedAt: 0 }, kind)
    expect(await postClip(server.url, request, heckle)).toBe(refusal)
  }
  await Promise.all([expectToHear(teacher, 'speaker'), expectToHear(listener, 'speaker')])
  expect(await heardOn(speaker)).toEqual([])
  await press(speaker, 'I have finished')
  await expect(teacher.getByText('Amara has the floor.')).toBeHidden()
  await speaker.close()

  await press(teacher, 'Share the screen')
  await expect(listener.getByLabel('The teacher’s video')).toHaveJSProperty('videoWidth', 1280, {
    timeout: 40_000,
  })
  await expectToHear(listener, 'teacher')
  await listener.close()

  // All that was recorded came before the kill.
  await teacher.goto('about:blank')
  await server.stop('SIGKILL')
  await server.start()
  await school.teacher.patch(`/live-sessions/${id}`, { state: 'ended' })
  await teacher.goto(`${server.url}/app/schedule`)
  await teacher.getByRole('region', { name: 'Past live classes' }).getByRole('button').click()
  await expect(teacher.getByText('Attendance: 2 of 3')).toBeVisible()
  await teacher.getByRole('button', { name: 'Publish to the absent (1)' }).click(PATIENTLY)
  await expect(teacher.getByText('It is published.')).toBeVisible()
  await expectAccessible(teacher)

  const { classId } = await school.teacher.get<Recording>(`/live-sessions/${id}/recording`)
  const { blocks } = await school.teacher.get<Class>(`/classes/${classId}`)
  const headers = { authorization: `Bearer ${school.teacher.token}` }
  const video = await (await fetch(server.url + blocks[0]!.mediaUrl, { headers })).arrayBuffer()
  expect(await tonesIn(new Uint8Array(video), Object.values(TONES))).toEqual([TONES.teacher])

  const absentee = await pageFor(school.students[2]!, STORING_APP)
  await expect(absentee.getByText('Downloaded').filter({ visible: true }).first()).toBeVisible()
  await absentee.evaluate(() => navigator.serviceWorker.ready)
  await server.stop()
  await openItem(absentee, title)
  await press(absentee, 'Play video')
  await absentee.locator('video').evaluate((player: HTMLVideoElement, seconds) => {
    player.currentTime = seconds
  }, blocks[1]!.pin!.atSeconds - 1)
  await absentee.getByRole('radio', { name: 'Four' }).click()
  await expect(absentee.getByText("That's right.")).toBeVisible()
})
