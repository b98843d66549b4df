import { randomInt } from 'node:crypto'
import { CODE_LENGTH, CODE_LIFETIME_MIN, phrase } from '@hybrid-school/core'
import type { Queries } from '../../platform/db/database'
import { ApiError } from '../../platform/http/apiError'
import { countOne, isUsedUp, uncountOne } from '../../platform/http/countedLimits'
import type { Posted } from '../../platform/mail/outbox'
import type { Services } from '../../platform/services'
import { localeOfAddress } from '../roster/readerLocale'
import type { CodeSender } from './codeMail'
import type { CodeSource } from './tables'
import { hashSecret, storeToken } from './tokens'

const MAX_WRONG_TRIES = 5

const hashCode = (email: string, code: string) => hashSecret(`${email} ${code}`)

const newCode = () => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0')

/** Stores a code, in place of the address's last one from the same source. */
export async function storeCode(
  queries: Queries,
  email: string,
  source: CodeSource,
  now: number,
  code = newCode(),
) {
  const expiresAt = now + CODE_LIFETIME_MIN * 60_000
  const fresh = { hash: hashCode(email, code), wrongTries: 0, expiresAt }
  await queries
    .insertInto('signInCodes')
    .values({ email, source, ...fresh })
    .onConflict((conflict) => conflict.columns(['email', 'source']).doUpdateSet(fresh))
    .execute()
  return { code, expiresAt }
}

/** Counts a request for a code. False when it is a stranger's, and no more of them may be mailed. */
async function admitRequest(queries: Queries, email: string, now: number) {
  if (!(await countOne(queries, 'codesAsked', email, now))) {
    throw new ApiError(
      'rate_limited',
      phrase(
        'Too many codes were asked for this address. Use the newest one, or try again in 15 minutes.',
      ),
    )
  }
  const user = queries.selectFrom('users').select('id').where('email', '=', email)
  return !!(await user.executeTakeFirst()) || countOne(queries, 'strangersMailed', 'server', now)
}

/**
 * Mails a code. One that cannot be sent is neither stored nor counted, so the last one still works.
 * A stranger who is not mailed goes through the same steps, so that no reply tells them from a user.
 */
async function mailCode(
  { database, now }: Services,
  sender: CodeSender,
  email: string,
  acceptLanguage?: string,
) {
  const lock = { realm: email }
  const locale = await localeOfAddress(database.queries, email, acceptLanguage)
  const mayMail = await database.write(lock, (queries) => admitRequest(queries, email, now()))
  const code = newCode()
  let posted: Posted
  try {
    posted = await (mayMail ? sender.send(email, code, locale) : sender.check())
  } catch (error) {
    await database.write(lock, (queries) => uncountOne(queries, 'codesAsked', email))
    throw error
  }
  await database.write(lock, (queries) => storeCode(queries, email, 'mail', now(), code))
  return posted
}

/** Takes requests for codes. Asking again while a mail is on its way sends no second one. */
export function codeRequests(services: Services, sender: CodeSender) {
  const onTheirWay = new Map<string, Promise<Posted>>()
  return async (email: string, acceptLanguage?: string) => {
    const earlier = onTheirWay.get(email)
    if (earlier) {
      await earlier
      return sender.assertWorking()
    }
    const forget = () => onTheirWay.delete(email)
    const mailing = mailCode(services, sender, email, acceptLanguage)
    onTheirWay.set(email, mailing)
    mailing.then(({ left }) => left).then(forget, forget)
    await mailing
  }
}

/** Exchanges a right code for a token. */
export async function redeemCode({ database, now }: Services, email: string, code: string) {
  // A refusal is returned and not thrown, since throwing would undo the count of wrong tries.
  const outcome = await database.write({ realm: email }, async (queries) => {
    const capped = await isUsedUp(queries, 'wrongTries', email, now())
    const live = await queries
      .selectFrom('signInCodes')
      .select(['hash', 'source'])
      .where('email', '=', email)
      .where('expiresAt', '>', now())
      .where('wrongTries', '<', MAX_WRONG_TRIES)
      .execute()
    const usable = live.filter(({ source }) => !capped || source === 'administrator')

    if (usable.some(({ hash }) => hash === hashCode(email, code))) {
      await queries.deleteFrom('signInCodes').where('email', '=', email).execute()
      return storeToken(queries, { email }, now())
    }
    if (usable.length > 0) {
      await queries
        .updateTable('signInCodes')
        .set((row) => ({ wrongTries: row('wrongTries', '+', 1) }))
        .where('email', '=', email)
        .execute()
      await countOne(queries, 'wrongTries', email, now())
    }
    return capped && usable.length === 0
      ? new ApiError(
          'rate_limited',
          phrase(
            'Too many wrong codes were tried today. Ask your administrator for a code, or try again tomorrow.',
          ),
        )
      : new ApiError(
          'wrong_code',
          phrase('That code is wrong or has expired. Check it, or ask for a new one.'),
        )
  })
  if (outcome instanceof ApiError) throw outcome
  return outcome
}
