import { RECEIPTS_KEPT_MS, t } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { useInfiniteQuery } from '@tanstack/react-query'
import { recoveredWorkQuery } from '../../api/recovery'
import { Row, RowList } from '../../components/ui'
import { useApi } from '../../stores/session'

/** Draws nothing unless work has lately been kept aside. */
export function RecoveredWorkRow() {
  const navigation = useNavigation()
  const { data: [newest] = [], dataUpdatedAt } = useInfiniteQuery(recoveredWorkQuery(useApi(), 1))
  if (!newest || dataUpdatedAt - Date.parse(newest.keptAt) > RECEIPTS_KEPT_MS) return null
  return (
    <RowList>
      <Row
        icon="archive-outline"
        tone="waiting"
        title={t('Recovered work')}
        detail={t('Answers to classes and tests that the server lost when it was restored.')}
        onPress={() => navigation.navigate('RecoveredWork')}
      />
    </RowList>
  )
}
