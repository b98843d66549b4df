import { t, type ReviewKind } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { Button, QueryView, Row, RowList, SectionTitle, Stack } from '../../components/ui'
import { useLive } from '../analytics/useLive'
import { AcceptAll } from './AcceptAll'
import { useReviewList } from './hooks'
import { ReviewRow } from './ReviewRow'
import { UnsentMarks } from './UnsentMarks'

const ROWS_SHOWN = 3

/** The Dashboard's section: the essays and the late work that have waited longest. */
export function NeedsReview() {
  const navigation = useNavigation()
  const live = useLive()
  const essays = useReviewList('essays', live)
  const held = useReviewList('held', live)
  const both = [essays, held]
  const leastReady = both.find(({ data }) => !data) ?? both.find(({ error }) => error) ?? essays
  const open = (kind: ReviewKind) => () => navigation.navigate('ReviewList', { kind })

  const list = (kind: ReviewKind, { data }: typeof essays, seeAll: (count: number) => string) =>
    !!data?.total && (
      <RowList>
        {data.entries.slice(0, ROWS_SHOWN).map((entry) => (
          <ReviewRow key={entry.id} entry={entry} />
        ))}
        {data.total > ROWS_SHOWN && (
          <Button variant="link" label={seeAll(data.total)} onPress={open(kind)} />
        )}
      </RowList>
    )

  return (
    <Stack role="region" aria-label={t('Needs review')}>
      <SectionTitle
        title={t('Needs review')}
        action={{
          label: t('See all'),
          accessibilityLabel: t('See all essays and late work'),
          onPress: open(essays.data?.total === 0 && held.data?.total ? 'held' : 'essays'),
        }}
      />
      <UnsentMarks />
      <QueryView query={leastReady}>
        {() => (
          <>
            {essays.data?.total === 0 && held.data?.total === 0 && (
              <RowList>
                <Row
                  icon="checkmark-done-outline"
                  tone="good"
                  title={t('Nothing to review.')}
                  detail={t('Essays to mark and late work will show here.')}
                />
              </RowList>
            )}
            {list('essays', essays, (count) => t('See all {count} to mark', { count }))}
            {list('held', held, (count) => t('See all {count} to decide', { count }))}
            <AcceptAll held={held.data?.entries ?? []} />
          </>
        )}
      </QueryView>
    </Stack>
  )
}
