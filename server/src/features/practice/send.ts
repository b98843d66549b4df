import { randomUUID } from 'node:crypto'
import { copyQuestions, phrase, type BlockInput, type NewPractice } from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import { assignRemedial } from '../assignments/remedial'
import { findItem } from '../items/access'
import type { CleanBlocks } from '../items/richText/clean'
import { createItem } from '../items/save'
import { ownedBy } from '../policy/items'
import { keepsKeySecret } from '../policy/practice'
import { updateIndex } from '../questionSearch/indexing'
import { withLookalikes } from '../questionSearch/lookalikes'
import { presentQuestions } from '../questionSearch/present'
import { assertSeesStudents } from '../roster/access'
import { questionsToDrawOn } from './plan'

/** A test may have been published since the preview, so all is checked again, under the write's lock. */
async function readChosen(scope: Scope, { topic, questions: chosen }: NewPractice) {
  await updateIndex(scope)
  const rows = await questionsToDrawOn(scope, topic)
    .where((is) => is.or(chosen.map(({ itemId, id }) => is.and({ itemId, questionId: id }))))
    .execute()
  const revealing = await withLookalikes(scope, rows, keepsKeySecret)
  const found = await presentQuestions(
    scope,
    rows.filter((row) => !revealing.has(row)),
  )
  return chosen.map((wanted, place) => {
    const question = found.find(({ itemId, id }) => itemId === wanted.itemId && id === wanted.id)
    if (question && !question.secret) return question
    throw new ApiError(
      'conflict',
      phrase(
        'Question {number} is not free for practice: it was changed, or is in a test whose answers are secret. Nothing was sent.',
        { number: place + 1 },
      ),
      { field: `questions.${place}` },
    )
  })
}

async function createPractice(scope: Scope, id: string, request: NewPractice) {
  const chosen = await readChosen(scope, request)
  const { questions, passages } = copyQuestions(chosen, [], randomUUID)
  const blocks = questions.map(({ id }): BlockInput => ({ type: 'question', questionId: id }))
  const { subject, gradeLevel } = await findItem(scope, chosen[0]!.itemId)
  await createItem(scope, 'class', {
    ...{ id, title: request.title, subject, gradeLevel, questions, passages },
    topics: [request.topic],
    blocks: blocks as CleanBlocks,
    status: 'published',
  })
}

/** Makes a class of the caller's own from these questions, and sends it as remedial work. */
export const sendPractice = (outer: Scope, { id = randomUUID(), ...request }: NewPractice) =>
  outer.writeLong(async (scope) => {
    const { topic, studentIds, sourceTestId } = request
    await assertSeesStudents(scope, studentIds)
    const made = scope.from('items').select('id').where('id', '=', id).where(ownedBy(scope))
    if (!(await made.executeTakeFirst())) await createPractice(scope, id, request)
    const work = { itemType: 'class', itemId: id, topic, studentIds, sourceTestId } as const
    return { ...(await assignRemedial(scope, work)), classId: id }
  })
