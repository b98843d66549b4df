import type { Settings } from '../settings'
import { diskStorage } from './diskStorage'
import type { Storage } from './storage'

/** A server that keeps its media on disk never loads the S3 client. */
export async function openStorage({ dataDir, s3 }: Settings): Promise<Storage> {
  return s3 ? (await import('./s3Storage')).openS3Storage(s3, dataDir) : diskStorage(dataDir)
}
