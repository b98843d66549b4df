import type { restoreFocus as nativeRestoreFocus } from './focus'

/** The buttons that have had the focus and still exist, the latest first. */
let visited: HTMLButtonElement[] = []

document.addEventListener('focusin', ({ target }) => {
  if (!(target instanceof HTMLButtonElement)) return
  visited = [target, ...visited.filter((button) => button !== target && button.isConnected)]
})

const isShown = (element: HTMLElement) => element.offsetParent !== null

function pageHeading() {
  const heading = [...document.querySelectorAll('h1')].find(isShown)
  if (!heading) return undefined
  heading.tabIndex = -1
  heading.style.outline = 'none'
  return heading
}

/**
 * A screen takes the focus with it when it goes. It returns to the button that led away or, on a new
 * screen, moves to the heading, which a screen reader then reads out.
 */
export const restoreFocus: typeof nativeRestoreFocus = () => {
  requestAnimationFrame(() => {
    if (document.activeElement !== document.body) return
    const target = visited.find(isShown) ?? pageHeading()
    target?.focus({ preventScroll: true })
  })
}
