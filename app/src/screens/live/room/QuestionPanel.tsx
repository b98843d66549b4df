import { readableText, t, type QuickQuestion } from '@hybrid-school/core'
import { useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { AnswerField, Prompt } from '../../../components/question'
import { RichText } from '../../../components/richText'
import { Badge, Button, Inline, ProgressBar, Stack, Text } from '../../../components/ui'
import { space } from '../../../theme'
import type { RoomProps } from './useRoom'

type PanelProps = RoomProps & { asked: QuickQuestion }

/** Give it the question's id as its key. */
export function QuestionPanel({ isStaff, ...props }: PanelProps & { isStaff: boolean }) {
  const { asked, room } = props
  const own = room.answer?.questionId === asked.question.id ? room.answer.choice : undefined
  return (
    <ScrollView
      role="region"
      aria-label={t('Quick question')}
      tabIndex={0}
      contentContainerStyle={styles.content}
    >
      <Prompt question={asked.question} />
      {asked.result ? (
        <Bars question={asked.question} result={asked.result} own={own} />
      ) : own ? (
        <Text role="status">{t('Your answer is in. Wait for the result.')}</Text>
      ) : (
        <Answering {...props} />
      )}
      {isStaff && <Endings {...props} />}
    </ScrollView>
  )
}

function Answering({ asked: { question }, room, actions }: PanelProps) {
  const [choice, setChoice] = useState<number[]>([])
  const answer = { questionId: question.id, choice }
  return (
    <>
      <AnswerField
        question={question}
        answer={answer}
        onChange={(it) => setChoice(it.choice ?? [])}
      />
      <Button
        label={t('Send answer')}
        disabled={choice.length === 0 || room.link !== 'joined'}
        onPress={() => actions.answer(answer)}
      />
    </>
  )
}

type BarsProps = Required<Pick<QuickQuestion, 'question' | 'result'>> & { own?: number[] }

function Bars({ question: { options, format }, result, own }: BarsProps) {
  const { answered, counts, correct } = result
  return (
    <>
      <Text variant="caption">
        {t('{answered, plural, one {# answer} other {# answers}}', { answered })}
      </Text>
      {options.map((option, at) => (
        <Stack key={at} gap="xs">
          <Inline>
            <Stack style={styles.option}>
              <RichText text={option} format={format} />
            </Stack>
            {own?.includes(at) && <Badge label={t('Your answer')} tone="accent" />}
            {correct.includes(at) && <Badge label={t('Right answer')} tone="good" />}
            <Text variant="strong">{counts[at]}</Text>
          </Inline>
          <ProgressBar
            label={readableText(option, format)}
            percent={answered && (100 * (counts[at] ?? 0)) / answered}
            color={correct.includes(at) ? 'good' : undefined}
          />
        </Stack>
      ))}
    </>
  )
}

function Endings({ asked: { question, state }, room, actions }: PanelProps) {
  const ending = (showResult: boolean) => ({
    grow: true,
    compact: true,
    disabled: room.link !== 'joined',
    onPress: () => actions.endQuestion(question.id, showResult),
  })
  return (
    <Inline>
      {state === 'open' && <Button label={t('Show result')} {...ending(true)} />}
      <Button variant="secondary" label={t('Put away')} {...ending(false)} />
    </Inline>
  )
}

const styles = StyleSheet.create({
  content: { padding: space.lg, gap: space.md },
  option: { flex: 1 },
})
