import { joinFacts, t, type ItemSummary, type ItemType } from '@hybrid-school/core'
import { useInfiniteQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { itemListQuery } from '../../api/items'
import {
  EmptyNote,
  LongRowList,
  OfflineBanner,
  Page,
  PickerField,
  QueryView,
  Row,
  Segments,
} from '../../components/ui'
import type { ScreenProps } from '../../navigation/types'
import { dayName } from '../../offline/timeWords'
import { useApi } from '../../stores/session'
import { TYPE_LOOKS } from '../library/itemLabels'
import { GivenItemSheet } from './GivenItemSheet'
import { NoGroups, useTaughtGroups } from './taughtGroups'

/** What each of a teacher's groups was given, by anyone, this year or an earlier one. */
export function GroupWorkScreen({ route, navigation }: ScreenProps<'GroupWork'>) {
  const api = useApi()
  const { query: groups, options } = useTaughtGroups()
  const groupId = route.params?.groupId ?? options[0]?.value
  const [type, setType] = useState<ItemType>('test')
  const [open, setOpen] = useState<ItemSummary>()
  const query = useInfiniteQuery({ ...itemListQuery(api, type, { groupId }), enabled: !!groupId })
  const { icon } = TYPE_LOOKS[type]

  const header = groupId && (
    <>
      <OfflineBanner />
      <PickerField
        label={t('Group')}
        options={options}
        value={groupId}
        onChange={(id) => navigation.setParams({ groupId: id })}
      />
      <Segments
        label={t('Kind of work')}
        options={[
          { value: 'test', label: t('Tests') },
          { value: 'class', label: t('Classes') },
        ]}
        value={type}
        onChange={setType}
      />
      <QueryView query={query}>
        {(items) =>
          items.length === 0 && (
            <EmptyNote
              icon={icon}
              title={t('This group was given none')}
              detail={t('Publish one to it, or choose last year’s group to give its work again.')}
            />
          )
        }
      </QueryView>
    </>
  )
  return (
    <Page back narrow scroll={false} title={t('Work by group')}>
      <LongRowList
        items={query.data?.filter(({ status }) => status !== 'draft') ?? []}
        keyOf={({ id }) => id}
        pages={query}
        header={header || <NoGroups query={groups} />}
        renderRow={(item) => (
          <Row
            icon={TYPE_LOOKS[item.itemType].icon}
            title={item.title}
            detail={joinFacts(
              item.ownerName,
              item.dueAt &&
                t('due {day}', { day: dayName(Date.parse(item.dueAt), query.dataUpdatedAt) }),
            )}
            onPress={() => setOpen(item)}
          />
        )}
      />
      {open && groupId && (
        <GivenItemSheet item={open} groupId={groupId} onClose={() => setOpen(undefined)} />
      )}
    </Page>
  )
}
