import * as z from 'zod'

const compiledSchemas = new WeakMap<z.ZodType, z.ZodType>()

/**
 * zod can turn a schema into plain code that runs several times faster. Each is compiled when it is
 * first used, so that routes nobody calls cost no memory, and once for all the routes that share it.
 */
export function compiled<Output>(schema: z.ZodType<Output>) {
  if (!compiledSchemas.has(schema)) compiledSchemas.set(schema, z.compile(schema))
  return compiledSchemas.get(schema) as z.ZodType<Output>
}
