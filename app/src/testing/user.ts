import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

// `findBy…` lets the event loop turn before it returns, and a reply may replace the element meanwhile.
// So each of these uses an element in the same turn that gets it.

/** Waits for a control to appear, and presses it. */
export async function press(name: string | RegExp, role = 'button') {
  await screen.findByRole(role, { name })
  // What the handler returns is not awaited: it may be waiting for the next press.
  fireEvent.press(screen.getByRole(role, { name }))
}

/** As `press`, where a sheet has a button of the same name as the screen under it. */
export async function pressTopmost(name: string | RegExp) {
  await screen.findAllByRole('button', { name })
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!))
}

/** A touch with a time and a place. `press` has neither, so it is never half of a double tap. */
export const touch = (element: Parameters<typeof fireEvent.press>[0], ms: number, pageY = 700) =>
  fireEvent.press(element, { nativeEvent: { timestamp: ms, pageX: 200, pageY } })

export async function typeInto(label: string | RegExp, text: string) {
  await screen.findByLabelText(label)
  fireEvent.changeText(screen.getByLabelText(label), text)
}

// A `getBy…` that fails writes out the whole screen, which is too slow to do at every poll.

export async function valueIn(label: string | RegExp) {
  await screen.findByLabelText(label)
  return waitFor(() => screen.getByLabelText(label).props.value)
}

export async function expectText(...query: Parameters<typeof screen.getByText>) {
  await screen.findByText(...query)
  await waitFor(() => expect(screen.getByText(...query)).toBeVisible())
}
