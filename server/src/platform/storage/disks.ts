import { existsSync } from 'node:fs'
import { stat, statfs } from 'node:fs/promises'
import { dirname } from 'node:path'

const RESERVE = { share: 0.1, leastBytes: 500e6, mostBytes: 5e9 }

/** A folder that is yet to be made will be on its parent's disk. */
const existing = (path: string): string =>
  existsSync(path) || dirname(path) === path ? path : existing(dirname(path))

/** The room on a folder's disk, and how much of it is best left for students' answers. */
export async function roomIn(folder: string) {
  const { bavail, blocks, bsize } = await statfs(existing(folder))
  const share = Math.max(blocks * bsize * RESERVE.share, RESERVE.leastBytes)
  return { free: bavail * bsize, reserve: Math.min(share, RESERVE.mostBytes) }
}

/** It tells file systems apart, so two partitions of one drive count as two disks. */
export async function shareDisk(first: string, second: string) {
  const [one, other] = await Promise.all([stat(existing(first)), stat(existing(second))])
  return one.dev === other.dev
}
