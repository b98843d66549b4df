import type { restoreFocus as nativeRestoreFocus } from './focus'

/** The buttons that have had the focus and still exist, the latest first. */
let visited: HTMLButtonElement[] = []

document.addEventListener('focusin', ({ target }) => {
  if (!(target instanceof HTMLButtonElement)) return
  visited = [target, ...visited.filter((button) => button !== target && button.isConnected)]
})

const isShown = (button: HTMLElement) => button.offsetParent !== null

/** A screen takes the focus with it when it goes, and Tab would start again from the top. */
export const restoreFocus: typeof nativeRestoreFocus = () => {
  requestAnimationFrame(() => {
    if (document.activeElement !== document.body) return
    visited.find(isShown)?.focus({ preventScroll: true })
  })
}
