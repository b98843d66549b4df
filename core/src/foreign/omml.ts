import type { NoteLoss } from './losses'
import { elementsIn, isTag, isText, nameOf, textContent, type Element, type Node } from './tree'

// Word's formulae (ECMA-376, part 1, 22.1), as in a .docx or on the clipboard. The one library for
// this needs a browser's DOM, and was last released in 2017.

const SIGNS: Record<string, string> = {
  ...{ '\\': '\\backslash ', '^': '\\wedge ', '~': '\\sim ', '−': '-', '\u00a0': '~' },
  ...{ '{': '\\{', '}': '\\}', '%': '\\%', '#': '\\#', $: '\\$', _: '\\_', '&': '\\&' },
  ...{ '⟨': '\\langle ', '⟩': '\\rangle ', '〈': '\\langle ', '〉': '\\rangle ', '‖': '\\Vert ' },
  ...{ ' ': '\\ ', '⌊': '\\lfloor ', '⌋': '\\rfloor ', '⌈': '\\lceil ', '⌉': '\\rceil ' },
  ...{ '∑': '\\sum ', '∏': '\\prod ', '∫': '\\int ', '∬': '\\iint ', '∭': '\\iiint ' },
  ...{ '∮': '\\oint ', '⋃': '\\bigcup ', '⋂': '\\bigcap ', '\u2061': '', '\u200b': '' },
}

const ACCENTS: Record<string, string> = {
  ...{ '\u0300': 'grave', '\u0301': 'acute', '\u0302': 'hat', '\u0303': 'tilde' },
  ...{ '\u0304': 'bar', '\u0305': 'overline', '\u0306': 'breve', '\u0307': 'dot' },
  ...{ '\u0308': 'ddot', '\u030c': 'check', '\u20d6': 'overleftarrow', '\u20d7': 'vec' },
}

const ALPHABETS: Record<string, string> = {
  'double-struck': 'mathbb',
  script: 'mathcal',
  fraktur: 'mathfrak',
}

/** Those that LaTeX has a command for. */
export const FUNCTION =
  /^((arc)?(sin|cos|tan)|(sin|cos|tan)h|sec|csc|cot|log|ln|exp|lim|max|min|det)$/

const signs = (text: string) => [...text].map((each) => SIGNS[each] ?? each).join('')

/** A setting of a structure, such as a fraction's `type`. One with no value is switched on. */
function setting(element: Element, name: string) {
  const [found] = elementsIn(elementsIn(element, `${nameOf(element)}pr`)[0], name)
  return found && (found.attribs['m:val'] ?? found.attribs.val ?? 'on')
}

const isOn = (element: Element, name: string) => /^(on|1|true)$/.test(setting(element, name) ?? '')

function runOf(run: Element, aligning: boolean) {
  // In a .docx the characters are in <m:t>; on the clipboard they are loose.
  const held = elementsIn(run, 't')
  const text = textContent(held.length > 0 ? held : run).replace(/\s*\n\s*/g, ' ')
  if (isOn(run, 'nor')) return `\\text{${text.replaceAll('\\', '∖').replace(/[{}$%#&_]/g, '\\$&')}}`
  if (FUNCTION.test(text.trim())) return `\\${text.trim()} `
  const latex = signs(text)
  const upright = setting(run, 'sty') === 'p' && /[a-z]/i.test(text)
  const alphabet = ALPHABETS[setting(run, 'scr') ?? ''] ?? (upright && 'mathrm')
  if (alphabet) return `\\${alphabet}{${latex}}`
  return aligning ? latex.replaceAll('\\&', '&') : latex
}

/** The LaTeX of an `<m:oMath>` element. */
export function ommlToLatex(math: Element, noteLoss: NoteLoss) {
  const all = (nodes: Node[] = [], aligning = false): string =>
    nodes.map((node) => latexOf(node, aligning)).join('')

  function latexOf(node: Node, aligning: boolean): string {
    if (isText(node)) return signs(node.data.trim())
    if (!isTag(node) || nameOf(node).endsWith('pr')) return ''
    const part = (name: string) => all(elementsIn(node, name)[0]?.children)
    const parts = (parent: Element, aligned = false) =>
      elementsIn(parent, 'e').map(({ children }) => all(children, aligned))
    const script = (sign: string, name: string) =>
      part(name).replace(/.+/s, (it) => `${sign}{${it}}`)
    const scripts = () => script('_', 'sub') + script('^', 'sup')

    switch (nameOf(node)) {
      case 'r':
        return runOf(node, aligning)
      case 'f': {
        const [above, below] = [part('num'), part('den')]
        const type = setting(node, 'type')
        if (type === 'lin') return `{${above}}/{${below}}`
        return type === 'noBar' ? `{{${above}}\\atop{${below}}}` : `\\frac{${above}}{${below}}`
      }
      case 'ssup':
      case 'ssub':
      case 'ssubsup':
        return `{${part('e')}}${scripts()}`
      case 'spre':
        return `{}${scripts()}{${part('e')}}`
      case 'rad':
        return `\\sqrt${part('deg').replace(/.+/s, '[$&]')}{${part('e')}}`
      case 'nary':
        return `${signs(setting(node, 'chr') ?? '∫')}${scripts()}{${part('e')}}`
      case 'd': {
        const sign = (name: string, usual: string) => signs(setting(node, name) ?? usual)
        const inner = parts(node).join(sign('sepchr', '|'))
        return `\\left${sign('begchr', '(') || '.'}${inner}\\right${sign('endchr', ')') || '.'}`
      }
      case 'm': {
        const rows = elementsIn(node, 'mr').map((row) => parts(row).join(' & '))
        return `\\begin{matrix}${rows.join(' \\\\ ')}\\end{matrix}`
      }
      case 'eqarr':
        return `\\begin{aligned}${parts(node, true).join(' \\\\ ')}\\end{aligned}`
      case 'limlow':
        return `\\underset{${part('lim')}}{${part('e')}}`
      case 'limupp':
        return `\\overset{${part('lim')}}{${part('e')}}`
      case 'acc': {
        const accent = ACCENTS[setting(node, 'chr') ?? '\u0302']
        if (!accent) noteLoss({ kind: 'formula' })
        return accent ? `\\${accent}{${part('e')}}` : part('e')
      }
      case 'bar':
        return `\\${setting(node, 'pos') === 'top' ? 'over' : 'under'}line{${part('e')}}`
      case 'groupchr': {
        const side = setting(node, 'pos') === 'top' ? 'over' : 'under'
        const sign = setting(node, 'chr') ?? '⏟'
        return `\\${side}${/[⏞⏟]/.test(sign) ? 'brace' : `set{${signs(sign)}}`}{${part('e')}}`
      }
      case 'borderbox':
        return `\\boxed{${part('e')}}`
      case 'phant':
        return setting(node, 'show') && !isOn(node, 'show') ? `\\phantom{${part('e')}}` : part('e')
      case 'del':
        return ''
      default:
        return all(node.children, aligning)
    }
  }
  return all(math.children)
}
