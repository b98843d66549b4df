import { useEffect, useState } from 'react'
import { useOnline } from '../api/connectivity'
import { browser } from '../platform/browser'

const RETRY_MS = 5_000

/** Whether the app starts with no connection. Undefined while a browser is still storing it. */
export function useAppStored(): boolean | undefined {
  const [stored, setStored] = useState<boolean>()
  const online = useOnline()
  useEffect(() => void browser.whenAppStored().then(setStored), [])

  // A browser gives up at the first file that is lost on the way, and tells the page nothing.
  useEffect(() => {
    if (stored !== undefined || !online) return
    const timer = setInterval(() => void browser.storeApp().catch(() => undefined), RETRY_MS)
    return () => clearInterval(timer)
  }, [stored, online])
  return stored
}
