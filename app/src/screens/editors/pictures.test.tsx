import { act, screen, waitFor } from '@testing-library/react-native'
import { File, Paths } from 'expo-file-system'
import { launchCameraAsync } from 'expo-image-picker'
import { findWebView, typeInEditor } from '../../components/richText/testing/editor'
import { documents } from '../../platform/documents'
import { renderApp, startStandIn } from '../../testing'
import { expectText, press, typeInto } from '../../testing/user'
import './EditorScreens'

const DRAWING =
  '<svg xmlns="http://www.w3.org/2000/svg" width="40" height="40"><circle r="9"/></svg>'

/** Adds a picture as the editor's page would: it asks for a photo, and writes what it is given. */
async function photograph(content: string) {
  const file = new File(Paths.cache, 'photo')
  file.create({ overwrite: true })
  file.write(new TextEncoder().encode(content))
  const assets = [{ uri: file.uri, fileName: 'cell.svg', mimeType: 'image/svg+xml' }]
  jest.mocked(launchCameraAsync).mockResolvedValue({ assets })
  const [page] = screen.root.findAll(({ props }) => props.pickMedia)
  const src = await act(() => page.props.pickMedia('camera'))
  await typeInEditor(`<p><img src="${src}" alt=""></p>`)
}

test('a photo taken offline holds back saving, and is uploaded later', async () => {
  const { teacher, goOffline, goOnline } = await startStandIn()
  await renderApp(teacher, 'ClassEditor')
  await typeInto('Title', 'Cells')
  await press('Add text')
  await findWebView()
  await goOffline()
  await photograph(DRAWING)
  await expectText(/cell\.svg is kept on this device/)
  await press('Save draft')
  await expectText(/has not finished uploading/)

  const removed = jest.spyOn(documents, 'remove')
  await goOnline()
  await waitFor(() =>
    expect(removed).toHaveBeenCalledWith(expect.anything(), expect.stringMatching(/^waiting-/)),
  )
  await press('Save draft')
  await expectText('Saved.')
  const [{ id }] = (await teacher.get('/classes')).items
  expect((await teacher.get(`/classes/${id}`)).blocks[0].html).toMatch(/<img src="\/media\/[\w-]+"/)
})

test('a picture that the server refuses is named until it is removed', async () => {
  const { teacher } = await startStandIn()
  await renderApp(teacher, 'ClassEditor')
  await press('Add text')
  await findWebView()
  await photograph(DRAWING.replace('<circle', '<script>run()</script><circle'))
  await expectText(/script.*Remove cell\.svg from the text\./)
  await typeInEditor('<p>No picture</p>')
  expect(screen.queryByText(/cell\.svg/)).toBeNull()
})
