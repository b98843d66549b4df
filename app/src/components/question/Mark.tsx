import { counted, roundHalfUp } from '@hybrid-school/core'
import { Badge } from '../ui'

/** A question's score out of its points. */
export function Mark({ score, points }: { score: number | null; points: number }) {
  if (score === null) return <Badge label="Not marked yet" tone="waiting" icon="time-outline" />
  return (
    <Badge
      label={`${roundHalfUp(score, 2)} of ${counted(points, 'point')}`}
      tone={score >= points ? 'good' : score > 0 ? 'waiting' : 'bad'}
    />
  )
}
