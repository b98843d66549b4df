import { chunks } from './chunks'
import { fold } from './fold'

// Random codes that people read and type, in Crockford's alphabet: five bits to a character.

const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ'
const LOOK_ALIKES: Record<string, string> = { O: '0', I: '1', L: '1', U: 'V' }

/** One character for each of these random bytes, in fours: `7K3M-9QXA-2HTD`. */
export const makeCode = (randomBytes: Uint8Array) =>
  showCode(Array.from(randomBytes, (byte) => ALPHABET[byte % ALPHABET.length]).join(''))

/** A code in the one form that is compared or hashed. Case, spaces, dashes and look-alikes make no difference. */
export const foldCode = (typed: string) =>
  fold(typed)
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/[OILU]/g, (letter) => LOOK_ALIKES[letter]!)

export const showCode = (code: string) =>
  chunks([...foldCode(code)], 4)
    .map((group) => group.join(''))
    .join('-')
