import { DomUtils, parseDocument } from 'htmlparser2'

export type Node = ReturnType<typeof parseDocument>['children'][number]
export type Element = Extract<Node, { attribs: unknown }>

export const { isTag, isText, textContent } = DomUtils

/** Reads HTML, and the XML that sits in it. Names come out in lower case. */
export const parseMarkup = (markup: string) =>
  parseDocument(markup, { recognizeSelfClosing: true, recognizeCDATA: true }).children

/** Without its namespace's prefix. */
export const nameOf = (element: Element) => element.name.replace(/^.*:/, '')

export const elementsIn = (element: Element | undefined, name?: string) =>
  (element?.children ?? []).filter(isTag).filter((child) => !name || nameOf(child) === name)

export const findAll = (nodes: Node[], name: string) =>
  DomUtils.findAll((element) => nameOf(element) === name, nodes)

export const classesOf = (element: Element) => element.attribs.class?.split(/\s+/) ?? []

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' }

export const escaped = (text: string) => text.replace(/[&<>"]/g, (each) => ENTITIES[each]!)

export function openTag(name: string, attributes: Record<string, string | undefined> = {}) {
  const given = Object.entries(attributes).filter(([, value]) => value !== undefined)
  return `<${name}${given.map(([key, value]) => ` ${key}="${escaped(value!)}"`).join('')}>`
}

export const tag = (name: string, inner: string, attributes?: Record<string, string | undefined>) =>
  `${openTag(name, attributes)}${inner}</${name}>`
