import { t, type ItemType } from '@hybrid-school/core'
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
  Row,
  RowList,
  SectionTitle,
} from '../../components/ui'
import type { TabProps } from '../../navigation/types'
import { useAccount, useApi } from '../../stores/session'
import { WorthALook } from '../analytics/signs/WorthALook'
import { WeakestTopics } from '../analytics/WeakestTopics'
import { GradebookRow } from '../gradebook/GradebookRow'
import { TYPE_LOOKS } from '../library/itemLabels'
import { openEditor } from '../library/useCopyItem'
import { UpcomingSessions } from '../live/UpcomingSessions'
import { RecoveredWorkRow } from '../recovery/RecoveredWorkRow'
import { NeedsReview } from '../review/NeedsReview'
import { SealedTests } from '../sealed/SealedTests'
import { LIST_WORDS, listTitle } from './listWords'
import { OwnItemRow } from './OwnItemRow'
import { UnsavedWork } from './UnsavedWork'

const ROWS_SHOWN = 4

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
      title={t('Dashboard')}
      onRefresh={() => queries.refetchQueries({ type: 'active' })}
    >
      <OfflineBanner />
      <Columns>
        <>
          <FocusCard
            eyebrow={t(/* translators: a heading over “Create class” */ 'Prepare')}
            title={t('What will you teach next?')}
            detail={t("Build it here, or adapt a colleague's from the Library.")}
          >
            <Inline>
              <Button
                grow
                variant="accent"
                label={t('Create class')}
                onPress={() => navigation.dispatch(openEditor('class'))}
              />
              <Button
                grow
                variant="secondary"
                label={t('Create test')}
                onPress={() => navigation.dispatch(openEditor('test'))}
              />
            </Inline>
            <Button
              variant="linkOnNavy"
              icon="document-outline"
              label={t('Import questions')}
              onPress={() => navigation.navigate('ImportQuestions')}
            />
          </FocusCard>
          <UnsavedWork />
          <GradebookRow />
          <RecoveredWorkRow />
          <SealedTests />
          <NeedsReview />
          <UpcomingSessions
            rows={2}
            action={{
              label: t('Schedule'),
              accessibilityLabel: t('Schedule a live class'),
              onPress: () => navigation.navigate('ScheduleLive'),
            }}
          />
          <WeakestTopics />
        </>
        <>
          <WorthALook />
          <RecentItems type="class" />
          <RecentItems type="test" />
          <RowList>
            <Row
              icon="people-outline"
              title={t('Work by group')}
              detail={t('Your colleagues’ too, and last year’s to give again')}
              onPress={() => navigation.navigate('GroupWork')}
            />
            <Row
              icon="qr-code-outline"
              title={t('Sign-in cards')}
              detail={t('Print a group’s, or replace a lost one')}
              onPress={() => navigation.navigate('SignInCards')}
            />
          </RowList>
        </>
      </Columns>
    </Page>
  )
}

function RecentItems({ type }: { type: ItemType }) {
  const navigation = useNavigation()
  const { membership } = useAccount()
  const query = useInfiniteQuery(itemListQuery(useApi(), type))
  const { icon } = TYPE_LOOKS[type]
  const words = LIST_WORDS[type]
  return (
    <>
      <SectionTitle
        title={listTitle(type, membership.role)}
        action={{
          label: t('See all'),
          accessibilityLabel: t(words.seeAll),
          onPress: () => navigation.navigate('ItemList', { itemType: type }),
        }}
      />
      <QueryView query={query}>
        {(items) =>
          items.length === 0 ? (
            <EmptyNote icon={icon} title={t(words.noneYet)} detail={t(words.firstStep)} />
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
