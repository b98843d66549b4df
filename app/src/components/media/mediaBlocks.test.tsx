import { act, screen, waitFor } from '@testing-library/react-native'
import { Directory, File, Paths } from 'expo-file-system'
import { startActivityAsync } from 'expo-intent-launcher'
import { useKeepAwake } from 'expo-keep-awake'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import { useDownloader, useDownloadStatus } from '../../offline/downloads/hooks'
import { clearLeftovers } from '../../platform/leftovers'
import { downloadOnlyWhenAsked, renderAs, SERVER_URL, startStandIn } from '../../testing'
import { press } from '../../testing/user'
import { Button } from '../ui'
import { FileBlock } from './FileBlock'
import { VideoBlock } from './VideoBlock'

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }))

const mockPlayers = []
const mockExitFullscreen = jest.fn(async () => undefined)
jest.mock('expo-video', () => {
  const { useEffect, useImperativeHandle, useState } = require('react')
  const { EventEmitter } = require('node:events')
  function createPlayer(uri: string, setup) {
    const events = new EventEmitter()
    const player = {
      ...{ uri, events, status: 'loading', currentTime: 0, duration: 100, playbackRate: 1 },
      ...require('../../testing/videoDefaults').nativePlayerDefaults(),
      play: jest.fn(() => events.emit('playingChange', { isPlaying: true })),
      pause: jest.fn(),
      addListener(name, listener) {
        events.on(name, listener)
        return { remove: () => events.off(name, listener) }
      },
    }
    setup?.(player)
    mockPlayers.push(player)
    // As on a phone, a player that has been released throws when it is touched.
    return Proxy.revocable(player, {})
  }
  return {
    VideoView: ({ ref }) =>
      useImperativeHandle(ref, () => ({ exitFullscreen: mockExitFullscreen })) ?? null,
    useVideoPlayer(uri: string, setup) {
      const [{ proxy, revoke }] = useState(() => createPlayer(uri, setup))
      useEffect(() => revoke, [revoke])
      return proxy
    },
  }
})

beforeEach(() => {
  mockPlayers.length = 0
  jest.clearAllMocks()
})

async function playerNumber(number: number) {
  await waitFor(() => expect(mockPlayers[number]?.events.listenerCount('statusChange')).toBe(1))
  const player = mockPlayers[number]
  const emit = (name: string, event?: object) =>
    act(async () => void player.events.emit(name, event))
  return Object.assign(player, {
    emit,
    become: (status: string) => emit('statusChange', { status }),
    async playTo(position: number) {
      while (player.currentTime < position) {
        player.currentTime += 0.5
        await emit('timeUpdate')
      }
    },
  })
}

async function setUp(kind: 'video' | 'file', filename = 'worksheet.pdf') {
  const server = await startStandIn()
  const { app, teacher, upload } = server
  const content = kind === 'video' ? await server.makeVideo() : server.noise(100)
  const as = kind === 'video' ? server.AS_VIDEO : { ...server.AS_PDF, filename }
  const block = { type: kind, mediaUrl: await upload(app, teacher, content, as) }
  await server.publishClass(teacher, [server.group], { blocks: [block] })
  const [item] = (await server.student.get('/home')).todo
  const statusOf = async (uri: string) =>
    (await app.inject(uri.slice(SERVER_URL.length))).statusCode
  await downloadOnlyWhenAsked(server.student)
  return { server, block, item, content, statusOf }
}

function OnceDownloaded({ item, children }) {
  const downloader = useDownloader()
  const { phase } = useDownloadStatus(item)
  if (phase === 'downloaded' || phase === 'outdated') return children
  return <Button label="Download" onPress={() => downloader.download([item])} />
}

describe('a video', () => {
  test('streams from where it was left, and reports what was played but not what was skipped', async () => {
    const { server, block, statusOf } = await setUp('video')
    const onPlayback = jest.fn()
    await renderAs(
      server.student,
      <VideoBlock block={block} startAt={40} onPlayback={onPlayback} />,
    )
    const player = await playerNumber(0)
    expect(await statusOf(player.uri)).toBe(200)
    expect(player.uri).not.toContain(server.student.token)

    await player.become('readyToPlay')
    expect(player.currentTime).toBe(40)
    await press('Play video')
    await player.playTo(42)
    player.currentTime = 99
    await player.emit('timeUpdate')
    await player.playTo(99.5)
    await screen.unmountAsync()

    expect(onPlayback.mock.calls.map(([{ from, to }]) => [from, to])).toEqual([
      [40, 42],
      [99, 99],
      [99, 99.5],
    ])
  })

  test.each([
    ['that is jumped over is gone back to', 0, 80, 30],
    ['that was passed on an earlier visit keeps the place', 50, 50, 50],
  ])('a stop %s, out of full screen', async (_name, startAt, position, expected) => {
    const { server, block } = await setUp('video')
    const onReached = jest.fn()
    const stop = { atSeconds: 30, holding: false, onReached }
    await renderAs(server.student, <VideoBlock {...{ block, startAt, stop }} />)
    const player = await playerNumber(0)
    await player.become('readyToPlay')
    expect(onReached).not.toHaveBeenCalled()

    await press('Play video')
    player.currentTime = position
    await player.emit('timeUpdate')
    expect(player.currentTime).toBe(expected)
    for (const call of [onReached, player.pause, mockExitFullscreen])
      expect(call).toHaveBeenCalled()
  })

  test('keeps the pitch of a voice at another speed', async () => {
    const { server, block } = await setUp('video')
    await renderAs(server.student, <VideoBlock block={block} />)
    expect((await playerNumber(0)).preservesPitch).toBe(true)
  })

  test('goes on at its place with a new link after an error, and says so after two in a row', async () => {
    const { server, block } = await setUp('video')
    await renderAs(server.student, <VideoBlock block={block} />)
    const first = await playerNumber(0)
    await first.become('readyToPlay')
    await press('Play video')
    await first.playTo(4)

    server.clock.advance(60_000)
    await first.become('error')
    const second = await playerNumber(1)
    await second.become('readyToPlay')
    expect(second.uri).not.toBe(first.uri)
    expect(second.currentTime).toBe(4)
    expect(second.play).toHaveBeenCalled()

    await second.become('error')
    await screen.findByText('This video could not be opened')
    await press('Retry')
    await playerNumber(2)
  })

  test('downloads with the screen kept on, and plays from a file that iOS knows by its extension', async () => {
    const { server, block, item } = await setUp('video')
    await renderAs(
      server.student,
      <OnceDownloaded item={item}>
        <VideoBlock block={block} />
      </OnceDownloaded>,
    )
    expect(useKeepAwake).not.toHaveBeenCalled()
    await press('Download')
    const { uri } = await playerNumber(0)
    expect(useKeepAwake).toHaveBeenCalled()
    expect(uri).toMatch(/^file:.*\.mp4$/)
    expect(new File(uri).size).toBeGreaterThan(0)
  })

  test('plays on when its download finishes, and goes on from the file once the connection is lost', async () => {
    const { server, block, item } = await setUp('video')
    await renderAs(
      server.student,
      <>
        <VideoBlock block={block} />
        <OnceDownloaded item={item}>
          <Button label="Downloaded" onPress={jest.fn()} />
        </OnceDownloaded>
      </>,
    )
    const stream = await playerNumber(0)
    await stream.become('readyToPlay')
    await press('Play video')
    await press('Download')
    await screen.findByText('Downloaded')
    await stream.playTo(4)
    expect(mockPlayers).toHaveLength(1)

    await server.goOffline()
    const copy = await playerNumber(1)
    await copy.become('readyToPlay')
    expect(copy.uri).toMatch(/^file:/)
    expect(copy.currentTime).toBe(4)
    expect(copy.play).toHaveBeenCalled()
  })
})

describe('a file', () => {
  const opener = (Platform.OS === 'ios' ? shareAsync : startActivityAsync) as jest.Mock

  /** The copy that another app was given. Android refuses to hand over a `file:` address. */
  async function handedOver() {
    await waitFor(() => expect(opener).toHaveBeenCalled())
    const [copy] = new Directory(Paths.cache, 'opened').list() as File[]
    expect(opener.mock.lastCall).toEqual(
      Platform.OS === 'ios'
        ? [copy.uri, { mimeType: 'application/pdf' }]
        : [
            'android.intent.action.VIEW',
            { data: copy.contentUri, type: 'application/pdf', flags: 1 },
          ],
    )
    return copy
  }

  test('that is downloaded opens offline under its own name, and the next person finds no copy', async () => {
    const { server, block, item, content } = await setUp('file', 'Frações #1: 50%.pdf')
    const onOpened = jest.fn()
    await renderAs(
      server.student,
      <OnceDownloaded item={item}>
        <FileBlock block={block} onOpened={onOpened} />
      </OnceDownloaded>,
    )
    await press('Download')
    await screen.findByText(/On this device/)
    await server.goOffline()
    await press('Open file')

    const copy = await handedOver()
    expect(copy.name).toBe('Frações _1_ 50_.pdf')
    expect([...(await copy.bytes())]).toEqual([...content])
    await waitFor(() => expect(onOpened).toHaveBeenCalledTimes(1))
    clearLeftovers()
    expect(copy.exists).toBe(false)
  })

  test('is fetched by a signed link, and does not count as opened when no app can show it', async () => {
    const { server, block, statusOf } = await setUp('file')
    const download = jest.spyOn(File, 'downloadFileAsync')
    const onOpened = jest.fn()
    opener.mockRejectedValueOnce(new Error('No Activity found to handle Intent'))
    await renderAs(server.student, <FileBlock block={block} onOpened={onOpened} />)
    await press('Open file')

    await handedOver()
    expect(await statusOf(download.mock.lastCall[0])).toBe(200)
    await screen.findByText(/may need an app for its type/)
    expect(onOpened).not.toHaveBeenCalled()
  })
})
