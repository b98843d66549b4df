import { expect, test } from 'vitest'
import {
  essay,
  publishClass,
  publishTest,
  questionBlock,
  singleChoice,
} from '../../testing/content'
import { ODD_TEXT } from './testing/breakages'
import { PATIENCE } from './testing/patience'
import { startTrial } from './testing/trial'

test(
  'odd text in every name, topic and answer is marked, counted and reported',
  PATIENCE,
  async () => {
    const { faults, furnish } = await startTrial()
    for (const text of ODD_TEXT) {
      const { admin, teacher, student, group, ids, readEverything } = await furnish()
      await admin.patch(`/users/${student.id}`, { displayName: text })
      await admin.patch(`/groups/${group.id}`, { name: text, gradeLevel: text })
      const asId = { title: 'Odd id', questions: [essay('Why?', [], { id: text })] }
      expect((await teacher.send('POST', '/tests', asId)).body.message).toContain('questions.0.id')
      const questions = [
        singleChoice(text, [text, 'b'], 0, { topic: text }),
        essay(text, [], { topic: text }),
      ]
      const fields = { title: text, subject: text, topics: [text], questions }
      ids.tests = (await publishTest(teacher, [group], fields)).id
      const blocks = questions.map(questionBlock)
      ids.classes = (await publishClass(teacher, [group], { ...fields, blocks })).id
      const answers = [
        { questionId: questions[0].id, choice: [1] },
        { questionId: questions[1].id, text },
      ]
      await student.post('/progress', { classId: ids.classes, completedBlockIds: [], answers })
      ids.attempts = (await student.post('/attempts', { testId: ids.tests })).id
      await student.post(`/attempts/${ids.attempts}/submit`, { answers })
      await teacher.post(`/attempts/${ids.attempts}/review`, { scores: { [questions[1].id]: 1 } })

      const { topics } = await admin.get(
        `/analytics/school/${student.schoolId}?testId=${ids.tests}`,
      )
      expect(topics).toMatchObject([{ averagePercent: 50, inDifficulty: 1 }])
      const all = await admin.get(`/analytics/school/${student.schoolId}`)
      expect(all.topics).toContainEqual(topics[0])
      await teacher.post('/reports', { scope: 'test', scopeId: ids.tests })
      await readEverything(text)
    }
    expect(faults).toEqual([])
  },
)
