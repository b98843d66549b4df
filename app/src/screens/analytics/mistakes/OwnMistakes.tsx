import { fold, t, topicLabel, type OwnMistake } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { ownMistakesQuery } from '../../../api/analytics'
import { useFormulaeOf } from '../../../api/formulae'
import { GivenAnswer, Mark, Prompt } from '../../../components/question'
import { Card, Inline, Row, Text } from '../../../components/ui'
import { useApi } from '../../../stores/session'
import { Section, ShortList, useFirstFew } from '../parts'
import { useFreshOnView } from '../useLive'
import { selectionOf, type ViewParams } from '../viewParams'

/** Every topic comes in one reply, so that each opens with no connection. */
function useOwnMistakes(view: ViewParams) {
  const { data } = useQuery({
    ...ownMistakesQuery(useApi(), selectionOf(view)),
    ...useFreshOnView(),
  })
  useFormulaeOf(data)
  return data?.topics ?? []
}

/** On a student's Results. */
export function OwnMistakeTopics({ view }: { view: ViewParams }) {
  const navigation = useNavigation()
  const topics = useOwnMistakes(view)
  if (topics.length === 0) return null
  return (
    <Section title={t('Learn from your mistakes')}>
      <ShortList items={topics} moreLabel={t('Show more topics')} first={3}>
        {({ topic, count }) => (
          <Row
            key={topic}
            icon="bulb-outline"
            title={topicLabel(topic)}
            detail={t('{count, plural, one {# question} other {# questions}} to go over', {
              count,
            })}
            onPress={() => navigation.navigate('TopicResults', { ...view, topic })}
          />
        )}
      </ShortList>
    </Section>
  )
}

function MistakeCard({ title, question, passages, answer, score, answersReleased }: OwnMistake) {
  return (
    <Card>
      <Inline spread>
        <Text variant="eyebrow">{title}</Text>
        <Mark score={score} points={question.points} />
      </Inline>
      <Prompt {...{ question, passages }} />
      <GivenAnswer {...{ question, answer }} />
      {!answersReleased && (
        <Text variant="caption">
          {t('The right answer shows here once your teacher releases it.')}
        </Text>
      )}
    </Card>
  )
}

/** On a student's page of one topic. */
export function OwnMistakes({ view, topic }: { view: ViewParams; topic: string }) {
  const { items = [], count = 0 } =
    useOwnMistakes(view).find((each) => fold(each.topic) === fold(topic)) ?? {}
  const { shown, more } = useFirstFew(items, { moreLabel: t('Show more mistakes'), first: 3 })
  if (count === 0) return null
  return (
    <Section
      title={t('Your mistakes')}
      note={
        count > items.length
          ? t('The latest {shown} of {count}', { shown: items.length, count })
          : undefined
      }
    >
      {shown.map((mistake) => (
        <MistakeCard key={`${mistake.testId} ${mistake.question.id}`} {...mistake} />
      ))}
      {more}
    </Section>
  )
}
