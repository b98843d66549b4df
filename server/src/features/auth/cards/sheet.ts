import { chunks, phrase, wordIn, type IssuedCards, type Locale } from '@hybrid-school/core'
import encodeQR from 'qr'
import type { Scope } from '../../../platform/db/scope'
import { INK, TYPE } from '../../reports/pdf/look'
import { heightOf, Sheets } from '../../reports/pdf/sheets'
import { localeOf } from '../../roster/readerLocale'

/** In points: ten to a page, each about the size of a bank card. */
const CARD = { across: 2, height: 146, padding: 12, qr: 76 }
const CODE_TYPE = { ...TYPE.figure, size: 16 }

interface Card {
  code: string
  displayName: string
  username: string | null
  school: string | null
}

/** In runs of dark squares, filled as one shape, so that no printer leaves seams between them. */
function drawQr({ pdf }: Sheets, text: string, x: number, y: number) {
  const rows = encodeQR(text, 'raw', { border: 1 })
  const square = CARD.qr / rows.length
  rows.forEach((row, down) => {
    for (const run of row.map(Number).join('').matchAll(/1+/g)) {
      pdf.rect(x + run.index * square, y + down * square, run[0].length * square, square)
    }
  })
  pdf.fill('black')
}

async function drawCard(sheets: Sheets, card: Card, x: number, serverUrl: string, locale: Locale) {
  const { pdf, y } = sheets
  const outer = sheets.width / CARD.across
  const [left, top, inner] = [x + CARD.padding, y + CARD.padding, outer - 2 * CARD.padding]
  pdf.rect(x, y, outer, CARD.height).lineWidth(0.5).dash(3, { space: 3 }).stroke(INK.muted)
  // The code alone. A link would stay in the history of a shared phone's browser.
  drawQr(sheets, card.code, left + inner - CARD.qr, top)

  const beside = { width: inner - CARD.qr - CARD.padding }
  const who = [
    await sheets.paragraph(card.school ?? '', TYPE.eyebrow, { ...beside, maxLines: 1 }),
    await sheets.paragraph(card.displayName, TYPE.heading, { ...beside, maxLines: 2 }),
    await sheets.paragraph(card.username ?? '', TYPE.note, { ...beside, maxLines: 1 }),
  ]
  sheets.stack(who, left, top)

  const advice = phrase('Open {address}, then scan or type this code. Show this card to nobody.', {
    address: serverUrl,
  })
  const how = [
    await sheets.paragraph(card.code, CODE_TYPE, { width: inner }),
    await sheets.paragraph(wordIn(locale, advice), TYPE.note, { width: inner, maxLines: 2 }),
  ]
  sheets.stack(how, left, y + CARD.height - CARD.padding - heightOf(how))
}

/** The cards to cut out, in order of name, as a PDF in base64. */
export async function makeCardSheet(scope: Scope, items: IssuedCards['items'], serverUrl: string) {
  const codes = new Map(items.map(({ studentId, code }) => [studentId, code]))
  const students = await scope
    .from('users')
    .leftJoin('schools', 'schools.id', 'users.schoolId')
    .select(['users.id', 'displayName', 'username', 'schools.name as school'])
    .where('users.id', 'in', [...codes.keys()])
    .orderBy('users.sortKey')
    .execute()
  const locale = await localeOf(scope)
  const sheets = new Sheets(wordIn(locale, phrase('Sign-in cards')), locale)
  for (const row of chunks(students, CARD.across)) {
    sheets.makeRoom(CARD.height)
    for (const [place, student] of row.entries()) {
      const x = sheets.left + (place * sheets.width) / CARD.across
      await drawCard(sheets, { ...student, code: codes.get(student.id)! }, x, serverUrl, locale)
    }
    sheets.y += CARD.height
  }
  const footer = phrase('Cut them out, and give each to its owner. Earlier cards no longer work.')
  return (await sheets.finish(wordIn(locale, footer))).toString('base64')
}
