import { readFileSync } from 'node:fs'
import { compileMessageOrThrow, type CompiledMessage } from '@lingui/message-utils/compileMessage'
import PO from 'pofile'

/** Stands where a message takes a value. */
const VALUE = '\uffff'

/** Every way that a message can read, one for each choice of its branches. */
const readingsOf = (message: CompiledMessage): string[] =>
  message.reduce<string[]>(
    (starts, token) => {
      const branches = Object.values((typeof token[2] === 'object' && token[2]) || {})
      const inner = branches.filter(Array.isArray).flatMap(readingsOf)
      const ends = typeof token === 'string' ? [token.replace('#', VALUE)] : inner
      return starts.flatMap((start) => (ends.length ? ends : [VALUE]).map((end) => start + end))
    },
    [''],
  )

const escaped = (text: string) => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')

/**
 * Turns English words, or a piece of a message, into a pattern that also finds them in this language.
 * A number in them fills the message's values. Words that users typed are found as they are.
 */
export function inLanguage(locale: string) {
  const file = new URL(`../../core/locales/${locale}.po`, import.meta.url)
  const messages = PO.parse(readFileSync(file, 'utf8')).items.map(({ msgid, msgstr }) => ({
    english: readingsOf(compileMessageOrThrow(msgid)),
    translated: readingsOf(compileMessageOrThrow(msgstr[0]!)),
  }))

  return (words: string | RegExp) => {
    const { source, flags } = typeof words === 'string' ? new RegExp(escaped(words), 'i') : words
    const number = /(?<= )\d+$/.exec(source)?.[0]
    const matching = (pattern: RegExp) =>
      messages.filter(({ english }) =>
        english.some((text) => pattern.test(text.replaceAll(VALUE, number ?? '1'))),
      )
    const whole = matching(new RegExp(`^(?:${source})$`, flags))
    const translations = (whole.length > 0 ? whole : matching(new RegExp(source, flags)))
      .flatMap(({ translated }) => translated)
      .filter((text) => /\p{L}{3}/u.test(text))
      .map((text) => escaped(text).replaceAll(VALUE, number ?? '.+'))
    const [start, end] = [source.startsWith('^') ? '^' : '', source.endsWith('$') ? '$' : '']
    const anchored = translations.map((pattern) => start + pattern + end)
    return new RegExp([source, ...new Set(anchored)].join('|'), 'i')
  }
}
