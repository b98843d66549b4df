import { fireEvent, screen } from '@testing-library/react-native'

/** Waits for a control to appear, and presses it. */
export async function press(name: string | RegExp, role = 'button') {
  // What the handler returns is not awaited: it may be waiting for the next press.
  fireEvent.press(await screen.findByRole(role, { name }))
}
