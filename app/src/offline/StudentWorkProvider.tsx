import { NavigationContext } from '@react-navigation/native'
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react'
import { AppState } from 'react-native'
import { useStore } from 'zustand'
import type { StudentEngine } from './engine/studentEngine'

const StudentContext = createContext<StudentEngine | null>(null)

export function useStudentEngine(): StudentEngine {
  const student = useContext(StudentContext)
  if (!student) throw new Error('This needs a signed-in student around it.')
  return student
}

export const useStudentWork = () => useStudentEngine().work

export const useWorkRecords = () => useStore(useStudentWork().records.state)

export const useSenderStatus = () => useStore(useStudentWork().sender.status)

/** The server's time, read again every `everyMs` while its screen is in view, and whenever it returns. */
export function useNow(everyMs: number): number {
  const { clock } = useStudentWork()
  const screen = useContext(NavigationContext)
  const [now, setNow] = useState(() => clock.now())
  useEffect(() => {
    const read = () => setNow(clock.now())
    const timer = setInterval(() => screen?.isFocused() !== false && read(), everyMs)
    const stopFollowing = screen?.addListener('focus', read)
    const appState = AppState.addEventListener('change', read)
    const stopWatching = clock.onCorrected(read)
    return () => {
      clearInterval(timer)
      appState.remove()
      stopWatching()
      stopFollowing?.()
    }
  }, [clock, screen, everyMs])
  return now
}

/** Mounted once for the student whose account is open. */
export function StudentWorkProvider(props: { student: StudentEngine; children: ReactNode }) {
  const { student, children } = props
  const [loaded, setLoaded] = useState<{ error?: unknown }>()

  useEffect(() => {
    student.loaded.then(
      () => setLoaded({}),
      (error: unknown) => setLoaded({ error }),
    )
  }, [student])

  // Going on as if nothing were stored would show a student less than they did.
  if (loaded?.error) throw loaded.error
  return loaded ? <StudentContext value={student}>{children}</StudentContext> : null
}
