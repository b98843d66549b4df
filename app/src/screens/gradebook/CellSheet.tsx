import {
  formatPercent,
  standingAttempt,
  t,
  type GradebookCell,
  type GradebookColumn,
  type GradebookRow,
  type StudentArrangements,
} from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { arrangementsQuery } from '../../api/arrangements'
import { useOnline } from '../../api/connectivity'
import { failureMessage } from '../../api/failure'
import {
  keepPaperMarks,
  removePaperMarks,
  setExcusal,
  type GradebookChoice,
} from '../../api/gradebook'
import {
  Banner,
  Button,
  confirm,
  QueryView,
  Row,
  RowList,
  Sheet,
  Stack,
  Text,
  toast,
} from '../../components/ui'
import { dateWords } from '../../offline/timeWords'
import { useApi } from '../../stores/session'
import { ArrangementsSheet } from '../arrangements/ArrangementsSheet'
import { useArranging } from '../arrangements/useArranging'
import { MarkHistorySheet } from '../history/MarkHistorySheet'
import { CELL_LOOKS, cellInWords } from './cellLooks'
import { PrivateNote } from './headingSheets'

interface CellSheetProps {
  student: GradebookRow
  item: GradebookColumn
  cell: GradebookCell
  choice: GradebookChoice
  onClose: () => void
}

/** A sheet that takes this one's place. */
type Next = { historyOf: string } | 'arrangements'

const EXCUSABLE: GradebookCell['status'][] = [
  'missed',
  'onPhone',
  'notYetDue',
  'setAside',
  'excused',
]

/** Runs a change, and closes the sheet once it is made. */
function useChange({ student, onClose }: CellSheetProps) {
  const change = useArranging((make: () => Promise<unknown>) => make())
  return {
    failure: change.error && <Banner tone="bad" message={failureMessage(change.error)} />,
    run(make: () => Promise<unknown>) {
      if (change.isPending) return
      change.mutate(make, {
        onSuccess() {
          onClose()
          toast(t('Saved for {name}.', { name: student.displayName }))
        },
      })
    },
  }
}

type Actions = CellSheetProps & { run: ReturnType<typeof useChange>['run'] }

export function CellSheet(props: CellSheetProps) {
  const { student, item, cell, onClose } = props
  const { studentId, displayName } = student
  const online = useOnline()
  const [next, setNext] = useState<Next>()
  const { run, failure } = useChange(props)
  const { why } = CELL_LOOKS[cell.status]

  if (next === 'arrangements') {
    return <ArrangementsSheet testId={item.itemId} {...{ studentId, displayName, onClose }} />
  }
  if (next)
    return <MarkHistorySheet attemptId={next.historyOf} onClose={() => setNext(undefined)} />

  function actions() {
    if (item.private) return <PrivateNote />
    if (!online)
      return (
        <Banner
          icon="cloud-offline-outline"
          message={t('Answers and changes need a connection.')}
        />
      )
    if (item.itemType === 'class') return <ClassActions {...props} run={run} />
    return <TestActions {...props} run={run} onNext={setNext} />
  }
  return (
    <Sheet title={displayName} onClose={onClose}>
      <Stack gap="xs">
        <Text variant="eyebrow">{item.title}</Text>
        <Text variant="section">{cellInWords(cell, item)}</Text>
        {why && <Text color="muted">{t(why)}</Text>}
        {!!cell.lastSyncAt && (
          <Text color="muted">
            {t('Last synced {when}.', { when: dateWords(cell.lastSyncAt, 'dayAndTime') })}
          </Text>
        )}
      </Stack>
      {failure}
      {actions()}
    </Sheet>
  )
}

function ExcuseRow({ student: { studentId }, item: { itemId }, cell, run }: Actions) {
  const api = useApi()
  const excused = cell.status !== 'excused'
  return (
    <Row
      icon="shield-checkmark-outline"
      title={excused ? t(/* translators: a verb: let off the work */ 'Excuse') : t('Stop excusing')}
      detail={t('The student is told')}
      onPress={() => run(() => setExcusal(api, { itemId, studentId, excused }))}
    />
  )
}

function ClassActions(props: Actions) {
  const { item, cell, choice, onClose } = props
  const navigation = useNavigation()
  function openResults() {
    onClose()
    navigation.navigate('ClassResults', { classId: item.itemId, groupId: choice.groupId })
  }
  return (
    <RowList>
      <Row icon="list-outline" title={t('Practice answers')} onPress={openResults} />
      {cell.status !== 'done' && cell.status !== 'notGiven' && <ExcuseRow {...props} />}
    </RowList>
  )
}

function TestActions({ onNext, ...props }: Actions & { onNext: (next: Next) => void }) {
  const { student, item, cell, choice, onClose, run } = props
  const { studentId, displayName: name } = student
  const api = useApi()
  const navigation = useNavigation()
  const query = useQuery(arrangementsQuery(api, item.itemId, studentId))

  function openAnswers(attemptId: string) {
    onClose()
    navigation.navigate('Review', { attemptId })
  }
  function enterMarks() {
    onClose()
    navigation.navigate('PaperMarks', { ...choice, testId: item.itemId, studentId })
  }
  async function remove(attemptId: string) {
    const sure = await confirm({
      title: t('Remove the paper marks of {name}?', { name }),
      message: t(
        'They leave all figures, and an earlier attempt counts in their place. The student is told.',
      ),
      confirmLabel: t('Remove marks'),
      destructive: true,
    })
    if (sure) run(() => removePaperMarks(api, attemptId))
  }

  function actions({ attempts }: StudentArrangements) {
    const standing = standingAttempt(attempts)
    // Not by the cell, which may be older than the attempts.
    const paper = standing?.onPaper ? standing : undefined
    const own = paper && attempts[attempts.indexOf(paper) - 1]
    const answered = paper && own ? own : standing
    return (
      <>
        {paper && cell.clash && (
          <>
            <Button
              label={t('Keep the paper marks')}
              onPress={() => run(() => keepPaperMarks(api, paper.id))}
            />
            {own && (
              <Button
                variant="secondary"
                label={
                  own.totalPercent === null
                    ? t('Use their own attempt')
                    : t('Use their own attempt: {percent}', {
                        percent: formatPercent(own.totalPercent),
                      })
                }
                onPress={() => void remove(paper.id)}
              />
            )}
          </>
        )}
        <RowList>
          {answered && (!paper || own || cell.clash) && (
            <Row
              icon="list-outline"
              title={t('Answers')}
              onPress={() => openAnswers(answered.id)}
            />
          )}
          {standing && (
            <Row
              icon="time-outline"
              title={t('History of this mark')}
              onPress={() => onNext({ historyOf: standing.id })}
            />
          )}
          <Row
            icon="create-outline"
            title={paper ? t('Change the paper marks') : t('Enter a mark')}
            onPress={enterMarks}
          />
          {cell.status !== 'notGiven' && (
            <Row
              icon="refresh-outline"
              title={standing ? t('Retake, reopen or more time') : t('Give an extension')}
              onPress={() => onNext('arrangements')}
            />
          )}
          {EXCUSABLE.includes(cell.status) && <ExcuseRow {...props} />}
          {paper && !cell.clash && (
            <Row
              icon="trash-outline"
              tone="bad"
              title={t('Remove the paper marks')}
              onPress={() => void remove(paper.id)}
            />
          )}
        </RowList>
      </>
    )
  }
  return <QueryView query={query}>{actions}</QueryView>
}
