import { randomUUID } from 'node:crypto'
import { existsSync, readdirSync } from 'node:fs'
import { join } from 'node:path'
import { CLIP_MS } from '@hybrid-school/core'
import { describe, expect, test, vi } from 'vitest'
import { clipRequest, decodeStream, phoneClip, postClip, goLive } from '../../../testing/liveVideo'
import { onPostgres, PATIENCE, startTwoProcesses } from '../../../testing/processes'
import { emptyBucket, hasS3 } from '../../../testing/s3'

const encodersOf = ({ dataDir }) => readdirSync(join(dataDir, 'encoding'))

describe.runIf(onPostgres() && hasS3())(
  'a live stream on two processes and one bucket',
  PATIENCE,
  () => {
    test('is served by the one that has no encoder, which takes over when the other is killed', async () => {
      const { first, second, school } = await startTwoProcesses({ env: await emptyBucket() })
      const clip = await phoneClip()
      const { id } = await goLive(school.teacher, school.group)
      const student = school.student.on(second)
      const takeId = randomUUID()
      let capturedAt = 0

      /** Posts clips to `server`, at their own pace, until `check` passes. */
      const teachUntil = (server, check) =>
        vi.waitFor(
          async () => {
            const request = clipRequest(school.teacher, id, { takeId, capturedAt })
            capturedAt += CLIP_MS
            expect(await postClip(server.url, request, clip)).toBe(204)
            return check()
          },
          { timeout: 70_000, interval: CLIP_MS },
        )

      /** Plays the newest segment through the second process. */
      async function watch() {
        const { state, url } = await student.get(`/live-sessions/${id}/stream`)
        expect(state).toBe('playing')
        const playlist = await (await fetch(second.url + url)).text()
        const newest = playlist.trim().split('\n').at(-1)
        const segment = await (await fetch(new URL(newest, second.url + url))).arrayBuffer()
        const greys = ['-s', '2x2', '-pix_fmt', 'gray', '-f', 'rawvideo']
        expect(await decodeStream(new Uint8Array(segment), greys)).toHaveLength(15 * 4)
        return { encoderId: url.split('/')[3], number: parseInt(newest) }
      }

      const started = await teachUntil(first, watch)
      expect(existsSync(join(second.dataDir, 'encoding'))).toBe(false)
      await teachUntil(second, async () => {
        // More than filling alone could add before the encoder gave up.
        expect((await watch()).number).toBeGreaterThan(started.number + 18)
      })

      await first.stop('SIGKILL')
      await teachUntil(second, async () => {
        const { encoderId } = await watch()
        expect(encodersOf(second)).toContain(encoderId)
      })

      await second.stop()
      expect(encodersOf(second)).toEqual([])
    })
  },
)
