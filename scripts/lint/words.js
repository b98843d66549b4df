// Keeps every word that users read in the message catalogue.
import lingui from 'eslint-plugin-lingui'

const pattern = (source) => ({ regex: { pattern: source } })

/** The plugin trims a template before it looks, and so takes `${count} students` for a code word. */
const wordsBesideValues = {
  meta: { messages: { stray: 'Give the whole sentence to t() or phrase(), with {placeholders}.' } },
  create: (context) => ({
    ':not(TaggedTemplateExpression) > TemplateLiteral'(node) {
      const texts = node.quasis.map(({ value }) => value.raw)
      const isOneWord = /^[^\p{L}]*\p{L}{2,}[^\p{L}]*$/u.test(texts.join(''))
      if (isOneWord && texts.some((text) => /\s\p{L}|\p{L}\s/u.test(text)))
        context.report({ node, messageId: 'stray' })
    },
  }),
}

export const wordRules = {
  plugins: { lingui, words: { rules: { 'beside-values': wordsBesideValues } } },
  rules: {
    'words/beside-values': 'error',
    'lingui/t-call-in-function': 'error',
    'lingui/no-unlocalized-strings': [
      'error',
      {
        // Code words: one token, unless it is a capitalised word.
        ignore: [
          String.raw`^(?![A-Z][a-z]+[.…:?!]?$)\S+$`,
          '^(use dom|Bearer)',
          // CSS functions, HTML and date-fns patterns.
          String.raw`^(calc|clamp)\(`,
          '^<(!doctype|img) ',
          '^[EdMyHm:, ]+$',
        ],
        ignoreNames: [
          pattern('^(screen|initialRouteName|fontFamily|boxShadow|d|viewBox|allow)$'),
          pattern('^(cssText|rootMargin)$'),
          pattern('(CSS|SQL|_KEY)$'),
        ],
        ignoreFunctions: [
          'phrase',
          // For developers and operators, who read the logs and the command's output.
          ...['Error', 'SetupError', 'WriteFailed', 'console.*', '*.log.*', 'log.*'],
          'navigation.*',
          ...['RegExp', 'require', 'sql.*', '*.select', '*.innerJoin', '*.leftJoin', '*.returning'],
        ],
      },
    ],
  },
}
