import { useStore } from 'zustand'
import { KeepAwake } from '../platform/KeepAwake'
import { deviceEngine } from './engine/deviceEngine'

/** For anyone's download, whichever account is open. */
export function AwakeWhileDownloading() {
  return useStore(deviceEngine.status, ({ downloading }) => downloading) ? <KeepAwake /> : null
}
