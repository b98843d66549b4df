import { formulaKey, formulaOf, type Formula } from './formulae'
import { scanHtml } from './scan'
import { isRichText } from './vocabulary'

export interface MediaReference {
  kind: 'picture' | 'sound'
  mediaUrl: string
}

/** Each formula of these HTML texts, once. */
export function formulaeIn(texts: string[]): Formula[] {
  const found = new Map<string, Formula>()
  for (const html of texts.filter((text) => text.includes('data-latex'))) {
    scanHtml(html, {
      open(tag, attributes) {
        const formula = formulaOf(tag, attributes)
        if (formula) found.set(formulaKey(formula), formula)
      },
    })
  }
  return [...found.values()]
}

export const hasFormulaOrTable = (essay: string) =>
  isRichText(essay) && /<(table\b|span [^<>]*data-latex=)/i.test(essay)

/** The pictures and sounds that some HTML names, in order. */
export function mediaIn(html: string): MediaReference[] {
  const found: MediaReference[] = []
  if (!/<(img|audio)\b/i.test(html)) return found
  scanHtml(html, {
    open(tag, { src = '' }) {
      if (tag === 'img') found.push({ kind: 'picture', mediaUrl: src })
      if (tag === 'audio') found.push({ kind: 'sound', mediaUrl: src })
    },
  })
  return found
}
