import type { IncomingHttpHeaders } from 'node:http'
import { SHOWS_HEADER } from '@hybrid-school/core'

// The first release of the app names nothing. It is told from other programs by axios's `Accept`
// beside the agent of a browser or a phone, since axios elsewhere gives its own name.
const FIRST_APP = {
  accept: ['application/json', 'text/plain', '*/*'].join(', '),
  agent: /^Mozilla\/|^okhttp\/| CFNetwork\//,
  shows: ['single', 'multi', 'essay'],
}

/** What the calling app can show of a question. Undefined for any other program, which is given all. */
export function appShows(headers: IncomingHttpHeaders) {
  const listed = headers[SHOWS_HEADER]
  if (typeof listed === 'string') return listed.split(/\s*,\s*/)
  const isFirstApp =
    headers.accept === FIRST_APP.accept && FIRST_APP.agent.test(headers['user-agent'] ?? '')
  return isFirstApp ? FIRST_APP.shows : undefined
}
