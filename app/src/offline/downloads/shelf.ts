import { Class, sum, Test, type Formulae, type MediaFile } from '@hybrid-school/core'
import pLimit from 'p-limit'
import * as z from 'zod'
import { createStore } from 'zustand/vanilla'
import { readStored, toStored } from '../storedFormat'
import { budgetBytes } from './plan'
import type { DownloadStorage } from './ports'
import {
  DownloadIndex,
  filesOf,
  isWhole,
  totalBytes,
  type Download,
  type FileSizes,
} from './records'

const INDEX = 'downloads'
/** Checking the place of each letter of each formula would be a large part of opening a lesson. */
const unchecked = { formulae: z.custom<Formulae>().optional() }
const Content = z.union([Class.extend(unchecked), Test.extend(unchecked)])

export interface ShelfState extends DownloadIndex {
  loaded: boolean
  sizes: FileSizes
  freeBytes: number | null
}

const contentName = (itemId: string, revision: number) => `download-${itemId}-${revision}`

const contentNames = ({ downloads }: DownloadIndex) =>
  Object.values(downloads).flatMap(({ target, copy }) =>
    copy ? [contentName(target.itemId, copy.revision)] : [],
  )

const namedFiles = (...indexes: DownloadIndex[]) =>
  filesOf(
    indexes
      .flatMap(({ downloads }) => Object.values(downloads))
      .flatMap(({ copy, transfer }) => [...(copy?.media ?? []), ...(transfer?.media ?? [])]),
  )

const fileNames = (...indexes: DownloadIndex[]) =>
  new Set(namedFiles(...indexes).map(({ name }) => name))

/** A download that has yet to ask the server does not know which files it needs. */
const namesEveryFile = ({ downloads }: DownloadIndex) =>
  Object.values(downloads).every(({ transfer }) => transfer?.state !== 'queued' || transfer.media)

const emptyIndex = (): DownloadIndex => ({
  wifiOnly: true,
  automatic: true,
  declined: [],
  downloads: {},
})

export const emptyShelf = (): ShelfState => ({
  ...emptyIndex(),
  loaded: false,
  sizes: {},
  freeBytes: null,
})

/**
 * What one account holds on the device: an index, each item's content, and the files they name. A
 * file is stored once, and stays while any account's index names it.
 */
export class Shelf {
  readonly state = createStore(emptyShelf)
  private readonly inTurn = pLimit(1)
  private adopted = false

  constructor(private readonly storage: DownloadStorage) {}

  /** Marks the copies that have lost a file, as when a browser evicts one, and returns them. */
  async inspect(): Promise<Download[]> {
    const damaged: Download[] = []
    await this.change(async ({ downloads }) => {
      const sizes = await this.storage.files.sizes()
      for (const download of Object.values(downloads)) {
        const { target, copy } = download
        if (!copy || copy.damaged) continue
        const content = await this.storage.readText(contentName(target.itemId, copy.revision))
        copy.damaged = !content || !filesOf(copy.media).every((file) => isWhole(file, sizes))
        if (copy.damaged) damaged.push(download)
      }
    })
    return damaged
  }

  /** Edits the index as it is stored, since another tab may have changed it, one edit at a time. */
  change(edit: (index: DownloadIndex) => void | Promise<void>): Promise<void> {
    return this.inTurn(() =>
      this.storage
        .exclusive(INDEX, () => this.applyChange(edit))
        // A browser is slow to say, and the other accounts need not wait for it.
        .finally(async () =>
          this.state.setState({ freeBytes: await this.storage.files.freeBytes() }),
        )
        // Storage that cannot even be read must not keep a class from opening online.
        .finally(() => this.state.setState({ loaded: true })),
    )
  }

  async whenLoaded() {
    if (!this.state.getState().loaded) await this.change(() => undefined)
  }

  clear() {
    return this.change(async (index) => {
      index.downloads = {}
      index.declined = []
      const kept = fileNames(...(await this.otherIndexes()).filter((other) => !!other))
      await this.removeFiles((name) => !kept.has(name))
    })
  }

  /** Whether these files fit the budget beside all that any account holds or is fetching. Ask within a change. */
  async fitsBudget(index: DownloadIndex, files: MediaFile[]) {
    const claimed = namedFiles(index, ...(await this.otherIndexes()).filter((other) => !!other))
    const added = files.filter(({ name }) => !claimed.some((file) => file.name === name))
    if (added.length === 0) return true
    const usedBytes = sum(Object.values(await this.storage.files.sizes()))
    const budget = budgetBytes(usedBytes, await this.storage.files.freeBytes())
    return totalBytes([...claimed, ...added]) <= budget
  }

  noteSize(name: string, bytes: number) {
    this.state.setState(({ sizes }) => ({ sizes: { ...sizes, [name]: bytes } }))
  }

  async readContent(itemId: string, revision: number) {
    return readStored(Content, await this.storage.readText(contentName(itemId, revision)))
  }

  writeContent(item: Class | Test) {
    return this.storage.writeText(contentName(item.id, item.revision), toStored(item))
  }

  private async applyChange(edit: (index: DownloadIndex) => void | Promise<void>) {
    const { readText, writeText, removeText } = this.storage
    if (!this.adopted) await this.storage.adoptFiles()
    this.adopted = true
    const stored = readStored(DownloadIndex, await readText(INDEX))
    const index = stored ?? emptyIndex()
    const before = { text: toStored(index), contents: contentNames(index), files: fileNames(index) }
    await edit(index)

    // An index that was lost says nothing about the files, which a new download can use again.
    const others = await this.otherIndexes()
    const used = fileNames(index, ...others.filter((other) => !!other))
    const isComplete = !!stored && [index, ...others].every((each) => each && namesEveryFile(each))
    const isUnused = (name: string) => !used.has(name) && (isComplete || before.files.has(name))
    // Deleting comes first, so that a download can be removed from a disk too full to write to.
    const sizes = await this.removeFiles(isUnused)
    const text = toStored(index)
    try {
      if (text !== before.text) await writeText(INDEX, text)
    } finally {
      this.state.setState({ ...index, sizes })
    }
    const kept = new Set(contentNames(index))
    for (const name of before.contents) if (!kept.has(name)) await removeText(name)
  }

  /** Undefined for an account that has none, or has lost it. */
  private async otherIndexes() {
    return (await this.storage.readOthers(INDEX)).map((text) => readStored(DownloadIndex, text))
  }

  private async removeFiles(isUnwanted: (name: string) => boolean) {
    const sizes = await this.storage.files.sizes()
    for (const name of Object.keys(sizes).filter(isUnwanted)) {
      await this.storage.files.remove(name)
      delete sizes[name]
    }
    return sizes
  }
}
