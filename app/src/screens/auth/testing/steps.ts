import { act, fireEvent, screen } from '@testing-library/react-native'
import type { StandIn } from '../../../testing'

/** Presses the topmost button of that name. */
export async function press(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name })
  await act(async () => fireEvent.press(buttons.at(-1)!))
}

export async function askForCode(server: StandIn, email: string) {
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), email)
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
