import { t, type Home } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { Button, RowList, Stack } from '../../components/ui'
import { space } from '../../theme'
import type { HomeEntry } from './homeModel'
import { ItemRow } from './ItemRow'

interface DoneListProps {
  home: Home
  /** What Home calls finished, and what was finished on this device since. */
  latest: HomeEntry[]
}

export function DoneList({ home, latest }: DoneListProps) {
  const navigation = useNavigation()
  const [open, setOpen] = useState(false)
  const older = home.doneCount - home.done.length
  const count = latest.length + older
  return (
    <Stack role="region" aria-label={t('Done')} gap="xs">
      <Button
        variant="link"
        label={t('Done ({count})', { count })}
        accessibilityLabel={
          open ? t('Done ({count}), hide', { count }) : t('Done ({count}), show', { count })
        }
        iconAfter={open ? 'chevron-up' : 'chevron-down'}
        onPress={() => setOpen(!open)}
        style={styles.toggle}
      />
      <RowList>
        {open && latest.map((entry) => <ItemRow key={entry.item.itemId} entry={entry} />)}
      </RowList>
      {open && older > 0 && (
        <Button
          variant="link"
          label={t('Show older work')}
          onPress={() => navigation.navigate('FinishedWork')}
        />
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', marginVertical: -space.xs },
})
