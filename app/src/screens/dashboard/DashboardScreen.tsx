import type { ItemType } from '@hybrid-school/core'
import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query'
import { useCallback } from 'react'
import { itemListQuery } from '../../api/items'
import {
  Button,
  Columns,
  EmptyNote,
  FocusCard,
  Inline,
  OfflineBanner,
  Page,
  QueryView,
  RowList,
  SectionTitle,
} from '../../components/ui'
import type { TabProps } from '../../navigation/types'
import { useAccount, useApi } from '../../stores/session'
import { WeakestTopics } from '../analytics/WeakestTopics'
import { TYPE_LOOKS } from '../library/itemLabels'
import { openEditor } from '../library/useCopyItem'
import { UpcomingSessions } from '../live/UpcomingSessions'
import { NeedsReview } from '../review/NeedsReview'
import { listTitle } from './listTitle'
import { OwnItemRow } from './OwnItemRow'
import { UnsavedWork } from './UnsavedWork'

const ROWS_SHOWN = 4

const FIRST_STEPS = {
  class:
    'A class is text, videos, files and practice questions, which students can take home offline.',
  test: 'A test is marked at once, and shows you who is in difficulty on which topic.',
}

export function DashboardScreen({ navigation }: TabProps<'Dashboard'>) {
  const { user } = useAccount()
  const queries = useQueryClient()
  const refreshStale = useCallback(
    () => void queries.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false }),
    [queries],
  )
  useFocusEffect(refreshStale)

  return (
    <Page
      eyebrow={user.displayName}
      title="Dashboard"
      onRefresh={() => queries.refetchQueries({ type: 'active' })}
    >
      <OfflineBanner />
      <Columns>
        <>
          <FocusCard
            eyebrow="Prepare"
            title="What will you teach next?"
            detail="Build it here, or adapt a colleague's from the Library."
          >
            <Inline>
              <Button
                grow
                variant="accent"
                label="Create class"
                onPress={() => navigation.dispatch(openEditor('class'))}
              />
              <Button
                grow
                variant="secondary"
                label="Create test"
                onPress={() => navigation.dispatch(openEditor('test'))}
              />
            </Inline>
          </FocusCard>
          <UnsavedWork />
          <NeedsReview />
          <UpcomingSessions
            rows={2}
            action={{
              label: 'Schedule',
              accessibilityLabel: 'Schedule a live class',
              onPress: () => navigation.navigate('ScheduleLive'),
            }}
          />
          <WeakestTopics />
        </>
        <>
          <RecentItems type="class" />
          <RecentItems type="test" />
        </>
      </Columns>
    </Page>
  )
}

function RecentItems({ type }: { type: ItemType }) {
  const navigation = useNavigation()
  const { membership } = useAccount()
  const query = useInfiniteQuery(itemListQuery(useApi(), type))
  const { icon, plural } = TYPE_LOOKS[type]
  return (
    <>
      <SectionTitle
        title={listTitle(type, membership.role)}
        action={{
          label: 'See all',
          accessibilityLabel: `See all ${plural}`,
          onPress: () => navigation.navigate('ItemList', { itemType: type }),
        }}
      />
      <QueryView query={query}>
        {(items) =>
          items.length === 0 ? (
            <EmptyNote icon={icon} title={`No ${plural} yet`} detail={FIRST_STEPS[type]} />
          ) : (
            <RowList>
              {items.slice(0, ROWS_SHOWN).map((item) => (
                <OwnItemRow key={item.id} item={item} now={query.dataUpdatedAt} />
              ))}
            </RowList>
          )
        }
      </QueryView>
    </>
  )
}
