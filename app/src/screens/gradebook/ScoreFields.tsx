import { readScore, t, type MarkSheet } from '@hybrid-school/core'
import { useRef } from 'react'
import { StyleSheet, type TextInput } from 'react-native'
import { Inline, ScoreField } from '../../components/ui'
import type { TypedScores } from './paperMarksModel'

interface ScoreFieldsProps {
  questions: MarkSheet['questions']
  typed: TypedScores
  /** A save was tried, so a blank is now a mistake too. */
  strict: boolean
  onChange: (typed: TypedScores) => void
  /** Enter was pressed in the last field. The caret is back in the first. */
  onFinish: () => void
}

/** One paper's scores. Enter goes from each to the next. */
export function ScoreFields({ questions, typed, strict, onChange, onFinish }: ScoreFieldsProps) {
  const inputs = useRef<(TextInput | null)[]>([])
  function goOn(at: number) {
    inputs.current[(at + 1) % questions.length]?.focus()
    if (at === questions.length - 1) onFinish()
  }
  return (
    <Inline style={styles.fields}>
      {questions.map(({ id, points }, at) => {
        const text = typed[id] ?? ''
        const wrong = (strict || text.trim() !== '') && readScore(text, points) === undefined
        return (
          <ScoreField
            key={id}
            ref={(input) => void (inputs.current[at] = input)}
            label={t(/* translators: a question, and its points */ 'Q{number} (max {points})', {
              number: at + 1,
              points,
            })}
            enterKeyHint="next"
            submitBehavior="submit"
            // react-native-web knows only this older name for it.
            blurOnSubmit={false}
            value={text}
            onChangeText={(score) => onChange({ ...typed, [id]: score })}
            onSubmitEditing={() => goOn(at)}
            error={wrong ? t('0 to {points}', { points }) : undefined}
            style={styles.field}
          />
        )
      })}
    </Inline>
  )
}

const styles = StyleSheet.create({ fields: { alignItems: 'flex-start' }, field: { width: 96 } })
