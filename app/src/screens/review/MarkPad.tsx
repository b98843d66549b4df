import {
  MARKING_LIMITS,
  readScore,
  t,
  toggleComment,
  type EssayMark,
  type EssayToMark,
  type Question,
  type StockComment,
} from '@hybrid-school/core'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import {
  Badge,
  Button,
  Card,
  CheckRow,
  IconButton,
  Inline,
  Stack,
  Text,
  TextField,
  ScoreField,
  useWideLayout,
} from '../../components/ui'
import { essayKey } from '../../offline/markQueue'
import { CommentSheet } from './CommentSheet'
import { useKeys } from './hooks'
import {
  COMMENT_KEYS,
  CONFIRM_KEY,
  FULL_MARKS_KEY,
  MOST_POINTS_BY_KEY,
  scoreOfKey,
  scoreSteps,
} from './markingModel'
import { showScore } from './reviewModel'

interface MarkPadProps {
  itemId: string
  number: number
  question: Question
  essay: EssayToMark
  stock: StockComment[]
  /** All the answers to the question. */
  essays: EssayToMark[]
  isPractice: boolean
  note: string
  hasDraft: boolean
  onNote(text: string): void
  /** `movesOn`: the answer has its score, so the next one that needs one opens. */
  onGive(change: Partial<EssayMark>, movesOn: boolean): void
}

function Scores({ number, question: { points }, essay, onGive }: MarkPadProps) {
  const wide = useWideLayout()
  const [typed, setTyped] = useState<{ on: string; text: string; tried?: boolean }>()
  const own = typed?.on === essayKey(essay) ? typed : undefined
  const { mark, automaticScore } = essay
  const suggested = mark.score === null ? automaticScore : null

  function give(score: number) {
    setTyped(undefined)
    onGive({ score }, true)
  }
  function giveTyped() {
    const score = readScore(own?.text ?? '', points)
    if (score !== undefined) give(score)
    else setTyped({ on: essayKey(essay), text: own?.text ?? '', tried: true })
  }
  const keyed = [...'0123456789', FULL_MARKS_KEY].flatMap((key) => {
    const score = scoreOfKey(key, points)
    return score === undefined ? [] : [[key, () => give(score)] as const]
  })
  useKeys({
    ...Object.fromEntries(keyed),
    ...(suggested !== null && { [CONFIRM_KEY]: () => give(suggested) }),
  })

  return (
    <Card>
      <Inline role="group" aria-label={t('Score')}>
        {scoreSteps(points).map((score) => (
          <Button
            key={score}
            compact
            variant={score === mark.score ? 'primary' : 'secondary'}
            label={showScore(score)}
            accessibilityLabel={t('Give {score}', { score })}
            onPress={() => give(score)}
          />
        ))}
      </Inline>
      {suggested !== null && (
        <Button
          compact
          variant="secondary"
          label={t('Confirm {score}, from the keywords', { score: showScore(suggested) })}
          onPress={() => give(suggested)}
        />
      )}
      <ScoreField
        label={t(
          'Score for question {number}, out of {points, plural, one {# point} other {# points}}',
          { number, points },
        )}
        autoFocus={wide && points > MOST_POINTS_BY_KEY}
        // Enter gives the keys back to the shortcuts, where there are any for scores.
        submitBehavior={points > MOST_POINTS_BY_KEY ? 'submit' : 'blurAndSubmit'}
        value={own?.text ?? showScore(mark.score)}
        onChangeText={(text) => setTyped({ on: essayKey(essay), text })}
        onSubmitEditing={giveTyped}
        error={own?.tried ? t('Give a score from 0 to {points}.', { points }) : undefined}
        accessory={own && <Button compact variant="link" label={t('Save')} onPress={giveTyped} />}
      />
    </Card>
  )
}

/** The scores and comments that can be given to the open answer, each by one tap or key. */
export function MarkPad(props: MarkPadProps) {
  const { itemId, question, essay, stock, isPractice, note, hasDraft, onNote, onGive } = props
  const wide = useWideLayout()
  const [editing, setEditing] = useState<StockComment | 'new'>()
  const { mark } = essay

  function toggle(comment: StockComment) {
    const { score, commentIds } = toggleComment(mark, comment, stock)
    onGive({ score, commentIds }, comment.score !== null && commentIds.includes(comment.id))
  }
  useKeys(Object.fromEntries(stock.map((comment, at) => [COMMENT_KEYS[at], () => toggle(comment)])))

  return (
    <>
      {wide && !isPractice && (
        <Text variant="caption">
          {question.points > MOST_POINTS_BY_KEY
            ? t(
                'Keys: type a score, then Enter. Outside a box, a letter gives its comment, and ← and → move.',
              )
            : t(
                'Keys: a digit gives that score, = full marks, K the keywords’ score, and a letter its comment. ← and → move.',
              )}
        </Text>
      )}
      {!isPractice && <Scores {...props} />}
      <Card>
        {stock.map((comment, at) => (
          <Inline key={comment.id} style={styles.row}>
            {wide && !!COMMENT_KEYS[at] && <Badge label={COMMENT_KEYS[at].toUpperCase()} />}
            <Stack style={styles.grow}>
              <CheckRow
                label={comment.text}
                detail={
                  comment.score === null ? undefined : t('Scores {score}', { score: comment.score })
                }
                checked={mark.commentIds.includes(comment.id)}
                onChange={() => toggle(comment)}
              />
            </Stack>
            <IconButton
              plain
              icon="pencil-outline"
              label={t('Change “{text}”', { text: comment.text })}
              onPress={() => setEditing(comment)}
            />
          </Inline>
        ))}
        <Button
          compact
          variant="secondary"
          icon="add"
          label={t('Add a reusable comment')}
          onPress={() => setEditing('new')}
        />
        <TextField
          multiline
          label={t('Comment on this answer')}
          hint={t('The student reads comments at once, even before the answers are released.')}
          maxLength={MARKING_LIMITS.commentCharacters}
          value={note}
          onChangeText={onNote}
        />
        {hasDraft && <Button compact label={t('Send comment')} onPress={() => onGive({}, false)} />}
      </Card>
      {editing && (
        <CommentSheet
          {...{ itemId, question, isPractice }}
          comment={editing === 'new' ? undefined : editing}
          count={
            editing === 'new'
              ? 0
              : props.essays.filter(({ mark }) => mark.commentIds.includes(editing.id)).length
          }
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({ row: { flexWrap: 'nowrap' }, grow: { flex: 1 } })
