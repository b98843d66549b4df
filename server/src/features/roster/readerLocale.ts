import { chooseLocale, type Locale } from '@hybrid-school/core'
import type { Queries } from '../../platform/db/database'
import type { Scope } from '../../platform/db/scope'
import { askedLocale } from '../../platform/http/acceptLanguage'
import { languageOf } from './readNetwork'

// A reader gets the language that they asked for, or else their network's. Ask only when there is
// something to word: most replies hold no words of ours.

export const localeOf = async (scope: Scope): Promise<Locale> =>
  askedLocale(scope.acceptLanguage) ?? chooseLocale([await languageOf(scope)])

/** A program may read a CSV by its English headings, so only a request for a language changes them. */
export const csvLocaleOf = (scope: Scope): Locale => askedLocale(scope.acceptLanguage) ?? 'en'

/** For mail. A reply to someone who has not signed in must not give their network's language away. */
export async function localeOfAddress(queries: Queries, email: string, acceptLanguage?: string) {
  const asked = askedLocale(acceptLanguage)
  if (asked) return asked
  const network = await queries
    .selectFrom('users')
    .innerJoin('networks', 'networks.id', 'users.networkId')
    .select('networks.language')
    .where('email', '=', email)
    .executeTakeFirst()
  return chooseLocale(network?.language ? [network.language] : [])
}
