import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { touch } from '../../testing/user'
import { Button } from './Button'
import { CheckRow } from './CheckRow'
import { PromptHost } from './PromptHost'
import { confirm } from './prompts'

const button = (name: string) => screen.getByRole('button', { name })

/** Each test has a minute of its own, so that no tap follows one of the test before. */
let start = 0
beforeEach(() => void (start += 60_000))

function renderConfirmation() {
  const answered = jest.fn()
  const ask = () => confirm({ title: 'Sure?', confirmLabel: 'Hand in' }).then(answered)
  render(
    <>
      <Button label="Submit" onPress={ask} />
      <PromptHost />
    </>,
  )
  return answered
}

test('a confirmation that appears under the finger does not take the second tap', async () => {
  const answered = renderConfirmation()
  touch(button('Submit'), start)
  await act(async () => touch(button('Hand in'), start + 150, 705))
  expect(screen.getByText('Sure?')).toBeVisible()
  expect(answered).not.toHaveBeenCalled()

  await act(async () => touch(button('Hand in'), start + 450))
  expect(answered.mock.calls).toEqual([[true]])
})

test('nor does its backdrop', async () => {
  const answered = renderConfirmation()
  const backdrop = () => screen.UNSAFE_getAllByProps({ tabIndex: -1 }).at(-1)!
  touch(button('Submit'), start)
  await act(async () => touch(backdrop(), start + 150))
  expect(answered).not.toHaveBeenCalled()

  await act(async () => touch(backdrop(), start + 450))
  expect(answered.mock.calls).toEqual([[false]])
})

test('an action runs once for a double tap, and again for a later tap', () => {
  const send = jest.fn()
  render(<Button label="Send" onPress={send} />)
  touch(button('Send'), start)
  touch(button('Send'), start + 150)
  expect(send).toHaveBeenCalledTimes(1)
  touch(button('Send'), start + 450)
  expect(send).toHaveBeenCalledTimes(2)
})

test('a screen reader’s press has no place, and is a double only on the same control', () => {
  const pressed: string[] = []
  const labels = ['Send', 'Done']
  render(
    <>
      {labels.map((label) => (
        <Button key={label} label={label} onPress={() => pressed.push(label)} />
      ))}
    </>,
  )
  for (const [turn, target] of ['Send', 'Send', 'Done'].entries()) {
    fireEvent.press(button(target), { target, timeStamp: start + turn * 100, nativeEvent: {} })
  }
  expect(pressed).toEqual(labels)
})

test('quick taps count when they are elsewhere, or on what is made to be repeated', () => {
  const pressed = jest.fn()
  render(
    <>
      <Button repeatable label="Next" onPress={() => pressed('next')} />
      <CheckRow label="Ada" checked={false} onChange={() => pressed('tick')} />
      <Button label="Save" onPress={() => pressed('save')} />
    </>,
  )
  touch(button('Save'), start, 100)
  touch(button('Next'), start + 50)
  touch(button('Next'), start + 100)
  touch(screen.getByRole('checkbox'), start + 150, 300)
  touch(screen.getByRole('checkbox'), start + 200, 300)
  expect(pressed.mock.calls.flat()).toEqual(['save', 'next', 'next', 'tick', 'tick'])
})
