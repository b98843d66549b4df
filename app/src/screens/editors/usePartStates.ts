import { useCallback, useEffect, useRef, useState } from 'react'
import type { View } from 'react-native'

/** The list measures a part that has just opened, and moves the rest, before it can be scrolled to. */
const LAYOUT_SETTLES_MS = 350

export type PartStates = ReturnType<typeof usePartStates>

/** Which part is unfolded, and which are uploading. */
export function usePartStates(scrollTo: (part: View) => void) {
  const [openId, setOpenId] = useState<string>()
  const [uploading, setUploading] = useState<string[]>([])
  const openView = useRef<View>(null)
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined)
  useEffect(() => () => clearTimeout(timer.current), [])

  const setPending = useCallback((id: string, pending: boolean) => {
    setUploading((ids) => {
      if (ids.includes(id) === pending) return ids
      return pending ? [...ids, id] : ids.filter((other) => other !== id)
    })
  }, [])

  const scroll = useRef(scrollTo)
  useEffect(() => void (scroll.current = scrollTo))

  const reveal = useCallback((id: string) => {
    setOpenId(id)
    clearTimeout(timer.current)
    timer.current = setTimeout(
      () => openView.current && scroll.current(openView.current),
      LAYOUT_SETTLES_MS,
    )
  }, [])

  return { openId, openView, uploading, setOpenId, setPending, reveal }
}
