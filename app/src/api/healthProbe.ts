import { Health } from '@hybrid-school/core'

const OurServer = Health.pick({ product: true, status: true })
const TIMEOUT_MS = 10_000
const ASK_AGAIN_MS = { answered: 60_000, silent: 3_000 }

/** Asks the server now and from then on whether it is there. Returns what ends the asking. */
export function probeServer(serverUrl: string, report: (answered: boolean) => void) {
  let stopped = false
  let request: AbortController
  let timer: ReturnType<typeof setTimeout>

  async function ask() {
    request = new AbortController()
    timer = setTimeout(() => request.abort(), TIMEOUT_MS)
    const answered = await fetch(`${serverUrl}/health`, {
      cache: 'no-cache',
      signal: request.signal,
    })
      .then(async (response) => OurServer.safeParse(await response.json()).success)
      .catch(() => false)
    if (stopped) return
    clearTimeout(timer)
    timer = setTimeout(() => void ask(), ASK_AGAIN_MS[answered ? 'answered' : 'silent'])
    report(answered)
  }

  void ask()
  return () => {
    stopped = true
    clearTimeout(timer)
    request.abort()
  }
}
