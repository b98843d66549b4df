import { describe, expect, test } from 'vitest'
import { paragraph, wordFile, words } from '../../testing/word'
import { startImporting } from './testing/importing'
import { moodleFile, moodleQuestion, PICTURE } from './testing/samples'

// Files that could be read in a way that their author did not mean.

async function preview(file) {
  const read = await (await startImporting()).bring(file, 'dryRun=1')
  return {
    ...read,
    prompts: read.questions.map(({ prompt }) => prompt),
    said: read.problems.map(({ message }) => message).join('\n'),
  }
}

const asked = (prompt, options, answer) =>
  [prompt, ...options.map((text, at) => `${'ABCDE'[at]}. ${text}`), `Answer: ${answer}\n`].join(
    '\n',
  )

describe('typed questions', () => {
  test('an answer is not taken for letters when it is an option’s words', async () => {
    const germs = asked('Gut?', ['Yeast', 'E. coli', 'Mould', 'Moss', 'Algae'], 'E. coli')
    const blood = asked('Group?', ['A', 'B', 'AB', 'O'], 'AB')
    const { keys, said } = await preview(germs + blood + asked('Second?', ['B', 'A'], 'A'))
    expect(keys).toEqual([['E. coli'], ['B']])
    expect(said).toContain('“AB”, is the label of one option and the text of another')
  })

  test('an answer may name several options, each with its words', async () => {
    const cities = (answer) => asked('In Peru?', ['Lima', 'Quito', 'Cusco'], answer)
    const answers = ['A) Lima, C) Cusco', 'A. Lima and C. Cusco', 'A) Lima, B) Cusco']
    const { keys, skipped } = await preview(answers.map(cities).join(''))
    expect(keys).toEqual([
      ['Cusco', 'Lima'],
      ['Cusco', 'Lima'],
    ])
    expect(skipped).toHaveLength(1)
  })

  test('an initial in the last option begins no other', async () => {
    const { questions } = await preview(asked('Who?', ['Lee', 'John C. Calhoun'], 'B'))
    expect(questions[0].options).toEqual(['Lee', 'John C. Calhoun'])
  })

  test('a sum keeps its first number, unless dashes number the questions', async () => {
    const sums = ['10 - 4 = ?', '12 : 2 = ?', '9 - x = 3']
    expect(
      (await preview(sums.map((sum) => asked(sum, ['5', '6'], 'B')).join(''))).prompts,
    ).toEqual(sums)
    const numbered = '1 - Half of 12?\nAnswer: 6\n2 - 3 + 3 = ?\nAnswer: 6'
    expect((await preview(numbered)).prompts).toEqual(['Half of 12?', '3 + 3 = ?'])
  })

  test('a line to write on, or a pair of stars, is no key', async () => {
    const { keys, questions } = await preview(
      '1. Why?\nAnswer: ______\n2. Red?\n*a) Blood\nb) Milk\nAnswer: ....\n3. Us?\na) *Canis*\nb) Man',
    )
    expect([keys, questions[0].kind]).toEqual([[[], ['Blood']], 'essay'])
  })

  test('an answer in LaTeX or in brackets is kept whole, as a student can type it', async () => {
    const answers = ['$\\frac{F}{m}$', '\\(\\frac{1}{2}\\)', '(2; 3)', '|x|', 'cub | kitten']
    const { keys } = await preview(answers.map((it, n) => `${n + 1}. Q?\nAnswer: ${it}`).join('\n'))
    expect(keys).toEqual([
      [{ text: 'F/m' }],
      [{ value: 0.5 }],
      [{ text: '(2; 3)' }],
      [{ text: '|x|' }],
      [{ text: 'cub' }, { text: 'kitten' }],
    ])
  })

  test('the rest of an answer or an explanation is not shown to students as a passage', async () => {
    const long = 'Leaves turn light into sugar. '.repeat(8).trim()
    const next = '2. Red?\na) Blood*\nb) Milk'
    for (const file of [
      `1. How?\nAnswer: It all begins in the green leaves.\n${long}\n\n${next}`,
      `1. How?\nAnswer:\n${long}\n\n${next}`,
      wordFile(...`1. How?\nExplanation:\n${long}\n${next}`.split('\n').map((it) => paragraph(it))),
    ]) {
      const { tests, questions } = await preview(file)
      expect(tests[0].passages ?? []).toEqual([])
      expect(questions[0].modelAnswer ?? questions[0].explanation).toContain(long)
    }
  })

  test('later paragraphs join an answer or an explanation, until a passage is announced', async () => {
    const [more, story] = ['Roots bring up the water. ', 'The fox came back at night. '].map(
      (sentence) => sentence.repeat(9).trim(),
    )
    const next = ['Read this story.', story, '2. Who?', 'a) A fox*', 'b) A hen']
    for (const first of [
      ['1. How?', 'Answer: It all begins in the green leaves.', more],
      ['1. How?', 'Answer: In two steps:', more],
      ['1. Red?', 'a) Blood*', 'b) Milk', 'Explanation: It has iron.', more],
    ]) {
      const lines = [...first, ...next]
      for (const file of [wordFile(...lines.map((it) => paragraph(it))), lines.join('\n\n')]) {
        const { tests, questions, said } = await preview(file)
        expect(tests[0].passages).toMatchObject([
          { html: `<p>Read this story.</p><p>${story}</p>` },
        ])
        expect(questions[0].modelAnswer ?? questions[0].explanation).toContain(more)
        expect(said).toContain('taken as more of its answer')
      }
    }
  })

  test('an arrow, a tick or a bullet may stand before the answer', async () => {
    const labels = ['→ Answer:', '✅ Answer:', '- Answer:', 'Correcta:', 'Đáp án:']
    const { keys, questions } = await preview(
      labels.map((label, n) => `${n + 1}. Red?\na) Milk\nb) Blood\n${label} b\n`).join('') +
        '6. Read this list.\n- key: door\nWhat opens?\na) A door ✅\nb) A wall\n7. Wet?\n✅ a) Rain\nb) Sand',
    )
    expect(keys).toEqual([...labels.map(() => ['Blood']), ['A door'], ['Rain']])
    expect(questions[5].prompt).toContain('key: door')
  })

  test('crosses on the wrong options do not show students the key', async () => {
    const { keys, questions } = await preview(
      '1. Peru?\nA. Lima ✅\nB. Quito ❌\nC. Cali ✗\n2. Chile?\nA. Lima (incorrect)\nB. Arica (correct)\nC. ✗',
    )
    expect(keys).toEqual([['Lima'], ['Arica']])
    expect(questions.map(({ options }) => options.sort())).toEqual([
      ['Cali', 'Lima', 'Quito'],
      ['Arica', 'Lima', '✗'],
    ])
  })

  test('Markdown’s stars and headings are read as bold, pasted or in Word', async () => {
    const lines = [
      ...['### **1. Red?**', '- A) Milk', '- B) Blood', '- **Answer:** B) Blood', '---'],
      ...['**2.** Which is **not** $x^2$?', 'a) x**2', 'b) **2**', 'c) x ** 2 ** 1'],
    ]
    for (const file of [lines.join('\n'), wordFile(...lines.map((it) => paragraph(it)))]) {
      const { keys, prompts, questions, problems } = await preview(file)
      expect([keys, prompts[0], problems]).toEqual([[['Blood'], ['<p>2</p>']], 'Red?', []])
      expect(prompts[1]).toMatch(/^<p>Which is <strong>not<\/strong> <span data-latex="x\^2"/)
      expect(questions[1].options).toEqual(['<p>x**2</p>', '<p>2</p>', '<p>x ** 2 ** 1</p>'])
    }
  })

  test('the next question’s label is no part of the option that it follows', async () => {
    const { questions, prompts } = await preview(
      'Question 1: Red?\na) Blood*\nb) Milk Question 2:\nWet?\na) Rain*\nb) As in question 1:',
    )
    expect(prompts).toEqual(['Red?', 'Wet?'])
    expect(questions.map(({ options }) => options[1])).toEqual(['Milk', 'As in question 1:'])
  })

  test('options and their answer may be on the question’s own line', async () => {
    const { questions, prompts, keys } = await preview(
      '1. Red? A. Milk\nB. Blood*\nC. Sky\n2. Wet? (a) Rain (b) Sand\nAnswer: a\n3. Find a) the sum b) the mean\n4. Hot? A. Ice B. Fire Correct answer: B\n5.\nQuestion:\nCold?\nOptions:\nA. Ice\nB. Fire Ans: A',
    )
    expect(prompts).toEqual(['Red?', 'Wet?', 'Find a) the sum b) the mean', 'Hot?', 'Cold?'])
    expect([keys, questions[0].options]).toEqual([
      [['Blood'], ['Rain'], [], ['Fire'], ['Ice']],
      ['Milk', 'Blood', 'Sky'],
    ])
  })

  test('a page’s button is no part of an option, and letters are no answer without options', async () => {
    const { keys, said } = await preview(
      '1. Red?\na) Milk\nb) Blood\nShow answer\nAnswer: b\n2. Tick the wet ones.\nAnswer: A, C',
    )
    expect([keys, said]).toEqual([[['Blood']], expect.stringContaining('no options were found')])
  })

  test('what a list of keys says besides them is named', async () => {
    const { keys, said } = await preview('1. Red?\na) Blood\nb) Milk\nAnswers\n1. a\nIt has iron.')
    expect([keys, said]).toEqual([[['Blood']], expect.stringContaining('It has iron.')])
  })
})

describe('a Word file', () => {
  const fraction = (below) =>
    `<m:oMath><m:f><m:num><m:r><m:t>1</m:t></m:r></m:num><m:den><m:r><m:t>${below}</m:t></m:r></m:den></m:f></m:oMath>`
  const bold = (text) => words(text, { bold: true })
  const previewOf = (...lines) => preview(wordFile(...lines.map((line) => paragraph(line))))

  test('an answer may be a formula or a power', async () => {
    const cubed = '<w:r><w:rPr><w:vertAlign w:val="superscript"/></w:rPr><w:t>3</w:t></w:r>'
    const answer = words('Answer: ') + fraction(4)
    const { keys } = await previewOf(
      ...['1. Quarter?', answer, '2. Thousand?', words('Answer: 10') + cubed],
      ...['3. Less?', words('a) ') + fraction(2), words('b) ') + fraction(4), answer],
    )
    expect(keys).toEqual([[{ value: 0.25 }], [{ value: 1000 }], [expect.stringContaining('{4}')]])
  })

  test('a highlight is the key, unless it is on all the options or bold says otherwise', async () => {
    const lit = (text) => words(text, { highlighted: true })
    const { keys, questions, skipped } = await previewOf(
      ...['1. Red?', 'a) Milk', words('b) ') + lit('Blood')],
      ...['2. Wet?', lit('a) Rain'), lit('b) Sand')],
      ...['3. Hot?', lit('a) Fire'), bold('b) Ice')],
    )
    expect([keys, questions[0].options]).toEqual([[['Blood']], ['Milk', 'Blood']])
    expect(skipped.map(({ message }) => message)).toEqual([
      expect.stringContaining('never guessed'),
      expect.stringContaining('the two differ'),
    ])
  })

  test('a bold letter marks a formula or a sign only if the other letters are not bold', async () => {
    const { keys } = await previewOf(
      ...['1. Whole?', bold('a) ') + fraction(2), bold('b) 1'), bold('c) ') + words('0.1')],
      ...['2. Less?', words('a) ') + fraction(2), bold('b) ') + fraction(4)],
      ...['3. Equals?', words('a) +'), words('b) ') + bold('=')],
    )
    expect(keys).toEqual([['<p>1</p>'], [expect.stringContaining('{4}')], ['=']])
  })
})

describe('a spreadsheet', () => {
  test('a number counts the columns, empty ones too', async () => {
    expect((await preview('Question,A,B,C,D,Answer\nRed?,Milk,,Blood,Sky,3')).keys).toEqual([
      ['Blood'],
    ])
  })

  test('options, or the wrong ones, may share a cell', async () => {
    const wrong = await preview(
      'Question,Answer,Wrong answers,Topic name\nAt?,(1; 1),(1; 2);(2; 1),Maps',
    )
    expect([wrong.keys, wrong.questions[0].topic]).toEqual([[['(1; 1)']], 'Maps'])
    expect(wrong.questions[0].options.sort()).toEqual(['(1; 1)', '(1; 2)', '(2; 1)'])
    const commas = await preview('Question,Answer,Wrong answers\nRed?,Blood,"Milk, Sap"')
    expect(JSON.stringify(commas.said)).toContain('Its wrong answers were read as one.')
    for (const file of [
      'Question,Options,Answer\nRed?,Milk; Blood,B',
      'Question,Opt1,Opt2,Answer\nRed?,Milk,Blood,2',
    ])
      expect((await preview(file)).keys).toEqual([['Blood']])
  })

  test('a lone tag is words, and a second column for one thing is named', async () => {
    const { questions, said } = await preview(
      'Question,A,B,C,Answer,Explanation,Feedback\nIs a<b or c>d?,<p>,<br>,No,C,So,Good\nIn <b>bold</b>?,x,y,z,A,,',
    )
    expect(questions).toMatchObject([
      { prompt: 'Is a<b or c>d?', options: ['<p>', '<br>', 'No'] },
      { prompt: '<p>In <strong>bold</strong>?</p>' },
    ])
    expect(said).toContain('not read: Feedback')
  })
})

describe('Moodle', () => {
  const answer = (text, fraction, more = '') =>
    `<answer fraction="${fraction}" format="html"><text><![CDATA[${text}]]></text>${more}</answer>`

  test('options keep their own pictures, though all have one name', async () => {
    const pictured = (colour, fraction) =>
      answer(
        '<img src="@@PLUGINFILE@@/image.svg">',
        fraction,
        `<file name="image.svg" path="/">${btoa(PICTURE.replace('teal', colour))}</file>`,
      )
    const { questions, problems } = await preview(
      moodleFile(moodleQuestion('multichoice', 'Red?', pictured('red', 100) + pictured('blue', 0))),
    )
    expect([new Set(questions[0].options).size, problems]).toEqual([2, []])
  })

  test('true and false are known by their words, in whichever order', async () => {
    const answers = answer('Falso', 100) + answer('Verdadero', 0)
    expect((await preview(moodleFile(moodleQuestion('truefalse', 'Sí?', answers)))).keys).toEqual([
      ['False'],
    ])
  })

  test('the feedback on any other answer is named as lost', async () => {
    const answers = answer('4', 100) + answer('*', 0, '<feedback><text>Count.</text></feedback>')
    const xml = moodleFile(
      moodleQuestion('shortanswer', 'Legs?', answers),
      moodleQuestion('numerical', 'Legs?', answers),
      moodleQuestion('cloze', 'Legs: {1:NM:=4~*#Count.}', ''),
    )
    const lost = ({ problems }) =>
      problems.filter(({ message }) => /feedback.*left out/.test(message))
    expect(lost(await preview(xml))).toHaveLength(3)
    expect(lost(await preview('Legs? {#=4 ~#Count.}'))).toHaveLength(1)
  })
})
