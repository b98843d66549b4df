import { commentsIn, t, type AttemptReview } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { markingSheetQuery } from '../../api/marking'
import { attemptReviewQuery } from '../../api/review'
import { Comments } from '../../components/question'
import {
  Banner,
  Button,
  OfflineBanner,
  Page,
  QueryView,
  SectionTitle,
  useWideLayout,
} from '../../components/ui'
import type { ScreenProps } from '../../navigation/types'
import { useApi } from '../../stores/session'
import { AnswerCard } from './AnswerCard'
import { Arrangements } from './Arrangements'
import { KeptAnswers } from './KeptAnswers'
import { canBeMarked, pairUp, teacherMarks, type AnsweredQuestion } from './reviewModel'
import { Standing } from './Standing'

export function ReviewScreen({ route }: ScreenProps<'Review'>) {
  const query = useQuery(attemptReviewQuery(useApi(), route.params.attemptId))
  if (query.data) return <WholeAttempt key={query.data.id} review={query.data} />
  return (
    <Page title={t('Review')} back>
      <QueryView query={query}>{() => null}</QueryView>
    </Page>
  )
}

/** What was written on an essay, and the way to where it is marked. */
function EssayFeedback({ review, item }: { review: AttemptReview; item: AnsweredQuestion }) {
  const navigation = useNavigation()
  const [itemId, workId, questionId] = [review.testId, review.id, item.question.id]
  const sheetQuery = markingSheetQuery(useApi(), itemId, { workId })
  const sheet = useQuery({ ...sheetQuery, meta: { persist: false } }).data
  const mark = sheet?.essays.find((essay) => essay.questionId === questionId)?.mark
  const texts = mark
    ? [...commentsIn(mark, sheet!.comments).map(({ text }) => text), mark.note]
    : []
  return (
    <>
      <Comments label={t('Comments')} texts={texts.filter(Boolean)} />
      <Button
        compact
        variant={item.score === null ? 'primary' : 'secondary'}
        label={t('Mark question {number}', { number: item.number })}
        onPress={() => navigation.navigate('Marking', { itemId, questionId, workId })}
      />
    </>
  )
}

function WholeAttempt({ review }: { review: AttemptReview }) {
  const wide = useWideLayout()
  const items = pairUp(review, review.answers)
  const essays = items.filter(teacherMarks)
  const choices = items.filter((item) => !teacherMarks(item))
  return (
    <Page eyebrow={review.testTitle} title={review.studentName} back narrow={!wide}>
      <OfflineBanner />
      <Standing review={review} />
      <Arrangements review={review} />
      {review.otherAnswers.some(({ source }) => source === 'secondDevice') && (
        <Banner
          tone="neutral"
          message={t('A second device sent other answers. They are at the end.')}
        />
      )}
      {essays.length > 0 && <SectionTitle title={t('Essays')} />}
      {essays.map((item) => (
        <AnswerCard key={item.question.id} item={item} onPaper={review.onPaper}>
          {canBeMarked(review) && <EssayFeedback review={review} item={item} />}
        </AnswerCard>
      ))}
      {choices.length > 0 && (
        <SectionTitle title={review.onPaper ? t('Questions') : t('Marked by the key')} />
      )}
      {choices.map((item) => (
        <AnswerCard key={item.question.id} item={item} onPaper={review.onPaper} />
      ))}
      {review.otherAnswers.map((kept, place) => (
        <KeptAnswers key={place} review={review} kept={kept} />
      ))}
    </Page>
  )
}
