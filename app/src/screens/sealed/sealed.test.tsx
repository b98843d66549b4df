import { screen, waitFor } from '@testing-library/react-native'
import { Directory, File, Paths } from 'expo-file-system'
import { encode as encodeJpeg } from 'jpeg-js'
import encodeQR from 'qr'
import { Image } from 'react-native'
import { deviceEngine } from '../../offline/engine/deviceEngine'
import { documents } from '../../platform/documents'
import { launchApp, navigate, noConnection, renderApp, startStandIn } from '../../testing'
import { readPhoneStorage } from '../../testing/phoneStorage'
import { expectText, press, typeInto } from '../../testing/user'

const mockCamera = { granted: true, takePicture: jest.fn() }
jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: mockCamera.granted }) },
  CameraView: class extends require('react').Component {
    takePictureAsync = mockCamera.takePicture
    componentDidMount = () => this.props.onCameraReady()
    render = () => null
  },
}))

beforeAll(() => jest.spyOn(Image, 'getSize').mockImplementation((_uri, give) => give(120, 80)))

function photographOf(text: string) {
  const rows = encodeQR(text, 'raw', { border: 4, scale: 4 })
  const data = Buffer.from(rows.flat().flatMap((dark) => Array(4).fill(dark ? 20 : 235)))
  const file = new File(Paths.cache, 'photograph.jpg')
  file.write(new Uint8Array(encodeJpeg({ data, width: rows.length, height: rows.length }, 70).data))
  return { uri: file.uri }
}

async function publishSealed() {
  const server = await startStandIn()
  const picture = await server.uploadPicture(server.app, server.teacher)
  const prompt = `<p>Name the quokka</p><img src="${picture}" alt="A rectangle" />`
  const questions = [server.singleChoice(prompt, ['Wrong', 'Right'], 1, { format: 'html' })]
  const fields = { questions, sealed: true, timeLimitMin: 20 }
  return { server, test: await server.publishTest(server.teacher, [server.group], fields) }
}

test('a sealed test is unreadable on the phone until its code is scanned, with no network', async () => {
  const { server, test } = await publishSealed()
  await renderApp(server.student)
  const [student] = deviceEngine.students
  await expectText('Downloaded')
  await student.finish()
  await server.goOffline()
  const { asyncStorage, files } = await readPhoneStorage()
  const stored = files.map(([, base64]) => atob(base64)).join() + asyncStorage.join()
  expect(stored).toContain('sealedContent')
  expect(stored).not.toMatch(/quokka|\x89PNG/)

  await navigate('TestRunner', { testId: test.id })
  await typeInto('Start code', 'aaaa aaaa aaaa')
  await press('Start test')
  await expectText(/^That is not the start code/)
  mockCamera.granted = false
  await press('Scan the QR code')
  await expectText(/Type the code instead/)
  mockCamera.granted = true
  mockCamera.takePicture.mockImplementation(async () => photographOf(test.startCode))
  await press('Scan the QR code')
  await expectText('Name the quokka')
  const lent = () => new Directory(Paths.cache, 'lent').list()
  await waitFor(() => expect(atob((lent()[0] as File).base64Sync())).toContain('PNG'))

  await press('Right', 'radio')
  await press('Submit')
  await press('Submit answers')
  await server.goOnline()
  await expectText('Score 100.0%')
  await press('Close')
  await waitFor(() => expect(lent()).toEqual([]))
})

test('a student who has not downloaded it starts online with the same code', async () => {
  const { server, test } = await publishSealed()
  server.meddle((request, forward) =>
    request.url?.endsWith('/manifest') ? noConnection(request, forward) : forward(),
  )
  await renderApp(server.student, 'TestRunner', { testId: test.id })
  await typeInto('Start code', 'aaaa aaaa aaaa')
  await press('Start test')
  await expectText(/^That is not the start code/)
  await typeInto('Start code', test.startCode.toLowerCase().replaceAll('-', ' '))
  await press('Start test')
  await expectText('Name the quokka')
  expect((await server.teacher.get('/attempts')).items).toHaveLength(1)
})

test('a teacher who has opened the Dashboard can show the code with no network', async () => {
  const { server, test } = await publishSealed()
  const { key } = await renderApp(server.teacher)
  await waitFor(async () => expect(await documents.read(key, 'queries')).toContain(test.startCode))
  await server.goOffline()
  await launchApp()
  await press(/Start code on this device/)
  await press('Show start code')
  await expectText(test.startCode)
  expect(screen.getByRole('img', { name: 'The start code, as a QR code' })).toBeVisible()
})
