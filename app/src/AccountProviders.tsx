import { useState, type ReactNode } from 'react'
import { DownloaderContext } from './offline/downloads/hooks'
import { deviceEngine, runningId } from './offline/engine/deviceEngine'
import { StudentWorkProvider } from './offline/StudentWorkProvider'
import type { Account } from './stores/accounts'
import { SessionProvider } from './stores/session'
import { SocketProvider } from './stores/socket'

interface AccountProps {
  account: Account
  children: ReactNode
}

/** Hands the screens their account's part of the engine. They are torn down when another is opened. */
export function AccountProviders(props: AccountProps) {
  return <Providers key={runningId(props.account)} {...props} />
}

function Providers({ account, children }: AccountProps) {
  const [{ session, student }] = useState(() => deviceEngine.partsOf(account))
  return (
    <SessionProvider account={account} session={session}>
      <SocketProvider>
        {student ? (
          <StudentWorkProvider student={student}>
            <DownloaderContext value={student.downloader}>{children}</DownloaderContext>
          </StudentWorkProvider>
        ) : (
          children
        )}
      </SocketProvider>
    </SessionProvider>
  )
}
