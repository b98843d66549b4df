import { zodResolver } from '@hookform/resolvers/zod'
import {
  optionLetter,
  QUICK_OPTIONS,
  suitsQuickQuestion,
  t,
  TypedQuickQuestion,
  type Class,
} from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { Controller, useForm, useWatch } from 'react-hook-form'
import { itemQuery } from '../../../api/items'
import { promptInWords } from '../../../components/question'
import {
  Button,
  PickerField,
  QueryView,
  Row,
  RowList,
  SectionTitle,
  Sheet,
  TextField,
} from '../../../components/ui'
import { useApi } from '../../../stores/session'

interface AskSheetProps {
  /** What was typed is kept while it is closed. */
  visible: boolean
  classId: string | null
  disabled: boolean
  onAsk(question: string | TypedQuickQuestion): void
  onClose(): void
}

const BLANK = { prompt: '', options: ['', ''], correct: -1, topic: '' }

export function AskSheet({ visible, classId, disabled, onAsk, onClose }: AskSheetProps) {
  const { control, handleSubmit, setValue, reset } = useForm({
    resolver: zodResolver(TypedQuickQuestion),
    defaultValues: BLANK,
  })
  const options = useWatch({ control, name: 'options' })
  const optionName = (at: number) => t('Option {letter}', { letter: optionLetter(at) })
  const askTyped = handleSubmit((question) => {
    onAsk(question)
    reset({ ...BLANK, topic: question.topic })
  })

  const textField = (
    name: 'prompt' | 'topic' | `options.${number}`,
    label: string,
    hint?: string,
  ) => (
    <Controller
      key={name}
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          label={label}
          hint={hint}
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
        />
      )}
    />
  )
  return (
    <Sheet
      visible={visible}
      title={t('Ask a quick question')}
      onClose={onClose}
      footer={<Button grow label={t('Ask the class')} disabled={disabled} onPress={askTyped} />}
    >
      {classId && !disabled && <ClassQuestions classId={classId} onAsk={onAsk} />}
      {textField('prompt', t('Question'))}
      {options.map((_, at) => textField(`options.${at}`, optionName(at)))}
      {options.length < QUICK_OPTIONS.most && (
        <Button
          variant="link"
          label={t('Add an option')}
          onPress={() => setValue('options', [...options, ''])}
        />
      )}
      {options.length > QUICK_OPTIONS.least && (
        <Button
          variant="link"
          label={t('Remove the last option')}
          onPress={() => setValue('options', options.slice(0, -1))}
        />
      )}
      <Controller
        control={control}
        name="correct"
        render={({ field, fieldState }) => (
          <PickerField
            label={t('Right answer')}
            options={[
              { value: '-1', label: t('Choose an option') },
              ...options.map((_, at) => ({ value: String(at), label: optionName(at) })),
            ]}
            value={String(field.value)}
            onChange={(value) => field.onChange(Number(value))}
            error={fieldState.error?.message}
          />
        )}
      />
      {textField('topic', t('Topic'), t('Optional. Answers count as practice on it.'))}
    </Sheet>
  )
}

function ClassQuestions({ classId, onAsk }: { classId: string; onAsk(id: string): void }) {
  const query = useQuery(itemQuery(useApi(), 'class', classId))
  return (
    <QueryView query={query}>
      {(item) => {
        const questions = (item as Class).questions.filter(suitsQuickQuestion)
        if (questions.length === 0) return null
        return (
          <>
            <SectionTitle title={t('From “{title}”', { title: item.title })} />
            <RowList>
              {questions.map((question) => (
                <Row
                  key={question.id}
                  title={promptInWords(question)}
                  onPress={() => onAsk(question.id)}
                />
              ))}
            </RowList>
            <SectionTitle title={t('Or type one')} />
          </>
        )
      }}
    </QueryView>
  )
}
