import { roundHalfUp, sum } from '../common'
import { t } from '../messages'
import { listedAnswers, rulesOf, type Chosen, type Question } from '../questions'
import type { QuestionStatistics } from './itemSchemas'
import { isBelow } from './standing'
import { meanPercent } from './tally'

const KEY_CHECK = { minAttempts: 20, maxDiscrimination: 0.1, minRivalCorrelation: 0.15 }

/**
 * One graded attempt, with an entry for each question, except that paper marks have no `picks`.
 * `retaken` is the total of a later one that counts.
 */
export type Responses = [scores: number[], picks: Chosen[], retaken?: number]

/** Below this share of its size, a spread is only the error of binary fractions. */
const NOISE = 1e-9

/** The sum of the products of two series' distances from their means. */
function coSpread(xs: number[], ys: number[]) {
  const xMean = sum(xs) / xs.length
  const yMean = sum(ys) / ys.length
  let total = 0
  for (let at = 0; at < xs.length; at++) total += (xs[at]! - xMean) * (ys[at]! - yMean)
  return total
}

const varies = (values: number[]) =>
  values.some((value) => Math.abs(value - values[0]!) > NOISE * Math.max(1, Math.abs(value)))

/** Pearson's correlation; null when either series is constant. */
function correlation(xs: number[], ys: number[]) {
  if (!varies(xs) || !varies(ys)) return null
  const value = coSpread(xs, ys) / Math.sqrt(coSpread(xs, xs) * coSpread(ys, ys))
  return Math.max(-1, Math.min(1, value))
}

/** The share of `picks` that holds each option. */
export function optionShares(optionCount: number, picks: Chosen[]) {
  const counts = Array<number>(optionCount).fill(0)
  for (const pick of picks) {
    if (typeof pick === 'number') counts[pick]! += 1
    else if (pick) for (const option of pick) counts[option]! += 1
  }
  // While a regrade runs, a stored pick may name an accepted answer that has been removed.
  return picks.length > 0 ? counts.slice(0, optionCount).map((count) => count / picks.length) : []
}

/** The wrong option that is more popular than the key and that stronger students favour most. */
function rivalOption(key: number, shares: number[], picks: Chosen[], rest: number[]) {
  const rivals = shares.flatMap((share, option) => {
    if (share <= (shares[key] ?? 0)) return []
    const chose = picks.map((pick) => +(pick === option))
    const strength = correlation(chose, rest) ?? 0
    return strength >= KEY_CHECK.minRivalCorrelation ? [{ option, strength }] : []
  })
  return rivals.sort((a, b) => b.strength - a.strength)[0]?.option ?? null
}

function analyseQuestion(
  question: Question,
  scores: number[],
  given: (Chosen | undefined)[],
  totals: number[],
): QuestionStatistics {
  const { points } = question
  const attempts = scores.length
  const rest = totals.map((total, at) => total - scores[at]!)
  const discrimination = correlation(scores, rest)
  const picks = given.filter((pick) => pick !== undefined)
  const restOfPickers = rest.filter((_, at) => given[at] !== undefined)
  const shares = optionShares(listedAnswers(question).options.length, picks)
  const key = rulesOf(question).soleKey?.(question)
  // A key that nobody chose has no discrimination at all, and is the likeliest to be wrong.
  const doubtful =
    key !== undefined &&
    picks.length >= KEY_CHECK.minAttempts &&
    (discrimination ?? 0) < KEY_CHECK.maxDiscrimination
  const likelyKey = doubtful ? rivalOption(key, shares, picks, restOfPickers) : null
  return {
    facility: attempts > 0 && points > 0 ? sum(scores) / attempts / points : null,
    discrimination,
    optionShares: shares,
    blankShare:
      picks.length > 0 ? picks.filter((pick) => pick === null).length / picks.length : null,
    suspectKey: likelyKey !== null,
    likelyKey,
  }
}

/** Each question's statistics, and Cronbach's alpha for the whole test. */
export function analyseQuestions(questions: Question[], attempts: Responses[]) {
  const totals = attempts.map(([scores]) => sum(scores))
  let questionSpread = 0
  const statistics = questions.map((question, at) => {
    const scores = attempts.map((attempt) => attempt[0][at] ?? 0)
    const picks = attempts.map((attempt) => attempt[1][at])
    questionSpread += coSpread(scores, scores)
    return analyseQuestion(question, scores, picks, totals)
  })
  const count = questions.filter(({ points }) => points > 0).length
  const alpha =
    count > 1 && varies(totals)
      ? (count / (count - 1)) * (1 - questionSpread / coSpread(totals, totals))
      : null
  return { statistics, alpha }
}

const BANDS = 10

/** The place in a distribution of a total, as it is shown. */
export const scoreBandOf = (percent: number) =>
  Math.min(BANDS - 1, Math.floor(roundHalfUp(percent, 1) / BANDS))

export const describeScoreBand = (band: number) =>
  band === BANDS - 1
    ? t('{from} to 100%', { from: band * 10 })
    : t('{from} to under {to}%', { from: band * 10, to: band * 10 + 10 })

/** How the totals of graded attempts, as unrounded percentages, are spread. */
export function describeTotals(percents: number[], passThreshold: number) {
  const sorted = [...percents].sort((a, b) => a - b)
  const distribution = Array<number>(BANDS).fill(0)
  for (const percent of percents) distribution[scoreBandOf(percent)]! += 1
  const middle = sorted.slice((sorted.length - 1) >> 1, (sorted.length >> 1) + 1)
  return {
    averagePercent: meanPercent(percents),
    medianPercent: meanPercent(middle),
    belowThreshold: percents.filter((percent) => isBelow(percent, passThreshold)).length,
    distribution,
  }
}
