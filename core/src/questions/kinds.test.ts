import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { readNumber, writeNumber } from '../common'
import { forbiddenTestEdit } from '../content'
import { sameAnswers, scoreAnswer } from '../work'
import {
  isAnswered,
  offeredOrder,
  QuestionInput,
  scrambled,
  shuffledOptions,
  shuffledQuestions,
  tidyQuestion,
  unfinishedFields,
} from '.'

const make = (kind, fields) =>
  tidyQuestion(QuestionInput.parse({ kind, prompt: 'Say.', ...fields }), 'q', '')
const holds = (...property) => fc.assert(fc.property(...property), { seed: 13, numRuns: 200 })
const upTo = (count) => [...Array(count).keys()]
const orderOf = (count) => fc.shuffledSubarray(upTo(count), { minLength: count })
const anyOrder = fc.integer({ min: 2, max: 8 }).chain(orderOf)
const words = (order) => order.map((_, at) => `item ${at}`)
const LANGUAGE = fc.constantFrom('en', 'pt-BR', 'fr', 'ar-EG')

describe('a number', () => {
  test.each([
    [{ value: 0.5 }, ['0,5', '1/2', '0.50', '٠٫٥', '0.5 m', '5e-1m'], ['', '0.51', '0.5 s', 'm']],
    [{ value: 12 }, ['12', '+12.0'], ['10 11 12 13 14', '12 or 13', '-12']],
    [{ value: 0.3, tolerance: 0.1 }, ['0.2', '0.4'], ['0.19', '0.4000001']],
    [{ value: 1.6e-19 }, ['1.6×10⁻¹⁹'], ['0', '1.7e-19']],
  ])('%j takes %j, and not %j', (accepted, right, wrong) => {
    const question = make('numeric', { accepted: [accepted], unit: 'm' })
    for (const text of right) expect(scoreAnswer(question, { text }), text).toBe(1)
    for (const text of wrong) expect(scoreAnswer(question, { text }), text).toBe(0)
  })

  test('earns the best credit of the answers that it is within', () => {
    const hundredths = fc.integer({ min: -500, max: 500 })
    const answer = fc.tuple(hundredths, fc.nat(300), fc.constantFrom(0, 0.25, 0.5, 1))
    holds(fc.array(answer, { minLength: 1 }), hundredths, LANGUAGE, (answers, given, language) => {
      const accepted = answers.map(([value, tolerance, credit]) => ({
        value: value / 100,
        tolerance: tolerance / 100,
        credit,
      }))
      const within = answers.filter(([value, tolerance]) => Math.abs(given - value) <= tolerance)
      const text = writeNumber(given / 100, language)
      expect(scoreAnswer(make('numeric', { accepted }), { text }, language)).toBe(
        Math.max(0, ...within.map(([, , credit]) => credit)),
      )
    })
  })

  test('is read back as it is written, and a list of them is never read', () => {
    holds(fc.double({ noNaN: true, noDefaultInfinity: true }), LANGUAGE, (value, language) => {
      expect(readNumber(writeNumber(value, language), language)).toBe(value + 0)
    })
    const list = fc.array(fc.nat(99), { minLength: 2 })
    holds(list, fc.constantFrom(' ', ', ', ';'), LANGUAGE, (numbers, between, language) => {
      expect(readNumber(numbers.join(between), language)).toBeNull()
    })
  })
})

describe('a short answer', () => {
  test.each([
    [{}, 'slice', [' Slice.', '"slice"', 'sli\u200bce'], ['slices', 'a slice', 'bit slice', '']],
    [{}, "l'été", ['L’ete', '¡l´été!'], ['lete']],
    [{}, '2.5 kg', ['2,5  kg', '2.50 KG'], ['25 kg', '-2.5 kg']],
    [{}, '?', ['?'], ['!', ' ']],
    [{}, '3x²', ['3x^2'], ['3x^3', '3^x2']],
    [{}, 'x^-1', ['x⁻¹'], ['x^1']],
    [{}, '3²', ['3^2'], ['32']],
    [{}, 'x ≠ 0', ['X≠0', 'x != 0', 'x =\u0338 0'], ['x = 0']],
    [{ matchCase: true }, 'a ∈ B', ['a∈B'], ['a ∉ B']],
    [{}, '2(x + 1)', ['2 ( x+1 )'], ['2(x - 1)', '2 x + 1']],
    [{}, '1 1/2', ['1 1 / 2'], ['11/2']],
    [{ matchCase: true }, '90°', ['90º'], ['90', '900']],
    [{}, '1º', ['1°', '1o'], ['1ª']],
    [{}, 'किताब', ['किताब।'], ['कताब']],
    [{ matchCase: true }, 'Łódź', ['Lodz', 'Łódź.'], ['łódź', 'LODZ']],
    [{ matchAccents: true }, "l'été", ['LʼÉTÉ', "l'e\u0301te\u0301"], ["l'ete", "l'èté"]],
    [{ matchCase: true, matchAccents: true }, 'Él', ['Él'], ['él', 'El']],
  ])('with %j, %j takes %j, and not %j', (strictness, text, right, wrong) => {
    const question = make('short', { accepted: [{ text }], ...strictness })
    for (const text of right) expect(scoreAnswer(question, { text }), text).toBe(1)
    for (const text of wrong) expect(scoreAnswer(question, { text }), text).toBe(0)
  })

  test.each(['m/s²', 'm/s^2'])('the power in the unit %s may be typed either way', (unit) => {
    const question = make('numeric', { accepted: [{ value: 100 }], unit })
    const texts = ['100 m/s²', '100 m/s^2', '10^2 m/s^2', '100 m/s^3']
    expect(texts.map((text) => scoreAnswer(question, { text }))).toEqual([1, 1, 1, 0])
  })

  test('any accepted answer earns its credit, and listing them all earns nothing', () => {
    const texts = fc.uniqueArray(fc.stringMatching(/^[a-z]{1,8}$/), { minLength: 2 })
    holds(texts, fc.nat(), (texts, pick) => {
      const accepted = texts.map((text, at) => ({ text, credit: at % 2 ? 0.5 : 1 }))
      const question = make('short', { accepted })
      const { text, credit } = accepted[pick % texts.length]
      expect(scoreAnswer(question, { text: ` ${text.toUpperCase()}. ` })).toBe(credit)
      expect(scoreAnswer(question, { text: texts.join(' ') })).toBe(0)
    })
  })
})

describe('gaps', () => {
  const GAPS = [
    [{ kind: 'short', accepted: [{ text: 'salt' }] }, { text: 'Salt' }, { text: 'sand' }],
    [{ kind: 'numeric', accepted: [{ value: 2 }] }, { text: '4/2' }, { text: '3' }],
    [{ kind: 'single', options: ['a', 'b'], correct: [1] }, { choice: [1] }, { choice: [0, 1] }],
  ]
  const [short, , single] = GAPS.map(([gap]) => gap)

  test('share the points equally', () => {
    const filled = fc.tuple(fc.constantFrom(...GAPS), fc.constantFrom(1, 2, 3))
    holds(fc.array(filled, { minLength: 1 }), (all) => {
      const question = make('cloze', { points: 6, gaps: all.map(([[gap]]) => gap) })
      const given = { gaps: all.map(([gap, how]) => gap[how] ?? {}) }
      const right = all.filter(([, how]) => how === 1).length
      expect(scoreAnswer(question, given)).toBeCloseTo((6 * right) / all.length, 10)
      expect(isAnswered(question, given)).toBe(all.some(([, how]) => how < 3))
    })
  })

  test.each([
    ['No marks', 'Type [[1]] where the first gap goes.'],
    ['[[2]]', 'The text has no {mark}.'],
    ['[[1]] [[2]] [[2]]', 'The text has {mark} more than once.'],
    ['[[1]] [[2]] [[3]]', 'Give the answer for {mark}.'],
    ['[[2]] <span data-latex="[[3]]"></span> [[1]]', undefined],
  ])('publishing %j says %j', (prompt, message) => {
    const question = make('cloze', { prompt, format: 'html', gaps: [short, single] })
    expect(unfinishedFields(question)[0]?.message.text).toBe(message)
  })

  test('a published test keeps them, and their options in place', () => {
    const editTo = (...gaps) =>
      forbiddenTestEdit([make('cloze', { gaps: [short, single] })], [make('cloze', { gaps })])?.path
    expect(editTo(short, { ...single, correct: [0] })).toBeUndefined()
    expect(editTo(short)).toEqual(['questions', 0, 'gaps'])
    expect(editTo(single, short)).toEqual(['questions', 0, 'gaps', 0, 'kind'])
    expect(editTo(short, { ...single, options: ['b', 'a'] })?.at(-1)).toBe('options')
  })
})

test('pairs share the points equally', () => {
  const picks = fc.array(fc.integer({ min: -1, max: 1 }), { minLength: 8, maxLength: 8 })
  holds(anyOrder, picks, (correct, picks) => {
    const question = make('match', { stems: words(correct), options: words(correct), correct })
    const choice = correct.map((key, at) => (picks[at] < 1 ? picks[at] : key))
    const right = choice.filter((option, at) => option === correct[at]).length
    expect(scoreAnswer(question, { choice })).toBeCloseTo(right / correct.length, 10)
    expect(isAnswered(question, { choice: correct.map(() => -1) })).toBe(false)
  })
})

describe('an ordering', () => {
  test("earns the share of the key's neighbours that stay neighbours", () => {
    const two = fc.integer({ min: 2, max: 8 }).chain((n) => fc.tuple(orderOf(n), orderOf(n)))
    holds(two, ([correct, choice]) => {
      const question = make('order', { options: words(correct), correct })
      const kept = correct
        .slice(1)
        .filter((next, at) => `${choice}`.includes(`${correct[at]},${next}`))
      expect(scoreAnswer(question, { choice })).toBeCloseTo(kept.length / (correct.length - 1), 10)
      expect(scoreAnswer(question, { choice: [...choice, ...correct] })).toBe(
        scoreAnswer(question, { choice }),
      )
      expect(scoreAnswer(question, { choice: correct })).toBe(1)
      expect(scoreAnswer(question, {})).toBe(0)
    })
  })

  test('options that read the same can change places, but order tells two answers apart', () => {
    const question = make('order', { options: ['the', 'cat', 'the', 'saw'], correct: [0, 1, 3, 2] })
    expect(scoreAnswer(question, { choice: [2, 1, 3, 0] })).toBe(1)
    const [one, other] = [
      [0, 1],
      [1, 0],
    ].map((choice) => [{ questionId: 'q', choice }])
    expect(sameAnswers([question], one, other)).toBe(false)
  })

  test('is never offered, nor stored by an editor, already right', () => {
    holds(anyOrder, fc.string(), (correct, seed) => {
      const key = { options: words(correct), correct }
      const offered = offeredOrder({ ...key, id: seed })
      expect(offered).not.toEqual(correct)
      expect([...offered].sort()).toEqual(upTo(correct.length))

      const stored = scrambled(key, seed)
      expect(stored.correct).not.toEqual(upTo(correct.length))
      const inOrder = ({ options, correct }) => correct.map((option) => options[option])
      expect(inOrder(stored)).toEqual(inOrder(key))
    })
  })
})

test('a keyword is earned once by any of its alternatives', () => {
  const keywords = [{ term: 'bit', alternatives: ['piece', 'thin slice'] }, { term: 'cake' }]
  const scoreOf = (text) => scoreAnswer(make('essay', { keywords }), { text })
  expect(['A thin slice.', 'bit, piece', 'slice', 'piece of cake'].map(scoreOf)).toEqual([
    0.5, 0.5, 0, 1,
  ])
})

describe('shuffling', () => {
  const students = upTo(600).map((student) => `student-${student} test`)
  const ordersOf = (options) => new Set(students.map((seed) => `${shuffledOptions(options, seed)}`))

  test('puts the first option in each place about as often', () => {
    const places = students.map((seed) => shuffledOptions(['a', 'b', 'c', 'd'], seed).indexOf(0))
    for (const place of upTo(4))
      expect(Math.abs(places.filter((each) => each === place).length - 150)).toBeLessThan(40)
  })

  test.each(['None of these', 'All of the above.', 'Both', 'Nenhuma das anteriores'])(
    'leaves %j where it is',
    (pinned) => expect(ordersOf(['a', 'b', pinned])).toEqual(new Set(['0,1,2', '1,0,2'])),
  )

  test('moves nothing where options name each other, or are true and false', () => {
    expect(ordersOf(['iron', 'tin', 'A and B']).size).toBe(1)
    expect(ordersOf(['hierro', 'estaño', 'a y b son correctas']).size).toBe(1)
    expect(ordersOf(['f(a, b)', 'f(b, a)']).size).toBe(2)
    expect(ordersOf(['True', 'False']).size).toBe(1)
    expect(ordersOf(['All metals rust', 'None rusts', 'Iron rusts']).size).toBe(6)
  })

  test('keeps the questions of a passage together, and does not follow a move by the teacher', () => {
    const [a, b, c] = [{ id: 'a', passageId: 'p' }, { id: 'b' }, { id: 'c', passageId: 'p' }]
    const idsFor = (questions) =>
      students.map((seed) =>
        shuffledQuestions(questions, seed)
          .map(({ id }) => id)
          .join(''),
      )
    expect(new Set(idsFor([a, b, c]))).toEqual(new Set(['acb', 'bac']))
    expect(idsFor([b, a, c])).toEqual(idsFor([a, b, c]))
  })
})
