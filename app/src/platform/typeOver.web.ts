import { useLayoutEffect, useRef } from 'react'
import type { useTypeOver as nativeUseTypeOver } from './typeOver'

/**
 * react-native-web's `selectTextOnFocus` waits for a timer. On a busy machine the first key comes
 * sooner and is typed over in its turn, so that a score of 1.5 becomes .5.
 */
export const useTypeOver: typeof nativeUseTypeOver = (value) => {
  const field = useRef<HTMLInputElement>(null)
  const typed = useRef<string>(null)

  // The screen has put another text there: the next student's score.
  useLayoutEffect(() => {
    if (value !== typed.current && field.current === document.activeElement) field.current?.select()
  }, [value])

  return {
    onFocus({ target }) {
      field.current = target as unknown as HTMLInputElement
      typed.current = null
      field.current.select()
    },
    onChange: ({ nativeEvent }) => void (typed.current = nativeEvent.text),
  }
}
