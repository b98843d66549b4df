import type { ItemType } from '@hybrid-school/core'
import { zodResolver } from '@hookform/resolvers/zod'
import { useCallback, useEffect, useRef, useState } from 'react'
import { useForm } from 'react-hook-form'
import type { Item } from '../../api/items'
import { newId } from '../../platform/ids'
import { useAccount } from '../../stores/session'
import { CheckedItem, toValues, type ItemValues } from './formModel'
import { keptEditsOf, type KeptEdits } from './keptEdits'

export type ItemForm = ReturnType<typeof useItemForm>

/**
 * The editor's form. Every keystroke is kept on the device until the server has it, and a newer
 * version from the server replaces the form only while nothing in it is unsaved.
 */
export function useItemForm(type: ItemType, item: Item | undefined, kept: KeptEdits | undefined) {
  const accountKey = useAccount().key
  const [id] = useState(() => item?.id ?? kept?.id ?? newId())
  const [defaultValues] = useState(() => kept?.values ?? toValues(item))
  const form = useForm<ItemValues, unknown, CheckedItem>({
    defaultValues,
    resolver: zodResolver(CheckedItem),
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
    place()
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
          keep()
        },
      }),
    [form, keep],
  )

  useEffect(() => {
    if (item && !unsaved && item.revision > (revision.current ?? 0)) show(item)
  }, [item, unsaved, show])

  /** Sends the form's content. What is typed while the request is under way stays unsaved. */
  async function saveWith(send: (revision: number | null) => Promise<Item>) {
    const editsSent = editCount.current
    const saved = await send(revision.current)
    if (editCount.current === editsSent) show(saved)
    else {
      void place().forget()
      revision.current = saved.revision
      keep()
    }
    return saved
  }

  return { id, form, unsaved, restored, keepingFailed, show, saveWith }
}
