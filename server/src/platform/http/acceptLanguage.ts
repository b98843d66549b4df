import { spokenLocale } from '@hybrid-school/core'
import Negotiator from 'negotiator'

/** More than any browser sends, and little enough to parse at once. */
const MAX_LENGTH = 500

/** The language that an Accept-Language header likes best, of those that the product speaks. */
export const askedLocale = (acceptLanguage = '') =>
  spokenLocale(
    new Negotiator({
      headers: { 'accept-language': acceptLanguage.slice(0, MAX_LENGTH) },
    }).languages(),
  )
