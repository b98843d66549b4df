import { t, type ItemType } from '@hybrid-school/core'
import { StackActions, useNavigation } from '@react-navigation/native'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { copyItem, noteItemSaved } from '../../api/items'
import { toast } from '../../components/ui'
import { useApi } from '../../stores/session'

/** Pushes, so that a copy made in an editor opens above its original. */
export const openEditor = (type: ItemType, id?: string) =>
  type === 'class'
    ? StackActions.push('ClassEditor', { classId: id })
    : StackActions.push('TestEditor', { testId: id })

/** Makes the account's own copy, and opens it in its editor. */
export function useCopyItem(type: ItemType, id: string, onCopied?: () => void) {
  const api = useApi()
  const queries = useQueryClient()
  const navigation = useNavigation()
  return useMutation({
    mutationFn: () => copyItem(api, type, id),
    async onSuccess(copy) {
      await noteItemSaved(queries, type, copy)
      onCopied?.()
      navigation.dispatch(openEditor(type, copy.id))
      toast(t('Copied. This is your own private draft.'))
    },
  })
}
