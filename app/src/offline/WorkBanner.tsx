import { Banner, OfflineBanner } from '../components/ui'
import { refusalOf } from './queue'
import { useStudentWork, useWorkRecords } from './StudentWorkProvider'

export const SAVED_OFFLINE = 'Offline. Your work is saved on this phone.'

const UNASSIGNED =
  'This test was taken off your list. Your answers are saved. You can finish it, but your teacher may have to accept it.'

/** Tells a student who is working on an item when that work is not reaching the server, or may not count. */
export function WorkBanner({ itemId }: { itemId: string }) {
  const work = useStudentWork()
  const records = useWorkRecords()
  const refusal = refusalOf(records, itemId)
  if (!refusal && records.acknowledged[itemId]?.attempt?.unassigned)
    return <Banner message={UNASSIGNED} />
  if (!refusal) return <OfflineBanner message={SAVED_OFFLINE} />
  // If the retry cannot be stored, this banner simply stays.
  const retry = () => void work.retry(itemId).catch(() => undefined)
  return (
    <Banner
      tone="bad"
      message={`Not sent. ${refusal.message}`}
      action={{ label: 'Retry', onPress: retry }}
    />
  )
}
