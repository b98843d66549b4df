/* eslint-disable lingui/no-unlocalized-strings -- signs and LaTeX, which no language changes */
import { phrase, type Phrase } from '@hybrid-school/core'

export interface Key {
  sign: string
  /** In MathLive's terms, #@ is what stands before the caret, #0 what is selected and #? a box to fill. */
  latex: string
  /** For a sign that a screen reader would not make sense of. */
  name?: Phrase
}

const typed = (signs: string) => [...signs].map((sign): Key => ({ sign, latex: sign }))

/** From pairs such as "α alpha". */
const commands = (pairs: string) =>
  pairs.split(', ').map((pair): Key => {
    const [sign = '', command = sign] = pair.split(' ')
    return { sign, latex: `\\${command}` }
  })

const shape = (sign: string, latex: string, name: Phrase): Key => ({ sign, latex, name })

/**
 * Six to a row, so that each fits a thumb on the narrowest phone. MathLive's own keyboard has ten,
 * and takes the foot of the window, which in a phone's web view is the field itself.
 */
export const KEY_PAGES: { sign: string; name: Phrase; keys: Key[] }[] = [
  {
    sign: '123',
    name: phrase('Numbers'),
    keys: [
      ...typed('789'),
      ...commands('÷ div'),
      shape('▫/▫', '\\frac{#@}{#?}', phrase('Fraction')),
      shape('√▫', '\\sqrt{#0}', phrase('Square root')),
      ...typed('456'),
      ...commands('× times'),
      shape('▫ⁿ', '#@^{#?}', phrase('To the power of')),
      shape('▫ₙ', '#@_{#?}', phrase('With an index')),
      ...typed('123'),
      { sign: '−', latex: '-' },
      ...typed('()0.=+xy'),
    ],
  },
  {
    sign: '≤ ∑',
    name: phrase('Signs'),
    keys: [
      ...typed('<>'),
      ...commands('≤ le, ≥ ge, ≠ ne, ≈ approx, ± pm, · cdot, % %, ∞ infty, → to'),
      { sign: '°', latex: '^{\\circ}' },
      ...commands('sin, cos, tan, log, ln, ∠ angle, ∈ in, ∪ cup, ∩ cap'),
      ...typed(',[]'),
      shape('ⁿ√▫', '\\sqrt[#?]{#0}', phrase('Root')),
      shape('|▫|', '\\left|#0\\right|', phrase('Absolute value')),
      shape('∑', '\\sum_{#?}^{#?}', phrase('Sum')),
      shape('∫', '\\int_{#?}^{#?}', phrase('Integral')),
      shape('lim', '\\lim_{#?}', phrase('Limit')),
      shape('▫⃗', '\\vec{#@}', phrase('Vector')),
    ],
  },
  { sign: 'abc', name: phrase('Small letters'), keys: typed('abcdefghijklmnopqrstuvwxyz') },
  { sign: 'ABC', name: phrase('Capitals'), keys: typed('ABCDEFGHIJKLMNOPQRSTUVWXYZ') },
  {
    sign: 'π α',
    name: phrase('Greek letters'),
    keys: commands(
      'π pi, α alpha, β beta, γ gamma, δ delta, ε varepsilon, η eta, θ theta, λ lambda, μ mu, ν nu, ρ rho, σ sigma, τ tau, φ varphi, ω omega, Δ Delta, Ω Omega',
    ),
  },
]
