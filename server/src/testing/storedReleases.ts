import { createHash } from 'node:crypto'
import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { gunzipSync } from 'node:zlib'
import { sqliteFile } from '../platform/db/open'
import { packagePath } from '../platform/paths'

/** Who and what is in a release's stored school. */
export interface Cast {
  /** When the last of it was stored, in epoch milliseconds. Tests set their clocks from this. */
  storedAt: number
  people: Record<string, { id: string; email: string; token: string }>
  ids: Record<string, string>
}

/** What the release itself answered to `GET path`: JSON, or the SHA-256 of a file. */
export interface Reply {
  as: string
  path: string
  body: unknown
}

export const STORED_RELEASES = readdirSync(packagePath('stored')).filter((name) => /^\d/.test(name))

export const sha256Of = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex')

/** What a release stored, as `stored/README.md` describes it. */
export function storedRelease(version: string) {
  const path = (name: string) => join(packagePath('stored'), version, name)
  const unzip = (name: string) => gunzipSync(readFileSync(path(`${name}.gz`)))
  const copyMedia = (dataDir: string) => cpSync(path('server'), dataDir, { recursive: true })
  return {
    ...(JSON.parse(readFileSync(path('cast.json'), 'utf8')) as Cast),
    path,
    text: (name: string) => unzip(name).toString(),
    copyMedia,
    copyDataDir(dataDir: string) {
      copyMedia(dataDir)
      writeFileSync(sqliteFile(dataDir), unzip('database.sqlite'))
    },
  }
}

/** How the server must mark the unsent work that each stored device holds. */
export function unsentWorkOf({ ids }: Pick<Cast, 'ids'>) {
  return {
    [`/progress?classId=${ids.lesson}`]: { percent: 50, answers: [{ choice: [1] }] },
    [`/attempts?testId=${ids.takeHome}`]: {
      state: 'graded',
      answers: [{ choice: [1] }, { text: '<p>It needs sunlight</p>' }],
      scorePerQuestion: [6, 2],
      totalPercent: 80,
      syncedLate: false,
    },
    [`/attempts?testId=${ids.unfinished}`]: { state: 'inProgress', answers: [{ choice: [0] }] },
  }
}
