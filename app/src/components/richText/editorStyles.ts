import { colors, fonts, radius, sizes, space, typeScale } from '../../theme'

const { fontSize, lineHeight } = typeScale.reading

export const scaledText = (scale: number) => ({
  fontSize: `${fontSize * scale}px`,
  lineHeight: `${lineHeight * scale}px`,
})

// A phone's web view does not have the app's fonts, and uses the system's.
export const EDITOR_CSS = `
.rich-text { position: absolute; inset: 0; display: flex; flex-direction: column;
  font: ${fontSize}px/${lineHeight}px ${fonts.body}, system-ui, sans-serif; color: ${colors.text} }
.rich-text [role=toolbar] { display: flex; padding: 2px ${space.xs}px;
  border-bottom: 1px solid ${colors.divider} }
.rich-text button { width: ${sizes.touch}px; height: ${sizes.touch}px; border: 0; padding: 0;
  border-radius: ${radius.md}px; background: none; color: inherit; font: inherit; cursor: pointer }
.rich-text button:active { background: ${colors.track} }
.rich-text button[aria-pressed=true] { background: ${colors.navy}; color: ${colors.onNavy} }
.rich-text .bold, .rich-text .heading { font-weight: bold }
.rich-text .italic { font-style: italic; font-family: serif }
.rich-text .underline { text-decoration: underline }
.rich-text .bulletList { font-size: 26px }
.rich-text .sheet { flex: 1; min-height: 0; display: flex }
.rich-text .tiptap { flex: 1; min-width: 0; overflow-y: auto; padding: ${space.md}px ${space.lg}px;
  outline-offset: -2px; outline-color: ${colors.accent};
  border-radius: 0 0 ${radius.control}px ${radius.control}px }
.rich-text .tiptap :is(p, ul, ol, h2, h3) { margin: 0 0 ${space.sm}px }
.rich-text .tiptap :is(h2, h3) { font-size: ${typeScale.heading.fontSize / fontSize}em }
`
