import type { NoteLoss } from './losses'
import { openTag } from './tree'

/**
 * Word hides its formulae in comments, and gives other programs a picture of each between
 * conditions that are no HTML. This brings the first out, and hides the second.
 */
export const withWordFormulae = (html: string) =>
  html
    .replace(/<!--\[if gte msEquation \d+\]>(.*?)<!\[endif\]-->/gs, '$1')
    .replace(/<!(?:--)?\[if !(\w+)\](?:--)?>|<!--.*?-->|<!\[endif\]>/gs, (whole, unless) => {
      if (unless) return openTag('word-if', unless === 'msEquation' ? { hidden: '' } : {})
      return /^<!(--)?\[endif\]/.test(whole) ? '</word-if>' : ''
    })

const RTF_TOKEN = /\\[a-z]+-?\d* ?|\\.|[{}]|[^\\{}]+/gis
const BLIPS: Record<string, string> = { '\\pngblip': 'image/png', '\\jpegblip': 'image/jpeg' }
/** The picture of a formula, and the second copy of each picture for old readers. */
const COPIES = ['\\mmathPict', '\\nonshppict', '\\shprslt']

export interface RtfPicture {
  /** Undefined for a kind that only Windows can draw. */
  type?: string
  hex: string
}

/** Word's HTML only names its pictures' files. Their bytes are in the RTF beside it, in the same order. */
export function picturesInRtf(rtf: string) {
  const pictures: RtfPicture[] = []
  const groups: { copy?: boolean; picture?: RtfPicture }[] = [{}]
  for (const [token] of rtf.matchAll(RTF_TOKEN)) {
    const group = groups[groups.length - 1] ?? {}
    const word = token.trim()
    if (token === '{') groups.push({ copy: group.copy })
    else if (token === '}') groups.pop()
    else if (COPIES.includes(word)) group.copy = true
    else if (word === '\\pict' && !group.copy) pictures.push((group.picture = { hex: '' }))
    else if (group.picture && token.startsWith('\\')) group.picture.type ??= BLIPS[word]
    else if (group.picture) group.picture.hex += token.replace(/\s/g, '')
  }
  return pictures
}

// Text in these fonts is stored as the Latin letters in the same places. Word turns "-->" into Wingdings.
const SIGN_FONTS = {
  Symbol: {
    stored:
      'abcdefghijklmnopqrstuvwxyzDFGLPQSWXY´¸£³¹»¥®¬«Ö×¼ÐÎÇÈºµ¢ÞÜÛ^@\\òå¶ÏÌÍÉÊÆ\u00ad¯·"$Ñ²ÙÚØ',
    shown: 'αβχδεφγηιϕκλμνοπθρστυϖωξψζΔΦΓΛΠΘΣΩΞΨ×÷≤≥≠≈∞→←↔√⋅…∠∈∩∪≡∝′⇒⇐⇔⊥≅∴∫∑∂∉⊂⊆⊃⊇∅↑↓•∀∃∇″∧∨¬',
  },
  Wingdings: { stored: 'àßáâèçðïóüûþý¨oq§lnJL\u00a0', shown: '→←↑↓⇒⇐⇒⇐⇔✓✗☑☒☐☐☐▪●■☺☹\u00a0' },
}
export type SignFont = keyof typeof SIGN_FONTS

/** From a `font-family`, in small letters. */
export function signFontIn(family: string) {
  const first = family.split(',')[0]!.replace(/["']/g, '').trim()
  return (Object.keys(SIGN_FONTS) as SignFont[]).find((font) => font.toLowerCase() === first)
}

/** Symbol's digits and punctuation are the usual ones, but all of Wingdings is drawings. */
export const fromSignFont = (text: string, font: SignFont, noteLoss: NoteLoss) =>
  text.replace(/[!-ÿ\uf021-\uf0ff]/g, (each) => {
    const { stored, shown } = SIGN_FONTS[font]
    const letter = String.fromCharCode(each.charCodeAt(0) & 0xff)
    const sign = shown[stored.indexOf(letter)] ?? (font === 'Symbol' ? letter : '')
    if (!sign) noteLoss({ kind: 'embedded', name: font })
    return sign
  })
