import type { Finding } from '@hybrid-school/core'
import { INK, TYPE } from './look'
import { heightOf, type Sheets } from './sheets'

const CARD_PADDING = 16

export async function drawFinding(sheets: Sheets, { eyebrow, headline, detail }: Finding) {
  const options = { width: sheets.width - 2 * CARD_PADDING }
  const write = sheets.paragraph.bind(sheets)
  const paragraphs = [
    await write(eyebrow.toUpperCase(), { ...TYPE.eyebrow, color: INK.onNavyAccent }, options),
    await write(headline, { ...TYPE.figure, color: INK.onNavy }, options),
    await write(detail, { ...TYPE.body, color: INK.onNavyMuted }, options),
  ]
  const height = heightOf(paragraphs) + 2 * CARD_PADDING
  sheets.pdf.roundedRect(sheets.left, sheets.y, sheets.width, height, 14).fill(INK.navy)
  sheets.stack(paragraphs, sheets.left + CARD_PADDING, sheets.y + CARD_PADDING)
  sheets.y += height + 10
}

export const FIGURES_HEIGHT = 56

/** A row of headline numbers. */
export async function drawFigures(sheets: Sheets, figures: [value: string, label: string][]) {
  sheets.makeRoom(FIGURES_HEIGHT)
  const width = sheets.width / figures.length
  const options = { width, align: 'center', maxLines: 1 } as const
  sheets.pdf.roundedRect(sheets.left, sheets.y, sheets.width, FIGURES_HEIGHT, 12).fill(INK.cream)
  for (const [at, [value, label]] of figures.entries()) {
    const x = sheets.left + at * width
    if (at > 0) sheets.pdf.rect(x, sheets.y + 12, 0.5, FIGURES_HEIGHT - 24).fill(INK.border)
    const paragraphs = [
      await sheets.paragraph(value, TYPE.figure, options),
      await sheets.paragraph(label, TYPE.note, options),
    ]
    sheets.stack(paragraphs, x, sheets.y + 10)
  }
  sheets.y += FIGURES_HEIGHT
}

export interface ChartColumn {
  /** From 0 to 1. */
  share: number
  value: string
  label: string
  note?: string
  color: string
}

const PLOT_HEIGHT = 80
const VALUE_HEIGHT = 14
const MAX_COLUMN_WIDTH = 36
export const COLUMNS_HEIGHT = VALUE_HEIGHT + PLOT_HEIGHT + 28

/** Upright bars, each with its value, so that the chart needs no axis and no table. */
export async function drawColumns(sheets: Sheets, columns: ChartColumn[]) {
  sheets.makeRoom(COLUMNS_HEIGHT)
  const width = sheets.width / columns.length
  const thickness = Math.min(MAX_COLUMN_WIDTH, width - 8)
  const options = { width, align: 'center', maxLines: 1 } as const
  const base = sheets.y + VALUE_HEIGHT + PLOT_HEIGHT
  for (const [at, { share, value, label, note, color }] of columns.entries()) {
    const x = sheets.left + at * width
    const height = share * PLOT_HEIGHT
    sheets.pdf.rect(x + (width - thickness) / 2, base - height, thickness, height).fill(color)
    const above = await sheets.paragraph(value, TYPE.strong, options)
    above.draw(x, base - height - VALUE_HEIGHT)
    const below = [await sheets.paragraph(label, TYPE.label, options)]
    if (note) below.push(await sheets.paragraph(note, { ...TYPE.note, size: 6.5 }, options))
    sheets.stack(below, x, base + 4)
  }
  sheets.rule(base)
  sheets.y += COLUMNS_HEIGHT
}
