import { MAX_PAGE_SIZE, type Page } from '@hybrid-school/core'
import type { ApiClient } from './client'

export async function readAllPages<Item>(api: ApiClient, path: string, params?: object) {
  const items: Item[] = []
  let cursor: string | undefined
  do {
    const page = await api.get<Page<Item>>(path, { ...params, cursor, limit: MAX_PAGE_SIZE })
    items.push(...page.items)
    cursor = page.nextCursor ?? undefined
  } while (cursor)
  return items
}
