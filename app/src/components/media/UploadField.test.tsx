import { NOT_A_VIDEO, t } from '@hybrid-school/core'
import { onlineManager } from '@tanstack/react-query'
import { cleanup, screen, waitFor } from '@testing-library/react-native'
import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { CHUNK_BYTES } from '../../api/uploads'
import { foreignPage, noConnection, renderAs, startStandIn } from '../../testing'
import { press } from '../../testing/user'
import { UploadField } from './UploadField'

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

  // Offline, it waits for the teacher or the connection, and not for its own next try.
  onlineManager.setOnline(false)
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

test.each([
  ['a dropped request', noConnection],
  ["a proxy's 502", foreignPage(502)],
])('after %s, with the phone online all along, an upload goes on by itself', async (_, fault) => {
  const { app, teacher, noise, meddle } = await startStandIn()
  const content = noise(1000)
  offerFile(getDocumentAsync, 'sheet.pdf', content)
  const onChange = jest.fn()
  await renderAs(
    teacher as never,
    <UploadField kind="file" onChange={onChange} onPendingChange={jest.fn()} />,
  )
  meddle((request, forward) => {
    if (request.method !== 'patch') return forward()
    meddle()
    return fault(request, forward)
  })
  await press('Choose a file')
  await waitFor(() => expect(onChange).toHaveBeenCalled())
  const { rawPayload } = await app.inject({
    url: onChange.mock.lastCall[0],
    headers: teacher.headers,
  })
  expect(rawPayload.equals(content)).toBe(true)
})

test('what is not a video is refused in words, and is not left pending', async () => {
  const { teacher, noise } = await startStandIn()
  offerFile(launchImageLibraryAsync, 'notes.mp4', noise(100).fill(65))
  const parent = { onChange: jest.fn(), onPendingChange: jest.fn() }
  await renderAs(teacher as never, <UploadField kind="video" {...parent} />)
  await press('Choose a video')
  await screen.findByText(t(NOT_A_VIDEO))
  await waitFor(() => expect(parent.onPendingChange.mock.calls).toEqual([[true], [false]]))
  expect(parent.onChange).not.toHaveBeenCalled()
})
