import { PIECE_BYTES, type HomeItem } from '@hybrid-school/core'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { Directory, File, Paths } from 'expo-file-system'
import { createDownloadServer } from '../../api/media'
import { sha256 } from '../../platform/sha256'
import { foreignPage, noConnection, startStandIn } from '../../testing/standIn'
import { afterThisTest } from '../../testing/cleanup'
import { deviceStorage, forgetDownloads } from './device'
import { Downloader } from './downloader'
import { MAX_PIECES_PER_REQUEST, SPARE_BYTES } from './fileFetcher'
import { downloadStatus, type Connection } from './status'

afterEach(() => jest.restoreAllMocks())

/** A class with one file of ten pieces, and a phone on a line so slow that it asks for one at a time. */
async function setUp({ pieces = 10, msPerRequest = 5000 } = {}) {
  const server = await startStandIn()
  const { teacher, student, group } = server
  const addFile = async (bytes: Buffer) =>
    server.fileBlock(await server.upload(server.app, teacher, bytes, server.AS_PDF))
  const content = server.noise(pieces * PIECE_BYTES)
  const block = await addFile(content)
  const lesson = await server.publishClass(teacher, [group], { blocks: [block] })
  const listed = async (): Promise<HomeItem[]> => {
    const home = await student.get('/home')
    return [...home.todo, ...home.recommended]
  }
  const item = (await listed())[0]!
  const held: [string, boolean][] = []
  let time = 0

  async function launch(connection: Connection = 'wifi', accountKey = student.id as string) {
    const downloader = new Downloader({
      storage: deviceStorage(accountKey),
      server: createDownloadServer(server.clientFor(student)),
      sha256,
      now: () => (time += msPerRequest),
      schedule: () => () => {},
      makeRoom: async () => false,
      onHeld: async ({ title }, isHeld) => void held.push([title, isHeld]),
    })
    afterThisTest(() => downloader.stop())
    downloader.setConnection(connection)
    await downloader.start()
    await downloader.idle()
    const status = (of = item) =>
      downloadStatus(
        of,
        downloader.shelf.state.getState().downloads[of.itemId],
        downloader.conditions(),
      )
    const fetch = async (items = [item]) => (await downloader.download(items), downloader.idle())
    return Object.assign(downloader, { status, fetch })
  }

  /** Hands the request for the piece at `index` to `meddler`. */
  const atPiece = (index: number, meddler: typeof noConnection) =>
    server.meddle((request, forward) =>
      String(request.headers.Range).startsWith(`bytes=${index * PIECE_BYTES}-`)
        ? meddler(request, forward)
        : forward(),
    )
  const folder = new Directory(Paths.document, 'media', 'shared')
  const files = () => (folder.exists ? (folder.list() as File[]) : [])
  const holds = (...expected: Buffer[]) =>
    files().length === expected.length &&
    expected.every((bytes) => files().some((file) => bytes.equals(file.bytesSync())))
  /** The ranges asked for since the last call. */
  const ranges = () =>
    server.requests
      .splice(0)
      .flatMap(({ headers }) => headers.Range ?? [])
      .map((range) => String(range).match(/\d+/g)!.map(Number) as [number, number])
  const fields = { content, block, lesson, item, held, launch, listed, addFile }
  return { ...server, ...fields, atPiece, files, holds, ranges }
}

test('a drop at 40% shows no badge, and on reconnection goes on from that byte', async () => {
  const { launch, atPiece, meddle, ranges, holds, content, held } = await setUp()
  const phone = await launch()
  atPiece(4, noConnection)
  await phone.fetch()
  expect(phone.status()).toMatchObject({
    phase: 'waitingForConnection',
    storedBytes: 4 * PIECE_BYTES,
  })
  expect(held).toEqual([])
  meddle()
  ranges()
  phone.setConnection('wifi')
  await phone.idle()
  expect(ranges()[0]![0]).toBe(4 * PIECE_BYTES)
  expect([phone.status().phase, holds(content)]).toEqual(['downloaded', true])
  expect(held).toEqual([['Adding fractions', true]])
})

test('after a kill that tore the end of a file, it goes on from the last good piece', async () => {
  const { launch, atPiece, meddle, ranges, holds, files, content } = await setUp()
  atPiece(4, noConnection)
  const killed = await launch()
  await killed.fetch()
  killed.stop()
  const [file] = files()
  file!.write(file!.bytesSync().fill(0, 3 * PIECE_BYTES + 100))
  meddle()
  ranges()
  expect((await launch()).status().phase).toBe('downloaded')
  expect([ranges()[0]![0], holds(content)]).toEqual([3 * PIECE_BYTES, true])
})

test('a download opens offline after a restart, and loses its badge with a file', async () => {
  const { launch, meddle, files, lesson, held, holds, content } = await setUp({ pieces: 1 })
  await (await launch()).fetch()
  meddle(noConnection)
  const restarted = await launch('offline')
  expect(restarted.status().phase).toBe('downloaded')
  expect(await restarted.shelf.readContent(lesson.id, lesson.revision)).toMatchObject({
    blocks: lesson.blocks,
  })

  files()[0]!.delete()
  meddle()
  const again = await launch()
  expect([again.status().phase, held.at(-1)![1]]).toEqual(['damaged', false])
  await again.fetch()
  expect([again.status().phase, holds(content)]).toEqual(['downloaded', true])
})

test('too little space is refused beforehand, with the amount to free', async () => {
  const { launch, ranges } = await setUp()
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(SPARE_BYTES + 2 * PIECE_BYTES)
  const phone = await launch()
  await phone.fetch()
  expect(phone.status().problem).toBe('Not enough space. Free 2 MB and try again.')
  expect(ranges()).toEqual([])
})

test('a disk that fills in mid-download gets a message, no broken copy and its room back', async () => {
  const { launch, atPiece, files } = await setUp()
  await AsyncStorage.setItem('queue/answer', 'kept')
  const phone = await launch()
  atPiece(4, (_request, forward) => {
    jest.spyOn(File.prototype, 'open').mockImplementation(() => {
      throw new Error('No space left on device')
    })
    return forward()
  })
  await phone.fetch()
  expect(phone.status()).toMatchObject({
    phase: 'failed',
    problem: expect.stringMatching(/is full/),
  })
  expect([files(), await AsyncStorage.getItem('queue/answer')]).toEqual([[], 'kept'])
})

test('a file replaced in mid-download is dropped for its successor', async () => {
  const { launch, atPiece, addFile, noise, teacher, lesson, holds } = await setUp()
  const successor = noise(1000)
  atPiece(4, async (_request, forward) => {
    await teacher.patch(`/classes/${lesson.id}`, { blocks: [await addFile(successor)] })
    return forward()
  })
  const phone = await launch()
  await phone.fetch()
  expect([phone.status().phase, holds(successor)]).toEqual(['downloaded', true])
})

test('bytes changed on the way are never stored', async () => {
  const { launch, atPiece, holds, content } = await setUp()
  atPiece(2, async (_request, forward) => {
    const reply = await forward()
    new Uint8Array(reply.data)[7]! ^= 1
    return reply
  })
  const phone = await launch()
  await phone.fetch()
  expect(phone.status().problem).toMatch(/did not arrive as it was sent/)
  expect(holds(content.subarray(0, 2 * PIECE_BYTES))).toBe(true)
})

test.each([200, 403])(
  'a Wi-Fi sign-in page (%i) is not stored and removes nothing',
  async (status) => {
    const { launch, atPiece, meddle, holds, content } = await setUp()
    atPiece(2, foreignPage(status))
    const phone = await launch()
    await phone.fetch()
    meddle(foreignPage(status))
    await phone.fetch()
    expect(phone.status().phase).toBe('waitingForConnection')
    expect(holds(content.subarray(0, 2 * PIECE_BYTES))).toBe(true)
  },
)

test('an update fetches only what changed, and the old copy stays until it is whole', async () => {
  const server = await setUp({ pieces: 1 })
  const { teacher, lesson, block, content, holds } = server
  const phone = await server.launch()
  await phone.fetch()
  const added = server.noise(3 * PIECE_BYTES)
  await teacher.patch(`/classes/${lesson.id}`, { blocks: [block, await server.addFile(added)] })
  const changed = await server.listed()
  expect(phone.status(changed[0]).phase).toBe('outdated')

  server.ranges()
  server.atPiece(2, noConnection)
  await phone.fetch(changed)
  expect((await phone.shelf.readContent(lesson.id, lesson.revision))?.revision).toBe(
    lesson.revision,
  )
  server.meddle()
  await phone.fetch(changed)
  expect(server.ranges().map(([start]) => start / PIECE_BYTES)).toEqual([0, 1, 2, 2])
  expect([phone.status(changed[0]).phase, holds(content, added)]).toEqual(['downloaded', true])
  expect(await phone.shelf.readContent(lesson.id, lesson.revision)).toBeUndefined()
})

test('our refusal removes a class, which returns with its progress when assigned again', async () => {
  const server = await setUp({ pieces: 1 })
  const { launch, listed, teacher, student, group, lesson, files } = server
  // A student keeps a class that they have finished, so this one has a block to go.
  const blocks = [...lesson.blocks, server.textBlock('<p>Last</p>')]
  await teacher.patch(`/classes/${lesson.id}`, { blocks })
  const phone = await launch()
  await phone.fetch(await listed())
  expect(files()).toHaveLength(1)
  const completedBlockIds = [lesson.blocks[0]!.id]
  await student.post('/progress', { classId: lesson.id, completedBlockIds })
  await teacher.patch(`/classes/${lesson.id}`, { groupIds: [] })
  await phone.fetch()
  expect([phone.status().phase, files(), await listed()]).toEqual(['absent', [], []])

  await teacher.patch(`/classes/${lesson.id}`, { groupIds: [group.id] })
  const again = await listed()
  expect(again).toMatchObject([{ completedBlockIds }])
  await phone.fetch(again)
  expect(phone.status(again[0]).phase).toBe('downloaded')
})

test('group work, a test and remedial work all download, earliest due first', async () => {
  const server = await setUp({ pieces: 1 })
  const { teacher, student, group, clock } = server
  await server.publishTest(teacher, [group], { dueAt: clock.in(9e8) })
  const blocks = [await server.addFile(server.noise(1000))]
  const extra = await server.publishClass(teacher, [], {
    title: 'Extra',
    blocks,
    dueAt: clock.in(1e8),
  })
  await teacher.post('/assignments/remedial', {
    itemType: 'class',
    itemId: extra.id,
    studentIds: [student.id],
  })
  await (await server.launch()).fetch(await server.listed())
  expect(server.held.map(([title]) => title)).toEqual([
    'Extra',
    'Fractions check',
    'Adding fractions',
  ])
  expect(server.files()).toHaveLength(2)
})

test('mobile data is used only once it is allowed', async () => {
  const { launch, ranges } = await setUp({ pieces: 1 })
  const phone = await launch('mobileData')
  await phone.fetch()
  expect([phone.status().phase, ranges()]).toEqual(['waitingForWifi', []])
  await phone.setWifiOnly(false)
  await phone.idle()
  expect(phone.status().phase).toBe('downloaded')
})

test('a pause outlasts a restart, and a cancel leaves nothing', async () => {
  const { launch, atPiece, lesson, files } = await setUp()
  const phone = await launch()
  atPiece(3, async (_request, forward) => (await phone.pause(lesson.id), forward()))
  await phone.fetch()
  const restarted = await launch()
  expect(restarted.status()).toMatchObject({ phase: 'paused', storedBytes: 3 * PIECE_BYTES })
  await restarted.cancel(lesson.id)
  expect([restarted.status().phase, files()]).toEqual(['absent', []])
})

test('downloads belong to one account, and go when it leaves', async () => {
  const { launch, files, student } = await setUp({ pieces: 1 })
  await (await launch()).fetch()
  expect((await launch('wifi', 'sibling')).status().phase).toBe('absent')
  expect(files()).toHaveLength(1)
  await forgetDownloads(student.id)
  expect(files()).toEqual([])
})

test('however fast the line, only a few pieces are asked for at a time', async () => {
  const { launch, ranges, holds, content } = await setUp({ pieces: 32, msPerRequest: 1 })
  await (await launch()).fetch()
  const largest = Math.max(...ranges().map(([start, end]) => end - start + 1))
  expect([largest, holds(content)]).toEqual([MAX_PIECES_PER_REQUEST * PIECE_BYTES, true])
})

test.each([null, '{"format":1,"val'])(
  'an index that reads as %s costs no file, and downloading again fetches none',
  async (text) => {
    const { launch, student, holds, content, ranges } = await setUp({ pieces: 2 })
    await (await launch()).fetch()
    const { writeText, removeText } = deviceStorage(student.id)
    await (text ? writeText('downloads', text) : removeText('downloads'))
    ranges()

    const phone = await launch()
    expect(holds(content)).toBe(true)
    await phone.fetch()
    expect([phone.status().phase, ranges()]).toEqual(['downloaded', []])

    await removeText('downloads')
    await forgetDownloads(student.id)
    expect(holds()).toBe(true)
  },
)

test('a kill at each step of a download leaves no false badge, and the next start finishes it', async () => {
  const { launch, student, item, content, holds, held, meddle } = await setUp({ pieces: 2 })
  let stepsLeft = Infinity
  const step = () => {
    if (stepsLeft-- <= 0) throw new Error('Killed')
  }
  for (const method of ['create', 'write', 'open', 'moveSync', 'delete']) {
    const real = File.prototype[method]
    jest.spyOn(File.prototype, method).mockImplementation(function (...args) {
      step()
      return real.apply(this, args)
    })
  }
  meddle(async (_request, forward) => (step(), forward()))

  let steps = 0
  for (let killed = true; killed; steps++) {
    await forgetDownloads(student.id)
    held.length = 0
    const dying = await launch('offline')
    await dying.download([item])
    stepsLeft = steps
    dying.setConnection('wifi')
    await dying.idle()
    dying.stop()
    killed = stepsLeft < 0
    stepsLeft = Infinity

    const phone = await launch('offline')
    expect(phone.status().phase === 'downloaded' && !holds(content)).toBe(false)
    phone.setConnection('wifi')
    await phone.idle()
    expect([steps, phone.status().phase, holds(content)]).toEqual([steps, 'downloaded', true])
    expect(await phone.shelf.readContent(item.itemId, item.revision)).toBeDefined()
    expect([steps, held.at(-1)]).toEqual([steps, [item.title, true]])
  }
  expect(steps).toBeGreaterThan(15)
})

test('a test that arrives during a long download goes first', async () => {
  const { launch, atPiece, meddle, publishTest, teacher, group, listed, held } = await setUp()
  const phone = await launch()
  await publishTest(teacher, [group])
  atPiece(2, async (_request, forward) => {
    meddle()
    await phone.download((await listed()).filter(({ itemType }) => itemType === 'test'))
    return forward()
  })
  await phone.fetch()
  expect(held.map(([title]) => title)).toEqual(['Fractions check', 'Adding fractions'])
})
