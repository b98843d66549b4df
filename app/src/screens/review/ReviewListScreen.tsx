import { phrase, ReviewKind, t, type Phrase } from '@hybrid-school/core'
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

const LISTS: Record<ReviewKind, { label: Phrase; about: Phrase; none: Phrase }> = {
  essays: {
    label: phrase('Essays'),
    about: phrase('Essays with no keywords, or with photos, wait here for your mark.'),
    none: phrase('No essays to mark.'),
  },
  held: {
    label: phrase('Late work'),
    about: phrase('Late work is kept, and stays outside all figures until you accept it.'),
    none: phrase('No late work is waiting.'),
  },
  decided: {
    label: phrase('Decided'),
    about: phrase(
      'Work that was synced late, set aside or sent from two devices. You can change your mind.',
    ),
    none: phrase('Nothing here yet.'),
  },
}

export function ReviewListScreen({ route, navigation }: ScreenProps<'ReviewList'>) {
  // A web address can hold anything.
  const kind = ReviewKind.catch('essays').parse(route.params.kind)
  const list = useReviewList(kind)
  const { about, none } = LISTS[kind]
  return (
    <Page title={t('Needs review')} back narrow scroll={false}>
      <Stack>
        <Segments
          label={t('Kind of work')}
          options={ReviewKind.options.map((value) => ({ value, label: t(LISTS[value].label) }))}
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
              <EmptyNote
                icon="checkmark-done-outline"
                tone="good"
                title={t(none)}
                detail={t(about)}
              />
            }
            header={
              entries.length > 0 && (
                <>
                  <Text color="muted">{t(about)}</Text>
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
