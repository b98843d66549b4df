import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

const SECTION = join(process.env.REFERENCE_DATA ?? '', 'lessons/openstax-quadratic-formula.cnxml')

export const hasTextbook = !!process.env.REFERENCE_DATA && existsSync(SECTION)

const TAGS: Record<string, string> = {
  ...{ title: 'h2', para: 'div', newline: 'br', item: 'li', term: 'strong', emphasis: 'em' },
  ...{ row: 'tr', entry: 'td', link: 'a', equation: 'div', note: 'aside', example: 'section' },
}

/** A real section of a textbook, with 199 formulae and 12 tables, as its publisher's site would give it. */
export function textbookPage() {
  const lists: string[] = []
  const body = readFileSync(SECTION, 'utf8')
    .replace(/<metadata.*<\/metadata>|<\/?(?:tgroup|colspec|label)\b[^>]*>/gs, '')
    .replace(
      /<media [^>]*?alt="([^"]*)"[^>]*>.*?<\/media>/gs,
      '<img src="https://pictures.example/figure.jpg" alt="$1">',
    )
    .replace(/<(\/?)(?:m:)?(\w+)((?:"[^"]*"|[^">])*?)(\/?)>/g, (_, closes, name, given, empty) => {
      let tag = TAGS[name] ?? name
      if (name === 'list' && !closes) lists.push(given.includes('enumerated') ? 'ol' : 'ul')
      if (name === 'list') tag = closes ? lists.pop() : lists.at(-1)
      const open = `<${closes}${tag}${given.replace(' url=', ' href=')}>`
      return empty && tag !== 'br' ? `${open}</${tag}>` : open
    })
  return `<!doctype html><meta charset="utf-8">${body}`
}
