import { mediaUrlOf, phrase, startsOffline, t } from '@hybrid-school/core'
import type { Class, DownloadManifest, Test } from '@hybrid-school/core'
import { createStore } from 'zustand/vanilla'
import { ApiFailure, isRefusal } from '../../api/failure'
import {
  DownloadProblem,
  failedToWrite,
  FileFetcher,
  FileMismatch,
  WriteFailed,
} from './fileFetcher'
import type { DownloadPorts } from './ports'
import { DownloadTarget, filesOf, HeldMedia, storedBytes, totalBytes } from './records'
import type { Download } from './records'
import { Shelf } from './shelf'
import { mustWaitForWifi, type Conditions, type Connection } from './status'

const FIRST_RETRY_MS = 2_000
const LAST_RETRY_MS = 60_000
const MAX_MISMATCHES = 3
const LARGE_BYTES = 1024 * 1024

const PROBLEMS = {
  write: phrase('This device is full. Free some space and try again.'),
  mismatch: phrase('A file did not arrive as it was sent. Try again, or on another Wi-Fi.'),
  timed: phrase('A timed test needs a connection to start, so it cannot be downloaded.'),
  budget: phrase('Left out to save space. Retry to download it anyway.'),
  unknown: phrase('This could not be downloaded. Try again.'),
}

type Activity = Pick<Conditions, 'connection' | 'activeId' | 'retrying'>

const dueTime = ({ target }: Download) =>
  target.dueAt ? Date.parse(target.dueAt) : Number.MAX_SAFE_INTEGER

/** A test or a text takes seconds, and must not miss a few minutes of Wi-Fi behind a video. */
const isLarge = ({ target }: Download) => (target.mediaBytes ?? 0) > LARGE_BYTES

/** Most items name no upload, and their manifest would double the requests for a week's work. */
const mayHaveFiles = (item: Class | Test) =>
  ('sealed' in item && item.sealed) || JSON.stringify(item).includes(mediaUrlOf(''))

/** No verdict on the item: the network, the server or the sign-in is at fault, and may recover. */
const mayPass = (error: unknown) =>
  error instanceof ApiFailure &&
  (!isRefusal(error) || isRefusal(error, 'unauthenticated', 'no_membership', 'rate_limited'))

/** Fetches one account's downloads, one at a time: the small ones first, and earliest due first. */
export class Downloader {
  readonly shelf: Shelf
  readonly activity = createStore<Activity>(() => ({
    connection: 'offline',
    activeId: null,
    retrying: false,
  }))
  private readonly fetcher: FileFetcher
  /** How much of each file has been checked since the app started. */
  private readonly verified = new Map<string, number>()
  /** Items that failed in this round. They wait for the next, so that none holds up the rest. */
  private readonly deferred = new Set<string>()
  private running = false
  private failedRounds = 0
  private active?: { stop: AbortController; done: Promise<void> }
  private cancelRetry?: () => void

  constructor(readonly ports: DownloadPorts) {
    this.shelf = new Shelf(ports.storage)
    this.fetcher = new FileFetcher(ports, (name, bytes) => {
      this.failedRounds = 0
      this.verified.set(name, bytes)
      this.shelf.noteSize(name, bytes)
    })
  }

  /** Checks the stored files and goes on with what is queued. Call it on each return to the app. */
  async start() {
    this.running = true
    for (const { target } of await this.shelf.inspect()) {
      this.verified.clear()
      await this.ports.onHeld(target, false)
    }
    this.tryNow()
  }

  stop() {
    this.running = false
    this.cancelRetry?.()
    this.advance()
  }

  setConnection(connection: Connection) {
    this.activity.setState({ connection })
    this.tryNow()
  }

  async setWifiOnly(wifiOnly: boolean) {
    await this.shelf.change((index) => void (index.wifiOnly = wifiOnly))
    this.advance()
  }

  /** Turning it off also drops what was on its way unasked. */
  async setAutomatic(automatic: boolean) {
    await this.shelf.change((index) => void (index.automatic = automatic))
    if (automatic) return
    for (const { target, transfer } of Object.values(this.shelf.state.getState().downloads)) {
      if (transfer?.automatic) await this.cancel(target.itemId)
    }
  }

  /** Keeps an item from downloading by itself, until the student asks for it. */
  decline(itemId: string) {
    return this.shelf.change((index) => {
      index.declined = [...index.declined.filter((id) => id !== itemId), itemId]
    })
  }

  /** Starts, resumes, retries or updates each of these. */
  async download(targets: DownloadTarget[], { automatic = false } = {}) {
    await this.shelf.change((index) => {
      const { downloads } = index
      if (automatic && !index.automatic) return
      for (const target of targets) {
        if (automatic && index.declined.includes(target.itemId)) continue
        index.declined = index.declined.filter((id) => id !== target.itemId)
        const { copy, transfer } = downloads[target.itemId] ?? {}
        downloads[target.itemId] = {
          target: DownloadTarget.parse(target),
          copy,
          transfer: { state: 'queued', media: transfer?.media, automatic },
        }
      }
    })
    this.tryNow()
  }

  async pause(itemId: string) {
    await this.editTransfer(itemId, { state: 'paused' })
    this.advance()
  }

  /** Drops what has been fetched so far. A copy that was being updated stays. */
  async cancel(itemId: string) {
    await this.shelf.change(({ downloads }) => {
      if (downloads[itemId]?.copy) delete downloads[itemId].transfer
      else delete downloads[itemId]
    })
    this.advance()
  }

  async remove(itemId: string) {
    let removed: Download | undefined
    await this.shelf.change(({ downloads }) => {
      removed = downloads[itemId]
      delete downloads[itemId]
    })
    this.advance()
    if (removed?.copy && !removed.copy.damaged) await this.ports.onHeld(removed.target, false)
  }

  /** Resolves when nothing is being fetched. */
  async idle() {
    while (this.active) await this.active.done
  }

  conditions(): Conditions {
    return { ...this.shelf.state.getState(), ...this.activity.getState() }
  }

  private tryNow() {
    this.cancelRetry?.()
    this.cancelRetry = undefined
    this.deferred.clear()
    this.activity.setState({ retrying: false })
    this.advance()
  }

  private allowed() {
    const conditions = this.conditions()
    if (!this.running || ['offline', 'signInExpired'].includes(conditions.connection)) return []
    return Object.values(this.shelf.state.getState().downloads).filter(
      (download) => download.transfer?.state === 'queued' && !mustWaitForWifi(download, conditions),
    )
  }

  /** Brings what is running into line with what should be. */
  private advance() {
    const allowed = this.allowed()
    const [next] = allowed
      .filter(({ target }) => !this.deferred.has(target.itemId))
      .sort((a, b) => Number(isLarge(a)) - Number(isLarge(b)) || dueTime(a) - dueTime(b))
    if (this.active) {
      const { activeId } = this.activity.getState()
      const current = allowed.find(({ target }) => target.itemId === activeId)
      const givesWay = current && next && isLarge(current) && !isLarge(next)
      if (!current || givesWay) this.active.stop.abort()
      return
    }
    if (next) this.begin(next.target)
    else if (allowed.length > 0 && !this.cancelRetry) this.retryLater()
  }

  private retryLater() {
    const delayMs = Math.min(FIRST_RETRY_MS * 2 ** this.failedRounds++, LAST_RETRY_MS)
    this.cancelRetry = this.ports.schedule(async () => this.tryNow(), delayMs)
    this.activity.setState({ retrying: true })
  }

  private begin(target: DownloadTarget) {
    const stop = new AbortController()
    this.activity.setState({ activeId: target.itemId })
    const done = this.fetchLatest(target, stop.signal)
      .catch((error) => (stop.signal.aborted ? undefined : this.fail(target.itemId, error)))
      .catch(() => void this.deferred.add(target.itemId))
      .then(() => {
        this.active = undefined
        this.activity.setState({ activeId: null })
        this.advance()
      })
    this.active = { stop, done }
  }

  /** A class that changes in mid-download is planned afresh, keeping the files that it still has. */
  private async fetchLatest(target: DownloadTarget, signal: AbortSignal) {
    for (let tries = 1; ; tries++) {
      try {
        return await this.fetchItem(target, signal)
      } catch (error) {
        if (!(error instanceof FileMismatch)) throw error
        if (tries === MAX_MISMATCHES) throw new DownloadProblem(t(PROBLEMS.mismatch))
      }
    }
  }

  private async fetchItem({ itemType, itemId }: DownloadTarget, signal: AbortSignal) {
    const { server } = this.ports
    const item = await server.fetchItem(itemType, itemId, signal)
    if ('timeLimitMin' in item && !startsOffline(item)) throw new DownloadProblem(t(PROBLEMS.timed))
    const manifest = mayHaveFiles(item)
      ? await server.fetchManifest(itemType, itemId, signal)
      : { revision: item.revision, media: [] }
    if (manifest.revision !== item.revision) throw new FileMismatch()

    const media = HeldMedia.array().parse(manifest.media)
    if (media.length > 0) {
      await this.claimFiles(itemId, media)
      this.advance()
      await this.fetchFiles(manifest, signal)
    }

    await this.shelf
      .change(async ({ downloads }) => {
        const download = downloads[itemId]
        if (signal.aborted || !download?.transfer) return
        const files = filesOf(media)
        const sizes = files.length > 0 ? await this.ports.storage.files.sizes() : {}
        if (storedBytes(files, sizes) < totalBytes(files)) throw new FileMismatch()
        await this.shelf.writeContent(item)
        const held = { ...download.target, title: item.title }
        // First, since late work counts only if the server hears of the download, kill or no kill.
        await this.ports.onHeld(held, true)
        const copy = { revision: item.revision, media, damaged: false }
        downloads[itemId] = { target: held, copy }
      })
      .catch((error) =>
        error instanceof FileMismatch ? Promise.reject(error) : failedToWrite(error),
      )
  }

  /** Names the files in the index, which keeps them from being cleared away, making room if need be. */
  private async claimFiles(itemId: string, media: HeldMedia[]) {
    let fits = true
    do {
      if (!fits && !(await this.ports.makeRoom())) throw new DownloadProblem(t(PROBLEMS.budget))
      fits = true
      await this.shelf
        .change(async (index) => {
          const transfer = index.downloads[itemId]?.transfer
          if (transfer?.automatic) fits = await this.shelf.fitsBudget(index, filesOf(media))
          if (transfer && fits) transfer.media = media
        })
        .catch(failedToWrite)
    } while (!fits)
  }

  private async fetchFiles({ media }: DownloadManifest, signal: AbortSignal) {
    const { sizes, downloads } = this.shelf.state.getState()
    const files = filesOf(media)
    await this.fetcher.requireSpace(totalBytes(files) - storedBytes(files, sizes))
    const inWholeCopies = Object.values(downloads).flatMap(({ copy }) =>
      copy?.damaged === false ? filesOf(copy.media).map(({ name }) => name) : [],
    )
    const { storage } = this.ports
    for (const file of files) {
      // Another account may be fetching the same file, or have just done so.
      await storage.exclusive(`files/${file.name}`, async () => {
        const stored = (await storage.files.sizes())[file.name] ?? 0
        const isChecked =
          inWholeCopies.includes(file.name) || this.verified.get(file.name) === stored
        const start = isChecked ? stored : await this.fetcher.verifiedBytes(file, stored, signal)
        await this.fetcher.fetchFrom(file, start, signal)
      })
    }
  }

  private async fail(itemId: string, error: unknown) {
    if (isRefusal(error, 'forbidden')) return this.remove(itemId)
    if (mayPass(error)) return void this.deferred.add(itemId)
    // Giving up the unfinished files leaves room for the student's answers.
    if (error instanceof WriteFailed) {
      return this.editTransfer(itemId, {
        state: 'failed',
        problem: t(PROBLEMS.write),
        media: undefined,
      })
    }
    const explained = error instanceof DownloadProblem || error instanceof ApiFailure
    const problem = explained ? error.message : t(PROBLEMS.unknown)
    return this.editTransfer(itemId, { state: 'failed', problem })
  }

  private editTransfer(itemId: string, changes: Partial<Download['transfer']>) {
    return this.shelf.change(({ downloads }) => {
      const transfer = downloads[itemId]?.transfer
      if (transfer) Object.assign(transfer, changes)
    })
  }
}
