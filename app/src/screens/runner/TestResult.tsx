import {
  counted,
  formatPercent,
  roundHalfUp,
  type Answer,
  type Attempt,
  type Test,
} from '@hybrid-school/core'
import { StyleSheet } from 'react-native'
import { answerTo, GivenAnswer, Mark } from '../../components/question'
import { Banner, FocusCard, Inline, SectionTitle, Stack, Text } from '../../components/ui'
import type { TestWork } from '../../offline/overlay'
import { useNow, useSenderStatus, useStudentWork } from '../../offline/StudentWorkProvider'
import { dayAndTime } from '../../offline/timeWords'
import { useSaving } from '../../offline/useSaving'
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
          message={`Synced late: finished ${when(finishedAt)}, received ${when(submittedAt)}.`}
        />
      )}
      {!attempt.holdReason && !attempt.questionIds && (
        <Banner tone="neutral" message="Open this with a connection to see each question’s mark." />
      )}
      <Answers test={test} answers={attempt.answers} marks={marksOf(attempt)} />
      <DeclinedAnswers test={test} attempt={attempt} />
    </>
  )
}

function Outcome({ test, attempt }: { test: Test; attempt: Attempt }) {
  if (attempt.holdReason) {
    const title = attempt.holdReason === 'setAside' ? 'Set aside' : 'Waiting for your teacher'
    return <FocusCard eyebrow="Received" title={title} detail={HOLD_WORDS[attempt.holdReason]} />
  }
  if (attempt.state !== 'graded') {
    return (
      <FocusCard
        eyebrow="Received"
        icon="time-outline"
        title="Awaiting review"
        detail="Your teacher will read your written answer. Your score shows here afterwards."
      />
    )
  }
  const sum = (points: (number | null)[]) =>
    roundHalfUp(
      points.reduce<number>((total, each) => total + (each ?? 0), 0),
      2,
    )
  const possible = counted(sum(attempt.pointsPerQuestion), 'point')
  return (
    <FocusCard
      eyebrow="Marked"
      icon="document-text-outline"
      title={`Score ${formatPercent(attempt.totalPercent)}`}
      detail={`${sum(attempt.scorePerQuestion)} of ${possible} in all. The pass mark is ${test.passThreshold}%.`}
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
  const finished = `Finished ${dayAndTime(state.finishedAt, now)}`
  return (
    <>
      {failure}
      {state.refusal ? (
        <FocusCard
          eyebrow={finished}
          icon="alert-circle-outline"
          title="Not sent"
          detail={`${state.refusal.message} Your answers are kept on this phone: show them to your teacher.`}
          action={{ label: 'Retry', onPress: () => save('retry', () => work.retry(test.id)) }}
        />
      ) : (
        <FocusCard
          eyebrow={finished}
          icon="phone-portrait-outline"
          title={sending && !problem ? 'Sending your answers' : 'On this phone'}
          detail="Your answers are saved. They go by themselves when there is a connection, and your score shows here."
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
}

export function Answers({ test, answers, marks }: AnswersProps) {
  if (test.questions.length === 0) return null
  return (
    <>
      <SectionTitle title="Your answers" />
      {test.questions.map((question, index) => {
        const mark = marks?.get(question.id)
        return (
          <Stack
            key={question.id}
            gap="sm"
            style={styles.question}
            role="region"
            aria-label={`Question ${index + 1}`}
          >
            <Inline spread>
              <Text variant="eyebrow">{`Question ${index + 1}`}</Text>
              {mark && <Mark {...mark} />}
            </Inline>
            <Text variant="button">{question.prompt}</Text>
            <GivenAnswer question={question} answer={answerTo(question.id, answers)} />
          </Stack>
        )
      })}
    </>
  )
}

const styles = StyleSheet.create({ question: { marginBottom: space.md } })
