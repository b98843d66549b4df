import { statfs } from 'node:fs/promises'
import { join } from 'node:path'
import type { Readable } from 'node:stream'
import { phrase } from '@hybrid-school/core'
import { FileStore } from '@tus/file-store'
import type { Upload } from '@tus/server'
import { ApiError } from '../http/apiError'
import { diskFull } from '../http/outages'
import { syncFile } from './syncToDisk'

/** Uploads never take the last of the disk, where the database must still save answers. */
const SPARE_BYTES = 256 * 1024 * 1024

/** tus's file store, which by itself neither syncs to disk nor tells a full disk from other faults. */
// @ts-expect-error: it replaces a private method.
export class DiskUploads extends FileStore {
  /** The folder is made beforehand. tus would do it unawaited, where an error ends the process. */
  override checkOrCreateDirectory() {}

  override async create(upload: Upload) {
    await this.requireSpace(upload.size ?? 0)
    return super.create(upload)
  }

  override async write(content: Readable, id: string, offset: number) {
    // No waiting may come first: an error in `content` would have nobody to hear it.
    const end = await super.write(content, id, offset).catch((error: unknown) => {
      // tus hides the cause. Unless the request itself broke off, it was the file that failed.
      throw content.errored && !('syscall' in content.errored) ? error : diskFull()
    })
    await this.requireSpace(0)
    await syncFile(join(this.directory, id))
    return end
  }

  private async requireSpace(bytes: number) {
    const { bavail, bsize } = await statfs(this.directory)
    if (bavail * bsize >= bytes + SPARE_BYTES) return
    throw new ApiError('storage_full', phrase("The server's disk has no room for this upload."))
  }
}
