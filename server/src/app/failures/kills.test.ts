import { expect, test } from 'vitest'
import { onPostgres, startProcess } from '../../testing/processes'
import { studentLoad } from './testing/load'
import { PATIENCE } from './testing/patience'

test(
  'killing the server under load loses no acknowledged answer and leaves the figures right',
  PATIENCE,
  async () => {
    const { server, school } = await startProcess({ students: 24 })
    const load = studentLoad(school)
    for (let kill = 0; kill < (onPostgres() ? 4 : 20); kill++) {
      const failures = await load.strikeAfter(30 + ((kill * 37) % 70), () => server.stop('SIGKILL'))
      expect(failures).toEqual(['no reply'])
      await server.start()
    }
    await load.expectNothingLost()
  },
)
