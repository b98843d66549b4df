import type { PickedFile } from './pickFile.types'

/** A small JPEG, as a data URL. Throws if the file is no picture. */
export type ShrinkPhoto = (file: PickedFile) => Promise<string>

/** Handwriting stays legible, in a few hundred kilobytes. */
const LONGEST_SIDE = 1600
export const QUALITY = 0.7

export function shrunkSize({ width, height }: { width: number; height: number }) {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height))
  return { width: Math.round(width * scale), height: Math.round(height * scale) }
}
