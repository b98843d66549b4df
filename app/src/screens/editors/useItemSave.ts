import type { ItemStatus, ItemType } from '@hybrid-school/core'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { isRefusal } from '../../api/failure'
import { changeItem, createItem, itemQuery, noteItemSaved, type Item } from '../../api/items'
import { toast } from '../../components/ui'
import { useApi } from '../../stores/session'
import { toRequest, type CheckedItem } from './formModel'
import type { ItemForm } from './useItemForm'

export interface SaveRequest {
  checked: CheckedItem
  status?: ItemStatus
  /** Replaces a version that was saved elsewhere. The teacher has to ask for this. */
  overwrite?: boolean
}

const DONE: Partial<Record<ItemStatus, string>> = {
  published: 'Published.',
  closed: 'The test is closed.',
}

export function useItemSave(
  type: ItemType,
  { id, saveWith }: ItemForm,
  onSaved: (item: Item) => void,
) {
  const api = useApi()
  const queries = useQueryClient()

  async function send({ checked, status, overwrite }: SaveRequest, startedFrom: number | null) {
    const fields = { ...toRequest(type, checked), status }
    const create = () => createItem(api, type, { ...fields, id })
    if (overwrite) return changeItem(api, type, id, fields)
    if (startedFrom === null) return create()
    return changeItem(api, type, id, { ...fields, revision: startedFrom }).catch(
      (error: unknown) => {
        // It was deleted elsewhere. Saving brings it back, so that the typing is not lost.
        if (isRefusal(error, 'not_found')) return create()
        throw error
      },
    )
  }

  const saving = useMutation({
    mutationFn: (request: SaveRequest) => saveWith((revision) => send(request, revision)),
    async onSuccess(saved, { status }) {
      await noteItemSaved(queries, type, saved)
      onSaved(saved)
      toast((status && DONE[status]) ?? 'Saved.')
    },
  })

  const fetchLatest = () => queries.fetchQuery(itemQuery(api, type, id))
  return { saving, fetchLatest }
}
