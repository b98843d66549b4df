import { STAFF_ROLES, type Role } from '@hybrid-school/core'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import type { Scope } from '../db/scope'
import type { Services } from '../services'

/**
 * Who may call a route: anyone, anyone with a token even if no school has them, or members in the
 * given roles. A route that does not say is open to members in any role.
 */
export type Access = 'public' | 'token' | readonly Role[]

export const STUDENTS: Access = ['student']
export const STAFF: Access = STAFF_ROLES
export const ADMINS: Access = ['admin']

export type Routes = FastifyPluginAsyncZod

declare module 'fastify' {
  interface FastifyInstance {
    services: Services
  }
  interface FastifyRequest {
    /** Set on every route that is limited to members. */
    scope: Scope
  }
  interface FastifyContextConfig {
    access?: Access
    /** Lets a `signature` in the query, made for the address's path, stand in for the token. */
    signedLinks?: boolean
  }
}
