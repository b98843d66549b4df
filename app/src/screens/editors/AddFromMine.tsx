import {
  CONTENT_LIMITS,
  copyQuestions,
  t,
  type FoundQuestion,
  type ItemType,
} from '@hybrid-school/core'
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { Button, toast } from '../../components/ui'
import { newId } from '../../platform/ids'
import { toQuestionPart, type ItemValues } from './formModel'
import { QuestionPicker } from './QuestionPicker'

/** Adds copies of questions to the end of the form, with their passages. */
export function AddFromMine({ type }: { type: ItemType }) {
  const { field: parts } = useController<ItemValues, 'parts'>({ name: 'parts' })
  const { field: passages } = useController<ItemValues, 'passages'>({ name: 'passages' })
  const [picking, setPicking] = useState(false)

  function add(found: FoundQuestion[]) {
    const copies = copyQuestions(found, passages.value, newId)
    passages.onChange(copies.passages)
    parts.onChange([...parts.value, ...copies.questions.map(toQuestionPart)])
    setPicking(false)
    toast(
      t('{count, plural, one {# question} other {# questions}} added.', { count: found.length }),
    )
  }

  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="search-outline"
        label={t('Add from my questions')}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <QuestionPicker
          type={type}
          room={CONTENT_LIMITS.parts - parts.value.length}
          onAdd={add}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  )
}
