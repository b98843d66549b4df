import { t } from '@hybrid-school/core'
import { EmptyNote } from '../../components/ui'

export function ClosedNote() {
  return (
    <EmptyNote
      icon="lock-closed-outline"
      tone="bad"
      title={t('Closed')}
      detail={t('This test can no longer be started. If you missed it, ask your teacher.')}
    />
  )
}
