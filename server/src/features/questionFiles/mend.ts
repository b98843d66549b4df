import {
  formulaeIn,
  formulaKey,
  inLocale,
  mapRichTexts,
  mediaIn,
  phrase,
  richTextsOf,
  type Phrase,
  type RichContent,
} from '@hybrid-school/core'
import { escaped, tag } from '@hybrid-school/core/foreign'
import type { Scope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import { paced } from '../../platform/pace'
import type { Readers } from '../../platform/workers/readers'
import { findOrDraw } from '../formulae/store'
import { cleanContent } from '../items/richText/clean'
import { addPicture, type PictureBytes } from '../media/fromBytes'
import { localeOf } from '../roster/readerLocale'
import { flagHtml } from './texts'

/**
 * Makes imported content fit to store. An editor refuses a bad picture or formula; here each is
 * replaced and named, with the field that held it, so that it sinks nothing else.
 */
export async function mended<Content extends RichContent>(
  readers: Readers,
  scope: Scope,
  content: Content,
  pictures: Map<string, PictureBytes>,
) {
  const locale = await localeOf(scope)
  const formulae = new Map<string, ReturnType<typeof formulaeIn>[number]>()
  const refused = new Map<string, Phrase | undefined>()
  for await (const { html } of paced(richTextsOf(content))) {
    for (const formula of formulaeIn([html])) formulae.set(formulaKey(formula), formula)
    for (const { mediaUrl } of mediaIn(html)) {
      if (refused.has(mediaUrl)) continue
      const refusal = await addPicture(scope, pictures.get(mediaUrl)!).catch((error: unknown) => {
        if (error instanceof ApiError) return error.words
        throw error
      })
      refused.set(mediaUrl, refusal ?? undefined)
    }
  }
  const { problems } = await findOrDraw(readers, scope, [...formulae.values()])

  const notes: { field: string; words: Phrase }[] = []
  const whole = mapRichTexts(content, (html, field) =>
    html.replace(
      /<img src="([^"]*)"[^>]*>|<span data-latex[^>]*><\/span>/g,
      (found, mediaUrl?: string) => {
        const [formula] = problems.size > 0 ? formulaeIn([found]) : []
        const cause = formula ? problems.get(formulaKey(formula)) : refused.get(mediaUrl ?? '')
        if (!cause) return found
        const words = formula
          ? phrase('{cause} It is shown as it was typed.', { cause })
          : phrase('{cause} Its place is marked, and must be settled before publishing.', { cause })
        notes.push({ field, words })
        return formula
          ? tag('code', escaped(formula.latex))
          : inLocale(locale, () => flagHtml(pictures.get(mediaUrl!)!.filename))
      },
    ),
  )
  return { content: await cleanContent(readers, scope, whole), notes }
}
