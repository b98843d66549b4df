import { t } from '@hybrid-school/core'
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { failureMessage } from '../../api/failure'
import { allSchoolsQuery, changeMembers, deleteRecord, type RosterKind } from '../../api/roster'
import { confirm, toast } from '../../components/ui'
import { refreshIdentity } from '../../stores/accountSession'
import { useAccount, useApi } from '../../stores/session'

/** A write to the roster. Editors, analytics and the administrator's own account all follow from it. */
export function useRosterChange<Result, Input = void>(
  change: (input: Input) => Promise<Result>,
  onDone?: (result: Result) => void,
) {
  const api = useApi()
  const { key } = useAccount()
  const queries = useQueryClient()
  return useMutation({
    mutationFn: change,
    onSuccess(result) {
      onDone?.(result)
      void queries.invalidateQueries()
      void refreshIdentity(api, key)
    },
  })
}

export function useSchools() {
  const query = useQuery(allSchoolsQuery(useApi()))
  const schools = query.data ?? []
  return {
    query,
    nameOf: (schoolId: string | null) => schools.find(({ id }) => id === schoolId)?.name,
    /** For a picker, after an option for none. */
    choices: (none: string) => [
      { value: '', label: none },
      ...schools.map(({ id, name }) => ({ value: id, label: name })),
    ],
    /** Saves a choice where there is only one. */
    onlyId: schools.length === 1 ? schools[0]?.id : undefined,
  }
}

/** Its row may be gone by the time that it fails, so a failure is a toast. */
export function useEnrolment(groupId: string, userId: string) {
  const api = useApi()
  return useRosterChange((enrolled: boolean) =>
    changeMembers(api, groupId, { [enrolled ? 'add' : 'remove']: [userId] }).catch(
      (error: unknown) => {
        toast(t('Not saved. {reason}', { reason: failureMessage(error) }), 'bad')
        throw error
      },
    ),
  )
}

/** Asks first. The server refuses a deletion that would lose work, and `error` then says why. */
export function useDeletion(kind: RosterKind, id: string, onDeleted: () => void) {
  const api = useApi()
  const { mutate, error, isPending } = useRosterChange(
    (unassign: boolean) => deleteRecord(api, kind, id, unassign ? { unassign } : undefined),
    () => {
      onDeleted()
      toast(t('Deleted.'))
    },
  )
  async function ask(title: string, message: string, { unassign = false } = {}) {
    if (await confirm({ title, message, confirmLabel: t('Delete'), destructive: true }))
      mutate(unassign)
  }
  return { ask, error, isPending }
}
