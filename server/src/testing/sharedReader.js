import { workerData } from 'piscina'

/** Hands a task to its own server's copy of the worker's entry, which opens that server's database. */
export async function read({ entry, location, ...request }) {
  Object.assign(workerData, location)
  return (await import(entry)).read(request)
}
