import {
  Children,
  Fragment,
  isValidElement,
  memo,
  useDeferredValue,
  type ReactElement,
  type ReactNode,
} from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { colors, radius, space, type Tone } from '../../theme'
import { Card } from './Card'
import { LONG_LIST } from './longList'
import { nextPageOf, type PagedQuery } from './nextPage'

const Divider = () => <View style={styles.divider} />

/** Rows in one white card. */
export function RowList({ children, tone }: { children: ReactNode; tone?: Tone }) {
  const rows = Children.toArray(children).filter(isValidElement)
  if (rows.length === 0) return null
  return (
    <Card tone={tone} style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  )
}

interface LongRowListProps<Item> {
  items: readonly Item[]
  keyOf: (item: Item) => string
  renderRow: (item: Item) => ReactElement
  header?: ReactNode
  footer?: ReactNode
  empty?: ReactElement
  /** Asked for its next page as the end comes near. */
  pages?: PagedQuery
}

/** Draws only the rows in view. It scrolls by itself: give its Page or Sheet `scroll={false}`. */
export function LongRowList<Item>({
  items,
  keyOf,
  header,
  footer,
  ...props
}: LongRowListProps<Item>) {
  // A screen makes this anew whenever a page arrives. Deferred, redrawing the rows holds up no scroll.
  const renderRow = useDeferredValue(props.renderRow)
  return (
    <FlatList
      {...LONG_LIST}
      data={items}
      keyExtractor={keyOf}
      initialNumToRender={16}
      maxToRenderPerBatch={4}
      onEndReached={props.pages && nextPageOf(props.pages)}
      ListEmptyComponent={props.empty}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      renderItem={({ item, index }) => (
        <Slice
          item={item}
          renderRow={renderRow}
          first={index === 0}
          last={index === items.length - 1}
        />
      )}
    />
  )
}

interface SliceProps<Item> extends Pick<LongRowListProps<Item>, 'renderRow'> {
  item: Item
  first: boolean
  last: boolean
}

function PlainSlice<Item>({ item, renderRow, first, last }: SliceProps<Item>) {
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      {!first && <Divider />}
      {renderRow(item)}
    </View>
  )
}

/** The list asks for every row again at each step of a scroll. */
const Slice = memo(PlainSlice) as typeof PlainSlice

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs, gap: 0 },
  divider: { height: 1, backgroundColor: colors.divider },
  header: { gap: space.md, paddingBottom: space.md },
  footer: { gap: space.md, paddingVertical: space.md },
  slice: {
    paddingHorizontal: space.lg,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
})
