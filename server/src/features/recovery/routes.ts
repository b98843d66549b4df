import {
  BackupReport,
  HOUR_MS,
  OfferedWork,
  OfferReply,
  pageOf,
  PageQuery,
  RecoveredWork,
  RestoreNews,
  ReturnedWork,
  ReturnReply,
} from '@hybrid-school/core'
import { ADMINS, STUDENTS, type Routes } from '../../platform/http/routes'
import { LIST_REVOCATIONS } from '../auth/revocations'
import { backupStatus } from './backupRuns'
import { listRecovered } from './keptAside'
import { keepOffered } from './offers'
import { newsOf, readRestores, reportOnRestore } from './restores'
import { takeBackAll } from './returning'
import { revokeAgain } from './revokeAgain'
import { addToLists, completeLists } from './revokedLists'

const FOR_ANYONE = { access: 'public' } as const

export const recoveryRoutes: Routes = async (app) => {
  const { services } = app

  app.jobs.handle(LIST_REVOCATIONS, { run: (revoked) => addToLists(services, revoked) })
  // For a backup disk that was away, and a database that was put back by other means than ours.
  app.jobs.every('revocations.compare', HOUR_MS, async () => {
    await revokeAgain(services)
    await completeLists(services)
  })

  app.get(
    '/backups',
    {
      config: { access: ADMINS },
      schema: { response: { 200: BackupReport } },
    },
    async ({ scope }) => ({
      ...(await backupStatus(scope.acrossNetworks, services.settings, scope.now())),
      restore: await reportOnRestore(scope),
    }),
  )

  app.get(
    '/restores',
    {
      config: FOR_ANYONE,
      schema: { security: [], response: { 200: RestoreNews } },
    },
    async () => newsOf(await readRestores(services.database)),
  )

  app.post(
    '/restores/receipts',
    {
      config: FOR_ANYONE,
      schema: { body: ReturnedWork, security: [], response: { 200: ReturnReply } },
    },
    async ({ body }) => ({ outcomes: await takeBackAll(services, app.signer, body) }),
  )

  app.post(
    '/recovered-work',
    { config: { access: STUDENTS }, schema: { body: OfferedWork, response: { 200: OfferReply } } },
    async ({ scope, body }) => ({ kept: await keepOffered(scope, body) }),
  )

  app.get(
    '/recovered-work',
    { schema: { querystring: PageQuery, response: { 200: pageOf(RecoveredWork) } } },
    ({ scope, query }) => listRecovered(scope, query),
  )
}
