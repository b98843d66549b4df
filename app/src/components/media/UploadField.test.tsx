import { NOT_A_VIDEO } from '@hybrid-school/core'
import { cleanup, screen, waitFor } from '@testing-library/react-native'
import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { CHUNK_BYTES } from '../../api/uploads'
import { foreignPage, noConnection, renderAs, startStandIn } from '../../testing'
import { press } from '../../testing/user'
import { UploadField } from './UploadField'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }))

function offerFile(picker: unknown, name: string, content: Uint8Array) {
  const file = new File(Paths.cache, 'picked')
  file.create({ overwrite: true })
  file.write(new Uint8Array(content))
  ;(picker as jest.Mock).mockResolvedValue({ assets: [{ uri: file.uri, name, fileName: name }] })
}

test('an upload goes in chunks, and on from where it stopped after a retry or a restart', async () => {
  const { app, teacher, noise, meddle, requests } = await startStandIn()
  const content = noise(CHUNK_BYTES + 1000)
  offerFile(getDocumentAsync, 'Frações.pdf', content)
  const wholeReads = [jest.spyOn(File.prototype, 'bytes'), jest.spyOn(File.prototype, 'bytesSync')]
  const parent = { onChange: jest.fn(), onPendingChange: jest.fn() }
  await renderAs(teacher as never, <UploadField kind="file" {...parent} />)

  meddle((request, forward) =>
    Number(request.headers['Upload-Offset']) > 0 ? noConnection(request, forward) : forward(),
  )
  await press('Choose a file')
  await screen.findByText(/The connection was lost/)
  meddle(foreignPage(200))
  await press('Retry upload')
  await screen.findByText(/The connection was lost/)
  expect(parent.onPendingChange.mock.calls).toEqual([[true]])

  cleanup()
  meddle()
  await renderAs(teacher as never, <UploadField kind="file" {...parent} />)
  await press('Choose a file')
  await waitFor(() => expect(parent.onChange).toHaveBeenCalled())
  await waitFor(() => expect(parent.onPendingChange).toHaveBeenLastCalledWith(false))

  const sent = requests
    .filter(({ method }) => method === 'patch')
    .map(({ data }) => data.byteLength)
  expect(sent).toEqual([CHUNK_BYTES, 1000, 1000])
  for (const read of wholeReads) expect(read).not.toHaveBeenCalled()
  const [[url]] = parent.onChange.mock.calls
  expect((await app.inject({ url, headers: teacher.headers })).rawPayload.equals(content)).toBe(
    true,
  )
  expect((await teacher.get(`${url}/info`)).filename).toBe('Frações.pdf')
})

test('what is not a video is refused in words, and is not left pending', async () => {
  const { teacher, noise } = await startStandIn()
  offerFile(launchImageLibraryAsync, 'notes.mp4', noise(100).fill(65))
  const parent = { onChange: jest.fn(), onPendingChange: jest.fn() }
  await renderAs(teacher as never, <UploadField kind="video" {...parent} />)
  await press('Choose a video')
  await screen.findByText(NOT_A_VIDEO)
  await waitFor(() => expect(parent.onPendingChange.mock.calls).toEqual([[true], [false]]))
  expect(parent.onChange).not.toHaveBeenCalled()
})
