import { spawn, type ChildProcess } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { existsSync, mkdtempSync, readFileSync, openSync, closeSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import which from 'which'
import { freePort } from '../../../scripts/lib/free-port'
import { packagePath } from '../platform/paths'

/** Where `npm test` installs it. */
export const SEAWEED_PREFIX = packagePath('.cache/seaweedfs')

export const NO_S3_SERVER =
  'There is no S3 server to test on: put `weed` (SeaweedFS) on the PATH, or micromamba, with which `npm test` installs it.'

const PATIENCE_MS = 120_000
const BUCKET = 'school'

export const mayNotSkip = () => !['', '0', 'false'].includes(process.env.CI ?? '')

export const findSeaweed = () =>
  which.sync('weed', { nothrow: true }) ?? [join(SEAWEED_PREFIX, 'bin/weed')].find(existsSync)

/** Starts a throw-away S3 server on loopback, with one empty bucket. */
export async function startSeaweed() {
  const program = findSeaweed()
  if (!program) throw new Error(NO_S3_SERVER)
  const folder = mkdtempSync(join(tmpdir(), 'hybrid-school-s3-'))
  const ports: Record<string, number> = {}
  for (const part of ['master', 'volume', 'filer', 's3']) {
    for (const flag of [`${part}.port`, `${part}.port.grpc`]) ports[flag] = await freePort()
  }
  const flags = Object.entries({
    ...ports,
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.peers': 'none',
    'master.electionTimeout': '1s',
    'master.heartbeatInterval': '100ms',
    'master.volumeSizeLimitMB': 1024,
    'volume.max': 100,
    'volume.minFreeSpace': 0,
    'filer.localSocket': join(folder, 'filer.sock'),
    s3: true,
    's3.localSocket': join(folder, 's3.sock'),
    's3.port.iceberg': 0,
  }).map(([name, value]) => `-${name}=${value}`)
  const endpoint = `http://127.0.0.1:${ports['s3.port']}`
  const credentials = { accessKeyId: 'tester', secretAccessKey: randomUUID() }
  const s3 = { endpoint, bucket: BUCKET, region: 'us-east-1', ...credentials }
  const { connect } = await import('../platform/storage/s3Bucket')
  const client = connect(s3)
  const log = join(folder, 'log')
  let child: ChildProcess | undefined
  const isRunning = () => child?.exitCode === null && child.signalCode === null

  /** It answers some time before its volumes are ready, so only a write shows that it is up. */
  async function tryWriting() {
    const probe = { Bucket: BUCKET, Key: 'probe' }
    await client.headBucket(probe).catch(() => client.createBucket(probe))
    await client.putObject({ ...probe, Body: Buffer.alloc(4096) })
    await client.deleteObject(probe)
    return true
  }

  async function start() {
    const env = {
      HOME: folder,
      AWS_ACCESS_KEY_ID: credentials.accessKeyId,
      AWS_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    }
    const output = openSync(log, 'a')
    child = spawn(program!, ['-logtostderr', 'server', ...flags], {
      cwd: folder,
      env,
      stdio: ['ignore', output, output],
    })
    closeSync(output)
    for (const deadline = Date.now() + PATIENCE_MS; isRunning() && Date.now() < deadline;) {
      if (await tryWriting().catch(() => false)) return
      await sleep(100)
    }
    throw new Error(`SeaweedFS did not start:\n${readFileSync(log, 'utf8').slice(-3000)}`)
  }

  async function stop() {
    if (!child || !isRunning()) return
    const exited = once(child, 'exit')
    child.kill('SIGKILL')
    await exited
  }

  async function remove() {
    await stop()
    client.destroy()
    rmSync(folder, { recursive: true })
  }

  await start().catch(async (error: unknown) => {
    await remove()
    throw error
  })
  const env = {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: BUCKET,
    S3_ACCESS_KEY_ID: credentials.accessKeyId,
    S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
  }
  return { s3, env, start, stop, remove }
}
