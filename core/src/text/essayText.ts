import { formatOf, readableText } from '../rich'

/** What a reader sees of an essay, one paragraph to a line. */
export const essayPlainText = (essay: string) => readableText(essay, formatOf(essay))

// Hermes has no Intl.Segmenter, and the app must count exactly as the server does.
const FLAG = /[\u{1f1e6}-\u{1f1ff}]{2}/gu
const TAKES_NO_PLACE = /\u200d\p{So}|[\u{1f3fb}-\u{1f3ff}]|[\p{M}\p{Cf}\r\n]/gu

/** An essay's length as its writer sees it: no markup or line breaks, and an emoji counts once. */
export function countVisibleCharacters(essay: string): number {
  const text = essayPlainText(essay).replace(FLAG, '#').replace(TAKES_NO_PLACE, '')
  return [...text.normalize('NFC')].length
}
