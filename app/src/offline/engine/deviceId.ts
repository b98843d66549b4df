import pLimit from 'p-limit'
import { newId } from '../../platform/ids'
import { keyValues } from '../../platform/keyValues'

const DEVICE_ID_KEY = 'deviceId'

/** Accounts that first send at the same moment must agree on one id. */
const inTurn = pLimit(1)

export const readDeviceId = () =>
  inTurn(async () => {
    const stored = await keyValues.getItem(DEVICE_ID_KEY)
    if (stored) return stored
    const created = newId()
    // A full disk must not keep the queue from being sent.
    await keyValues.setItem(DEVICE_ID_KEY, created).catch(() => undefined)
    return created
  })
