import {
  formatPercent,
  roundHalfUp,
  rulesOf,
  t,
  type Answer,
  type Attempt,
  type Test,
} from '@hybrid-school/core'
import { StyleSheet } from 'react-native'
import {
  answerTo,
  GivenAnswer,
  Mark,
  PaperAnswer,
  Prompt,
  TeacherComments,
} from '../../components/question'
import { Banner, FocusCard, Inline, SectionTitle, Stack, Text } from '../../components/ui'
import type { TestWork } from '../../offline/overlay'
import { useNow, useSenderStatus, useStudentWork } from '../../offline/StudentWorkProvider'
import { dayAndTime } from '../../offline/timeWords'
import { useSaving } from '../../offline/useSaving'
import { useOwnQuestions } from '../../questions/ownOrder'
import { space } from '../../theme'
import { DecisionNotices, DeclinedAnswers } from './DecisionNotices'
import { HOLD_WORDS, marksOf } from './runnerModel'

export function TestResult({ test, attempt }: { test: Test; attempt: Attempt }) {
  const now = useNow(60_000)
  const { finishedAt, submittedAt } = attempt
  const when = (instant: string) => dayAndTime(Date.parse(instant), now)
  return (
    <>
      <Outcome test={test} attempt={attempt} />
      <DecisionNotices attempt={attempt} />
      {attempt.syncedLate && finishedAt && submittedAt && (
        <Banner
          tone="neutral"
          message={t('Synced late: finished {finished}, received {received}.', {
            finished: when(finishedAt),
            received: when(submittedAt),
          })}
        />
      )}
      {!attempt.holdReason && !attempt.questionIds && (
        <Banner
          tone="neutral"
          message={t('Open this with a connection to see each question’s mark.')}
        />
      )}
      <Answers
        test={test}
        answers={attempt.answers}
        marks={marksOf(attempt)}
        attemptId={attempt.id}
        onPaper={attempt.onPaper}
      />
      <DeclinedAnswers test={test} attempt={attempt} />
    </>
  )
}

function Outcome({ test, attempt }: { test: Test; attempt: Attempt }) {
  if (attempt.holdReason) {
    const title = attempt.holdReason === 'setAside' ? t('Set aside') : t('Waiting for your teacher')
    return (
      <FocusCard eyebrow={t('Received')} title={title} detail={t(HOLD_WORDS[attempt.holdReason])} />
    )
  }
  if (attempt.state !== 'graded') {
    return (
      <FocusCard
        eyebrow={t('Received')}
        icon="time-outline"
        title={t('Awaiting review')}
        detail={t('Your teacher will read your essay. Your score shows here afterwards.')}
      />
    )
  }
  const sum = (points: (number | null)[]) =>
    roundHalfUp(
      points.reduce<number>((total, each) => total + (each ?? 0), 0),
      2,
    )
  return (
    <FocusCard
      eyebrow={t('Marked')}
      icon="document-text-outline"
      title={t('Score {percent}', { percent: formatPercent(attempt.totalPercent) })}
      detail={t(
        '{score} of {points, plural, one {# point} other {# points}} in all. The pass mark is {threshold}%.',
        {
          score: sum(attempt.scorePerQuestion),
          points: sum(attempt.pointsPerQuestion),
          threshold: test.passThreshold,
        },
      )}
    />
  )
}

/** A finished test that the server does not have yet. */
export function UnsentResult({
  test,
  state,
}: {
  test: Test
  state: TestWork & { stage: 'unsent' }
}) {
  const work = useStudentWork()
  const now = useNow(60_000)
  const { sending, problem } = useSenderStatus()
  const { save, failure } = useSaving()
  const finished = t('Finished {when}', { when: dayAndTime(state.finishedAt, now) })
  return (
    <>
      {failure}
      {state.refusal ? (
        <FocusCard
          eyebrow={finished}
          icon="alert-circle-outline"
          title={t('Not sent')}
          detail={t('{reason} Your answers are kept on this phone: show them to your teacher.', {
            reason: state.refusal.message,
          })}
          action={{ label: t('Retry'), onPress: () => save('retry', () => work.retry(test.id)) }}
        />
      ) : (
        <FocusCard
          eyebrow={finished}
          icon="phone-portrait-outline"
          title={sending && !problem ? t('Sending your answers') : t('On this phone')}
          detail={t(
            'Your answers are saved. They go by themselves when there is a connection, and your score shows here.',
          )}
        />
      )}
      <Answers test={test} answers={state.answers} />
    </>
  )
}

interface AnswersProps {
  test: Test
  answers: Answer[]
  marks?: ReturnType<typeof marksOf>
  /** Given, the comments on its essays are shown. */
  attemptId?: string
  onPaper?: boolean
}

export function Answers({ test, answers, marks, attemptId, onPaper }: AnswersProps) {
  const questions = useOwnQuestions(test)
  if (questions.length === 0) return null
  return (
    <>
      <SectionTitle title={t('Your answers')} />
      {questions.map((question, index) => {
        const mark = marks?.get(question.id)
        return (
          <Stack
            key={question.id}
            gap="sm"
            style={styles.question}
            role="region"
            aria-label={t('Question {number}', { number: index + 1 })}
          >
            <Inline spread>
              <Text variant="eyebrow">{t('Question {number}', { number: index + 1 })}</Text>
              {mark && <Mark {...mark} />}
            </Inline>
            <Prompt question={question} passages={test.passages} />
            {onPaper ? (
              <PaperAnswer question={question} withKey={!!test.answersReleasedAt} />
            ) : (
              <GivenAnswer question={question} answer={answerTo(question.id, answers)} />
            )}
            {!!attemptId && rulesOf(question).teacherMarks && (
              <TeacherComments on={attemptId} questionId={question.id} />
            )}
          </Stack>
        )
      })}
    </>
  )
}

const styles = StyleSheet.create({ question: { marginBottom: space.md } })
