import { HOUR_MS } from '@hybrid-school/core'
import { pbkdf2Async } from '@noble/hashes/pbkdf2.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex } from '@noble/hashes/utils.js'
import { newId } from '../platform/ids'
import { secrets } from '../platform/secrets'

export const PIN_LENGTH = 4
const FREE_TRIES = 5
const FIRST_WAIT_MS = 60_000
const LONGEST_WAIT_MS = HOUR_MS
/** Few, for old phones: with 10,000 possible PINs it is the limit on tries that protects. */
const ROUNDS = 2_000

interface StoredPin {
  salt: string
  rounds: number
  hash: string
  wrongTries: number
  lastTryAt: number
}

export type PinVerdict = { opens: true } | { opens: false; waitMs: number }

const nameOf = (accountKey: string) => `pin.v1.${accountKey}`

const store = (accountKey: string, pin: StoredPin) =>
  secrets.write(nameOf(accountKey), JSON.stringify(pin))

const hashOf = async (pin: string, salt: string, rounds: number) =>
  bytesToHex(await pbkdf2Async(sha256, pin, salt, { c: rounds }))

/** The wait grows but ends, so that a sibling's guesses cannot lock a student out until Monday. */
const waitAfter = (wrongTries: number) =>
  wrongTries < FREE_TRIES
    ? 0
    : Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** (wrongTries - FREE_TRIES))

export async function savePin(accountKey: string, pin: string) {
  const salt = newId()
  await store(accountKey, {
    salt,
    rounds: ROUNDS,
    hash: await hashOf(pin, salt, ROUNDS),
    wrongTries: 0,
    lastTryAt: 0,
  })
}

export const forgetPin = (accountKey: string) => secrets.remove(nameOf(accountKey))

export async function checkPin(
  accountKey: string,
  pin: string,
  now = Date.now(),
): Promise<PinVerdict> {
  const text = await secrets.read(nameOf(accountKey))
  if (!text) return { opens: false, waitMs: 0 }
  const stored = JSON.parse(text) as StoredPin

  // A clock that was put back starts the wait again, rather than ending it or making it endless.
  const lastTryAt = Math.min(stored.lastTryAt, now)
  const waitMs = lastTryAt + waitAfter(stored.wrongTries) - now
  if (waitMs > 0) {
    await store(accountKey, { ...stored, lastTryAt })
    return { opens: false, waitMs }
  }

  // Counted before it is checked, so that killing the app gains no try.
  const wrongTries = stored.wrongTries + 1
  await store(accountKey, { ...stored, wrongTries, lastTryAt: now })
  if ((await hashOf(pin, stored.salt, stored.rounds)) !== stored.hash) {
    return { opens: false, waitMs: waitAfter(wrongTries) }
  }
  await store(accountKey, { ...stored, wrongTries: 0 })
  return { opens: true }
}
