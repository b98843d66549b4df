import { expect, test } from 'vitest'
import { startClassroom } from '../../../testing/classroom'
import { essay, publishClass, questionBlock } from '../../../testing/content'
import { SchemaEditor } from '../migration'
import { replies } from './0046-replies'

test('a reply from before the upgrade stays beside the answer that it was shown with', async () => {
  const { teacher, students, group, network, services } = await startClassroom()
  const question = essay('What is a half?')
  const content = { blocks: [questionBlock(question)], questions: [question] }
  const { id, revision } = await publishClass(teacher, [group], content)
  const answers = [{ questionId: question.id, text: 'I do not understand' }]
  await students[0].post('/progress', { classId: id, revision, completedBlockIds: [], answers })
  const shown = async () => (await teacher.get(`/marking/${id}`)).essays[0]
  const seen = await shown()
  const mark = { note: 'Cut it in two.', commentIds: [] }
  await teacher.post(`/marking/${id}`, { marks: [{ ...seen, replaces: [seen.mark], mark }] })
  // As it was before, with no revision to tie it to its answer.
  await network.scope.update('feedback').set({ revision: -1 }).execute()
  expect((await shown()).mark.note).toBe('')

  await replies(new SchemaEditor(services.database.queries, services.database.engine))

  expect((await shown()).mark.note).toBe('Cut it in two.')
})
