import type { ClassStatus, Unassessed } from '@hybrid-school/core'
import type { RowProps } from '../../components/ui'

export const STATUS_LOOKS: Record<
  Unassessed['status'] | ClassStatus,
  Pick<RowProps, 'icon' | 'tone'>
> = {
  graded: { icon: 'clipboard-outline', tone: 'accent' },
  finished: { icon: 'checkmark-done-outline', tone: 'good' },
  awaitingReview: { icon: 'create-outline', tone: 'waiting' },
  held: { icon: 'time-outline', tone: 'waiting' },
  setAside: { icon: 'remove-circle-outline', tone: 'neutral' },
  inProgress: { icon: 'hourglass-outline', tone: 'accent' },
  downloaded: { icon: 'cloud-offline-outline', tone: 'waiting' },
  notStarted: { icon: 'ellipse-outline', tone: 'neutral' },
  missed: { icon: 'close-circle-outline', tone: 'bad' },
  excused: { icon: 'shield-checkmark-outline', tone: 'neutral' },
  notAssigned: { icon: 'remove-outline', tone: 'neutral' },
}
