import { t, type ItemSummary } from '@hybrid-school/core'
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { useState } from 'react'
import { failureMessage } from '../../api/failure'
import { changeItem, giveAgain, taughtGroupsQuery } from '../../api/items'
import { DateTimeField } from '../../components/DateTimeField'
import { TeacherChoice } from '../../components/TeacherChoice'
import { Banner, Button, PickerField, Row, RowList, Sheet, Text, toast } from '../../components/ui'
import { UNFINISHED_DATE } from '../../platform/DateTimeInput.types'
import { useAccount, useApi } from '../../stores/session'
import { useOpenResults } from '../analytics/useOpenResults'
import { confirmSave } from '../editors/warnings'
import { useCopyItem } from '../library/useCopyItem'

type Step = 'again' | 'date' | 'owner'

interface GivenItemSheetProps {
  item: ItemSummary
  groupId: string
  onClose: () => void
}

/** What any teacher of a group may do with an item that the group was given. */
export function GivenItemSheet({ item, groupId, onClose }: GivenItemSheetProps) {
  const openResults = useOpenResults()
  const { user, membership } = useAccount()
  const [step, setStep] = useState<Step>()
  const copying = useCopyItem(item.itemType, item.id, onClose)
  if (step) return <StepSheet item={item} groupId={groupId} step={step} onClose={onClose} />

  function showResults() {
    onClose()
    openResults(item.itemType, item.id, { groupId })
  }
  return (
    <Sheet title={item.title} onClose={onClose}>
      {copying.error && <Banner tone="bad" message={failureMessage(copying.error)} />}
      <RowList>
        <Row icon="bar-chart-outline" title={t('Results')} onPress={showResults} />
        <Row
          icon="repeat-outline"
          title={t('Give again')}
          detail={t('As a copy, with a new date')}
          onPress={() => setStep('again')}
        />
        <Row
          icon="calendar-outline"
          title={t('Move the due date')}
          onPress={() => setStep('date')}
        />
        <Row
          icon="copy-outline"
          title={t('Copy to change')}
          onPress={() => copying.isPending || copying.mutate()}
        />
        {(item.ownerId === user.id || membership.role === 'admin') && (
          <Row
            icon="swap-horizontal-outline"
            title={t('Hand over')}
            onPress={() => setStep('owner')}
          />
        )}
      </RowList>
    </Sheet>
  )
}

function StepSheet({ item, groupId, step, onClose }: GivenItemSheetProps & { step: Step }) {
  const api = useApi()
  const queries = useQueryClient()
  const groups = useQuery(taughtGroupsQuery(api)).data ?? []
  const [toGroupId, setToGroupId] = useState('')
  const [dueAt, setDueAt] = useState(step === 'date' ? item.dueAt : null)
  const [ownerId, setOwnerId] = useState<string>()
  const { id: itemId, itemType } = item
  const dated = dueAt !== UNFINISHED_DATE
  const { label, ready, save, saved } = {
    again: {
      label: t('Give again'),
      ready: dated && !!toGroupId,
      save: () => giveAgain(api, toGroupId, { itemId, dueAt }),
      saved: t('The copy is published.'),
    },
    date: {
      label: t('Save'),
      ready: dated,
      save: () => changeItem(api, itemType, itemId, { dueAt }),
      saved: t('Saved.'),
    },
    owner: {
      label: t('Hand over'),
      ready: !!ownerId,
      save: () => changeItem(api, itemType, itemId, { ownerId }),
      saved: t('Handed over.'),
    },
  }[step]
  const saving = useMutation({
    async mutationFn() {
      if (step === 'date' && !(await confirmSave(api, itemType, item, { dueAt }))) return false
      await save()
      return true
    },
    onSuccess(isSaved) {
      if (!isSaved) return
      onClose()
      toast(saved)
      void queries.invalidateQueries()
    },
  })
  const elsewhere = item.groupIds.filter((id) => id !== groupId).length
  return (
    <Sheet
      title={item.title}
      onClose={onClose}
      footer={
        <Button
          grow
          label={label}
          disabled={!ready}
          busy={saving.isPending}
          onPress={() => saving.mutate()}
        />
      }
    >
      {saving.error && <Banner tone="bad" message={failureMessage(saving.error)} />}
      {step === 'again' && (
        <PickerField
          label={t('Give to')}
          options={[
            { value: '', label: t('Choose…') },
            ...groups.map(({ id, label }) => ({ value: id, label })),
          ]}
          value={toGroupId}
          onChange={setToGroupId}
        />
      )}
      {step === 'owner' ? (
        <>
          <Text color="muted">{t('Its new owner edits it, and gets its marking.')}</Text>
          <TeacherChoice exceptId={item.ownerId} value={ownerId} onChange={setOwnerId} />
        </>
      ) : (
        <DateTimeField
          label={t('Due date')}
          clearLabel={t('Remove the due date')}
          value={dueAt}
          onChange={setDueAt}
          hint={
            step === 'date' && elsewhere > 0
              ? t(
                  '{count, plural, one {It moves for # other group too.} other {It moves for # other groups too.}}',
                  { count: elsewhere },
                )
              : undefined
          }
        />
      )}
    </Sheet>
  )
}
