import {
  fold,
  MARKING_LIMITS,
  type EssayToMark,
  type MarkingQuery,
  type MarkingSheet,
  type ReviewedAnswer,
} from '@hybrid-school/core'
import { fromJson } from '../../platform/db/columns'
import type { Scope } from '../../platform/db/scope'
import { paced } from '../../platform/pace'
import { reviewAnswer } from '../attempts/review'
import { questionsOf } from '../items/parsedQuestions'
import type { ItemRow } from '../items/tables'
import { taughtGroupIds } from '../policy/people'
import { assertSeesGroups } from '../roster/access'
import { languageOf } from '../roster/readNetwork'
import {
  answerIn,
  digestOf,
  feedbackKey,
  isEssay,
  markOf,
  readWorks,
  stockOf,
  versionOf,
} from './works'

/** Sorts by the keywords that were found, then by the words. Photos, and then blanks, come last. */
function placeOf({ text, html, photos = [], keywords }: ReviewedAnswer) {
  const words = fold(text).trim().replace(/\.$/, '')
  const kind = photos.length > 0 ? 1 : words ? 0 : 2
  const missing = keywords.map(({ spans }) => Number(spans.length === 0)).join('')
  return [kind, missing, words, html, ...photos].join(' ')
}

function groupsGiven(scope: Scope, item: ItemRow) {
  const given = scope.from('assignments').select('groupId').where('itemId', '=', item.id)
  return taughtGroupIds(scope)
    .select('name')
    .where('groups.id', 'in', given)
    .orderBy('name')
    .execute()
}

export async function readSheet(
  scope: Scope,
  item: ItemRow,
  { groupId, workId }: MarkingQuery,
): Promise<MarkingSheet> {
  if (groupId) await assertSeesGroups(scope, [groupId])
  const ids = workId ? [workId] : undefined
  const read = await readWorks(scope, item, { ids, groupId, limit: MARKING_LIMITS.works + 1 })
  const works = read.slice(0, MARKING_LIMITS.works)
  const questions = questionsOf(item)
    .map((question, place) => ({ number: place + 1, question }))
    .filter(({ question }) => isEssay(question))
  const language = await languageOf(scope)
  const comments = works.length > 0 ? await stockOf(scope, item.id).execute() : []

  const placed: { place: string; essay: EssayToMark }[] = []
  for await (const work of paced(works)) {
    const { displayName } = await scope
      .from('users')
      .select('displayName')
      .where('id', '=', work.studentId)
      .executeTakeFirstOrThrow()
    const given = await scope.from('feedback').selectAll().where('workId', '=', work.id).execute()
    for await (const { question } of paced(questions)) {
      const answer = answerIn(work, question)
      if (!answer && item.itemType === 'class') continue
      const { revision } = feedbackKey(work, question.id)
      const feedback = given.find((it) => it.questionId === question.id && it.revision === revision)
      const mark = markOf(work, question.id, feedback, comments)
      const reviewed = reviewAnswer(
        question,
        answer,
        language,
        mark.score,
        work.scores[question.id],
      )
      const place = placeOf(reviewed)
      const about = { workId: work.id, studentName: displayName, likeness: digestOf(place) }
      const essay = { ...reviewed, ...about, version: versionOf(work, question), mark }
      placed.push({ place: `${place}\n${work.id}`, essay })
    }
  }
  return {
    itemType: item.itemType,
    title: item.title,
    questions,
    passages: fromJson(item.passages),
    groups: await groupsGiven(scope, item),
    comments,
    essays: placed.sort((a, b) => (a.place < b.place ? -1 : 1)).map(({ essay }) => essay),
    more: read.length > works.length,
  }
}
