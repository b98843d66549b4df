import type * as native from './taps'

export const readTap: typeof native.readTap = (event) => {
  // A click that a key made counts no presses of the mouse.
  const { detail, clientX, clientY } = event as unknown as MouseEvent
  const spot = detail > 0 ? { x: clientX, y: clientY } : undefined
  return { time: event.timeStamp, spot, control: event.target }
}

/** It also covers the browser's own controls, and a program that drives the page waits for it. */
export const shield: typeof native.shield = ({ x, y }, reach, ms) => {
  const cover = document.createElement('div')
  Object.assign(cover.style, {
    position: 'fixed',
    left: `${x - reach}px`,
    top: `${y - reach}px`,
    width: `${2 * reach}px`,
    height: `${2 * reach}px`,
    zIndex: '2147483647',
  })
  // The focus stays where the first tap put it.
  cover.onmousedown = (event) => event.preventDefault()
  document.body.append(cover)
  setTimeout(() => cover.remove(), ms)
}
