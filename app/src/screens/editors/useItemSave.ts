import { phrase, t, type ItemStatus, type ItemType, type Phrase } from '@hybrid-school/core'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { isRefusal } from '../../api/failure'
import {
  changeItem,
  createItem,
  itemQuery,
  noteItemSaved,
  readItem,
  readTaughtGroups,
  type ItemChange,
} from '../../api/items'
import { toast } from '../../components/ui'
import { useApi } from '../../stores/session'
import { toRequest, type CheckedItem } from './formModel'
import { useEditMeanings } from './useEditMeanings'
import type { ItemForm } from './useItemForm'
import { confirmSave } from './warnings'

export interface SaveRequest {
  checked: CheckedItem
  status?: ItemStatus
  /** Replaces a version that was saved elsewhere. The teacher has to ask for this. */
  overwrite?: boolean
}

const DONE: Partial<Record<ItemStatus, Phrase>> = {
  published: phrase('Published.'),
  closed: phrase('The test is closed.'),
}

export function useItemSave(
  type: ItemType,
  { id, item, saveWith }: ItemForm,
  onSaved: (id: string) => void,
) {
  const api = useApi()
  const queries = useQueryClient()
  const meanings = useEditMeanings()

  /** A ticked group may have been deleted since, or given to another teacher. */
  async function stillTaught(groupIds: string[]) {
    if (groupIds.length === 0) return groupIds
    const taught = new Set((await readTaughtGroups(api)).map((group) => group.id))
    return groupIds.filter((groupId) => taught.has(groupId))
  }

  async function send(fields: ItemChange, revision: number | null) {
    const done = t((fields.status && DONE[fields.status]) ?? phrase('Saved.'))
    if (revision === null) return { saved: await createItem(api, type, { ...fields, id }), done }
    try {
      return { saved: await changeItem(api, type, id, { ...fields, revision }), done }
    } catch (error) {
      if (!isRefusal(error, 'not_found')) throw error
      // It was deleted elsewhere. The typing is kept as a draft, which no student is given unasked.
      return {
        saved: await createItem(api, type, { ...fields, id, status: 'draft' }),
        done: t('Saved. It had been deleted elsewhere, so this is a new draft.'),
      }
    }
  }

  async function save({ checked, status, overwrite }: SaveRequest, startedFrom: number | null) {
    const groupIds = await stillTaught(checked.groupIds)
    const fields = { ...toRequest(type, checked), groupIds, status }
    const replaced = overwrite ? await readItem(api, type, id) : undefined
    if (!(await confirmSave(api, type, replaced ?? item, fields))) return undefined
    const said = await meanings.ask(replaced ?? item, fields)
    if (!said) return undefined

    const { saved, done } = await send({ ...fields, ...said }, replaced?.revision ?? startedFrom)
    await noteItemSaved(queries, type, saved)
    const leftOut = checked.groupIds.filter((groupId) => !saved.groupIds.includes(groupId)).length
    toast(
      leftOut > 0
        ? t(
            '{done} Left out: {leftOut, plural, one {# group} other {# groups}} that you no longer teach.',
            { done, leftOut },
          )
        : done,
    )
    return saved
  }

  const saving = useMutation({
    mutationFn: (request: SaveRequest) => saveWith((revision) => save(request, revision)),
    onSuccess: (saved) => saved && onSaved(id),
  })

  const fetchLatest = () => queries.fetchQuery(itemQuery(api, type, id))
  return { saving, fetchLatest, editQuestion: meanings.sheet }
}
