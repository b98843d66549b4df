import { useIsRestoring } from '@tanstack/react-query'
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client'
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react'
import { fetchIdentity } from '../api/auth'
import { createApiClient, type ApiClient } from '../api/client'
import { useOnline } from '../api/connectivity'
import { createQueryClient, forgetSavedQueries, savedQueries } from '../api/queryCache'
import { findAccount, tokenOf, updateAccount, type Account } from './accounts'

const SessionContext = createContext<{ account: Account; api: ApiClient } | null>(null)

function useSession() {
  const session = useContext(SessionContext)
  if (!session) throw new Error('This needs a signed-in account around it.')
  return session
}

export const useAccount = () => useSession().account

/** The same object for as long as the account stays open. */
export const useApi = () => useSession().api

/** A name, a school or a role may have changed since the sign-in. Failing to ask changes nothing. */
export async function refreshIdentity(api: ApiClient, accountKey: string) {
  const identity = await fetchIdentity(api).catch(() => undefined)
  if (!identity) return
  const { membership } = identity
  if (!membership) return updateAccount(accountKey, { needsSignIn: true })
  // What an administrator or a teacher was shown is not the new role's to read.
  if (membership.role !== findAccount(accountKey)?.membership.role)
    await forgetSavedQueries(accountKey)
  await updateAccount(accountKey, { ...identity, membership })
}

interface SessionProps {
  account: Account
  /** The school has deactivated or deleted the user. */
  onClosed(accountKey: string): void
  children: ReactNode
}

function startSession({ key, serverUrl, membership }: Account, onClosed: SessionProps['onClosed']) {
  const api = createApiClient(serverUrl, () => tokenOf(key))
  api.onRefusal(({ code, details }, { token }) => {
    // A slow refusal of an old token says nothing about the one that has replaced it.
    if (token !== tokenOf(key)) return
    if (details.reason === 'account_closed') return onClosed(key)
    const ended = code === 'unauthenticated' || code === 'no_membership'
    if (ended && findAccount(key)?.needsSignIn === false)
      void updateAccount(key, { needsSignIn: true })
  })
  const isCurrent = () => findAccount(key)?.membership.role === membership.role
  return { api, queries: createQueryClient(), saved: savedQueries(key, isCurrent) }
}

/** One account's client and query cache. Mount it with the account's key and role as its React key. */
export function SessionProvider({ account, onClosed, children }: SessionProps) {
  const [{ api, queries, saved }] = useState(() => startSession(account, onClosed))
  const session = useMemo(() => ({ account, api }), [account, api])
  const { key, needsSignIn } = account
  const online = useOnline()

  useEffect(() => {
    if (!online || needsSignIn) return
    void refreshIdentity(api, key)
  }, [api, key, online, needsSignIn])

  const wasSignedOut = useRef(needsSignIn)
  useEffect(() => {
    if (wasSignedOut.current && !needsSignIn) void queries.invalidateQueries()
    wasSignedOut.current = needsSignIn
  }, [queries, needsSignIn])

  return (
    <SessionContext value={session}>
      <PersistQueryClientProvider client={queries} persistOptions={saved}>
        <OnceRestored>{children}</OnceRestored>
      </PersistQueryClientProvider>
    </SessionContext>
  )
}

function OnceRestored({ children }: { children: ReactNode }) {
  return useIsRestoring() ? null : children
}
