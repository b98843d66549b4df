import { t } from '@hybrid-school/core'
import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { Row, RowList, SectionTitle, Stack } from '../../components/ui'
import { useAccount } from '../../stores/session'
import { listKeptEdits } from '../editors/keptEdits'
import { openEditor } from '../library/useCopyItem'
import { LIST_WORDS } from './listWords'

/** The classes and tests whose typing is only on this device. */
export function UnsavedWork() {
  const navigation = useNavigation()
  const accountKey = useAccount().key
  const { data: unsaved = [] } = useQuery({
    queryKey: ['kept-edits'],
    queryFn: () => listKeptEdits(accountKey),
    subscribed: useIsFocused(),
    staleTime: 0,
    networkMode: 'always',
    meta: { persist: false },
  })
  if (unsaved.length === 0) return null
  return (
    <Stack role="region" aria-label={t('Not saved yet')}>
      <SectionTitle title={t('Not saved yet')} note={t('Only on this device')} />
      <RowList>
        {unsaved.map(({ type, itemId, title }) => (
          <Row
            key={itemId ?? type}
            icon="create-outline"
            tone="waiting"
            title={title.trim() || t('No title yet')}
            detail={t(itemId ? LIST_WORDS[type].changed : LIST_WORDS[type].fresh)}
            onPress={() => navigation.dispatch(openEditor(type, itemId))}
          />
        ))}
      </RowList>
    </Stack>
  )
}
