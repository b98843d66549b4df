import { fold, readableText, rightAnswersOf, type QuestionInput } from '@hybrid-school/core'
import { toJson } from '../../platform/db/columns'
import { listed } from '../../platform/db/lists'
import type { NetworkScope } from '../../platform/db/scope'
import { paced } from '../../platform/pace'
import type { Standing } from '../policy/practice'
import type { Looks } from './tables'
import { bare, hashOf, unillustrated } from './twins'

// A question that was imported or typed a second time, and then reworded, shares neither its origin
// nor its prompt with the first. It still has the same answer, and reads much the same.

const MAX_WORDING_LENGTH = 300
/** Low, since to withhold a question wrongly costs little. */
const LEAST_SHARED = 0.5

/** Of a question in plain words. */
export function looksOf(question: QuestionInput, passageHash = ''): Looks {
  const answers = rightAnswersOf(question).map(bare).sort()
  const wording = [question.prompt.slice(-MAX_WORDING_LENGTH), ...answers].join(' ')
  return {
    keyHash: answers.length > 0 ? hashOf(answers) : '',
    wording: fold(wording.slice(0, 2 * MAX_WORDING_LENGTH)),
    passageHash,
  }
}

/** One that is only a picture has no words, and is known by the picture's address. */
export const hashOfPassage = (html: string) =>
  hashOf([bare(readableText(unillustrated(html), 'html')) || html])

const numbersIn = (text: string): string[] => text.match(/\d+/g) ?? []

/** By runs of three letters, which serve every script and outlast a slip in spelling. */
function readAlike(one: string, other: string) {
  // With other numbers it is another sum, and just what practice is for.
  const hasOwnNumber = (text: string, beside: string) =>
    numbersIn(text).some((number) => !numbersIn(beside).includes(number))
  if (hasOwnNumber(one, other) && hasOwnNumber(other, one)) return false

  const [short, long] = one.length <= other.length ? [one, other] : [other, one]
  const runs = short.length - 2
  let shared = 0
  for (let at = 0; at < runs; at++) if (long.includes(short.slice(at, at + 3))) shared++
  return shared >= runs * LEAST_SHARED
}

/**
 * Those of these questions that have a rewording, or their passage, in an item of the network that
 * `counts`, whoever owns it. The index must be up to date.
 */
export async function withLookalikes<Asked extends Looks>(
  scope: NetworkScope,
  questions: Asked[],
  counts: (item: Standing) => boolean,
) {
  async function wordingsBy(column: 'keyHash' | 'passageHash') {
    const wordings = new Map<string, Set<string>>()
    const hashes = new Set(questions.map((question) => question[column]).filter(Boolean))
    const rows = await scope
      .from('questionIndex')
      .innerJoin('items', 'items.id', 'questionIndex.itemId')
      .select([column, 'wording', 'itemType', 'status', 'answersReleasedAt'])
      .where(column, 'in', listed(scope, toJson([...hashes])))
      .where('status', '!=', 'draft')
      .execute()
    for (const row of rows.filter(counts))
      wordings.set(row[column], (wordings.get(row[column]) ?? new Set<string>()).add(row.wording))
    return wordings
  }
  const [byKey, byPassage] = [await wordingsBy('keyHash'), await wordingsBy('passageHash')]

  const found = new Set<Asked>()
  for await (const question of paced(questions)) {
    const others = [...(byKey.get(question.keyHash) ?? [])]
    if (
      byPassage.has(question.passageHash) ||
      others.some((other) => readAlike(question.wording, other))
    )
      found.add(question)
  }
  return found
}
