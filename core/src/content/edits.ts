import { asCompared, withoutKey, type Question } from '../questions'
import type { Block, EditMeaning, Renewals } from './schemas'

export interface ClassParts {
  blocks: Pick<Block, 'id' | 'type' | 'mediaUrl' | 'questionId'>[]
  questions: Question[]
  passages?: { id: string; html: string }[]
}

const textsIn = (value: unknown): unknown[] =>
  typeof value === 'object' && value !== null ? Object.values(value).flatMap(textsIn) : [value]

/** All that a student reads in a question before answering it. */
function wordsOf(question: Question) {
  const { id, topic, points, format, ...read } = withoutKey(question)
  return textsIn(read).filter((text) => typeof text === 'string')
}

/** Whether a question now says something that it did not. Moving or removing options, or fixing the key, does not. */
export function isReworded(seen: Question, edited: Question) {
  const [before, after] = [asCompared(seen), asCompared(edited)]
  const said = new Set(wordsOf(before))
  return before.prompt !== after.prompt || wordsOf(after).some((text) => text && !said.has(text))
}

const passageOf = ({ passages }: ClassParts, { passageId }: Question) =>
  passages?.find(({ id }) => id === passageId)?.html

const byId = <Part extends { id: string }>(parts: Part[]) =>
  new Map(parts.map((part) => [part.id, part]))

/**
 * What an edit did to each block that it kept. With `inDoubt`, only the teacher knows whether it is
 * a small fix or a new question or video. With `replaced`, nothing that was done there can stand.
 */
export function editedBlocks(before: ClassParts, after: ClassParts) {
  const [oldBlocks, oldQuestions] = [byId(before.blocks), byId(before.questions)]
  const questions = byId(after.questions)
  return after.blocks.flatMap((block) => {
    const old = oldBlocks.get(block.id)
    const asked = oldQuestions.get(block.questionId ?? '')
    const question = questions.get(block.questionId ?? '')
    const isOther = old && (old.type !== block.type || old.questionId !== block.questionId)
    const inDoubt =
      asked && question
        ? isReworded(asked, question) || passageOf(before, asked) !== passageOf(after, question)
        : !isOther && block.type === 'video' && !!old && old.mediaUrl !== block.mediaUrl
    const changed = inDoubt || JSON.stringify(asked ?? question) !== JSON.stringify(question)
    return isOther || changed ? [{ block, inDoubt, changed, replaced: !!isOther }] : []
  })
}

/**
 * The parts that an edit makes new. Where the teacher has not said, a doubt counts as new: asking
 * again costs a student a minute, while a wrong "small fix" gives them an answer that they never gave.
 */
export function renewalsBy(
  before: ClassParts,
  after: ClassParts,
  revision: number,
  meanings: Record<string, EditMeaning> = {},
): Renewals {
  const ids = editedBlocks(before, after).flatMap(({ block, inDoubt, changed, replaced }) => {
    const meaning = meanings[block.id] ?? (inDoubt ? 'new' : 'fix')
    if (changed && meaning === 'new') return [block.id, block.questionId ?? block.id]
    return replaced ? [block.id] : []
  })
  return Object.fromEntries(ids.map((id) => [id, revision]))
}

/** Whether work on a block or question, done at this revision, is work on what the class has now. */
export const stillCounts = (renewals: Renewals | undefined, partId: string, revision = 0) =>
  revision >= (renewals?.[partId] ?? 0)
