import type {
  FastifySchemaCompiler,
  FastifySerializerCompiler,
  FastifyServerOptions,
} from 'fastify'
import { ResponseSerializationError } from 'fastify-type-provider-zod'
import type * as z from 'zod'
import { compiled } from '../compiled'
import { checkInput } from './invalidInput'

const compileValidator: FastifySchemaCompiler<z.ZodType> = (route) => (input) =>
  checkInput(compiled(route.schema), input)

/** A reply is checked against its schema, and loses any field that the schema does not name. */
const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema, method, url }) => {
  return (reply) => {
    const { data, error } = compiled(schema).safeParse(reply)
    if (error) throw new ResponseSerializationError(method, url, { cause: error })
    return JSON.stringify(data)
  }
}

/** Given these from its start, Fastify does not load its own, which take megabytes. It types them as Ajv's. */
export const schemaController = {
  compilersFactory: {
    buildValidator: () => compileValidator,
    buildSerializer: () => compileSerializer,
  },
} as unknown as FastifyServerOptions['schemaController']
