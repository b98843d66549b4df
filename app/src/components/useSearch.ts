import { useEffect, useState } from 'react'

const PAUSE_MS = 250

/** Props for a search box, and its text once the typing has paused. */
export function useSearch() {
  const [typed, setTyped] = useState('')
  const [q, setQ] = useState('')
  useEffect(() => {
    const timer = setTimeout(() => setQ(typed.trim()), PAUSE_MS)
    return () => clearTimeout(timer)
  }, [typed])
  const field = {
    value: typed,
    onChangeText: setTyped,
    hideLabel: true,
    autoCorrect: false,
    maxLength: 200,
  }
  return { q, field }
}
