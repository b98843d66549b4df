import { integer, nullable, text, type Migration } from '../migration'

export const liveStream: Migration = (schema) =>
  // No foreign keys: the row must outlive a deleted session until its files have been removed.
  schema.table(
    'liveStreams',
    {
      sessionId: text,
      networkId: text,
      clips: text,
      lastClipAt: integer,
      nextClip: integer,
      encoderId: nullable(text),
      heldUntil: integer,
      segments: integer,
    },
    ['sessionId'],
  )
