import { counted, type ItemStatus, type ItemType } from '@hybrid-school/core'
import type { IconName } from '../../components/ui'
import type { Tone } from '../../theme'

export const STATUS_LOOKS: Record<ItemStatus, { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'waiting' },
  published: { label: 'Published', tone: 'good' },
  closed: { label: 'Closed', tone: 'neutral' },
  archived: { label: 'Archived', tone: 'neutral' },
}

export const TYPE_LOOKS: Record<
  ItemType,
  { name: string; plural: string; part: string; icon: IconName }
> = {
  class: { name: 'Class', plural: 'classes', part: 'block', icon: 'book-outline' },
  test: { name: 'Test', plural: 'tests', part: 'question', icon: 'clipboard-outline' },
}

export const countParts = (type: ItemType, count: number) => counted(count, TYPE_LOOKS[type].part)
