import * as z from 'zod'
import { Id, optionalText } from '../common'
import { t } from '../messages'
import { RosterName } from './schemas'

export const DEFAULT_TIME_ZONE = 'UTC'

/** `Intl` tells of a name that it cannot read by throwing. */
function knownToIntl(read: () => unknown) {
  try {
    return Boolean(read())
  } catch {
    return false
  }
}

const standardTag = (language: string) => Intl.NumberFormat.supportedLocalesOf(language)[0]!

export const Language = optionalText(35)
  .refine((language) => knownToIntl(() => standardTag(language)), {
    error: () => t('Give a language tag, such as en or pt-BR.'),
    abort: true,
  })
  .overwrite(standardTag)

/** An offset such as +01:00 is refused, as it knows nothing of summer time. */
export const TimeZone = optionalText(64).refine(
  (timeZone) =>
    /^[a-z]/i.test(timeZone) && knownToIntl(() => new Intl.DateTimeFormat('en', { timeZone })),
  { error: () => t('Give an IANA time zone, such as Europe/Lisbon.') },
)

export const Network = z.object({
  id: Id,
  name: z.string(),
  timeZone: z.string(),
  language: z.string(),
})
export type Network = z.infer<typeof Network>

export const NetworkLocale = z.object({ timeZone: TimeZone, language: Language })
export type NetworkLocale = z.infer<typeof NetworkLocale>

export const NetworkSettings = NetworkLocale.extend({ name: RosterName })
export type NetworkSettings = z.infer<typeof NetworkSettings>
