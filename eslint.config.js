import js from '@eslint/js'
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript'
import { importX } from 'eslint-plugin-import-x'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import typescript from 'typescript-eslint'
import { ACCESS_CHECKS } from './scripts/lint/access.js'
import {
  carryPhrases,
  serverWordRules,
  wordBeforeAwaiting,
  wordRules,
} from './scripts/lint/words.js'

/** Tests and their support code run on Node, and may join the app to the real server. */
const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**']

const notOnHermes = (selector, what) => ({
  selector,
  message: `Hermes, the phones' JavaScript engine, has no ${what}.`,
})

// The browser has all of these, so no browser test would notice them.
const MISSING_ON_HERMES = [
  notOnHermes('MemberExpression[property.name="toSorted"]', 'toSorted: use [...list].sort()'),
  notOnHermes('MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]', 'groupBy'),
  notOnHermes('MemberExpression[object.name="RegExp"][property.name="escape"]', 'RegExp.escape'),
  notOnHermes('Literal[regex.flags=/v/]', 'regular expression flag v'),
  notOnHermes('NewExpression[callee.name="RegExp"][arguments.1.value=/v/]', 'flag v'),
  notOnHermes('MemberExpression[object.name="crypto"]', 'crypto: use expo-crypto'),
  notOnHermes('MemberExpression[object.name="globalThis"][property.name="crypto"]', 'crypto'),
  notOnHermes(
    'MemberExpression[object.name="Intl"][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]',
    'Intl beyond Collator, NumberFormat and DateTimeFormat',
  ),
  notOnHermes('MemberExpression[object.name="Iterator"]', 'iterator helpers'),
  notOnHermes(
    'MemberExpression[property.name=/^(map|filter|flatMap|forEach|reduce|find|some|every|take|drop|toArray)$/]' +
      ' > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]',
    'iterator helpers: spread the iterator into an array first',
  ),
]

const COLOUR = String.raw`/^#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|#[0-9a-f]{6}\b|\b(rgb|hsl)a?\(/i`
const COLOUR_LITERALS = [
  `Literal[value=${COLOUR}]`,
  `TemplateElement[value.raw=${COLOUR}]`,
  'Property[key.name=/[cC]olor$/] > Literal.value[value=/^(white|black|red|green|blue|gr[ae]y)$/]',
].map((selector) => ({ selector, message: 'Take colours from the theme.' }))

const ONLY_API_SPEAKS_HTTP = 'Only app/src/api talks to the server.'

const forbid = (target, from, message) => ({ target, from, message })

export default defineConfig(
  globalIgnores(['dist', 'data', '.cache', 'test-results', 'app/{android,ios,dist,.expo}/**']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'import-x': importX },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    // Metro loads assets, and Jest its mocks, through require().
    files: ['app/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':not(ExpressionStatement) > AwaitExpression > CallExpression[callee.property.name=/^find(All)?By/]',
          message:
            'What findBy returns may have been replaced already. Use testing/user, or getBy in waitFor.',
        },
      ],
    },
  },
  {
    files: ['{core,server,app}/src/**'],
    ignores: TESTS,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            forbid('core', ['server', 'app'], 'core depends on neither the server nor the app.'),
            forbid('server', 'app', 'Share code with the app through core.'),
            forbid(
              'server/src/platform',
              ['server/src/features', 'server/src/app'],
              'The platform knows no feature.',
            ),
            forbid(
              'server/src/features',
              'server/src/app',
              'The app assembles the features, never the reverse.',
            ),
            forbid('app', 'server', 'Share code with the server through core.'),
            forbid(
              ['api', 'offline', 'components', 'platform', 'stores', 'theme'].map(
                (folder) => `app/src/${folder}`,
              ),
              'app/src/screens',
              'Screens use this folder, never the reverse.',
            ),
          ],
        },
      ],
    },
  },
  {
    files: ['{core,app}/src/**'],
    ignores: TESTS,
    rules: { 'import-x/no-nodejs-modules': 'error' },
  },
  {
    files: ['{core,app}/src/**'],
    ignores: [...TESTS, '**/*.web.{ts,tsx}'],
    rules: { 'no-restricted-syntax': ['error', ...MISSING_ON_HERMES] },
  },
  {
    files: ['server/src/features/**'],
    ignores: [...TESTS, 'server/src/features/policy/**'],
    rules: { 'no-restricted-syntax': ['error', ...ACCESS_CHECKS] },
  },
  {
    // The command, the logs and the demo's sample content are in English alone.
    files: ['{core,app}/src/**', 'server/src/{features,platform/http}/**'],
    ignores: [...TESTS, 'app/src/theme/**'],
    ...wordRules,
  },
  { files: ['server/src/{features,platform/http}/**'], ignores: TESTS, rules: serverWordRules },
  {
    files: ['server/src/**'],
    ignores: [...TESTS, 'server/src/app/{cli,doctor,demo}/**'],
    rules: carryPhrases,
  },
  {
    files: [
      'server/src/features/questionFiles/{drafts,texts,writing}.ts',
      'server/src/platform/http/apiError.ts',
      'server/src/features/gradebook/{spreadsheet,takeHomeSections}.ts',
      'server/src/features/printing/{draw,wording}.ts',
      'server/src/features/reports/{contents,csv}.ts',
      'server/src/features/reports/pdf/{*Sections,definitions}.ts',
    ],
    rules: wordBeforeAwaiting,
  },
  // A later block replaces a rule's list, so the one for native files repeats the Hermes bans.
  {
    files: ['app/src/**'],
    ignores: [...TESTS, 'app/src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', ...MISSING_ON_HERMES, ...COLOUR_LITERALS] },
  },
  {
    files: ['app/src/**/*.web.{ts,tsx}'],
    ignores: ['app/src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', ...COLOUR_LITERALS] },
  },
  {
    files: ['{core,app}/src/**'],
    ignores: [...TESTS, 'app/src/api/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({
          name,
          message: ONLY_API_SPEAKS_HTTP,
        })),
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        ...['axios', 'expo/fetch', 'tus-js-client'].map((name) => ({
          name,
          message: ONLY_API_SPEAKS_HTTP,
          allowTypeImports: true,
        })),
        { name: 'date-fns', message: 'That bundles all of it. Import from date-fns/<function>.' },
      ],
    },
  },
)
