import { createContext } from 'react'
import type { MediaBytes, MediaSource } from './types'

/** Begins the `src` of a picture or sound that is on this device, and not yet on the server. */
export const WAITING = 'waiting:'

export const isWaiting = (src: string) => src.startsWith(WAITING)

/** Where fields put their pictures and sounds. `add` and `pick` give a `src`, or throw the reason why not. */
export interface FieldMedia {
  add(file: MediaBytes): Promise<string>
  pick(source: MediaSource): Promise<string | undefined>
  locate(src: string): Promise<string>
  /** Puts in the addresses of what has been uploaded since the editor was given it. */
  settle(html: string): string
}

/** Outside it, fields take no pictures or sound. */
export const FieldMediaContext = createContext<FieldMedia | undefined>(undefined)
