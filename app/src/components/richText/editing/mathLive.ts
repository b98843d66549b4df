import { FORMULA_LIMITS, t } from '@hybrid-school/core'
import { MathfieldElement, MathSpanElement } from 'mathlive'

const BOLD = { weight: 'bold' }
const ITALIC = { style: 'italic' }

// The fonts that school formulae use, as our own assets. Any other letter takes the system's serif.
const FONTS: [family: string, address: string, face?: FontFaceDescriptors][] = [
  ['KaTeX_Main', require('mathlive/fonts/KaTeX_Main-Regular.woff2')],
  ['KaTeX_Main', require('mathlive/fonts/KaTeX_Main-Bold.woff2'), BOLD],
  ['KaTeX_Math', require('mathlive/fonts/KaTeX_Math-Italic.woff2'), ITALIC],
  ['KaTeX_AMS', require('mathlive/fonts/KaTeX_AMS-Regular.woff2')],
  ['KaTeX_Caligraphic', require('mathlive/fonts/KaTeX_Caligraphic-Regular.woff2')],
  ['KaTeX_Size1', require('mathlive/fonts/KaTeX_Size1-Regular.woff2')],
  ['KaTeX_Size2', require('mathlive/fonts/KaTeX_Size2-Regular.woff2')],
  ['KaTeX_Size3', require('mathlive/fonts/KaTeX_Size3-Regular.woff2')],
  ['KaTeX_Size4', require('mathlive/fonts/KaTeX_Size4-Regular.woff2')],
]
for (const [family, address, face] of FONTS) {
  document.fonts.add(new FontFace(family, `url("${address}")`, face))
}
MathfieldElement.fontsDirectory = null
MathfieldElement.soundsDirectory = null

export { MathfieldElement }

function bracesPair(latex: string) {
  let depth = 0
  for (const [sign] of latex.matchAll(/\\.|[{}]/gs)) {
    if (sign === '{') depth++
    if (sign === '}' && --depth < 0) return false
  }
  return depth === 0
}

// MathLive names errors only for a field that is in the page.
const checker = new MathfieldElement({ mathVirtualKeyboardPolicy: 'manual' })
const outOfSight = Object.assign(document.createElement('div'), { hidden: true })
document.body.appendChild(outOfSight).append(checker)

/** What is wrong with some LaTeX, in words. The server, which draws it for readers, has the last word. */
export function latexProblem(latex: string) {
  const most = FORMULA_LIMITS.characters
  if (latex.length > most) return t('A formula can have up to {most, number} characters.', { most })
  if (!bracesPair(latex)) return t('A curly bracket has no partner.')
  try {
    checker.setValue(latex, { format: 'latex', mode: 'math', silenceNotifications: true })
    const [error] = checker.errors
    if (!error) return undefined
    const { code, arg: name = '' } = error
    if (code.startsWith('unknown')) return t('{name} is not known. Check its spelling.', { name })
  } catch {
    // It throws on bad chemistry, and on very deep nesting.
  }
  return t('This formula cannot be read. Check its brackets and signs.')
}

/** MathLive marks what it does not know, but would close an open bracket unasked. */
export function drawFormula(place: HTMLElement, latex: string, display: boolean) {
  if (place.toggleAttribute('data-bad', !bracesPair(latex))) return place.replaceChildren(latex)
  const drawing = new MathSpanElement()
  drawing.mode = display ? 'displaystyle' : 'textstyle'
  drawing.textContent = latex
  place.replaceChildren(drawing)
}
