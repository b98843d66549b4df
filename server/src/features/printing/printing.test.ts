import { execFileSync } from 'node:child_process'
import { expect, test } from 'vitest'
import { startClassroom } from '../../testing/classroom'
import { essay, oneOfEachKind, singleChoice } from '../../testing/content'

async function printer(fields) {
  const { app, teacher } = await startClassroom()
  const { id } = await teacher.post('/tests', { title: 'Matter', ...fields })
  return async (query = '') => {
    const url = `/tests/${id}/export?format=pdf${query}`
    const reply = await app.inject({ url, headers: teacher.headers })
    expect(reply.headers['content-type']).toBe('application/pdf')
    const text = execFileSync('pdftotext', ['-layout', '-', '-'], { input: reply.rawPayload })
    return String(text)
      .split('\f')
      .slice(0, -1)
      .map((page) => page.replace(/\s+/g, ' '))
  }
}

test('a printed test asks every kind, and keeps its key on pages of its own', async () => {
  const written = essay('Is 1 <b> 2?', [{ term: 'particle', weight: 2 }], {
    modelAnswer: 'Heat moves them.',
    passageId: 'ice',
  })
  const passages = [{ id: 'ice', html: '<p>Ice was left out.</p>' }]
  const print = await printer({ questions: [...oneOfEachKind(), written], passages })
  const paper = await print('&part=questions')
  const key = await print('&part=key')

  for (const asked of ['1.2 kg?', 'Water boils at (1)_', 'Iron', 'Organ', 'Ice was', '1 <b> 2'])
    expect(paper.join()).toContain(asked)
  for (const secret of [
    '1200 g',
    '50% 1000 ± 100 g',
    'slice',
    'thousand grams',
    'particle (2)',
    'Heat moves',
  ]) {
    expect(key.join()).toContain(secret)
    expect(paper.join()).not.toContain(secret)
  }
  expect(key.join()).toMatch(/[ABC] Atom [ABC] Cell [ABC] Organ/)
  const [, iron] = /1 ([ABC]) Fe/.exec(key.join())
  expect(paper.join()).toContain(`${iron} Fe`)
  expect((await print())[paper.length]).toMatch(/^ ?Key: Matter/)
})

test('shuffled options are printed shuffled, and the key’s letters follow them', async () => {
  const numbers = [1, 2, 3, 4, 5, 6]
  const questions = numbers.map((n) =>
    singleChoice('Pick.', [`right${n}`, 'one', 'two', 'three'], 0, { id: `q${n}` }),
  )
  const print = await printer({ questions, shuffleOptions: true })
  const lettersIn = async (part) =>
    (await print(`&part=${part}`)).join().match(/[A-D](?= right\d)/g)
  const letters = await lettersIn('key')
  expect(letters).toHaveLength(numbers.length)
  expect(new Set(letters).size).toBeGreaterThan(1)
  expect(await lettersIn('questions')).toEqual(letters)
})
