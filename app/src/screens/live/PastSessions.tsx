import { joinFacts, t } from '@hybrid-school/core'
import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useInfiniteQuery } from '@tanstack/react-query'
import { pastSessionsQuery } from '../../api/live'
import { Button, Row, RowList, SectionTitle, Stack } from '../../components/ui'
import { dayAndTime } from '../../offline/timeWords'
import { useApi } from '../../stores/session'
import { useServerNow } from './hooks'

/** Each opens its attendance and its recording. */
export function PastSessions() {
  const navigation = useNavigation()
  const now = useServerNow()
  const query = useInfiniteQuery({ ...pastSessionsQuery(useApi()), subscribed: useIsFocused() })
  const past = query.data?.pages.flatMap(({ items }) => items) ?? []
  if (past.length === 0) return null
  return (
    <Stack role="region" aria-label={t('Past live classes')}>
      <SectionTitle title={t('Past live classes')} />
      <RowList>
        {past.map(({ id, title, groupName, startAt, state }) => (
          <Row
            key={id}
            icon={state === 'cancelled' ? 'videocam-off-outline' : 'people-outline'}
            tone="neutral"
            title={title}
            detail={joinFacts(
              groupName !== title && groupName,
              dayAndTime(Date.parse(startAt), now),
              state === 'cancelled' && t('Cancelled'),
            )}
            onPress={() => navigation.navigate('LiveRoom', { sessionId: id })}
          />
        ))}
        {query.hasNextPage && (
          <Button
            variant="link"
            label={t('Show more')}
            accessibilityLabel={t('Show more past classes')}
            busy={query.isFetchingNextPage}
            onPress={() => void query.fetchNextPage()}
          />
        )}
      </RowList>
    </Stack>
  )
}
