import { useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'

/** A view's width: 0 until it is laid out. */
export function useWidth() {
  const [width, setWidth] = useState(0)
  // A screen under another is laid out at no width, which is no reason to redraw it.
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setWidth((before) => Math.floor(layout.width) || before)
  return [width, onLayout] as const
}
