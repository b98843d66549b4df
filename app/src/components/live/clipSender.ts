import { MAX_WAITING_CLIPS, phrase, t } from '@hybrid-school/core'
import { ApiFailure } from '../../api/failure'
import type { Clip } from '../../platform/CameraRecorder.types'

const SLOW_MESSAGE = phrase('Your connection is weak. Students are missing parts of the class.')

/**
 * Sends clips in order, one at a time. After each it reports what the teacher should know: the
 * server's own words, a loss, or null when all is well.
 */
export function createClipSender(
  send: (clip: Clip) => Promise<unknown>,
  report: (trouble: string | null) => void,
) {
  const waiting: Clip[] = []
  let sending = false
  let dropped = false

  async function drain() {
    sending = true
    for (let clip = waiting.shift(); clip; clip = waiting.shift()) {
      dropped = false
      try {
        await send(clip)
        report(dropped ? t(SLOW_MESSAGE) : null)
      } catch (error) {
        report(error instanceof ApiFailure && error.code ? error.message : t(SLOW_MESSAGE))
      }
    }
    sending = false
  }

  return (clip: Clip) => {
    if (waiting.push(clip) > MAX_WAITING_CLIPS) {
      waiting.shift()
      dropped = true
    }
    if (!sending) void drain()
  }
}
