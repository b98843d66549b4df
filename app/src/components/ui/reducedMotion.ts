import { AccessibilityInfo } from 'react-native'
import { create } from 'zustand'

export const useReducedMotion = create(() => false)

/** One subscription serves every control. Returns the way to end it. */
export function watchReducedMotion() {
  const apply = (reduced: boolean) => useReducedMotion.setState(reduced, true)
  void AccessibilityInfo.isReduceMotionEnabled().then(apply)
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', apply)
  return () => subscription.remove()
}
