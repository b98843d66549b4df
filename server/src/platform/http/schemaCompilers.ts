import type { FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify'
import { ResponseSerializationError } from 'fastify-type-provider-zod'
import * as z from 'zod'
import { checkInput } from './invalidInput'

const compiledSchemas = new WeakMap<z.ZodType, z.ZodType>()

/**
 * zod can turn a schema into plain code that runs several times faster. Each is compiled when it is
 * first used, so that routes nobody calls cost no memory, and once for all the routes that share it.
 */
export function compiled<Output>(schema: z.ZodType<Output>) {
  if (!compiledSchemas.has(schema)) compiledSchemas.set(schema, z.compile(schema))
  return compiledSchemas.get(schema) as z.ZodType<Output>
}

export const compileValidator: FastifySchemaCompiler<z.ZodType> = (route) => (input) =>
  checkInput(compiled(route.schema), input)

/** A reply is checked against its schema, and loses any field that the schema does not name. */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({
  schema,
  method,
  url,
}) => {
  return (reply) => {
    const { data, error } = compiled(schema).safeParse(reply)
    if (error) throw new ResponseSerializationError(method, url, { cause: error })
    return JSON.stringify(data)
  }
}
