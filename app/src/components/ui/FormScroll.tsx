import { useEffect, useImperativeHandle, useRef, type Ref } from 'react'
import {
  Keyboard,
  Platform,
  ScrollView,
  TextInput,
  type ScrollViewProps,
  type View,
} from 'react-native'
import { space } from '../../theme'

/** Leaves room for the hint or the error under a field. */
const MARGIN = space.xxl

/** A field in a web view, whose focus React Native does not see, names itself here. */
export const focusedWebField: { current: View | null } = { current: null }

/** Android scrolls to the focused field when the keyboard takes its room. iOS has to be told to. */
function revealFocusedField(scroll: ScrollView) {
  const field = TextInput.State.currentlyFocusedInput() ?? focusedWebField.current
  const port = scroll.getNativeScrollRef()
  if (!field || !port) return
  port.measureInWindow((_x, portTop, _width, portHeight) =>
    field.measureInWindow((_x, fieldTop, _width, fieldHeight) => {
      if (fieldTop + fieldHeight <= portTop + portHeight) return
      // This answers only for a field that is inside, and counts from the top of the content.
      field.measureLayout(port, (_left, top) =>
        scroll.scrollTo({ y: Math.min(top, top + fieldHeight + MARGIN - portHeight) }),
      )
    }),
  )
}

/** A scroll view that keeps the field being typed in above the keyboard. */
export function FormScroll({ ref, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const scroll = useRef<ScrollView>(null)
  useImperativeHandle(ref, () => scroll.current as ScrollView, [])
  useEffect(() => {
    if (Platform.OS !== 'ios') return
    const shown = Keyboard.addListener('keyboardDidShow', () => {
      if (scroll.current) revealFocusedField(scroll.current)
    })
    return () => shown.remove()
  }, [])
  return <ScrollView ref={scroll} keyboardShouldPersistTaps="handled" {...props} />
}
