import { phrase, sum, type Phrase } from '@hybrid-school/core'
import { tag, type Node } from '@hybrid-school/core/foreign'
import { strFromU8, strToU8, zipSync } from 'fflate'
import { DomUtils, parseDocument } from 'htmlparser2'
import { damagedFile, MAX_UNPACKED_BYTES, unpackedTooLarge } from '../../../platform/zip'
import { allIn, attribute, childOf, childrenOf, parseXml, type Element } from '../xml'
import { isEmptyLine, lineOf, OBJECT, piecesOf, type Line, type Piece } from './lines'

export const WORD_BODY = 'word/document.xml'

type Parts = Record<string, Uint8Array>

const valueIn = (parent: Element | undefined, name: string) =>
  attribute(childOf(parent, name), 'val')

const run = (text: string) => tag('w:r', tag('w:t', text, { 'xml:space': 'preserve' }))

/** Word counts "1." and "a)" by itself, and mammoth makes both the same list. This types them out. */
function withTypedLabels(body: string, parts: Parts) {
  const [numbering, styles] = ['numbering', 'styles'].map((name) =>
    parseXml(strFromU8(parts[`word/${name}.xml`] ?? new Uint8Array())),
  )
  const byId = (root: Element | undefined, name: string, id: string) =>
    new Map(childrenOf(root, name).map((each) => [attribute(each, id), each]))
  const [lists, designs] = [
    byId(numbering, 'num', 'numid'),
    byId(numbering, 'abstractnum', 'abstractnumid'),
  ]
  const styleWith = byId(styles, 'style', 'styleid')
  const counts = new Map<string, number[]>()

  const current = body.replace(/<w:pPrChange[ >].*?<\/w:pPrChange>/gs, '')
  return current.replace(/<w:pPr>.*?<\/w:pPr>/gs, (source) => {
    const properties = parseXml(source)
    const [numbered] = [
      ...allIn(properties, 'numpr'),
      ...allIn(styleWith.get(valueIn(properties, 'pstyle')), 'numpr'),
    ]
    const [id = '', level = '0'] = [valueIn(numbered, 'numid'), valueIn(numbered, 'ilvl')]
    const design = byId(designs.get(valueIn(lists.get(id), 'abstractnumid')), 'lvl', 'ilvl').get(
      level,
    )
    const format = valueIn(design, 'numfmt') ?? ''
    if (!/^decimal|Letter$/.test(format) || !/^\d$/.test(level)) return source
    const count = (counts.get(id) ?? []).slice(0, Number(level) + 1)
    const number = (count[Number(level)] ?? Number(valueIn(design, 'start') ?? 1) - 1) + 1
    count[Number(level)] = number
    counts.set(id, count)
    const letter = String.fromCharCode('a'.charCodeAt(0) + ((number - 1) % 26))
    return run(`${/Letter$/.test(format) ? letter : number})`) + run(' ')
  })
}

/** A Word file's text as HTML, with its pictures as data addresses and its formulae as Word wrote them. */
export async function readWord(parts: Parts, { labelled = false } = {}) {
  const original = strFromU8(parts[WORD_BODY]!)
  // This refuses what is nested too deeply.
  const root = parseXml(original)
  // mammoth drops formulae, so each crosses it as a token.
  const formulae: string[] = []
  const body = original.replace(/<m:(oMathPara|oMath)[ >].*?<\/m:\1>/gs, (formula) =>
    run(`\ue000${formulae.push(formula) - 1}\ue001`),
  )
  const edited = { ...parts, [WORD_BODY]: strToU8(labelled ? withTypedLabels(body, parts) : body) }
  const { default: mammoth } = await import('mammoth')
  // A picture is stored once, but written out wherever it is shown.
  let written = 0
  const convertImage = mammoth.images.imgElement(async (picture) => {
    const data = written > MAX_UNPACKED_BYTES ? '' : await picture.readAsBase64String()
    written += Buffer.byteLength(data, 'base64')
    return { src: `data:${picture.contentType};base64,${data}` }
  })
  const { value } = await mammoth
    .convertToHtml(
      { buffer: Buffer.from(zipSync(edited, { level: 0 })) },
      {
        convertImage,
        styleMap: labelled ? ['u => u', 'highlight => mark'] : ['u => u'],
        includeEmbeddedStyleMap: false,
        externalFileAccess: false,
      },
    )
    .catch(() => Promise.reject(damagedFile()))
  if (written > MAX_UNPACKED_BYTES) throw unpackedTooLarge()

  const count = sum(['wsp', 'chart', 'relids'].map((name) => allIn(root, name).length))
  const notes: Phrase[] = []
  if (count > 0)
    notes.push(
      phrase(
        '{count, plural, one {A shape or chart that was drawn in Word was} other {# shapes or charts that were drawn in Word were}} left out.',
        { count },
      ),
    )
  return {
    html: value.replace(/\ue000(\d+)\ue001/g, (_, at: string) => formulae[Number(at)] ?? ''),
    notes,
  }
}

/** A table that only lays out questions or options is read cell by cell. */
const isLayout = (table: Element) =>
  allIn(table, 'p').filter((cell) =>
    /^\s*\*?\(?(?:[a-e]|\d+)[.)]\s+\S/i.test(DomUtils.textContent(cell)),
  ).length > 1

export function linesOfWord(html: string) {
  const lines: Line[] = []
  let pieces: Piece[] = []
  let startsParagraph = true
  function endLine(endsParagraph: boolean) {
    if (!isEmptyLine(pieces.map(({ text }) => text).join('')))
      lines.push(lineOf(pieces, startsParagraph))
    pieces = []
    startsParagraph = endsParagraph
  }
  function visit(node: Node, tags: Element[]): unknown {
    if (DomUtils.isText(node)) return pieces.push(...piecesOf(node.data, tags))
    if (!DomUtils.isTag(node)) return
    if (node.name === 'br') return endLine(false)
    if (/^(img|m:omath(para)?)$/.test(node.name) || (node.name === 'table' && !isLayout(node)))
      return pieces.push({ text: OBJECT, tags: [], whole: DomUtils.getOuterHTML(node) })
    const isInline = /^(strong|mark|em|u|s|su[bp]|a)$/.test(node.name)
    if (!isInline) endLine(true)
    for (const child of node.children) visit(child, isInline ? [...tags, node] : tags)
    if (!isInline) endLine(true)
  }
  for (const node of parseDocument(html, { recognizeSelfClosing: true }).children) visit(node, [])
  return lines
}
