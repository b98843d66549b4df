import { BackupStatus } from '@hybrid-school/core'
import { ADMINS, type Routes } from '../../platform/http/routes'
import { backupStatus } from './backupRuns'

export const recoveryRoutes: Routes = async (app) => {
  const { services } = app

  app.get(
    '/backups',
    { config: { access: ADMINS }, schema: { response: { 200: BackupStatus } } },
    ({ scope }) => backupStatus(scope.acrossNetworks, services.settings, scope.now()),
  )
}
