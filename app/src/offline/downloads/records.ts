import { Id, ItemType, MediaFile, sum } from '@hybrid-school/core'
import * as z from 'zod'

/** An item as it was listed when the student asked for it. */
export const DownloadTarget = z.object({
  itemType: ItemType,
  itemId: Id,
  title: z.string(),
  revision: z.int(),
  mediaBytes: z.int().optional(),
  dueAt: z.string().nullish(),
})
export type DownloadTarget = z.infer<typeof DownloadTarget>

export const HeldMedia = z.object({
  mediaUrl: z.string(),
  filename: z.string(),
  file: MediaFile,
  poster: MediaFile.nullable(),
})
export type HeldMedia = z.infer<typeof HeldMedia>

export const Download = z.object({
  target: DownloadTarget,
  /** What plays offline. It is replaced only once its successor is whole. */
  copy: z.object({ revision: z.int(), media: z.array(HeldMedia), damaged: z.boolean() }).optional(),
  transfer: z
    .object({
      state: z.enum(['queued', 'paused', 'failed']),
      problem: z.string().optional(),
      /** Nobody asked for it, so it keeps to the budget. */
      automatic: z.boolean().optional(),
      /** Known once the server has been asked. */
      media: z.array(HeldMedia).optional(),
    })
    .optional(),
})
export type Download = z.infer<typeof Download>

export const DownloadIndex = z.object({
  wifiOnly: z.boolean(),
  /** New and changed work downloads by itself. */
  automatic: z.boolean().default(true),
  /** The items that the student removed, which do not come back by themselves. */
  declined: z.array(Id).default([]),
  downloads: z.record(Id, Download),
})
export type DownloadIndex = z.infer<typeof DownloadIndex>

export type FileSizes = Record<string, number>

/** Each file once, though two blocks may show it. */
export function filesOf<File extends MediaFile>(
  media: { file: File; poster: File | null }[] = [],
): File[] {
  const files = media.flatMap(({ file, poster }) => (poster ? [poster, file] : [file]))
  return [...new Map(files.map((file) => [file.name, file])).values()]
}

export const totalBytes = (files: MediaFile[]) => sum(files.map(({ bytes }) => bytes))

export const storedBytes = (files: MediaFile[], sizes: FileSizes) =>
  sum(files.map(({ name, bytes }) => Math.min(bytes, sizes[name] ?? 0)))

export const isWhole = (file: MediaFile, sizes: FileSizes) => sizes[file.name] === file.bytes
