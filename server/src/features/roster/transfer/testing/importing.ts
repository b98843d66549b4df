import { startTestServer } from '../../../../testing/testServer'

export async function setUp() {
  const server = await startTestServer()
  const network = await server.addNetwork()
  const { admin } = network
  async function upload(file: string | Uint8Array, query = {}, type = 'text/csv') {
    const headers = { ...admin.headers, 'content-type': type }
    const reply = await server.app.inject({
      method: 'POST',
      url: '/roster/import',
      query,
      headers,
      payload: Buffer.from(file),
    })
    return { status: reply.statusCode, ...reply.json() }
  }
  const person = async (q: string) =>
    (await admin.get(`/users?q=${encodeURIComponent(q)}`)).items[0]
  return { server, network, admin, upload, person, download: () => admin.get('/roster/export') }
}

export const ROWS = [
  ['E-mail', 'Name', 'Role', 'School', 'Groups', 'Grade level'],
  ['sarka@x.org', 'Šárka O’Neil', 'Teacher', 'École Nord', '6A|6B', ''],
  ['joao@x.org', 'João Conceição', 'student', 'École Nord', '6A', '6'],
]
export const sheet = (rows: string[][], separator = ',', end = '\r\n') =>
  rows.map((row) => row.join(separator)).join(end)
export const CLEAN = sheet(ROWS)
