import { phrase, t } from '@hybrid-school/core'
import { Banner, OfflineBanner } from '../components/ui'
import { refusalOf } from './queue'
import { useStudentWork, useWorkRecords } from './StudentWorkProvider'

export const SAVED_OFFLINE = phrase('Offline. Your work is saved on this phone.')

const UNASSIGNED = phrase(
  'This test was taken off your list. Your answers are saved. You can finish it, but your teacher may have to accept it.',
)

/** Tells a student who is working on an item when that work is not reaching the server, or may not count. */
export function WorkBanner({ itemId }: { itemId: string }) {
  const work = useStudentWork()
  const records = useWorkRecords()
  const refusal = refusalOf(records, itemId)
  if (!refusal && records.acknowledged[itemId]?.attempt?.unassigned)
    return <Banner message={t(UNASSIGNED)} />
  if (!refusal) return <OfflineBanner message={t(SAVED_OFFLINE)} />
  // If the retry cannot be stored, this banner simply stays.
  const retry = () => void work.retry(itemId).catch(() => undefined)
  return (
    <Banner
      tone="bad"
      message={t('Not sent. {reason}', { reason: refusal.message })}
      action={{ label: t('Retry'), onPress: retry }}
    />
  )
}
