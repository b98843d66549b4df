import { readFile } from 'node:fs/promises'
import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { Upload } from '@tus/server'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { AS_PDF, noise, upload } from '../../testing/media'
import { onPostgres, PATIENCE } from '../../testing/processes'
import { hasS3, startS3 } from '../../testing/s3'
import { startTestServer } from '../../testing/testServer'
import { readSettings } from '../settings'
import { openStorage } from './open'
import { S3Bucket } from './s3Bucket'

const MIB = 1024 * 1024

async function listed(keys: AsyncIterable<string>) {
  const all = []
  for await (const key of keys) all.push(key)
  return all.sort()
}

async function* failingAfter(content: Buffer) {
  yield content
  throw new Error('cut')
}

// The stores know nothing of the database, so one engine's run is enough.
describe.each(['disk', 'S3'])('the %s store', (kind) => {
  const storeTest = test.runIf(!onPostgres() && (kind === 'disk' || hasS3()))

  async function setUp() {
    const s3 = kind === 'S3' ? (await startS3()).s3 : undefined
    const { storage } = (await startTestServer({ settings: { s3 } })).services
    const read = async (key, range?) => buffer(await storage.read(key, range))
    return { storage, read }
  }

  storeTest('keeps objects whole or not at all, and reads ranges of them', PATIENCE, async () => {
    const { storage, read } = await setUp()
    const large = noise(17 * MIB)
    await storage.put('media/large', Readable.from([large]))
    await storage.put('reports/small.pdf', new Uint8Array([1, 2, 3]))
    await expect(storage.put('media/cut', Readable.from(failingAfter(large)))).rejects.toThrow()

    expect(await listed(storage.keys())).toEqual(['media/large', 'reports/small.pdf'])
    expect(await storage.read('media/cut')).toBeUndefined()
    expect((await storage.withFile('media/large', (path) => readFile(path))).equals(large)).toBe(
      true,
    )
    expect([...(await read('reports/small.pdf', { start: 1, end: 2 }))]).toEqual([2, 3])

    // A slow phone holds its connection, and must not keep the others waiting.
    const held = await Promise.all(
      Array.from({ length: 60 }, () => storage.read('media/large', { start: 0, end: MIB })),
    )
    for (const stream of held) stream.destroy()

    await storage.remove('media/large')
    await storage.remove('media/large')
    expect(await listed(storage.keys())).toEqual(['reports/small.pdf'])
  })

  storeTest('joins an upload rightly however its requests overlap', PATIENCE, async () => {
    const { storage, read } = await setUp()
    const uploads = await storage.openUploads()
    const requests = fc.array(
      fc.record({ back: fc.nat(300), bytes: fc.integer({ min: 1, max: 300 }) }),
    )
    await fc.assert(
      fc.asyncProperty(fc.uuid(), requests, async (id, requests) => {
        const content = noise(1000)
        await uploads.create(new Upload({ id, size: content.length, offset: 0 }))
        let reached = 0
        for (const { back, bytes } of [...requests, { back: 1, bytes: content.length }]) {
          const start = Math.max(0, reached - back)
          const piece = content.subarray(start, start + bytes)
          if (piece.length === 0) continue
          reached = Math.max(reached, await uploads.write(Readable.from([piece]), id, start))
          expect((await uploads.getUpload(id)).offset).toBe(reached)
        }
        await storage.keepUpload(id, 'media/joined')
        await uploads.remove(id)
        // A second process that was finishing it too must not replace the file.
        await expect(storage.keepUpload(id, 'media/joined')).rejects.toBeDefined()
        expect((await read('media/joined')).equals(content)).toBe(true)
      }),
      { seed: 1, numRuns: 15 },
    )
  })
})

describe.runIf(!onPostgres() && hasS3())('an S3 server', PATIENCE, () => {
  test('that is set up wrongly is named by its setting, without secrets', async () => {
    const { env, stop } = await startS3()
    const open = (changes) => openStorage(readSettings({ ...env, ...changes }))
    await expect(open({ S3_BUCKET: 'other' })).rejects.toThrow(/no bucket named as S3_BUCKET/)
    await expect(open({ S3_SECRET_ACCESS_KEY: 'wrong' })).rejects.toThrow(
      /refused S3_ACCESS_KEY_ID/,
    )
    await stop()
    await expect(open({})).rejects.toThrow(
      /^Could not use the store at S3_ENDPOINT: .*ECONNREFUSED/,
    )
  })

  test('that is down is said to be so, and works again once it is back', async () => {
    const store = await startS3()
    const { app, addNetwork } = await startTestServer({ settings: { s3: store.s3 } })
    const { admin } = await addNetwork()
    const content = noise(9 * MIB)
    const url = await upload(app, admin, content, AS_PDF)
    expect(await listed(new S3Bucket(store.s3).keys())).toEqual([url.slice(1)])

    await store.stop()
    expect(await admin.send('GET', url)).toMatchObject({
      status: 503,
      body: { code: 'unavailable' },
    })
    await expect(upload(app, admin, content, AS_PDF)).rejects.toThrow('file store is not working')
    expect((await admin.send('GET', '/users')).status).toBe(200)

    await store.start()
    const again = await upload(app, admin, content, AS_PDF)
    const { rawPayload } = await app.inject({ url: again, headers: admin.headers })
    expect(rawPayload.equals(content)).toBe(true)
  })
})

test('a store that is half set is refused', () => {
  expect(() => readSettings({ S3_BUCKET: 'school', S3_ACCESS_KEY_ID: 'key' })).toThrow(
    /^S3_ENDPOINT must be set, as S3_BUCKET is.\nS3_SECRET_ACCESS_KEY must/,
  )
})
