import { joinFacts, t } from '@hybrid-school/core'
import type { ReactNode } from 'react'
import { Mark, PaperAnswer, Prompt } from '../../components/question'
import { Card, Inline, Text } from '../../components/ui'
import { viewsOf } from '../../questions/registry'
import type { AnsweredQuestion } from './reviewModel'

interface AnswerCardProps {
  item: AnsweredQuestion
  /** Its score was entered from paper, so the answer is not here. */
  onPaper?: boolean
  /** They go at its foot. */
  children?: ReactNode
}

/** One answer with its marks. */
export function AnswerCard({ item, onPaper, children }: AnswerCardProps) {
  const { number, question, answer, score } = item
  const views = viewsOf(question)
  const heading = joinFacts(t('Question {number}', { number }), question.topic)
  return (
    <Card role="group" aria-label={t('Question {number}', { number })}>
      <Inline spread>
        <Text variant="eyebrow">{heading}</Text>
        <Mark score={score} points={question.points} />
      </Inline>
      <Prompt question={question} passages={item.passages} />
      {onPaper ? (
        <PaperAnswer question={question} withKey />
      ) : (
        <views.Review question={question} answer={answer} />
      )}
      {children}
    </Card>
  )
}
