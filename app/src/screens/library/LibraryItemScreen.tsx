import { joinFacts, t, type ItemType } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { failureMessage } from '../../api/failure'
import { itemQuery, type Item } from '../../api/items'
import {
  Badge,
  Banner,
  Button,
  FocusCard,
  Inline,
  Page,
  QueryView,
  SectionTitle,
} from '../../components/ui'
import type { ScreenProps } from '../../navigation/types'
import { useApi } from '../../stores/session'
import { countParts, TYPE_LOOKS } from './itemLabels'
import { ItemPreview } from './ItemPreview'
import { useCopyItem } from './useCopyItem'

export function LibraryItemScreen({ route }: ScreenProps<'LibraryItem'>) {
  // The address can be typed by hand.
  const type = route.params.itemType === 'test' ? 'test' : 'class'
  const query = useQuery(itemQuery(useApi(), type, route.params.itemId))
  return (
    <Page
      back
      narrow
      eyebrow={t('Library')}
      title={type === 'test' ? t('Shared test') : t('Shared class')}
    >
      <QueryView query={query} needsConnection>
        {(item) => <SharedItem type={type} item={item} />}
      </QueryView>
    </Page>
  )
}

function SharedItem({ type, item }: { type: ItemType; item: Item }) {
  const copying = useCopyItem(type, item.id)
  const [previewing, setPreviewing] = useState(false)
  const parts = 'blocks' in item ? item.blocks : item.questions
  const minutes = 'timeLimitMin' in item ? item.timeLimitMin : null
  return (
    <>
      <FocusCard
        icon={TYPE_LOOKS[type].icon}
        eyebrow={joinFacts(item.subject, item.gradeLevel)}
        title={item.title}
        detail={t('{size}. Your copy is private, and changing it leaves the original as it is.', {
          size: joinFacts(
            countParts(type, parts.length),
            minutes !== null &&
              t('{minutes, plural, one {# minute} other {# minutes}}', { minutes }),
          ),
        })}
        action={{
          label: type === 'test' ? t('Copy to my tests') : t('Copy to my classes'),
          icon: 'copy-outline',
          busy: copying.isPending,
          onPress: copying.mutate,
        }}
      />
      {copying.error && <Banner tone="bad" message={failureMessage(copying.error)} />}
      <Inline>
        {item.topics.map((topic) => (
          <Badge key={topic} tone="accent" label={topic} />
        ))}
      </Inline>
      {previewing ? (
        <>
          <SectionTitle title={t('Preview')} />
          <ItemPreview item={item} />
        </>
      ) : (
        <Button
          variant="secondary"
          icon="eye-outline"
          label={t('Preview')}
          onPress={() => setPreviewing(true)}
        />
      )}
    </>
  )
}
