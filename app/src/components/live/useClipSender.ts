import { useState } from 'react'
import { sendClip } from '../../api/liveStream'
import { newId } from '../../platform/ids'
import { useApi } from '../../stores/session'
import { createClipSender } from './clipSender'

/** Sends one take's clips. `trouble` says why the latest did not all arrive. */
export function useClipSender(sessionId: string, kind: 'clips' | 'voice') {
  const api = useApi()
  const [trouble, setTrouble] = useState<string | null>(null)
  const [send] = useState(() => {
    const takeId = newId()
    return createClipSender(({ bytes, capturedAt, ...about }) => {
      const query = { ...about, takeId, capturedAt: Math.round(capturedAt) }
      return sendClip(api, sessionId, kind, query, bytes)
    }, setTrouble)
  })
  return { send, trouble }
}
