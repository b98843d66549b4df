import type { HomeLiveSession } from '@hybrid-school/core'
import { FocusCard } from '../../components/ui'
import { dayAndTime } from '../../offline/timeWords'

function timing({ state, startAt }: HomeLiveSession, now: number): string {
  if (state === 'live') return 'Live now'
  const minutes = Math.ceil((Date.parse(startAt) - now) / 60_000)
  if (minutes <= 0) return 'About to start'
  return minutes < 60 ? `Starts in ${minutes} min` : dayAndTime(Date.parse(startAt), now)
}

export function LiveCard({ session, now }: { session: HomeLiveSession; now: number }) {
  return (
    <FocusCard
      icon="videocam"
      eyebrow={`${timing(session, now)} · ${session.durationMin} min`}
      title={session.title}
      detail={`With ${session.teacherName}`}
    />
  )
}
