import { randomUUID } from 'node:crypto'
import { fold, remembering, type Topic } from '@hybrid-school/core'
import type { NetworkScope } from '../../platform/db/scope'
import { nameColumns } from '../../platform/db/search'

export type TopicFinder = (name: string | null | undefined) => Topic | undefined

/**
 * Adds to the network's list the names that it lacks. The first spelling of a topic stands for all
 * that fold alike. Call inside a write.
 */
export async function registerTopics(
  scope: NetworkScope,
  names: (string | null | undefined)[],
): Promise<TopicFinder> {
  const folded = remembering(fold)
  const wanted = new Map<string, string>()
  for (const name of names) {
    const search = folded(name ?? '')
    if (name && search && !wanted.has(search)) wanted.set(search, name)
  }
  if (wanted.size === 0) return () => undefined

  const listed = await scope
    .from('topics')
    .select(['id', 'name', 'search'])
    .where('search', 'in', [...wanted.keys()])
    .execute()
  for (const { search } of listed) wanted.delete(search)
  const added = [...wanted.values()].map((name) => ({
    id: randomUUID(),
    name,
    ...nameColumns(name),
  }))
  // In one statement, as a long write must not commit between reading an item and storing it.
  if (added.length > 0) await scope.insert('topics', ...added).execute()

  const bySearch = new Map([...listed, ...added].map((topic) => [topic.search, topic]))
  return (name) => bySearch.get(folded(name ?? ''))
}

export async function setItemTopics(scope: NetworkScope, itemId: string, topics: Topic[]) {
  await scope.deleteFrom('itemTopics').where('itemId', '=', itemId).execute()
  await scope.insertAll(
    'itemTopics',
    topics.map(({ id }) => ({ itemId, topicId: id })),
  )
}
