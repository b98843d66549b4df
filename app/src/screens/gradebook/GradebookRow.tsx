import { MINUTE_MS, sum, t } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { useQueries, useQuery } from '@tanstack/react-query'
import { gradebookQuery, type GradebookChoice } from '../../api/gradebook'
import { taughtGroupsQuery } from '../../api/items'
import { termsQuery } from '../../api/terms'
import { Row, RowList } from '../../components/ui'
import { useAccount, useApi } from '../../stores/session'
import { clashesIn, describeClashes } from './clashes'

/** A teacher's timetable, at most. An administrator's groups are the whole network's. */
const MOST_KEPT = 12

/** Leads to the gradebook, and keeps a copy of each of a teacher's on the device, to open offline. */
export function GradebookRow() {
  const api = useApi()
  const navigation = useNavigation()
  const enabled = useAccount().membership.role === 'teacher'
  const groups = useQuery({ ...taughtGroupsQuery(api), enabled }).data ?? []
  useQuery({ ...termsQuery(api), enabled })
  const keep = (choice: GradebookChoice) => ({
    ...gradebookQuery(api, choice),
    staleTime: 5 * MINUTE_MS,
  })
  const kept = useQueries({
    queries: (enabled ? groups : []).slice(0, MOST_KEPT).map(({ id }) => keep({ groupId: id })),
  })
  useQueries({
    queries: kept.flatMap(({ data }) =>
      data?.ownSubject ? keep({ groupId: data.groupId, subject: data.ownSubject }) : [],
    ),
  })
  const clashes = kept.map(({ data }) => (data ? clashesIn(data).length : 0))
  const groupId = groups[clashes.findIndex((count) => count > 0)]?.id
  return (
    <RowList>
      <Row
        icon="grid-outline"
        title={t('Gradebook')}
        detail={groupId ? describeClashes(sum(clashes)) : t('The term’s marks on one page')}
        detailColor={groupId ? 'accentText' : undefined}
        // A clash can be in any subject.
        onPress={() =>
          navigation.navigate('Gradebook', groupId ? { groupId, anySubject: 'yes' } : {})
        }
      />
    </RowList>
  )
}
