import { QuestionKind, t } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import type { FieldErrors } from 'react-hook-form'
import { topicNamesQuery } from '../../api/items'
import { PickerField, TextField } from '../../components/ui'
import { EDITING_PARTS } from '../../questions/editing'
import { viewsOf } from '../../questions/registry'
import { useApi } from '../../stores/session'
import { SuggestingField } from './fields'
import { typedFor, type QuestionValues } from './formModel'

interface QuestionProps {
  question: QuestionValues
  errors: FieldErrors<QuestionValues> | undefined
  /** A class's questions are practice: they have no points, and count toward no topic. */
  inTest: boolean
  locked: boolean
  onChange: (change: Partial<QuestionValues>) => void
}

export function QuestionFields({ question, errors, inTest, locked, onChange }: QuestionProps) {
  const views = viewsOf(question)
  const topics = useQuery(topicNamesQuery(useApi())).data
  return (
    <>
      {!locked && (
        <PickerField
          label={t('Kind')}
          options={QuestionKind.options.map((kind) => ({
            value: kind,
            label: t(viewsOf({ kind }).name),
          }))}
          value={question.kind}
          onChange={(kind) => onChange({ ...typedFor(kind, question), kind })}
        />
      )}
      <TextField
        multiline
        label={t('Question')}
        value={question.prompt}
        onChangeText={(prompt) => onChange({ prompt })}
        error={errors?.prompt?.message}
      />
      <views.Editor
        typed={typedFor(question.kind, question)}
        parts={EDITING_PARTS}
        {...{ errors, inTest, locked, onChange }}
      />
      {inTest && (
        <>
          <TextField
            label={t('Points')}
            inputMode="decimal"
            editable={!locked}
            value={question.points}
            onChangeText={(points) => onChange({ points })}
            error={errors?.points?.message}
          />
          <SuggestingField
            label={t('Topic')}
            hint={t('Difficulty is reported by topic, and remedial work is found by it.')}
            suggestions={topics}
            value={question.topic}
            onChangeText={(topic) => onChange({ topic })}
            error={errors?.topic?.message}
          />
        </>
      )}
    </>
  )
}
