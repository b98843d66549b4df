import type { SelectQueryBuilder } from 'kysely'

/** How many rows a query has, whatever it selects. */
export async function countRows<Known, From extends keyof Known>(
  rows: SelectQueryBuilder<Known, From, object>,
) {
  const counting = rows.clearSelect().select(({ fn }) => fn.countAll<number>().as('count'))
  return ((await counting.executeTakeFirstOrThrow()) as { count: number }).count
}
