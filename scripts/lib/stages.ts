import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { stripVTControlCharacters } from 'node:util'
import Table from 'cli-table3'
import PQueue from 'p-queue'
import { run } from './shell.js'

/** A command that keeps about one core busy. */
export interface Stage {
  name: string
  command: string[]
  env?: NodeJS.ProcessEnv
  /** Stages that must pass first. They run even if they are not listed themselves. */
  after?: Stage[]
}

interface Outcome {
  name: string
  result: 'passed' | 'FAILED' | 'not run'
  seconds: number
}

interface RunOptions {
  /** How many stages may run at once. */
  slots: number
  logFolder: string
  print: (text: string) => void
}

/** Enough for a test runner's totals. */
const LINES_OF_A_PASS = 5
const PROGRESS_EVERY_MS = 60_000

const secondsSince = (startedAt: number) => Math.round((Date.now() - startedAt) / 1000)
const clock = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`

const withNeeds = (stage: Stage): Stage[] => [...(stage.after ?? []).flatMap(withNeeds), stage]

/** Output is held in a file until the end, so that no two stages' lines are mixed. */
async function runStage({ name, command, env }: Stage, { logFolder, print }: RunOptions) {
  const startedAt = Date.now()
  const logFile = join(logFolder, `${name.replace(/\W+/g, '-')}.log`)
  const log = openSync(logFile, 'w')
  const failure = await run(command, { env, stdio: ['ignore', log, log] }).catch(
    (error: Error) => error,
  )
  closeSync(log)

  const outcome: Outcome = {
    name,
    result: failure ? 'FAILED' : 'passed',
    seconds: secondsSince(startedAt),
  }
  const lines = stripVTControlCharacters(readFileSync(logFile, 'utf8')).split('\n')
  const shown = failure
    ? [...lines, failure.message]
    : lines.filter((line) => line.trim()).slice(-LINES_OF_A_PASS)
  const heading = `${failure ? '✗' : '✓'} ${name}: ${outcome.result} in ${clock(outcome.seconds)}`
  print([heading, ...shown.map((line) => `    ${line}`)].join('\n'))
  return outcome
}

function timesTable(outcomes: Outcome[], seconds: number) {
  const table = new Table({ head: ['Stage', 'Result', 'Time'], style: { head: [], border: [] } })
  table.options.style.compact = true
  table.push(...outcomes.map(({ name, result, seconds }) => [name, result, clock(seconds)]))
  table.push(['All, side by side', '', clock(seconds)])
  return table.toString()
}

/**
 * Runs stages side by side, the earliest listed first. It goes on after a failure, so that one run
 * shows all that is wrong, and throws at the end.
 */
export async function runStages(stages: Stage[], options: RunOptions) {
  const { slots, logFolder, print } = options
  const startedAt = Date.now()
  const queue = new PQueue({ concurrency: slots })
  const running = new Set<string>()
  const outcomes = new Map<Stage, Promise<Outcome>>()
  mkdirSync(logFolder, { recursive: true })

  async function runInTurn(stage: Stage, priority: number): Promise<Outcome> {
    const needs = await Promise.all((stage.after ?? []).map((need) => outcomes.get(need)))
    if (needs.some((need) => need?.result !== 'passed')) {
      return { name: stage.name, result: 'not run', seconds: 0 }
    }
    const work = () => {
      running.add(stage.name)
      return runStage(stage, options).finally(() => running.delete(stage.name))
    }
    return queue.add(work, { priority })
  }

  for (const stage of new Set(stages.flatMap(withNeeds))) {
    outcomes.set(stage, runInTurn(stage, -outcomes.size))
  }
  print(`▸ ${outcomes.size} stages, ${slots} at a time. Their output is in ${logFolder}.`)
  const progress = setInterval(
    () => print(`▸ ${clock(secondsSince(startedAt))} Running: ${[...running].join(', ')}.`),
    PROGRESS_EVERY_MS,
  )
  const all = await Promise.all(outcomes.values()).finally(() => clearInterval(progress))

  print(timesTable(all, secondsSince(startedAt)))
  const failed = all.filter(({ result }) => result === 'FAILED').map(({ name }) => name)
  if (failed.length > 0) throw new Error(`Failed, with the output above: ${failed.join(', ')}.`)
}
