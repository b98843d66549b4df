import { HOUR_MS, type Home } from '@hybrid-school/core'
import type { Downloader } from '../downloads/downloader'
import { leftToDo, spareDownloads, wantedDownloads } from '../downloads/plan'
import type { StudentWork } from '../studentWork'

const RETRY_EVERY_MS = HOUR_MS

/** Keeps one student's downloads in line with their Home, unless they have turned that off. */
export class AutomaticDownloads {
  private retriedAt = -Infinity

  constructor(
    private readonly downloader: Downloader,
    private readonly work: StudentWork,
  ) {}

  async follow(home: Home) {
    const { downloader, work } = this
    const shelf = { ...downloader.shelf.state.getState(), ...downloader.conditions() }
    if (!shelf.automatic || shelf.connection !== 'wifi') return
    const records = work.records.state.getState()
    const now = work.clock.now()
    const retry = now - this.retriedAt >= RETRY_EVERY_MS
    if (retry) this.retriedAt = now

    const wanted = wantedDownloads(leftToDo(home, records, now), shelf, retry)
    if (wanted.length > 0) await downloader.download(wanted, { automatic: true })
    for (const { target, transfer, unlisted, bytes } of this.spare(home)) {
      if (transfer?.automatic) await downloader.cancel(target.itemId)
      // The budget never removes one with no files, and the list would grow all year.
      else if (unlisted && bytes === 0 && !transfer && !records.acknowledged[target.itemId])
        await downloader.remove(target.itemId)
    }
  }

  /** A student who has turned this off keeps all that they chose to download. */
  spare(home: Home) {
    const shelf = this.downloader.shelf.state.getState()
    if (!shelf.automatic) return []
    return spareDownloads(home, this.work.records.state.getState(), shelf, this.work.clock.now())
  }
}
