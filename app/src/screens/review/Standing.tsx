import { formatPercent, phrase, t, type AttemptReview, type Phrase } from '@hybrid-school/core'
import { useState } from 'react'
import { failureMessage } from '../../api/failure'
import { decideOnWork, type Decision } from '../../api/review'
import { Banner, Button, confirm, FocusCard, Inline, Text, toast } from '../../components/ui'
import { useApi } from '../../stores/session'
import { useAttemptChange } from './hooks'
import { describeTimes, HOLD_REASONS } from './lateWords'
import { pairUp } from './reviewModel'

const DONE: Record<Decision, Phrase> = {
  accept: phrase('Accepted. It now counts.'),
  decline: phrase('Declined. The late answers are kept, but do not count.'),
  'undo-decline': phrase('Undone. The late answers are back.'),
  'set-aside': phrase('Set aside. It is outside all figures.'),
}

function arrivalOf({ decision, syncedLate, onPaper }: AttemptReview) {
  if (onPaper) return t('Marked on paper')
  if (decision === 'declined') return t('Late answers declined')
  return syncedLate ? t('Synced late') : undefined
}

function headline(review: AttemptReview) {
  const eyebrow = arrivalOf(review)
  if (review.holdReason === 'setAside' && review.decision === 'declined') {
    return { eyebrow: t('Not counted'), title: t('Declined'), detail: t(HOLD_REASONS.setAside.why) }
  }
  if (review.holdReason) {
    const { label, why } = HOLD_REASONS[review.holdReason]
    return { eyebrow: t('Not counted'), title: t(label), detail: t(why) }
  }
  if (review.state === 'inProgress') {
    return { title: t('In progress'), detail: t('These are the answers received so far.') }
  }
  if (review.state === 'graded') {
    return {
      eyebrow: eyebrow ?? t('Marked'),
      title: t('Score {percent}', { percent: formatPercent(review.totalPercent) }),
    }
  }
  const waiting = pairUp(review, review.answers).filter(({ score }) => score === null)
  return {
    eyebrow: eyebrow ?? t('Awaiting review'),
    title: t('{count, plural, one {# essay} other {# essays}} to mark', { count: waiting.length }),
  }
}

const confirmDecline = ({ answeredAtDeadline, questions }: AttemptReview) =>
  confirm({
    title: t('Decline this late work?'),
    message:
      answeredAtDeadline === null
        ? t(
            'Nothing had arrived by the deadline, so the test will be left out of all figures for this student.',
          )
        : t(
            'Only what had arrived by the deadline will be marked: answers to {answered} of {count, plural, one {# question} other {# questions}}. The student is told, and you can undo this.',
            { answered: answeredAtDeadline, count: questions.length },
          ),
    confirmLabel: t('Decline'),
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
      deciding.mutate(decision, { onSuccess: () => toast(t(DONE[decision])) })
    },
  })

  return (
    <>
      <FocusCard {...headline(review)}>
        <Text color="onNavy">{describeTimes(review, now)}</Text>
        {declined && (
          <Button variant="secondary" compact {...button('undo-decline', t('Undo decline'))} />
        )}
        {!declined && (holdReason !== null || syncedLate) && (
          <Inline>
            {holdReason && (
              <Button variant="accent" compact grow {...button('accept', t('Accept'))} />
            )}
            {waits && syncedLate && (
              <Button variant="secondary" compact grow {...button('decline', t('Decline'))} />
            )}
            {holdReason !== 'setAside' && (
              <Button
                variant="secondary"
                compact
                grow
                {...button('set-aside', t('Set it aside'))}
              />
            )}
          </Inline>
        )}
      </FocusCard>
      {deciding.error && <Banner tone="bad" message={failureMessage(deciding.error)} />}
    </>
  )
}
