import { createHash } from 'node:crypto'
import { posix } from 'node:path'
import { unescape } from 'node:querystring'
import {
  IMPORT_LIMITS,
  mediaUrlOf,
  missingPictureFlag,
  phrase,
  type Phrase,
} from '@hybrid-school/core'
import {
  convertForeignHtml,
  describeLosses,
  escaped,
  tag,
  type Loss,
} from '@hybrid-school/core/foreign'
import { ApiError } from '../../platform/http/apiError'
import type { PictureBytes } from '../media/fromBytes'

/** The file that an address names, among those that were sent. Nothing else is ever opened. */
export type FindFile = (path: string) => Uint8Array | undefined

/** Bare words, alone or in paragraphs, have nothing to convert. Most of a bank is these. */
const WORDS = String.raw`(?:[^<>&$\\\s]+ )*[^<>&$\\\s]+`
const BARE_WORDS = new RegExp(`^${WORDS}$`)
const ALREADY_OURS = new RegExp(`^(?:<p>${WORDS}</p>)*$`)
const SOUND = /\.(mp3|m4a|wav|og[ag]|aac|flac|webm)$|^data:audio/i
const MISSING = /<img src="missing:(\d+)" alt="[^"]*">|<audio src="missing:(\d+)"[^<>]*><\/audio>/g

export const flagHtml = (name: string) => tag('strong', escaped(missingPictureFlag(name)))

export const pictureMissing = (name: string) =>
  phrase(
    'The picture “{name}” did not come with it. It cannot be published until you add the picture, or delete the words that mark its place.',
    { name },
  )

/** The pictures of one import, each once. */
export class Pictures {
  readonly byUrl = new Map<string, PictureBytes>()

  constructor(private readonly ownerId: string) {}

  /** Its id follows from its bytes, so the preview and the import share one upload. */
  add(bytes: Uint8Array, filename: string) {
    const hash = createHash('sha256').update(this.ownerId).update(bytes).digest('hex')
    const id = hash.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5')
    const url = mediaUrlOf(id)
    // A copy, since a view would take the whole file with it to the other thread.
    if (!this.byUrl.has(url)) this.byUrl.set(url, { id, filename, bytes: new Uint8Array(bytes) })
    if (this.byUrl.size <= IMPORT_LIMITS.pictures) return url
    const most = IMPORT_LIMITS.pictures
    throw new ApiError(
      'too_large',
      phrase('An import can have {most, number} pictures. Split this one.', { most }),
    )
  }
}

/** Puts the texts of one question, or of one class, into our vocabulary. */
export class TextConverter {
  private readonly losses: Loss[] = []
  private readonly missing: string[] = []

  constructor(
    private readonly pictures: Pictures,
    private readonly findFile: FindFile,
  ) {}

  private readonly mediaFor = (src: string) => {
    if (SOUND.test(src)) return undefined
    const isData = /^\s*data:/i.test(src)
    const isRemote = /^([a-z]+:)?\/\//i.test(src)
    const path = isData ? '' : unescape(src.replace(/[?#].*/s, '')).replaceAll('\\', '/')
    const name = (isRemote ? path : posix.basename(path)).slice(0, 120) || '…'
    const bytes = isData ? bytesOfData(src) : isRemote ? undefined : this.findFile(path)
    if (bytes?.length) return this.pictures.add(bytes, name)
    return `missing:${this.missing.push(name) - 1}`
  }

  readonly convert = (source = '') => {
    if (!source || ALREADY_OURS.test(source)) return source
    if (BARE_WORDS.test(source)) return tag('p', source)
    const { html, losses } = convertForeignHtml(source, { mediaFor: this.mediaFor })
    this.losses.push(...losses)
    return html.replace(MISSING, (_, picture?: string, sound?: string) =>
      flagHtml(this.missing[Number(picture ?? sound)]!),
    )
  }

  notes(): Phrase[] {
    return [...[...new Set(this.missing)].map(pictureMissing), ...describeLosses(this.losses)]
  }
}

function bytesOfData(address: string) {
  const comma = address.indexOf(',')
  const data = unescape(address.slice(comma + 1))
  return Buffer.from(data, address.slice(0, comma).endsWith('base64') ? 'base64' : 'utf8')
}
