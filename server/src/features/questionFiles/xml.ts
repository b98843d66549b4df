import { MAX_NESTING, phrase } from '@hybrid-school/core'
import { escaped, openTag, type Element, type Node } from '@hybrid-school/core/foreign'
import { DomHandler, DomUtils, Parser } from 'htmlparser2'
import { ApiError } from '../../platform/http/apiError'
import { skip } from './shape'

export type { Element }

const unclosed = new WeakSet<object>()

class GuardedHandler extends DomHandler {
  override onopentag(name: string, attributes: Record<string, string>) {
    if (this.tagStack.length > MAX_NESTING) {
      const words = phrase('This file is nested more than {most} levels deep.', {
        most: MAX_NESTING,
      })
      throw new ApiError('too_large', words)
    }
    super.onopentag(name, attributes)
  }

  override onclosetag(_name?: string, isImplied?: boolean) {
    if (isImplied) unclosed.add(this.tagStack.at(-1)!)
    super.onclosetag()
  }
}

/** The root element. The parser reads no DTD, so it expands no entity and fetches nothing. */
export function parseXml(text: string): Element | undefined {
  const handler = new GuardedHandler(undefined, { xmlMode: true })
  new Parser(handler, { xmlMode: true }).end(text)
  return handler.root.children.find(DomUtils.isTag)
}

/** A question that was cut short may have lost the options that matter. */
export function assertWhole(question: Element) {
  if (unclosed.has(question)) skip(phrase('The file is cut short or damaged here.'))
}

/** One spelling for `qti-simple-choice`, `simpleChoice` and `imsqti:simpleChoice`. */
const plainName = (name: string) =>
  /[A-Z:-]/.test(name) ? name.replace(/^.*:|^qti-|-/g, '').toLowerCase() : name

/** Kept on the element, as each is asked its name many times. */
export const nameOf = (element: Element & { plainName?: string }) =>
  (element.plainName ??= plainName(element.name))

export function attribute(element: Element | undefined, name: string) {
  for (const key in element?.attribs) if (plainName(key) === name) return element.attribs[key]
  return undefined
}

export const childrenOf = (element: Element | undefined, name?: string) =>
  (element?.children ?? []).filter(
    (node): node is Element => DomUtils.isTag(node) && (!name || nameOf(node) === name),
  )

export const childOf = (element: Element | undefined, name: string) =>
  element?.children.find((node): node is Element => DomUtils.isTag(node) && nameOf(node) === name)

export function allIn(element: Element | undefined, name: string | RegExp, found: Element[] = []) {
  for (const node of element?.children ?? []) {
    if (!DomUtils.isTag(node)) continue
    if (typeof name === 'string' ? nameOf(node) === name : name.test(nameOf(node))) found.push(node)
    allIn(node, name, found)
  }
  return found
}

export const textOf = (element: Element | undefined) =>
  element ? DomUtils.textContent(element).trim() : ''

type Replace = (element: Element) => string | undefined

/** What is inside an element, as HTML. `replace` may give something else for any element. */
export function innerHtml(element: Element | undefined, replace?: Replace): string {
  function write(node: Node): string {
    // XML does not know HTML's entities, so they are still to be read.
    if (DomUtils.isText(node)) return escaped(node.data).replace(/&amp;(?=[a-z]{2,8};)/gi, '&')
    if (DomUtils.isCDATA(node)) return DomUtils.textContent(node)
    if (!DomUtils.isTag(node)) return ''
    const name = node.name.replace(/^.*:/, '')
    const end = /^(br|hr|img)$/.test(name) ? '' : `</${name}>`
    return replace?.(node) ?? openTag(name, node.attribs) + innerHtml(node, replace) + end
  }
  return (element?.children ?? []).map(write).join('')
}
