import { posix } from 'node:path'
import { IMPORT_LIMITS, phrase, sum, type Phrase } from '@hybrid-school/core'
import { decodeSheet } from '../../platform/csv/read'
import { ApiError } from '../../platform/http/apiError'
import { isZip, Unpacker } from '../../platform/zip'
import { readCanvas } from './formats/canvas'
import { looksLikeGift, readGift } from './formats/gift'
import { linesOfText } from './formats/lines'
import { readMoodleXml } from './formats/moodleXml'
import { readQtiItem } from './formats/qti'
import { looksLikeSheet, readSheet } from './formats/sheet'
import { readTyped } from './formats/typed'
import { linesOfWord, readWord, WORD_BODY } from './formats/word'
import type { Bank } from './shape'
import type { FindFile } from './texts'
import { allIn, attribute, nameOf, parseXml, type Element } from './xml'

// Which format each file is in, and which files of a zip belong together.

export interface SentFile {
  name: string
  bytes: Uint8Array
}

/** One file's questions, or why it has none. */
export interface Source {
  /** Its path, within a zip. */
  file?: string
  /** The sources that have the same title become one draft if they are `joined`. */
  title: string
  joined?: boolean
  bank: Bank
  findFile: FindFile
  refusal?: Phrase
}

const NEVER_QUESTIONS =
  /\.(png|jpe?g|gif|svg|webp|bmp|tiff?|avif|eps|mp[34]|m4a|wav|ogg|webm|html?|css|js|json|xsd|dtd)$/i
const CLUTTER = /(^|\/)(__MACOSX\/|\.[^./]|~\$|Thumbs\.db$)|\/$/
/** What a package says about its questions. */
const ABOUT_A_PACKAGE =
  /^(manifest|assessmenttest|assessmentsection|assessmentstimulus|responseprocessing)$/

const unknownFormat = () =>
  new ApiError(
    'invalid_request',
    phrase(
      'No questions could be read. Use Moodle XML, GIFT, Aiken, QTI, a spreadsheet, a .docx file, or numbered questions with lettered options.',
    ),
  )

export const titleOf = (path: string) =>
  posix
    .basename(path)
    .replace(/(\.(gift|aiken))?\.\w{2,5}$/i, '')
    .trim()

function decode(bytes: Uint8Array) {
  const declared = /^<\?xml[^>]*encoding=["'](?!utf-16)([\w-]+)/i.exec(
    Buffer.from(bytes.subarray(0, 200)).toString(),
  )
  return decodeSheet(bytes, declared?.[1]).replace(/\r\n?/g, '\n').replaceAll('\ufeff', '')
}

export class FileReader {
  private files = new Map<string, Uint8Array>()
  private readonly pathsByName = new Map<string, string[]>()
  private readonly unpacker = new Unpacker()
  /** The items that a package's tests list, in their order, with the title of each one's test. */
  private readonly listed = new Map<string, string>()

  constructor(private readonly language: string) {}

  /** Undefined for a file that is no zip. */
  async unpack(bytes: Uint8Array) {
    const isWanted = (path: string) => !CLUTTER.test(path) || path.endsWith('.rels')
    return isZip(bytes) ? this.unpacker.unpack(bytes, isWanted) : undefined
  }

  /** By its path from the file that names it, or else by its name if only one file has that. */
  private finderFor(from: string): FindFile {
    return (path) => {
      const namesakes = this.pathsByName.get(posix.basename(path).normalize().toLowerCase()) ?? []
      const ending = path.replace(/^(?:[$@][^/]*\/|\.{0,2}\/)+/, '/')
      const fitting =
        namesakes.length > 1 ? namesakes.filter((each) => `/${each}`.endsWith(ending)) : namesakes
      return (
        this.files.get(posix.join(posix.dirname(from), path)) ??
        (fitting.length === 1 ? this.files.get(fitting[0]!) : undefined)
      )
    }
  }

  private readXml(root: Element, path: string): Partial<Source> | undefined {
    const beside = (name: string) => {
      const bytes = this.finderFor(path)(name)
      return bytes && /\.(x?html?|xml|txt)$/i.test(name)
        ? decode(bytes).replace(/<\?xml[^>]*>/, '')
        : undefined
    }
    const name = nameOf(root)
    if (name === 'assessmentitem')
      return { bank: { entries: [readQtiItem(root, beside)] }, joined: true }
    if (name === 'questestinterop') {
      const settings = this.files.get(posix.join(posix.dirname(path), 'assessment_meta.xml'))
      const bank = readCanvas(root, settings && parseXml(decode(settings)))
      return bank.entries.length > 0
        ? { bank, joined: !bank.title && bank.entries.length === 1 }
        : undefined
    }
    if (name === 'quiz' && !path.endsWith('assessment_meta.xml'))
      return { bank: readMoodleXml(root) }
    if (name === 'assessmenttest') {
      for (const reference of allIn(root, 'assessmentitemref'))
        this.listed.set(
          posix.join(posix.dirname(path), attribute(reference, 'href') ?? ''),
          attribute(root, 'title') ?? '',
        )
    }
    if (ABOUT_A_PACKAGE.test(name) || this.pathsByName.has('imsmanifest.xml')) return undefined
    throw unknownFormat()
  }

  /** Undefined for a file that only describes the others. */
  private async readFile(
    { name, bytes }: SentFile,
    parts: Record<string, Uint8Array> | undefined,
  ): Promise<Partial<Source> | undefined> {
    const { language } = this
    if (parts?.[WORD_BODY]) {
      const { html, notes } = await readWord(parts, { labelled: true })
      const bank = readTyped(linesOfWord(html), language)
      return { bank: { ...bank, notes: [...notes, ...(bank.notes ?? [])] } }
    }
    if (parts?.['xl/workbook.xml'] || /\.(csv|tsv|xls)$/i.test(name))
      return { bank: await readSheet(bytes, language) }
    if (parts)
      throw new ApiError(
        'invalid_request',
        phrase('A zip inside a zip is not opened. Import it by itself.'),
      )

    const text = decode(bytes)
    if (text.includes('\0') || /^(%PDF|\{\\rtf)/.test(text)) throw unknownFormat()
    const root = /^\s*<(?!(?:p|b|i|img|div|span|h\d|strong)\b)/.test(text) && parseXml(text)
    if (root) return this.readXml(root, name)
    if (bytes.length > IMPORT_LIMITS.textBytes) {
      const megabytes = IMPORT_LIMITS.textBytes / 2 ** 20
      throw new ApiError(
        'too_large',
        phrase('A text file can be {megabytes} MB. Split this one.', { megabytes }),
      )
    }
    if (looksLikeSheet(text)) return { bank: await readSheet(bytes, language) }
    const isLettered =
      /^ *\*?\(?a[.)] .*\n+ *\*?\(?b[.)] /im.test(text) && !/^::|\{\s*[=~]/m.test(text)
    const isGift = /\.gift(\.txt)?$/i.test(name) || (!isLettered && looksLikeGift(text))
    return { bank: isGift ? readGift(text) : readTyped(linesOfText(text), language) }
  }

  private sourceOf(path: string, read: Partial<Source>): Source {
    const { bank = { entries: [] } } = read
    return { ...read, bank, title: bank.title ?? titleOf(path), findFile: this.finderFor(path) }
  }

  private async readArchive(name: string, parts: Record<string, Uint8Array>) {
    this.files = new Map(Object.entries(parts))
    const paths = [...this.files.keys()].sort(new Intl.Collator('en', { numeric: true }).compare)
    for (const path of paths) {
      const key = posix.basename(path).normalize().toLowerCase()
      this.pathsByName.set(key, [...(this.pathsByName.get(key) ?? []).slice(-99), path])
    }
    // A Canvas course holds each quiz twice: whole, and as much as other systems can read.
    const hasWholeCopy = (path: string) =>
      this.files.has(`non_cc_assessments/${posix.dirname(path)}.xml.qti`)
    const sources: Source[] = []
    for (const path of paths.filter((each) => !NEVER_QUESTIONS.test(each) && !hasWholeCopy(each))) {
      try {
        const bytes = this.files.get(path)!
        const read = await this.readFile({ name: path, bytes }, await this.unpack(bytes))
        if (read?.bank?.entries.length === 0) throw unknownFormat()
        if (read) sources.push({ ...this.sourceOf(path, read), file: path })
      } catch (error) {
        if (!(error instanceof ApiError) || this.unpacker.isPastLimits) throw error
        sources.push({ ...this.sourceOf(path, { refusal: error.words }), file: path })
      }
    }
    const order = new Map([...this.listed.keys()].map((path, at) => [path, at]))
    const rank = ({ file = '' }: Source) => order.get(file) ?? order.size
    return sources
      .sort((a, b) => rank(a) - rank(b))
      .map((source) =>
        source.joined
          ? { ...source, title: this.listed.get(source.file!) || titleOf(name) }
          : source,
      )
  }

  async read(file: SentFile): Promise<Source[]> {
    const parts = await this.unpack(file.bytes)
    const isArchive = parts && !parts[WORD_BODY] && !parts['xl/workbook.xml']
    const sources = isArchive
      ? await this.readArchive(file.name, parts)
      : [this.sourceOf(file.name, (await this.readFile(file, parts)) ?? {})]
    const count = sum(sources.map(({ bank }) => bank.entries.length))
    if (count === 0)
      throw sources.length === 1 && sources[0]!.refusal
        ? new ApiError('invalid_request', sources[0]!.refusal)
        : unknownFormat()
    if (count <= IMPORT_LIMITS.questions) return sources
    throw new ApiError(
      'too_large',
      phrase('An import can have {most, number} questions. Split this one.', {
        most: IMPORT_LIMITS.questions,
      }),
    )
  }
}
