import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client'
import { fetchIdentity } from '../api/auth'
import { createApiClient, type ApiClient } from '../api/client'
import {
  changesWhatIsSaved,
  createQueryClient,
  forgetSavedQueries,
  savedQueries,
} from '../api/queryCache'
import { findAccount, tokenOf, updateAccount, type Account } from './accounts'
import { localeOf } from './language'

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

export type AccountSession = ReturnType<typeof startSession>

interface Endings {
  /** Its school has deactivated or deleted the user. */
  onClosed(): void
  onErased(): void
}

/** One account's client and saved replies. */
export function startSession(
  { key, serverUrl, membership }: Account,
  { onClosed, onErased }: Endings,
) {
  const api = createApiClient(
    serverUrl,
    () => tokenOf(key),
    () => localeOf(findAccount(key)),
  )
  api.onRefusal(({ code, details }, { token }) => {
    // A slow refusal of an old token says nothing about the one that has replaced it.
    if (token !== tokenOf(key)) return
    if (code === 'erased') return onErased()
    if (details.reason === 'account_closed') return onClosed()
    const ended = code === 'unauthenticated' || code === 'no_membership'
    if (ended && findAccount(key)?.needsSignIn === false)
      void updateAccount(key, { needsSignIn: true })
  })

  const queries = createQueryClient()
  const isCurrent = () => findAccount(key)?.membership.role === membership.role
  const saving = () => ({ queryClient: queries, ...savedQueries(key, isCurrent) })
  // Saved replies that cannot be read are fetched again.
  const restored = persistQueryClientRestore(saving()).catch(() => undefined)
  const stopSaving = restored.then(() => {
    const options = saving()
    return queries.getQueryCache().subscribe((event) => {
      if (changesWhatIsSaved(event)) void persistQueryClientSave(options)
    })
  })
  return {
    key,
    api,
    queries,
    restored,
    /** Replies are saved a moment after they arrive. This is for an app about to be suspended. */
    saveNow: () => restored.then(() => persistQueryClientSave(saving())),
    end: () => void stopSaving.then((stop) => stop()),
  }
}
