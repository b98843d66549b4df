import { describe, expect, test } from 'vitest'
import { onPostgres, PATIENCE, startTwoProcesses, takeTest } from '../testing/processes'

describe.runIf(onPostgres())('two processes', PATIENCE, () => {
  test('work stored through one is there after it is killed', async () => {
    const { first, second, school } = await startTwoProcesses()
    const attempt = await takeTest(school.student, await school.publishTest(), [[1]])
    await first.stop('SIGKILL')
    expect(await school.student.on(second).get(`/attempts/${attempt.id}`)).toMatchObject({
      totalPercent: 100,
    })
  })
})
