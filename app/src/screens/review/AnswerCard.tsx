import { essayPlainText, joinFacts, type ReviewedAnswer } from '@hybrid-school/core'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Mark } from '../../components/question/Mark'
import { OptionList } from '../../components/question/OptionList'
import { Badge, Card, Columns, Inline, Stack, Text } from '../../components/ui'
import { colors, fonts, radius, space, tones } from '../../theme'
import { isEssay, markKeywords, type AnsweredQuestion } from './reviewModel'

/** One answer with its marks. `children` go at its foot. */
export function AnswerCard({ item, children }: { item: AnsweredQuestion; children?: ReactNode }) {
  const { number, question, answer, score } = item
  const heading = joinFacts(`Question ${number}`, question.topic)
  return (
    <Card role="group" aria-label={`Question ${number}`}>
      <Inline spread>
        <Text variant="eyebrow">{heading}</Text>
        <Mark score={score} points={question.points} />
      </Inline>
      <Text variant="button">{question.prompt}</Text>
      {isEssay(item) ? (
        <Essay item={item} />
      ) : (
        <>
          {answer.choice.length === 0 && <Text color="muted">Not answered.</Text>}
          <OptionList question={question} choice={answer.choice} correct={question.correct} />
        </>
      )}
      {children}
    </Card>
  )
}

function Essay({ item: { question, answer } }: { item: AnsweredQuestion }) {
  return (
    <>
      <Columns>
        <Stack gap="xs" style={styles.panel}>
          <Text variant="label" color="muted">
            Student&apos;s answer
          </Text>
          <MarkedText answer={answer} />
        </Stack>
        {!!question.modelAnswer && (
          <Stack gap="xs" style={[styles.panel, styles.model]}>
            <Text variant="label" color="good">
              Model answer
            </Text>
            <Text variant="reading">{essayPlainText(question.modelAnswer)}</Text>
          </Stack>
        )}
      </Columns>
      {answer.keywords.length > 0 && (
        <Inline role="group" aria-label="Keywords">
          {answer.keywords.map(({ term, weight, spans }, place) => (
            <Badge
              key={place}
              label={`${spans.length > 0 ? 'Found' : 'Missing'}: ${term} (weight ${weight})`}
              tone={spans.length > 0 ? 'accent' : 'neutral'}
              icon={spans.length > 0 ? 'checkmark' : 'close'}
            />
          ))}
        </Inline>
      )}
    </>
  )
}

/** The very text that was scored. It is drawn as text, so no markup in it can act. */
function MarkedText({ answer }: { answer: ReviewedAnswer }) {
  if (!answer.text.trim()) return <Text color="muted">Not answered.</Text>
  return (
    <Text variant="reading" selectable>
      {markKeywords(answer).map(({ text, matched }, place) =>
        matched ? (
          <Text key={place} variant="reading" testID="matched-keyword" style={styles.matched}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  )
}

const styles = StyleSheet.create({
  panel: { padding: space.md, borderRadius: radius.md, backgroundColor: colors.canvas },
  model: { backgroundColor: tones.good.fill },
  matched: {
    fontFamily: fonts.bold,
    backgroundColor: tones.accent.border,
    textDecorationLine: 'underline',
  },
})
