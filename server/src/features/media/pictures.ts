import { readFile } from 'node:fs/promises'
import { phrase, type Phrase } from '@hybrid-school/core'
import { ApiError } from '../../platform/http/apiError'
import { loadSharp } from '../../platform/sharp'
import type { Storage } from '../../platform/storage/storage'
import { describeBytes, originalKey } from './files'
import type { MediaRow } from './tables'

/** Sharp on a phone when zoomed twice, and a few hundred kilobytes at most. */
const LONGEST_SIDE = 1600
const THUMBNAIL_SIDE = 600
const MAX_MEGAPIXELS = 110
const FORMATS = ['jpeg', 'png', 'gif', 'webp', 'heif', 'tiff', 'svg']
/** Twice the usual, so that a drawing's lines stay sharp. */
const SVG_DENSITY = 144

const SVG_SCRIPT = /<(\w+:)?(script|foreignObject)\b|\son[a-z]+\s*=|javascript:|<!ENTITY/i
const SVG_FETCHES = /<(\w+:)?(image|use|feImage|include)\b[^<>]*href\s*=\s*["'](?!#|data:)|@import/i

const refusal = (words: Phrase) => new ApiError('unsupported_type', words)

function checkSvg(source: string, filename: string) {
  if (SVG_SCRIPT.test(source)) {
    throw refusal(
      phrase('“{filename}” holds a script or a web page. Save it as a PNG, and add that.', {
        filename,
      }),
    )
  }
  if (SVG_FETCHES.test(source)) {
    throw refusal(
      phrase('“{filename}” loads a part from elsewhere. Save it as a PNG, and add that.', {
        filename,
      }),
    )
  }
}

/** Upright, on white, and with nothing of where or when it was taken. An SVG becomes pixels. */
async function shrink(content: Buffer, filename: string) {
  const sharp = await loadSharp()
  const unreadable = (): never => {
    throw refusal(
      phrase(
        '“{filename}” is damaged, or is not a picture that can be shown. Choose a JPEG, PNG, GIF, WebP or SVG file.',
        { filename },
      ),
    )
  }
  const header = sharp(content, { limitInputPixels: false })
  const { format, width, height, pages = 1 } = await header.metadata().catch(unreadable)
  if (!FORMATS.includes(format)) unreadable()
  if (format === 'svg') checkSvg(content.toString(), filename)
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new ApiError(
      'too_large',
      phrase('“{filename}” is {width} by {height} pixels, over the limit of {most} megapixels.', {
        filename,
        width,
        height,
        most: MAX_MEGAPIXELS,
      }),
    )
  }
  if (pages > 1) {
    throw refusal(
      phrase('“{filename}” moves, or has several pages. Add it as a video or a file instead.', {
        filename,
      }),
    )
  }
  const picture = sharp(content, { density: SVG_DENSITY, autoOrient: true, failOn: 'error' })
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
  const isDrawing = ['png', 'gif', 'svg'].includes(format)
  const encoded = isDrawing ? picture.png({ palette: true, effort: 3 }) : picture.jpeg()
  return {
    bytes: await encoded.toBuffer().catch(unreadable),
    ...(isDrawing
      ? { extension: 'png', contentType: 'image/png' }
      : { extension: 'jpg', contentType: 'image/jpeg' }),
  }
}

/** Stores the shrunk form of an upload beside it, and describes that. Refuses what is no fit picture. */
export async function storeShrunk(storage: Storage, media: MediaRow) {
  const content = await storage.withFile(originalKey(media.id), (path) => readFile(path))
  return storeShrunkBytes(storage, media, content)
}

export async function storeShrunkBytes(
  storage: Storage,
  { id, filename }: Pick<MediaRow, 'id' | 'filename'>,
  content: Buffer,
) {
  const { bytes, extension, contentType } = await shrink(content, filename)
  const description = describeBytes(bytes, extension)
  const storageKey = `${originalKey(id)}-${description.name}`
  await storage.put(storageKey, bytes)
  return { storageKey, contentType, ...description }
}

export interface Thumbnail {
  jpeg: Uint8Array
  width: number
  height: number
}

/** Of a stored picture, for a few centimetres of paper. */
export async function thumbnailOf(picture: Buffer): Promise<Thumbnail> {
  const sharp = await loadSharp()
  const { data, info } = await sharp(picture)
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer({ resolveWithObject: true })
  return { jpeg: data, width: info.width, height: info.height }
}
