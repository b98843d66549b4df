import { startsOffline, t, type HomeItem } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { shallow } from 'zustand/shallow'
import { ProgressBar, Row, type IconName } from '../../components/ui'
import { useRowDownload } from '../downloads/DownloadControl'
import type { HomeEntry } from './homeModel'

type Named = Pick<HomeItem, 'itemType' | 'itemId'>

export const ITEM_ICONS = { class: 'play-outline', test: 'create-outline' } as const

export function useOpenItem() {
  const navigation = useNavigation()
  return ({ itemType, itemId }: Named) =>
    itemType === 'class'
      ? navigation.navigate('ClassPlayer', { classId: itemId })
      : navigation.navigate('TestRunner', { testId: itemId })
}

export const canDownload = ({ item, finished, closed }: HomeEntry) =>
  !finished && !closed && startsOffline(item)

function iconOf({ item, finished }: HomeEntry): IconName {
  if (finished) return 'checkmark'
  return item.reason === 'remedial' ? 'bulb-outline' : ITEM_ICONS[item.itemType]
}

function PlainItemRow({ entry }: { entry: HomeEntry }) {
  const open = useOpenItem()
  const { item, finished, late, percent } = entry
  const download = useRowDownload(item)
  return (
    <Row
      title={item.title}
      detail={entry.detail}
      detailColor={late ? 'bad' : undefined}
      icon={iconOf(entry)}
      tone={late ? 'bad' : finished ? 'good' : 'accent'}
      onPress={() => open(item)}
      {...(canDownload(entry) && download)}
      eyebrow={item.subject}
    >
      {percent !== undefined && <ProgressBar percent={percent} label={t('Progress')} />}
    </Row>
  )
}

/** Entries are made anew at each tick of the clock and each save, also behind an open class or test. */
export const ItemRow = memo(PlainItemRow, (before, now) => shallow(before.entry, now.entry))
