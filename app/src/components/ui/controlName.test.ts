import { controlName } from './controlName'

test.each([
  ['Join', undefined, 'Join'],
  ['Essay', 'Add essay', 'Add essay'],
  ['Done (3)', 'Done (3), show', 'Done (3), show'],
  ['Ver todo', 'Ver todos los temas', 'Ver todo, Ver todos los temas'],
  ['A', 'Amazon', 'A, Amazon'],
  ['', 'Download Fractions', 'Download Fractions'],
])('a control that shows “%s” and says “%s” is named “%s”', (shown, spoken, name) => {
  expect(controlName(shown, spoken)).toBe(name)
})
