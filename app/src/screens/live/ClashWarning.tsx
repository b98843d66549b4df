import { sessionsClash, t, type LiveSession } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { upcomingSessionsQuery } from '../../api/live'
import { Banner } from '../../components/ui'
import { dateWords } from '../../offline/timeWords'
import { useAccount, useApi } from '../../stores/session'

interface ClashWarningProps extends Pick<LiveSession, 'groupId' | 'startAt' | 'durationMin'> {
  /** The session that is being changed. */
  before?: LiveSession
}

/** Names another live class that needs the same teacher or group at that time. */
export function ClashWarning({ before, ...times }: ClashWarningProps) {
  const { user } = useAccount()
  const upcoming = useQuery({ ...upcomingSessionsQuery(useApi()), staleTime: 0 }).data
  const wanted = { ...times, teacherId: before?.teacherId ?? user.id, state: 'scheduled' as const }
  const other = upcoming?.find((it) => it.id !== before?.id && sessionsClash(it, wanted))
  if (!other) return null
  return (
    <Banner
      icon="warning-outline"
      message={t('This overlaps “{title}”, which {teacher} gives to {group} at {time}.', {
        title: other.title,
        teacher: other.teacherName,
        group: other.groupName,
        time: dateWords(Date.parse(other.startAt), 'time'),
      })}
    />
  )
}
