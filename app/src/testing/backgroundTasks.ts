const defined = new Map<string, () => Promise<unknown>>()
const registered = new Set<string>()

export const taskManagerStandIn = {
  defineTask: (name: string, task: () => Promise<unknown>) => void defined.set(name, task),
}

export const backgroundTaskStandIn = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  async registerTaskAsync(name: string) {
    // The real module's rule.
    if (!defined.has(name)) throw new Error(`Task '${name}' is not defined.`)
    registered.add(name)
  },
}

/** The system gives the app a turn. Resolves to what each of its tasks reported. */
export const runBackgroundTasks = () =>
  Promise.all([...registered].map((name) => defined.get(name)!()))
