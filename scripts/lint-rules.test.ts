import { ESLint } from 'eslint'
import { expect, test } from 'vitest'
import { ROOT } from './lib/shell.js'

const eslint = new ESLint({ cwd: ROOT })

async function brokenRules(filePath, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath })
  return messages.map(({ ruleId }) => ruleId)
}

const SYNTAX = 'no-restricted-syntax'
const WORDS = 'lingui/no-unlocalized-strings'
const PATHS = 'import-x/no-restricted-paths'

test.each([
  ['core/src/x.ts', 'export const x = [1].toSorted()', SYNTAX],
  ['core/src/x.ts', "export * from 'node:fs'", 'import-x/no-nodejs-modules'],
  ['core/src/x.ts', "export * from '../../server/src/platform/paths'", PATHS],
  ['app/src/screens/x.ts', 'export const x = new Map().values().map(String)', SYNTAX],
  ['app/src/screens/x.ts', 'export const x = new Intl.PluralRules()', SYNTAX],
  ['app/src/screens/x.ts', "export const x = '#ff6600'", SYNTAX],
  ['app/src/screens/x.web.ts', "export const x = 'rgba(0, 0, 0, 0.5)'", SYNTAX],
  ['app/src/screens/x.ts', "export const x = fetch('/home')", 'no-restricted-globals'],
  ['app/src/screens/x.ts', "export * from '../../../server/src/platform/paths'", PATHS],
  ['server/src/platform/x.ts', "export type { Posted } from '../features/auth/codes'", PATHS],
  ['server/src/features/x.ts', "export * from '../app/routes'", PATHS],
  ['app/src/screens/x.tsx', 'export const X = () => <>Try again</>', WORDS],
  ['server/src/features/x.ts', "export const x = 'There is no such group.'", WORDS],
  ['core/src/x.ts', 'export const x = (n) => `${n} students`', 'words/beside-values'],
  ['core/src/x.ts', "export const x = t('Too early')", 'lingui/t-call-in-function'],
  ['app/src/api/x.ts', "export * from '../screens/home/routes'", PATHS],
])('in %s, lint refuses: %s', async (file, code, rule) => {
  expect(await brokenRules(file, code)).toContain(rule)
})

test.each([
  ['server/src/x.ts', 'export const x = [1].toSorted()'],
  ['app/src/platform/x.web.ts', 'export const x = crypto.randomUUID()'],
  ['app/src/screens/x.ts', 'export const x = Object.values({}).map(String)'],
  ['app/src/theme/x.ts', "export const x = '#ff6600'"],
  ['app/src/api/x.ts', "export const x = fetch('/home')"],
])('in %s, lint allows: %s', async (file, code) => {
  expect(await brokenRules(file, code)).toEqual([])
})
