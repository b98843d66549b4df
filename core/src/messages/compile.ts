import { compileMessage, type CompiledMessage } from '@lingui/message-utils/compileMessage'

/**
 * Lingui writes a plain `{score}` as JavaScript does, with a point. So a plain placeholder reads the
 * value under this name, as text, and a plural still has the number under its own.
 */
export const asText = (name: string) => `${name}:text`

function adapted(message: CompiledMessage): CompiledMessage {
  if (!Array.isArray(message)) return message
  return message.map((token) => {
    if (typeof token === 'string') return token
    const [name, type, format] = token
    if (!type) return [asText(name)]
    if (!format || typeof format !== 'object') return token
    const cases = Object.fromEntries(
      Object.entries(format).map(([key, inner]) => [key, adapted(inner as CompiledMessage)]),
    )
    // Unicode's rules for Portuguese make 0 singular, but schools write "0 alunos".
    return [name, type, type === 'plural' ? { 0: cases.other!, ...cases } : cases]
  })
}

export const compile = (text: string, write?: (text: string) => string) =>
  adapted(compileMessage(text, write))
