import { Platform, type FlatListProps, type ViewStyle } from 'react-native'

const inBrowser = (css: object) => (Platform.OS === 'web' ? (css as ViewStyle) : undefined)

/** What every `FlatList` here is given, so that it scrolls smoothly on a slow device. */
export const LONG_LIST = {
  windowSize: 5,
  // In screens. Unset, the next page is not asked for until 2 pixels from the end.
  onEndReachedThreshold: 2,
  keyboardShouldPersistTaps: 'handled',
  style: inBrowser({ willChange: 'scroll-position' }),
  // As a flex column, the rows are slower to lay out whenever one comes or goes.
  contentContainerStyle: inBrowser({ display: 'block' }),
} satisfies Partial<FlatListProps<unknown>>
