import { chunks } from '@hybrid-school/core'
import type { Compilable, CompiledQuery } from 'kysely'
import type { Database, Queries } from './database'
import { nameStatement } from './namedStatements'
import type { NetworkScope, Scope } from './scope'
import { NO_REPLY_NEEDED } from './sendingAhead'

/** Stands for the value at `place` while a query is compiled. */
class Slot {
  constructor(readonly place: number) {}
}

/** Gives a way to run one query many times, building it only the first time on each engine. */
function compiledOnce<Row>() {
  const compiledFor = new Map<Database['engine'], CompiledQuery<Row>>()

  return async (
    { engine, queries }: Pick<Database, 'engine' | 'queries'>,
    values: unknown[],
    build: (slots: Slot[]) => Compilable<Row>,
  ) => {
    let query = compiledFor.get(engine)
    if (!query) {
      query = build(values.map((_, place) => new Slot(place))).compile()
      compiledFor.set(engine, query)
      nameStatement(query.sql)
    }
    const parameters = query.parameters.map((value) =>
      value instanceof Slot ? values[value.place] : value,
    )
    return (await queries.executeQuery<Row>({ ...query, parameters })).rows
  }
}

/**
 * A query that is built and compiled once, for paths where that costs more than running it.
 * `build` may only pass its values, and `scope.networkId`, on to the query: it gets stand-ins for
 * them, and must not read the caller or the clock.
 */
export function prepared<Values extends unknown[], Row>(
  build: (scope: NetworkScope, ...values: Values) => Compilable<Row>,
) {
  const run = compiledOnce<Row>()
  return (scope: NetworkScope, ...values: Values) =>
    run(
      { engine: scope.services.database.engine, queries: scope.acrossNetworks },
      [scope.networkId, ...values],
      ([networkId, ...slots]) =>
        build(
          Object.assign(Object.create(scope), { networkId, user: undefined }),
          ...(slots as Values),
        ),
    )
}

/**
 * As `prepared`, for a query that depends on who asks. It is built once for each role, and for each
 * way of leaving values undefined, so `build` may branch on those. It gets a stand-in for the caller's id.
 */
export function preparedByRole<Values extends unknown[], Row>(
  build: (scope: Scope, ...values: Values) => Compilable<Row>,
) {
  const byShape = new Map<string, (scope: NetworkScope, ...values: unknown[]) => Promise<Row[]>>()
  return (scope: Scope, ...values: Values) => {
    const { id, role } = scope.user
    const isGiven = values.map((value) => value !== undefined)
    const shape = `${role} ${isGiven}`
    let run = byShape.get(shape)
    if (!run) {
      run = prepared((blank, id: unknown, ...slots: unknown[]) => {
        const given = slots.map((slot, at) => (isGiven[at] ? slot : undefined))
        return build(Object.assign(blank, { user: { id, role } }) as Scope, ...(given as Values))
      })
      byShape.set(shape, run)
    }
    return run(scope, id, ...values)
  }
}

/** As `prepared`, for a query that is asked before any network is known. */
export function preparedAcrossNetworks<Values extends unknown[], Row>(
  build: (queries: Queries, ...values: Values) => Compilable<Row>,
) {
  const run = compiledOnce<Row>()
  return (database: Database, ...values: Values) =>
    run(database, values, (slots) => build(database.queries, ...(slots as Values)))
}

/** Rows are written in parts of these sizes, so that a few statements serve for any number. */
const ROWS_AT_ONCE = [64, 16, 4, 1]

/**
 * As `prepared`, for a write of one row, or an insert of any number that have the same columns. It
 * is compiled once for each set of columns given. In a student's write, its failure may be thrown by a
 * later statement: see sendingAhead.ts.
 */
export function preparedWrite<Rows extends object[]>(
  build: (scope: NetworkScope, ...rows: Rows) => Compilable,
) {
  type Row = Record<string, unknown>
  const byShape = new Map<string, (scope: NetworkScope, ...values: unknown[]) => Promise<unknown>>()

  function writePart(scope: NetworkScope, rows: Row[]) {
    const names = Object.keys(rows[0]!)
    const shape = `${rows.length} ${names}`
    let write = byShape.get(shape)
    if (!write) {
      write = prepared((blank, ...slots: unknown[]) => {
        const blankRows = chunks(slots, names.length).map((ofRow) =>
          Object.fromEntries(names.map((name, at) => [name, ofRow[at]])),
        )
        const query = build(blank, ...(blankRows as Rows)).compile()
        return { compile: () => ({ ...query, sql: query.sql + NO_REPLY_NEEDED }) }
      })
      byShape.set(shape, write)
    }
    const values: unknown[] = []
    for (const row of rows) for (const name of names) values.push(row[name])
    return write(scope, ...values)
  }

  return async (scope: NetworkScope, ...rows: Rows) => {
    for (const size of ROWS_AT_ONCE) {
      while (rows.length >= size) await writePart(scope, rows.splice(0, size) as Row[])
    }
  }
}
