import { hash } from 'node:crypto'
import { fold, NO_TOPIC } from '@hybrid-school/core'
import { LRUCache } from 'lru-cache'
import type { NetworkScope } from '../../platform/db/scope'

const keys = new LRUCache<string, string>({
  max: 10_000,
  memoMethod: (name) => hash('sha256', fold(name), 'base64url').slice(0, 8),
})

/**
 * Stands for a topic or subject in stored results, whatever its case and accents. It is short
 * because a network's view reads millions, and a hash so that a student's write need not allot one.
 */
export const keyOf = (name: string) => keys.memo(name)

export const topicKeyOf = (topic: string) => keyOf(topic || NO_TOPIC)

/** Gives the way back from a key to the topic as the network spells it. */
export async function readTopicNames(scope: NetworkScope) {
  const topics = await scope.from('topics').select('name').execute()
  const names = new Map(topics.map(({ name }) => [keyOf(name), name]))
  return (key: string) => names.get(key) ?? NO_TOPIC
}
