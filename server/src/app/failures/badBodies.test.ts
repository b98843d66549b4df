import { MAX_SYNC_ENTRIES, SyncEntry, SyncRequest } from '@hybrid-school/core'
import { expect, test } from 'vitest'
import * as z from 'zod'
import { CONNECTION_LIMITS } from '../../platform/http/connections'
import { breakages, describeBreakage, shapeOf, toJsonText } from './testing/breakages'
import { PATIENCE } from './testing/patience'
import { startTrial } from './testing/trial'

const JSON_BODY = { 'content-type': 'application/json' }

function* brokenBodies(schema, body) {
  if (schema !== SyncRequest) return yield* breakages(shapeOf(schema), body)
  // The route leaves its entries to be checked one by one, so their schema is put back here.
  const shape = shapeOf(schema.extend({ entries: z.array(SyncEntry).max(MAX_SYNC_ENTRIES) }))
  for (const entry of body.entries) yield* breakages(shape, { ...body, entries: [entry] })
}

test(
  'no field of a body, however broken, gets anything worse than a refusal that names it',
  PATIENCE,
  async () => {
    const { routes, faults, counts, check, furnish } = await startTrial()
    for (const [name, route] of routes) {
      const schema = route.schema?.body
      if (!schema) continue
      const { requestTo, callerOf, readEverything, ids, teacher, student } = await furnish()
      const takesTest =
        /^(POST \/(sync|attempts|attempts\/:id\/submit)|PATCH \/attempts\/:id)$/.test(name)
      const caller = takesTest ? student : callerOf(route)

      /** A finished attempt would turn the request away before most of it was looked at. */
      async function resit() {
        for (const { id } of (await teacher.get('/attempts')).items)
          await teacher.delete(`/attempts/${id}`)
        if (name.includes(':id'))
          await student.post('/attempts', { testId: ids.tests, id: ids.attempts })
      }

      const request = requestTo(name)
      expect(schema.safeParse(request.payload).error, `The sample for ${name}`).toBeUndefined()
      for (const broken of brokenBodies(schema, request.payload)) {
        const payload = toJsonText(broken.whole) ?? ''
        const fits = Buffer.byteLength(payload) <= (route.bodyLimit ?? CONNECTION_LIMITS.bodyLimit)
        const problem = schema.safeParse(JSON.parse(payload || 'null')).error?.issues[0]
        if (takesTest && !problem) await resit()
        await check(
          `${name} ${describeBreakage(broken)}`,
          caller,
          { ...request, payload, headers: JSON_BODY },
          problem && { refusal: true, naming: fits ? problem.path[0] : 'limit' },
        )
      }
      await readEverything(name)
    }
    expect(faults).toEqual([])
    expect(counts.refused).toBeGreaterThan(2000)
    expect(counts.accepted).toBeGreaterThan(1000)
  },
)
