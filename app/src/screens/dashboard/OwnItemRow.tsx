import { joinFacts, t, type ItemSummary } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { Badge, IconButton, Inline, Row } from '../../components/ui'
import { dayName } from '../../offline/timeWords'
import { useAccount } from '../../stores/session'
import { useOpenResults } from '../analytics/useOpenResults'
import { countParts, STATUS_LOOKS, TYPE_LOOKS } from '../library/itemLabels'
import { openEditor } from '../library/useCopyItem'

export function OwnItemRow({ item, now }: { item: ItemSummary; now: number }) {
  const navigation = useNavigation()
  const { membership } = useAccount()
  const { id, itemType, status, dueAt, groupIds } = item
  const detail = joinFacts(
    membership.role === 'admin' && item.ownerName,
    item.subject,
    countParts(itemType, item.partCount),
    status === 'published' &&
      (groupIds.length > 0
        ? t('{count, plural, one {# group} other {# groups}}', { count: groupIds.length })
        : t('no group')),
    status === 'published' && dueAt && t('due {day}', { day: dayName(Date.parse(dueAt), now) }),
  )
  const openResults = useOpenResults()
  return (
    <Row
      icon={TYPE_LOOKS[itemType].icon}
      title={item.title}
      detail={detail}
      action={
        status !== 'draft' && (
          <IconButton
            icon="bar-chart-outline"
            label={t('Results of {title}', { title: item.title })}
            onPress={() => openResults(itemType, id)}
          />
        )
      }
      onPress={() => navigation.dispatch(openEditor(itemType, id))}
    >
      <Inline gap="xs">
        <Badge tone={STATUS_LOOKS[status].tone} label={t(STATUS_LOOKS[status].label)} />
        {item.visibility === 'shared' && status !== 'archived' && (
          <Badge label={t('Shared')} icon="people-outline" />
        )}
      </Inline>
    </Row>
  )
}
