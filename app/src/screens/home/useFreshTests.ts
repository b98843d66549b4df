import type { HomeItem } from '@hybrid-school/core'
import { useEffect } from 'react'
import { useStudentEngine } from '../../offline/StudentWorkProvider'

/** For a list other than Home, whose tests the engine keeps fresh by itself. */
export function useFreshTests(items: HomeItem[], loadedAt: number) {
  const student = useStudentEngine()
  useEffect(() => void student.freshenTests(items), [items, loadedAt, student])
}
