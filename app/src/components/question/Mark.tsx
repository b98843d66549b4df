import { roundHalfUp, t } from '@hybrid-school/core'
import { Badge } from '../ui'

/** A question's score out of its points. */
export function Mark({ score, points }: { score: number | null; points: number }) {
  if (score === null)
    return <Badge label={t('Not marked yet')} tone="waiting" icon="time-outline" />
  return (
    <Badge
      label={t('{score} of {points, plural, one {# point} other {# points}}', {
        score: roundHalfUp(score, 2),
        points,
      })}
      tone={score >= points ? 'good' : score > 0 ? 'waiting' : 'bad'}
    />
  )
}
