import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test'
import { ApiUser } from '../../scripts/lib/api-user'
import { createSampleSchool, type SampleSchool } from '../../scripts/lib/sample-school'
import { type ServerOptions, ServerProcess } from '../../scripts/lib/server-process'
import { giveSampleNetwork } from './demo-data'
import { Device } from './device'
import { addNetwork } from './network'
import { openSignedIn, signIn } from './sign-in'

/** The demo, on a copy of a sample network that is already seeded. */
export const DEMO = { command: 'demo', seeded: true } as const

/** For a browser that goes offline or shows notifications. Others are spared storing the whole app. */
export const STORING_APP = { serviceWorkers: 'allow' } as const

interface WorkerFixtures {
  /** The server that this worker's last test left running. */
  spare: { server?: ServerProcess }
}

interface Fixtures {
  /** Any options give the test a new server: `test.use({ serverOptions: DEMO })`. */
  serverOptions: (ServerOptions & { seeded?: boolean }) | undefined
  /** Running, and this test's to stop. It may hold the networks of earlier tests. */
  server: ServerProcess
  /** In a network of its own. */
  school: SampleSchool
  /** A browser of the user's own, signed in. A bare `{ email }` signs in through the screens. */
  pageFor: (user: { email: string }, options?: BrowserContextOptions) => Promise<Page>
  device: Device
  /** Fails the test if a page in the context throws, or asks anything of another host. */
  watch: (context: BrowserContext) => BrowserContext
}

/** An address belongs to one person on a whole server. */
let schoolsMade = 0

/** A test's server answers too few requests for optimising, or a small heap, to be worth the work. */
const createServer = (options?: ServerOptions) =>
  ServerProcess.create({
    nodeArgs: ['--no-opt', '--single-threaded-gc', '--min-semi-space-size=16'],
    ...options,
  })

function leavesThisMachine(address: string) {
  const { protocol, hostname } = new URL(address)
  return /^(http|ws)s?:$/.test(protocol) && hostname !== '127.0.0.1'
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  serverOptions: [undefined, { option: true }],

  spare: [
    async ({ playwright: _needsNoOtherFixture }, use) => {
      const spare: WorkerFixtures['spare'] = {}
      await use(spare)
      await spare.server?.dispose()
    },
    { scope: 'worker' },
  ],

  // Playwright replaces a worker after a failure, so no test inherits what a failed one left.
  server: async ({ serverOptions, spare }, use, testInfo) => {
    const server = serverOptions
      ? await createServer(serverOptions)
      : (spare.server ??= await createServer())
    const linesBefore = server.output.length
    try {
      if (serverOptions?.seeded) await giveSampleNetwork(server)
      if (!server.running) await server.start()
      await use(server)
      if (testInfo.status !== testInfo.expectedStatus) {
        await testInfo.attach('server output', {
          body: server.output.slice(linesBefore).join('\n'),
        })
      }
    } finally {
      if (serverOptions) await server.dispose()
    }
  },

  baseURL: ({ server }, use) => use(server.url),

  school: async ({ server }, use) => {
    const domain = `riverside${++schoolsMade}.example`
    await use(await createSampleSchool(server, { domain, addNetwork }))
  },

  watch: async ({ server: _stoppedLast }, use) => {
    const faults: string[] = []
    const checkAddress = (request: { url(): string }) => {
      if (leavesThisMachine(request.url())) faults.push(`Request to ${request.url()}`)
    }
    await use((context) =>
      context
        .on('weberror', (error) => faults.push(`Uncaught: ${error.error().stack}`))
        .on('request', checkAddress)
        .on('page', (page) => page.on('websocket', checkAddress)),
    )
    expect(faults, 'uncaught page errors and requests to other hosts').toEqual([])
  },

  context: ({ context, watch }, use) => use(watch(context)),

  pageFor: async ({ browser, server, watch }, use) => {
    const contexts: BrowserContext[] = []
    await use(async (user, options) => {
      const context = watch(await browser.newContext(options))
      contexts.push(context)
      const page = await context.newPage()
      await (user instanceof ApiUser ? openSignedIn : signIn)(page, server, user)
      return page
    })
    await Promise.all(contexts.map((context) => context.close()))
  },

  device: async ({ playwright, launchOptions, server, watch }, use) => {
    const device = new Device(server.url, async (profile, options) =>
      watch(
        await playwright.chromium.launchPersistentContext(profile, {
          ...launchOptions,
          ...STORING_APP,
          ...options,
        }),
      ),
    )
    await use(device)
    await device.dispose()
  },
})
