import { screen, waitFor } from '@testing-library/react-native'
import { Directory, File, Paths } from 'expo-file-system'
import { printAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import * as reports from '../../api/reports'
import { printFile, saveFile, shareFile } from '../../platform/saveFile'
import { loadDevice, lockAccount, removeAccount } from '../../stores/accounts'
import { renderApp, startStandIn } from '../../testing'
import { press } from '../../testing/user'

jest.mock('../../api/reports', () => ({
  __esModule: true,
  ...jest.requireActual('../../api/reports'),
}))

const file = {
  bytes: new TextEncoder().encode('%PDF-1.7'),
  filename: '6A.pdf',
  contentType: 'application/pdf',
}
const failure = (code) => Object.assign(new Error(code), { code })

afterEach(() => jest.restoreAllMocks())

test('a report is viewed, printed and shared as a local file, after a failed first try', async () => {
  // The server's PDF tools do not load under Jest. The browser tests open a real report.
  const queryFn = jest
    .fn()
    .mockRejectedValueOnce(new Error('No PDF'))
    .mockResolvedValue({ title: '6A', file })
  const { reportQuery } = reports
  jest
    .spyOn(reports, 'reportQuery')
    .mockImplementation((...args) => ({ ...reportQuery(...args), queryFn }))
  const { teacher, group } = await startStandIn()
  await renderApp(teacher, 'Report', { scope: 'group', scopeId: group.id })
  await screen.findByText('Report failed, try again.')
  await press('Retry')

  await screen.findByTestId('pdf')
  const { source, trustAllCerts } = screen.getByTestId('pdf').props
  expect(trustAllCerts).toBe(false)
  expect(await new File(source.uri).text()).toBe('%PDF-1.7')

  await press('Print')
  await waitFor(() =>
    expect(printAsync).toHaveBeenCalledWith({ uri: expect.stringMatching(/^file:.*\/6A\.pdf$/) }),
  )
  await press('Share')
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1))
  const [uri, options] = shareAsync.mock.calls[0]
  expect(options).toMatchObject({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' })
  expect(await new File(uri).text()).toBe('%PDF-1.7')
})

test('a download goes to the chosen folder, and replaces nothing there', async () => {
  const folder = new Directory(Paths.document, 'chosen')
  folder.create()
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder)
  expect(await saveFile(file)).toBe(true)
  expect(await new File(folder, '6A.pdf').text()).toBe('%PDF-1.7')
  // On Android the system's document provider numbers the second copy.
  if (Platform.OS !== 'ios') return
  await saveFile(file)
  expect(
    folder
      .list()
      .map(({ name }) => name)
      .sort(),
  ).toEqual(['6A-2.pdf', '6A.pdf'])
})

test.each([
  ['signing out', () => removeAccount('teacher')],
  ['switching account', lockAccount],
  ['starting the app again', loadDevice],
])('%s removes the last shared report from the phone', async (_name, leave) => {
  await shareFile(file)
  const [uri] = shareAsync.mock.lastCall
  expect(new File(uri).exists).toBe(true)
  await leave()
  expect(new File(uri).exists).toBe(false)
})

test('closing a system dialog is not a failure, but a failed print is', async () => {
  const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED'
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(failure(code))
  expect(await saveFile(file)).toBe(false)
  printAsync.mockRejectedValueOnce(failure('ERR_PRINT_INCOMPLETE'))
  expect(await printFile(file)).toBe(false)
  printAsync.mockRejectedValueOnce(failure('ERR_PRINTING_JOB_FAILED'))
  await expect(printFile(file)).rejects.toThrow('ERR_PRINTING_JOB_FAILED')
})

test('a lost sign-in card is replaced and sent to the printer in two taps, and no copy stays', async () => {
  const { teacher, student } = await startStandIn()
  await teacher.post('/sign-in-cards', { studentIds: [student.id] })
  await renderApp(teacher, 'SignInCards')
  await press('Replace the card of Student 1')
  await screen.findByText(/The old card stops working at once/)
  await press('Replace and print')

  await waitFor(() =>
    expect(printAsync).toHaveBeenLastCalledWith({
      uri: expect.stringMatching(/sign-in-cards\.pdf$/),
    }),
  )
  const printed = new File(printAsync.mock.lastCall[0].uri)
  expect(await printed.text()).toMatch(/^%PDF/)
  await press('Done')
  await waitFor(() => expect(printed.exists).toBe(false))
})
