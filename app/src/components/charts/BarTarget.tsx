import type { ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { Tappable } from '../ui'
import { describeBar, type Bar } from './chartStyle'

interface BarTargetProps {
  bar: Bar
  style: StyleProp<ViewStyle>
  children: ReactNode
}

/** A drawn bar is nothing to a screen reader or a keyboard, so each has one of these over it. */
export function BarTarget({ bar, ...view }: BarTargetProps) {
  return bar.onPress ? (
    <Tappable aria-label={describeBar(bar)} onPress={bar.onPress} {...view} />
  ) : (
    <View accessible role="img" aria-label={describeBar(bar)} {...view} />
  )
}
