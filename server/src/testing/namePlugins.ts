import type { FastifyInstance } from 'fastify'
import { ROUTES } from '../app/routes'

const DISPLAY_NAME = Symbol.for('fastify.display-name')

const named = (plugin: { name: string; [DISPLAY_NAME]?: string }) =>
  Object.assign(plugin, { [DISPLAY_NAME]: plugin[DISPLAY_NAME] ?? (plugin.name || 'routes') })

/**
 * Fastify looks for the name of a plugin that gives none in every module that has been loaded. A
 * process that has run many tests has thousands, and that search is then most of a server's start.
 */
export function namePlugins(app: FastifyInstance) {
  ROUTES.forEach(named)
  const { register } = app
  app.register = function (this: FastifyInstance, plugin: () => void, ...rest: unknown[]) {
    return Reflect.apply(register, this, [named(plugin), ...rest])
  } as never
}
