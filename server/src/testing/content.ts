import type { Class, Test } from '@hybrid-school/core'
import { singleChoice, textBlock } from './parts'
import type { TestUser } from './people'

export * from './parts'

type Fields = Record<string, unknown>
type Author = Pick<TestUser, 'post' | 'patch'>
type Groups = { id: string }[]

async function publish(teacher: Author, path: string, groups: Groups, fields: Fields) {
  const draft = await teacher.post(path, { subject: 'Maths', gradeLevel: '7', ...fields })
  const groupIds = groups.map(({ id }) => id)
  return teacher.patch(`${path}/${draft.id}`, { status: 'published', groupIds })
}

/** Two text blocks on "fractions", unless `fields` says otherwise. */
export const publishClass = (teacher: Author, groups: Groups, fields?: Fields): Promise<Class> =>
  publish(teacher, '/classes', groups, {
    title: 'Adding fractions',
    topics: ['fractions'],
    blocks: [textBlock('<p>Find a common denominator.</p>'), textBlock('<p>Add the tops.</p>')],
    ...fields,
  })

/** One single-choice question whose key is option 1, unless `fields` says otherwise. */
export const publishTest = (teacher: Author, groups: Groups, fields?: Fields): Promise<Test> =>
  publish(teacher, '/tests', groups, {
    title: 'Fractions check',
    questions: [singleChoice('What is 1/4 + 2/4?', ['3/8', '3/4'], 1)],
    ...fields,
  })
