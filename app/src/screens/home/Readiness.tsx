import { startsOffline, t, toEpochOrNull, type Home, type HomeItem } from '@hybrid-school/core'
import { Banner } from '../../components/ui'
import { useDownloadStatuses, useShelf } from '../../offline/downloads/hooks'
import { leftToDo } from '../../offline/downloads/plan'
import { useWorkRecords } from '../../offline/StudentWorkProvider'
import { dayName } from '../../offline/timeWords'
import { useAppStored } from '../../offline/useAppStored'
import { isUnderWay } from '../downloads/downloadWords'

const dueTime = ({ dueAt }: HomeItem) => toEpochOrNull(dueAt) ?? Infinity

/** The device lasts until a test needs a connection, or else until the last of its work is due. */
function readyWords(held: HomeItem[], timed: HomeItem | undefined, now: number) {
  if (timed && dueTime(timed) < Infinity) {
    return t('Ready for offline until {day}, when a timed test is due. It starts online.', {
      day: dayName(dueTime(timed), now),
    })
  }
  const last = held.map(dueTime).findLast((dueAt) => dueAt > now && dueAt < Infinity)
  return last
    ? t('Ready for offline until {day}', { day: dayName(last, now) })
    : t('Ready for offline')
}

/** Says whether the student can go home, or what is missing. */
export function Readiness({ home, now }: { home: Home; now: number }) {
  const loaded = useShelf((shelf) => shelf.loaded)
  const statusOf = useDownloadStatuses()
  const appStored = useAppStored()
  const records = useWorkRecords()
  const items = leftToDo(home, records, now).sort((a, b) => dueTime(a) - dueTime(b) || 0)
  const needed = items.filter(startsOffline)
  if (!loaded || needed.length === 0) return null

  const missing = needed.filter((item) => statusOf(item).phase !== 'downloaded')
  if (missing.length > 0) {
    const coming = missing.map(statusOf).filter(isUnderWay)
    const message = coming.some(({ phase }) => phase === 'fetching')
      ? t('Downloading: {ready} of {all} ready. Stay connected', {
          ready: needed.length - missing.length,
          all: needed.length,
        })
      : t(
          '{count, plural, one {# thing below is} other {# things below are}} not on this phone yet',
          { count: missing.length },
        )
    return <Banner tone="neutral" icon="download-outline" message={message} />
  }
  // Downloads are of no use at home unless the app itself starts there.
  if (appStored === undefined)
    return <Banner tone="neutral" message={t('Almost ready. Stay connected')} />
  if (!appStored) return <Banner message={t('Downloaded. Keep this tab open')} />
  const timed = items.find((item) => !startsOffline(item) && !records.sitting[item.itemId])
  return <Banner tone="good" message={readyWords(needed, timed, now)} />
}
