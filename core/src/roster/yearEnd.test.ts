import { expect, test } from 'vitest'
import { proposeFate } from './yearEnd'

test.each([
  ['6A', '6', '7A', '7'],
  ['9 East', '', '10 East', ''],
  ['Room 12 6A', 'Year 6', 'Room 12 7A', 'Year 7'],
  ['09B', '9', '10B', '10'],
  ['Owls', 'Grade 2', 'Owls', 'Grade 3'],
])('%s of grade "%s" is offered as %s', (name, gradeLevel, nextName, nextLevel) => {
  expect(proposeFate({ id: 'g', name, gradeLevel })).toEqual({
    groupId: 'g',
    action: 'up',
    name: nextName,
    gradeLevel: nextLevel,
  })
})

test('a group with no number stays as it is', () => {
  expect(proposeFate({ id: 'g', name: 'Choir', gradeLevel: '' })).toBeUndefined()
})
