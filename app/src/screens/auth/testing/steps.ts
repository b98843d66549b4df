import { act, fireEvent, screen } from '@testing-library/react-native'
import type { StandIn } from '../../../testing'
import { typeInto } from '../../../testing/user'

/** Presses the topmost button of that name. */
export async function press(name: string | RegExp) {
  await screen.findAllByRole('button', { name })
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!))
}

export async function askForCode(server: StandIn, email: string) {
  await typeInto('E-mail address', email)
  await press('Send code')
  await screen.findByLabelText('Code')
  return server.printed.at(-1)!.slice(-6)
}

export async function enterCode(code: string) {
  fireEvent.changeText(screen.getByLabelText('Code'), code)
  await press('Sign in')
}

export const signInThroughScreens = async (server: StandIn, { email }: { email: string }) =>
  enterCode(await askForCode(server, email))
