import { inLocale, phrase, wordIn } from '@hybrid-school/core'
import { splitIntoSections } from '@hybrid-school/core/foreign'
import { fromJson } from '../../platform/db/columns'
import type { Scope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import { localeOf } from '../roster/readerLocale'
import { languageOf } from '../roster/readNetwork'
import { makeDrafts, type Earlier } from './drafts'
import { FileReader, titleOf, type SentFile } from './files'
import { readWord, WORD_BODY } from './formats/word'
import { ownImports } from './store'
import { Pictures, TextConverter } from './texts'

async function readEarlier(scope: Scope) {
  const earlier: Earlier = new Map()
  const rows = ownImports(scope).select(['source', 'fingerprints', 'title', 'partIds'])
  for (const { source, title, ...row } of await rows.execute()) {
    const { ids, fingerprints } = fromJson(row.fingerprints)
    const [kept, holder] = [new Set(fromJson(row.partIds)), [{ source, title }]]
    fingerprints.forEach((fingerprint, at) => {
      if (kept.has(ids[at]!))
        earlier.set(fingerprint, earlier.get(fingerprint)?.concat(holder) ?? holder)
    })
  }
  return earlier
}

export async function prepareTests(scope: Scope, file: SentFile) {
  const sources = await new FileReader(await languageOf(scope)).read(file)
  const [earlier, pictures] = [await readEarlier(scope), new Pictures(scope.user.id)]
  const { drafts, problems } = inLocale(await localeOf(scope), () =>
    makeDrafts(sources, pictures, earlier),
  )
  // As JSON, each crosses to the main thread in one piece, and is read there in its own turn.
  return {
    drafts: drafts.map((draft) => JSON.stringify(draft)),
    problems,
    pictures: pictures.byUrl,
  }
}

export async function prepareClass(scope: Scope, { name, bytes }: SentFile) {
  const parts = await new FileReader(await languageOf(scope)).unpack(bytes)
  if (!parts?.[WORD_BODY])
    throw new ApiError('invalid_request', phrase('Only a .docx file can become a class.'))
  const { html, notes } = await readWord(parts)
  const pictures = new Pictures(scope.user.id)
  const locale = await localeOf(scope)
  return inLocale(locale, () => {
    const texts = new TextConverter(pictures, () => undefined)
    const converted = texts.convert(html)
    if (!converted) throw new ApiError('invalid_request', phrase('This file is empty.'))
    return {
      title: titleOf(name).slice(0, 200) || wordIn(locale, phrase('Imported class')),
      blocks: splitIntoSections(converted).map((html) => ({ type: 'text' as const, html })),
      notes: [...notes, ...texts.notes()],
      pictures: pictures.byUrl,
    }
  })
}
