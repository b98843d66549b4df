import { formatPercent, t } from '@hybrid-school/core'
import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react'
import {
  Button,
  Card,
  nextPageOf,
  RowList,
  SectionTitle,
  Stack,
  Text,
  type PagedQuery,
} from '../../components/ui'
import { describeUnnamed } from './words'

export function Section({
  children,
  ...heading
}: ComponentProps<typeof SectionTitle> & { children: ReactNode }) {
  return (
    <Stack role="region" aria-label={heading.title}>
      <SectionTitle {...heading} />
      {children}
    </Stack>
  )
}

/** A percentage at the end of a row, in red when it is under `threshold`. */
export function Score({ percent, threshold = 0 }: { percent: number; threshold?: number }) {
  return (
    <Text variant="button" color={percent < threshold ? 'bad' : 'text'}>
      {formatPercent(percent)}
    </Text>
  )
}

export function Remark({ children }: { children: string }) {
  return (
    <Card>
      <Text color="muted">{children}</Text>
    </Card>
  )
}

interface SomeStudentsProps {
  title: string
  count: number
  /** How many of them the list names. */
  named: number
  children: ReactNode
}

/** A list of the students whom a figure counts, which accounts for any that it may not name. */
export function SomeStudents({ title, count, named, children }: SomeStudentsProps) {
  return (
    <Section
      title={title}
      note={t('{count, plural, one {{count} student} other {{count} students}}', { count })}
    >
      {count === 0 && <Remark>{t('No students here at the moment.')}</Remark>}
      {children}
      {count > named && <Text variant="caption">{describeUnnamed(count - named)}</Text>}
    </Section>
  )
}

const STEP = 40

/** How many rows a list shows at first when it has a screen to itself. */
export const WHOLE_PAGE = 30

interface Growth {
  /** What a screen reader calls the button, which names the rows. */
  moreLabel: string
  first?: number
  /** The query that the items come from, if the server may have more. */
  pages?: PagedQuery
}

/** The first few items, and a button that shows more. */
export function useFirstFew<Item>(items: readonly Item[], { moreLabel, first = 6, pages }: Growth) {
  const [count, setCount] = useState(first)
  function showMore() {
    setCount(count + STEP)
    if (pages && count + STEP > items.length) void nextPageOf(pages)()
  }
  const more = (items.length > count || !!pages?.hasNextPage) && (
    <Button
      variant="link"
      label={t('Show more')}
      accessibilityLabel={moreLabel}
      iconAfter="chevron-down"
      onPress={showMore}
    />
  )
  return { shown: items.slice(0, count), more }
}

interface ShortListProps<Item> extends Growth {
  items: readonly Item[]
  children: (item: Item, place: number) => ReactElement
}

export function ShortList<Item>({ items, children, ...growth }: ShortListProps<Item>) {
  const { shown, more } = useFirstFew(items, growth)
  return (
    <RowList>
      {shown.map(children)}
      {more}
    </RowList>
  )
}
