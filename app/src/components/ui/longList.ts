import { Platform, type FlatListProps } from 'react-native'

/** What every `FlatList` here is given, so that it scrolls smoothly on a slow device. */
export const LONG_LIST = {
  windowSize: 5,
  // In screens. Unset, the next page is not asked for until 2 pixels from the end.
  onEndReachedThreshold: 2,
  keyboardShouldPersistTaps: 'handled',
  style: Platform.select<object>({ web: { willChange: 'scroll-position' } }),
  // As a flex column, the rows are slower to lay out whenever one comes or goes.
  contentContainerStyle: Platform.select<object>({ web: { display: 'block' } }),
} satisfies Partial<FlatListProps<unknown>>
