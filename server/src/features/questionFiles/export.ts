import { extname } from 'node:path'
import { buffer } from 'node:stream/consumers'
import { mediaUrlOf } from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import type { Readers } from '../../platform/workers/readers'
import { contentOf } from '../items/content'
import type { ItemRow } from '../items/tables'
import { mediaIdsOf } from '../media/links'
import type { ExportedTest } from './moodleExport'
import { writeMoodleXml } from './tasks'

/** The threads that write cannot reach the store, so the pictures are read first. */
export async function exportToMoodle(readers: Readers, scope: Scope, test: ItemRow) {
  const files: ExportedTest['files'] = new Map()
  const stored = scope
    .from('mediaFiles')
    .select(['mediaId', 'storageKey', 'name'])
    .where('mediaId', 'in', mediaIdsOf(scope, test.id, ['content', 'key']))
    .where('version', '=', 'original')
  for (const { mediaId, storageKey, name } of await stored.execute()) {
    const content = await scope.services.storage.read(storageKey)
    if (content)
      files.set(mediaUrlOf(mediaId), {
        name: `${files.size + 1}${extname(name)}`,
        bytes: await buffer(content),
      })
  }
  const xml = await readers.run(scope, Infinity, writeMoodleXml, {
    ...contentOf(test),
    title: test.title,
    shuffleOptions: test.shuffleOptions === 1,
    shuffleQuestions: test.shuffleQuestions === 1,
    files,
  })
  return Buffer.from(xml.buffer, xml.byteOffset, xml.length)
}
