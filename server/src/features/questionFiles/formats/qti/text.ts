import { openTag } from '@hybrid-school/core/foreign'
import {
  allIn,
  attribute,
  childOf,
  childrenOf,
  innerHtml,
  nameOf,
  parseXml,
  textOf,
  type Element,
} from '../../xml'

export const FEEDBACK = /^(feedbackinline|feedbackblock|modalfeedback)$/

/** Publishers add elements of their own to an item's body, and these can tell its key. */
export const FOR_TEACHERS = /rationale|teacher|solution|scoring/

/** The text of a file that an item shows, if it came with it. */
export type ReadBeside = (path: string) => string | undefined

export const isForStudents = (rubric: Element) =>
  /candidate/.test(attribute(rubric, 'view') ?? 'candidate')

/** Gives the parts of an item as the HTML that students read. */
export class TextReader {
  constructor(private readonly beside: ReadBeside) {}

  html(element: Element | undefined, replace?: (element: Element) => string | undefined): string {
    return innerHtml(element, (each) => {
      const name = nameOf(each)
      if (FEEDBACK.test(name) || FOR_TEACHERS.test(name)) return ''
      if (name === 'rubricblock' && !isForStudents(each)) return ''
      if (/^(rubricblock|prompt|contentbody)$/.test(name))
        return `<div>${this.html(each, replace)}</div>`
      if (name === 'object' || name === 'include') return this.embedded(each)
      return replace?.(each)
    })
  }

  private embedded(element: Element) {
    const inner = allIn(element, 'object').find(({ attribs }) =>
      /png|jpe?g|gif|svg/.test(attribs.type ?? ''),
    )
    const { type = '', href, data = href ?? '' } = (inner ?? element).attribs
    if (/^(audio|video)/.test(type)) return undefined
    const text = type.startsWith('image') ? undefined : this.beside(data)
    return (
      text ?? openTag('img', { src: data, alt: textOf(element).replace(/\s+/g, ' ').slice(0, 300) })
    )
  }

  /** The texts that an item shares with other items. One that did not come is flagged, as a picture is. */
  stimuli(item: Element) {
    const texts = childrenOf(item, 'assessmentstimulusref').map(({ attribs }) => {
      const { href = '' } = attribs
      const body = childOf(parseXml(this.beside(href) ?? ''), 'stimulusbody')
      return body ? this.html(body) : openTag('img', { src: href })
    })
    return texts.map((html) => `<div>${html}</div>`).join('')
  }

  promptOf(interaction: Element) {
    const inner =
      nameOf(interaction) === 'hottextinteraction'
        ? this.html(interaction, (each) =>
            nameOf(each) === 'hottext' ? `<u>${this.html(each)}</u>` : undefined,
          )
        : this.html(childOf(interaction, 'prompt'))
    return `<div>${inner}</div>`
  }
}
