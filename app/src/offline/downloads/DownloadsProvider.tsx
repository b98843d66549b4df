import { useEffect, useState, type ReactNode } from 'react'
import { AppState } from 'react-native'
import { useStore } from 'zustand'
import { useMobileData, useOnline } from '../../api/connectivity'
import { createDownloadServer } from '../../api/media'
import { KeepAwake } from '../../platform/KeepAwake'
import { sha256 } from '../../platform/sha256'
import { useAccount, useApi } from '../../stores/session'
import { useStudentWork } from '../StudentWorkProvider'
import { deviceStorage } from './device'
import { Downloader } from './downloader'
import { DownloaderContext } from './hooks'

/** Mounted once for the student whose account is open. */
export function DownloadsProvider({ children }: { children: ReactNode }) {
  const { key, needsSignIn } = useAccount()
  const api = useApi()
  const work = useStudentWork()
  const [downloader] = useState(
    () =>
      new Downloader({
        storage: deviceStorage(key),
        server: createDownloadServer(api),
        sha256,
        now: () => performance.now(),
        schedule(task, delayMs) {
          const timer = setTimeout(() => void task(), delayMs)
          return () => clearTimeout(timer)
        },
        onHeld: (target, held) => work.recordDownload(target, held),
      }),
  )

  const online = useOnline()
  const onMobileData = useMobileData()
  useEffect(() => {
    const network = !online ? 'offline' : onMobileData ? 'mobileData' : 'wifi'
    downloader.setConnection(needsSignIn ? 'signInExpired' : network)
  }, [downloader, needsSignIn, online, onMobileData])

  useEffect(() => {
    const start = () => void downloader.start().catch(console.warn)
    start()
    const appState = AppState.addEventListener('change', (state) => state === 'active' && start())
    return () => {
      appState.remove()
      downloader.stop()
    }
  }, [downloader])

  const fetching = useStore(downloader.activity, ({ activeId }) => activeId !== null)
  return (
    <DownloaderContext value={downloader}>
      {children}
      {fetching && <KeepAwake />}
    </DownloaderContext>
  )
}
