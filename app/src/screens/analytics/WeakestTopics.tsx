import { joinFacts, t, topicInWords } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { weakestTopicsQuery } from '../../api/analytics'
import { EmptyNote, QueryView, Row, RowList, Sheet } from '../../components/ui'
import { useApi } from '../../stores/session'
import { Score, Section } from './parts'
import { useLive } from './useLive'
import { describeCoverage } from './words'

const GROUPS_NAMED = 3

/** The Dashboard's section on the weakest topics of all the groups that one teaches. */
export function WeakestTopics() {
  const navigation = useNavigation()
  const query = useQuery({ ...weakestTopicsQuery(useApi()), ...useLive(), refetchInterval: 60_000 })
  const openAnalytics = () => navigation.navigate('Tabs', { screen: 'Analytics' })
  // No one view covers just a teacher's groups, and the school's would give other figures.
  const [choosingFor, setChoosingFor] = useState<string>()
  const choice = query.data?.topics.find(({ topic }) => topic === choosingFor)
  function openTopic(topic: string, scopeId: string) {
    setChoosingFor(undefined)
    navigation.navigate('TopicResults', { scope: 'group', scopeId, topic })
  }
  // A new teacher meets it with their first results.
  if (query.isPending || query.data?.assessed === 0) return null
  return (
    <Section
      title={t('Weakest topics')}
      action={{
        label: t('See all'),
        accessibilityLabel: t('See all topics'),
        onPress: openAnalytics,
      }}
    >
      <QueryView query={query}>
        {({ topics, assessed, students }) =>
          topics.length === 0 ? (
            <EmptyNote
              icon="bar-chart-outline"
              title={t('No assessed student is in difficulty')}
              detail={t('{assessed} of {students} assessed.', { assessed, students })}
            />
          ) : (
            <RowList>
              {topics.map(({ groups, ...topic }) => (
                <Row
                  key={topic.topic}
                  icon="trending-down-outline"
                  title={topicInWords(topic.topic)}
                  detail={joinFacts(
                    describeCoverage(topic),
                    groups
                      .slice(0, GROUPS_NAMED)
                      .map(({ name, inDifficulty }) =>
                        t(/* translators: students in difficulty */ '{count} in {group}', {
                          count: inDifficulty,
                          group: name,
                        }),
                      )
                      .join(', '),
                  )}
                  trailing={<Score percent={topic.averagePercent} threshold={topic.threshold} />}
                  onPress={() =>
                    groups.length === 1
                      ? openTopic(topic.topic, groups[0]!.groupId)
                      : setChoosingFor(topic.topic)
                  }
                />
              ))}
            </RowList>
          )
        }
      </QueryView>
      {choice && (
        <Sheet title={topicInWords(choice.topic)} onClose={() => setChoosingFor(undefined)}>
          <RowList>
            {choice.groups.map(({ groupId, name, students, inDifficulty }) => (
              <Row
                key={groupId}
                icon="people-outline"
                title={name}
                detail={t('{inDifficulty} of {students} in difficulty', { inDifficulty, students })}
                onPress={() => openTopic(choice.topic, groupId)}
              />
            ))}
          </RowList>
        </Sheet>
      )}
    </Section>
  )
}
