import { t, type LiveSession } from '@hybrid-school/core'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { failureMessage } from '../../api/failure'
import { changeSession, noteSession, takeOverSession } from '../../api/live'
import { confirm, toast } from '../../components/ui'
import { useAccount, useApi } from '../../stores/session'

const TICK_MS = 5_000

/** The time by the server's latest reply, for screens that need a connection anyway. */
export function useServerNow(): number {
  const api = useApi()
  const [now, setNow] = useState(Date.now)
  useEffect(() => {
    let offset = 0
    const timer = setInterval(() => setNow(Date.now() + offset), TICK_MS)
    const stopListening = api.onServerTime((serverTime) => {
      const corrected = Math.abs(serverTime - Date.now() - offset) > TICK_MS
      offset = serverTime - Date.now()
      if (corrected) setNow(serverTime)
    })
    return () => {
      clearInterval(timer)
      stopListening()
    }
  }, [api])
  return now
}

export function useSessionActions(session: LiveSession) {
  const { id, title, groupName, teacherId, teacherName } = session
  const api = useApi()
  const queries = useQueryClient()
  const { mutate, reset, isPending, isError, variables } = useMutation({
    mutationFn: (state: LiveSession['state'] | 'takenOver') =>
      state === 'takenOver' ? takeOverSession(api, id) : changeSession(api, id, { state }),
    onSuccess(changed) {
      noteSession(queries, changed)
      if (changed.state === 'cancelled') toast(t('Live class cancelled.'))
    },
    onError: (error) => toast(failureMessage(error), 'bad'),
  })
  // A tap on Start does not stand for the camera when the class comes back from a colleague.
  const isOthers = useAccount().user.id !== teacherId && session.state === 'live'
  useEffect(() => {
    if (isOthers) reset()
  }, [isOthers, reset])
  return {
    busy: isPending,
    startedHere: variables === 'live' && !isError,
    start: () => mutate('live'),
    async takeOver() {
      const sure = await confirm({
        title: t('Take over from {teacher}?', { teacher: teacherName }),
        message: t('Students will see and hear you instead, once you turn your camera on.'),
        confirmLabel: t('Take over'),
      })
      if (sure) mutate('takenOver')
    },
    async end() {
      const sure = await confirm({
        title: t('End the class for everyone?'),
        message: t('It cannot be started again.'),
        confirmLabel: t('End for everyone'),
        cancelLabel: t('Go on teaching'),
        destructive: true,
      })
      if (sure) mutate('ended')
    },
    async cancel() {
      const sure = await confirm({
        title: t('Cancel “{title}”?', { title }),
        message: t('The students of {group} are told.', { group: groupName }),
        confirmLabel: t('Cancel class'),
        cancelLabel: t('Keep it'),
        destructive: true,
      })
      if (sure) mutate('cancelled')
    },
  }
}
