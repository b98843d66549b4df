import type { FastifyCorsOptions } from '@fastify/cors'
import { SERVER_TIME_HEADER } from '@hybrid-school/core'
import { isLoopback } from '../settings'

/** Lets a development web server on this machine call the API. Other sites get no access. */
export const developmentCors: FastifyCorsOptions = {
  origin: (origin, answer) =>
    answer(null, !!origin && URL.canParse(origin) && isLoopback(new URL(origin).hostname)),
  methods: ['GET', 'HEAD', 'POST', 'PATCH', 'DELETE'],
  exposedHeaders: [SERVER_TIME_HEADER, '*'],
  maxAge: 600,
}
