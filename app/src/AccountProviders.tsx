import type { ReactNode } from 'react'
import { DownloadsProvider } from './offline/downloads/DownloadsProvider'
import { StudentWorkProvider } from './offline/StudentWorkProvider'
import { closeAccount } from './screens/auth/signOut'
import type { Account } from './stores/accounts'
import { SessionProvider } from './stores/session'
import { SocketProvider } from './stores/socket'

/** All that belongs to one account. It is torn down, whole, when another is opened. */
export function AccountProviders({ account, children }: { account: Account; children: ReactNode }) {
  const { role } = account.membership
  return (
    <SessionProvider key={`${account.key} ${role}`} account={account} onClosed={closeAccount}>
      <SocketProvider>
        {role === 'student' ? (
          <StudentWorkProvider>
            <DownloadsProvider>{children}</DownloadsProvider>
          </StudentWorkProvider>
        ) : (
          children
        )}
      </SocketProvider>
    </SessionProvider>
  )
}
