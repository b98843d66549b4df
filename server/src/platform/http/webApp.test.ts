import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'
import { expect, onTestFinished, test } from 'vitest'
import { startTestServer } from '../../testing/testServer'
import { webApp } from './webApp'

const BUNDLE = `index-${'a'.repeat(32)}.js`

async function setUp() {
  const root = mkdtempSync(join(tmpdir(), 'hybrid-school-web-'))
  onTestFinished(() => rmSync(root, { recursive: true }))
  const files = {
    'index.html': 'page',
    'sw.js': 'worker',
    [BUNDLE]: 'code',
    [`${BUNDLE}.gz`]: gzipSync('code'),
  }
  for (const [name, content] of Object.entries(files)) writeFileSync(join(root, name), content)
  const { app } = await startTestServer({ prepare: (app) => app.register(webApp, { root }) })
  return (url, headers = {}, method = 'GET') => app.inject({ url, headers, method })
}

test("the app's addresses give its page, with headers that plain HTTP allows", async () => {
  const get = await setUp()
  for (const url of ['/', '/app', '/app/classes/1?tab=2']) {
    const { body, headers } = await get(url, { 'accept-encoding': 'gzip, br' })
    expect([body, headers['cache-control']]).toEqual(['page', 'no-cache'])
    expect(headers['content-security-policy']).toContain("script-src 'self'")
    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests')
    expect(headers['strict-transport-security']).toBeUndefined()
  }
})

test('only files named by their content are cached for good', async () => {
  const get = await setUp()
  expect((await get(`/${BUNDLE}`, { 'accept-encoding': 'gzip, br' })).headers).toMatchObject({
    'cache-control': expect.stringContaining('immutable'),
    'content-encoding': 'gzip',
    'content-type': expect.stringContaining('javascript'),
  })
  expect((await get(`/${BUNDLE}`)).body).toBe('code')
  expect((await get('/sw.js')).headers['cache-control']).toBe('no-cache')
  expect((await get('/health')).headers['cache-control']).toBe('no-store')

  const missing = await get(`/old-${BUNDLE}`)
  expect(missing.json().code).toBe('not_found')
  expect(missing.headers['cache-control']).not.toContain('immutable')
})

test('only a development server on this machine may call from another origin', async () => {
  const get = await setUp()
  const preflight = (origin) =>
    get('/users', { origin, 'access-control-request-method': 'PATCH' }, 'OPTIONS')
  expect((await preflight('http://localhost:8081')).headers['access-control-allow-origin']).toBe(
    'http://localhost:8081',
  )
  expect(
    (await preflight('http://localhost.example.org')).headers['access-control-allow-origin'],
  ).toBeUndefined()
})
