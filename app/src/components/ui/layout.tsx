import { Children, createContext, useContext, type ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { sheetOf, space } from '../../theme'

interface Chrome {
  /** Staff on a laptop: a side rail, and room for two columns. */
  wide: boolean
  sampleData?: boolean
  /** The tab bar is below, and already clears the home bar. */
  aboveTabBar?: boolean
  /** Shown under the title of the page. */
  notice?: ReactNode
}

/** What the app around a page tells it. */
export const ChromeContext = createContext<Chrome>({ wide: false })

export const useWideLayout = () => useContext(ChromeContext).wide

type GapProps = ViewProps & { gap?: keyof typeof space }

export function Stack({ gap = 'md', style, ...rest }: GapProps) {
  return <View {...rest} style={[gaps[gap], style]} />
}

/** Side by side, wrapping when they do not fit. `spread` pushes them to the two ends. */
export function Inline({ gap = 'sm', spread, style, ...rest }: GapProps & { spread?: boolean }) {
  return <View {...rest} style={[styles.inline, gaps[gap], spread && styles.spread, style]} />
}

/** Each child is a column on a laptop; on a phone they follow one another. */
export function Columns({ children }: { children: ReactNode }) {
  const wide = useWideLayout()
  return (
    <Stack style={wide && styles.columns}>
      {Children.map(
        children,
        (child) => child && <Stack style={wide && styles.column}>{child}</Stack>,
      )}
    </Stack>
  )
}

const gaps = sheetOf(space, (gap) => ({ gap }))
const styles = StyleSheet.create({
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xl },
  column: { flex: 1 },
})
