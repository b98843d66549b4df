import { existsSync, mkdtempSync, rmSync, statSync, symlinkSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { Readable } from 'node:stream'
import { text } from 'node:stream/consumers'
import { Upload } from '@tus/server'
import { expect, onTestFinished, test } from 'vitest'
import { diskStorage } from './diskStorage'

const OTHER_DISK = '/dev/shm'
const hasOtherDisk = existsSync(OTHER_DISK) && statSync(OTHER_DISK).dev !== statSync(tmpdir()).dev

function folderIn(parent: string) {
  const folder = mkdtempSync(join(parent, 'hybrid-school-test-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  return folder
}

test.runIf(hasOtherDisk)(
  'an upload is kept in a folder that was moved to another disk',
  async () => {
    const dataDir = folderIn(tmpdir())
    symlinkSync(folderIn(OTHER_DISK), join(dataDir, 'storage'))
    const storage = diskStorage(dataDir)
    const uploads = await storage.openUploads()
    await uploads.create(new Upload({ id: 'one', size: 6, offset: 0 }))
    await uploads.write(Readable.from(['lesson']), 'one', 0)
    await storage.keepUpload('one', 'media/one')
    await uploads.remove('one')
    expect(await text(await storage.read('media/one'))).toBe('lesson')
  },
)

test('a stream that fails before it is read fails its own put, and one that is not read is closed', async () => {
  const dataDir = folderIn(tmpdir())
  const storage = diskStorage(dataDir)
  const failing = new Readable().destroy(new Error('cannot open'))
  await expect(storage.put('media/one', failing)).rejects.toThrow('cannot open')

  writeFileSync(join(dataDir, 'storage', 'reports'), '')
  const unread = Readable.from(['report'])
  await expect(storage.put('reports/one', unread)).rejects.toThrow('EEXIST')
  expect(unread.destroyed).toBe(true)
})
