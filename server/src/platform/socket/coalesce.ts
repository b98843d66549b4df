/**
 * Makes `work` run one at a time. Any number of calls during a run are served by one more run, and
 * each call's promise settles after a run that began after it. `work` must not throw.
 */
export function coalesce(work: () => Promise<unknown>) {
  let latest: Promise<unknown> = Promise.resolve()
  let isWaiting = false
  return () => {
    if (!isWaiting) {
      isWaiting = true
      latest = latest.then(() => {
        isWaiting = false
        return work()
      })
    }
    return latest
  }
}
