import { counted, formatPercent, type AttemptReview } from '@hybrid-school/core'
import { useState } from 'react'
import { failureMessage } from '../../api/failure'
import { decideOnWork, type Decision } from '../../api/review'
import { Banner, Button, confirm, FocusCard, Inline, Text, toast } from '../../components/ui'
import { useApi } from '../../stores/session'
import { useAttemptChange } from './hooks'
import { describeTimes, HOLD_REASONS } from './lateWords'
import { pairUp } from './reviewModel'

const DONE: Record<Decision, string> = {
  accept: 'Accepted. It now counts.',
  decline: 'Declined. The late answers are kept, but do not count.',
  'undo-decline': 'Undone. The late answers are back.',
  'set-aside': 'Set aside. It is outside all figures.',
}

function arrivalOf({ decision, syncedLate }: AttemptReview) {
  if (decision === 'declined') return 'Late answers declined'
  return syncedLate ? 'Synced late' : undefined
}

function headline(review: AttemptReview) {
  const eyebrow = arrivalOf(review)
  if (review.holdReason === 'setAside' && review.decision === 'declined') {
    return { eyebrow: 'Not counted', title: 'Declined', detail: HOLD_REASONS.setAside.why }
  }
  if (review.holdReason) {
    const { label, why } = HOLD_REASONS[review.holdReason]
    return { eyebrow: 'Not counted', title: label, detail: why }
  }
  if (review.state === 'inProgress') {
    return { title: 'In progress', detail: 'These are the answers received so far.' }
  }
  if (review.state === 'graded') {
    return { eyebrow: eyebrow ?? 'Marked', title: `Score ${formatPercent(review.totalPercent)}` }
  }
  const waiting = pairUp(review.questions, review.answers).filter(({ score }) => score === null)
  return {
    eyebrow: eyebrow ?? 'Awaiting review',
    title: `${counted(waiting.length, 'essay')} to mark`,
  }
}

const confirmDecline = ({ answeredAtDeadline, questions }: AttemptReview) =>
  confirm({
    title: 'Decline this late work?',
    message:
      answeredAtDeadline === null
        ? 'Nothing had arrived by the deadline, so the test will be left out of all figures for this student.'
        : `Only what had arrived by the deadline will be marked: answers to ${answeredAtDeadline} of ${counted(questions.length, 'question')}. The student is told, and you can undo this.`,
    confirmLabel: 'Decline',
    destructive: true,
  })

/** Where an attempt stands, with the decisions that late work allows. */
export function Standing({ review }: { review: AttemptReview }) {
  const api = useApi()
  const [now] = useState(Date.now)
  const deciding = useAttemptChange((decision: Decision) => decideOnWork(api, review.id, decision))
  const { holdReason, syncedLate } = review
  const declined = review.decision === 'declined'
  const waits = holdReason !== null && holdReason !== 'setAside'

  const button = (decision: Decision, label: string) => ({
    label,
    disabled: deciding.isPending && deciding.variables !== decision,
    busy: deciding.isPending && deciding.variables === decision,
    async onPress() {
      if (decision === 'decline' && !(await confirmDecline(review))) return
      deciding.mutate(decision, { onSuccess: () => toast(DONE[decision]) })
    },
  })

  return (
    <>
      <FocusCard {...headline(review)}>
        <Text color="onNavy">{describeTimes(review, now)}</Text>
        {declined && (
          <Button variant="secondary" compact {...button('undo-decline', 'Undo decline')} />
        )}
        {!declined && (holdReason !== null || syncedLate) && (
          <Inline>
            {holdReason && <Button variant="accent" compact grow {...button('accept', 'Accept')} />}
            {waits && syncedLate && (
              <Button variant="secondary" compact grow {...button('decline', 'Decline')} />
            )}
            {holdReason !== 'setAside' && (
              <Button variant="secondary" compact grow {...button('set-aside', 'Set aside')} />
            )}
          </Inline>
        )}
      </FocusCard>
      {deciding.error && <Banner tone="bad" message={failureMessage(deciding.error)} />}
    </>
  )
}
