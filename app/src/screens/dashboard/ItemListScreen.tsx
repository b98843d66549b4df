import { ItemStatus, t } from '@hybrid-school/core'
import { useInfiniteQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { itemListQuery } from '../../api/items'
import {
  Chips,
  EmptyNote,
  IconButton,
  LongRowList,
  OfflineBanner,
  Page,
  QueryView,
  TextField,
} from '../../components/ui'
import type { ScreenProps } from '../../navigation/types'
import { useAccount, useApi } from '../../stores/session'
import { useSearch } from '../../components/useSearch'
import { STATUS_LOOKS, TYPE_LOOKS } from '../library/itemLabels'
import { openEditor } from '../library/useCopyItem'
import { LIST_WORDS, listTitle } from './listWords'
import { OwnItemRow } from './OwnItemRow'

export function ItemListScreen({ route, navigation }: ScreenProps<'ItemList'>) {
  const type = route.params.itemType === 'test' ? 'test' : 'class'
  const { membership } = useAccount()
  const { q, field } = useSearch()
  const [status, setStatus] = useState<ItemStatus | ''>('')
  const query = useInfiniteQuery(
    itemListQuery(useApi(), type, { q: q || undefined, status: status || undefined }),
  )
  const { icon } = TYPE_LOOKS[type]
  const words = LIST_WORDS[type]
  const statuses = ItemStatus.options.filter((value) => type === 'test' || value !== 'closed')

  return (
    <Page
      back
      narrow
      scroll={false}
      title={listTitle(type, membership.role)}
      action={
        <IconButton
          icon="add"
          label={t(words.fresh)}
          onPress={() => navigation.dispatch(openEditor(type))}
        />
      }
    >
      <LongRowList
        items={query.data ?? []}
        keyOf={({ id }) => id}
        pages={query}
        renderRow={(item) => <OwnItemRow item={item} now={query.dataUpdatedAt} />}
        header={
          <>
            <OfflineBanner />
            <TextField
              {...field}
              label={t(words.search)}
              placeholder={t(words.search)}
              inputMode="search"
            />
            <Chips
              hideLabel
              label={t(/* translators: draft, published, closed or archived */ 'State')}
              options={[
                { value: '', label: t(/* translators: all but the archived */ 'Current') },
                ...statuses.map((value) => ({ value, label: t(STATUS_LOOKS[value].label) })),
              ]}
              value={status}
              onChange={setStatus}
            />
            <QueryView query={query}>
              {(items) =>
                items.length === 0 && (
                  <EmptyNote
                    icon={icon}
                    title={t(words.noneHere)}
                    detail={t('Try another search or state, or add one with the + button.')}
                  />
                )
              }
            </QueryView>
          </>
        }
      />
    </Page>
  )
}
