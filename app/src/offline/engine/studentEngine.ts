import { GRACE_MS, HOUR_MS, toEpochOrNull, type Home, type HomeItem } from '@hybrid-school/core'
import { hashKey } from '@tanstack/react-query'
import pLimit from 'p-limit'
import { AppState } from 'react-native'
import { ANALYTICS_KEY } from '../../api/analytics'
import { isRefusal } from '../../api/failure'
import { fetchHome, HOME_KEY, itemsOn } from '../../api/home'
import { ownCommentsQuery } from '../../api/marking'
import { createDownloadServer } from '../../api/media'
import { inboxQuery, noteUnreadCount } from '../../api/notifications'
import { createWorkServer } from '../../api/sync'
import { newId } from '../../platform/ids'
import { keyValues } from '../../platform/keyValues'
import { otherTabs } from '../../platform/otherTabs'
import { sha256 } from '../../platform/sha256'
import { refreshIdentity, type AccountSession } from '../../stores/accountSession'
import type { Reply } from '../acknowledgements'
import type { Clock } from '../clock'
import { deviceStorage } from '../downloads/device'
import { Downloader } from '../downloads/downloader'
import type { Connection } from '../downloads/status'
import { PhotoSender } from '../photos'
import type { Schedule } from '../ports'
import { StudentWork } from '../studentWork'
import { AutomaticDownloads } from './automaticDownloads'
import { readDeviceId } from './deviceId'
import { outdatedAttempts, outdatedProgress, outdatedTestDownloads } from './outdated'

const CHECKED_IN_KEY = ['checked-in']
const CHECK_IN_EVERY_MS = 20 * HOUR_MS

const schedule: Schedule = (task, delayMs) => {
  const timer = setTimeout(() => void task(), delayMs)
  return () => clearTimeout(timer)
}

/** What fails in the background has lost nothing, and is tried again at the next occasion. */
export const inBackground = (task: Promise<unknown>) => task.then(() => undefined, console.warn)

export const isOutOfSight = () => AppState.currentState === 'background'

/** Sends one student's work and fetches their Home, marks and downloads, under their own token. */
export class StudentEngine {
  readonly work: StudentWork
  readonly downloader: Downloader
  /** Rejects if the student's records cannot be read. */
  readonly loaded: Promise<unknown>
  private readonly photos: PhotoSender
  private readonly automatic: AutomaticDownloads
  private readonly stops: (() => void)[]
  private readonly inTurn = pLimit(1)
  private readonly following = pLimit(1)
  private stopped = false
  private finishedWork: Home['done'] | undefined

  constructor(
    readonly session: AccountSession,
    clock: Clock,
    makeRoom: () => Promise<boolean>,
  ) {
    const { key, api, queries } = session
    const server = createWorkServer(api, readDeviceId, (unread) => noteUnreadCount(queries, unread))
    const photos = (this.photos = new PhotoSender(key, api, () => clock.now()))
    this.work = new StudentWork({
      accountId: key,
      storage: keyValues,
      server: {
        ...server,
        sync: (entries, restoreId) =>
          photos.sendFor(entries).then(() => server.sync(entries, restoreId)),
      },
      onReturned: () => {
        void inBackground(photos.doubtAll().then(() => photos.tend()))
        void queries.invalidateQueries()
        void inBackground(this.inTurn(() => this.fetch(Infinity)))
      },
      clock,
      exclusive: otherTabs.exclusive,
      schedule,
      random: Math.random,
      newId,
    })
    this.downloader = new Downloader({
      storage: deviceStorage(key),
      server: createDownloadServer(api),
      sha256,
      now: () => performance.now(),
      schedule,
      makeRoom,
      onHeld: async (target, held) => {
        // A week's downloads are reported in a few requests, and the last of them at once.
        await this.work.recordDownload(target, held, { gather: true })
        void this.downloader.idle().then(() => this.work.sender.sendNow())
      },
    })
    this.automatic = new AutomaticDownloads(this.downloader, this.work)
    this.loaded = Promise.all([this.work.load(), session.restored])
    void session.restored.then(() => (this.finishedWork = this.home?.done))
    this.stops = [
      api.onServerTime((time) => clock.observeServerTime(time)),
      this.work.sender.onReplies((replies) => this.afterSending(replies)),
      // Whoever fetched it, a screen or this engine.
      queries.getQueryCache().subscribe((event) => {
        const arrived = event.type === 'updated' && event.action.type === 'success'
        if (arrived && event.query.queryHash === hashKey(HOME_KEY))
          this.followHome({ justArrived: true })
        if (arrived && event.query.queryHash === hashKey(inboxQuery(api).queryKey))
          this.followInbox()
      }),
    ]
  }

  get home() {
    return this.session.queries.getQueryData<Home>(HOME_KEY)
  }

  setConnection(connection: Connection) {
    if (connection !== this.downloader.conditions().connection)
      this.downloader.setConnection(connection)
  }

  /** Sends what is waiting, then fetches Home unless it is newer than `freshForMs`. Never rejects. */
  catchUp(freshForMs: number) {
    const freshAfter = Date.now() - freshForMs
    return inBackground(
      this.loaded.then(async () => {
        if (this.stopped) return
        const sending = this.work.catchUp({ onlySending: isOutOfSight() })
        await Promise.all(
          [this.downloader.start(), sending.then(() => this.photos.tend())].map(inBackground),
        )
        // In turn, so that reasons which come together cost one request.
        await this.inTurn(() => this.fetch(freshAfter))
      }),
    )
  }

  spareDownloads() {
    return this.home ? this.automatic.spare(this.home) : []
  }

  async setAutomaticDownloads(automatic: boolean) {
    await this.downloader.setAutomatic(automatic)
    this.followHome()
  }

  /** Resolves when all that can be fetched or sent has been, and the app may be suspended. */
  async finish() {
    await this.following(() => undefined)
    await this.downloader.idle()
    await this.work.sender.sendNow()
    await this.session.saveNow()
  }

  stop() {
    this.stopped = true
    this.work.sender.stop()
    this.downloader.stop()
    this.stops.forEach((stop) => stop())
  }

  /**
   * Fetches again what the device holds of a test that has changed. Otherwise a list would show one
   * due date, and the test keep to another offline. Failing leaves the older copy until the next time.
   */
  async freshenTests(items: HomeItem[]) {
    const copies = outdatedTestDownloads(items, this.downloader.shelf.state.getState())
    const attempts = outdatedAttempts(items, this.work.records.state.getState())
    await Promise.allSettled([
      copies.length > 0 && this.downloader.download(copies),
      ...items
        .filter(
          ({ closed, attemptState }) => !closed && (attemptState ?? 'inProgress') === 'inProgress',
        )
        .map((item) => this.work.watch.keepExtension(item)),
      ...attempts.map(({ itemType, itemId, title }) =>
        this.work.refresh({ itemType, itemId, title }),
      ),
    ])
  }

  /** Otherwise a class to be done again would stay under "Done", and not be downloaded. */
  private freshenProgress(items: HomeItem[]) {
    return Promise.allSettled(
      outdatedProgress(items, this.work.records.state.getState()).map(
        ({ itemType, itemId, title }) => this.work.refresh({ itemType, itemId, title }),
      ),
    )
  }

  private async fetch(freshAfter: number) {
    const { key, api, queries } = this.session
    const fetchedAt = () => queries.getQueryState(HOME_KEY)?.dataUpdatedAt ?? 0
    const before = fetchedAt()
    const { connection } = this.downloader.conditions()
    if (this.stopped || connection === 'offline' || connection === 'signInExpired') return
    try {
      const isFresh = freshAfter < before && before <= Date.now()
      const home = (isFresh && this.home) || (await fetchHome(api, queries))
      if (isFresh) this.followHome()
      // A screen's own request may have overtaken this one.
      else if (fetchedAt() === before) queries.setQueryData(HOME_KEY, home)
      await this.checkIn(home)
    } catch (error) {
      // Only students have a Home.
      if (isRefusal(error, 'forbidden')) await refreshIdentity(api, key)
    }
  }

  /** Comments are fetched with their notice, so that they can be read where there is no connection. */
  private followInbox() {
    const { api, queries } = this.session
    const inbox = queries.getQueryData(inboxQuery(api).queryKey)
    const newest = inbox?.find(({ kind, read }) => kind === 'work_commented' && !read)
    if (newest) void queries.prefetchQuery(ownCommentsQuery(api))
  }

  private followHome({ justArrived = false } = {}) {
    void inBackground(
      this.following(async () => {
        await Promise.all([this.loaded, this.downloader.shelf.whenLoaded()])
        const { home } = this
        if (!home || this.stopped) return
        // The cache keeps the same list for as long as its content is the same.
        if (this.finishedWork && this.finishedWork !== home.done)
          void this.session.queries.invalidateQueries({ queryKey: ANALYTICS_KEY })
        this.finishedWork = home.done
        // An older Home lists less only because it is older.
        if (justArrived) await this.freshenProgress(itemsOn(home))
        await Promise.all([this.automatic.follow(home), this.freshenTests(itemsOn(home))])
      }),
    )
  }

  /**
   * A teacher is told that work may be waiting on any device that holds a test, until that device
   * syncs. One with nothing to send must say so, or a test that it only fetched is never "missed".
   */
  private async checkIn({ todo, recommended }: Home) {
    const { queries } = this.session
    const { downloads } = this.downloader.shelf.state.getState()
    const held = [...todo, ...recommended].filter(
      ({ itemType, itemId }) => itemType === 'test' && downloads[itemId]?.copy,
    )
    const { queue } = this.work.records.state.getState()
    if (held.length === 0 || Object.values(queue).some(({ refusal }) => !refusal)) return
    const now = this.work.clock.now()
    const last = queries.getQueryData<number>(CHECKED_IN_KEY) ?? 0
    const closedSince = held.some(({ dueAt }) => {
      const closedAt = (toEpochOrNull(dueAt) ?? Infinity) + GRACE_MS
      return last <= closedAt && closedAt < now
    })
    if (!closedSince && Math.abs(now - last) < CHECK_IN_EVERY_MS) return
    if ('results' in (await this.work.server.sync([]))) queries.setQueryData(CHECKED_IN_KEY, now)
  }

  /** Brings the rest in line with what the server said of a batch. */
  private afterSending(replies: Reply[]) {
    const withdrawn = replies.filter(({ result }) => result.error?.code === 'forbidden')
    for (const { queued } of withdrawn)
      void inBackground(this.downloader.remove(queued.item.itemId))
    // A submission changes results and charts too. Progress is laid over Home as it is.
    const submitted = replies.some(({ queued }) => queued.entry.kind === 'attempt.submit')
    if (submitted || withdrawn.length > 0) void this.session.queries.invalidateQueries()
  }
}
