import { EmptyNote } from '../../components/ui'

export function ClosedNote() {
  return (
    <EmptyNote
      icon="lock-closed-outline"
      tone="bad"
      title="Closed"
      detail="This test can no longer be started. If you missed it, ask your teacher."
    />
  )
}
