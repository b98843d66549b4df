import { readScore, t, type Question, type StockComment } from '@hybrid-school/core'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useState } from 'react'
import { failureMessage, problemWith } from '../../api/failure'
import { addStockComment, changeStockComment, deleteStockComment } from '../../api/marking'
import { Banner, Button, confirm, Sheet, Text, TextField } from '../../components/ui'
import { useApi } from '../../stores/session'
import { useMarkQueue } from './hooks'
import { showScore } from './reviewModel'

interface CommentSheetProps {
  itemId: string
  question: Question
  isPractice: boolean
  /** Left out, a new one is written. */
  comment?: StockComment
  /** How many answers on the sheet have it. */
  count: number
  onClose(): void
}

export function CommentSheet({
  itemId,
  question,
  isPractice,
  comment,
  count,
  onClose,
}: CommentSheetProps) {
  const api = useApi()
  const queries = useQueryClient()
  const { queue } = useMarkQueue()
  const [text, setText] = useState(comment?.text ?? '')
  const [typedScore, setTypedScore] = useState(showScore(comment?.score ?? null))
  const [tried, setTried] = useState(false)
  const { id: questionId, points } = question
  const score = typedScore.trim() === '' ? null : readScore(typedScore, points)

  const saving = useMutation({
    // Marks that are still on the device go first, so that the change reaches them too.
    mutationFn: (request: () => Promise<unknown>) => queue.send().then(request),
    onSuccess: () => queries.invalidateQueries().then(onClose),
  })

  function save() {
    setTried(true)
    if (score === undefined || text.trim() === '') return
    saving.mutate(() =>
      comment
        ? changeStockComment(api, comment.id, { text, score })
        : addStockComment(api, { itemId, questionId, text, score }),
    )
  }

  async function remove({ id }: StockComment) {
    const sure = await confirm({
      title: t('Delete this comment?'),
      message: t(
        '{count, plural, one {# answer here loses it, and keeps its score.} other {# answers here lose it, and keep their scores.}}',
        { count },
      ),
      confirmLabel: t('Delete'),
      destructive: true,
    })
    if (sure) saving.mutate(() => deleteStockComment(api, id))
  }

  const footer = (
    <>
      {comment && (
        <Button variant="danger" label={t('Delete')} onPress={() => void remove(comment)} />
      )}
      <Button grow label={t('Save comment')} busy={saving.isPending} onPress={save} />
    </>
  )
  return (
    <Sheet title={t('Reusable comment')} onClose={onClose} footer={footer}>
      {!!saving.error && (
        <Banner
          tone="bad"
          message={t('Not saved. {reason}', { reason: failureMessage(saving.error) })}
        />
      )}
      <TextField
        multiline
        autoFocus
        label={t('Comment')}
        value={text}
        onChangeText={setText}
        error={tried && text.trim() === '' ? t('Fill this in.') : problemWith(saving.error, 'text')}
      />
      {!isPractice && (
        <TextField
          label={t('Its score (optional)')}
          inputMode="decimal"
          value={typedScore}
          onChangeText={setTypedScore}
          error={
            tried && score === undefined
              ? t('Give a score from 0 to {points}.', { points })
              : undefined
          }
        />
      )}
      {count > 0 && (
        <Text color="muted">
          {t(
            '{count, plural, one {# answer here has this comment, and changes with it.} other {# answers here have this comment, and change with it.}} A score that was changed by hand stays.',
            { count },
          )}
        </Text>
      )}
    </Sheet>
  )
}
