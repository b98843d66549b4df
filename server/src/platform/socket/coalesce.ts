import PQueue from 'p-queue'

/**
 * Makes `work` run one at a time. Any number of calls during a run are served by one more run, and
 * each call's promise settles after a run that began after it. `work` must not throw.
 */
export function coalesce(work: () => Promise<unknown>) {
  const runs = new PQueue({ concurrency: 1 })
  let latest: Promise<unknown>
  return () => {
    if (runs.size === 0) latest = runs.add(work)
    return latest
  }
}
