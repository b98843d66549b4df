import { once } from 'node:events'
import { readdirSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import { createServer } from 'node:http'
import { join } from 'node:path'
import { buffer } from 'node:stream/consumers'
import { HOUR_MS } from '@hybrid-school/core'
import { expect, onTestFinished, test, vi } from 'vitest'
import { startTestServer } from '../../testing/testServer'
import { toApiError } from '../http/errorHandler'
import { enqueueJob } from '../jobs/queue'
import { JobRunner } from '../jobs/runner'
import { openS3Storage } from './s3Storage'

/** A job that copies an object from a store that sends its first half and then falls silent. */
async function setUp() {
  const store = { stalls: true, reads: 0 }
  const http = createServer((request, reply) => {
    if (request.method === 'HEAD') return reply.end()
    store.reads++
    reply.writeHead(200, { 'content-length': 10 }).write('first')
    if (!store.stalls) reply.end(' half')
  })
  await once(http.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => http.close().closeAllConnections())

  const { app, services, clock, addNetwork } = await startTestServer()
  const { dataDir } = services.settings
  const endpoint = `http://127.0.0.1:${http.address().port}`
  const keys = { accessKeyId: 'key', secretAccessKey: 'secret' }
  const settings = { endpoint, bucket: 'school', region: 'us-east-1', ...keys }

  const copied = []
  async function newProcess(silenceMs?) {
    const storage = await openS3Storage(settings, dataDir, silenceMs)
    const jobs = new JobRunner(services, app.log.child({}, { level: 'silent' }))
    const copy = async (path) => copied.push(await readFile(path, 'utf8'))
    jobs.handle('copy', { run: (key, signal) => storage.withFile(key, copy, signal) })
    return { jobs, storage }
  }
  await enqueueJob((await addNetwork()).scope, 'copy', 'media/video')
  const copies = () => readdirSync(join(dataDir, 'copies'))
  return { store, clock, copied, copies, newProcess }
}

test('a store that falls silent in mid-reply times out, and the job is tried again', async () => {
  const { store, clock, copied, newProcess } = await setUp()
  const { jobs, storage } = await newProcess(500)
  await jobs.runDue()
  expect(copied).toEqual([])
  const refusal = await buffer(await storage.read('media/video')).catch(toApiError)
  expect(refusal).toMatchObject({ status: 503, code: 'unavailable' })

  store.stalls = false
  clock.advance(HOUR_MS)
  // With the usual patience: on a busy machine, half a second can pass in a sound reply too.
  await (await newProcess()).jobs.runDue()
  expect(copied).toEqual(['first half'])
})

test('stopping does not wait for a silent store, and leaves the job to the next process', async () => {
  const { store, copied, copies, newProcess } = await setUp()
  const { jobs } = await newProcess()
  jobs.start()
  await vi.waitUntil(() => store.reads > 0, { timeout: 20_000 })
  await jobs.stop()
  expect(copies()).toEqual([])

  store.stalls = false
  await (await newProcess()).jobs.runDue()
  expect(copied).toEqual(['first half'])
})
