import {
  formatPercent,
  joinFacts,
  MAX_TERM_COMMENT,
  t,
  type GradebookColumn,
  type GradebookRow,
} from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { ALL_TIME } from '../../api/analytics'
import { failureMessage, isRefusal } from '../../api/failure'
import { saveTermComment, type GradebookChoice } from '../../api/gradebook'
import {
  Button,
  Card,
  confirm,
  Row,
  RowList,
  Sheet,
  Text,
  TextField,
  toast,
} from '../../components/ui'
import { dateWords } from '../../offline/timeWords'
import { useApi } from '../../stores/session'
import { useRefreshAnalytics } from '../analytics/useLive'
import { useOpenResults } from '../analytics/useOpenResults'
import { useTerms } from '../analytics/useTerms'
import { termPeriod } from '../analytics/viewParams'

interface SheetProps {
  choice: GradebookChoice
  onClose: () => void
}

export const PrivateNote = () => (
  <Text color="muted">
    {t(
      'A colleague has not shared this test. Its marks count in the averages, but it cannot be opened.',
    )}
  </Text>
)

export function ItemSheet({ item, choice, onClose }: SheetProps & { item: GradebookColumn }) {
  const navigation = useNavigation()
  const openResults = useOpenResults()
  const { itemId, itemType, dueAt, finished } = item
  const { groupId } = choice
  const currentTerm = useTerms()[0]
  const termId = choice.termId === ALL_TIME ? undefined : (choice.termId ?? currentTerm?.id)
  const closingFor = (go: () => void) => () => {
    onClose()
    go()
  }
  const facts = joinFacts(
    itemType === 'class'
      ? t('A class, which counts in no average. Finished by {count}', { count: finished })
      : t('Average of {count} marked: {percent}', {
          count: finished,
          percent: formatPercent(item.averagePercent),
        }),
    dueAt && t('due {when}', { when: dateWords(dueAt, 'dayAndTime') }),
  )
  return (
    <Sheet title={item.title} onClose={onClose}>
      <Text color="muted">{facts}</Text>
      {item.private ? (
        <PrivateNote />
      ) : (
        <RowList>
          <Row
            icon="bar-chart-outline"
            title={t('Results')}
            onPress={closingFor(() => openResults(itemType, itemId, { groupId, termId }))}
          />
          {itemType === 'test' && (
            <Row
              icon="create-outline"
              title={t('Enter paper marks')}
              detail={t('Type or paste them, question by question')}
              onPress={closingFor(() =>
                navigation.navigate('PaperMarks', { ...choice, testId: itemId }),
              )}
            />
          )}
        </RowList>
      )}
    </Sheet>
  )
}

export function StudentSheet({ student, choice, onClose }: SheetProps & { student: GradebookRow }) {
  const api = useApi()
  const navigation = useNavigation()
  const { studentId, comment = '' } = student
  const { termId, subject } = choice
  // `seen` is the comment as it stood when typing began: the gradebook is refreshed under the sheet.
  const [draft, setDraft] = useState<{ text: string; seen: string }>()
  const text = draft?.text ?? comment
  const unsaved = text.trim() !== comment
  const seen = draft && unsaved ? draft.seen : comment
  const overtaken = seen !== comment
  const refresh = useRefreshAnalytics()
  const saving = useMutation({
    mutationFn: (seen: string) => saveTermComment(api, choice, { studentId, text, seen }),
    onSuccess: refresh,
    onError: (error) => (isRefusal(error, 'conflict') ? refresh() : undefined),
  })

  /** Leaving by any of its buttons saves the comment first. */
  function leave(then?: () => void, replaced = seen) {
    const go = () => {
      onClose()
      then?.()
    }
    if (unsaved) saving.mutate(replaced, { onSuccess: go })
    else go()
  }

  async function close() {
    const discard = {
      title: t('Discard this comment?'),
      confirmLabel: t('Discard'),
      destructive: true,
    }
    if (!unsaved || (await confirm(discard))) onClose()
  }

  const saySaved = () => toast(t('Comment saved.'))
  const period = termId && termId !== ALL_TIME ? termPeriod(termId) : termId
  return (
    <Sheet
      title={student.displayName}
      onClose={() => void close()}
      footer={
        <Button
          grow
          label={t('Save comment')}
          disabled={!unsaved || overtaken}
          busy={saving.isPending}
          onPress={() => leave(saySaved)}
        />
      }
    >
      <TextField
        multiline
        label={t('Comment for the take-home page')}
        hint={t('{count} of {most} characters. It is for this group, term and subject.', {
          count: text.length,
          most: MAX_TERM_COMMENT,
        })}
        value={text}
        onChangeText={(text) => setDraft({ text, seen })}
        error={saving.error ? failureMessage(saving.error) : undefined}
      />
      {overtaken && (
        <Card tone="accent">
          <Text variant="label" color="accentText">
            {t('Saved meanwhile')}
          </Text>
          <Text selectable>{comment || t('The comment was removed.')}</Text>
          <Button
            variant="secondary"
            label={t('Replace it with my comment')}
            disabled={saving.isPending}
            onPress={() => leave(saySaved, comment)}
          />
        </Card>
      )}
      <RowList>
        <Row
          icon="document-text-outline"
          title={t('Take-home page')}
          onPress={() => leave(() => navigation.navigate('TakeHome', { ...choice, studentId }))}
        />
        <Row
          icon="bar-chart-outline"
          title={t('Results by topic')}
          onPress={() =>
            leave(() =>
              navigation.navigate('Insight', {
                scope: 'student',
                scopeId: studentId,
                subject,
                period,
              }),
            )
          }
        />
      </RowList>
    </Sheet>
  )
}
