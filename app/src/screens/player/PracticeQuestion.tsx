import {
  isAnswered,
  practiceShare,
  rulesOf,
  t,
  type Answer,
  type Feedback,
  type Passage,
  type Question,
} from '@hybrid-school/core'
import { useState } from 'react'
import { AnswerField, Explanation, QuestionPrompt } from '../../components/question'
import { Button, Stack, Text } from '../../components/ui'
import { numberLanguage } from '../../questions/language'
import { viewsOf } from '../../questions/registry'
import type { ColorName } from '../../theme'

const COLORS: Record<Feedback['verdict'], ColorName> = {
  right: 'good',
  partly: 'waiting',
  wrong: 'bad',
  unmarked: 'muted',
}

export interface PracticeProps {
  /** The answer given earlier, which stands. */
  answer?: Answer
  draft?: Answer
  onDraft?: (draft: Answer) => void
  onAnswer?: (answer: Answer) => void
}

interface PracticeQuestionProps extends PracticeProps {
  question: Question
  passages?: Passage[]
  /** An earlier block has shown its passage. */
  passageRead?: boolean
}

export function PracticeQuestion({
  question,
  passages,
  passageRead,
  ...props
}: PracticeQuestionProps) {
  const [draft, setDraft] = useState(props.draft)
  const [checked, setChecked] = useState<Answer>()
  const answer = props.answer ?? checked
  const views = viewsOf(question)
  const checksAtOnce = views.answeredBy === 'oneTap'

  function check(given: Answer) {
    setChecked(given)
    props.onAnswer?.(given)
  }

  function change(changed: Answer) {
    if (checksAtOnce) return check(changed)
    setDraft(changed)
    props.onDraft?.(changed)
  }

  const feedback =
    answer &&
    rulesOf(question).feedback(question, practiceShare(question, answer, numberLanguage()))
  return (
    <Stack>
      <QuestionPrompt {...{ question, passages, passageRead }} lead={t('Question')} />
      {answer ? (
        <views.GivenAnswer question={question} given={answer} />
      ) : (
        <AnswerField question={question} answer={draft} onChange={change} />
      )}
      {!answer && !checksAtOnce && (
        <Button
          variant="accent"
          label={t('Check my answer')}
          disabled={!isAnswered(question, draft)}
          onPress={() => draft && check(draft)}
        />
      )}
      <Text
        role="status"
        aria-live="polite"
        variant="strong"
        color={feedback && COLORS[feedback.verdict]}
      >
        {feedback && t(feedback.message)}
      </Text>
      {answer && <Explanation question={question} choice={answer.choice} />}
    </Stack>
  )
}
