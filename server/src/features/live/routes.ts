import {
  Attendance,
  ChatMessage,
  IdParams,
  LiveSession,
  LiveSessionChange,
  LiveSessionQuery,
  NewLiveSession,
  pageOf,
  PageQuery,
  Recording,
  RecordingAudience,
} from '@hybrid-school/core'
import { STAFF, type Routes } from '../../platform/http/routes'
import { loadSession } from './access'
import { readAttendance } from './attendance'
import { listSessions, toLiveSession } from './read'
import { MAKE_RECORDED_CLASS, recordedClassMaker } from './recording/makeClass'
import { publishRecording, readRecording } from './recording/publish'
import { listChat } from './room/chat'
import { changeSession, END_SESSION, endIfDue, scheduleSession, takeOver } from './sessions'

export const liveRoutes: Routes = async (app) => {
  const { services } = app
  const config = { access: STAFF }
  const one = { params: IdParams, response: { 200: LiveSession } }

  app.jobs.handle(END_SESSION, { run: ({ networkId, id }) => endIfDue(services, networkId, id) })
  app.jobs.handle(MAKE_RECORDED_CLASS, recordedClassMaker(services))

  app.post(
    '/live-sessions',
    { config, schema: { body: NewLiveSession, response: { 201: LiveSession } } },
    async ({ scope, body }, reply) =>
      reply.status(201).send(toLiveSession(await scheduleSession(scope, body), scope.now())),
  )

  app.get(
    '/live-sessions',
    { schema: { querystring: LiveSessionQuery, response: { 200: pageOf(LiveSession) } } },
    ({ scope, query }) => listSessions(scope, query),
  )

  app.get('/live-sessions/:id', { schema: one }, async ({ scope, params }) =>
    toLiveSession(await loadSession(scope, params.id), scope.now()),
  )

  app.patch(
    '/live-sessions/:id',
    { config, schema: { ...one, body: LiveSessionChange } },
    async ({ scope, params, body }) =>
      toLiveSession(await changeSession(scope, params.id, body), scope.now()),
  )

  app.delete('/live-sessions/:id', { config, schema: one }, async ({ scope, params }) =>
    toLiveSession(await changeSession(scope, params.id, { state: 'cancelled' }), scope.now()),
  )

  app.post('/live-sessions/:id/take-over', { config, schema: one }, async ({ scope, params }) =>
    toLiveSession(await takeOver(scope, params.id), scope.now()),
  )

  app.get(
    '/live-sessions/:id/attendance',
    { config, schema: { params: IdParams, response: { 200: Attendance } } },
    async ({ scope, params }) => readAttendance(scope, await loadSession(scope, params.id)),
  )

  const recording = { params: IdParams, response: { 200: Recording } }
  app.get('/live-sessions/:id/recording', { config, schema: recording }, ({ scope, params }) =>
    readRecording(scope, params.id),
  )

  app.post(
    '/live-sessions/:id/recording/publish',
    { config, schema: { ...recording, body: RecordingAudience } },
    ({ scope, params, body }) => publishRecording(scope, params.id, body),
  )

  app.get(
    '/live-sessions/:id/chat',
    {
      schema: { params: IdParams, querystring: PageQuery, response: { 200: pageOf(ChatMessage) } },
    },
    async ({ scope, params, query }) =>
      listChat(scope, (await loadSession(scope, params.id)).id, query),
  )
}
