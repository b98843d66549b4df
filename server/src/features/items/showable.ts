import { needsOf, phrase } from '@hybrid-school/core'
import type { Scope } from '../../platform/db/scope'
import { ApiError } from '../../platform/http/apiError'
import { isStaff } from '../policy/people'
import { questionsOf } from './parsedQuestions'
import type { ItemRow } from './tables'

/** The code is one that every release knows, and that hides nothing from its student. */
export function assertShowable({ appShows, user }: Scope, item: ItemRow) {
  if (!appShows) return
  const needs = questionsOf(item).flatMap((question) => needsOf(question, isStaff(user)))
  if (needs.every((need) => appShows.includes(need))) return
  throw new ApiError(
    'conflict',
    phrase(
      'This has questions that your app is too old to show. Update the app or, in a browser, close it and open it again.',
    ),
  )
}
