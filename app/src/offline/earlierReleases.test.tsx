import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { DAY_MS } from '@hybrid-school/core'
import { act, screen, waitFor } from '@testing-library/react-native'
import { File } from 'expo-file-system'
import { unlockAccount, useDevice } from '../stores/accounts'
import { launchApp, navigate, startStandIn } from '../testing'
import { afterThisTest } from '../testing/cleanup'
import { writePhoneStorage } from '../testing/phoneStorage'
import { expectText, press } from '../testing/user'

const mockVideo = jest.fn().mockReturnValue(null)
jest.mock('../components/media/VideoScreen', () => ({
  VideoFrame: () => null,
  VideoScreen: (props: object) => mockVideo(props),
}))

const RELEASES = readdirSync(join(__dirname, '../../../stored')).filter((name) => /^\d/.test(name))

afterEach(() => jest.restoreAllMocks())

test.each(RELEASES)(
  'a phone updated from %s opens its downloads offline, and its unsent work is marked',
  async (version) => {
    const { storedRelease, unsentWorkOf } = await loadServerSide()
    const release = storedRelease(version)
    const dataDir = mkdtempSync(join(tmpdir(), 'hybrid-school-earlier-'))
    afterThisTest(() => rmSync(dataDir, { recursive: true }))
    release.copyDataDir(dataDir)
    const startAt = release.storedAt + DAY_MS
    const server = await startStandIn({ inMemory: false, settings: { dataDir }, startAt })
    jest.spyOn(Date, 'now').mockImplementation(server.clock.now)
    jest.spyOn(performance, 'now').mockReturnValue(0)
    await writePhoneStorage(JSON.parse(release.text('phone.json')))
    await server.goOffline()

    await launchApp()
    const [{ key }] = useDevice.getState().accounts
    expect(useDevice.getState().activeKey).toBeNull()
    await act(() => unlockAccount(key, '2468'))
    await waitFor(() => expect(screen.getAllByText('Downloaded')).toHaveLength(2))
    await navigate('ClassPlayer', { classId: release.ids.lesson })
    await expectText('Part 3 of 4')
    await expectText("That's right.")
    await press('Back')
    await expectText(/Multiply/)
    await press('Back')
    await waitFor(() => expect(mockVideo).toHaveBeenCalled())
    const played = await new File(mockVideo.mock.lastCall[0].uri).bytes()
    const media = release.path('server/storage/media')
    const smallCopy = readdirSync(media).find((name) => name.endsWith('.mp4'))
    expect(readFileSync(join(media, smallCopy)).equals(played)).toBe(true)
    await press('Go back')
    await navigate('Tabs', { screen: 'Offline' })
    await expectText('3 things waiting to send')

    await server.goOnline()
    await expectText('Nothing waiting to send')
    await expectText('Score 80.0%')
    const headers = { authorization: `Bearer ${release.people.phone.token}` }
    for (const [url, work] of Object.entries(unsentWorkOf(release))) {
      expect((await server.app.inject({ url, headers })).json().items).toMatchObject([work])
    }
  },
)
