import {
  besideEarlier,
  formatChange,
  formatPercent,
  joinFacts,
  t,
  topicInWords,
  type Analytics,
} from '@hybrid-school/core'
import { Badge, Row, Text } from '../../../components/ui'
import { Remark, Section, ShortList } from '../parts'

/** A view's averages beside those of the term that it is compared with. */
export function EarlierTerm({ analytics }: { analytics: Analytics }) {
  const { earlier } = analytics
  if (!earlier) return null
  return (
    <Section title={t('Compared with {term}', { term: earlier.term })}>
      {earlier.assessed === 0 ? (
        <Remark>{t('There are no results in that term.')}</Remark>
      ) : (
        <ShortList items={besideEarlier(analytics, earlier)} moreLabel={t('Show more topics')}>
          {({ topic, then, now, change, assessedThen, assessedNow }) => (
            <Row
              key={topic ?? ''}
              title={topic === null ? t('Overall') : topicInWords(topic)}
              detail={t('{then} then, {now} now', {
                then: formatPercent(then),
                now: formatPercent(now),
              })}
              trailing={
                change !== null && (
                  <Badge
                    tone={change > 0 ? 'good' : change < 0 ? 'bad' : 'neutral'}
                    label={t('{change} points', { change: formatChange(change) })}
                  />
                )
              }
            >
              {analytics.scope !== 'student' && (
                <Text variant="caption">
                  {t('{assessedThen} assessed then, {assessedNow} now', {
                    assessedThen,
                    assessedNow,
                  })}
                </Text>
              )}
            </Row>
          )}
        </ShortList>
      )}
      <Text variant="caption">
        {joinFacts(
          earlier.name !== analytics.name && t('It was {group} then.', { group: earlier.name }),
          t('Each term has its own tests, which may be harder or easier.'),
        )}
      </Text>
    </Section>
  )
}
