import type { FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify'
import { ResponseSerializationError } from 'fastify-type-provider-zod'
import * as z from 'zod'
import { checkInput } from './invalidInput'

// zod can turn a schema into plain code that runs several times faster. Each is compiled when it is
// first used, so that routes nobody calls cost no memory.

export const compileValidator: FastifySchemaCompiler<z.ZodType> = (route) => {
  let compiled: z.ZodType | undefined
  return (input) => checkInput((compiled ??= z.compile(route.schema)), input)
}

/** A reply is checked against its schema, and loses any field that the schema does not name. */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({
  schema,
  method,
  url,
}) => {
  let compiled: z.ZodType | undefined
  return (reply) => {
    const { data, error } = (compiled ??= z.compile(schema)).safeParse(reply)
    if (error) throw new ResponseSerializationError(method, url, { cause: error })
    return JSON.stringify(data)
  }
}
