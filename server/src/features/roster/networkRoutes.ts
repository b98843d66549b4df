import { Network, NetworkLocale, NetworkSettings } from '@hybrid-school/core'
import { ADMINS, type Routes } from '../../platform/http/routes'
import { changeNetwork, fillInLocale } from './networks'
import { readNetwork } from './readNetwork'

export const networkRoutes: Routes = async (app) => {
  const config = { access: ADMINS }
  const response = { 200: Network }
  app.get('/network', { schema: { response } }, ({ scope }) => readNetwork(scope))
  app.patch(
    '/network',
    { config, schema: { body: NetworkSettings.partial(), response } },
    ({ scope, body }) => changeNetwork(scope, body),
  )
  app.post(
    '/network/defaults',
    { config, schema: { body: NetworkLocale.partial(), response } },
    ({ scope, body }) => fillInLocale(scope, body),
  )
}
