import { fold } from '../common'
import { phrase } from '../messages'
import type { NewUser } from './schemas'

/** As usernames are compared. A spreadsheet drops a number's leading zeros, and may mark its thousands. */
export function usernameKey(username: string) {
  const key = fold(username)
  const digits = /^\d{1,3}([ ,.']\d{3})+$/.test(key) ? key.replace(/\D/g, '') : key
  return digits.replace(/^0+(?=\d+$)/, '')
}

/** What tells someone from their namesakes. */
export const handleOf = ({ email, username }: Pick<NewUser, 'email' | 'username'>) =>
  email ?? username ?? undefined

/** Why a person could not be told from others or let in, if that is so. It is about their `email`. */
export function missingHandle({ role, email, username }: Omit<NewUser, 'displayName'>) {
  if (email) return undefined
  if (role !== 'student') return phrase('Teachers and administrators need an e-mail address.')
  return username ? undefined : phrase('Give an e-mail address, or an admission number.')
}
