import { scoreAnswer, type Answer, type Question } from '@hybrid-school/core'
import { useState } from 'react'
import { AnswerField, GivenAnswer, isAnswered, QuestionPrompt } from '../../components/question'
import { Button, Stack, Text } from '../../components/ui'
import type { ColorName } from '../../theme'

function feedback(question: Question, answer: Answer): [string, ColorName] {
  // A practice question may be worth no points, and still has a right answer.
  const share = scoreAnswer({ ...question, points: 1 }, answer)
  if (question.kind === 'essay') {
    if (share === 1) return ['Your answer has all the key ideas.', 'good']
    if (share) return ['Your answer has some of the key ideas.', 'waiting']
    return ['Thank you. Your teacher can read your answer.', 'muted']
  }
  if (share === 1) return ["That's right.", 'good']
  const right = question.correct.map((option) => question.options[option]).join(', ')
  const key = `The right ${question.correct.length > 1 ? 'answers are' : 'answer is'}: ${right}`
  return share ? [`Partly right. ${key}`, 'waiting'] : [`Not quite. ${key}`, 'bad']
}

export interface PracticeProps {
  /** The answer given earlier, which stands. */
  answer?: Answer
  draft?: Answer
  onDraft?: (draft: Answer) => void
  onAnswer?: (answer: Answer) => void
}

export function PracticeQuestion({ question, ...props }: PracticeProps & { question: Question }) {
  const [draft, setDraft] = useState(props.draft)
  const [checked, setChecked] = useState<Answer>()
  const answer = checked ?? props.answer

  function check(given: Answer) {
    setChecked(given)
    props.onAnswer?.(given)
  }

  function change(changed: Answer) {
    if (question.kind === 'single') return check(changed)
    setDraft(changed)
    props.onDraft?.(changed)
  }

  const [verdict, color] = answer ? feedback(question, answer) : []
  return (
    <Stack>
      <QuestionPrompt question={question} lead="Question" />
      {answer ? (
        <GivenAnswer question={question} answer={answer} />
      ) : (
        <AnswerField question={question} answer={draft} onChange={change} />
      )}
      {!answer && question.kind !== 'single' && (
        <Button
          variant="accent"
          label="Check my answer"
          disabled={!isAnswered(draft)}
          onPress={() => draft && check(draft)}
        />
      )}
      <Text role="status" aria-live="polite" variant="strong" color={color}>
        {verdict}
      </Text>
    </Stack>
  )
}
