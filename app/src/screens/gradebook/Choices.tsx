import { joinFacts, t, type Gradebook } from '@hybrid-school/core'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { ALL_TIME } from '../../api/analytics'
import type { GradebookChoice } from '../../api/gradebook'
import { Button, Inline, PickerField, Sheet, useWideLayout, type Choice } from '../../components/ui'
import { useTerms } from '../analytics/useTerms'

interface ChoicesProps {
  choice: GradebookChoice
  groups: Choice<string>[]
  gradebook: Gradebook | undefined
  onChange: (change: Partial<GradebookChoice>) => void
}

/** The group, term and subject: in a row on a laptop, and behind one button on a phone. */
export function Choices({ choice, groups, gradebook, onChange }: ChoicesProps) {
  const wide = useWideLayout()
  const [open, setOpen] = useState(false)
  const terms = [
    ...useTerms().map(({ id, name }) => ({ value: id, label: name })),
    { value: ALL_TIME, label: t('All time') },
  ]
  const usualTerm = terms[0]!.value
  const { groupId, termId = usualTerm, subject = '' } = choice
  const subjects = [...new Set(['', ...(gradebook?.subjects ?? []), subject])].map((value) => ({
    value,
    label: value || t('All subjects'),
  }))

  const look = { hideLabel: wide, style: wide && styles.picker }
  const pickers = (
    <>
      <PickerField
        {...look}
        label={t('Group')}
        options={groups}
        value={groupId}
        onChange={(groupId) => onChange({ groupId })}
      />
      <PickerField
        {...look}
        label={t('Term')}
        options={terms}
        value={termId}
        onChange={(value) => onChange({ termId: value === usualTerm ? undefined : value })}
      />
      <PickerField
        {...look}
        label={t('Subject')}
        options={subjects}
        value={subject}
        onChange={(value) => onChange({ subject: value || undefined })}
      />
    </>
  )
  if (wide) return <Inline>{pickers}</Inline>

  const labelOf = (options: Choice<string>[], chosen: string) =>
    options.find(({ value }) => value === chosen)?.label
  const chosen = joinFacts(
    labelOf(groups, groupId),
    labelOf(terms, termId),
    labelOf(subjects, subject),
  )
  const close = () => setOpen(false)
  return (
    <>
      <Button
        compact
        variant="secondary"
        iconAfter="chevron-down"
        label={chosen}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={t('Group, term and subject')}
        onClose={close}
        footer={<Button grow label={t('Done')} onPress={close} />}
      >
        {pickers}
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({ picker: { flex: 1 } })
