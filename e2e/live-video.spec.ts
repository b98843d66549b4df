import type { Page } from '@playwright/test'
import { goLive } from '../server/src/testing/liveVideo'
import { expect, expectAccessible, LAPTOP, test, WITH_CAMERA } from './support'
import { MINUTE, scheduleLiveClass } from './support/live'

const PATIENTLY = { timeout: 120_000 }
test.use(WITH_CAMERA)

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name })
const teacherVideo = (page: Page) => page.getByLabel('The teacher’s video')

const MOVES = 12

/** Watches a player until its picture has moved that often, and gives its loudest sound meanwhile. */
const sample = (page: Page) =>
  teacherVideo(page).evaluate(async (video: HTMLVideoElement, wanted) => {
    const audio = new AudioContext()
    const meter = new AnalyserNode(audio, { fftSize: 16_384 })
    const output = (video as unknown as { captureStream(): MediaStream }).captureStream()
    audio.createMediaStreamSource(output).connect(meter)
    const levels = new Float32Array(meter.fftSize)
    const canvas = new OffscreenCanvas(32, 24).getContext('2d')!
    const picture = () => {
      canvas.drawImage(video, 0, 0, 32, 24)
      return canvas.getImageData(0, 0, 32, 24).data
    }
    let last = picture()
    let moves = 0
    let loudest = 0
    for (let reading = 0; reading < 150 && moves < wanted && video.isConnected; reading++) {
      await new Promise((resolve) => setTimeout(resolve, 200))
      const next = picture()
      // Far more than the noise of compressing a held frame.
      if (next.some((value, at) => Math.abs(value - last[at]!) > 40)) moves++
      last = next
      meter.getFloatTimeDomainData(levels)
      loudest = Math.max(loudest, ...levels)
    }
    await audio.close()
    return { moves, loudest, audible: !video.muted && video.volume > 0 }
  }, MOVES)

const expectClass = (page: Page, { sound = true } = {}) =>
  expect(async () => {
    const { moves, loudest, audible } = await sample(page)
    expect(moves).toBe(MOVES)
    expect(audible).toBe(true)
    if (sound) expect(loudest).toBeGreaterThan(0.02)
    else expect(loudest).toBeLessThan(0.001)
  }).toPass({ ...PATIENTLY, intervals: [200] })

test.describe.configure({ timeout: 600_000 })

test('two students see and hear the teacher, until the class ends', async ({ school, pageFor }) => {
  await scheduleLiveClass(school, MINUTE)
  const teacher = await pageFor(school.teacher, { viewport: LAPTOP })
  const students = [await pageFor(school.students[0]!), await pageFor(school.students[1]!)]
  for (const page of [teacher, ...students]) await button(page, /^Join/).first().click()
  await button(teacher, 'Start class').click()

  for (const student of students) await expectClass(student)
  await expect(teacher.getByLabel('Your camera')).toHaveJSProperty('paused', false)
  await students[1]!.close()
  const student = students[0]!
  await expectAccessible(student)
  await expectAccessible(teacher)

  await button(teacher, 'Turn microphone off').click()
  await expectClass(student, { sound: false })
  await teacher.reload()
  await expect(teacher.getByText('Your camera and microphone are off.')).toBeVisible()
  await button(teacher, 'Turn camera on').click()
  await expect(teacher.getByText('Your microphone is off.')).toBeVisible()
  await expectClass(student, { sound: false })
  await button(teacher, 'Turn microphone on').click()
  await expectClass(student)

  const camera = await teacher
    .getByLabel('Your camera')
    .evaluateHandle((video: HTMLVideoElement) => video.srcObject as MediaStream)
  // At this size or more, a busy Chromium records empty clips.
  const filmed = await camera.evaluate((stream) => stream.getVideoTracks()[0]!.getSettings())
  expect(filmed.width! * filmed.height!).toBeLessThan(640 * 480)
  await button(teacher, 'End class').click()
  await button(teacher, 'End for everyone').click()
  await expect(student.getByText('This class has ended.')).toBeVisible()
  await expect(teacherVideo(student)).toBeHidden()
  await expect.poll(() => camera.evaluate((stream) => stream.active)).toBe(false)
})

test('blocked sound takes one tap, and the video comes back after the server is killed', async ({
  server,
  school,
  pageFor,
}) => {
  await goLive(school.teacher, school.group)
  const teacher = await pageFor(school.teacher, { viewport: LAPTOP })
  const student = await pageFor(school.student)
  // A test browser counts every script as a tap, so its refusal is acted here, once.
  await student.evaluate(() => {
    const { play } = HTMLMediaElement.prototype
    HTMLMediaElement.prototype.play = function () {
      if (!this.muted) return Promise.reject(new DOMException('No gesture', 'NotAllowedError'))
      HTMLMediaElement.prototype.play = play
      return this.play()
    }
  })
  await button(student, /^Join/).first().click()
  await expect(student.getByText('Waiting for the teacher’s video')).toBeVisible()
  await button(teacher, /^Join/).first().click()
  await button(teacher, 'Turn camera on').click()
  await button(teacher, 'Turn microphone on').click()

  await expect(button(student, 'Turn on sound')).toBeVisible(PATIENTLY)
  // A player that a busy machine has restarted meanwhile has its sound already.
  await button(student, 'Turn on sound').evaluateAll((found) =>
    found.forEach((element) => (element as HTMLElement).click()),
  )
  await expectClass(student)

  await server.stop('SIGKILL')
  await expect(teacher.getByText('Students are missing parts of the class')).toBeVisible(PATIENTLY)
  await expect(teacherVideo(student)).toBeHidden(PATIENTLY)
  await server.start()
  await expectClass(student)
  await expect(teacher.getByText('Students are missing parts')).toBeHidden(PATIENTLY)
})
