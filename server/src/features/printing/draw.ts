import {
  formulaeIn,
  htmlOfPlainText,
  inLocale,
  joinFacts,
  richTextsOf,
  roundHalfUp,
  sum,
  t,
  type ExportQuery,
} from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { readDrawn } from '../formulae/store'
import { contentOf } from '../items/content'
import type { ItemRow } from '../items/tables'
import type { Artwork } from '../reports/artwork'
import { INK, TYPE } from '../reports/pdf/look'
import { richText } from '../reports/pdf/richText'
import { heightOf, Sheets, type Paragraph } from '../reports/pdf/sheets'
import { localeOf } from '../roster/readerLocale'
import { wordForPaper, type Line } from './wording'

const BODY = { ...TYPE.body, size: 12 }
const MARKER = { ...TYPE.strong, size: 12 }
const HEADING = { ...TYPE.strong, size: 10, color: INK.muted }
const NOTE = { ...TYPE.note, size: 9 }

// In points.
const BOX = 14
const MARKER_WIDTH = 20
const WRITING_LINE = 24
const PICTURE_HEIGHT = 200
/** A question up to this tall is not split between pages. */
const KEPT_TOGETHER = 480

interface Section {
  heading: string
  lines: Line[]
}

const space = (height: number): Paragraph => ({ height, draw() {} })

async function layOut(sheets: Sheets, line: Line, artwork: Artwork): Promise<Paragraph[]> {
  if ('note' in line) return [space(4), await sheets.paragraph(line.note, NOTE)]
  if ('ruled' in line) {
    const draw = (_x: number, y: number) => sheets.rule(y + WRITING_LINE)
    return Array.from({ length: line.ruled }, () => ({ height: WRITING_LINE, draw }))
  }
  const { html, marker, box } = line
  const label = await sheets.paragraph(marker ?? '', MARKER)
  const markerAt = box ? BOX + 8 : 0
  const indent =
    markerAt + (marker ? Math.max(MARKER_WIDTH, sheets.typesetter.widthOf(marker, MARKER) + 8) : 0)
  const rows = await richText(html, BODY, artwork)(sheets, sheets.width - indent, Infinity)
  const indented = rows.map(({ height, draw }, at): Paragraph => ({
    height,
    draw(x, y) {
      if (at === 0 && box)
        sheets.pdf
          .rect(x, y + 1, BOX, BOX)
          .lineWidth(0.75)
          .stroke(INK.text)
      if (at === 0) label.draw(x + markerAt, y)
      draw(x + indent, y)
    },
  }))
  return [space(5), ...indented]
}

async function drawSection(sheets: Sheets, { heading, lines }: Section, artwork: Artwork) {
  const rows = [await sheets.paragraph(heading, HEADING)]
  for (const line of lines) rows.push(...(await layOut(sheets, line, artwork)))
  sheets.y += 18
  sheets.makeRoom(Math.min(heightOf(rows), KEPT_TOGETHER))
  for (const { height, draw } of rows) {
    sheets.makeRoom(height)
    draw(sheets.left, sheets.y)
    sheets.y += height
  }
}

/** The paper and its key, in words. A passage is printed before the first question that needs it. */
function wordBooklets(test: ItemRow) {
  const { questions, passages } = contentOf(test)
  const inPoints = (points: number) =>
    t('{points, plural, one {# point} other {# points}}', { points: roundHalfUp(points, 2) })
  const [asked, keys]: [Section[], Section[]] = [[], []]
  const passageNames = new Map<string, string>()
  questions.forEach((question, at) => {
    const { points, explanation, format } = question
    const passage = passages.find(({ id }) => id === question.passageId)
    if (passage && !passageNames.has(passage.id)) {
      const heading = t('Passage {number}', { number: passageNames.size + 1 })
      passageNames.set(passage.id, heading)
      asked.push({ heading, lines: [{ html: passage.html }] })
    }
    const heading = joinFacts(t('Question {number}', { number: at + 1 }), inPoints(points))
    const printed = wordForPaper(question, test.shuffleOptions === 1)
    asked.push({
      heading: joinFacts(heading, passage && passageNames.get(passage.id)),
      lines: printed.asked,
    })
    const why = explanation
      ? [
          { note: t('Explanation') },
          { html: format === 'html' ? explanation : htmlOfPlainText(explanation) },
        ]
      : []
    keys.push({ heading, lines: [...printed.key, ...why] })
  })
  const facts = joinFacts(
    test.subject,
    test.gradeLevel,
    inPoints(sum(questions.map(({ points }) => points))),
    test.timeLimitMin !== null &&
      t('{minutes, plural, one {# minute} other {# minutes}}', { minutes: test.timeLimitMin }),
  )
  const [long, short] = ['_'.repeat(26), '_'.repeat(10)]
  const lead = t('Name {long} Group {short} Date {short}', { long, short })
  return {
    facts,
    questions: { title: test.title, lead, sections: asked },
    key: {
      title: t('Key: {title}', { title: test.title }),
      lead: t('For the teacher. Keep it apart from the questions.'),
      sections: keys,
    },
  }
}

export async function drawTest(
  scope: Scope,
  test: ItemRow,
  part: ExportQuery['part'],
  pictures: Artwork['pictures'],
): Promise<Uint8Array> {
  const locale = await localeOf(scope)
  const htmls = richTextsOf(contentOf(test)).map(({ html }) => html)
  const formulae = await readDrawn(scope, formulaeIn(htmls))
  const artwork = { pictures, formulae, pictureHeight: PICTURE_HEIGHT }
  const { facts, ...booklets } = inLocale(locale, () => wordBooklets(test))
  const wanted = part ? [booklets[part]] : [booklets.questions, booklets.key]

  const sheets = new Sheets(wanted[0]!.title, locale)
  for (const [at, { title, lead, sections }] of wanted.entries()) {
    if (at > 0) sheets.makeRoom(Infinity)
    await sheets.write(title, TYPE.title)
    await sheets.write(facts, NOTE)
    sheets.y += 14
    await sheets.write(lead, BODY)
    for (const section of sections) await drawSection(sheets, section, artwork)
  }
  return sheets.finish(facts)
}
