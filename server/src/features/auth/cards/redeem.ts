import { foldCode, phrase } from '@hybrid-school/core'
import type { Queries } from '../../../platform/db/database'
import { ApiError } from '../../../platform/http/apiError'
import { countOne, isUsedUp } from '../../../platform/http/countedLimits'
import type { Services } from '../../../platform/services'
import { hashSecret, storeToken } from '../tokens'

/**
 * Every guess that could hit a card begins as that card does, so counting by the beginning limits
 * the guesses at each card, wherever they come from, and a school's one address is never shut out.
 */
const COUNTED_BEGINNING = 4

export const hashCard = (code: string) => hashSecret(foldCode(code))

const findCard = (queries: Queries, code: string) =>
  queries
    .selectFrom('signInCards')
    .innerJoin('users', 'users.id', 'studentId')
    .select(['studentId', 'users.networkId'])
    .where('hash', '=', hashCard(code))
    .where('role', '=', 'student')
    .executeTakeFirst()

const wrongCard = () =>
  new ApiError(
    'wrong_code',
    phrase('That code is wrong, or the card was replaced. Check it, or ask your teacher.'),
  )

/** A refusal is returned and not thrown, since throwing would undo the counts. */
async function tryCard(queries: Queries, code: string, beginning: string, ip: string, now: number) {
  if (await isUsedUp(queries, 'cardGuesses', beginning, now)) {
    return new ApiError(
      'rate_limited',
      phrase('Too many wrong tries. Wait 15 minutes, or ask your teacher for a new card.'),
    )
  }
  const card = await findCard(queries, code)
  if (card) return card
  await countOne(queries, 'cardGuesses', beginning, now)
  if (await countOne(queries, 'wrongCards', hashSecret(ip), now)) return wrongCard()
  return new ApiError(
    'rate_limited',
    phrase('That code is wrong, and so were many others from here. A right card still works.'),
  )
}

/** Exchanges a card's code for a token. */
export async function redeemCard({ database, now }: Services, code: string, ip: string) {
  const beginning = hashSecret(foldCode(code).slice(0, COUNTED_BEGINNING))
  const card = await database.write({ realm: beginning }, (queries) =>
    tryCard(queries, code, beginning, ip, now()),
  )
  if (card instanceof ApiError) throw card
  const { networkId, studentId } = card
  // Under the student's lock, so that no token outlives a card that is being replaced.
  const token = await database.write({ realm: networkId, studentId }, async (queries) => {
    if (!(await findCard(queries, code))) throw wrongCard()
    return storeToken(queries, { cardHolderId: studentId }, now())
  })
  return { token, cardHolderId: studentId }
}
