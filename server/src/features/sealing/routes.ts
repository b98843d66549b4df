import { Id, IdParams, pageOf, phrase, SealedStarts, StartCode } from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import { STAFF, type Routes } from '../../platform/http/routes'
import { loadReadableItem } from '../items/access'
import { sendFile } from '../media/sendFile'
import { loadSealedFile } from './files'
import { isSealed } from './seal'
import { listStartCodes, readStarts } from './starts'

async function loadSealedTest(scope: Scope, id: string) {
  const test = await loadReadableItem(scope, id, 'test')
  if (isSealed(test)) return test
  throw new ApiError('conflict', phrase('This test is not sealed.'))
}

export const sealingRoutes: Routes = async (app) => {
  const config = { access: STAFF }

  app.get(
    '/start-codes',
    { config, schema: { response: { 200: pageOf(StartCode) } } },
    async ({ scope }) => ({ items: await listStartCodes(scope), nextCursor: null }),
  )

  app.get(
    '/tests/:id/starts',
    { config, schema: { params: IdParams, response: { 200: SealedStarts } } },
    async ({ scope, params }) => readStarts(scope, await loadSealedTest(scope, params.id)),
  )

  app.get(
    '/tests/:id/sealed-media/:mediaId',
    {
      schema: {
        summary: 'A picture or sound of a sealed test, encrypted, or a range of it',
        params: IdParams.extend({ mediaId: Id }),
      },
    },
    async (request, reply) => {
      const { scope, params } = request
      const test = await loadSealedTest(scope, params.id)
      const { name, bytes, read } = await loadSealedFile(scope, test, params.mediaId)
      const file = { name, bytes, contentType: 'application/octet-stream', content: await read() }
      return sendFile(request, reply, file, name)
    },
  )
}
