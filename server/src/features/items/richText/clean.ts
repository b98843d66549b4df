import { setImmediate } from 'node:timers/promises'
import {
  FORMULA_LIMITS,
  formulaeIn,
  formulaKey,
  mapRichTexts,
  MAX_NESTING,
  phrase,
  richTextsOf,
  sum,
  watchNesting,
  type BlockInput,
  type RichContent,
  type RichField,
} from '@hybrid-school/core'
// On the main thread, loading it at the first save would hold up students.
import 'sanitize-html'
import type { Scope } from '../../../platform/db/scope'
import { ApiError } from '../../../platform/http/apiError'
import type { Readers } from '../../../platform/workers/readers'
import { findOrDraw, keepDrawn } from '../../formulae/store'
import { adoptPictures } from '../../media/adopt'
import { cleanTexts } from './html'

/** Blocks whose HTML is fit to store: it came from `cleanContent`, or from the database. */
export type CleanBlocks = BlockInput[] & { readonly clean: true }

/** This much HTML, however dense its tags, is dealt with in a few milliseconds. */
const SHORT_HTML = 16_000
/** Setting out to clean a text costs as much as this many characters of it. */
const COST_OF_TEXT = 50

/** Reads the texts a piece at a time, so that students' requests are served in between. */
async function checkNesting(texts: RichField[]) {
  for (const { field, html } of texts) {
    const isTooDeepAfter = watchNesting()
    for (let at = 0; at < html.length; at += SHORT_HTML) {
      if (isTooDeepAfter(html.slice(at, at + SHORT_HTML))) {
        throw new ApiError(
          'invalid_request',
          phrase('Formatting can be nested at most {most} levels deep.', { most: MAX_NESTING }),
          { field },
        )
      }
      await setImmediate()
    }
  }
}

async function drawFormulaeOf(readers: Readers, scope: Scope, texts: RichField[]) {
  const formulae = formulaeIn(texts.map(({ html }) => html))
  const most = FORMULA_LIMITS.perItem
  if (formulae.length > most) {
    throw new ApiError('too_large', phrase('Use at most {most} formulae.', { most }))
  }
  const { drawn, problems } = await findOrDraw(readers, scope, formulae)
  for (const [key, problem] of problems) {
    const holder = texts.find(({ html }) => formulaeIn([html]).map(formulaKey).includes(key))
    throw new ApiError('invalid_request', problem, { field: holder?.field })
  }
  await keepDrawn(scope, drawn)
}

/**
 * Makes an item's rich texts fit to store: cleans those that are not among the `stored` ones, draws
 * their formulae and shrinks their pictures. It can be long: call it outside a write.
 */
export async function cleanContent<Content extends RichContent>(
  readers: Readers,
  scope: Scope,
  content: Content,
  stored: RichContent = {},
) {
  const known = new Set(richTextsOf(stored).map(({ html }) => html))
  const texts = richTextsOf(content).filter(({ html }) => !known.has(html))
  await checkNesting(texts)
  const isLong = sum(texts.map(({ html }) => html.length + COST_OF_TEXT)) > SHORT_HTML
  const cleaned = await readers.run(scope, isLong ? Infinity : 0, cleanTexts, texts)
  await drawFormulaeOf(readers, scope, cleaned)
  await adoptPictures(scope, cleaned, content.blocks ?? [])
  const htmlOf = new Map(cleaned.map(({ field, html }) => [field, html]))
  const clean = mapRichTexts(content, (html, field) => htmlOf.get(field) ?? html)
  return clean as Omit<Content, 'blocks'> & { blocks?: CleanBlocks }
}
