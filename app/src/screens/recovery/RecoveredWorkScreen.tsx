import { formatPercent, joinFacts, t, type RecoveredWork } from '@hybrid-school/core'
import { useInfiniteQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { recoveredWorkQuery } from '../../api/recovery'
import {
  Banner,
  Card,
  EmptyNote,
  LongRowList,
  Page,
  QueryView,
  Row,
  Sheet,
  Text,
} from '../../components/ui'
import { dateWords } from '../../offline/timeWords'
import { useApi } from '../../stores/session'

function standingOf({ itemType, finishedAt, percent }: RecoveredWork) {
  const figure = percent !== null && formatPercent(percent)
  if (itemType === 'class') return figure ? t('{percent} done', { percent: figure }) : t('Class')
  if (!finishedAt) return t('Not handed in')
  return joinFacts(
    t('Handed in {when}', { when: dateWords(finishedAt, 'dayAndTime') }),
    figure && t('Was marked {percent}', { percent: figure }),
  )
}

function AnswersSheet({ work, onClose }: { work: RecoveredWork; onClose: () => void }) {
  return (
    <Sheet title={work.studentName} onClose={onClose}>
      <Text color="muted">{joinFacts(work.title, standingOf(work))}</Text>
      {!work.signed && (
        <Banner
          message={t(
            'Some of this reached the server only after the restore. Its time is the device’s.',
          )}
        />
      )}
      {work.answers.length === 0 && <Text>{t('No question was answered.')}</Text>}
      {work.answers.map(({ prompt, answer }, place) => (
        <Card key={place}>
          <Text variant="strong">{prompt ?? t('The device no longer has this question.')}</Text>
          <Text selectable>{answer || t('Left blank')}</Text>
        </Card>
      ))}
    </Sheet>
  )
}

export function RecoveredWorkScreen() {
  const list = useInfiniteQuery({ ...recoveredWorkQuery(useApi()), staleTime: 0 })
  const [opened, setOpened] = useState<RecoveredWork>()
  const about = t(
    'When the server is restored from a backup, answers to anything newer than that backup are kept here. They count in no result.',
  )
  return (
    <Page title={t('Recovered work')} back narrow scroll={false}>
      <QueryView query={list}>
        {(works) => (
          <LongRowList
            items={works}
            keyOf={({ id }) => id}
            pages={list}
            header={works.length > 0 && <Text color="muted">{about}</Text>}
            empty={
              <EmptyNote icon="archive-outline" title={t('Nothing here yet.')} detail={about} />
            }
            renderRow={(work) => (
              <Row
                title={work.studentName}
                detail={joinFacts(work.title, standingOf(work))}
                onPress={() => setOpened(work)}
              />
            )}
          />
        )}
      </QueryView>
      {opened && <AnswersSheet work={opened} onClose={() => setOpened(undefined)} />}
    </Page>
  )
}
