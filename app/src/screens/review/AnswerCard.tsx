import { joinFacts, t } from '@hybrid-school/core'
import type { ReactNode } from 'react'
import { Mark, Prompt } from '../../components/question'
import { Card, Inline, Text } from '../../components/ui'
import { viewsOf } from '../../questions/registry'
import type { AnsweredQuestion } from './reviewModel'

/** One answer with its marks. `children` go at its foot. */
export function AnswerCard({ item, children }: { item: AnsweredQuestion; children?: ReactNode }) {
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
      <views.Review question={question} answer={answer} />
      {children}
    </Card>
  )
}
