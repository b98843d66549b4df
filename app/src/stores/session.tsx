import { QueryClientProvider } from '@tanstack/react-query'
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react'
import type { ApiClient } from '../api/client'
import { useOnline } from '../api/connectivity'
import { useDevice, type Account } from './accounts'
import { refreshIdentity, type AccountSession } from './accountSession'
import { useLanguage } from './language'

const SessionContext = createContext<{ account: Account; api: ApiClient } | null>(null)

function useSession() {
  const session = useContext(SessionContext)
  if (!session) throw new Error('This needs a signed-in account around it.')
  return session
}

export const useAccount = () => useSession().account

/** The same object for as long as the account stays open. */
export const useApi = () => useSession().api

interface SessionProps {
  account: Account
  session: AccountSession
  children: ReactNode
}

/** Hands the open account's client and saved replies to its screens. */
export function SessionProvider({ account, session, children }: SessionProps) {
  const { api, queries, restored } = session
  const value = useMemo(() => ({ account, api }), [account, api])
  const { key, needsSignIn } = account
  const online = useOnline()
  const [isRestored, setRestored] = useState(false)

  useEffect(() => void restored.then(() => setRestored(true)), [restored])

  useEffect(() => {
    if (!online || needsSignIn) return
    void refreshIdentity(api, key)
  }, [api, key, online, needsSignIn])

  const wasSignedOut = useRef(needsSignIn)
  useEffect(() => {
    if (wasSignedOut.current && !needsSignIn) void queries.invalidateQueries()
    wasSignedOut.current = needsSignIn
  }, [queries, needsSignIn])

  // Some saved replies hold the server's words.
  useEffect(
    () =>
      useLanguage.subscribe((now, before) => {
        if (now.locale !== before.locale && useDevice.getState().activeKey === key)
          void queries.invalidateQueries()
      }),
    [queries, key],
  )

  return (
    <SessionContext value={value}>
      <QueryClientProvider client={queries}>{isRestored && children}</QueryClientProvider>
    </SessionContext>
  )
}
