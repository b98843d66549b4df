import { setImmediate } from 'node:timers/promises'
import {
  phrase,
  type Block,
  type BlockInput,
  MAX_NESTING,
  sum,
  watchNesting,
} from '@hybrid-school/core'
import type { Scope } from '../../../platform/db/scope'
import { ApiError } from '../../../platform/http/apiError'
import type { Readers } from '../../../platform/workers/readers'
import { cleanTexts } from './html'

/** Blocks whose HTML is fit to store: it came from `cleanBlocks`, or from the database. */
export type CleanBlocks = BlockInput[] & { readonly clean: true }

/** This much HTML, however dense its tags, is dealt with in a few milliseconds. */
const SHORT_HTML = 16_000

/** Reads the texts a piece at a time, so that students' requests are served in between. */
async function checkNesting(texts: Map<number, string>) {
  for (const [index, html] of texts) {
    const isTooDeepAfter = watchNesting()
    for (let at = 0; at < html.length; at += SHORT_HTML) {
      if (isTooDeepAfter(html.slice(at, at + SHORT_HTML))) {
        throw new ApiError(
          'invalid_request',
          phrase('Formatting can be nested at most {most} levels deep.', { most: MAX_NESTING }),
          { field: `blocks.${index}.html` },
        )
      }
      await setImmediate()
    }
  }
}

/** Cleans the texts that are not among the `stored` ones. It can be long: call it outside a write. */
export async function cleanBlocks(
  readers: Readers,
  scope: Scope,
  blocks: BlockInput[],
  stored: Block[],
) {
  const known = new Set(stored.map(({ html }) => html))
  const texts = new Map<number, string>()
  blocks.forEach(({ type, html }, index) => {
    if (type === 'text' && html && !known.has(html)) texts.set(index, html)
  })
  await checkNesting(texts)
  const isLong = sum([...texts.values()].map(({ length }) => length)) > SHORT_HTML
  const cleaned = await readers.run(scope, isLong ? Infinity : 0, cleanTexts, texts)
  return blocks.map((block, index) => ({
    ...block,
    html: cleaned.get(index) ?? block.html,
  })) as CleanBlocks
}
