import { fireEvent, screen } from '@testing-library/react-native'
import type { StandIn } from '../../../testing'
import { pressTopmost, typeInto } from '../../../testing/user'

export { pressTopmost as press }

export async function askForCode(server: StandIn, email: string) {
  await typeInto('E-mail address', email)
  await pressTopmost('Send code')
  await screen.findByLabelText('Code')
  return server.printed.at(-1)!.slice(-6)
}

export async function enterCode(code: string) {
  fireEvent.changeText(screen.getByLabelText('Code'), code)
  await pressTopmost('Sign in')
}

export const signInThroughScreens = async (server: StandIn, { email }: { email: string }) =>
  enterCode(await askForCode(server, email))
