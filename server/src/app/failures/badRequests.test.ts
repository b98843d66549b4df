import { ClientEvent, SyncEntry } from '@hybrid-school/core'
import { expect, test } from 'vitest'
import { CONNECTION_LIMITS } from '../../platform/http/connections'
import { AS_PDF, creationHeaders, noise, TUS_BODY, tusHeaders } from '../../testing/media'
import { branchesOf, ODD_TEXT, shapeOf } from './testing/breakages'
import { PATIENCE } from './testing/patience'
import { startTrial } from './testing/trial'

const JSON_TYPE = 'application/json'

const NOT_AN_OBJECT = [
  ...['{', '{"a":', '{"a":1}}', 'null', '1e999', '"text"', '\0', 'a=1&b=2', '['.repeat(50_000)],
  Buffer.from('{"title":"x"}', 'utf16le'),
  Buffer.from([0x7b, 0xff, 0xfe, 0x7d]),
]
const NOT_JSON = [
  'text/plain',
  'text/html',
  'multipart/form-data',
  'application/x-www-form-urlencoded',
  ';',
  '*/*',
]

const ODD_HEADERS = ['', '-1', '1.5', '9'.repeat(30), 'x'.repeat(5000), '\xff\xfe', '__proto__']
const base64 = (text) => Buffer.from(text).toString('base64')
const ODD_BY_HEADER = {
  range: [
    'bytes=',
    'bytes=-',
    'bytes=-0',
    'bytes=5-2',
    'bytes=100-',
    'bytes=-1e9',
    'bytes=0-1,3-4',
    `bytes=0-${'9'.repeat(400)}`,
    'items=0-1',
  ],
  'if-range': [],
  'if-none-match': ['*'],
  'accept-encoding': ['br;q=x'],
  origin: ['null', 'http://[', 'http://localhost:99999'],
  authorization: ['Bearer', 'Bearer a b', `Bearer ${'a'.repeat(5000)}`, 'Basic YTpi'],
}
const ODD_BY_TUS_HEADER = {
  'tus-resumable': ['0.2.2'],
  'content-type': [JSON_TYPE],
  'upload-offset': ['50', '101'],
  'upload-length': ['1', String(2 ** 53)],
  'upload-defer-length': ['1'],
  'upload-concat': ['partial', 'final;/uploads/a /uploads/b'],
  'upload-checksum': ['sha1 !'],
  'upload-metadata': [
    ...['filename', 'filename !!!', 'a YQ==,a YQ==', ',', '__proto__ YQ=='],
    ...[...ODD_TEXT, '\0', '../..', 'x'.repeat(3000)].map((text) =>
      ['filename', 'filetype', 'kind'].map((key) => `${key} ${base64(text)}`).join(','),
    ),
  ],
}

function* oddHeaders(byName: Record<string, string[]>) {
  for (const [name, values] of Object.entries(byName)) {
    for (const value of [...ODD_HEADERS, ...values]) {
      yield [`${name}: ${value.slice(0, 40)}`, { [name]: value }]
    }
  }
}

/** The places in a schema that set no limit on their size. */
function* unbounded(shape, path) {
  for (const branch of branchesOf(shape)) {
    const { type, maxLength, pattern, maxItems, items, properties, additionalProperties } = branch
    const fixed =
      branch.enum ?? branch.const ?? (pattern && !/[*+]|,\}/.test(pattern.replace(/\\./g, '')))
    if (type === 'string' && maxLength === undefined && fixed !== '' && !fixed) yield path
    if (type === 'array' && maxItems === undefined) yield path
    if (additionalProperties && branch.maxProperties === undefined) yield path
    for (const [key, inner] of Object.entries({ ...properties, ...(items && { 0: items }) })) {
      yield* unbounded(inner, `${path}.${key}`)
    }
  }
}

test('every text, list and map that a request or socket event can hold has a limit', async () => {
  const { routes } = await startTrial()
  const schemas = routes.flatMap(([name, { schema }]) =>
    ['params', 'querystring', 'headers', 'body'].flatMap((part) =>
      schema?.[part] ? [[`${name} ${part}`, schema[part]]] : [],
    ),
  )
  expect(schemas.length).toBeGreaterThan(100)
  schemas.push(['sync entry', SyncEntry], ['socket event', ClientEvent])
  expect(schemas.flatMap(([name, schema]) => [...unbounded(shapeOf(schema), name)])).toEqual([])
})

test(
  'a body that is too large, not JSON or of another type is refused by every route',
  PATIENCE,
  async () => {
    const { routes, faults, counts, check, furnish } = await startTrial()
    const { requestTo, callerOf } = await furnish()
    for (const [name, route] of routes) {
      if (!/^(POST|PATCH)/.test(name) || name.includes('/uploads')) continue
      const request = requestTo(name)
      const send = (label, payload, type, expected) => {
        const headers = { ...request.headers, ...(type && { 'content-type': type }) }
        return check(
          `${name} ${label}`,
          callerOf(route),
          { ...request, payload, headers },
          expected,
        )
      }
      const ownType = request.headers['content-type'] ?? JSON_TYPE
      const tooLarge = Buffer.alloc((route.bodyLimit ?? CONNECTION_LIMITS.bodyLimit) + 1)
      await send('too large', tooLarge, ownType, { refusal: true, naming: 'B' })

      const expected = { refusal: !!route.schema?.body }
      for (const payload of NOT_AN_OBJECT)
        await send(String(payload).slice(0, 20), payload, ownType, expected)
      for (const type of [undefined, ...NOT_JSON]) await send(`as ${type}`, '{}', type, expected)
    }
    expect(faults).toEqual([])
    expect(counts.refused).toBeGreaterThan(500)
  },
)

test('no odd header or address gets anything worse than a refusal', PATIENCE, async () => {
  const { routes, faults, counts, check, furnish } = await startTrial()
  const { requestTo, callerOf, teacher } = await furnish()
  for (const name of ['GET /auth/me', 'GET /media/:id', 'GET /reports/:id/pdf']) {
    const request = requestTo(name)
    for (const [label, headers] of oddHeaders(ODD_BY_HEADER)) {
      await check(`${name} ${label}`, teacher, { ...request, headers })
    }
  }
  for (const [name, route] of routes) {
    if (!name.startsWith('GET') || name === 'GET /openapi.json') continue
    const request = requestTo(name)
    for (const tail of [
      '%',
      '/%00',
      '?%',
      '?__proto__=1&a[b]=2',
      '?signature=..',
      '?signature=a&signature=b',
    ]) {
      await check(name + tail, callerOf(route), { ...request, url: request.url + tail })
    }
  }
  expect(faults).toEqual([])
  expect(counts.refused).toBeGreaterThan(100)
})

test(
  'no odd tus header gets anything worse than a refusal, or leaves a file that cannot be served',
  PATIENCE,
  async () => {
    const { faults, counts, check, furnish } = await startTrial()
    const { teacher } = await furnish()
    const tus = { ...tusHeaders(teacher), ...TUS_BODY }
    const creation = { ...tus, ...creationHeaders(100, AS_PDF) }
    const payload = noise(100)
    for (const [label, odd] of oddHeaders(ODD_BY_TUS_HEADER)) {
      const send = (method, url, headers, payload?) =>
        check(`${method} ${url} ${label}`, teacher, { method, url, headers, payload })
      const whole = await send('POST', '/uploads', { ...creation, ...odd }, payload)
      const begun = await send('POST', '/uploads', creation)
      const { location } = begun.headers
      await send('HEAD', location, { ...tus, ...odd })
      await send('PATCH', location, { ...tus, 'upload-offset': '0', ...odd }, payload)
      await send('HEAD', location, tus)
      for (const { mediaUrl } of [whole.json(), begun.json()]) {
        if (mediaUrl) for (const url of [mediaUrl, `${mediaUrl}/info`]) await send('GET', url)
      }
    }
    expect(faults).toEqual([])
    expect(counts.refused).toBeGreaterThan(100)
  },
)
