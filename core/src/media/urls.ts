import type { MediaVersion } from './schemas'

export const mediaUrlOf = (mediaId: string) => `/media/${mediaId}`

/** Undefined unless this is the address of an upload to this server. */
export const mediaIdOf = (mediaUrl: string) => /^\/media\/([\w-]{1,64})$/.exec(mediaUrl)?.[1]

/** What this address serves never changes. */
export const versionUrl = (mediaUrl: string, version: MediaVersion) =>
  `${mediaUrl}?version=${version}`
