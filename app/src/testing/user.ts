import { fireEvent, screen, waitFor } from '@testing-library/react-native'

// `findBy…` lets the event loop turn before it returns, and a reply may replace the element meanwhile.
// So each of these uses an element in the same turn that gets it.

/** Waits for a control to appear, and presses it. */
export async function press(name: string | RegExp, role = 'button') {
  await screen.findByRole(role, { name })
  // What the handler returns is not awaited: it may be waiting for the next press.
  fireEvent.press(screen.getByRole(role, { name }))
}

export async function typeInto(label: string | RegExp, text: string) {
  await screen.findByLabelText(label)
  fireEvent.changeText(screen.getByLabelText(label), text)
}

export const valueIn = (label: string | RegExp) =>
  waitFor(() => screen.getByLabelText(label).props.value)

export const expectText = (...query: Parameters<typeof screen.getByText>) =>
  waitFor(() => expect(screen.getByText(...query)).toBeVisible())
