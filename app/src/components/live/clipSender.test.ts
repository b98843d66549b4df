import { waitFor } from '@testing-library/react-native'
import { createClipSender } from './clipSender'

test('behind a slow line the oldest clips are dropped, the rest go in order, and the teacher is told', async () => {
  const sent: number[] = []
  const report = jest.fn()
  const send = createClipSender(async ({ capturedAt }) => sent.push(capturedAt), report)
  for (let clip = 0; clip < 7; clip++) send({ bytes: new Uint8Array(1), capturedAt: clip })
  expect(sent).toEqual([0])

  await waitFor(() => expect(report).toHaveBeenCalledTimes(5))
  expect(sent).toEqual([0, 3, 4, 5, 6])
  expect(report).toHaveBeenNthCalledWith(1, expect.stringContaining('connection is weak'))
  expect(report).toHaveBeenLastCalledWith(null)
})
