import { act, waitFor } from '@testing-library/react-native'
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native'
import { press } from './user'

/** Opens a date field's picker and confirms `instant`, as the system's side of it would. */
export async function chooseDate(label: string, instant: string) {
  const { openPicker } = NativeModules.RNDatePicker
  openPicker.mockClear()
  await press(label)
  await waitFor(() => expect(openPicker).toHaveBeenCalled())
  const [{ id, mode }, confirm] = openPicker.mock.lastCall
  expect(mode).toBe('datetime')
  await act(async () =>
    Platform.OS === 'ios'
      ? confirm({ timestamp: Date.parse(instant) })
      : DeviceEventEmitter.emit('onConfirm', { id, date: instant }),
  )
}
