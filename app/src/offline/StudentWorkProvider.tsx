import { onlineManager, useQueryClient, type QueryClient } from '@tanstack/react-query'
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react'
import { AppState } from 'react-native'
import { useStore } from 'zustand'
import type { ApiClient } from '../api/client'
import { noteUnreadCount } from '../api/notifications'
import { createWorkServer } from '../api/sync'
import { newId } from '../platform/ids'
import { keyValues } from '../platform/keyValues'
import { otherTabs } from '../platform/otherTabs'
import { useAccount, useApi } from '../stores/session'
import { Clock } from './clock'
import { StudentWork } from './studentWork'

const DEVICE_ID_KEY = 'deviceId'
const DEADLINE_CHECK_MS = 5_000

const WorkContext = createContext<StudentWork | null>(null)

export function useStudentWork(): StudentWork {
  const work = useContext(WorkContext)
  if (!work) throw new Error('This needs a signed-in student around it.')
  return work
}

export const useWorkRecords = () => useStore(useStudentWork().records.state)

export const useSenderStatus = () => useStore(useStudentWork().sender.status)

/** The server's time, read again every `everyMs` and whenever the app comes to the front. */
export function useNow(everyMs: number): number {
  const { clock } = useStudentWork()
  const [now, setNow] = useState(() => clock.now())
  useEffect(() => {
    const read = () => setNow(clock.now())
    const timer = setInterval(read, everyMs)
    const appState = AppState.addEventListener('change', read)
    const stopWatching = clock.onCorrected(read)
    return () => {
      clearInterval(timer)
      appState.remove()
      stopWatching()
    }
  }, [clock, everyMs])
  return now
}

async function readDeviceId(): Promise<string> {
  const stored = await keyValues.getItem(DEVICE_ID_KEY)
  if (stored) return stored
  const created = newId()
  // A full disk must not keep the queue from being sent.
  await keyValues.setItem(DEVICE_ID_KEY, created).catch(() => undefined)
  return created
}

const createWork = (accountId: string, api: ApiClient, queries: QueryClient) =>
  new StudentWork({
    accountId,
    storage: keyValues,
    server: createWorkServer(api, readDeviceId, (unread) => noteUnreadCount(queries, unread)),
    clock: new Clock(keyValues, { wall: () => Date.now(), monotonic: () => performance.now() }),
    exclusive: otherTabs.exclusive,
    schedule(task, delayMs) {
      const timer = setTimeout(() => void task(), delayMs)
      return () => clearTimeout(timer)
    },
    random: Math.random,
    newId,
  })

/** What fails in the background has lost nothing, and is tried again at the next occasion. */
const inBackground = (task: Promise<unknown>) => void task.catch(console.warn)

/** Mounted once for the student whose account is open. */
export function StudentWorkProvider({ children }: { children: ReactNode }) {
  const { key, needsSignIn } = useAccount()
  const api = useApi()
  const queries = useQueryClient()
  const [work] = useState(() => createWork(key, api, queries))
  const [loaded, setLoaded] = useState<{ error?: unknown }>()

  useEffect(() => api.onServerTime((time) => work.clock.observeServerTime(time)), [api, work])

  useEffect(() => {
    work.load().then(
      () => setLoaded({}),
      (error: unknown) => setLoaded({ error }),
    )
  }, [work])

  useEffect(() => {
    if (!loaded) return
    const catchUp = () => inBackground(work.catchUp())
    work.sender.start()
    catchUp()
    const appState = AppState.addEventListener('change', catchUp)
    const deadlines = setInterval(() => inBackground(work.submitOverdueTests()), DEADLINE_CHECK_MS)
    const stopOnline = onlineManager.subscribe((online) => online && catchUp())
    const stopTabs = otherTabs.onStorageChange(() => inBackground(work.records.reload()))
    return () => {
      work.sender.stop()
      appState.remove()
      clearInterval(deadlines)
      stopOnline()
      stopTabs()
    }
    // Signing in again is a reason to send, so `needsSignIn` runs this anew.
  }, [work, loaded, needsSignIn])

  // Going on as if nothing were stored would show a student less than they did.
  if (loaded?.error) throw loaded.error
  return loaded ? <WorkContext value={work}>{children}</WorkContext> : null
}
