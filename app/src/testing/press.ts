import { fireEvent, screen } from '@testing-library/react-native'

/** Waits for a control to appear, and presses it. */
export const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }))
