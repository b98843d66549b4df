import {
  MIN_ALIKE,
  sum,
  t,
  withoutKey,
  type Answer,
  type LikeAnswers,
  type ResponsePage,
} from '@hybrid-school/core'
import { useState } from 'react'
import { AnswerField, Explanation, QuestionPrompt } from '../../../components/question'
import {
  Button,
  Card,
  Columns,
  EmptyNote,
  Page,
  ProgressBar,
  QueryView,
  Stack,
  Text,
} from '../../../components/ui'
import type { ScreenProps } from '../../../navigation/types'
import { viewsOf } from '../../../questions/registry'
import { useResponses } from './useResponses'
import { byGap, describeAlike, describeAnswered, gapName } from './words'

const MOST_SHOWN = 6

/** What one student alone typed could give them away, or be rude. */
const isFitToShow = ({ count, option }: LikeAnswers) => option !== undefined || count >= MIN_ALIKE

function Counts({ answers, answered }: { answers: LikeAnswers[]; answered: number }) {
  const shown = answers.filter(isFitToShow).slice(0, MOST_SHOWN)
  const count = sum(answers.filter((each) => !shown.includes(each)).map((each) => each.count))
  return (
    <>
      {shown.map((each) => (
        <Stack key={each.id} gap="xs">
          <Text variant="heading">{describeAlike(each)}</Text>
          <ProgressBar label={each.text} percent={(each.count / answered) * 100} color="navy" />
        </Stack>
      ))}
      {count > 0 && (
        <Text variant="reading" color="muted">
          {t('{count, plural, one {# other answer} other {# other answers}}', { count })}
        </Text>
      )}
    </>
  )
}

function Shown({ page }: { page: ResponsePage }) {
  const { question, passages, items, answered, answersReleased } = page
  // The teacher can work it through in front of the class. Nothing is saved.
  const [answer, setAnswer] = useState<Answer>()
  const [showsKey, setShowsKey] = useState(false)
  const { Key } = viewsOf(question)
  return (
    <Columns>
      <>
        <QuestionPrompt
          {...{ question, passages }}
          lead={t('Question {number}', { number: page.number })}
        />
        {showsKey ? (
          <>
            <Key question={question} />
            <Explanation question={question} />
          </>
        ) : (
          <AnswerField question={withoutKey(question)} answer={answer} onChange={setAnswer} />
        )}
      </>
      <>
        {byGap(items).map(({ gap, answers }) => (
          <Card key={gap ?? ''}>
            <Text variant="eyebrow">{gapName(gap) ?? describeAnswered(answered)}</Text>
            <Counts {...{ answers, answered }} />
          </Card>
        ))}
        {answersReleased ? (
          <Button
            variant="secondary"
            label={showsKey ? t('Hide the right answer') : t('Show the right answer')}
            onPress={() => setShowsKey(!showsKey)}
          />
        ) : (
          <Text variant="caption">
            {t('The right answer can be shown once the answers are released.')}
          </Text>
        )}
      </>
    </Columns>
  )
}

/** For a projector: the question and what was answered, with no names and no verdicts. */
export function ShowQuestionScreen({ route }: ScreenProps<'ShowQuestion'>) {
  const query = useResponses(route.params)
  const [warned, setWarned] = useState(false)
  return (
    <Page back title={t('What did we answer?')} eyebrow={query.data?.title}>
      <QueryView query={query}>
        {(page) =>
          page.answersReleased || warned ? (
            <Shown page={page} />
          ) : (
            <EmptyNote
              icon="lock-closed-outline"
              tone="waiting"
              title={t('This test’s answers are not released')}
              detail={t(
                'The key stays hidden. But anyone who has still to take the test would see this question, and what most students answered.',
              )}
              action={{ label: t('Show it anyway'), onPress: () => setWarned(true) }}
            />
          )
        }
      </QueryView>
    </Page>
  )
}
