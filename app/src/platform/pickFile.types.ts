import type { MediaKind } from '@hybrid-school/core'

/** A file on the device, which is only ever read a part at a time. */
export interface PickedFile {
  name: string
  /** Empty if the device does not know it. */
  type: string
  bytes: number
  read(offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>
}

/** Undefined if the person chose nothing. */
export type PickFile = (kind: MediaKind) => Promise<PickedFile | undefined>

/** Undefined if the person took none. Throws if the camera is refused. */
export type TakePhoto = () => Promise<PickedFile | undefined>

/** Of any type. Empty if the person chose nothing. */
export type PickFiles = () => Promise<PickedFile[]>
