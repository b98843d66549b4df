import { expect, test } from 'vitest'
import { publishTest, singleChoice } from '../../testing/content'
import { startTestServer } from '../../testing/testServer'

async function namesByPage(caller, path) {
  const names = []
  for (let cursor = ''; cursor !== null;) {
    const page = await caller.get(`${path}limit=1${cursor && `&cursor=${cursor}`}`)
    names.push(...page.items.map(({ name, displayName }) => name ?? displayName))
    cursor = page.nextCursor
  }
  return names
}

test('people are found however their name is typed', async () => {
  const network = await (await startTestServer()).addNetwork()
  for (const name of ["Niamh O'Dwyer", 'Łucja', 'مُحَمَّد']) await network.addUser('student', name)
  const search = (q) => namesByPage(network.admin, `/users?q=${encodeURIComponent(q)}&`)
  expect(await search('O’Dwyer')).toEqual(["Niamh O'Dwyer"])
  expect(await search('lucja')).toEqual(['Łucja'])
  expect(await search('محمد')).toEqual(['مُحَمَّد'])
})

test('lists are in order of letters and of numbers, from page to page', async () => {
  const network = await (await startTestServer()).addNetwork()
  const { admin } = network
  const sorted = ['Łucja', 'Year 2', 'Year 10', 'Zoe']
  for (const name of sorted.toReversed()) {
    await network.addUser('student', name)
    await network.addGroup(name, [])
    await admin.patch(`/schools/${(await network.addSchool('New')).id}`, { name })
  }
  const questions = sorted.map((topic) => singleChoice('Pick.', ['a', 'b'], 0, { topic }))
  await publishTest(admin, [], { questions })

  expect(await namesByPage(admin, '/users?role=student&')).toEqual(sorted)
  expect(await namesByPage(admin, '/groups?')).toEqual(sorted)
  expect(await namesByPage(admin, '/schools?')).toEqual(['Hillside School', ...sorted])
  expect(await namesByPage(admin, '/topics?')).toEqual(sorted)
})
