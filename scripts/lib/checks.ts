// What `npm run check`, `npm test` and CI are made of.
import { availableParallelism } from 'node:os'
import { join } from 'node:path'
import { globSync } from 'tinyglobby'
import { findSeaweed, NO_S3_SERVER } from '../../server/src/testing/seaweed'
import { npm, ROOT, say } from './shell.js'
import { runStages, type Stage } from './stages'

/** One more than there are cores, since every test runner spends some of its time waiting. */
const SLOTS = availableParallelism() + 1

const script = (name: string, ...args: string[]) => npm('run', '--silent', name, '--', ...args)

/** A stage that is one of package.json's scripts. */
const scriptStage = (name: string, after: Stage[] = []): Stage => ({
  name,
  command: script(name),
  after,
})

const programs: Stage = {
  name: 'install programs',
  command: [process.execPath, '--import', 'tsx', 'scripts/install-programs.ts'],
}
const server: Stage = { name: 'build server', command: script('build', 'server') }
const web: Stage = { name: 'build web', command: script('build', 'web') }

export const SET_UP = [programs, server, web]

export const lint = scriptStage('lint')
export const formatting = scriptStage('format:check')
export const types = scriptStage('typecheck')
export const messages = scriptStage('check:messages')
export const phoneBuilds = scriptStage('check:app')

/** Both wait for the web build, whose output one packs and whose cache the other uses. */
export const installFrom = (source: 'tarball' | 'git'): Stage => ({
  name: `install from ${source}`,
  command: script('check:package', source),
  after: SET_UP,
})

const partsOf = (parts: number) =>
  Array.from({ length: parts }, (_, index) => `${index + 1}/${parts}`)

/** A suite cut into equal parts of one worker each, so that any slot that comes free has work. */
function inParts(parts: number, stage: Stage): Stage[] {
  if (parts === 1) return [stage]
  return partsOf(parts).map((part) => ({
    ...stage,
    name: `${stage.name} ${part}`,
    command: [...stage.command, `--shard=${part}`],
  }))
}

const vitest = (project: string) => script('test:node', `--project=${project}`, '--maxWorkers=1')

export const unitTests: Stage = { name: 'core', command: vitest('core') }

type Engine = 'sqlite' | 'postgres'

const serverTests = (pattern: string) => globSync(`server/src/${pattern}.test.ts`, { cwd: ROOT })

/** The server's tests that take minutes, in groups of about one length. */
const LONG_TESTS = Object.entries({
  'bad bodies': 'app/failures/badBodies',
  'failures and load':
    'app/*/{kills,badAddresses,oddText,databaseRestart,fullDisk,underLoad,nightly}',
  'video and processes': '**/{stream,convert,storage,processes,severalProcesses}',
}).map(([name, pattern]) => ({ name, files: serverTests(pattern) }))

const onEngine = (engine: Engine, name: string, files: string[]): Stage => ({
  name: `${name} on ${engine}`,
  command: [...vitest(engine), ...files],
  after: [programs, server],
})

/** All of the server's tests but the long ones. */
export function quickApiTests(engine: Engine, parts: number) {
  const long = LONG_TESTS.flatMap(({ files }) => files)
  const others = serverTests('**/*').filter((file) => !long.includes(file))
  return inParts(parts, onEngine(engine, 'API', others))
}

export const longApiTests = (engine: Engine) =>
  LONG_TESTS.map(({ name, files }) => onEngine(engine, name, files))

/** With no cache, parts that start together would each compile the whole app. */
export const appTests = (preset: 'iOS' | 'Android', parts: number) =>
  partsOf(parts).map((part): Stage => ({
    name: `app on ${preset} ${part}`,
    command: script('test:app', `--selectProjects=${preset}`, '--maxWorkers=1'),
    env: {
      APP_TESTS: part,
      // With more room for what is soon thrown away, far less time goes on collecting it.
      NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --max-semi-space-size=64`,
    },
    after: [programs],
  }))

/** Or tests that start together would each seed their own. */
const demo: Stage = {
  name: 'seed demo',
  command: [process.execPath, '--import', 'tsx', 'e2e/support/seed-demo.ts'],
  after: [programs, server],
}

const playwright = (name: string, parts: number, after: Stage[], ...args: string[]) =>
  inParts(parts, {
    name,
    command: script('test:browser', '--workers=1', ...args),
    after,
  }).map((stage, index) => ({
    ...stage,
    // Playwright empties its folder when it starts.
    command: [...stage.command, `--output=test-results/${name}-${index + 1}`],
  }))

export const browserTests = (parts: number, ...files: string[]) =>
  playwright('browser', parts, SET_UP, '--project=flows', ...files)

/** A part for each language. They are the longest tests. */
export const tours = (parts: number) =>
  playwright('tour', parts, [...SET_UP, demo], '--project=tour')

export async function runChecks(stages: Stage[]) {
  await runStages(stages, {
    slots: SLOTS,
    logFolder: join(ROOT, '.cache/logs'),
    print: console.log,
  })
  if (!findSeaweed()) say(`The tests of the S3 store were skipped. ${NO_S3_SERVER}`)
  say('Everything passed.')
}
