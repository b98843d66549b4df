import { colors, fonts, radius, sizes, space, tones, typeScale } from '../../../theme'

const { fontSize, lineHeight } = typeScale.reading

export const scaledText = (scale: number) => ({
  fontSize: `${fontSize * scale}px`,
  lineHeight: `${lineHeight * scale}px`,
})

/** With the toolbar, it fits above the keyboard of a small phone. Longer text scrolls inside. */
const TEXT_HEIGHT = 228
const LINE_CSS = `1px solid ${colors.divider}`

// A phone's web view does not have the app's fonts, and uses the system's.
const FRAME_CSS = `
.rich-text { width: 100%; min-width: 0; align-self: flex-start; color: ${colors.text};
  font: ${fontSize}px/${lineHeight}px ${fonts.body}, system-ui, sans-serif }
.rich-text :focus-visible { outline: 2px solid ${colors.accent}; outline-offset: -2px }
.rich-text button { min-width: ${sizes.touch}px; min-height: ${sizes.touch}px; border: 0; padding: 0;
  border-radius: ${radius.md}px; background: none; color: inherit; font: inherit; cursor: pointer }
.rich-text button:active { background: ${colors.track} }
.rich-text [role=toolbar] { display: flex; overflow-x: auto; padding: 2px ${space.xs}px; border-bottom: ${LINE_CSS} }
.rich-text.compact [role=toolbar] { border-top: ${LINE_CSS}; border-bottom: 0 }
.rich-text [role=toolbar] button { flex: none; display: grid; place-items: center }
@media (pointer: coarse) {
  .rich-text [role=toolbar] { padding-right: ${space.xxl}px;
    mask-image: linear-gradient(to left, transparent, ${colors.text} ${sizes.touch}px) }
}
@media (pointer: fine) {
  .rich-text [role=toolbar] { flex-wrap: wrap }
  .rich-text [role=toolbar] button { min-width: 34px; min-height: 36px }
}
.rich-text [role=toolbar] svg { width: 20px; fill: none; stroke: currentColor; stroke-width: 1.7;
  stroke-linecap: round; stroke-linejoin: round }
.rich-text :is(.tool-bold, .tool-heading) { font-weight: bold }
.rich-text .tool-italic { font-style: italic; font-family: serif }
.rich-text .tool-underline { text-decoration: underline }
.rich-text .tool-bulletList { font-size: 26px }
`

const TEXT_CSS = `
.rich-text .tiptap { box-sizing: border-box; height: ${TEXT_HEIGHT}px; overflow: auto;
  padding: 14px ${space.lg}px; border-radius: ${radius.control}px }
@media (min-height: 700px) and (pointer: fine) {
  .rich-text .tiptap { height: auto; min-height: ${TEXT_HEIGHT}px; max-height: 55vh }
}
.rich-text:is(.compact, :has(.panel)) .tiptap { height: auto; min-height: 0; max-height: ${TEXT_HEIGHT}px }
.rich-text.reading .tiptap { height: auto; min-height: 0; max-height: none; padding: 0; border-radius: 0 }
.rich-text .tiptap :is(p, ul, ol, h1, h2, h3, h4, pre, blockquote, table) { margin: 0 0 ${space.sm}px }
.rich-text .tiptap :is(p, h1, h2, h3, h4) { unicode-bidi: plaintext; text-align: start }
.rich-text .tiptap > :last-child, .rich-text .tiptap :is(td, th) > :last-child { margin-bottom: 0 }
.rich-text .tiptap :is(h1, h2) { font-size: ${typeScale.heading.fontSize / fontSize}em }
.rich-text .tiptap :is(sup, sub) { line-height: 0 }
.rich-text .tiptap a { color: ${colors.accentText} }
.rich-text .tiptap :is(pre, code) { background: ${colors.canvas}; border-radius: ${space.xs}px }
.rich-text .tiptap pre { padding: ${space.sm}px }
.rich-text .tiptap blockquote { padding-inline-start: ${space.md}px; border-inline-start: 3px solid ${colors.accent} }
.rich-text .tiptap table { width: 100%; border-collapse: collapse }
.rich-text .tiptap :is(td, th) { min-width: 3em; padding: ${space.xs}px ${space.sm}px; vertical-align: top;
  border: 1px solid ${colors.fieldBorder} }
.rich-text .tiptap :is(th, .selectedCell) { background: ${colors.canvas} }
.rich-text .formula { display: inline-block; min-width: 1em; min-height: 1em; padding: 0 2px;
  border-radius: ${space.xs}px; direction: ltr; white-space: normal; cursor: pointer }
.rich-text .formula.display { display: block; text-align: center }
.rich-text .formula[data-bad] { color: ${colors.bad}; background: ${tones.bad.fill}; text-decoration: underline wavy }
.rich-text .media { display: block; width: fit-content; max-width: 100%; cursor: pointer }
.rich-text .media :is(img, audio) { display: block; max-width: 100%; max-height: 160px }
.rich-text .media small { color: ${colors.muted} }
.rich-text .ProseMirror-selectednode { background: ${colors.accentTint}; outline: 1px solid ${colors.accent} }
`

const PANELS_CSS = `
.rich-text .panel { display: flex; flex-direction: column; gap: ${space.sm}px; padding: ${space.sm}px;
  border-top: ${LINE_CSS}; background: ${colors.canvas}; font-size: 14px }
.rich-text .row { display: flex; flex-flow: row wrap; align-items: center; gap: ${space.sm}px }
.rich-text :is(.row, .keys) > button { background: ${colors.surface}; border: 1px solid ${colors.border} }
.rich-text .row > button { padding: 0 ${space.md}px }
.rich-text .row > .main { padding: 0 ${space.xl}px; border: 0; background: ${colors.accent}; color: ${colors.navy} }
.rich-text .panel :is(input:not([type]), textarea, math-field) { display: block; box-sizing: border-box;
  width: 100%; min-height: ${sizes.touch}px; padding: ${space.sm}px; font-size: ${fontSize}px;
  border: 1px solid ${colors.fieldBorder}; border-radius: ${radius.md}px; background: ${colors.surface};
  color: inherit; resize: vertical }
.rich-text .panel input { font-family: inherit }
.rich-text .panel math-field { font-size: 20px; resize: none; --caret-color: ${colors.accentText} }
.rich-text math-field::part(virtual-keyboard-toggle), .rich-text math-field::part(menu-toggle) { display: none }
.rich-text .panel [role=alert] { margin: 0; color: ${colors.bad} }
.rich-text .preview { min-height: ${sizes.touch}px; overflow: auto hidden; padding: ${space.xs}px; font-size: 20px; text-align: center }
.rich-text .tick { display: flex; align-items: center; gap: ${space.xs}px; min-height: ${sizes.touch}px;
  accent-color: ${colors.navy} }
.rich-text :is(.ways, .pages) { display: flex }
.rich-text :is(.ways, .pages) button { flex: auto; min-width: 0 }
.rich-text .keyboard { display: grid; gap: 2px }
.rich-text .keys { display: grid; grid-template-columns: repeat(6, minmax(0, 1fr)); gap: 2px }
.rich-text .keys.moves { grid-template-columns: repeat(3, 1fr) }
.rich-text .keys > button { min-width: 0; font-size: ${fontSize}px; border-radius: ${space.sm}px; touch-action: manipulation }
.rich-text .keys > button:active { background: ${colors.track} }
.rich-text button[aria-pressed=true] { background: ${colors.navy}; color: ${colors.onNavy} }
`

export const EDITOR_CSS = FRAME_CSS + TEXT_CSS + PANELS_CSS
