import { CODE_LIFETIME_MIN } from '@hybrid-school/core'
import type { FastifyInstance } from 'fastify'
import { ApiError } from '../http/apiError'
import { isRefusedRecipient, openMailer } from '../mail/mailer'

export interface CodeSender {
  send(email: string, code: string): Promise<void>
  /** Sends nothing, but fails as `send` would if the mail server is not working. */
  check(): Promise<unknown>
}

/** Codes go by mail, or with no mail server to standard output. */
export function codeSender(app: FastifyInstance): CodeSender {
  const { settings, print } = app.services
  if (!settings.smtpUrl) {
    return {
      send: async (email, code) => print(`Sign-in code for ${email}: ${code}`),
      check: async () => {},
    }
  }

  const mailer = openMailer(settings.smtpUrl, settings)
  app.addHook('onClose', mailer.close)

  function report(error: unknown) {
    app.log.error({ reason: String(error) }, 'a sign-in code could not be mailed')
    // The reply must not tell which mailboxes exist.
    if (isRefusedRecipient(error)) return
    throw new ApiError(
      'unavailable',
      "The code could not be sent, because the school's mail server is not working. Try again, or ask your administrator for a code.",
    )
  }

  return {
    send: (email, code) =>
      mailer
        .send({
          to: email,
          subject: `${code} is your Hybrid School sign-in code`,
          text:
            `Your sign-in code is ${code}\n\n` +
            `It works once, for ${CODE_LIFETIME_MIN} minutes. Do not give it to anyone.\n` +
            'If you did not ask for it, you can ignore this message.\n',
        })
        .catch(report),
    check: () => mailer.check().catch(report),
  }
}
