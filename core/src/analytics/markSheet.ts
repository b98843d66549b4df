import type { MonthPoints, Standing, TestResult, TopicTotals } from './standing'

/** Gives the month of a moment, counted from the year 0. */
export type MonthFinder = (epochMs: number) => number

const monthInUtc: MonthFinder = (epochMs) => {
  const date = new Date(epochMs)
  return date.getUTCFullYear() * 12 + date.getUTCMonth()
}

const blankTotals = (topic: string): TopicTotals => ({
  topic,
  earned: 0,
  possible: 0,
  thresholdPoints: 0,
  tests: 0,
  questions: 0,
  unconfirmed: 0,
  waiting: 0,
})

/**
 * Adds up one student's results. It can be wiped and used for the next, which spares a network's
 * view millions of objects; whatever must outlast a wipe has to be copied.
 */
export class MarkSheet implements Standing {
  earned = 0
  possible = 0
  waiting = 0
  topics: TopicTotals[] = []
  months: MonthPoints[] = []

  private readonly totalsOf = new Map<string, TopicTotals>()
  private used: TopicTotals[] = []
  private threshold = 0
  private month = 0
  private monthPoints: MonthPoints | undefined

  constructor(private readonly monthOf = monthInUtc) {}

  wipe() {
    for (const totals of this.used) {
      totals.earned = totals.possible = totals.thresholdPoints = 0
      totals.tests = totals.questions = totals.unconfirmed = totals.waiting = 0
    }
    this.earned = this.possible = this.waiting = 0
    this.topics = []
    this.months = []
    this.used = []
  }

  /** The marks added from now on are of this test. */
  beginTest(finishedAt: number, threshold: number) {
    this.threshold = threshold
    this.month = this.monthOf(finishedAt)
    this.monthPoints = undefined
  }

  addMarks(
    topic: string,
    earned: number,
    possible: number,
    questions: number,
    unconfirmed = 0,
    waiting = 0,
  ) {
    let totals = this.totalsOf.get(topic)
    if (!totals) this.totalsOf.set(topic, (totals = blankTotals(topic)))
    if (totals.possible === 0) {
      this.used.push(totals)
      if (possible > 0) this.topics.push(totals)
    }
    totals.waiting += waiting
    this.waiting += waiting
    if (possible === 0) return

    totals.earned += earned
    totals.possible += possible
    totals.thresholdPoints += this.threshold * possible
    totals.tests += 1
    totals.questions += questions
    totals.unconfirmed += unconfirmed
    this.earned += earned
    this.possible += possible
    const inMonth = (this.monthPoints ??= this.findMonth())
    inMonth.earned += earned
    inMonth.possible += possible
  }

  private findMonth() {
    for (const points of this.months) if (points.month === this.month) return points
    const points = { month: this.month, earned: 0, possible: 0 }
    this.months.push(points)
    return points
  }
}

export function standingOf(results: TestResult[], monthOf?: MonthFinder): Standing {
  const sheet = new MarkSheet(monthOf)
  for (const [finishedAt, , threshold, topics] of results) {
    sheet.beginTest(finishedAt, threshold)
    for (const marks of topics) sheet.addMarks(...marks)
  }
  return sheet
}
