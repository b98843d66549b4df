import { DAY_MS, HOUR_MS, MINUTE_MS } from '@hybrid-school/core'
import { act, cleanupAsync, screen, waitFor } from '@testing-library/react-native'
import { Directory, Paths } from 'expo-file-system'
import { background } from '../../platform/background'
import { lockAccount, setPin, unlockAccount, useDevice } from '../../stores/accounts'
import { launchApp, navigate, noConnection, startStandIn, storeSignIn, tray } from '../../testing'
import { controlAppState } from '../../testing/appState'
import { runBackgroundTasks } from '../../testing/backgroundTasks'
import { setNetInfo } from '../../testing/netInfo'
import { readPhoneStorage } from '../../testing/phoneStorage'
import { expectText, press, pressTopmost, typeInto } from '../../testing/user'
import * as plan from '../downloads/plan'
import { photoFiles } from '../photos'
import { runInBackground } from './backgroundRun'
import { deviceEngine } from './deviceEngine'

afterEach(() => jest.restoreAllMocks())

const PIN = '1111'

/** Two siblings on one phone, which is locked. */
async function sharedPhone() {
  const server = await startStandIn({ students: 2 })
  jest.spyOn(Date, 'now').mockImplementation(server.clock.now)
  const keys: string[] = []
  for (const student of server.students) {
    const { key } = await storeSignIn(student)
    await setPin(key, PIN)
    keys.push(key)
  }
  await lockAccount()

  const engineOf = (index) =>
    deviceEngine.students.find(({ session }) => session.key === keys[index])
  return {
    ...server,
    engineOf,
    open: (index) => act(() => unlockAccount(keys[index], PIN)),
    /** All that the engine does by itself, run to its end. */
    async settle() {
      await deviceEngine.catchUp(0)
      await Promise.all(deviceEngine.students.map((student) => student.finish()))
    },
    held: (index) =>
      Object.values(engineOf(index).downloader.shelf.state.getState().downloads)
        .filter(({ copy }) => copy)
        .map(({ target }) => target.title)
        .sort(),
    async publishFile(title, bytes, fields = {}) {
      const url = await server.upload(
        server.app,
        server.teacher,
        server.noise(bytes),
        server.AS_PDF,
      )
      const blocks = [server.fileBlock(url)]
      return server.publishClass(server.teacher, [server.group], { title, blocks, ...fields })
    },
    scoresOf: async (index) =>
      (await server.students[index].get('/attempts')).items.map(({ totalPercent }) => totalPercent),
  }
}

/** The first sibling hands in a test with no connection. */
async function withWorkWaiting() {
  const phone = await sharedPhone()
  const exam = await phone.publishTest(phone.teacher, [phone.group])
  await launchApp()
  await phone.settle()
  await phone.goOffline()
  const { work, downloader } = phone.engineOf(0)
  await work.startDownloadedTest(await downloader.shelf.readContent(exam.id, exam.revision))
  const [{ id: questionId, correct }] = exam.questions
  await work.saveAnswers(exam.id, [{ questionId, choice: correct }])
  await work.submitTest(exam.id)
  return phone
}

async function killApp() {
  await cleanupAsync()
  useDevice.setState(useDevice.getInitialState())
}

function storedSizes() {
  const folder = new Directory(Paths.document, 'media', 'shared')
  return folder.exists ? folder.list().map(({ size }) => size) : []
}

const rangesAsked = ({ requests }) => requests.filter(({ headers }) => headers.Range).length

test("opening one account sends a sibling's work under their own name, and fetches their mark", async () => {
  const phone = await withWorkWaiting()
  await launchApp()
  await expectText('Work waiting to send')
  expect(screen.getByRole('button', { name: /Student 1/ })).toHaveTextContent(/Work waiting/)
  await phone.open(1)
  await navigate('Tabs', { screen: 'Offline' })
  await expectText('1 other person on this phone still has work to send.')

  await phone.goOnline()
  await expectText('Nothing waiting to send')
  expect([await phone.scoresOf(0), await phone.scoresOf(1)]).toEqual([[100], []])

  await phone.settle()
  await phone.goOffline()
  await launchApp()
  await phone.open(0)
  await press(/^Done/)
  await expectText(/Score 100.0%/)
})

test('the list of names says who must sign in again, and the others go on', async () => {
  const phone = await withWorkWaiting()
  await phone.students[0].post('/auth/sign-out')
  await phone.publishFile('Angles', 1000)
  await phone.goOnline()
  await expectText('Must sign in again to send work')
  expect(screen.getByRole('button', { name: /Student 1/ })).toHaveTextContent(/Must sign in/)
  await waitFor(() => expect(phone.held(1)).toContain('Angles'))
})

test("one question to the server brings back everyone's work after a restore", async () => {
  const phone = await withWorkWaiting()
  const restore = await phone.backUpInMemory(phone.services)
  await phone.goOnline()
  await phone.settle()
  phone.requests.length = 0
  await phone.settle()
  expect(phone.requests.filter(({ url }) => url === '/restores')).toHaveLength(1)

  await restore()
  expect(await phone.scoresOf(0)).toEqual([])
  await phone.settle()
  expect(await phone.scoresOf(0)).toEqual([100])
})

describe('downloads', () => {
  test('take in a sealed test, and ask for no manifest where there are no files', async () => {
    const phone = await sharedPhone()
    const publish = (fields) => phone.publishTest(phone.teacher, [phone.group], fields)
    const sealed = await publish({ title: 'Sealed', timeLimitMin: 20, sealed: true })
    await publish({ title: 'Timed', timeLimitMin: 20 })
    await publish({ title: 'Untimed' })
    await launchApp()
    await phone.settle()
    expect([phone.held(0), phone.held(1)]).toEqual(Array(2).fill(['Sealed', 'Untimed']))
    const manifests = phone.requests.filter(({ url }) => url.endsWith('/manifest'))
    expect(manifests.map(({ url }) => url)).toEqual(Array(2).fill(`/tests/${sealed.id}/manifest`))
    const { students } = await phone.teacher.get(`/tests/${sealed.id}/starts`)
    expect(students).toMatchObject(Array(2).fill({ onDevice: true, startedAt: null }))
  })

  test('come by themselves for everyone, and a file is fetched and stored once', async () => {
    const phone = await sharedPhone()
    await phone.publishFile('Angles', 1000, { dueAt: phone.clock.in(DAY_MS) })
    await launchApp()
    await phone.settle()
    expect([phone.held(0), phone.held(1)]).toEqual([['Angles'], ['Angles']])
    expect([storedSizes(), rangesAsked(phone)]).toEqual([[1000], 1])

    await phone.open(0)
    await expectText('Ready for offline until tomorrow')
    expect(screen.getByRole('heading', { name: 'Student 1' })).toBeVisible()
    expect(screen.getByText('Maths')).toBeVisible()

    // What a student removes stays away, and the sibling keeps the file.
    await navigate('Tabs', { screen: 'Offline' })
    await press('Remove Angles')
    await pressTopmost('Remove')
    await expectText('Nothing on this device yet')
    await phone.settle()
    expect([phone.held(0), phone.held(1), storedSizes()]).toEqual([[], ['Angles'], [1000]])
  })

  test('wait for Wi-Fi, and Home says what is missing', async () => {
    const phone = await sharedPhone()
    await phone.publishFile('Angles', 1000)
    setNetInfo({ type: 'cellular' })
    await launchApp()
    await phone.open(0)
    await expectText('1 thing below is not on this phone yet')
    await phone.settle()
    expect(rangesAsked(phone)).toBe(0)

    await act(async () => setNetInfo())
    await expectText('Ready for offline')
  })

  test('can be turned off by one student', async () => {
    const phone = await sharedPhone()
    await launchApp()
    await phone.open(0)
    await navigate('Tabs', { screen: 'Offline' })
    await press(/^Download new work by itself/, 'checkbox')
    await screen.findByRole('checkbox', { name: /^Download new work/, checked: false })
    await phone.publishFile('Angles', 1000)
    await phone.settle()
    expect([phone.held(0), phone.held(1)]).toEqual([[], ['Angles']])
  })

  test('keep to the budget: withdrawn work makes room, then finished work, and unsent work never', async () => {
    const phone = await sharedPhone()
    jest.spyOn(plan, 'budgetBytes').mockReturnValue(3500)
    const finished = await phone.publishFile('Finished', 1001)
    const unsent = await phone.publishFile('Unsent', 1002)
    const withdrawn = await phone.publishFile('Withdrawn', 1000)
    await launchApp()
    await phone.settle()
    for (const student of phone.students) {
      const completedBlockIds = [finished.blocks[0].id]
      await student.post('/progress', { classId: finished.id, completedBlockIds })
    }
    await phone.teacher.patch(`/classes/${withdrawn.id}`, { groupIds: [] })
    phone.meddle((request, forward) =>
      request.url === '/sync' ? Promise.reject(new Error('Lost')) : forward(),
    )
    for (const index of [0, 1])
      await phone.engineOf(index).work.completeBlock(unsent, unsent.blocks[0].id)
    await phone.settle()

    const afterPublishing = async (title, bytes) => {
      await phone.publishFile(title, bytes)
      await phone.settle()
      return storedSizes().sort()
    }
    expect(await afterPublishing('First', 1003)).toEqual([1001, 1002, 1003])
    expect(await afterPublishing('Second', 1004)).toEqual([1002, 1003, 1004])
    expect(await afterPublishing('Third', 1005)).toEqual([1002, 1003, 1004])

    await phone.open(0)
    await press(/^Retry downloading Third. Left out to save space/)
    await waitFor(() => expect(phone.held(0)).toEqual(['First', 'Second', 'Third', 'Unsent']))
  })

  test('are not taken for work: a test that was only fetched ends up missed', async () => {
    const phone = await sharedPhone()
    const { teacher, group } = phone
    const exam = await phone.publishTest(teacher, [group], { dueAt: phone.clock.in(HOUR_MS) })
    await launchApp()
    await phone.settle()
    expect(await teacher.post(`/tests/${exam.id}/affected`, {})).toMatchObject({ working: 0 })
    const unsynced = async () => JSON.stringify(await teacher.get(`/tests/${exam.id}/unsynced`))

    phone.clock.advance(2 * HOUR_MS)
    expect(await unsynced()).toContain('Student 1')
    await phone.settle()
    expect(await unsynced()).not.toContain('Student')
  })
})

describe('the background task', () => {
  beforeAll(() => background.runNowAndThen(runInBackground))

  test('sends and fetches with no screens, and asks for nothing again so soon', async () => {
    const phone = await withWorkWaiting()
    await killApp()
    controlAppState('background')
    await phone.publishFile('Angles', 1000)
    phone.clock.advance(5 * HOUR_MS)
    await phone.goOnline()
    expect(await runBackgroundTasks()).toEqual([1])
    expect([await phone.scoresOf(0), storedSizes()]).toEqual([[100], [1000]])
    expect(deviceEngine.isRunning).toBe(false)

    await killApp()
    phone.requests.length = 0
    phone.clock.advance(15 * MINUTE_MS)
    await runBackgroundTasks()
    expect(phone.requests.map(({ url }) => url)).toEqual([])
  })

  test('on mobile data sends answers, and downloads nothing', async () => {
    const phone = await withWorkWaiting()
    await killApp()
    await phone.publishFile('Angles', 1000)
    phone.clock.advance(5 * HOUR_MS)
    await phone.goOnline()
    setNetInfo({ type: 'cellular' })
    await runBackgroundTasks()
    expect([await phone.scoresOf(0), storedSizes()]).toEqual([[100], []])
  })

  test('shares the sender of an app that is open', async () => {
    const phone = await withWorkWaiting()
    await phone.engineOf(0).work.sender.sendNow()
    phone.requests.length = 0
    await Promise.all([phone.goOnline(), runBackgroundTasks()])
    expect(phone.requests.filter(({ data }) => data?.includes('attempt.submit'))).toHaveLength(1)
    expect(deviceEngine.isRunning).toBe(true)
  })
})

test('work that waits a day has a reminder, whoever is open, until it is sent', async () => {
  tray.permission = 'granted'
  const phone = await withWorkWaiting()
  await waitFor(() => expect(tray.scheduled.size).toBe(1))
  await phone.open(1)
  await expectText('To do')
  const [{ content, trigger }] = tray.scheduled.values()
  expect(content.title).toBe('Work is waiting to be sent')
  expect(Math.abs(trigger.date - phone.clock.now() - 24.5 * HOUR_MS)).toBeLessThan(HOUR_MS)

  await phone.goOnline()
  await waitFor(() => expect(tray.scheduled.size).toBe(0))
})

test('two minutes in the background lock the phone, and the PIN leads back to the same question', async () => {
  const phone = await sharedPhone()
  const become = controlAppState()
  const questions = ['First?', 'Second?'].map((prompt) => phone.singleChoice(prompt, ['a', 'b'], 0))
  const { id } = await phone.publishTest(phone.teacher, [phone.group], { questions })
  await launchApp()
  await phone.open(0)
  await navigate('TestRunner', { testId: id })
  await press('Start test')
  await press('Next')
  await press('b', 'radio')
  async function leaveFor(ms) {
    await become('background')
    phone.clock.advance(ms)
    await become('active')
  }

  await leaveFor(MINUTE_MS)
  await expectText('Second?')
  await leaveFor(2 * MINUTE_MS)
  await expectText('Who are you?')
  await press(/Student 1/)
  await typeInto('PIN', PIN)
  await expectText('Second?')
  expect(screen.getByRole('radio', { name: 'b' })).toBeChecked()
})

test('changing a PIN asks for the old one', async () => {
  const phone = await sharedPhone()
  await launchApp()
  await phone.open(0)
  await navigate('Tabs', { screen: 'Profile' })
  await press(/^Change PIN/)
  await typeInto('Current PIN', '9999')
  await expectText('That is not the PIN.')
  expect(screen.queryByLabelText('New PIN')).toBeNull()
  await typeInto('Current PIN', PIN)
  await typeInto('New PIN', '2222')
  await typeInto('Repeat the PIN', '2222')
  await expectText('Your PIN is set.')
  expect(await phone.open(0)).toMatchObject({ opens: false })
})

test('a leaver is removed offline with a warning: their work stays, and their token ends later', async () => {
  const phone = await withWorkWaiting()
  const [leaver, sibling] = phone.students
  await press(/Student 1/)
  await press('Remove from this device')
  await expectText(/^Student 1 has work that has not been sent/)
  await pressTopmost('Remove')
  await expectText('Who are you?')
  expect(screen.queryByText('Student 1')).toBeNull()
  expect((await leaver.send('GET', '/auth/me')).status).toBe(200)

  await launchApp()
  await phone.goOnline()
  await waitFor(async () =>
    expect(JSON.stringify(await readPhoneStorage())).not.toContain(leaver.token),
  )
  expect((await leaver.send('GET', '/auth/me')).status).toBe(401)
  expect((await sibling.send('GET', '/auth/me')).status).toBe(200)
  const { asyncStorage } = await readPhoneStorage()
  expect(JSON.stringify(asyncStorage)).toContain('attempt.submit')
})

test('a photo whose upload is cut holds its work back, and goes on from there on a locked phone', async () => {
  const phone = await sharedPhone()
  const question = phone.essay('Draw it.', [], { acceptsPhotos: true })
  const exam = await phone.publishTest(phone.teacher, [phone.group], { questions: [question] })
  await launchApp()
  await phone.settle()
  const { work, downloader, session } = phone.engineOf(0)
  const picture = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"></svg>'
  const photoId = await photoFiles(session.key).add(`data:image/svg+xml;base64,${btoa(picture)}`)
  phone.meddle(async (request, forward) => {
    if (request.method !== 'patch') return forward()
    request.data = request.data.slice(0, request.headers['Upload-Offset'] > 0 ? 0 : 20)
    await forward()
    return noConnection(request, forward)
  })
  await work.startDownloadedTest(await downloader.shelf.readContent(exam.id, exam.revision))
  await work.submitTest(exam.id, [{ questionId: question.id, photos: [photoId] }])
  await work.sender.sendNow()
  const waiting = async () => (await phone.teacher.get('/needs-review')).total
  expect(await waiting()).toBe(0)

  await killApp()
  phone.meddle()
  await phone.goOnline()
  await launchApp()
  await phone.settle()
  expect(await waiting()).toBe(1)
  const last = phone.requests.findLast(({ method }) => method === 'patch')
  expect(last.data.byteLength).toBe(picture.length - 20)
})
