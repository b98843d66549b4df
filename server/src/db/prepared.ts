import type { Compilable, CompiledQuery } from 'kysely'
import type { Database } from './database'
import type { NetworkScope } from './scope'

/** Stands for the value at `place` while a query is compiled. */
class Slot {
  constructor(readonly place: number) {}
}

/**
 * A query that is built and compiled once, for paths where that costs more than running it.
 * `build` may only pass its values, and `scope.networkId`, on to the query: it gets stand-ins for
 * them, and must not read the caller or the clock.
 */
export function prepared<Values extends unknown[], Row>(
  build: (scope: NetworkScope, ...values: Values) => Compilable<Row>,
) {
  const compiledFor = new WeakMap<Database, CompiledQuery<Row>>()

  function compile(scope: NetworkScope, values: Values) {
    const blank = Object.assign(Object.create(scope), { networkId: new Slot(0), user: undefined })
    const slots = values.map((_, place) => new Slot(place + 1))
    const query = build(blank, ...(slots as Values)).compile()
    compiledFor.set(scope.services.database, query)
    return query
  }

  return async (scope: NetworkScope, ...values: Values): Promise<Row[]> => {
    const query = compiledFor.get(scope.services.database) ?? compile(scope, values)
    const given = [scope.networkId, ...values]
    const parameters = query.parameters.map((value) =>
      value instanceof Slot ? given[value.place] : value,
    )
    return (await scope.acrossNetworks.executeQuery<Row>({ ...query, parameters })).rows
  }
}
