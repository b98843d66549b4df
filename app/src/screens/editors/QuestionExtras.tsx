import { htmlToPlainText, joinFacts, t } from '@hybrid-school/core'
import { useState } from 'react'
import { useController, useFormContext } from 'react-hook-form'
import { RichInput, RichTextField } from '../../components/richText'
import { Inline, PickerField } from '../../components/ui'
import { newId } from '../../platform/ids'
import { problemAt } from '../../questions/editing/kind'
import { AddRow } from '../../questions/editing/rows'
import type { ItemValues, QuestionValues } from './formModel'

const NEW_PASSAGE = '+'
const EXCERPT_LENGTH = 40

interface QuestionExtrasProps {
  question: QuestionValues
  errors: object | undefined
  inTest: boolean
  onChange: (change: Partial<QuestionValues>) => void
}

/** What few questions have, and so is out of the way until it is asked for. */
export function QuestionExtras({ question, errors, inTest, onChange }: QuestionExtrasProps) {
  const { explanation = '', passageId } = question
  const [explaining, setExplaining] = useState(!!explanation)
  const { getValues } = useFormContext<ItemValues>()
  const { field, fieldState } = useController<ItemValues, 'passages'>({ name: 'passages' })
  const place = field.value.findIndex(({ id }) => id === passageId)
  const passage = field.value[place]

  function choose(chosen: string) {
    if (chosen !== NEW_PASSAGE) return onChange({ passageId: chosen || undefined })
    const id = newId()
    field.onChange([...field.value, { id, html: '' }])
    onChange({ passageId: id })
  }

  // From the latest values: the text editor can report long after it was drawn.
  const write = (html: string) =>
    field.onChange(
      getValues('passages').map((each) => (each.id === passageId ? { ...each, html } : each)),
    )

  return (
    <>
      {field.value.length > 0 && (
        <PickerField
          label={t('Shared passage')}
          options={[
            { value: '', label: t('None') },
            ...field.value.map(({ id, html }, at) => ({
              value: id,
              label: joinFacts(
                t('Passage {number}', { number: at + 1 }),
                htmlToPlainText(html).slice(0, EXCERPT_LENGTH),
              ),
            })),
            { value: NEW_PASSAGE, label: t('A new passage') },
          ]}
          value={passage?.id ?? ''}
          onChange={choose}
        />
      )}
      {passage && (
        <RichTextField
          key={passage.id}
          label={t('Passage {number}', { number: place + 1 })}
          value={passage.html}
          onChange={write}
          error={problemAt(fieldState.error, place, 'html')}
        />
      )}
      {explaining && (
        <RichInput
          multiline
          autoFocus={!explanation}
          label={t('Explanation')}
          hint={
            inTest
              ? t('Students read it when you release the answers.')
              : t('Students read it once they have answered.')
          }
          value={explanation}
          onChange={(explanation) => onChange({ explanation })}
          error={problemAt(errors, 'explanation')}
        />
      )}
      {(!explaining || field.value.length === 0) && (
        <Inline gap="xs">
          {!explaining && (
            <AddRow label={t('Add explanation')} onPress={() => setExplaining(true)} />
          )}
          {field.value.length === 0 && (
            <AddRow label={t('Add a shared passage')} onPress={() => choose(NEW_PASSAGE)} />
          )}
        </Inline>
      )}
    </>
  )
}
