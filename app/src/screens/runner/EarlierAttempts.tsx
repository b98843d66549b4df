import { formatPercent, t, turnOf, type Attempt, type Test } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { ownAttemptsQuery } from '../../api/arrangements'
import { Row, RowList, SectionTitle, Sheet, Text } from '../../components/ui'
import { turnAfter } from '../../offline/overlay'
import { useApi } from '../../stores/session'
import { TestResult } from './TestResult'

const nameOf = (attempt: Attempt) =>
  t('Attempt {number}', { number: turnOf(attempt).attemptNumber })

/** The attempts before a retake, which stay the student's to read. `known` is the device's latest. */
export function EarlierAttempts({ test, known }: { test: Test; known?: Attempt }) {
  const enabled = turnAfter(known).attemptNumber > 1
  const fetched = useQuery({ ...ownAttemptsQuery(useApi(), test.id), enabled }).data ?? []
  const [open, setOpen] = useState<Attempt>()
  const earlier = [known, ...fetched.filter(({ id }) => id !== known?.id)].flatMap((attempt) =>
    attempt?.retakeAllowedAt ? attempt : [],
  )
  if (!enabled || earlier.length === 0) return null
  return (
    <>
      <SectionTitle title={t('Earlier attempts')} />
      <Text color="muted">{t('The last attempt to be marked is the one that counts.')}</Text>
      <RowList>
        {earlier.map((attempt) => (
          <Row
            key={attempt.id}
            icon="document-text-outline"
            title={nameOf(attempt)}
            detail={
              attempt.state === 'graded'
                ? t('Score {score}', { score: formatPercent(attempt.totalPercent) })
                : t('Received')
            }
            onPress={() => setOpen(attempt)}
          />
        ))}
      </RowList>
      {open && (
        <Sheet title={nameOf(open)} onClose={() => setOpen(undefined)}>
          <TestResult test={test} attempt={open} />
        </Sheet>
      )}
    </>
  )
}
