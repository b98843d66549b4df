import type { FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify'
import { ResponseSerializationError, validatorCompiler } from 'fastify-type-provider-zod'
import * as z from 'zod'

// zod can turn a schema into plain code that runs several times faster. Each is compiled when it is
// first used, so that routes nobody calls cost no memory.

export const compileValidator: FastifySchemaCompiler<z.ZodType> = (route) => {
  let validate: ReturnType<typeof validatorCompiler> | undefined
  return (data) =>
    (validate ??= validatorCompiler({ ...route, schema: z.compile(route.schema) }))(data)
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
