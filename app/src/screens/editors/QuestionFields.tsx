import { QuestionKind, t } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import type { FieldErrors } from 'react-hook-form'
import { topicNamesQuery } from '../../api/items'
import { RichInput } from '../../components/richText'
import { PickerField, TextField } from '../../components/ui'
import { editorOf } from '../../questions/editing/editorOf'
import { viewsOf } from '../../questions/registry'
import { useApi } from '../../stores/session'
import { SuggestingField } from './fields'
import { typedFor, type QuestionValues } from './formModel'
import { QuestionExtras } from './QuestionExtras'

interface QuestionProps {
  question: QuestionValues
  errors: FieldErrors<QuestionValues> | undefined
  /** A class's questions are practice: they have no points, and count toward no topic. */
  inTest: boolean
  locked: boolean
  onChange: (change: Partial<QuestionValues>) => void
  onDone?: () => void
}

export function QuestionFields({
  question,
  errors,
  inTest,
  locked,
  onChange,
  onDone,
}: QuestionProps) {
  const { Editor } = editorOf(question)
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
      <RichInput
        multiline
        autoFocus={!question.prompt}
        label={t('Question')}
        value={question.prompt}
        onChange={(prompt) => onChange({ prompt })}
        error={errors?.prompt?.message}
      />
      <Editor
        typed={typedFor(question.kind, question)}
        {...{ errors, inTest, locked, onChange, onDone }}
      />
      <QuestionExtras {...{ question, errors, inTest, onChange }} />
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
