import { joinFacts, phrase, t, type ItemType, type LibraryItem } from '@hybrid-school/core'
import { useFocusEffect } from '@react-navigation/native'
import { useInfiniteQuery } from '@tanstack/react-query'
import { useCallback, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useOnline } from '../../api/connectivity'
import { libraryQuery } from '../../api/library'
import {
  EmptyNote,
  Inline,
  LongRowList,
  Page,
  PickerField,
  QueryView,
  Row,
  Segments,
  TextField,
} from '../../components/ui'
import type { TabProps } from '../../navigation/types'
import { useApi } from '../../stores/session'
import { useSearch } from '../../components/useSearch'
import { countParts, TYPE_LOOKS } from './itemLabels'

const TYPES = [
  { value: '', label: phrase('All') },
  { value: 'class', label: phrase('Classes') },
  { value: 'test', label: phrase('Tests') },
] as const

const NO_FILTERS = { subject: '', gradeLevel: '', type: '' as ItemType | '' }

const anyOr = (values: string[] = []) => [
  { value: '', label: t('Any') },
  ...values.map((value) => ({ value, label: value })),
]

const describe = ({ itemType, subject, gradeLevel, partCount, ownerName }: LibraryItem) =>
  joinFacts(
    t(TYPE_LOOKS[itemType].name),
    subject,
    gradeLevel,
    countParts(itemType, partCount),
    t('by {ownerName}', { ownerName }),
  )

export function LibraryScreen({ navigation }: TabProps<'Library'>) {
  const { q, field } = useSearch()
  const [filters, setFilters] = useState(NO_FILTERS)
  const filter = (change: Partial<typeof filters>) => setFilters({ ...filters, ...change })
  const query = useInfiniteQuery(libraryQuery(useApi(), { ...filters, q }))
  const { data, refetch } = query
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]))
  const online = useOnline()

  function clearFilters() {
    field.onChangeText('')
    setFilters(NO_FILTERS)
  }

  const nothingFound = [q, ...Object.values(filters)].some(Boolean) ? (
    <EmptyNote
      icon="search-outline"
      title={t('Nothing matches.')}
      detail={t('Try fewer words, or clear the filters.')}
      action={{ label: t('Clear filters'), onPress: clearFilters }}
    />
  ) : (
    <EmptyNote
      icon="library-outline"
      title={t('Nothing is shared yet.')}
      detail={t(
        'Set a class or a test to "Shared with the network" in its editor, and your colleagues will find it here.',
      )}
    />
  )

  return (
    <Page eyebrow={t('Shared in your network')} title={t('Library')} scroll={false}>
      <LongRowList
        items={online ? (data?.items ?? []) : []}
        keyOf={({ itemId }) => itemId}
        pages={query}
        header={
          <>
            <TextField
              {...field}
              label={t('Search the Library')}
              placeholder={t('Title, subject or topic')}
              inputMode="search"
            />
            <Inline style={styles.filters}>
              <PickerField
                label={t('Subject')}
                style={styles.filter}
                options={anyOr(data?.subjects)}
                value={filters.subject}
                onChange={(subject) => filter({ subject })}
              />
              <PickerField
                label={t('Grade level')}
                style={styles.filter}
                options={anyOr(data?.gradeLevels)}
                value={filters.gradeLevel}
                onChange={(gradeLevel) => filter({ gradeLevel })}
              />
            </Inline>
            <Segments
              label={t('Type')}
              options={TYPES.map(({ value, label }) => ({ value, label: t(label) }))}
              value={filters.type}
              onChange={(type) => filter({ type })}
            />
            <QueryView query={query} needsConnection>
              {({ items }) => items.length === 0 && nothingFound}
            </QueryView>
          </>
        }
        renderRow={(item) => (
          <Row
            icon={TYPE_LOOKS[item.itemType].icon}
            title={item.title}
            detail={describe(item)}
            onPress={() =>
              navigation.navigate('LibraryItem', { itemType: item.itemType, itemId: item.itemId })
            }
          />
        )}
      />
    </Page>
  )
}

const styles = StyleSheet.create({
  filters: { alignItems: 'flex-start' },
  filter: { flex: 1 },
})
