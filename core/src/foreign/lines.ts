import { splitAtLatex } from '../rich'
import { formulaHtml } from './formulae'
import { MARKS, type Look } from './styles'
import { escaped, openTag, tag } from './tree'

/** A stretch of a paragraph: words that look alike, or the HTML of a formula, picture or line break. */
export type Run = { text: string; look: Look } | { html: string }

/** A paragraph, or another block. Word writes the items of a list as paragraphs, each with its level. */
export interface Block {
  html: string
  item?: { level: number; list: 'ul' | 'ol'; start?: string }
}

const marksOf = (look: Look) => MARKS.filter((mark) => look[mark] && !(mark === 'u' && look.href))

const alike = (one: Look, other: Look) =>
  one.href === other.href && marksOf(one).join() === marksOf(other).join()

function wordsHtml(text: string, look: Look) {
  const html = marksOf(look).reduceRight((inner, mark) => tag(mark, inner), escaped(text))
  return look.href ? tag('a', html, { href: look.href }) : html
}

/** The inside of a paragraph, with its white space as a browser would show it. */
export function lineHtml(runs: Run[]) {
  const joined: Run[] = []
  for (const run of runs) {
    const last = joined[joined.length - 1]
    if (!('text' in run)) {
      joined.push(run)
      continue
    }
    const afterSpace = !last || ('text' in last ? last.text.endsWith(' ') : last.html === '<br>')
    const text = run.text.replace(/[ \t\r\n]+/g, ' ').replace(afterSpace ? /^ / : /^/, '')
    if (last && 'text' in last && alike(last.look, run.look)) last.text += text
    else if (text) joined.push({ text, look: run.look })
  }
  const isBlank = (run: Run) => ('text' in run ? !run.text.trim() : run.html === '<br>')
  if (joined.every(isBlank)) return ''
  const last = joined[joined.length - 1]!
  if ('text' in last) last.text = last.text.replace(/ $/, '')

  return joined
    .flatMap((run) => {
      if (!('text' in run)) return run.html
      return (run.look.code ? [run.text] : splitAtLatex(run.text)).map((piece) =>
        typeof piece === 'string' ? wordsHtml(piece, run.look) : formulaHtml(piece),
      )
    })
    .join('')
}

/** Joins blocks, and makes lists of those that are items. */
export function blocksHtml(blocks: Block[]) {
  const open: NonNullable<Block['item']>[] = []
  let html = ''
  const closeLists = (kept: (list: (typeof open)[number]) => boolean) => {
    while (open.length > 0 && !kept(open[open.length - 1]!)) html += `</li></${open.pop()!.list}>`
  }
  for (const { html: inner, item } of blocks) {
    const isSibling = (other: Block['item']) =>
      other?.level === item?.level && other?.list === item?.list
    closeLists((other) => !!item && (other.level < item.level || isSibling(other)))
    if (item && isSibling(open[open.length - 1])) html += '</li><li>'
    else if (item) {
      open.push(item)
      html += openTag(item.list, { start: item.start === '1' ? undefined : item.start }) + '<li>'
    }
    html += inner
  }
  closeLists(() => false)
  return html
}
