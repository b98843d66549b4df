import type { ExportQuery } from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import type { Readers } from '../../platform/workers/readers'
import type { ItemRow } from '../items/tables'
import { readItemPictures } from '../reports/artwork'
import type * as drawing from './draw'

// pdfkit and the font tools are loaded only by the thread that draws.
export const drawTest: typeof drawing.drawTest = async (...all) =>
  (await import('./draw')).drawTest(...all)

export async function printTest(
  readers: Readers,
  scope: Scope,
  test: ItemRow,
  part: ExportQuery['part'],
) {
  const pictures = await readItemPictures(scope, test.id, ['content', 'key'])
  return Buffer.from(await readers.run(scope, Infinity, drawTest, test, part, pictures))
}
