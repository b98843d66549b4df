import {
  attemptDeadline,
  markAttempt,
  mergeAnswers,
  rulesOf,
  toEpochOrNull,
  type Answer,
  type Attempt,
  type Class,
  type Test,
} from '@hybrid-school/core'
import { startStandIn, type StandIn } from '../../testing/standIn'
import { classWork, isHandedIn, testWork } from '../overlay'
import { classRef, testRef } from '../records'
import { dice, type Dice } from './dice'
import { downloadTest } from './downloadTest'
import { EditedClass } from './editedClass'
import { ExamHall } from './examHall'
import { MeddlingTeacher } from './meddlingTeacher'
import { DAY, Killed, MINUTE, Phone, type Fate } from './phone'
import { RestoringOperator } from './restoringOperator'

const DEVICES = 25
/** Five students have a second device, on which they only follow classes. */
const STUDENTS = 20
const DAYS = 30
/** The first nine students share three phones. */
const SHARING = 9
const ACCOUNTS_ON_SHARED = 3
/** The first ten students also have sealed tests. */
const CANDIDATES = 10

/** A student on one device, with a record of all that the app told them was saved. */
interface Learner {
  phone: Phone
  student: StandIn['student']
  takesTests: boolean
  completed: Map<string, Set<string>>
  practice: Map<string, Answer[]>
  answers: Map<string, Answer[]>
  /** The tests that the student chose to submit. */
  submitted: Set<string>
}

async function publishMonth(server: StandIn) {
  const { teacher, group, singleChoice, essay, textBlock, questionBlock } = server
  const choice = () => singleChoice('Which is larger?', ['1/2', '1/3', '1/4'], 0)
  const classes: Class[] = []
  for (const title of ['Halves', 'Thirds']) {
    const questions = [choice(), choice()]
    const texts = ['One', 'Two', 'Three'].map((word) => textBlock(`<p>${word}</p>`))
    const blocks = [...texts, ...questions.map(questionBlock)]
    classes.push(await server.publishClass(teacher, [group], { title, blocks, questions }))
  }
  const tests: Test[] = []
  for (const timing of [{ dueAt: server.clock.in(14 * DAY) }, {}, { timeLimitMin: 20 }]) {
    const questions = [choice(), choice(), essay('Why?', [{ term: 'equal', weight: 1 }])]
    tests.push(await server.publishTest(teacher, [group], { questions, ...timing }))
  }
  // A test that no student has opened would be deleted for good, not archived.
  for (const { id } of tests) await server.student.get(`/tests/${id}`)
  return { classes, tests }
}

/** Does something as a student would: if the app dies first, they open it and do it again. */
async function persist(phone: Phone, action: () => Promise<unknown>) {
  await action().catch(async (error: unknown) => {
    if (!(error instanceof Killed)) throw error
    await phone.launch()
    await action()
  })
}

async function followClass(learner: Learner, lesson: Class, roll: Dice) {
  const { phone, completed, practice } = learner
  const done = completed.get(lesson.id) ?? new Set()
  const block = roll.pick(lesson.blocks)
  if (done.has(block.id) || (block.questionId && !learner.takesTests)) return
  // Passed on the student's other device, so that one has the receipt, and this one saves nothing.
  const isShownDone = classWork(phone.records, lesson.id).completedBlockIds.includes(block.id)
  if (isShownDone && !block.questionId) return
  const answer = block.questionId
    ? { questionId: block.questionId, choice: [roll.below(3)] }
    : undefined
  await persist(phone, () => phone.work.completeBlock(lesson, block.id, answer))
  completed.set(lesson.id, done.add(block.id))
  if (answer) practice.set(lesson.id, [...(practice.get(lesson.id) ?? []), answer])
}

async function takeTest(learner: Learner, test: Test, roll: Dice) {
  const { phone, answers } = learner
  const state = testWork(phone.records, test.id)
  const now = phone.work.clock.now()
  if (state.stage === 'notStarted' || state.stage === 'startedElsewhere') {
    if (test.dueAt && now >= Date.parse(test.dueAt)) return
    // A timed start can fail on the way, and the student then tries another day.
    if (test.timeLimitMin) return phone.work.startTest(test.id).catch(() => undefined)
    return persist(phone, () => phone.work.startDownloadedTest(test))
  }
  if (state.stage !== 'sitting' || state.stopped || now >= (state.deadlineAt ?? Infinity)) return
  if (roll.next() < 0.2) {
    learner.submitted.add(test.id)
    const submit = () => persist(phone, () => phone.work.submitTest(test.id))
    await submit()
    return roll.next() < 0.3 ? submit() : undefined
  }

  const { id: questionId, kind } = roll.pick(test.questions)
  const text = `<p>${roll.pick(['equal', 'other'])} parts ${roll.below(1000)}</p>`
  const answer = rulesOf({ kind }).teacherMarks
    ? { questionId, text }
    : { questionId, choice: [roll.below(3)] }
  await persist(phone, () => phone.work.saveAnswers(test.id, [answer]))
  answers.set(test.id, mergeAnswers(answers.get(test.id) ?? [], [answer]))
}

const byQuestion = (answers: Answer[] = []) =>
  Object.fromEntries(answers.map(({ questionId, choice, text }) => [questionId, text ?? choice]))

function expectNothingMissingOnScreen(
  { phone, completed, answers, submitted }: Learner,
  month: Month,
) {
  for (const [classId, blockIds] of completed) {
    const shown = classWork(phone.records, classId).completedBlockIds
    expect([...blockIds].filter((id) => !shown.includes(id))).toEqual([])
  }
  for (const [testId, given] of answers) {
    const work = testWork(phone.records, testId)
    const declined = work.stage === 'received' ? work.attempt.declinedAnswers : []
    expect(byQuestion(mergeAnswers(work.answers, declined))).toEqual(byQuestion(given))
  }
  // Only the student, or the end of the time that they were really given, hands a test in.
  for (const { id, dueAt, timeLimitMin } of month.tests) {
    const attempt = phone.records.acknowledged[id]?.attempt
    const handedIn = isHandedIn(attempt) || testWork(phone.records, id).stage === 'unsent'
    if (submitted.has(id) || !handedIn) continue
    const startedAt = toEpochOrNull(attempt?.startedAt) ?? 0
    const deadline = attemptDeadline({ dueAt: toEpochOrNull(dueAt), timeLimitMin }, startedAt)
    expect(phone.work.clock.now()).toBeGreaterThanOrEqual(deadline ?? Infinity)
  }
}

async function expectServerHasItOnce(server: StandIn, learners: Learner[], month: Month) {
  for (const lesson of month.classes) {
    const { items } = await server.teacher.get(`/progress?classId=${lesson.id}`)
    for (const { id } of server.students) {
      const own = learners.filter(({ student }) => student.id === id)
      const done = new Set(own.flatMap(({ completed }) => [...(completed.get(lesson.id) ?? [])]))
      const rows = items.filter((row: { studentId: string }) => row.studentId === id)
      expect(rows).toHaveLength(done.size > 0 ? 1 : 0)
      expect([...(rows[0]?.completedBlockIds ?? [])].sort()).toEqual([...done].sort())
      expect(byQuestion(rows[0]?.answers)).toEqual(byQuestion(own[0]?.practice.get(lesson.id)))
    }
  }
  for (const test of month.tests) {
    const { items } = await server.teacher.get(`/attempts?testId=${test.id}`)
    for (const { student, answers, takesTests } of learners) {
      const given = answers.get(test.id)
      const rows = items.filter((row: { studentId: string }) => row.studentId === student.id)
      // A sibling's answers must not turn up under the name of one who gave none.
      if (takesTests && !given) expect(rows.flatMap((row: Attempt) => row.answers)).toEqual([])
      if (!takesTests || !given) continue
      expect(rows).toHaveLength(1)
      expect(byQuestion(rows[0].answers)).toEqual(byQuestion(given))
      // Only a timed test that arrived long after its timer may wait for the teacher.
      if (rows[0].holdReason === 'timedAndLate' && test.timeLimitMin) continue
      const { state, totalPercent } = markAttempt(test.questions as never, given)
      expect(rows[0]).toMatchObject({ state, totalPercent, holdReason: null })
    }
    const graded = items.filter((row: { state: string }) => row.state === 'graded').length
    expect((await server.teacher.get(`/tests/${test.id}/analysis`)).attempts).toBe(graded)
  }
}

type Month = Awaited<ReturnType<typeof publishMonth>>

async function study(
  learner: Learner,
  month: Month,
  downloads: Test[],
  roll: Dice,
  tick: () => void,
  teacher: MeddlingTeacher,
) {
  const { phone } = learner
  const weather = roll.pick<Fate[]>([
    ['requestLost'],
    ['requestLost'],
    ['requestLost', 'replyLost', 'delivered'],
    ['delivered'],
  ])
  phone.fate = () => roll.pick(weather)
  if (roll.next() < 0.3) await phone.launch()
  if (roll.next() < 0.4) phone.writesLeft = roll.below(10)
  await persist(phone, () => phone.catchUp())

  const lesson = roll.pick(month.classes)
  const test = learner.takesTests && roll.next() < 0.5 ? roll.pick(downloads) : undefined
  if (roll.next() < 0.2) {
    await phone.work.refresh(test ? testRef(test) : classRef(lesson)).catch(() => undefined)
  }
  for (let steps = 1 + roll.below(5); steps > 0; steps--) {
    await (test ? takeTest(learner, test, roll) : followClass(learner, lesson, roll))
    if (test && roll.next() < 0.3) await teacher.slip(month.tests[downloads.indexOf(test)]!)
    if (roll.next() < 0.4) tick()
    await phone.idle()
    if (!phone.alive) await phone.launch()
    await persist(phone, () => phone.work.submitOverdueTests())
  }
  await phone.idle()
  phone.writesLeft = Infinity
  await teacher.putRight()
  expectNothingMissingOnScreen(learner, month)
}

/** One month of a group's work over a bad network, checked against what each student was shown. */
export async function simulateMonth(seed: number) {
  const roll = dice(seed)
  const server = await startStandIn({ students: STUDENTS })
  const month = await publishMonth(server)
  const teacher = new MeddlingTeacher(server, roll)
  const edited = await new EditedClass(server, dice(-seed)).publish()
  const operator = new RestoringOperator(server, dice(seed + 1e6), DAYS)
  const hall = await new ExamHall(server, dice(seed + 2 ** 20), persist).publish()
  const learners: Learner[] = []
  let shown: Test[] = []
  for (let index = 0; index < DEVICES; index++) {
    const student = server.students[index % STUDENTS]!
    const isSibling = index < SHARING && index % ACCOUNTS_ON_SHARED > 0
    const phone = isSibling
      ? learners.at(-1)!.phone.sharedWith(student)
      : new Phone(server, student, undefined, roll.next)
    if (!isSibling) phone.skew = roll.pick([0, 0, DAY, -DAY, 7 * MINUTE])
    await phone.launch()
    await edited.download(phone)
    const takesTests = index < STUDENTS
    if (takesTests) {
      shown = []
      for (const test of month.tests) {
        shown.push(test.timeLimitMin ? test : await downloadTest(phone, student, test.id))
      }
    }
    if (index < CANDIDATES) await hall.download(phone, student)
    const memory = {
      completed: new Map(),
      practice: new Map(),
      answers: new Map(),
      submitted: new Set<string>(),
    }
    learners.push({ phone, student, takesTests, ...memory })
  }

  for (let day = 0; day < DAYS; day++) {
    const midnight = server.clock.now() + DAY
    await operator.morning(day)
    for (const learner of learners) {
      if (roll.next() > 0.3) continue
      await persist(learner.phone, edited.chooseAnswer(learner.phone))
      await study(learner, month, shown, roll, () => server.clock.advance(2 * MINUTE), teacher)
      await hall.visit(learner.phone, !operator.willUndo(day))
    }
    if (!operator.willUndo(day)) await edited.edit()
    await teacher.decide(roll.pick(month.tests))
    await operator.night(day)
    server.clock.set(midnight)
    await server.app.jobs.runDue()
  }

  for (const learner of learners) {
    const { phone } = learner
    if (!phone.alive) await phone.launch()
    for (const testId of Object.keys(phone.records.sitting)) {
      learner.submitted.add(testId)
      await phone.work.submitTest(testId)
    }
    await phone.goOnline()
    expect([...phone.storage.texts.keys()].filter((key) => key.startsWith('queue/'))).toEqual([])
    expectNothingMissingOnScreen(learner, month)
  }
  await edited.expectTeacherSeesWhatWasGiven()
  await operator.expectOrphansKept()
  await hall.expectEachAttemptOnce()
  await teacher.relent(month.tests)
  await expectServerHasItOnce(server, learners, month)
}
