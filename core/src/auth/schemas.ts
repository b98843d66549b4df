import * as z from 'zod'
import { Email, Id, Instant } from '../common'
import { phrase, t } from '../messages'
import { Role } from '../roster'

export const CODE_LENGTH = 6
export const CODE_LIFETIME_MIN = 10
export const NO_MEMBERSHIP_MESSAGE = phrase('Your account is not linked to a school yet.')

export const CodeRequest = z.object({ email: Email })
export const CodeCheck = z.object({
  email: Email,
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, { error: () => t('The code has {count} digits.', { count: CODE_LENGTH }) }),
})

/** The reply to `POST /users/:id/sign-in-codes`: the only time that the code is shown. */
export const IssuedCode = z.object({ code: z.string(), email: z.string(), expiresAt: Instant })
export type IssuedCode = z.infer<typeof IssuedCode>

export const IssuedCodeRecord = z.object({
  id: Id,
  issuedBy: Id,
  issuedByName: z.string(),
  issuedAt: Instant,
})
export type IssuedCodeRecord = z.infer<typeof IssuedCodeRecord>

export const Membership = z.object({ networkId: Id, schoolId: Id.nullable(), role: Role })
export type Membership = z.infer<typeof Membership>

export const Identity = z.object({
  user: z.object({
    id: Id,
    email: z.string().nullable(),
    username: z.string().optional(),
    displayName: z.string(),
  }),
  membership: Membership.nullable(),
  networkName: z.string().nullable(),
  schoolName: z.string().nullable(),
  /** In which typed numbers are read. */
  networkLanguage: z.string().optional(),
})
export type Identity = z.infer<typeof Identity>

export const SignedIn = Identity.extend({ token: z.string() })
export type SignedIn = z.infer<typeof SignedIn>

/** What becomes of a code that is asked for. With `none`, only an administrator can give one. */
export const CodeDelivery = z.enum(['mailed', 'printed', 'none'])
export type CodeDelivery = z.infer<typeof CodeDelivery>

/** What anyone may know of a server. The app tells ours from a Wi-Fi sign-in page by `product`. */
export const Health = z.object({
  product: z.literal('hybrid-school'),
  status: z.literal('ok'),
  demo: z.boolean(),
  codes: CodeDelivery,
})
export type Health = z.infer<typeof Health>

/** Carries the server's clock, in epoch milliseconds, on every reply. */
export const SERVER_TIME_HEADER = 'x-server-time'

/** The one-tap accounts of `hybrid-school demo`. */
export const DemoAccount = z.object({
  email: z.string(),
  displayName: z.string(),
  role: Role,
  description: z.string(),
})
export type DemoAccount = z.infer<typeof DemoAccount>
