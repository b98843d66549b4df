import { DomUtils } from 'htmlparser2'
import { findAll, isTag, parseMarkup, textContent, type Node } from './tree'

/** About what a cheap phone draws in a fifth of a second, counted in characters of plain text. */
const MOST_WEIGHT = 6000
const WEIGHTS = { span: 200, img: 300, td: 80, th: 80, p: 40 }

const weightOf = (node: Node) =>
  Object.entries(WEIGHTS).reduce(
    (sum, [name, weight]) => sum + weight * findAll([node], name).length,
    textContent(node).length,
  )

const isHeading = (node: Node | undefined) => !!node && isTag(node) && /^h\d$/.test(node.name)

/** Cuts a long text of ours into blocks that open quickly: at a heading where it can, and never in a table or list. */
export function splitIntoSections(html: string) {
  const nodes = parseMarkup(html)
  const weights = nodes.map(weightOf)
  if (weights.reduce((sum, weight) => sum + weight, 0) <= MOST_WEIGHT * 1.5) return [html]

  const sections: Node[][] = [[]]
  let weight = 0
  nodes.forEach((node, index) => {
    const room = isHeading(node) ? MOST_WEIGHT / 2 : MOST_WEIGHT
    if (weight > 0 && weight + weights[index]! > room && !isHeading(nodes[index - 1])) {
      sections.push([])
      weight = 0
    }
    sections[sections.length - 1]!.push(node)
    weight += weights[index]!
  })
  return sections.map((section) => DomUtils.getOuterHTML(section, { encodeEntities: 'utf8' }))
}
