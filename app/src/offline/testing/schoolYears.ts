import { proposeFate, type Attempt, type Term, type Test, type YearEnd } from '@hybrid-school/core'
import { startStandIn, type StandIn } from '../../testing/standIn'
import { testWork } from '../overlay'
import { dice, type Dice } from './dice'
import { downloadTest } from './downloadTest'
import { DAY, MINUTE, Phone } from './phone'

const STUDENTS = 8
/** Short, to be cheap: two years of two terms, each of six days and a day's holiday. */
const TERMS = 4
const TERM_DAYS = 6
const FIRST_DAY = Date.parse('2027-01-04T08:00Z')

type Person = StandIn['teacher']

interface Pupil {
  student: Person
  phone: Phone
  downloaded: Map<string, Test>
  /** What they wrote in each test that they handed in. */
  essays: Map<string, string>
  hasLeft: boolean
}

const dateOf = (day: number) => new Date(FIRST_DAY + day * DAY).toISOString().slice(0, 10)

/** A school whose people move and leave, while its pupils' phones are often days behind. */
class School {
  private readonly pupils: Pupil[] = []
  private teachers: Person[] = []
  private readonly terms: Term[] = []
  private readonly settled = new Map<string, { marks: string; figures: unknown }>()
  private readonly views = new Set<string>()
  /** How often each check had something to check. */
  readonly seen = { waiting: 0, flagged: 0, opened: 0, stood: 0, retaken: 0 }

  constructor(
    private readonly server: StandIn,
    private readonly roll: Dice,
  ) {}

  async open() {
    const { admin, network, students, teacher, group } = this.server
    for (let term = 0; term < TERMS; term++) {
      const first = term * (TERM_DAYS + 1)
      const dates = { from: dateOf(first), to: dateOf(first + TERM_DAYS - 1) }
      this.terms.push(await admin.post('/terms', { name: `Term ${term + 1}`, ...dates }))
    }
    this.teachers = [teacher, await network.addUser('teacher', 'Colin Colleague')]
    const older = students.slice(STUDENTS - 3)
    await admin.post(`/groups/${group.id}/members`, { remove: older.map(({ id }) => id) })
    await network.addGroup('8A', [this.teachers[1]!, ...older])
    await network.addGroup('7B', this.teachers)
    this.views.add(`network/${network.id}`).add(`school/${network.school.id}`)
    for (const student of students) {
      const phone = await new Phone(this.server, student, undefined, this.roll.next).launch()
      this.pupils.push({ student, phone, downloaded: new Map(), essays: new Map(), hasLeft: false })
    }
  }

  private async groups(): Promise<{ id: string; teacherIds: string[]; studentIds: string[] }[]> {
    return (await this.server.admin.get('/groups')).items
  }

  private async attempts(): Promise<Attempt[]> {
    const { items } = await this.server.admin.get('/attempts?limit=500')
    // In an order that the seed decides, not the attempts' random ids.
    return this.pupils.flatMap(({ student, downloaded }) =>
      [...downloaded.keys()].flatMap((id) =>
        items.filter((it: Attempt) => it.studentId === student.id && it.testId === id),
      ),
    )
  }

  async setWork() {
    const { publishTest, singleChoice, essay, clock } = this.server
    for (const group of await this.groups()) {
      this.views.add(`group/${group.id}`)
      const teacher = this.teachers.find(({ id }) => group.teacherIds.includes(id))
      if (!teacher) continue
      const questions = [singleChoice('Which?', ['a', 'b'], 0), essay('Why?', [])]
      await publishTest(teacher, [group], { questions, dueAt: clock.in(5 * DAY) })
    }
  }

  /** Some are at school, where they send and download. All may then work at home. */
  async study() {
    for (const pupil of this.pupils.filter(({ hasLeft }) => !hasLeft)) {
      const { student, phone, downloaded, essays } = pupil
      if (this.roll.next() < 0.4) {
        await phone.goOnline()
        for (const { itemId, closed, attemptState } of (await student.get('/home')).todo) {
          if (closed || attemptState) continue
          downloaded.set(itemId, await downloadTest(phone, student, itemId))
          await phone.work.refresh({ itemType: 'test', itemId })
        }
      }
      phone.goOffline()
      for (const test of downloaded.values()) {
        const isOpen = phone.work.clock.now() < Date.parse(test.dueAt!)
        if (!isOpen || testWork(phone.records, test.id).stage !== 'notStarted') continue
        const text = `<p>Because of ${this.roll.below(1000)}.</p>`
        await phone.work.startDownloadedTest(test)
        await phone.work.saveAnswers(test.id, [
          { questionId: test.questions[0]!.id, choice: [this.roll.below(2)] },
          { questionId: test.questions[1]!.id, text },
        ])
        await phone.work.submitTest(test.id)
        this.seen.retaken += Number(essays.has(test.id))
        essays.set(test.id, text)
      }
      await phone.idle()
      this.server.clock.advance(MINUTE)
    }
  }

  /** Each teacher deals with a little of what is on their own list. */
  async mark() {
    for (const teacher of this.teachers) {
      const listed = new Set(await this.listOf(teacher))
      for (const { id, state, questionIds, testId, studentId } of await this.attempts()) {
        if (!listed.has(id) || this.roll.next() < 0.7) continue
        if (state === 'submitted') await teacher.post(`/attempts/${id}/accept`)
        await teacher.post(`/attempts/${id}/review`, { scores: { [questionIds[1]!]: 1 } })
        if (this.roll.next() < 0.6) continue
        // Both are refused for a student who has moved since, which is part of the mix.
        const extension = { studentId, dueAt: this.server.clock.in(4 * DAY) }
        await teacher.send('POST', `/tests/${testId}/extensions`, extension)
        await teacher.send('POST', `/attempts/${id}/retake`)
      }
    }
  }

  async movePupil() {
    const { admin } = this.server
    const groups = await this.groups()
    const { id } = this.roll.pick(this.pupils.filter(({ hasLeft }) => !hasLeft)).student
    for (const group of groups) await admin.post(`/groups/${group.id}/members`, { remove: [id] })
    await admin.post(`/groups/${this.roll.pick(groups).id}/members`, { add: [id] })
  }

  /** A teacher leaves. The office may forget their work, until the Console flags it. */
  async replaceTeacher() {
    const { admin, network } = this.server
    const leaver = this.roll.pick(this.teachers)
    const successor = await network.addUser('teacher', 'New Teacher')
    this.teachers = [...this.teachers.filter((teacher) => teacher !== leaver), successor]
    await admin.patch(`/users/${leaver.id}`, { active: false })
    await this.expectWaitingWorkListed()
    await admin.post(`/users/${leaver.id}/hand-over`, { toId: successor.id })
    expect((await admin.get('/unattended-work')).items).toEqual([])
  }

  /** Planned on the term's last day, for the server to carry out overnight. */
  async planYearEnd(term: number) {
    const { admin } = this.server
    const path = `/terms/${this.terms[term]!.id}/year-end`
    const { groups }: YearEnd = await admin.get(path)
    const fates = groups.map((group) =>
      group.name.startsWith('8') ? { groupId: group.id, action: 'leave' } : proposeFate(group),
    )
    expect(await admin.post(path, { groups: fates })).toMatchObject({ state: 'scheduled' })
  }

  private async listOf(teacher: Person): Promise<string[]> {
    return (await teacher.get('/needs-review?limit=500')).items.map(({ id }: Attempt) => id)
  }

  /** What no active teacher has is on the administrator's list, and flagged. */
  async expectWaitingWorkListed() {
    const { admin } = this.server
    const listed = (await Promise.all(this.teachers.map((teacher) => this.listOf(teacher)))).flat()
    const waiting = await this.listOf(admin)
    const flags: { waiting: number }[] = (await admin.get('/unattended-work')).items
    const flagged = flags.reduce((total, flag) => total + flag.waiting, 0)
    expect(waiting.filter((id) => !listed.includes(id))).toHaveLength(flagged)
    this.seen.waiting += waiting.length
    this.seen.flagged += flagged
    return flagged
  }

  async expectOwnWorkOpens() {
    for (const { student, phone, essays } of this.pupils.filter(({ hasLeft }) => !hasLeft)) {
      await phone.goOnline()
      const { items: done } = await student.get('/home/done')
      const { todo } = await student.get('/home')
      for (const [testId, text] of essays) {
        expect([...done, ...todo].map(({ itemId }) => itemId)).toContain(testId)
        expect((await student.get(`/tests/${testId}`)).questions).toHaveLength(2)
        expect(JSON.stringify(await student.get(`/attempts?testId=${testId}`))).toContain(text)
        this.seen.opened += 1
      }
    }
  }

  /** A term's own marks are those of the tests that were taken in it, retakes included. */
  async expectFinishedTermsStand() {
    const { admin, clock } = this.server
    const counted = (await this.attempts()).filter(({ state }) => /graded|awaiting/.test(state))
    for (const { id, from, to } of this.terms.filter(({ to }) => to < clock.in(0).slice(0, 10))) {
      const within = counted.filter(
        ({ finishedAt }) => from < finishedAt! && finishedAt! < `${to}Z`,
      )
      const own = counted.filter((it) =>
        within.some(({ testId, studentId }) => it.testId === testId && it.studentId === studentId),
      )
      const marks = JSON.stringify(own.map(({ id, scorePerQuestion }) => [id, scorePerQuestion]))
      for (const view of this.views) {
        const figures = await admin.get(`/analytics/${view}?termId=${id}`)
        if (view.startsWith('network')) {
          // By dates, it is counted from the results and not from the term's roll-up.
          const byDates = await admin.get(`/analytics/${view}?from=${from}&to=${to}`)
          expect(figures.topics).toEqual(byDates.topics)
        }
        const before = this.settled.get(view + id)
        if (before?.marks === marks) {
          expect(figures).toEqual(before.figures)
          this.seen.stood += Number(figures.assessed > 0)
        }
        this.settled.set(view + id, { marks, figures })
      }
    }
  }

  async noteLeavers() {
    const { items } = await this.server.admin.get('/users?role=student&active=false')
    for (const pupil of this.pupils) {
      pupil.hasLeft = items.some(({ id }: Person) => id === pupil.student.id)
    }
  }
}

/** Gives how often each check had something to check. */
export async function simulateSchoolYears(seed: number) {
  const roll = dice(seed)
  const server = await startStandIn({ students: STUDENTS, startAt: FIRST_DAY })
  const school = new School(server, roll)
  await school.open()
  for (let today = 0; today < TERMS * (TERM_DAYS + 1); today++) {
    const [term, day] = [Math.floor(today / (TERM_DAYS + 1)), today % (TERM_DAYS + 1)]
    server.clock.set(FIRST_DAY + today * DAY)
    await school.expectFinishedTermsStand()
    await server.app.jobs.runDue()
    await school.noteLeavers()

    if (day === 0 || day === 3) await school.setWork()
    await school.study()
    if (roll.next() < 0.5) await school.movePupil()
    if (day === 4) await school.replaceTeacher()
    if (roll.next() < 0.5) await school.mark()
    if (term % 2 === 1 && day === TERM_DAYS - 1) await school.planYearEnd(term)

    expect(await school.expectWaitingWorkListed()).toBe(0)
    if (day === 1 || day === TERM_DAYS) await school.expectOwnWorkOpens()
  }
  await school.expectFinishedTermsStand()
  return school.seen
}
