/** What nodemailer adds to an error. */
interface SmtpError {
  code?: string
  command?: string
  response?: string
  responseCode?: number
}

/** RFC 3463: the recipient's address or mailbox. Exchange says 5.4.1 for one that it does not know. */
const MAILBOX_STATUS = /^[45]\.(1\.[0-6]|1\.10|2\.\d+|4\.1)$/
/** Exim and others give no such status, only words. */
const ABOUT_THE_SENDER = /relay|authenticat|sender|blocked|blacklist|policy/i

/** The mail server works, and would take mail for others, but not for this mailbox. */
export function isRefusedMailbox(error: unknown) {
  const { command, response = '', responseCode = 0 } = error as SmtpError
  if (command !== 'RCPT TO') return false
  const [status] = /\b[45]\.\d{1,3}\.\d{1,3}\b/.exec(response) ?? []
  if (status) return MAILBOX_STATUS.test(status)
  return responseCode >= 550 && responseCode <= 553 && !ABOUT_THE_SENDER.test(response)
}

/** The mail server answered, and asks for the mail again later. */
export const isDeferral = (error: unknown) =>
  Math.trunc(((error as SmtpError).responseCode ?? 0) / 100) === 4

/** No mail could be offered: the mail server was not reached, fell silent or is closing the door. */
export function isOutOfReach(error: unknown) {
  const { responseCode, command } = error as SmtpError
  return !responseCode || responseCode === 421 || command === 'CONN'
}

/** The cause, for the operator's log. */
export const describeMailFailure = (error: unknown) =>
  (error as SmtpError).command === 'STARTTLS'
    ? `${String(error)}. The password is sent only over TLS: use smtps://, or add ?requireTLS=false to SMTP_URL to send it in the clear.`
    : String(error)
