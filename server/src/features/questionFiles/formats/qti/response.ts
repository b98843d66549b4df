import { sum } from '@hybrid-school/core'
import { numberOf } from '../../writing'
import { allIn, attribute, childOf, childrenOf, textOf, type Element } from '../../xml'

export const idOf = (element: Element) => attribute(element, 'identifier') ?? ''

/** What an item declares of one interaction's answer. */
export function responseOf(item: Element, interaction: Element) {
  const id = attribute(interaction, 'responseidentifier')
  const declared = childrenOf(item, 'responsedeclaration').find((each) => idOf(each) === id)
  const entries = allIn(declared, 'mapentry')
  const spaced = (value: string) => value.trim().replace(/\s+/g, ' ')
  const mapped = new Map(
    entries.map((entry) => [
      spaced(attribute(entry, 'mapkey') ?? ''),
      numberOf(attribute(entry, 'mappedvalue') ?? '0'),
    ]),
  )
  const isSingle = attribute(declared, 'cardinality') === 'single'
  const earning = [...mapped].filter(([, value]) => value > 0)
  const stated = childrenOf(childOf(declared, 'correctresponse'), 'value').map((value) =>
    spaced(textOf(value)),
  )
  const right = stated.length > 0 ? stated : earning.map(([key]) => key)
  const values = earning.map(([, value]) => value)
  const most = isSingle ? Math.max(0, ...values) : sum(values)
  const creditOf = (key: string) =>
    most > 0 && mapped.has(key)
      ? mapped.get(key)! / most
      : right.includes(key)
        ? 1 / (isSingle ? 1 : right.length)
        : 0
  const isNumeric = /^(integer|float)$/.test(attribute(declared, 'basetype') ?? '')
  const matchCase = entries.some((entry) => attribute(entry, 'casesensitive') === 'true')
  return { id, right, mapped, values, most, isSingle, isNumeric, matchCase, creditOf }
}
