import { readFileSync } from 'node:fs'
import { createServer, request } from 'node:http'
import type { AddressInfo } from 'node:net'
import type { Page } from '@playwright/test'
import { essay, expect, signIn, STORING_APP, test } from './support'

const FIRST_LOAD_LIMIT_BYTES = 800_000

async function waitUntilStored(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click()
  await expect(page.getByText('Ready', { exact: true })).toBeVisible()
}

test.use(STORING_APP)

test('the app starts with the server stopped, and an essay can be written in it', async ({
  device,
  server,
  school,
}) => {
  const exam = await school.publishTest({ questions: [essay('Why is 2/4 equal to 1/2?')] })
  let page = await device.open()
  await signIn(page, server, school.student)
  await expect(page.getByText('Downloaded', { exact: true })).toBeVisible()
  await waitUntilStored(page)
  await device.close()
  await server.stop('SIGKILL')

  page = await device.open()
  // Without the browser's own cache, only what the service worker stored is left.
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache')
  await page.goto(`${server.url}/app/profile`)
  await expect(page.getByText('No connection', { exact: true })).toBeVisible()
  const fonts = await page.evaluate(() =>
    Promise.all([...document.fonts].map(async (font) => (await font.load()).status)),
  )
  expect(fonts).toEqual(['loaded', 'loaded', 'loaded', 'loaded'])

  await page.getByRole('tab', { name: 'Home' }).click()
  await page.getByText(exam.title).click()
  await page.getByRole('button', { name: 'Start test' }).click()
  await page.getByRole('textbox', { name: 'Your answer' }).fill('Both are half.')
  await page.getByRole('button', { name: 'Submit', exact: true }).click()
  await page.getByRole('button', { name: 'Submit answers' }).click()

  await server.start()
  await expect
    .poll(async () => JSON.stringify(await school.student.get('/attempts')), { timeout: 60_000 })
    .toContain('Both are half.')
})

test('Home says "Ready for offline" only once the app is stored, which outlasts a lost file', async ({
  page,
  context,
  server,
  school,
}) => {
  await school.publishTest()
  let losing = true
  let lost = 0
  await context.route('**/*.ttf', (route) => {
    if (!losing || !route.request().serviceWorker()) return route.continue()
    lost++
    return route.abort()
  })
  await signIn(page, server, school.student)
  await expect(page.getByText('Almost ready. Stay connected')).toBeVisible()
  await expect.poll(() => lost).toBeGreaterThan(0)

  losing = false
  await expect(page.getByText('Ready for offline')).toBeVisible()
})

test('the service worker never answers for the API', async ({ pageFor, server, school }) => {
  const page = await pageFor(school.student)
  await waitUntilStored(page)
  await page.reload()
  expect((await page.goto('/app/home'))?.fromServiceWorker()).toBe(true)
  for (const path of ['/health', '/home', '/classes', '/apple']) {
    expect((await page.goto(server.url + path))?.headers()['content-type'], path).toContain('json')
  }
})

test('a new release waits for a start with no other tab open', async ({
  page,
  context,
  server,
  school,
}) => {
  // Passes everything through, except that the worker's script can be made to differ.
  let release = 1
  const proxy = createServer((incoming, outgoing) => {
    if (incoming.url === '/sw.js') {
      const script = `${readFileSync('dist/web/sw.js', 'utf8')}\n// release ${release}`
      return outgoing.writeHead(200, { 'content-type': 'text/javascript' }).end(script)
    }
    const { method, headers } = incoming
    const onward = request(server.url + incoming.url, { method, headers }, (reply) =>
      reply.pipe(outgoing.writeHead(reply.statusCode ?? 502, reply.headers)),
    )
    incoming.pipe(onward.on('error', () => outgoing.destroy()))
  })
  await new Promise<void>((resolve) => proxy.listen(0, '127.0.0.1', resolve))
  const url = `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`
  const isWaiting = () =>
    page
      .evaluate(async () => !!(await navigator.serviceWorker.ready).waiting)
      .catch(() => 'reloading')

  try {
    await page.goto(url)
    await signIn(page, server, school.student)
    await waitUntilStored(page)
    const other = await context.newPage()
    release = 2
    await other.goto(url)
    await expect.poll(isWaiting).toBe(true)

    await page.reload()
    await waitUntilStored(page)
    expect(await isWaiting()).toBe(true)

    await other.close()
    // The browser goes on counting a closed tab for a moment, so this may take a second start.
    await expect(async () => {
      await page.reload()
      await expect.poll(isWaiting, { timeout: 10_000 }).toBe(false)
    }).toPass({ timeout: 90_000 })
    await waitUntilStored(page)
  } finally {
    proxy.close().closeAllConnections()
  }
})

test('the first load stays under 800 KB of compressed JavaScript', () => {
  const scripts = [...readFileSync('dist/web/index.html', 'utf8').matchAll(/<script src="(.+?)"/g)]
  const sizes = scripts.map(([, path]) => readFileSync(`dist/web${path}.gz`).length)
  expect(sizes.length).toBeGreaterThan(0)
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(FIRST_LOAD_LIMIT_BYTES)
})
