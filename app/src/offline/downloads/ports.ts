import type { Class, DownloadManifest, ItemType, Test } from '@hybrid-school/core'
import type { MediaStore } from '../../platform/mediaStore.types'
import type { Sha256 } from '../../platform/sha256.types'
import type { Exclusive, Schedule } from '../ports'
import type { DownloadTarget } from './records'

/** A call rejects with an `ApiFailure` unless our own server answered it. */
export interface DownloadServer {
  fetchItem(itemType: ItemType, itemId: string, signal: AbortSignal): Promise<Class | Test>
  fetchManifest(itemType: ItemType, itemId: string, signal: AbortSignal): Promise<DownloadManifest>
  fetchBytes(
    url: string,
    offset: number,
    length: number,
    signal: AbortSignal,
  ): Promise<Uint8Array<ArrayBuffer>>
}

/** Where one account keeps its downloads. The texts are its own; the files and locks are the device's. */
export interface DownloadStorage {
  files: MediaStore
  /** Takes in the files that release 0.1.0 kept for this account alone. */
  adoptFiles(): Promise<void>
  /** The text of this name that each other account has. */
  readOthers(name: string): Promise<(string | null)[]>
  readText(name: string): Promise<string | null>
  writeText(name: string, text: string): Promise<void>
  removeText(name: string): Promise<void>
  exclusive: Exclusive
}

export interface DownloadPorts {
  storage: DownloadStorage
  server: DownloadServer
  sha256: Sha256
  /** Milliseconds, from any start. */
  now(): number
  schedule: Schedule
  /** Removes a download that someone on the device can spare. False if there is none. */
  makeRoom(): Promise<boolean>
  /** Told when the device gains or loses a whole copy of an item. */
  onHeld(target: DownloadTarget, held: boolean): Promise<void>
}
