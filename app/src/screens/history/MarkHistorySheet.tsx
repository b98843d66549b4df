import { t } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { markHistoryQuery } from '../../api/history'
import { EmptyNote, QueryView, Row, RowList, Sheet } from '../../components/ui'
import { useApi } from '../../stores/session'
import { EntryRow } from './EntryRow'

interface OfAttempt {
  attemptId: string
}

export function MarkHistorySheet({ attemptId, onClose }: OfAttempt & { onClose: () => void }) {
  const query = useQuery(markHistoryQuery(useApi(), attemptId))
  return (
    <Sheet title={t('History of this mark')} onClose={onClose}>
      <QueryView query={query}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyNote
              icon="time-outline"
              title={t('No change is on record.')}
              detail={t('Marks, fixed keys and decisions on late work are listed here.')}
            />
          ) : (
            <RowList>
              {entries.map((entry) => (
                <EntryRow key={entry.id} entry={entry} />
              ))}
            </RowList>
          )
        }
      </QueryView>
    </Sheet>
  )
}

/** A row that opens the sheet. */
export function MarkHistoryRow({ attemptId }: OfAttempt) {
  const [open, setOpen] = useState(false)
  return (
    <>
      <Row icon="time-outline" title={t('History of this mark')} onPress={() => setOpen(true)} />
      {open && <MarkHistorySheet attemptId={attemptId} onClose={() => setOpen(false)} />}
    </>
  )
}
