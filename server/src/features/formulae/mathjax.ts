import { latexToText, type Formula, type Locale } from '@hybrid-school/core'
import { MathJaxMhchemFontExtension } from '@mathjax/mathjax-mhchem-font-extension/js/svg.js'
import { MathJaxNewcmFont } from '@mathjax/mathjax-newcm-font/js/svg.js'
import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js'
import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js'
import type { MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js'
import { SerializedMmlVisitor } from '@mathjax/src/js/core/MmlTree/SerializedMmlVisitor.js'
import { RegisterHTMLHandler } from '@mathjax/src/js/handlers/html.js'
import { TeX } from '@mathjax/src/js/input/tex.js'
import '@mathjax/src/js/input/tex/ams/AmsConfiguration.js'
import '@mathjax/src/js/input/tex/boldsymbol/BoldsymbolConfiguration.js'
import '@mathjax/src/js/input/tex/cancel/CancelConfiguration.js'
import '@mathjax/src/js/input/tex/color/ColorConfiguration.js'
import '@mathjax/src/js/input/tex/configmacros/ConfigMacrosConfiguration.js'
import '@mathjax/src/js/input/tex/enclose/EncloseConfiguration.js'
import '@mathjax/src/js/input/tex/gensymb/GensymbConfiguration.js'
import '@mathjax/src/js/input/tex/mathtools/MathtoolsConfiguration.js'
import '@mathjax/src/js/input/tex/mhchem/MhchemConfiguration.js'
import '@mathjax/src/js/input/tex/textcomp/TextcompConfiguration.js'
import '@mathjax/src/js/input/tex/textmacros/TextMacrosConfiguration.js'
import '@mathjax/src/js/input/tex/upgreek/UpgreekConfiguration.js'
import { mathjax } from '@mathjax/src/js/mathjax.js'
import { SVG } from '@mathjax/src/js/output/svg.js'
import '@mathjax/src/js/util/asyncLoad/esm.js'
import speech from 'speech-rule-engine'
import { flatten } from './flatten'

// None that makes a link, loads code or defines a macro.
const PACKAGES = [
  ...['base', 'ams', 'boldsymbol', 'cancel', 'color', 'configmacros', 'enclose', 'gensymb'],
  ...['mathtools', 'mhchem', 'textcomp', 'textmacros', 'upgreek'],
]

const MACROS = {
  // A true tag sits at the page's edge, and a drawing has no page.
  tag: ['\\qquad\\text{(#1)}', 1],
  // The maths keyboard writes these.
  ...{ exponentialE: '\\mathrm{e}', imaginaryI: '\\mathrm{i}', differentialD: '\\mathrm{d}' },
  ...{ mleft: '\\left', mright: '\\right', doubleprime: '\\prime\\prime' },
  placeholder: ['\\square', 1],
}

/** The speech engine takes seconds over more MathML than this, and nobody could follow the result. */
const MAX_SPOKEN_MATHML = 20_000
/** In thousandths of the text's size. A phone has no memory for a larger drawing. */
const MAX_SIDE = 150_000

const adaptor = liteAdaptor()
RegisterHTMLHandler(adaptor)
const output = new SVG({
  fontData: MathJaxNewcmFont,
  fontCache: 'none',
  linebreaks: { inline: false },
})
output.addExtension(MathJaxMhchemFontExtension)
const toMathMl = new SerializedMmlVisitor()

/** The engine's rules for each language. It has none for Portuguese, and only these for Spanish. */
const SPEECH_RULES: Partial<Record<Locale, string>> = { en: 'clearspeak', es: 'mathspeak' }

let engineLocale: Locale | undefined

async function speak(mathMl: string, locale: Locale) {
  if (engineLocale !== locale) {
    await speech.setupEngine({ locale, domain: SPEECH_RULES[locale]!, modality: 'speech' })
    await speech.engineReady()
    engineLocale = locale
  }
  // In English it says "empty" for each space.
  return speech
    .toSpeech(mathMl)
    .replace(/ ?\bempty\b(?! set)/g, '')
    .trim()
}

/** The formula's SVG and MathML. Each has a reader of its own, so that what one declares cannot change the next. */
function convert({ latex, display }: Formula) {
  const input = new TeX({
    packages: PACKAGES,
    macros: MACROS,
    formatError(_jax: unknown, error: Error) {
      throw error
    },
  })
  const page = mathjax.document('', { InputJax: input, OutputJax: output })
  const container = page.convert(latex, { display }) as LiteElement
  return { svg: adaptor.tags(container, 'svg')[0], tree: input.parseOptions.root }
}

/** Where the engine cannot serve, it is the formula as typed text, which a screen reader says in its own language. */
async function spokenForm(latex: string, tree: MmlNode, locale: Locale) {
  const mathMl = toMathMl.visitTree(tree).replace(/ data-latex(-item)?="[^"]*"/g, '')
  // The arrows of chemistry are characters of MathJax's own, which have no names.
  const isSpeakable = mathMl.length <= MAX_SPOKEN_MATHML && !/\\(ce|pu)\b/.test(latex)
  const spoken = isSpeakable && locale in SPEECH_RULES && (await speak(mathMl, locale))
  return spoken || latexToText(latex)
}

/** Throws what MathJax has to say of bad LaTeX. Undefined if it is too large, or has no size. */
export async function typeset(formula: Formula, locale: Locale) {
  const { svg, tree }: ReturnType<typeof convert> = await mathjax.handleRetriesFor(() =>
    convert(formula),
  )
  const drawn = svg && flatten(svg, await spokenForm(formula.latex, tree, locale))
  if (!drawn) return undefined
  const { width, ascent, depth } = drawn.drawing
  return Math.max(width, ascent + depth) <= MAX_SIDE ? drawn : undefined
}
