/* global self, indexedDB */
// Part of the service worker. With the app closed, Chromium wakes it when a connection returns, and
// it posts each account's queue. It changes nothing that is stored: entries are safe to repeat, so
// the app sends them again at its next start and reads the replies, as it does after a lost one.

// As in src/offline/queue.ts.
const MAX_ENTRIES = 200
const MAX_BYTES = 256 * 1024
// As in src/offline/restoreWatch.ts.
const DOUBT_COPIES_MS = 7 * 24 * 60 * 60 * 1000

const resultOf = (request) =>
  new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result)
    request.onerror = () => reject(request.error)
  })

async function readValues() {
  const opening = indexedDB.open('hybrid-school-values')
  // If the browser's data was cleared, an empty database made here would have no store for the app.
  opening.onupgradeneeded = () => opening.transaction.abort()
  const database = await resultOf(opening)
  const store = database.transaction('values').objectStore('values')
  const [keys, texts] = await Promise.all([store.getAllKeys(), store.getAll()].map(resultOf))
  database.close()
  return new Map(keys.map((key, index) => [key, texts[index]]))
}

function batchesOf(values, accountKey) {
  const waiting = [...values]
    .filter(([key]) => key.startsWith(`queue/${accountKey}/`))
    .map(([, text]) => JSON.parse(text))
    .filter(({ format, value }) => format === 1 && !value.refusal)
    .sort((a, b) => a.value.order - b.value.order)
  const batches = []
  let bytes = Infinity
  for (const { value } of waiting) {
    const size = new TextEncoder().encode(JSON.stringify(value.entry)).length
    if (bytes + size > MAX_BYTES || batches.at(-1).length === MAX_ENTRIES) {
      batches.push([])
      bytes = 0
    }
    batches.at(-1).push(value.entry)
    bytes += size
  }
  return batches
}

/** Rejects if it is worth trying again, which the browser then does a few times. */
async function sendQueue({ key, serverUrl }) {
  const values = await readValues()
  const token = values.get(`secret.token.${key}`)
  // After a restore of the server, only the app can send work safely. Until it has noticed, the
  // server applies nothing that names an older restore.
  const restore = JSON.parse(values.get(`kept/${key}/restore`) ?? '{}').value
  if (!token || Date.now() < restore?.noticedAt + DOUBT_COPIES_MS) return
  const sender = { deviceId: values.get('deviceId'), restoreId: restore?.id ?? '' }
  for (const entries of batchesOf(values, key)) {
    const response = await fetch(`${serverUrl}/sync`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify({ ...sender, entries }),
    })
    const isOurs = response.headers.has('x-server-time')
    if (!isOurs || response.status >= 500) throw new Error('The server was not reached.')
    if (!response.ok) return
    const { results } = await response.json()
    if (results.some(({ status }) => status >= 500)) throw new Error('The server is busy.')
  }
}

async function sendAll() {
  const tabs = await self.clients.matchAll({ type: 'window' })
  if (tabs.some(({ visibilityState }) => visibilityState === 'visible')) return
  const { accounts } = JSON.parse((await readValues()).get('device.v1'))
  // The app's own sender takes the same lock.
  const outcomes = await Promise.allSettled(
    accounts.map((account) =>
      navigator.locks.request(`queue/${account.key}`, () => sendQueue(account)),
    ),
  )
  const failed = outcomes.find(({ status }) => status === 'rejected')
  if (failed) throw failed.reason
}

self.addEventListener('sync', (event) => {
  if (event.tag === 'send-work') event.waitUntil(sendAll())
})
