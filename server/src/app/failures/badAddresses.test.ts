import { parse, stringify } from 'node:querystring'
import { expect, test } from 'vitest'
import { fillPath } from '../../testing/sampleRequests'
import { breakages, describeBreakage, shapeOf, toJsonText } from './testing/breakages'
import { PATIENCE } from './testing/patience'
import { startTrial } from './testing/trial'

/** An address holds only text, and no half of a surrogate pair. */
const asText = (value) =>
  (typeof value === 'string' ? value : String(toJsonText(value))).slice(0, 3000).toWellFormed()

const fieldsOf = (schema, value) =>
  schema ? [...breakages(shapeOf(schema), value)].filter(({ path }) => path.length === 1) : []

test(
  'no field of an address, however broken, gets anything worse than a refusal that names it',
  PATIENCE,
  async () => {
    const { routes, faults, counts, check, furnish } = await startTrial()
    const { requestTo, callerOf } = await furnish()
    for (const [name, route] of routes) {
      const { params, querystring } = route.schema ?? {}
      const request = requestTo(name)
      const send = (broken, url, expected) =>
        check(`${name} ${describeBreakage(broken)}`, callerOf(route), { ...request, url }, expected)

      for (const broken of fieldsOf(params, request.params)) {
        const given = {
          ...request.params,
          [broken.path[0]]: encodeURIComponent(asText(broken.put)),
        }
        await send(broken, fillPath(route.url, given))
      }
      const [path, search] = request.url.split('?')
      for (const broken of fieldsOf(querystring, {})) {
        const [field] = broken.path
        // A list stands for the field being given twice.
        const query = {
          ...parse(search),
          [field]: Array.isArray(broken.put) ? ['a', 'b'] : asText(broken.put),
        }
        const refusal = !querystring.safeParse(query).success
        await send(
          broken,
          `${path}?${stringify(query)}`,
          // A signature is looked at before the schema, and a bad one is an expired link.
          refusal && { refusal, naming: field === 'signature' ? '' : field },
        )
      }
    }
    expect(faults).toEqual([])
    expect(counts.refused).toBeGreaterThan(2000)
    expect(counts.accepted).toBeGreaterThan(500)
  },
)
