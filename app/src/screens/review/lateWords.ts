import { phrase, t, type HoldReason, type Phrase, type ReviewEntry } from '@hybrid-school/core'
import { dayAndTime } from '../../offline/timeWords'
import type { Tone } from '../../theme'

export const HOLD_REASONS: Record<HoldReason, { label: Phrase; why: Phrase }> = {
  provisional: {
    label: phrase('Not handed in'),
    why: phrase(
      'Time ran out, or the test was closed, before the student submitted. These are the answers received so far; more may be waiting on their phone, and will replace these when they arrive.',
    ),
  },
  finishedLate: {
    label: phrase('Finished late'),
    why: phrase('The student finished after the deadline.'),
  },
  timeUnverified: {
    label: phrase('Time unverified'),
    why: phrase(
      "The time of finishing cannot be trusted: the phone's clock was changed, or the test was neither started nor downloaded online before it closed.",
    ),
  },
  answersReleased: {
    label: phrase('Arrived after the answers'),
    why: phrase(
      'The phone says that it was finished in time, but it arrived after the answers were released.',
    ),
  },
  timedAndLate: {
    label: phrase('Timed test, synced late'),
    why: phrase(
      'The phone says that it was finished in time, but it arrived over 10 minutes after the timer ended.',
    ),
  },
  unassigned: {
    label: phrase('No longer assigned'),
    why: phrase(
      'The student finished after the test was taken off their list. Their phone may have been offline.',
    ),
  },
  setAside: {
    label: phrase('Set aside'),
    why: phrase('This work is kept, but is outside all figures.'),
  },
}

/** What is unusual about an attempt's arrival, if anything. */
export function arrivalBadge(entry: ReviewEntry): { label: string; tone: Tone } | null {
  if (entry.decision === 'declined') return { label: t('Declined'), tone: 'neutral' }
  if (entry.holdReason === 'setAside') return { label: t('Set aside'), tone: 'neutral' }
  if (entry.holdReason) return { label: t(HOLD_REASONS[entry.holdReason].label), tone: 'waiting' }
  if (entry.syncedLate) return { label: t('Synced late'), tone: 'neutral' }
  return entry.hasOtherAnswers ? { label: t('Other answers kept'), tone: 'neutral' } : null
}

/** The moments by which a teacher judges work. A provisional attempt was never finished. */
export function describeTimes(entry: ReviewEntry, now: number): string {
  const { deadlineAt, finishedAt, submittedAt, startedAt, syncedLate } = entry
  const at = (instant: string) => dayAndTime(Date.parse(instant), now)
  const due = deadlineAt && t('Due {when}', { when: at(deadlineAt) })
  const lines = finishedAt
    ? [
        syncedLate && due,
        t('Finished {when}', { when: at(finishedAt) }),
        syncedLate && submittedAt && t('Received {when}', { when: at(submittedAt) }),
      ]
    : [t('Started {when}', { when: at(startedAt) }), due]
  return lines.filter(Boolean).join('\n')
}

/** "Accept all" leaves out what was never handed in: its blanks would count as zeros. */
export const isHandedIn = ({ finishedAt }: ReviewEntry) => finishedAt !== null
