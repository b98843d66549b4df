import { expect, test } from 'vitest'
import { essay, singleChoice } from '../../testing/content'
import { startSitting } from '../attempts/testing/sitting'
import { csvRows, pdfText } from './testing/read'

test('while essays wait, every view of a test leads with the average of the graded', async () => {
  const questions = [singleChoice('?', ['no', 'yes'], 1), essay('Why?', [], { points: 9 })]
  const room = await startSitting({ students: 2, questions })
  const { app, teacher, testId, take, answers } = room
  const graded = await take(answers([0], 'Because'))
  await teacher.post(`/attempts/${graded.id}/review`, { scores: { [questions[1]!.id]: 3 } })
  await take(answers([1], 'Because'), room.students[1])
  expect((await teacher.get(`/tests/${testId}/analysis`)).averagePercent).toBe(30)

  for (const view of [
    { scope: 'test', scopeId: testId },
    { scope: 'group', scopeId: room.group.id },
    { scope: 'school', scopeId: room.network.school.id },
  ]) {
    const path = `/analytics/${view.scope}/${view.scopeId}`
    const query = `?testId=${testId}`
    const pdf = await pdfText(app, teacher, { ...view, testId })
    expect(/(\S+) Average/.exec(pdf)?.[1]).toBe('30.0%')
    expect(pdf).toContain('30.0% Average of 1 marked')
    expect((await csvRows(teacher, path, query))[0]).toMatchObject({
      'Average %': '30',
      Note: expect.stringContaining('Average of 1 marked'),
    })
    expect((await teacher.get(path + query)).graded).toEqual({ attempts: 1, averagePercent: 30 })
  }
})
