import PQueue from 'p-queue'

/** Gives a way to run one piece of work at a time for each network, within this process. */
export function takingTurns() {
  const queues = new Map<string, PQueue>()
  return <Result>(networkId: string, work: () => Promise<Result>) => {
    const queue = queues.get(networkId) ?? new PQueue({ concurrency: 1 })
    queues.set(networkId, queue)
    return queue.add(work)
  }
}
