import { hash } from 'node:crypto'
import { fold, inPlainWords, mapQuestionTexts, type QuestionInput } from '@hybrid-school/core'
import { toJson } from '../../platform/db/columns'
import { listed } from '../../platform/db/lists'
import type { NetworkScope } from '../../platform/db/scope'
import { givesKeysAway, keepsKeySecret } from '../policy/practice'
import type { Likeness } from './tables'

export const bare = (text: string) => fold(text).replace(/ |[.?!:]+$/g, '')

export const hashOf = (texts: string[]) =>
  hash('sha256', texts.join('\n'), 'base64url').slice(0, 16)

/** An import may describe the same picture otherwise. */
export const unillustrated = (html: string) => html.replace(/<img\b[^<>]*>/g, '')

/** A question as it reads, without its pictures. */
export const inWords = (question: QuestionInput) =>
  inPlainWords({
    ...mapQuestionTexts(question, unillustrated),
    format: question.format ?? undefined,
  })

export const offeredIn = (question: QuestionInput) => [
  ...('stems' in question ? question.stems : []),
  ...question.options,
]

/** Of a question in plain words. Neither case, spacing nor the order of options makes a difference. */
export function hashesOf(question: QuestionInput) {
  const asked = bare(question.prompt)
  const offered = offeredIn(question).map(bare).sort()
  return { promptHash: hashOf([asked]), wholeHash: hashOf([asked, ...offered]) }
}

/**
 * Finds these questions in every item of the network that is not a draft, whoever owns it. Gives a
 * function that tells where one of them stands. The index must be up to date.
 */
export async function findTwins(scope: NetworkScope, questions: Likeness[]) {
  async function twinsBy(column: 'origin' | 'promptHash') {
    const rows = await scope
      .from('questionIndex')
      .innerJoin('items', 'items.id', 'questionIndex.itemId')
      .select([column, 'wholeHash', 'itemId', 'itemType', 'status', 'answersReleasedAt'])
      .where(column, 'in', listed(scope, toJson(questions.map((question) => question[column]))))
      .where('status', '!=', 'draft')
      .execute()
    const twins = new Map(rows.map((row) => [row[column], [] as typeof rows]))
    for (const row of rows) twins.get(row[column])!.push(row)
    return (question: Likeness) => twins.get(question[column]) ?? []
  }
  const [copiesOf, askedLike] = [await twinsBy('origin'), await twinsBy('promptHash')]

  return (question: Likeness) => {
    const [copies, alike] = [copiesOf(question), askedLike(question)]
    const same = [...copies, ...alike.filter(({ wholeHash }) => wholeHash === question.wholeHash)]
    return {
      // With other options, the same prompt still gives its answer away.
      secret: [...copies, ...alike].some(keepsKeySecret),
      practised: same.some(givesKeysAway),
      itemIds: same.map(({ itemId }) => itemId),
    }
  }
}
