import {
  isAnswered,
  phrase,
  sameAnswers,
  t,
  type AttemptReview,
  type OtherAnswers,
  type Phrase,
} from '@hybrid-school/core'
import { useState } from 'react'
import { SectionTitle, Stack, Text } from '../../components/ui'
import { dayAndTime } from '../../offline/timeWords'
import { AnswerCard } from './AnswerCard'
import { pairUp } from './reviewModel'

const TITLES: Record<OtherAnswers['source'], Phrase> = {
  secondDevice: phrase('Answers from a second device'),
  declined: phrase('Declined late answers'),
}

/** Answers that do not count, shown where they differ from those that do. */
export function KeptAnswers({ review, kept }: { review: AttemptReview; kept: OtherAnswers }) {
  const [now] = useState(Date.now)
  const differing = pairUp(review, kept.answers).filter(
    ({ question, answer }, place) =>
      isAnswered(question, answer) && !sameAnswers([question], [answer], [review.answers[place]!]),
  )
  if (differing.length === 0 && kept.source === 'declined') return null
  const received = dayAndTime(Date.parse(kept.receivedAt), now)
  return (
    <Stack role="group" aria-label={t(TITLES[kept.source])}>
      <SectionTitle title={t(TITLES[kept.source])} />
      <Text color="muted">
        {t('Received {received}. They do not count, and only those that differ are shown.', {
          received,
        })}
      </Text>
      {differing.map((item) => (
        <AnswerCard key={item.question.id} item={item} />
      ))}
    </Stack>
  )
}
