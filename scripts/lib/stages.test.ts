import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterEach, beforeEach, expect, test } from 'vitest'
import { runStages } from './stages'

let folder, printed
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'hybrid-school-stages-'))
  printed = ''
})
afterEach(() => rmSync(folder, { recursive: true }))

/** Signs the folder's register, then runs `code`. */
const stage = (name, code = '', after = []) => ({
  name,
  after,
  env: { REGISTER: join(folder, 'register') },
  command: [process.execPath, '-e', `fs.appendFileSync(process.env.REGISTER, '${name}'); ${code}`],
})
const register = () => readFileSync(join(folder, 'register'), 'utf8')
const runAll = (stages, slots) =>
  runStages(stages, { slots, logFolder: folder, print: (text) => (printed += `${text}\n`) })

test('a stage that two others need runs once, and before them', async () => {
  const needed = stage('a')
  await runAll([stage('b', '', [needed]), stage('b', '', [needed])], 3)
  expect(register()).toBe('abb')
})

test('stages run side by side', async () => {
  const meet = `setInterval(() => fs.statSync(process.env.REGISTER).size === 2 && process.exit(), 5)`
  await runAll([stage('a', meet), stage('b', meet)], 2)
  expect([...register()].sort()).toEqual(['a', 'b'])
})

test.each([
  ['an exit code', 'process.exitCode = 3'],
  ['a signal', 'process.kill(process.pid, "SIGKILL")'],
])('%s fails the run, shows the whole log, and holds back only what needed it', async (_, end) => {
  const broken = stage('a', `console.error('the cause' + '\\nmore'.repeat(50)); ${end}`)
  const stages = [broken, stage('b', '', [broken]), stage('c')]
  await expect(runAll(stages, 1)).rejects.toThrow('Failed, with the output above: a.')
  expect(register()).toBe('ac')
  expect(printed).toContain('the cause')
  expect(printed).toMatch(/b +│ not run/)
})

test('a program that is missing fails the run', async () => {
  const missing = { name: 'a', command: [join(folder, 'missing')] }
  await expect(runAll([missing], 1)).rejects.toThrow('above: a.')
  expect(printed).toContain('ENOENT')
})
