import { useWindowDimensions } from 'react-native'
import { sizes, TEXT_SCALE } from '../../theme'

/** Below this width, in units of the user's text size, a badge goes under the title. */
const ROOM_FOR_TRAILING = 360
/** Below this, the icon gives its place to the words. */
const ROOM_FOR_ICON = 240

export function useRowRoom() {
  const { width, fontScale } = useWindowDimensions()
  const room = Math.min(width, sizes.column) / (fontScale * TEXT_SCALE)
  return { cramped: room < ROOM_FOR_TRAILING, fitsIcon: room >= ROOM_FOR_ICON }
}
