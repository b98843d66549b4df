import type { Class, ClassAnalysis, Question } from '@hybrid-school/core'
import type { StandIn } from '../../testing/standIn'
import { classRef } from '../records'
import type { Dice } from './dice'
import type { Phone } from './phone'

/** What a student meant, in words alone, so that the check knows nothing of revisions or positions. */
interface Meant {
  studentId: string
  /** Such as "Riddle 7". A small fix keeps it, and a new question has another. */
  riddle: string
  words: string
}

const riddleIn = ({ prompt }: { prompt: string }) => prompt.split('?')[0]!

const keyOf = ({ studentId, riddle }: Meant) => `${studentId} ${riddle}`

/** A class that its teacher keeps editing, while students answer whichever copy their device last got. */
export class EditedClass {
  private lesson!: Class
  private serial = 0
  private readonly copies = new Map<Phone, { lesson: Class; answered: Set<string> }>()
  private readonly removed: Question[] = []
  /** In the order given. */
  private readonly meant: Meant[] = []

  constructor(
    private readonly server: StandIn,
    private readonly roll: Dice,
  ) {}

  async publish() {
    const { teacher, group, singleChoice, essay, publishClass } = this.server
    const choice = () => singleChoice(this.newPrompt(), this.newOptions(4), 0)
    const questions = [choice(), choice(), choice(), essay(this.newPrompt())] as Question[]
    this.lesson = await publishClass(teacher, [group], this.partsFor(questions))
    return this
  }

  /** Also sets the device's clock by the server's, as any real download does. */
  async download(phone: Phone) {
    await phone.work.refresh(classRef(this.lesson))
    this.copies.set(phone, { lesson: this.lesson, answered: new Set() })
  }

  /** Chooses an answer, and gives the tap that hands it in, which is safe to repeat after a kill. */
  chooseAnswer(phone: Phone) {
    const { roll } = this
    const copy = this.copies.get(phone)!
    if (roll.next() < 0.3) copy.lesson = this.lesson
    const { lesson, answered } = copy
    const question = roll.pick(lesson.questions)
    const riddle = riddleIn(question)
    if (answered.has(riddle)) return async () => undefined
    answered.add(riddle)
    const pick = roll.below(question.options.length)
    const words = question.options[pick] ?? `Thought ${++this.serial}`
    const given = question.options.length > 0 ? { choice: [pick] } : { text: words }
    this.meant.push({ studentId: phone.user.id, riddle, words })
    this.server.clock.advance(1000)
    return () =>
      phone.work.completeBlock(lesson, question.id, { questionId: question.id, ...given })
  }

  /** Makes one edit to one question. */
  async edit() {
    const { roll, removed } = this
    const { id, revision, questions } = this.lesson
    const question = roll.pick(questions)
    const { options } = question
    const others = questions.filter((other) => other !== question)
    const changed = (fields: object) => [...others, { ...question, ...fields }]
    const [edited, meaning] = roll.pick<() => [Question[], ('fix' | 'new')?]>([
      () => [changed({ options: options.toReversed() })],
      () => [changed({ options: options.length > 2 ? options.slice(1) : options })],
      () => [changed({ options: [...this.newOptions(1), ...options] }), 'fix'],
      () => [changed({ prompt: `${question.prompt} Think.` }), 'fix'],
      () => [changed({ prompt: this.newPrompt() }), 'new'],
      () => [changed({ prompt: this.newPrompt(), options: this.newOptions(3) })],
      () => [others.length > 1 && removed.push(question) ? others : questions],
      () => [[...questions, ...removed.splice(0)]],
    ])()
    const edits = meaning && { [question.id]: meaning }
    const change = { ...this.partsFor(edited), revision, edits }
    this.lesson = await this.server.teacher.patch(`/classes/${id}`, change)
  }

  /** Call once every queue is empty. */
  async expectTeacherSeesWhatWasGiven() {
    const { teacher } = this.server
    const analysis: ClassAnalysis = await teacher.get(`/classes/${this.lesson.id}/analysis`)
    const shownIn = (questions: ClassAnalysis['questions']) =>
      questions.flatMap((question) =>
        question.answers.map(({ studentId, choice, text, asGiven }) => ({
          studentId,
          riddle: riddleIn(question),
          words: asGiven?.replace(/^[A-Z] /, '') ?? question.options[choice[0] ?? -1] ?? text,
        })),
      )
    const today = shownIn(analysis.questions)
    const all = [...today, ...shownIn(analysis.earlierQuestions ?? [])]
    const firsts = [...new Map(this.meant.toReversed().map((one) => [keyOf(one), one])).values()]
    const asked = this.lesson.questions.map(riddleIn)
    const standing = firsts.filter(({ riddle }) => asked.includes(riddle))

    expect(firsts.length).toBeGreaterThan(standing.length)
    expect(all).toEqual(expect.arrayContaining(firsts))
    expect(this.meant).toEqual(expect.arrayContaining(all))
    expect(new Set(today)).toEqual(new Set(standing))
    expect(analysis.blocks.map(({ completed }) => completed)).toEqual(
      asked.map((riddle) => standing.filter((one) => one.riddle === riddle).length),
    )
  }

  private partsFor(questions: Question[]) {
    const blocks = questions.map(({ id }) => ({ id, type: 'question', questionId: id }))
    return { questions, blocks }
  }

  private newPrompt() {
    return `Riddle ${++this.serial}?`
  }

  private newOptions(count: number) {
    return Array.from({ length: count }, () => `Option ${++this.serial}`)
  }
}
