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
import { createQueryClient, savedQueries } from '../api/queryCache'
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
export const refreshIdentity = (api: ApiClient, accountKey: string) =>
  fetchIdentity(api).then(
    ({ membership, ...identity }) =>
      updateAccount(accountKey, membership ? { ...identity, membership } : { needsSignIn: true }),
    () => undefined,
  )

function startSession({ key, serverUrl }: Account) {
  const api = createApiClient(serverUrl, () => tokenOf(key))
  api.onRefusal(({ code }, { token }) => {
    // A slow refusal of an old token says nothing about the one that has replaced it.
    const ended = (code === 'unauthenticated' || code === 'no_membership') && token === tokenOf(key)
    if (ended && findAccount(key)?.needsSignIn === false)
      void updateAccount(key, { needsSignIn: true })
  })
  return { api, queries: createQueryClient(), saved: savedQueries(key, () => !!findAccount(key)) }
}

/** One account's client and query cache. Mount it with the account's key as its React key. */
export function SessionProvider({ account, children }: { account: Account; children: ReactNode }) {
  const [{ api, queries, saved }] = useState(() => startSession(account))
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
