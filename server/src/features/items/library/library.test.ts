import { expect, test } from 'vitest'
import { startClassroom } from '../../../testing/classroom'
import { publishClass, publishTest } from '../../../testing/content'

const shared = { visibility: 'shared' }

async function stockedLibrary() {
  const classroom = await startClassroom()
  const { addNetwork, clock, colleague, teacher } = classroom
  await publishClass(colleague, [], {
    ...shared,
    title: 'Équations 100%',
    subject: 'Maths',
    gradeLevel: 'Grade 10',
  })
  clock.advance(1)
  await publishTest(colleague, [], {
    ...shared,
    title: 'Quiz on equations',
    subject: 'maths',
    gradeLevel: 'Grade 9',
  })
  clock.advance(1)
  await colleague.post('/classes', {
    ...shared,
    title: 'Rivers',
    subject: 'Geografía',
    topics: ['Erosion'],
  })
  await publishClass(colleague, [], { title: 'Private equations', subject: 'Secret' })
  const archived = await publishClass(colleague, [], { ...shared, title: 'Old equations' })
  await colleague.patch(`/classes/${archived.id}`, { status: 'archived' })
  await publishClass((await addNetwork('Lakeside')).admin, [], {
    ...shared,
    title: 'Their equations',
    subject: 'Theirs',
  })
  const titles = async (query) =>
    (await teacher.get(`/library?${new URLSearchParams(query)}`)).items.map(({ title }) => title)
  return { ...classroom, titles }
}

test("the Library holds this network's shared items, newest first, for staff alone", async () => {
  const { teacher, student, titles } = await stockedLibrary()

  expect(await titles({ q: '', subject: '', gradeLevel: '', type: '' })).toEqual([
    'Rivers',
    'Quiz on equations',
    'Équations 100%',
  ])
  const first = await teacher.get('/library?limit=2')
  expect(first.items[0].ownerName).toBe('Colin Colleague')
  expect(first.filters).toEqual({
    subjects: ['Geografía', 'Maths'],
    gradeLevels: ['Grade 9', 'Grade 10'],
  })
  expect(await titles({ cursor: first.nextCursor })).toEqual(['Équations 100%'])
  expect((await student.send('GET', '/library')).status).toBe(403)
})

test('searches and filters ignore case and accents', async () => {
  const { titles } = await stockedLibrary()

  expect(await titles({ q: 'EQUATIONS' })).toEqual(['Quiz on equations', 'Équations 100%'])
  expect(await titles({ q: 'érosion rivers' })).toEqual(['Rivers'])
  expect(await titles({ q: '%' })).toEqual(['Équations 100%'])
  expect(await titles({ subject: 'geografia' })).toEqual(['Rivers'])
  expect(await titles({ subject: 'Maths', type: 'test' })).toEqual(['Quiz on equations'])
  expect(await titles({ gradeLevel: 'grade 10' })).toEqual(['Équations 100%'])
  expect(await titles({ subject: 'Secret' })).toEqual([])
})
