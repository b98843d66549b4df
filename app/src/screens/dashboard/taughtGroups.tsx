import { t } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { taughtGroupsQuery } from '../../api/items'
import { EmptyNote, QueryView } from '../../components/ui'
import { useApi } from '../../stores/session'

/** A teacher's groups for a picker: this year's, then those of earlier years. */
export function useTaughtGroups() {
  const api = useApi()
  const query = useQuery(taughtGroupsQuery(api))
  const archived = useQuery(taughtGroupsQuery(api, true)).data ?? []
  const options = [...(query.data ?? []), ...archived].map(({ id, label }) => ({
    value: id,
    label,
  }))
  return { query, options }
}

/** Stands in for a group's page while there is no group to show. */
export const NoGroups = ({ query }: Pick<ReturnType<typeof useTaughtGroups>, 'query'>) => (
  <QueryView query={query}>
    {() => (
      <EmptyNote
        icon="people-outline"
        title={t('No groups yet')}
        detail={t('Ask your administrator to add you to a group that has students.')}
      />
    )}
  </QueryView>
)
