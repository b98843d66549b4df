import { stillCounts, type Class, type Passage } from '../content'
import { asCompared, isAnswered, rulesOf, type Answer, type Question } from '../questions'
import type { AnswerFate } from './schemas'

/** Of one wording of one question. No real student has more devices. */
const MAX_ANSWERS_KEPT = 4

/** A practice answer as it was given, which no edit changes. Those of the first release have neither field. */
export interface RecordedAnswer extends Answer {
  /** Of the class that the student saw. */
  revision?: number
  givenAt?: number
}

export type ClassHistory = Pick<Class, 'questions' | 'renewals' | 'earlierQuestions'> & {
  /** Oldest first. Only the server has them. */
  earlierPassages?: { untilRevision: number; passage: Passage }[]
}

export interface ReadAnswer {
  recorded: RecordedAnswer
  /** As given: it goes with `seen`. */
  answer: Answer
  /** The question as the student saw it. */
  seen: Question
  /** Its passage as the student saw it, if that has since been changed or removed. */
  passage?: Passage
  fate: AnswerFate
  /** The same answer to today's wording. Absent if the question, or an option that was chosen, is gone. */
  today?: Answer
}

/** The answer that says the same to an edited question, if there is one. */
export function followEdit(seen: Question, edited: Question, answer: Answer): Answer | undefined {
  if (seen === edited) return answer
  if (seen.kind !== edited.kind) return undefined
  const { follow } = rulesOf(seen)
  const given = follow ? follow(asCompared(seen), asCompared(edited), answer) : answer
  return given && { ...answer, ...given }
}

/** By question id, each wording with the last revision that had it, oldest first. */
function wordingsIn({ questions, earlierQuestions = [] }: ClassHistory) {
  const current = questions.map((question) => ({ question, untilRevision: Infinity }))
  const wordings = new Map<string, typeof current>()
  for (const wording of [...earlierQuestions, ...current]) {
    const { id } = wording.question
    wordings.set(id, [...(wordings.get(id) ?? []), wording])
  }
  return wordings
}

const essenceOf = (question: Question, answer: Answer) =>
  JSON.stringify(rulesOf(question).essence(answer))

/** Reads answers against the wording that each was given to. Make one for a class, and use it for all its students. */
export class PracticeReader {
  private readonly wordings: ReturnType<typeof wordingsIn>

  constructor(private readonly history: ClassHistory) {
    this.wordings = wordingsIn(history)
  }

  /** The question as it stood at a revision. */
  questionAt(questionId: string, revision = 0): Question | undefined {
    return this.wordingsSince(questionId, revision)[0]?.question
  }

  /** The class's questions, then those that it has lost, each as it stood at a revision. */
  questionsAt(revision: number): Question[] {
    const ids = new Set([...this.history.questions.map(({ id }) => id), ...this.wordings.keys()])
    return [...ids].flatMap((id) => this.questionAt(id, revision) ?? [])
  }

  hasBeenEdited(questionId: string) {
    return this.wordings.get(questionId)?.[0]?.untilRevision !== Infinity
  }

  /** One student's answers, each once, in the order given. Of those to one question, the first stands. */
  read(answers: RecordedAnswer[]): ReadAnswer[] {
    const counts = new Map<string, number>()
    for (const { questionId } of answers) counts.set(questionId, (counts.get(questionId) ?? 0) + 1)
    // A blank yields to any other. Telling one means reading an essay, so a lone answer is not asked.
    const isBlank = ({ seen, answer }: ReadAnswer) =>
      Number(counts.get(seen.id)! > 1 && !isAnswered(seen, answer))
    const inTurn = answers
      .flatMap((recorded) => this.readAlone(recorded) ?? [])
      .map((read) => ({ read, blank: isBlank(read), givenAt: read.recorded.givenAt ?? 0 }))
      .sort((a, b) => a.blank - b.blank || a.givenAt - b.givenAt)
    const rivalsFor = new Map<string | Question, ReadAnswer[]>()
    return inTurn.flatMap(({ read, blank }) => {
      const key = read.fate === 'stands' ? read.seen.id : read.seen
      const rivals = rivalsFor.get(key) ?? []
      if (rivals.length > 0 && (blank || rivals.some((rival) => this.saySame(rival, read))))
        return []
      if (rivals.filter(({ seen }) => seen === read.seen).length >= MAX_ANSWERS_KEPT) return []
      rivalsFor.set(key, [...rivals, read])
      return rivals.length === 0 ? read : { ...read, fate: 'second' as const }
    })
  }

  private saySame(one: ReadAnswer, other: ReadAnswer) {
    if (one.seen === other.seen)
      return essenceOf(one.seen, one.answer) === essenceOf(other.seen, other.answer)
    if (!one.today || !other.today) return false
    const question = this.questionAt(one.seen.id, Infinity)!
    return essenceOf(question, one.today) === essenceOf(question, other.today)
  }

  private wordingsSince(questionId: string, revision: number) {
    return (this.wordings.get(questionId) ?? []).filter((each) => each.untilRevision >= revision)
  }

  private readAlone(recorded: RecordedAnswer): ReadAnswer | undefined {
    const { revision = 0, givenAt, ...answer } = recorded
    const wordings = this.wordingsSince(answer.questionId, revision)
    const seen = wordings[0]?.question
    if (!seen) return undefined
    const passage = this.history.earlierPassages?.find(
      (each) => each.passage.id === seen.passageId && each.untilRevision >= revision,
    )?.passage
    const read = { recorded, answer, seen, passage }
    if (!stillCounts(this.history.renewals, seen.id, revision)) return { ...read, fate: 'replaced' }
    if (wordings.at(-1)!.untilRevision !== Infinity) return { ...read, fate: 'removed' }
    const today = wordings.reduce<Answer | undefined>(
      (given, { question }, step) =>
        given && followEdit(wordings[step - 1]?.question ?? seen, question, given),
      answer,
    )
    return { ...read, fate: 'stands', today }
  }
}
