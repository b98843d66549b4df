import {
  followEdit,
  isAnswered,
  PracticeReader,
  stillCounts,
  stillDone,
  type Answer,
  type AnswerAsGiven,
  type Block,
  type Class,
  type HomeItem,
  type Question,
  type RecordedAnswer,
} from '@hybrid-school/core'
import { classWork, unsentProgress } from '../../offline/overlay'
import type { WorkRecords } from '../../offline/records'

/** How far the student is with a class as the device last heard of it, which its copy may be behind. */
export function classStanding(lesson: Class, listed: HomeItem | undefined, records: WorkRecords) {
  const partIds = lesson.blocks.map(({ id }) => id)
  const latest = listed && listed.revision > lesson.revision ? listed : { ...lesson, partIds }
  const { renewals, partIds: blockIds } = latest
  return {
    blockIds,
    completedIds: stillDone(renewals, listed).concat(
      classWork(records, lesson.id, renewals).completedBlockIds,
    ),
    /** Whether the teacher has replaced or removed a block of this copy. */
    isOutdated: (blockId: string) =>
      !blockIds.includes(blockId) || !stillCounts(renewals, blockId, lesson.revision),
  }
}
export type ClassStanding = ReturnType<typeof classStanding>

/** An answer beside the wording that it goes with. It lacks both if it was given to a newer copy than this. */
export type GivenPractice = { question: Question; answer: Answer } | { answer?: undefined }

function givenTo(
  question: Question,
  lesson: Class,
  records: WorkRecords,
): GivenPractice | undefined {
  const reader = new PracticeReader(lesson)
  const counts = (revision?: number) => stillCounts(lesson.renewals, question.id, revision)
  const isToIt = ({ questionId }: Answer) => questionId === question.id

  function inThisCopy(recorded: RecordedAnswer): GivenPractice {
    const [read] = reader.read([recorded])
    if (!read) return {}
    return read.today
      ? { question, answer: read.today }
      : { question: read.seen, answer: read.answer }
  }

  const said = records.acknowledged[lesson.id]?.progress
  const asGiven = said?.answersAsGiven?.filter(({ answer }) => isToIt(answer)) ?? []
  const first = asGiven.find(({ revision, fate }) => fate !== 'second' && counts(revision))
  if (first && first.revision <= lesson.revision)
    return inThisCopy({ ...first.answer, revision: first.revision })
  if (first) {
    const answer = first.fate === 'stands' && followEdit(first.question, question, first.answer)
    return answer && first.question.prompt === question.prompt ? { question, answer } : first
  }
  // One that is not among those is to a question that had never been edited when the server spoke.
  const plain = asGiven.every(({ fate }) => fate === 'second') && said?.answers.find(isToIt)
  if (plain && counts(said?.revision)) return inThisCopy({ ...plain, revision: said?.revision })

  for (const { revision = 0, answers } of unsentProgress(records, lesson.id)) {
    const answer = answers?.find(isToIt)
    if (answer && counts(revision))
      return revision > lesson.revision ? {} : inThisCopy({ ...answer, revision })
  }
  return undefined
}

/** What the student has given, or begun to give, to one question of this copy of a class. */
export function practiceOn(lesson: Class, questionId: string | null, records: WorkRecords) {
  const question = lesson.questions.find(({ id }) => id === questionId)
  if (!question) return {}
  const drafts = records.place[lesson.id]?.drafts?.filter(
    (draft) => draft.questionId === questionId && (draft.revision ?? 0) <= lesson.revision,
  )
  const [draft] = new PracticeReader(lesson).read(drafts ?? [])
  return { question, given: givenTo(question, lesson, records), draft: draft?.today }
}

/** The question blocks on a page that leaving it completes, with what was typed or ticked and never checked. */
export function toHandIn(lesson: Class, page: Block, completedIds: string[], records: WorkRecords) {
  return lesson.blocks
    .filter(({ id, pin }) => id === page.id || pin?.blockId === page.id)
    .flatMap(({ id: blockId, questionId }): { blockId: string; answer?: Answer }[] => {
      const { question, given, draft } = practiceOn(lesson, questionId, records)
      // A question can be moved, with its answer, to a new block.
      if (given) return completedIds.includes(blockId) ? [] : [{ blockId }]
      return question && isAnswered(question, draft) ? [{ blockId, answer: draft }] : []
    })
}

/** The answers that the server keeps and that no longer count, less any that this copy still shows as given. */
export function earlierAnswers(lesson: Class, records: WorkRecords): AnswerAsGiven[] {
  const asked = new Set(lesson.blocks.map(({ questionId }) => questionId))
  return (records.acknowledged[lesson.id]?.progress?.answersAsGiven ?? []).filter(
    ({ question: { id }, revision, fate }) =>
      fate === 'second' || !asked.has(id)
        ? fate !== 'stands'
        : !stillCounts(lesson.renewals, id, revision),
  )
}
