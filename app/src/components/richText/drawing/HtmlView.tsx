import {
  leavesOf,
  parseRichText,
  type Formula,
  type RichBlock,
  type RichInline,
} from '@hybrid-school/core'
import { memo, useDeferredValue, useEffect, useMemo, useReducer } from 'react'
import { useWindowDimensions } from 'react-native'
import { useOnline } from '../../../api/connectivity'
import { fetchFormulae, isUnknownFormula } from '../../../api/formulae'
import { useApi } from '../../../stores/session'
import { sizes, typeScale } from '../../../theme'
import type { RichTextLook } from '../PlainText'
import { Blocks } from './Blocks'
import { SettingContext, type Setting } from './setting'

/** What the sides of a page, a card and an option's letter take from a phone's width. */
const MARGINS = 112
/** Enough for a lesson's usual part: the rest costs a frame of its own. */
const PARAGRAPHS_AT_ONCE = 32

// The parser's first run is by far its slowest. Home loads this file ahead, so no tap waits for it.
// eslint-disable-next-line lingui/no-unlocalized-strings -- never shown
parseRichText('<h2>A</h2><p>a &lt; <em>b</em> <span data-latex="c"></span></p>')

const formulaeOf = (blocks: RichBlock[]) =>
  leavesOf(blocks)
    .flatMap<RichBlock | RichInline>((leaf) => (leaf.type === 'paragraph' ? leaf.inlines : leaf))
    .flatMap((part) => ('formula' in part ? part.formula : []))

/** A long text starts with its top, so that it shows at once. One drawn out of sight is whole by its turn. */
function useDrawnSoFar(blocks: RichBlock[]) {
  const top = useMemo(() => {
    let before = 0
    return blocks.filter((block) => {
      if (before >= PARAGRAPHS_AT_ONCE) return false
      before += leavesOf([block]).length
      return true
    })
  }, [blocks])
  return useDeferredValue(blocks, top.length < blocks.length ? top : undefined)
}

function FetchUnknown({ formulae, onFetched }: { formulae: Formula[]; onFetched(): void }) {
  const api = useApi()
  const online = useOnline()
  useEffect(() => {
    if (online) void fetchFormulae(api, formulae.filter(isUnknownFormula)).then(onFetched)
  }, [api, online, formulae, onFetched])
  return null
}

export const HtmlView = memo(function HtmlView(
  props: RichTextLook & { html: string; isEssay?: boolean },
) {
  const { html, isEssay, variant = 'reading', color = 'text', level, inControl } = props
  const blocks = useMemo(() => parseRichText(html, { isEssay }), [html, isEssay])
  const formulae = useMemo(() => formulaeOf(blocks), [blocks])
  const [, redraw] = useReducer((count: number) => count + 1, 0)
  const unknown = formulae.filter(isUnknownFormula).length

  const { width, fontScale } = useWindowDimensions()
  const size = typeScale[variant].fontSize * fontScale
  const room = Math.min(width, sizes.column) - MARGINS
  const setting = useMemo<Setting>(
    () => ({ variant, color, inControl, size, room, unknown }),
    [variant, color, inControl, size, room, unknown],
  )
  return (
    <SettingContext value={setting}>
      {unknown > 0 && <FetchUnknown formulae={formulae} onFetched={redraw} />}
      <Blocks blocks={useDrawnSoFar(blocks)} level={level} />
    </SettingContext>
  )
})
