import { joinFacts, rulesOf, t, type CommonMistake } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { commonMistakesQuery } from '../../../api/analytics'
import { Prompt } from '../../../components/question'
import {
  Button,
  Card,
  Columns,
  Inline,
  QueryView,
  Row,
  Stack,
  Text,
  useWideLayout,
} from '../../../components/ui'
import { viewsOf } from '../../../questions/registry'
import { useApi } from '../../../stores/session'
import { Remark, Section, useFirstFew } from '../parts'
import { useFreshOnView } from '../useLive'
import { selectionOf, type ViewParams } from '../viewParams'
import { ShowButton } from './ShowButton'
import { describeAlike, describeCredit, gapName } from './words'

function MistakeCard({ view, mistake }: { view: ViewParams; mistake: CommonMistake }) {
  const navigation = useNavigation()
  const { testId, title, number, question, passages, answered, wrong } = mistake
  const params = { ...view, ofTest: testId, questionId: question.id }
  const { Key } = viewsOf(question)
  return (
    <Card>
      <Text variant="eyebrow">{joinFacts(t('Question {number}', { number }), title)}</Text>
      <Prompt {...{ question, passages }} />
      {/* It comes with no key, so these are the bare options. */}
      {rulesOf(question).tally === 'options' && <Key question={question} />}
      <Stack gap="xs">
        {wrong.map((answers) => (
          <Row
            key={answers.id}
            icon="close-circle-outline"
            tone="bad"
            eyebrow={gapName(answers.gap)}
            title={describeAlike(answers)}
            detail={joinFacts(
              t('Of {count} who answered', { count: answered }),
              answers.credit > 0 && describeCredit(answers.credit),
            )}
            onPress={() =>
              navigation.navigate('QuestionAnswers', { ...params, answer: answers.id })
            }
          />
        ))}
      </Stack>
      <Inline>
        <Button
          grow
          compact
          variant="secondary"
          label={t('All answers')}
          onPress={() => navigation.navigate('QuestionAnswers', params)}
        />
        <ShowButton grow compact variant="secondary" params={params} />
      </Inline>
    </Card>
  )
}

function MistakeCards({ view, items }: { view: ViewParams; items: CommonMistake[] }) {
  const across = useWideLayout() ? 2 : 1
  const { shown, more } = useFirstFew(items, { moreLabel: t('Show more mistakes'), first: 2 })
  return (
    <>
      <Columns>
        {Array.from({ length: across }, (_, column) => (
          <Stack key={column}>
            {shown
              .filter((_, place) => place % across === column)
              .map((mistake) => (
                <MistakeCard
                  key={`${mistake.testId} ${mistake.question.id}`}
                  {...{ view, mistake }}
                />
              ))}
          </Stack>
        ))}
      </Columns>
      {more}
    </>
  )
}

/** What leads a topic's page: the wrong answers that most students share. */
export function CommonMistakes({ view, topic }: { view: ViewParams; topic: string }) {
  const query = useQuery({
    ...commonMistakesQuery(useApi(), { ...selectionOf(view), topic }),
    ...useFreshOnView(),
  })
  const count = query.data?.ofLatestTests
  return (
    <Section
      title={t('Commonest mistakes')}
      note={count ? t('In the latest {count} tests', { count }) : undefined}
    >
      <QueryView query={query}>
        {({ items }) =>
          items.length > 0 ? (
            <MistakeCards {...{ view, items }} />
          ) : (
            <Remark>
              {t('No two students gave the same wrong answer in the tests that you can open.')}
            </Remark>
          )
        }
      </QueryView>
    </Section>
  )
}
