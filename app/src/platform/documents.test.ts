import { File } from 'expo-file-system'
import { documents } from './documents'

afterEach(() => jest.restoreAllMocks())

/**
 * Ends the app at the file system's `step`th step, and says whether it got that far. On both
 * systems a move that overwrites is two steps, a delete and a rename: see `CopyMoveStrategy.kt`
 * and `FileSystemPath.swift` in expo-file-system.
 */
async function killedAt(step: number, work: () => Promise<void>) {
  const { moveSync, write, delete: remove } = File.prototype
  let steps = 0
  const pass = () => {
    if (++steps >= step) throw new Error('Killed')
  }
  jest.spyOn(File.prototype, 'delete').mockImplementation(function () {
    pass()
    remove.call(this)
  })
  jest.spyOn(File.prototype, 'write').mockImplementation(function (text) {
    pass()
    write.call(this, text.slice(0, 2))
    pass()
    write.call(this, text)
  })
  jest.spyOn(File.prototype, 'moveSync').mockImplementation(function (to, options) {
    if (options?.overwrite && to.exists) to.delete()
    pass()
    moveSync.call(this, to)
  })
  await work().catch((error) => expect(error.message).toBe('Killed'))
  jest.restoreAllMocks()
  return steps >= step
}

const STEPS = [1, 2, 3, 4, 5, 6, 7, 8]
const write = (name: string, text: string) => () => documents.write('account', name, text)

test.each([['older'], [null]])(
  'killed at any step of two writes in a row, a text that was %s is never lost or halved',
  async (before) => {
    for (const first of STEPS) {
      for (const second of STEPS) {
        const name = `${before}-${first}-${second}`
        if (before) await write(name, before)()
        const oldest = (await killedAt(first, write(name, 'first'))) ? before : 'first'
        const cutShort = await killedAt(second, write(name, 'second'))
        const allowed = cutShort ? [oldest, 'first', 'second'] : ['second']
        expect(allowed).toContain(await documents.read('account', name))
      }
    }
    expect(await killedAt(STEPS.at(-1), write(`${before}-1-8`, 'last'))).toBe(false)
  },
)

test('a text that is removed after a kill does not come back', async () => {
  for (const step of STEPS) {
    await write('removed', 'older')()
    await killedAt(step, write('removed', 'newer'))
    await documents.remove('account', 'removed')
    expect(await documents.read('account', 'removed')).toBeNull()
  }
})

test('a text is listed once, under its own name, wherever its write was cut short', async () => {
  for (const step of STEPS) {
    await documents.write(`lister-${step}`, 'edits', 'older')
    await killedAt(step, () => documents.write(`lister-${step}`, 'edits', 'newer'))
    expect(await documents.names(`lister-${step}`)).toEqual(['edits'])
  }
})
