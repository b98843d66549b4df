import { expect, test } from 'vitest'
import { startMailServer } from '../../testing/mailServer'
import { readSettings } from '../settings'
import { openMailer } from './mailer'

test('with no MAIL_FROM, the sender is the account’s address, however it was encoded', async () => {
  const { url, inbox } = await startMailServer()
  const account = 'office+learn@school.org'
  const mailer = openMailer(url.replace('mailer', encodeURIComponent(account)), readSettings({}))
  await mailer.send({ to: 'ana@school.org', subject: 'Code', text: '1' }).finally(mailer.close)
  expect(inbox).toMatchObject([{ from: { text: account } }])
})
