import { formatMoment, t, type VideoAnalysis } from '@hybrid-school/core'
import { ChartCard } from '../../../components/charts'
import { Text } from '../../../components/ui'

/** How many of those who began a video played each tenth of it. */
export function VideoChart({ video, number }: { video: VideoAnalysis; number: number }) {
  const { viewers, stretches } = video
  const most = Math.max(...stretches.map(({ stoppedHere }) => stoppedHere))
  const commonest = stretches.find(({ stoppedHere }) => stoppedHere === most)!
  const bars = stretches.map(({ fromSeconds, played, stoppedHere }, place) => ({
    key: String(place),
    label: t('From {moment}', { moment: formatMoment(fromSeconds) }),
    value: (100 * played) / viewers,
    shown: `${played}/${viewers}`,
    detail: stoppedHere > 0 ? t('{count} stopped here', { count: stoppedHere }) : undefined,
  }))
  return (
    <ChartCard
      title={t('Who watched the video of part {number}', { number })}
      layout="rows"
      bars={bars}
    >
      <Text variant="caption">
        {most > 0
          ? t('The commonest place to stop is near {moment}.', {
              moment: formatMoment(commonest.fromSeconds),
            })
          : t('Nobody who began it has stopped part-way.')}
      </Text>
    </ChartCard>
  )
}
