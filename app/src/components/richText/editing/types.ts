import type { Locale } from '@hybrid-school/core'
import type { DOMProps } from 'expo/dom'
import type { Pasted } from './clipboard'

/** A picture or a sound, as it crosses from a web view. */
export interface MediaBytes {
  name: string
  dataUrl: string
}

export type MediaSource = 'picture' | 'camera' | 'sound'

/** What the editor is to do on taking over from a plain input. */
export interface Opening {
  /** Differs each time. */
  id: number
  /** In characters of the plain text. Without it, the caret goes to the end. */
  selection?: { start: number; end: number }
  pasted?: Pasted
  formula?: boolean
}

export interface EditorProps {
  /** On a phone this page runs in a web view, whose copy of the catalogue knows no reader. */
  locale: Locale
  label: string
  value: string
  invalid: boolean
  /** `reading` only shows the text. */
  use: 'lesson' | 'essay' | 'compact' | 'reading'
  hideTools?: boolean
  opening?: Opening
  maxCharacters?: number
  /** How much larger than usual the text is drawn. */
  textScale: number
  onChange: (html: string) => void
  onTooLong: () => void
  onFocus: () => void
  onHeight: (height: number) => void
  /** Says what a paste could not keep. */
  onNotice: (message: string) => void
  /** Takes Enter, in a field of one line. */
  onSubmit?: () => void
  /** Takes the rest of a paste that is too long for one block. */
  onOverflow?: (sections: string[]) => void
  /** These give the `src` of what was added, or nothing if it was not. */
  addMedia?: (file: MediaBytes) => Promise<string | undefined>
  pickMedia?: (source: MediaSource) => Promise<string | undefined>
  /** An address from which the page can show a `src`. */
  locateMedia?: (src: string) => Promise<string>
  dom?: DOMProps
}
