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
import { Device } from './device'
import { openSignedIn, signIn } from './sign-in'

interface Fixtures {
  /** For `test.use({ serverOptions: { command: 'demo' } })`. */
  serverOptions: ServerOptions
  /** This test's own server, running. */
  server: ServerProcess
  school: SampleSchool
  /** A browser of the user's own, signed in. A bare `{ email }` signs in through the screens. */
  pageFor: (user: { email: string }, options?: BrowserContextOptions) => Promise<Page>
  device: Device
  /** Fails the test if a page in the context throws, or asks anything of another host. */
  watch: (context: BrowserContext) => BrowserContext
}

function leavesThisMachine(address: string) {
  const { protocol, hostname } = new URL(address)
  return /^(http|ws)s?:$/.test(protocol) && hostname !== '127.0.0.1'
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, use, testInfo) => {
    const server = await ServerProcess.create(serverOptions)
    try {
      await server.start()
      await use(server)
      if (testInfo.status !== testInfo.expectedStatus) {
        await testInfo.attach('server output', { body: server.output.join('\n') })
      }
    } finally {
      await server.dispose()
    }
  },

  baseURL: ({ server }, use) => use(server.url),

  school: async ({ server }, use) => use(await createSampleSchool(server)),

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
          ...options,
        }),
      ),
    )
    await use(device)
    await device.dispose()
  },
})
