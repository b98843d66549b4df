import {
  joinFacts,
  phrase,
  sameAnswers,
  t,
  type Attempt,
  type Phrase,
  type Test,
  type WorkDecision,
} from '@hybrid-school/core'
import { answerTo, GivenAnswer, Prompt } from '../../components/question'
import { Banner, SectionTitle, Stack, Text } from '../../components/ui'
import { useOwnQuestions } from '../../questions/ownOrder'
import type { Tone } from '../../theme'

const NOTICES: Record<WorkDecision, { tone: Tone; message: Phrase } | null> = {
  accepted: { tone: 'good', message: phrase('Your teacher accepted this work, so it counts.') },
  deadlineMoved: {
    tone: 'good',
    message: phrase('The deadline was moved, so this work now counts.'),
  },
  declined: {
    tone: 'waiting',
    message: phrase(
      'Your teacher declined the answers that came after the deadline, so they do not count. You can still read them below.',
    ),
  },
  // The result's own card says so.
  setAside: null,
}

/** What was decided about a student's work after they handed it in. */
export function DecisionNotices({ attempt }: { attempt: Attempt }) {
  const { decision, regradedAt, onPaper } = attempt
  const notice = decision && NOTICES[decision]
  return (
    <>
      {notice && <Banner tone={notice.tone} message={t(notice.message)} />}
      {onPaper && (
        <Banner
          tone="neutral"
          message={t(
            'Your teacher entered these marks. Answers that you wrote on paper are not shown.',
          )}
        />
      )}
      {!!regradedAt && (
        <Banner
          tone="neutral"
          message={t('Your teacher corrected the marking, which changed your marks.')}
        />
      )}
    </>
  )
}

/** The declined answers that differ from those that were marked. */
export function DeclinedAnswers({ test, attempt }: { test: Test; attempt: Attempt }) {
  const questions = useOwnQuestions(test)
  if (attempt.decision !== 'declined') return null
  const late = questions.flatMap((question, place) => {
    const answer = answerTo(question.id, attempt.declinedAnswers)
    const marked = attempt.answers.filter(({ questionId }) => questionId === question.id)
    const differs = answer && !sameAnswers([question], marked, [answer])
    return differs ? [{ question, answer, number: place + 1 }] : []
  })
  if (late.length === 0) return null
  return (
    <>
      <SectionTitle title={t('Your late answers')} />
      {late.map(({ question, answer, number }) => (
        <Stack
          key={question.id}
          gap="sm"
          role="region"
          aria-label={t('Question {number}, late answer', { number })}
        >
          <Text variant="eyebrow">
            {joinFacts(t('Question {number}', { number }), t('Not counted'))}
          </Text>
          <Prompt question={question} passages={test.passages} />
          <GivenAnswer question={question} answer={answer} />
        </Stack>
      ))}
    </>
  )
}
