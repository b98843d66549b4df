import { asOneTerm, scriptAsText } from './scripts'

const SYMBOLS = new Map(
  // eslint-disable-next-line lingui/no-unlocalized-strings -- LaTeX's commands, each with its sign
  `times × cdot · div ÷ pm ± mp ∓ le ≤ leq ≤ ge ≥ geq ≥ ne ≠ neq ≠ approx ≈ equiv ≡ sim ∼ propto ∝
  infty ∞ circ ° degree ° angle ∠ triangle △ perp ⊥ parallel ∥ to → rightarrow → leftarrow ←
  Rightarrow ⇒ Leftrightarrow ⇔ rightleftharpoons ⇌ in ∈ notin ∉ subset ⊂ cup ∪ cap ∩ emptyset ∅
  sum Σ prod Π int ∫ partial ∂ ldots … dots … cdots … lt < gt > prime ′ alpha α beta β gamma γ
  delta δ epsilon ε varepsilon ε eta η theta θ kappa κ lambda λ mu μ nu ν pi π rho ρ sigma σ tau τ
  phi φ varphi φ chi χ psi ψ omega ω Gamma Γ Delta Δ Theta Θ Lambda Λ Sigma Σ Phi Φ Omega Ω`
    .match(/\S+\s+\S+/g)!
    .map((pair) => pair.split(/\s+/) as [string, string]),
)

/** Commands that change only how their argument looks. */
const UNSPOKEN =
  /^(left|right|middle|[bB]igg?[lr]?|(display|text|script)style|math[a-z]+|boldsymbol|(no)?limits|hline|boxed|[!])$/
/** Their first argument is a setting, and no part of the formula. */
const TAKES_SETTING = /^(begin|end|color|textcolor|[hv]?phantom|[hm]space)$/
const TAKES_WORDS = /^(text[a-z]{0,2}|mbox|operatorname|ce|pu)$/
const SPACE = /^([,;: \\]|q?quad)$/
/** Becomes a space between letters or digits, and nothing elsewhere. */
const APART = '\t'
const MAX_DEPTH = 50

/** A formula on one line, as people type it: \frac{1}{2}x^2 gives 1/2 x². Other commands keep their names. */
export function latexToText(latex: string): string {
  const tokens = latex.match(/\\[a-zA-Z]+|\\?[^]/gu) ?? []
  let at = 0
  let depth = 0
  let inWords = false

  function readUntil(end?: string) {
    let text = ''
    while (at < tokens.length && tokens[at] !== end) text += readOne()
    at++
    return text
  }

  function argument() {
    while (tokens[at]?.trim() === '') at++
    return readOne().trim()
  }

  function command(name: string): string {
    if (/^[dtc]?frac$/.test(name)) {
      // So that 1½ does not read as 11/2.
      return `${APART}${asOneTerm(argument())}/${asOneTerm(argument())}${APART}`
    }
    if (name === 'sqrt') {
      const degree = tokens[at] === '[' && ++at ? scriptAsText('sup', readUntil(']')) : ''
      return `${degree}√${asOneTerm(argument())}`
    }
    if (TAKES_SETTING.test(name)) {
      const setting = argument()
      if (name === 'begin' && setting === 'array') argument()
      return name.endsWith('color') ? '' : ' '
    }
    if (UNSPOKEN.test(name)) {
      if (/^(left|right)$/.test(name) && tokens[at] === '.') at++
      return ''
    }
    if (TAKES_WORDS.test(name)) {
      inWords = true
      const words = readOne()
      inWords = false
      return name === 'ce' ? words.replace(/<=>/g, '⇌').replace(/->/g, '→') : words
    }
    if (SPACE.test(name)) return ' '
    return SYMBOLS.get(name) ?? (name.length > 1 ? APART + name + APART : name)
  }

  function read(token: string): string {
    if (token === '{') return readUntil('}')
    if (token === '^' || token === '_') {
      const text = argument()
      return /^[°′]$/.test(text) ? text : scriptAsText(token === '^' ? 'sup' : 'sub', text)
    }
    if (token === '&' || token === '~') return ' '
    if (token.startsWith('\\')) return command(token.slice(1))
    return token.trim() || (inWords ? ' ' : '')
  }

  function readOne(): string {
    const token = tokens[at++] ?? ''
    if (depth >= MAX_DEPTH) return token
    depth++
    const text = read(token)
    depth--
    return text
  }

  return readUntil()
    .replace(/([\p{L}\p{N}])\t+(?=[\p{L}\p{N}])/gu, '$1 ')
    .replace(/\t/g, '')
    .replace(/ +/g, ' ')
    .trim()
}
