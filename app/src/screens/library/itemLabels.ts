import { phrase, t, type ItemStatus, type ItemType, type Phrase } from '@hybrid-school/core'
import type { IconName } from '../../components/ui'
import type { Tone } from '../../theme'

export const STATUS_LOOKS: Record<ItemStatus, { label: Phrase; tone: Tone }> = {
  draft: { label: phrase('Draft'), tone: 'waiting' },
  published: { label: phrase('Published'), tone: 'good' },
  closed: { label: phrase('Closed'), tone: 'neutral' },
  archived: { label: phrase('Archived'), tone: 'neutral' },
}

export const TYPE_LOOKS: Record<ItemType, { name: Phrase; icon: IconName }> = {
  class: { name: phrase('Class'), icon: 'book-outline' },
  test: { name: phrase('Test'), icon: 'clipboard-outline' },
}

export const countParts = (type: ItemType, count: number) =>
  type === 'test'
    ? t('{count, plural, one {# question} other {# questions}}', { count })
    : t('{count, plural, one {# part} other {# parts}}', { count })
