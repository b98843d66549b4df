import { phrase, t, type ExportQuery, type ItemStatus, type ItemType } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useState } from 'react'
import { failureMessage } from '../../api/failure'
import { refreshLists, removeItem, type Item } from '../../api/items'
import { exportTest } from '../../api/questionFiles'
import { Banner, Row, RowList, Sheet, toast } from '../../components/ui'
import { saveFile } from '../../platform/saveFile'
import { useApi } from '../../stores/session'
import { useCopyItem } from '../library/useCopyItem'
import { ReleaseAnswersSheet } from './ReleaseAnswersSheet'
import { confirmRemoval } from './warnings'

const EXPORTS = [
  {
    icon: 'print-outline',
    title: phrase('Questions to print'),
    detail: phrase('A PDF with room for the answers.'),
    query: { format: 'pdf', part: 'questions' },
  },
  {
    icon: 'checkmark-done-outline',
    title: phrase('Key to print'),
    detail: phrase('A PDF of the right answers, for you.'),
    query: { format: 'pdf', part: 'key' },
  },
  {
    icon: 'download-outline',
    title: phrase('Export as Moodle XML'),
    detail: phrase('One file, with its keys and pictures.'),
    query: { format: 'moodle' },
  },
] as const

interface ItemMenuProps {
  type: ItemType
  item: Item
  unsaved: boolean
  /** Saves the form with this status. */
  onStatus: (status: ItemStatus) => void
  onRemoved: () => void
  onClose: () => void
}

export function ItemMenu({ type, item, unsaved, onStatus, onRemoved, onClose }: ItemMenuProps) {
  const api = useApi()
  const queries = useQueryClient()
  const navigation = useNavigation()
  const [releasing, setReleasing] = useState(false)
  const copying = useCopyItem(type, item.id, onClose)
  const removing = useMutation({
    mutationFn: async () =>
      (await confirmRemoval(api, type, item)) ? removeItem(api, type, item.id) : undefined,
    onSuccess(removal) {
      if (!removal) return
      onRemoved()
      refreshLists(queries)
      navigation.goBack()
      toast(
        removal.status === 'deleted'
          ? t('Deleted.')
          : t('Archived, because it has reached students’ devices.'),
      )
    },
  })
  const exporting = useMutation({
    mutationFn: async (query: ExportQuery) => {
      const title = query.part === 'key' ? t('Key to {title}', { title: item.title }) : item.title
      return saveFile(await exportTest(api, { id: item.id, title }, query))
    },
    onSuccess: (isSaved) => isSaved && onClose(),
  })
  if (releasing) return <ReleaseAnswersSheet testId={item.id} onClose={onClose} />

  const { status } = item
  const released = 'answersReleasedAt' in item && item.answersReleasedAt !== null
  const error = copying.error ?? exporting.error ?? removing.error
  const onceSaved = (detail: string, onPress: () => void) =>
    unsaved
      ? { detail: t('Save your changes first.'), tone: 'neutral' as const }
      : { detail, onPress }

  return (
    <Sheet title={item.title} onClose={onClose}>
      {error && <Banner tone="bad" message={failureMessage(error)} />}
      {released && <Banner tone="good" message={t('The answers are released.')} />}
      <RowList>
        {type === 'test' && status === 'published' && (
          <Row
            icon="lock-closed-outline"
            title={t('Close test')}
            detail={t('Stop taking new attempts.')}
            onPress={() => onStatus('closed')}
          />
        )}
        {(status === 'closed' || status === 'archived') && !released && (
          <Row
            icon="lock-open-outline"
            title={status === 'closed' ? t('Reopen test') : t('Publish again')}
            detail={t('Its students can open it again.')}
            onPress={() => onStatus('published')}
          />
        )}
        {type === 'test' && status !== 'draft' && !released && (
          <Row
            icon="key-outline"
            title={t('Release answers')}
            {...onceSaved(t('Show students the right answers.'), () => setReleasing(true))}
          />
        )}
        <Row
          icon="copy-outline"
          title={t('Make a copy')}
          {...onceSaved(
            t('A private draft, without groups or dates.'),
            () => !copying.isPending && copying.mutate(),
          )}
        />
        {type === 'test' &&
          EXPORTS.map(({ icon, title, detail, query }) => (
            <Row
              key={icon}
              icon={icon}
              title={t(title)}
              {...onceSaved(t(detail), () => !exporting.isPending && exporting.mutate(query))}
            />
          ))}
        {status !== 'archived' && (
          <Row
            icon="trash-outline"
            tone="bad"
            title={type === 'test' ? t('Delete test') : t('Delete class')}
            onPress={() => !removing.isPending && removing.mutate()}
          />
        )}
      </RowList>
    </Sheet>
  )
}
