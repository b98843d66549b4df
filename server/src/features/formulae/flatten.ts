/* eslint-disable lingui/no-unlocalized-strings, words/beside-values -- its strings are SVG */
import { createHash } from 'node:crypto'
import type { Drawing } from '@hybrid-school/core'
import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js'
import type { LiteText } from '@mathjax/src/js/adaptors/lite/Text.js'
import svgpath from 'svgpath'
import type { DrawnFormula } from './tables'

type Point = [x: number, y: number]
type Attributes = Record<string, string | undefined>

/** What an element inherits from those around it. */
interface Surroundings {
  transform: string
  color?: string
  /** Two opposite corners of the box that it is cut to. */
  clip?: Point[]
}

/** MathJax leaves the width of a table's rules to its style sheet. */
const RULE_WIDTH = 60
const COLOR = /^(#[0-9a-f]{3}|#[0-9a-f]{6}|[a-z]+)$/i

const numbersIn = (list = '') => list.split(/[\s,]+/).map(Number)

function placed<Points extends Point[]>(transform: string, ...points: Points) {
  const found: Point[] = []
  svgpath(points.map((point) => `M${point.join(' ')}`).join(''))
    .transform(transform)
    .iterate(([, x, y]) => void found.push([Math.round(x!), Math.round(y!)]))
  return found as { [Place in keyof Points]: Point }
}

function outlineOf(kind: string, attributes: Attributes) {
  const { x = 0, y = 0, width = 0, height = 0, x1, y1, x2, y2, cx, cy, rx, ry } = attributes
  if (kind === 'path') return attributes.d
  // The way round of the font's letters, or a hole would show where they overlap.
  if (kind === 'rect') return `M${x} ${y}h${width}v${height}h${-width}z`
  if (kind === 'line') return `M${x1} ${y1}L${x2} ${y2}`
  if (kind === 'polygon') return `M${attributes.points}z`
  if (kind !== 'ellipse') return undefined
  const half = (way: number) => `a${rx} ${ry} 0 1 0 ${way * 2 * Number(rx)} 0`
  return `M${Number(cx) - Number(rx)} ${cy}${half(1)}${half(-1)}`
}

function strokeOf(kind: string, attributes: Attributes) {
  const isLine = kind === 'line' || attributes.fill === 'none' || 'data-frame' in attributes
  return isLine ? Math.round(Number(attributes['stroke-width'])) || RULE_WIDTH : undefined
}

/** Only the straight middle of a stretched bracket is ever cut, so pulling its points in is enough. */
function cutTo(path: typeof svgpath, corners: Point[]) {
  const within = (value: number, axis: number) => {
    const ends = corners.map((corner) => corner[axis]!)
    return Math.min(Math.max(value, Math.min(...ends)), Math.max(...ends))
  }
  return path.iterate((segment) => {
    for (let at = 1; at < segment.length; at++) {
      segment[at] = within(segment[at] as number, segment[0] === 'V' ? 1 : (at - 1) % 2)
    }
  })
}

function enter({ kind, attributes }: LiteElement, outer: Surroundings): Surroundings {
  const { transform: own = '', fill, viewBox, x = 0, y = 0, width, height } = attributes
  const isColor = COLOR.test(fill ?? '') && fill !== 'none' && fill !== 'currentColor'
  const color = isColor ? (fill as string).toLowerCase() : outer.color
  const transform = `${outer.transform} ${own}`
  if (kind !== 'svg') return { ...outer, color, transform }
  const [left = 0, top = 0] = numbersIn(viewBox)
  return {
    color,
    transform: `${transform} translate(${x - left} ${y - top})`,
    clip: placed(transform, [+x, +y], [+x + +width, +y + +height]),
  }
}

/**
 * Turns MathJax's tree of groups into a path for each colour, which a phone draws as one view and
 * pdfkit with one call. Undefined if the formula has no size of its own.
 */
export function flatten(svg: LiteElement, spoken: string): DrawnFormula | undefined {
  const [left = 0, top = 0, width, height] = numbersIn(svg.attributes.viewBox)
  if (width === undefined || height === undefined) return undefined
  const shapes: DrawnFormula['shapes'] = {}
  const layers: Drawing['layers'] = []
  const words: Drawing['words'] = []

  function addWords({ children, attributes }: LiteElement, { transform }: Surroundings) {
    const [[x, y], [, below]] = placed(transform, [0, 0], [0, parseFloat(attributes['font-size'])])
    const text = children.map((child) => (child as LiteText).value).join('')
    words.push({ text, x, y, size: Math.abs(below - y) })
  }

  function addShape({ kind, attributes }: LiteElement, outline: string, around: Surroundings) {
    const { transform, color, clip } = around
    const [[x, y]] = placed(transform, [0, 0])
    const path = svgpath(outline).unshort().unarc().transform(transform).abs()
    const moved = (clip ? cutTo(path, clip) : path).translate(-x, -y)
    const shape = moved.round(0).rel().toString().replace(/^M/, 'm')
    const id = createHash('sha256').update(shape).digest('base64url').slice(0, 8)
    shapes[id] = shape

    const stroke = strokeOf(kind, attributes)
    const isBackground = 'data-bgcolor' in attributes
    let layer = layers.find((it) => it.color === color && it.stroke === stroke)
    if (!layer) layers[isBackground ? 'unshift' : 'push']((layer = { color, stroke, marks: [] }))
    layer.marks.push([id, x, y])
  }

  function visit(parent: LiteElement, outer: Surroundings) {
    for (const element of parent.children as LiteElement[]) {
      if (element.kind.startsWith('#')) continue
      const around = enter(element, outer)
      const outline = outlineOf(element.kind, element.attributes)
      if (outline) addShape(element, outline, around)
      else if (element.kind === 'text') addWords(element, around)
      else visit(element, around)
    }
  }

  visit(svg, { transform: `translate(${-left} 0)` })
  const size = {
    width: Math.round(width),
    ascent: Math.round(-top),
    depth: Math.round(height + top),
  }
  return { drawing: { ...size, spoken, layers, words }, shapes }
}
