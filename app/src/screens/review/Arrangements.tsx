import { t, type AttemptReview } from '@hybrid-school/core'
import { useState } from 'react'
import { Row, RowList } from '../../components/ui'
import { ArrangementsSheet } from '../arrangements/ArrangementsSheet'
import { MarkHistoryRow } from '../history/MarkHistorySheet'

function describeTurn({ retakeAllowedAt, attemptNumber = 1, reopenedAt }: AttemptReview) {
  if (retakeAllowedAt) return t('A retake was allowed after this attempt.')
  if (attemptNumber > 1) return t('This is attempt {number}.', { number: attemptNumber })
  return reopenedAt ? t('This attempt was reopened.') : undefined
}

export function Arrangements({ review }: { review: AttemptReview }) {
  const [open, setOpen] = useState(false)
  return (
    <>
      <RowList>
        <Row
          icon="timer-outline"
          title={t('More time, reopen or retake')}
          detail={describeTurn(review)}
          onPress={() => setOpen(true)}
        />
        <MarkHistoryRow attemptId={review.id} />
      </RowList>
      {open && (
        <ArrangementsSheet
          testId={review.testId}
          studentId={review.studentId}
          displayName={review.studentName}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  )
}
