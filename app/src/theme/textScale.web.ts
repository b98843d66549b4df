import type { TEXT_SCALE as NativeScale } from './textScale'

/** Measured, so that a browser which already enlarges every text is not obeyed twice. */
function sizeOf(fontSize: string) {
  const probe = document.documentElement.appendChild(document.createElement('span'))
  probe.style.fontSize = fontSize
  const size = parseFloat(getComputedStyle(probe).fontSize)
  probe.remove()
  return size
}

/** A browser's font size setting does not touch sizes in pixels, which are all that we have. */
export const TEXT_SCALE: typeof NativeScale = Math.max(1, sizeOf('1rem') / sizeOf('16px'))
