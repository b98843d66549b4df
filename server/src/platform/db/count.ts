import type { SelectQueryBuilder } from 'kysely'

/** The query for how many rows a query has, whatever it selects. */
export const counting = <Known, From extends keyof Known>(
  rows: SelectQueryBuilder<Known, From, object>,
) =>
  rows
    .clearSelect()
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .$castTo<{ count: number }>()

export const countRows = async <Known, From extends keyof Known>(
  rows: SelectQueryBuilder<Known, From, object>,
) => (await counting(rows).executeTakeFirstOrThrow()).count
