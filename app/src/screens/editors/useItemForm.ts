import type { ItemStatus, ItemType } from '@hybrid-school/core'
import { zodResolver } from '@hookform/resolvers/zod'
import { useQuery } from '@tanstack/react-query'
import { useCallback, useEffect, useRef, useState } from 'react'
import { useForm } from 'react-hook-form'
import { isRefusal } from '../../api/failure'
import { itemQuery, type Item } from '../../api/items'
import { newId } from '../../platform/ids'
import { useAccount, useApi } from '../../stores/session'
import { rulesFor, toValues, type CheckedItem, type ItemValues } from './formModel'
import { keptEditsOf, type KeptEdits } from './keptEdits'

export type ItemForm = ReturnType<typeof useItemForm>

/**
 * The editor's form. Every keystroke is kept on the device until the server has it, and a newer
 * version from the server replaces the form only while nothing in it is unsaved.
 */
export function useItemForm(
  type: ItemType,
  itemId: string | undefined,
  kept: KeptEdits | undefined,
) {
  const accountKey = useAccount().key
  const [id] = useState(() => itemId ?? kept?.id ?? newId())
  // Read here, and not handed down, so that it is never older than a save that has just ended.
  const { data: item, error } = useQuery({ ...itemQuery(useApi(), type, id), enabled: false })
  const [firstRules] = useState(() => rulesFor('draft', item))
  const rules = useRef(firstRules)
  const [defaultValues] = useState(() => kept?.values ?? toValues(item))
  const form = useForm<ItemValues, unknown, CheckedItem>({
    defaultValues,
    resolver: (...input) => zodResolver(rules.current)(...input),
  })
  const [unsaved, setUnsaved] = useState(kept !== undefined)
  const [restored, setRestored] = useState(kept !== undefined)
  const [keepingFailed, setKeepingFailed] = useState(false)
  /** The revision that the form started from; null until the item is first saved. */
  const revision = useRef(kept ? kept.revision : (item?.revision ?? null))
  const editCount = useRef(0)

  const place = useCallback(
    () => keptEditsOf(accountKey, type, revision.current === null ? undefined : id),
    [accountKey, type, id],
  )

  const keep = useCallback(() => {
    setUnsaved(true)
    return place()
      .write({ id, revision: revision.current, values: form.getValues() })
      .then(
        () => setKeepingFailed(false),
        () => setKeepingFailed(true),
      )
  }, [place, id, form])

  /** Drops whatever is unsaved, and shows this version. */
  const show = useCallback(
    (version: Item | undefined) => {
      void place().forget()
      revision.current = version?.revision ?? null
      form.reset(toValues(version))
      setUnsaved(false)
      setRestored(false)
    },
    [place, form],
  )

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ type: event }) {
          if (event !== 'change') return
          editCount.current++
          void keep()
        },
      }),
    [form, keep],
  )

  useEffect(() => {
    if (item && !unsaved && item.revision !== revision.current) show(item)
  }, [item, unsaved, show])

  /** Changes every text in the form, as they stand in JSON. */
  function rewrite(change: (json: string) => string) {
    for (const [name, value] of Object.entries(form.getValues())) {
      const before = JSON.stringify(value ?? null)
      const after = change(before)
      if (after !== before) form.setValue(name as keyof ItemValues, JSON.parse(after))
    }
    return keep()
  }

  /** Checks the form for an item in this state. */
  function checkFor(status: ItemStatus, ...handlers: Parameters<typeof form.handleSubmit>) {
    rules.current = rulesFor(status, item)
    void form.handleSubmit(...handlers)()
  }

  /** Sends the form's content, unless `send` gives up. What is typed meanwhile stays unsaved. */
  async function saveWith(send: (revision: number | null) => Promise<Item | undefined>) {
    const editsSent = editCount.current
    const saved = await send(revision.current)
    if (!saved) return undefined
    if (editCount.current === editsSent) show(saved)
    else {
      void place().forget()
      revision.current = saved.revision
      void keep()
    }
    return saved
  }

  const deleted = isRefusal(error, 'not_found')
  return {
    id,
    item,
    deleted,
    form,
    unsaved,
    restored,
    keepingFailed,
    show,
    rewrite,
    checkFor,
    saveWith,
  }
}
