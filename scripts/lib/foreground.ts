import { spawn, type SpawnOptions } from 'node:child_process'
import { once } from 'node:events'

const startedBy = process.ppid

/** Runs Node programs until one of them ends or this process is stopped, and then stops them all. */
export async function runTogether(programs: (SpawnOptions & { args: string[] })[]) {
  const children = programs.map(({ args, env, ...options }) =>
    spawn(process.execPath, args, {
      stdio: 'inherit',
      ...options,
      env: { ...process.env, ...env },
    }),
  )
  const stopAll = (signal?: NodeJS.Signals) => children.forEach((child) => child.kill(signal))
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => stopAll(signal))
  // npm passes a SIGTERM only to its shell, which dies and leaves this process to another parent.
  setInterval(() => process.ppid !== startedBy && stopAll(), 250).unref()
  const [code] = await Promise.race(children.map((child) => once(child, 'exit')))
  stopAll()
  process.exitCode = code ?? 1
}
