// Keeps every word that users read in the message catalogue.
import lingui from 'eslint-plugin-lingui'

const pattern = (source) => ({ regex: { pattern: source } })

/** HTTP's words, and a pattern for HTML. */
const CODE_WORD = /^(Bearer |bytes |<)/

/** The plugin trims a template before it looks, and so takes `${count} students` for a code word. */
const wordsBesideValues = {
  meta: { messages: { stray: 'Give the whole sentence to t() or phrase(), with {placeholders}.' } },
  create: (context) => ({
    ':not(TaggedTemplateExpression) > TemplateLiteral'(node) {
      const texts = node.quasis.map(({ value }) => value.raw)
      const isOneWord = /^[^\p{L}]*\p{L}{2,}[^\p{L}]*$/u.test(texts.join(''))
      if (
        isOneWord &&
        !CODE_WORD.test(texts.join('')) &&
        texts.some((text) => /\s\p{L}|\p{L}\s/u.test(text))
      )
        context.report({ node, messageId: 'stray' })
    },
  }),
}

/** What in core gives words in the current locale. On the server, that is nobody's. */
const WORDED_NOW =
  '^(?!describeTo(pic|tals)$)(t|libraryWords|(describe|format|leading)[A-Z].*|topic(InWords|Label)|.*InSentence)$'

/** Server code carries phrases as data, and words one with wordIn(locale, phrase). */
export const carryPhrases = {
  'no-restricted-imports': [
    'error',
    {
      patterns: [
        {
          group: ['@hybrid-school/core'],
          importNamePattern: WORDED_NOW,
          message: "This would not be in its reader's language. Carry a phrase(), or use wordIn().",
        },
      ],
    },
  ],
}

/** For the files that word a whole reply inside inLocale(), which holds only until an await. */
export const wordBeforeAwaiting = {
  'no-restricted-imports': 'off',
  'no-restricted-syntax': [
    'error',
    {
      selector: `:function[async=true] CallExpression[callee.name=/${WORDED_NOW}/]:not(:function[async=false] CallExpression)`,
      message: 'An async function cannot hold a locale. Word this inside inLocale().',
    },
  ],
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
          String.raw`^<(!doctype|img|\?xml) `,
          "^([EdMyHm:, ]|'de')+$",
        ],
        ignoreNames: [
          pattern('^(screen|initialRouteName|fontFamily|boxShadow|d|viewBox|allow|styleMap)$'),
          pattern('^(cssText|rootMargin)$'),
          pattern('(CSS|SQL|_KEY)$'),
        ],
        ignoreFunctions: [
          'phrase',
          // For developers and operators, who read the logs and the command's output.
          ...['Error', 'SetupError', 'WriteFailed', 'console.*', '*.log.*', 'log.*'],
          ...['navigation.*', 'StackActions.*', 'ofEveryKind'],
          ...['RegExp', 'require', 'sql.*', '*.select', '*.innerJoin', '*.leftJoin', '*.returning'],
        ],
      },
    ],
  },
}

const [, everywhere] = wordRules.rules['lingui/no-unlocalized-strings']

/** Adds what only programs read: SQL, HTTP, a socket's closing reason and the API's description. */
export const serverWordRules = {
  'lingui/no-unlocalized-strings': [
    'error',
    {
      ...everywhere,
      ignore: [
        ...everywhere.ignore,
        '^(is not|not in|Hybrid School)$',
        '; charset=|max-age=|Content-Length: |^HTTP/|^bytes ',
      ],
      ignoreNames: [...everywhere.ignoreNames, pattern('^(summary|description)$')],
      ignoreFunctions: [
        ...everywhere.ignoreFunctions,
        '*.header',
        '*.close',
        '*.print',
        'socket.write',
      ],
    },
  ],
}
