import { CODE_LIFETIME_MIN, MINUTE_MS, phrase, wordIn, type Locale } from '@hybrid-school/core'
import type { FastifyInstance } from 'fastify'
import { ApiError } from '../../platform/http/apiError'
import { describeMailFailure, isRefusedMailbox } from '../../platform/mail/failures'
import { openMailer } from '../../platform/mail/mailer'
import { openOutbox, type Posted } from '../../platform/mail/outbox'
import { codeDeliveryOf } from '../../platform/settings'

export interface CodeSender {
  send(email: string, code: string, locale: Locale): Promise<Posted>
  /** Sends nothing, but fails as `send` would if the mail server is not working. */
  check(): Promise<Posted>
  /** Fails if codes are known not to be getting through. */
  assertWorking(): void
}

const DONE: Posted = { left: Promise.resolve() }

// eslint-disable-next-line lingui/no-unlocalized-strings -- printed for whoever runs the server
export const codeLine = (email: string, code: string) => `Sign-in code for ${email}: ${code}`

function refuseForLackOfMail(): never {
  throw new ApiError(
    'unavailable',
    phrase(
      'This server sends no e-mail. Ask your administrator for a code. Whoever runs the server can also print one, with "hybrid-school code EMAIL".',
    ),
  )
}

function refuseForBrokenMail(): never {
  throw new ApiError(
    'unavailable',
    phrase(
      "The code could not be sent, because the school's mail server is not working. Try again, or ask your administrator for a code.",
    ),
  )
}

/** The reply must not tell which mailboxes exist. */
const refuseUnlessMailbox = (error: unknown) =>
  isRefusedMailbox(error) ? DONE : refuseForBrokenMail()

function mailSender(app: FastifyInstance, smtpUrl: string): CodeSender {
  const outbox = openOutbox(openMailer(smtpUrl, app.services.settings), {
    keepMs: CODE_LIFETIME_MIN * MINUTE_MS,
    onFailure: (error) =>
      app.log.error({ reason: describeMailFailure(error) }, 'a sign-in code could not be mailed'),
  })
  app.addHook('onClose', outbox.close)
  return {
    send: (email, code, locale) =>
      outbox
        .send({
          to: email,
          subject: wordIn(locale, phrase('{code} is your Hybrid School sign-in code', { code })),
          text: wordIn(
            locale,
            phrase(
              'Your sign-in code is {code}\n\nIt works once, for {minutes} minutes. Do not give it to anyone.\nIf you did not ask for it, you can ignore this message.\n',
              { code, minutes: CODE_LIFETIME_MIN },
            ),
          ),
        })
        .catch(refuseUnlessMailbox),
    check: () => outbox.check().catch(refuseUnlessMailbox),
    assertWorking() {
      if (outbox.isDown()) refuseForBrokenMail()
    },
  }
}

export function codeSender(app: FastifyInstance): CodeSender {
  const { settings, print } = app.services
  if (settings.smtpUrl) return mailSender(app, settings.smtpUrl)
  if (codeDeliveryOf(settings) === 'none') {
    const refuse = refuseForLackOfMail
    return { send: refuse, check: refuse, assertWorking: refuse }
  }
  return {
    async send(email, code) {
      print(codeLine(email, code))
      return DONE
    },
    check: async () => DONE,
    assertWorking() {},
  }
}
