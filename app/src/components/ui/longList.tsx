import { memo, type ReactElement } from 'react'
import {
  Platform,
  View,
  type CellRendererProps,
  type FlatListProps,
  type LayoutChangeEvent,
} from 'react-native'
import { shallow } from 'zustand/shallow'

type CellProps = CellRendererProps<unknown>

/** A cell holds its row, and then a separator, which no list here has. */
const rowIn = ({ children }: CellProps) => (children as [ReactElement])[0]

/** A browser's list renders every cell again whenever one comes or goes. A phone's does not. */
const Cell = memo(
  function Cell({ style, onLayout, onFocusCapture, children }: CellProps) {
    // Under another screen, a row measures nothing. Remembered, that would upset the list's search
    // for the rows in view, and it could stop drawing new ones.
    const measure = (event: LayoutChangeEvent) => {
      if (event.nativeEvent.layout.width > 0) onLayout?.(event)
    }
    return <View onLayout={measure} {...{ style, onFocusCapture, children }} />
  },
  (before, now) =>
    rowIn(before).type === rowIn(now).type && shallow(rowIn(before).props, rowIn(now).props),
)

/** What every `FlatList` here is given, so that it scrolls smoothly on a slow device. */
export const LONG_LIST = {
  windowSize: Platform.select({ web: 4, default: 5 }),
  // In screens. Unset, the next page is not asked for until 2 pixels from the end.
  onEndReachedThreshold: 2,
  CellRendererComponent: Platform.select({ web: Cell }),
  keyboardShouldPersistTaps: 'handled',
  style: Platform.select<object>({ web: { willChange: 'scroll-position' } }),
  // As a flex column, the rows are slower to lay out whenever one comes or goes.
  contentContainerStyle: Platform.select<object>({ web: { display: 'block' } }),
} satisfies Partial<FlatListProps<unknown>>
