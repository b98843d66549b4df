import { onTestFinished } from 'vitest'
import { findSeaweed, mayNotSkip, startSeaweed } from './seaweed'

/** For `runIf`. In CI the tests run even without a server, and so fail. */
export const hasS3 = () => findSeaweed() !== undefined || mayNotSkip()

/** A real S3 server with an empty bucket, removed when the calling test ends. */
export async function startS3() {
  const server = await startSeaweed()
  onTestFinished(server.remove)
  return server
}

/** The settings that point a server process at an empty bucket. */
export const emptyBucket = async () => (await startS3()).env
