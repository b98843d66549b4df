import { createContext, useContext } from 'react'
import { Platform } from 'react-native'
import type { ColorName, TextVariant } from '../../../theme'
import type { RichTextLook } from '../PlainText'

// eslint-disable-next-line lingui/no-unlocalized-strings -- the name of a font
export const CODE_FONT = Platform.OS === 'ios' ? 'Menlo' : 'monospace'

export interface Setting extends RichTextLook {
  variant: TextVariant
  color: ColorName
  /** The size of the text as the reader sees it, which formulae are drawn to. */
  size: number
  /** The width that a line is sure to have. What is wider scrolls by itself. */
  room: number
  /** How many formulae wait for their drawing. All is laid out again as they arrive. */
  unknown: number
}

export const SettingContext = createContext<Setting>(null!)

export const useSetting = () => useContext(SettingContext)
