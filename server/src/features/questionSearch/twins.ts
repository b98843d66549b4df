import { hash } from 'node:crypto'
import { fold, inPlainWords, mapQuestionTexts, type QuestionInput } from '@hybrid-school/core'
import { toJson } from '../../platform/db/columns'
import { listed } from '../../platform/db/lists'
import type { NetworkScope } from '../../platform/db/scope'
import { givesKeysAway, keepsKeySecret } from '../policy/practice'
import type { Likeness } from './tables'

type Written = Parameters<typeof mapQuestionTexts>[0] & Pick<QuestionInput, 'format'>

const bare = (text: string) => fold(text).replace(/ |[.?!:]+$/g, '')

const hashOf = (texts: string[]) => hash('sha256', texts.join('\n'), 'base64url').slice(0, 16)

/** Its texts as they read. An import may describe the same picture otherwise, so pictures are left out. */
export function wordsOf(question: Written) {
  const format = question.format ?? undefined
  const unillustrated = mapQuestionTexts(question, (text) => text.replace(/<img\b[^<>]*>/g, ''))
  const { prompt, options, stems = [] } = inPlainWords({ ...unillustrated, format })
  return { prompt, options: [...stems, ...options] }
}

/** Neither format, case, spacing nor the order of options makes a difference. */
export function hashesOf({ prompt, options }: ReturnType<typeof wordsOf>) {
  const asked = bare(prompt)
  return { promptHash: hashOf([asked]), wholeHash: hashOf([asked, ...options.map(bare).sort()]) }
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
