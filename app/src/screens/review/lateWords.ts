import type { HoldReason, ReviewEntry } from '@hybrid-school/core'
import { dayAndTime } from '../../offline/timeWords'
import type { Tone } from '../../theme'

export const HOLD_REASONS: Record<HoldReason, { label: string; why: string }> = {
  provisional: {
    label: 'Not handed in',
    why: 'Time ran out, or the test was closed, before the student submitted. These are the answers received so far; more may be waiting on their phone, and will replace these when they arrive.',
  },
  finishedLate: { label: 'Finished late', why: 'The student finished after the deadline.' },
  timeUnverified: {
    label: 'Time unverified',
    why: "The time of finishing cannot be trusted: the phone's clock was changed, or the test was neither started nor downloaded online before it closed.",
  },
  answersReleased: {
    label: 'Arrived after the answers',
    why: 'The phone says that it was finished in time, but it arrived after the answers were released.',
  },
  timedAndLate: {
    label: 'Timed test, synced late',
    why: 'The phone says that it was finished in time, but it arrived over 10 minutes after the timer ended.',
  },
  unassigned: {
    label: 'No longer assigned',
    why: 'The student finished after the test was taken off their list. Their phone may have been offline.',
  },
  setAside: { label: 'Set aside', why: 'This work is kept, but is outside all figures.' },
}

/** What is unusual about an attempt's arrival, if anything. */
export function arrivalBadge(entry: ReviewEntry): { label: string; tone: Tone } | null {
  if (entry.decision === 'declined') return { label: 'Declined', tone: 'neutral' }
  if (entry.holdReason === 'setAside') return { label: 'Set aside', tone: 'neutral' }
  if (entry.holdReason) return { label: HOLD_REASONS[entry.holdReason].label, tone: 'waiting' }
  if (entry.syncedLate) return { label: 'Synced late', tone: 'neutral' }
  return entry.hasOtherAnswers ? { label: 'Other answers kept', tone: 'neutral' } : null
}

/** The moments by which a teacher judges work. A provisional attempt was never finished. */
export function describeTimes(entry: ReviewEntry, now: number): string {
  const { deadlineAt, finishedAt, submittedAt, startedAt, syncedLate } = entry
  const moments = !finishedAt
    ? { Started: startedAt, Due: deadlineAt }
    : syncedLate
      ? { Due: deadlineAt, Finished: finishedAt, Received: submittedAt }
      : { Finished: finishedAt }
  return Object.entries(moments)
    .filter((moment): moment is [string, string] => !!moment[1])
    .map(([name, instant]) => `${name} ${dayAndTime(Date.parse(instant), now)}`)
    .join('\n')
}

/** "Accept all" leaves out what was never handed in: its blanks would count as zeros. */
export const isHandedIn = ({ finishedAt }: ReviewEntry) => finishedAt !== null
