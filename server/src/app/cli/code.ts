import { CODE_LIFETIME_MIN, Email } from '@hybrid-school/core'
import { codeLine } from '../../features/auth/codeMail'
import { identityOf } from '../../features/auth/identity'
import { issueCode } from '../../features/auth/issuedCodes'
import { NetworkScope } from '../../platform/db/scope'
import { openServices } from '../../platform/services'
import { loadSettings, SetupError } from '../../platform/settings'

/** The operator has no account, so the record of the code names the command. */
const OPERATOR = { id: '00000000-0000-0000-0000-000000000000', displayName: 'hybrid-school code' }

export async function printCode(address: string) {
  const { data: email, error } = Email.safeParse(address)
  if (error) throw new SetupError(error.issues.map(({ message }) => message).join('\n'))
  const services = await openServices(loadSettings())
  try {
    const { user, membership } = await identityOf(services, { email })
    if (!membership) throw new SetupError(`No active user has the address ${email}.`)
    const scope = new NetworkScope(services, membership.networkId)
    services.print(codeLine(email, (await issueCode(scope, user.id, OPERATOR)).code))
    services.print(
      `It works once, for ${CODE_LIFETIME_MIN} minutes, under "I already have a code".`,
    )
  } finally {
    await services.database.close()
  }
}
