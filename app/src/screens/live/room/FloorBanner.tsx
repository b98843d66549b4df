import { t, type Floor } from '@hybrid-school/core'
import { VoicePlayer } from '../../../components/live/StreamPlayer'
import { Banner } from '../../../components/ui'
import { useAccount } from '../../../stores/session'
import type { RoomProps } from './useRoom'

interface FloorBannerProps extends RoomProps {
  sessionId: string
  floor: Floor
}

/** Names the student who has the floor, and plays their voice. For all but that student. */
export function FloorBanner({ sessionId, floor, room, actions }: FloorBannerProps) {
  const isStaff = useAccount().membership.role !== 'student'
  const name = room.participants.get(floor.userId)?.displayName
  const takeBack = { label: t('Take it back'), onPress: () => actions.setFloor(null) }
  return (
    <>
      <Banner
        icon="mic-outline"
        message={
          name
            ? t('{name} has the floor.', { name })
            : t('The student who has the floor has lost their connection.')
        }
        action={isStaff ? takeBack : undefined}
      />
      <VoicePlayer key={floor.turnId} sessionId={sessionId} turnId={floor.turnId} />
    </>
  )
}
