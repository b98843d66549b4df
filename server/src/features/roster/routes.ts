import {
  Enrolment,
  Group,
  GroupChanges,
  GroupQuery,
  IdParams,
  NewGroup,
  NewSchool,
  NewUser,
  pageOf,
  School,
  SchoolQuery,
  User,
  UserChanges,
  UserQuery,
} from '@hybrid-school/core'
import * as z from 'zod'
import { ADMINS, STAFF, type Routes } from '../../platform/http/routes'
import { dutyRoutes } from './dutyRoutes'
import { deleteGroup } from './groupDeletion'
import { changeGroup, createGroup, enrol, listGroups, readGroup } from './groups'
import { networkRoutes } from './networkRoutes'
import { changeSchool, createSchool, deleteSchool, listSchools, readSchool } from './schools'
import { termRoutes } from './termRoutes'
import { transferRoutes } from './transfer/routes'
import { deleteUser } from './userDeletion'
import { changeUser, createUser, listUsers, readUser } from './users'
import { yearEndRoutes } from './yearEnd/routes'

const staff = { access: STAFF }
const admins = { access: ADMINS }
const params = IdParams

const schoolRoutes: Routes = async (app) => {
  const response = { 200: School }
  app.get(
    '/schools',
    { config: staff, schema: { querystring: SchoolQuery, response: { 200: pageOf(School) } } },
    ({ scope, query }) => listSchools(scope, query),
  )
  app.get('/schools/:id', { config: staff, schema: { params, response } }, ({ scope, params }) =>
    readSchool(scope, params.id),
  )
  app.post(
    '/schools',
    { config: admins, schema: { body: NewSchool, response: { 201: School } } },
    async ({ scope, body }, reply) => reply.status(201).send(await createSchool(scope, body)),
  )
  app.patch(
    '/schools/:id',
    { config: admins, schema: { params, body: NewSchool.partial(), response } },
    ({ scope, params, body }) => changeSchool(scope, params.id, body),
  )
  app.delete(
    '/schools/:id',
    { config: admins, schema: { params } },
    async ({ scope, params }, reply) =>
      reply.status(204).send(await deleteSchool(scope, params.id)),
  )
}

const userRoutes: Routes = async (app) => {
  const response = { 200: User }
  app.get(
    '/users',
    { config: staff, schema: { querystring: UserQuery, response: { 200: pageOf(User) } } },
    ({ scope, query }) => listUsers(scope, query),
  )
  app.get('/users/:id', { config: staff, schema: { params, response } }, ({ scope, params }) =>
    readUser(scope, params.id),
  )
  app.post(
    '/users',
    { config: admins, schema: { body: NewUser, response: { 201: User } } },
    async ({ scope, body }, reply) => reply.status(201).send(await createUser(scope, body)),
  )
  app.patch(
    '/users/:id',
    { config: admins, schema: { params, body: UserChanges, response } },
    ({ scope, params, body }) => changeUser(scope, params.id, body),
  )
  app.delete(
    '/users/:id',
    { config: admins, schema: { params } },
    async ({ scope, params }, reply) => reply.status(204).send(await deleteUser(scope, params.id)),
  )
}

const groupRoutes: Routes = async (app) => {
  const response = { 200: Group }
  app.get(
    '/groups',
    { config: staff, schema: { querystring: GroupQuery, response: { 200: pageOf(Group) } } },
    ({ scope, query }) => listGroups(scope, query),
  )
  app.get('/groups/:id', { config: staff, schema: { params, response } }, ({ scope, params }) =>
    readGroup(scope, params.id),
  )
  app.post(
    '/groups',
    { config: admins, schema: { body: NewGroup, response: { 201: Group } } },
    async ({ scope, body }, reply) => reply.status(201).send(await createGroup(scope, body)),
  )
  app.patch(
    '/groups/:id',
    { config: admins, schema: { params, body: GroupChanges, response } },
    ({ scope, params, body }) => changeGroup(scope, params.id, body),
  )
  app.post(
    '/groups/:id/members',
    { config: admins, schema: { params, body: Enrolment, response } },
    ({ scope, params, body }) => enrol(scope, params.id, body),
  )
  const querystring = z.object({ unassign: z.stringbool().default(false) })
  app.delete(
    '/groups/:id',
    { config: admins, schema: { params, querystring } },
    async ({ scope, params, query }, reply) =>
      reply.status(204).send(await deleteGroup(scope, params.id, query.unassign)),
  )
}

export const rosterRoutes: Routes = async (app) => {
  for (const routes of [networkRoutes, termRoutes, yearEndRoutes, dutyRoutes]) app.register(routes)
  for (const routes of [schoolRoutes, userRoutes, groupRoutes, transferRoutes]) app.register(routes)
}
