import { strToU8, zipSync } from 'fflate'
import { expect, test } from 'vitest'
import { Unpacker } from './zip'

const MB = 2 ** 20
/** Where an entry in the archive's directory has these, counting back from its name. */
const [SIZE, START] = [22, 4]

const unpack = (bytes, unpacker = new Unpacker()) => unpacker.unpack(bytes, () => true)

function altered(files, name, field, value) {
  const zip = Buffer.from(zipSync(files))
  zip.writeUInt32LE(value, zip.lastIndexOf(name) - field)
  return zip
}

test('files come out whole, whether packed, stored or empty, and under any name', async () => {
  const files = { 'ação.txt': strToU8('a'.repeat(999)), '../up': strToU8('b'), none: strToU8('') }
  for (const level of [0, 6]) expect(await unpack(zipSync(files, { level }))).toEqual(files)
})

test('a file that is longer or shorter than it says is refused, never cut or padded', async () => {
  for (const size of [0, 10, MB + 1]) {
    const zip = altered({ zeros: new Uint8Array(MB) }, 'zeros', SIZE, size)
    await expect(unpack(zip)).rejects.toThrow('damaged')
  }
})

test('files that share their bytes are refused', async () => {
  const same = strToU8('a'.repeat(999))
  const zip = altered({ first: same, other: same }, 'other', START, 0)
  await expect(unpack(zip)).rejects.toThrow('damaged')
})

test('too many files are refused on the archive’s word, before any is read', async () => {
  const zip = Buffer.from(zipSync({ only: strToU8('a') }))
  zip.writeUInt16LE(10_001, zip.length - 12)
  await expect(unpack(zip)).rejects.toThrow('10,000 files')
})

test('archives in one import share its limit, even those that turn out to be damaged', async () => {
  const zip = altered({ short: strToU8('a'.repeat(999)) }, 'short', SIZE, 60 * MB)
  const unpacker = new Unpacker()
  await expect(unpack(zip, unpacker)).rejects.toThrow('damaged')
  await expect(unpack(zip, unpacker)).rejects.toThrow('100 MB')
  expect(unpacker.isPastLimits).toBe(true)
})
