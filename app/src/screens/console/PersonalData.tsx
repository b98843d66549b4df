import { t, type User } from '@hybrid-school/core'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useState } from 'react'
import { erasePerson, exportPerson } from '../../api/personalData'
import {
  Button,
  Card,
  Inline,
  SectionTitle,
  Sheet,
  Text,
  TextField,
  toast,
} from '../../components/ui'
import { saveFile } from '../../platform/saveFile'
import { useApi } from '../../stores/session'
import { Refusal } from './parts'

interface PersonalDataProps {
  user: User
  onErased: () => void
}

export function PersonalData({ user, onErased }: PersonalDataProps) {
  const api = useApi()
  const [erasing, setErasing] = useState(false)
  const exporting = useMutation({
    mutationFn: async () => saveFile(await exportPerson(api, user.id)),
    onSuccess: (saved) => saved && toast(t('Their data is saved as personal-data.json.')),
  })
  return (
    <>
      <SectionTitle title={t('Their data')} />
      <Card>
        <Text color="muted">{t('Save a copy of all that is held about them, or erase it.')}</Text>
        <Refusal error={exporting.error} />
        <Inline>
          <Button
            grow
            compact
            variant="secondary"
            label={t('Export data')}
            busy={exporting.isPending}
            onPress={() => exporting.mutate()}
          />
          <Button
            grow
            compact
            variant="danger"
            label={t('Erase person')}
            onPress={() => setErasing(true)}
          />
        </Inline>
      </Card>
      {erasing && <EraseSheet user={user} onErased={onErased} onClose={() => setErasing(false)} />}
    </>
  )
}

function EraseSheet({ user, onErased, onClose }: PersonalDataProps & { onClose: () => void }) {
  const api = useApi()
  const queries = useQueryClient()
  const [typed, setTyped] = useState('')
  const erasing = useMutation({
    mutationFn: () => erasePerson(api, user.id, typed),
    onSuccess() {
      onClose()
      onErased()
      toast(t('Erased.'))
      // Any saved reply on this device may name them.
      void queries.resetQueries()
    },
  })
  return (
    <Sheet
      title={t('Erase {name}?', { name: user.displayName })}
      onClose={onClose}
      footer={
        <Button
          grow
          variant="danger"
          label={t('Erase for good')}
          disabled={!typed.trim()}
          busy={erasing.isPending}
          onPress={() => erasing.mutate()}
        />
      }
    >
      <Text>
        {user.role === 'student'
          ? t(
              'Their name, address, answers, chat and the reports that name them are erased. So is all that their devices hold, even work that was not sent. Their marks stay in past totals, with no name.',
            )
          : t(
              'Their name, address, chat, reports and unused uploads are erased, and all that their devices hold. Their classes and tests stay with the school: hand those over first.',
            )}
      </Text>
      <Text variant="strong">{t('This cannot be undone, even from a backup.')}</Text>
      <TextField
        label={t('Type their name to confirm')}
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
      />
      <Refusal error={erasing.error} />
    </Sheet>
  )
}
