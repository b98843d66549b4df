import { formatPercent, t, type AttemptReview } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { failureMessage } from '../../api/failure'
import { attemptReviewQuery, saveEssayScores } from '../../api/review'
import {
  Banner,
  Button,
  CheckRow,
  OfflineBanner,
  Page,
  QueryView,
  SectionTitle,
  TextField,
  toast,
  useWideLayout,
} from '../../components/ui'
import type { ScreenProps } from '../../navigation/types'
import { useLeaveGuard } from '../../navigation/useLeaveGuard'
import { useApi } from '../../stores/session'
import { AnswerCard } from './AnswerCard'
import { Arrangements } from './Arrangements'
import { useAttemptChange, useReviewList } from './hooks'
import { KeptAnswers } from './KeptAnswers'
import {
  canBeMarked,
  hasChanges,
  pairUp,
  readScores,
  showScore,
  teacherMarks,
  type AnsweredQuestion,
  type TypedScores,
} from './reviewModel'
import { Standing } from './Standing'

export function ReviewScreen({ route, navigation }: ScreenProps<'Review'>) {
  const query = useQuery(attemptReviewQuery(useApi(), route.params.attemptId))
  const [byKeyboard, setByKeyboard] = useState(false)
  function open(attemptId: string, withEnter: boolean) {
    setByKeyboard(withEnter)
    navigation.setParams({ attemptId })
  }
  if (query.data)
    return <Marking key={query.data.id} review={query.data} byKeyboard={byKeyboard} onNext={open} />
  return (
    <Page title={t('Review')} back>
      <QueryView query={query}>{() => null}</QueryView>
    </Page>
  )
}

function scoreHint({ answer }: AnsweredQuestion) {
  if (answer.automaticScore === null) return undefined
  const score = showScore(answer.automaticScore)
  return answer.teacherScore === null
    ? t('The keywords give {score}.', { score })
    : t('Set by a teacher. The keywords give {score}.', { score })
}

interface MarkingProps {
  review: AttemptReview
  /** The attempt before was saved with Enter, so the caret starts in the first empty score. */
  byKeyboard: boolean
  onNext: (attemptId: string, withEnter: boolean) => void
}

function Marking({ review, byKeyboard, onNext }: MarkingProps) {
  const api = useApi()
  const wide = useWideLayout()
  const [typed, setTyped] = useState<TypedScores>({})
  const [tried, setTried] = useState(false)
  const saving = useAttemptChange((scores: Record<string, number>) =>
    saveEssayScores(api, review.id, scores),
  )
  const items = pairUp(review, review.answers)
  const essays = items.filter(teacherMarks)
  const choices = items.filter((item) => !teacherMarks(item))
  const marking = canBeMarked(review) && essays.length > 0
  const { scores, problems } = readScores(essays, typed)
  useLeaveGuard(marking && hasChanges(essays, typed), t('The scores that you typed are not saved.'))

  // Marking is quickest, and fairest, one test at a time.
  const waiting = useReviewList('essays').data?.entries.filter(({ id }) => id !== review.id) ?? []
  const next = waiting.find(({ testId }) => testId === review.testId) ?? waiting[0]

  function save(then?: () => void) {
    setTried(true)
    const unmarked = essays.find(({ question }) => problems[question.id])
    if (unmarked)
      return toast(t('Question {number} needs a score.', { number: unmarked.number }), 'bad')
    saving.mutate(scores, {
      onSuccess({ studentName, totalPercent }) {
        setTyped({})
        toast(
          t('Saved. {studentName} has {percent}.', {
            studentName,
            percent: formatPercent(totalPercent),
          }),
        )
        then?.()
      },
      onError: (error) => toast(t('Not saved. {reason}', { reason: failureMessage(error) }), 'bad'),
    })
  }

  // On a phone, the keypad's Done key only puts the keypad away.
  const saveWithEnter = wide ? () => save(next && (() => onNext(next.id, true))) : undefined
  const firstUnmarked = essays.find(({ score }) => score === null)

  const footer = marking && (
    <>
      <Button
        variant={next ? 'secondary' : 'primary'}
        grow
        label={t('Save')}
        busy={saving.isPending}
        onPress={() => save()}
      />
      {next && (
        <Button
          grow
          label={t('Save and next')}
          disabled={saving.isPending}
          onPress={() => save(() => onNext(next.id, false))}
        />
      )}
    </>
  )

  return (
    <Page eyebrow={review.testTitle} title={review.studentName} back narrow={!wide} footer={footer}>
      <OfflineBanner message={t('You are offline. Saving needs a connection.')} />
      <Standing review={review} />
      <Arrangements review={review} />
      {review.otherAnswers.some(({ source }) => source === 'secondDevice') && (
        <Banner
          tone="neutral"
          message={t('A second device sent other answers. They are at the end.')}
        />
      )}
      {essays.length > 0 && <SectionTitle title={t('Written answers')} />}
      {essays.map((item) => {
        const { id, points } = item.question
        return (
          <AnswerCard key={id} item={item}>
            {marking && (
              <TextField
                label={t(
                  'Score for question {number}, out of {points, plural, one {# point} other {# points}}',
                  { number: item.number, points },
                )}
                inputMode="decimal"
                selectTextOnFocus
                autoFocus={byKeyboard && item === firstUnmarked}
                onSubmitEditing={saveWithEnter}
                value={typed[id] ?? showScore(item.score)}
                onChangeText={(text) => setTyped((before) => ({ ...before, [id]: text }))}
                hint={scoreHint(item)}
                error={tried ? problems[id] : undefined}
                style={styles.score}
              />
            )}
            {marking && item.score !== null && item.answer.teacherScore === null && (
              <CheckRow
                label={t('Confirm this score')}
                detail={t('It then stays, even if you change the keywords.')}
                checked={typed[id] !== undefined}
                onChange={(confirmed) =>
                  setTyped((before) => ({
                    ...before,
                    [id]: confirmed ? showScore(item.score) : undefined,
                  }))
                }
              />
            )}
          </AnswerCard>
        )
      })}
      {choices.length > 0 && <SectionTitle title={t('Marked by the key')} />}
      {choices.map((item) => (
        <AnswerCard key={item.question.id} item={item} />
      ))}
      {review.otherAnswers.map((kept, place) => (
        <KeptAnswers key={place} review={review} kept={kept} />
      ))}
    </Page>
  )
}

const styles = StyleSheet.create({ score: { maxWidth: 360 } })
