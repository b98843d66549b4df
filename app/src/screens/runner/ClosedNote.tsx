import { t } from '@hybrid-school/core'
import { EmptyNote } from '../../components/ui'

export function ClosedNote({ excused }: { excused?: boolean }) {
  if (excused) {
    return (
      <EmptyNote
        icon="shield-checkmark-outline"
        title={t('Excused')}
        detail={t('Your teacher has excused you from this test. It does not count as missed.')}
      />
    )
  }
  return (
    <EmptyNote
      icon="lock-closed-outline"
      tone="bad"
      title={t('Closed')}
      detail={t('This test can no longer be started. If you missed it, ask your teacher.')}
    />
  )
}
