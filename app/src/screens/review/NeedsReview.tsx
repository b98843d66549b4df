import type { ReviewKind } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { Button, QueryView, Row, RowList, SectionTitle, Stack } from '../../components/ui'
import { useLive } from '../analytics/useLive'
import { AcceptAll } from './AcceptAll'
import { useReviewList } from './hooks'
import { ReviewRow } from './ReviewRow'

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

  const list = (kind: ReviewKind, { data }: typeof essays, noun: string) =>
    !!data?.total && (
      <RowList>
        {data.entries.slice(0, ROWS_SHOWN).map((entry) => (
          <ReviewRow key={entry.id} entry={entry} />
        ))}
        {data.total > ROWS_SHOWN && (
          <Button variant="link" label={`See all ${data.total} ${noun}`} onPress={open(kind)} />
        )}
      </RowList>
    )

  return (
    <Stack role="region" aria-label="Needs review">
      <SectionTitle
        title="Needs review"
        action={{
          label: 'See all',
          accessibilityLabel: 'See all essays and late work',
          onPress: open(essays.data?.total === 0 && held.data?.total ? 'held' : 'essays'),
        }}
      />
      <QueryView query={leastReady}>
        {() => (
          <>
            {essays.data?.total === 0 && held.data?.total === 0 && (
              <RowList>
                <Row
                  icon="checkmark-done-outline"
                  tone="good"
                  title="Nothing to review."
                  detail="Essays to mark and late work will show here."
                />
              </RowList>
            )}
            {list('essays', essays, 'to mark')}
            {list('held', held, 'to decide')}
            <AcceptAll held={held.data?.entries ?? []} />
          </>
        )}
      </QueryView>
    </Stack>
  )
}
