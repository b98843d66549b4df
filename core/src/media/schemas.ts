import * as z from 'zod'

/** Videos and files are blocks of their own. Pictures and sounds are named inside rich text. */
export const MediaKind = z.enum(['video', 'file', 'picture', 'sound'])
export type MediaKind = z.infer<typeof MediaKind>

export const MediaVersion = z.enum(['original', 'small', 'poster'])
export type MediaVersion = z.infer<typeof MediaVersion>

/** A video is `converting` until its small copy is made. Without one, the original is served. */
export const MediaState = z.enum([
  'uploading',
  'converting',
  'ready',
  'noConverter',
  'conversionFailed',
])
export type MediaState = z.infer<typeof MediaState>

export const UploadReply = z.object({ mediaUrl: z.string() })
export type UploadReply = z.infer<typeof UploadReply>

/** GET /media/:id/info */
export const MediaInfo = z.object({
  mediaUrl: z.string(),
  kind: MediaKind,
  state: MediaState,
  filename: z.string(),
  /** Of the version that students get. */
  contentType: z.string(),
  bytes: z.int(),
  originalBytes: z.int(),
  /** Signed, for a player that cannot send a header. They expire. */
  url: z.string(),
  posterUrl: z.string().nullable(),
})
export type MediaInfo = z.infer<typeof MediaInfo>

export const MediaFile = z.object({
  /** A hash of its content, and an extension: files with one name hold the same bytes. */
  name: z.string().regex(/^[0-9a-f]{64}\.[a-z0-9]{1,8}$/),
  url: z.string(),
  contentType: z.string(),
  bytes: z.int(),
})
export type MediaFile = z.infer<typeof MediaFile>

export const HashedMediaFile = MediaFile.extend({
  /** SHA-256, in hex, of each `PIECE_BYTES` of the file. */
  pieceHashes: z.array(z.string()),
})
export type HashedMediaFile = z.infer<typeof HashedMediaFile>

/** GET /classes/:id/manifest and /tests/:id/manifest: what a download of the item must hold. */
export const DownloadManifest = z.object({
  revision: z.int(),
  media: z.array(
    z.object({
      mediaUrl: z.string(),
      filename: z.string(),
      file: HashedMediaFile,
      poster: HashedMediaFile.nullable(),
    }),
  ),
})
export type DownloadManifest = z.infer<typeof DownloadManifest>
