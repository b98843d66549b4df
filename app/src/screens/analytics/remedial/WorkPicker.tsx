import { isRealTopic, joinFacts, t, type LibraryItem } from '@hybrid-school/core'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { View } from 'react-native'
import { remedialChoicesQuery } from '../../../api/assignments'
import { CheckRow, QueryView, Text, TextField } from '../../../components/ui'
import { useAccount, useApi } from '../../../stores/session'
import { countParts } from '../../library/itemLabels'
import { Remark, Section, ShortList } from '../parts'
import { useSearch } from '../../../components/useSearch'

const SHORT_ENOUGH_TO_SCAN = 6

interface WorkPickerProps {
  topic?: string
  /** Whom it can be sent to, once that is known. What all of them have is not offered. */
  studentIds?: string[]
  chosen?: LibraryItem
  onChoose: (item: LibraryItem) => void
}

export function WorkPicker({ topic, studentIds, chosen, onChoose }: WorkPickerProps) {
  const { user } = useAccount()
  const [anyTopic, setAnyTopic] = useState(false)
  const hasTopic = isRealTopic(topic)
  const only = hasTopic && !anyTopic ? topic : undefined
  const { q, field } = useSearch()
  const query = useQuery({
    ...remedialChoicesQuery(useApi(), { topic: only, q, studentIds: studentIds ?? [] }),
    enabled: !!studentIds,
    placeholderData: keepPreviousData,
  })
  const searchable = !!field.value || !!q || (query.data?.items.length ?? 0) > SHORT_ENOUGH_TO_SCAN

  const describe = ({ itemType, partCount, ownerId, ownerName }: LibraryItem) =>
    joinFacts(
      itemType === 'class' ? t('Class') : t('Test'),
      countParts(itemType, partCount),
      ownerId === user.id
        ? t(/* translators: a class or test of one's own */ 'yours')
        : t('shared by {owner}', { owner: ownerName }),
    )

  return (
    <Section
      title={t('What to send')}
      action={
        hasTopic
          ? {
              label: anyTopic ? t('This topic only') : t('Any topic'),
              onPress: () => setAnyTopic(!anyTopic),
            }
          : undefined
      }
    >
      {searchable && (
        <TextField label={t('Search classes and tests')} placeholder={t('Search')} {...field} />
      )}
      <QueryView query={query} needsConnection>
        {({ items, nextCursor }) => {
          // What is about to be sent stays in sight, whatever is searched for.
          const listed =
            !chosen || items.some(({ itemId }) => itemId === chosen.itemId)
              ? items
              : [chosen, ...items]
          return listed.length === 0 ? (
            <Remark>
              {q
                ? t('Nothing matches that.')
                : only
                  ? t(
                      'No published class or open test on {topic} is new to these students. Publish one to no group to keep it for remedial work.',
                      { topic: only },
                    )
                  : t(
                      'No published class or open test is new to these students. Publish one to no group to keep it for remedial work.',
                    )}
            </Remark>
          ) : (
            <View role="radiogroup" aria-label={t('What to send')}>
              <ShortList
                items={listed}
                moreLabel={t('Show more classes and tests')}
                first={SHORT_ENOUGH_TO_SCAN}
              >
                {(item) => (
                  <CheckRow
                    key={item.itemId}
                    kind="radio"
                    label={item.title}
                    detail={describe(item)}
                    checked={item.itemId === chosen?.itemId}
                    onChange={() => onChoose(item)}
                  />
                )}
              </ShortList>
              {!!nextCursor && (
                <Text variant="caption">{t('There are more. Search to find them.')}</Text>
              )}
            </View>
          )
        }}
      </QueryView>
    </Section>
  )
}
