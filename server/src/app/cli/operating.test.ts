import { once } from 'node:events'
import { request } from 'node:http'
import { json } from 'node:stream/consumers'
import { expect, test, vi } from 'vitest'
import { createProcess, onPostgres, PATIENCE, startProcess } from '../../testing/processes'
import { TestSocket } from '../../testing/socket'
import { runSql } from '../../testing/postgresDatabases'

test('on SIGTERM a request in progress is finished and saved', PATIENCE, async () => {
  const { server, school } = await startProcess()
  const socket = await TestSocket.open(server.url, school.student)
  const slow = request(`${server.url}/schools`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${school.admin.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  })
  await once(slow, 'continue')
  const stopped = server.stop('SIGTERM')
  await socket.closed
  const [response] = await once(slow.end(JSON.stringify({ name: 'Last in' })), 'response')
  const { id } = await json(response)
  await stopped
  expect(server.child.exitCode).toBe(0)

  await server.start()
  expect(await school.admin.get(`/schools/${id}`)).toMatchObject({ name: 'Last in' })
})

test.runIf(onPostgres())('commands that migrate at once all succeed', PATIENCE, async () => {
  const server = await createProcess()
  const init = (name) => server.cli('init', '--network', name, '--admin', `${name}@example.org`)
  const printed = await Promise.all(['a', 'b', 'c', 'd'].map(init))
  for (const text of printed) expect(text).toContain('Added the network')
})

test.runIf(onPostgres())('a database that cannot hold all text is refused', PATIENCE, async () => {
  const { DATABASE_URL } = (await createProcess()).settings
  const narrow = `${new URL(DATABASE_URL).pathname.slice(1)}_latin`
  await runSql(DATABASE_URL, `create database ${narrow} encoding 'LATIN1' template template0`)
  const server = await createProcess({ env: { DATABASE_URL: new URL(narrow, DATABASE_URL).href } })
  await expect(server.cli('backup', 'copy')).rejects.toThrow(
    'of DATABASE_URL: its encoding is LATIN1',
  )
})

test.runIf(onPostgres())("a database's error is logged without its row", PATIENCE, async () => {
  const { server, school } = await startProcess()
  const refuseAll = 'alter table schools add constraint refuses_all check (false) not valid'
  await runSql(server.settings.DATABASE_URL, refuseAll)

  const reply = await school.admin.send('POST', '/schools', { name: 'Private words' })
  expect(reply.status).toBe(500)
  const isError = (line) => line.includes('"err"')
  const line = await vi.waitUntil(() => server.output.find(isError), PATIENCE)
  expect(JSON.parse(line).err).toMatchObject({
    code: '23514',
    message: expect.stringContaining('refuses_all'),
  })
  expect(server.output.join('\n')).not.toContain('Private words')
})
