import { fold } from '../common'
import { phrase } from '../messages'
import type { NewUser } from './schemas'

/** As usernames are compared. A spreadsheet drops a number's leading zeros, so they do not count. */
export const usernameKey = (username: string) => fold(username).replace(/^0+(?=\d+$)/, '')

/** What tells someone from their namesakes. */
export const handleOf = ({ email, username }: Pick<NewUser, 'email' | 'username'>) =>
  email ?? username ?? undefined

/** Why a person could not be told from others or let in, if that is so. It is about their `email`. */
export function missingHandle({ role, email, username }: Omit<NewUser, 'displayName'>) {
  if (email) return undefined
  if (role !== 'student') return phrase('Teachers and administrators need an e-mail address.')
  return username ? undefined : phrase('Give an e-mail address, or an admission number.')
}
