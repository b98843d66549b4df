import { t, type ItemType } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { isGone } from '../../api/failure'
import { itemQuery } from '../../api/items'
import { Page, QueryView, Skeleton } from '../../components/ui'
import type { ScreenProps } from '../../navigation/types'
import { useAccount, useApi } from '../../stores/session'
import { EDITOR_NAMES, ItemEditor } from './ItemEditor'
import { keptEditsOf, type KeptEdits } from './keptEdits'

interface EditorProps {
  type: ItemType
  itemId: string | undefined
  /** Puts a new item's id in the address, so that a reload opens it. */
  onCreated: (id: string) => void
}

/** Waits for the item and for any typing kept on this device, and from then on stays open. */
function LoadedEditor({ type, itemId, onCreated }: EditorProps) {
  const api = useApi()
  const accountKey = useAccount().key
  const query = useQuery({ ...itemQuery(api, type, itemId ?? ''), enabled: !!itemId })
  const [place] = useState(() => keptEditsOf(accountKey, type, itemId))
  const [stored, setStored] = useState<{ kept?: KeptEdits }>()
  const [open, setOpen] = useState(false)

  useEffect(() => {
    place.read().then(
      (kept) => setStored({ kept }),
      () => setStored({}),
    )
  }, [place])

  if (!open && stored && (!itemId || query.data || (stored.kept && isGone(query.error))))
    setOpen(true)
  if (open) {
    return (
      <ItemEditor
        type={type}
        itemId={itemId}
        kept={stored?.kept}
        onSaved={(id) => id !== itemId && onCreated(id)}
      />
    )
  }
  return (
    <Page back title={t(EDITOR_NAMES[type])}>
      <QueryView query={query}>{() => <Skeleton />}</QueryView>
    </Page>
  )
}

/** Starts afresh for another item, but not when a new one is merely given its id. */
function Editor({ type, itemId, onCreated }: EditorProps) {
  const [createdId, setCreatedId] = useState<string>()
  return (
    <LoadedEditor
      key={!itemId || itemId === createdId ? 'new' : itemId}
      type={type}
      itemId={itemId}
      onCreated={(id) => {
        setCreatedId(id)
        onCreated(id)
      }}
    />
  )
}

export const ClassEditorScreen = ({ route, navigation }: ScreenProps<'ClassEditor'>) => (
  <Editor
    type="class"
    itemId={route.params?.classId}
    onCreated={(classId) => navigation.setParams({ classId })}
  />
)

export const TestEditorScreen = ({ route, navigation }: ScreenProps<'TestEditor'>) => (
  <Editor
    type="test"
    itemId={route.params?.testId}
    onCreated={(testId) => navigation.setParams({ testId })}
  />
)
