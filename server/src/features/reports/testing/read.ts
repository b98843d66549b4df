import { execFileSync } from 'node:child_process'
import { parse } from 'csv-parse/sync'
import { expect } from 'vitest'
import type { Harness } from '../../../testing/harness'
import type { TestUser } from '../../../testing/people'

/** Makes a report, and gives the words of each page on one line. */
export async function pdfPages(app: Harness['app'], user: TestUser, request: object) {
  const reply = await app.inject((await user.post('/reports', request)).pdfUrl)
  expect(reply.headers['content-type']).toBe('application/pdf')
  const text = execFileSync('pdftotext', ['-raw', '-', '-'], { input: reply.rawPayload })
  // Each page ends in a form feed.
  const pages = String(text).split('\f').slice(0, -1)
  return pages.map((page) => page.replace(/\s+/g, ' '))
}

export const pdfText = async (...request: Parameters<typeof pdfPages>) =>
  (await pdfPages(...request)).join(' ')

export const csvRows = async (user: TestUser, path: string, query = '') =>
  parse<Record<string, string>>(await user.get(`${path}/csv${query}`), { bom: true, columns: true })
