import { ReviewKind } from '@hybrid-school/core'
import {
  EmptyNote,
  LongRowList,
  OfflineBanner,
  Page,
  QueryView,
  Segments,
  Stack,
  Text,
} from '../../components/ui'
import type { ScreenProps } from '../../navigation/types'
import { AcceptAll } from './AcceptAll'
import { useReviewList } from './hooks'
import { ReviewRow } from './ReviewRow'

const LISTS: Record<ReviewKind, { label: string; about: string; none: string }> = {
  essays: {
    label: 'Essays',
    about: 'Essays with no keywords wait here for your mark.',
    none: 'No essays to mark.',
  },
  held: {
    label: 'Late work',
    about: 'Late work is kept, and stays outside all figures until you accept it.',
    none: 'No late work is waiting.',
  },
  decided: {
    label: 'Decided',
    about:
      'Work that was synced late, set aside or sent from two devices. You can change your mind.',
    none: 'Nothing here yet.',
  },
}

const TABS = ReviewKind.options.map((value) => ({ value, label: LISTS[value].label }))

export function ReviewListScreen({ route, navigation }: ScreenProps<'ReviewList'>) {
  // A web address can hold anything.
  const kind = ReviewKind.catch('essays').parse(route.params.kind)
  const list = useReviewList(kind)
  const { about, none } = LISTS[kind]
  return (
    <Page title="Needs review" back narrow scroll={false}>
      <Stack>
        <Segments
          label="Kind of work"
          options={TABS}
          value={kind}
          onChange={(kind) => navigation.setParams({ kind })}
        />
        <OfflineBanner />
      </Stack>
      <QueryView query={list}>
        {({ entries }) => (
          <LongRowList
            items={entries}
            keyOf={({ id }) => id}
            renderRow={(entry) => <ReviewRow entry={entry} />}
            pages={list}
            empty={
              <EmptyNote icon="checkmark-done-outline" tone="good" title={none} detail={about} />
            }
            header={
              entries.length > 0 && (
                <>
                  <Text color="muted">{about}</Text>
                  {kind === 'held' && <AcceptAll held={entries} />}
                </>
              )
            }
          />
        )}
      </QueryView>
    </Page>
  )
}
