import { t } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { heatMapQuery } from '../../../api/analytics'
import { HeatGrid } from '../../../components/charts'
import { Card, QueryView } from '../../../components/ui'
import { useApi } from '../../../stores/session'
import { Section, useFirstFew } from '../parts'
import { useLive } from '../useLive'
import { selectionOf, type ViewParams } from '../viewParams'
import { useOpenStudent } from './useOpenStudent'

export function GroupHeatMap({ view }: { view: ViewParams }) {
  const query = useQuery({ ...heatMapQuery(useApi(), selectionOf(view)), ...useLive() })
  const open = useOpenStudent(view)
  const lowestFirst = [...(query.data?.rows ?? [])].sort(
    (a, b) => (a.averagePercent ?? 101) - (b.averagePercent ?? 101),
  )
  const { shown, more } = useFirstFew(lowestFirst, {
    moreLabel: t('Show more students by topic'),
    first: 10,
  })
  return (
    <Section title={t('Students by topic')} note={t('Lowest average first')}>
      <QueryView query={query}>
        {({ topics }) => (
          <Card>
            <HeatGrid topics={topics} rows={shown} onOpen={open} />
            {more}
          </Card>
        )}
      </QueryView>
    </Section>
  )
}
