import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { mediaIn } from '@hybrid-school/core'
import fc from 'fast-check'
import { strToU8, unzipSync } from 'fflate'
import { describe, expect, test } from 'vitest'
import { toXlsx } from '../../platform/sheets/write'
import { paragraph, wordFile, words } from '../../testing/word'
import { readWord } from './formats/word'
import { startImporting, zipOf } from './testing/importing'
import {
  CANVAS,
  GIFT,
  MOODLE,
  moodleFile,
  moodleQuestion,
  PICTURE,
  QTI_3,
  SHEET,
  TYPED,
} from './testing/samples'

const formula = (latex) => `<p><span data-latex="${latex}"></span></p>`
const aiken = (...prompts) =>
  prompts.map((prompt) => `${prompt}\nA) No\nB) Yes\nANSWER: B\n`).join('')

describe('each format', () => {
  test('GIFT, with LaTeX that is not escaped', async () => {
    const { bring } = await startImporting()
    const { questions, keys, skipped, tests } = await bring(GIFT, 'filename=week.gift')
    expect(keys).toEqual([
      [formula('x = 4')],
      ['True'],
      [
        { value: 3.14, tolerance: 0.01 },
        { value: 3.1, tolerance: 0.1, credit: 0.5 },
      ],
      [{ text: 'kitten' }, { text: 'cub', credit: 0.5 }],
      [
        ['1/2', 'half'],
        ['1/4', 'quarter'],
      ],
      ['2', '4'],
      [],
    ])
    expect(questions[0]).toMatchObject({
      topic: 'Fractions',
      explanation: '<p>Divide by two.</p>',
      optionFeedback: ['<p>Too few</p>', ''],
    })
    expect(questions[0].prompt).toContain('data-latex="\\frac{1}{2}"')
    expect(questions[6]).toMatchObject({ kind: 'essay', prompt: 'Is 1 = 1: why?' })
    expect(skipped).toEqual([
      { position: 3, skipped: true, message: expect.stringMatching(/Broken.*never guessed/) },
    ])
    expect(tests).toMatchObject([{ title: 'week', status: 'draft', freeForPractice: false }])
  })

  test('typed questions, in UTF-16 with Windows line ends', async () => {
    const { bring } = await startImporting()
    const { questions, keys, problems } = await bring(
      Buffer.from(`\ufeff${TYPED.replaceAll('\n', '\r\n')}`, 'utf16le'),
    )
    expect(keys).toEqual([['Carbon dioxide'], ['The first'], [{ value: 42 }], ['Whale']])
    expect(questions.slice(0, 2)).toMatchObject([
      { prompt: 'Which gas do plants take in?', points: 2 },
      {
        prompt: 'Which are true?\n1. Ice floats\n2. Lead floats',
        explanation: 'Ice is less dense.',
      },
    ])
    expect(problems).toMatchObject([
      { position: 0, message: expect.stringContaining('Science quiz') },
      { position: 3, skipped: true },
    ])
  })

  test('a spreadsheet, as CSV or .xlsx', async () => {
    const { bring } = await startImporting()
    for (const file of [
      SHEET,
      await toXlsx(
        SHEET.trim()
          .split('\n')
          .map((row) => row.split(';')),
      ),
    ]) {
      const { questions, keys, skipped } = await bring(file, 'dryRun=1')
      expect(keys).toEqual([['3'], ['10'], [{ text: 'Lima' }]])
      expect(questions[0]).toMatchObject({ points: 2.5, topic: 'Numbers' })
      expect(skipped).toMatchObject([{ position: 4, message: expect.stringContaining('“w”') }])
    }
  })

  test('answers that count the options, unless one could also be an option’s text', async () => {
    const { bring } = await startImporting()
    const rows = [
      ['Capital of Peru?', 'Quito', 'Lima', 'Cusco', '2'],
      ['2 + 2?', '3', '4', '5', '2'],
      ['1 + 2?', '2', '3', '4', '2'],
    ]
    const typed = rows.map(
      ([q, a, b, c, key]) => `${q}\nA) ${a}\nB) ${b}\nC) ${c}\nAnswer: ${key}\n`,
    )
    for (const file of [['Question,A,B,C,Answer', ...rows].join('\n'), typed.join('\n')]) {
      const { keys, skipped } = await bring(file, 'dryRun=1')
      expect(keys).toEqual([['Lima'], ['4']])
      expect(skipped).toMatchObject([{ message: expect.stringContaining('text of another') }])
    }
    expect((await bring(typed[1], 'dryRun=1')).keys).toEqual([])
    expect((await bring('Question,A,B,Answer\nHalf of 5?,2,3,2.5', 'dryRun=1')).keys).toEqual([])
  })

  test('a sheet with a title beside each text, and a fraction after each option', async () => {
    const { bring } = await startImporting()
    const { questions, keys } = await bring(
      'Question title,Question text,Answer 1,Fraction,Answer 2,Fraction\nQ1,Red?,Milk,0,Blood,100',
    )
    expect([questions[0].prompt, keys]).toEqual(['Red?', [['Blood']]])
  })

  test('Moodle XML, naming what is marked differently', async () => {
    const { bring } = await startImporting()
    const { tests, questions, keys, problems } = await bring(MOODLE)
    expect(keys).toEqual([
      ['True'],
      [['4 ± 0.5'], ['tail'], ['Fur']],
      [['seal'], ['fish']],
      ['Best'],
    ])
    expect(questions.map(({ points, passageId }) => [points, passageId])).toEqual([
      [1, tests[0].passages[0].id],
      [4, undefined],
      [1, undefined],
      [3, undefined],
    ])
    expect(problems.map(({ position, message }) => [position, message])).toEqual([
      [1, expect.stringContaining('passage')],
      [3, expect.stringContaining('calculated')],
      [4, expect.stringContaining('share the points equally')],
      [6, expect.stringContaining('part of the points')],
    ])
  })

  test('a zip of QTI 3, Canvas and a picture, with a file that is neither', async () => {
    const { bring, app, teacher } = await startImporting()
    const zip = zipOf({
      'items/tides.xml': QTI_3,
      'art/tide.svg': PICTURE,
      'week.xml': CANVAS,
      'notes.pdf': '%PDF-1.4',
    })
    const { tests, questions, keys, skipped } = await bring(zip, 'filename=Sea.zip')
    expect(tests.map(({ title }) => title)).toEqual(['Sea', 'Week 1'])
    expect(keys).toEqual([
      ['<p>Moon</p>', '<p>Sun</p>'],
      ['1', '3'],
      [{ value: 5, tolerance: 0.1 }],
      [
        ['Cow', 'Moo'],
        ['Ewe', 'Baa'],
      ],
      [['green']],
    ])
    expect(skipped).toMatchObject([{ file: 'notes.pdf', position: 0 }])
    const picture = await app.inject({
      url: mediaIn(questions[0].prompt)[0].mediaUrl,
      headers: teacher.headers,
    })
    expect(picture.headers['content-type']).toBe('image/png')
  })

  test('a Word file that numbers itself, as a test whose bold key is hidden, or as a class', async () => {
    const { bring, send } = await startImporting()
    const half =
      '<m:oMath><m:f><m:num><m:r><m:t>1</m:t></m:r></m:num><m:den><m:r><m:t>2</m:t></m:r></m:den></m:f></m:oMath>'
    const file = wordFile(
      ...[
        paragraph(words('What is ') + half + words(' of 6?'), 0),
        paragraph('2', 1),
        paragraph(words('3', { bold: true }), 1),
      ],
      ...[
        paragraph('Which is red?', 0),
        paragraph('Blood', 1),
        paragraph('Milk', 1),
        paragraph('Answer: a'),
      ],
    )
    const { questions, keys, problems } = await bring(file)
    expect([keys, problems]).toEqual([[['<p>3</p>'], ['Blood']], []])
    expect(questions[0].prompt).toBe('<p>What is <span data-latex="\\frac{1}{2}"></span> of 6?</p>')

    const { body } = await send(file, 'filename=Halves.docx', '/classes/import')
    expect(body.class).toMatchObject({
      title: 'Halves',
      status: 'draft',
      blocks: [{ html: expect.stringContaining('\\frac{1}{2}') }],
    })
    expect((await send(file, '', '/classes/import')).body.class.id).toBe(body.class.id)
  })
})

test('a preview saves nothing, and a file that is sent again adds only what is new', async () => {
  const { bring, teacher, colleague } = await startImporting()
  const listed = async () =>
    (await teacher.get('/tests')).items.map(({ partCount }) => partCount).sort()
  const file = aiken('One?', 'Two?')
  expect((await bring(file, 'dryRun=true')).keys).toEqual([['Yes'], ['Yes']])
  expect(await listed()).toEqual([])

  const both = await Promise.all(
    [1, 2].map(() => bring(file, 'filename=a.txt&freeForPractice=true')),
  )
  const [first] = both.flatMap(({ tests }) => tests)
  expect(first.freeForPractice).toBe(true)
  expect((await bring(file, 'filename=renamed.txt')).skipped).toMatchObject([
    { message: '2 questions are in your test “a” already.' },
  ])
  await bring(file + aiken('Three?'), 'filename=a.txt')
  expect(await listed()).toEqual([1, 2])

  expect((await bring(file, '', colleague)).questions).toHaveLength(2)
  await teacher.delete(`/tests/${first.id}`)
  expect((await bring(file)).questions).toHaveLength(2)
})

test('a large file becomes several drafts, and a key that is always first is moved', async () => {
  const { bring } = await startImporting()
  const { tests, questions, keys } = await bring(
    Array.from({ length: 520 }, (_, n) => `Q${n}? {=right ~wrong ~worse}`).join('\n\n'),
    'filename=Bank.txt',
  )
  expect(tests.map(({ title, questionCount }) => [title, questionCount])).toEqual([
    ['Bank (1 of 2)', 500],
    ['Bank (2 of 2)', 20],
  ])
  expect(new Set(keys.flat())).toEqual(new Set(['right']))
  expect(new Set(questions.flatMap(({ correct }) => correct)).size).toBe(3)
})

test('a missing or damaged picture is flagged and stops publishing, and a bad formula is shown as typed', async () => {
  const { bring, teacher } = await startImporting()
  const prompts = [
    '<img src="@@PLUGINFILE@@/map.png">',
    '<img src="data:image/png;base64,AAAA">',
    '\\(\\frac{1\\)',
  ]
  const file = moodleFile(
    ...prompts.map((html) => moodleQuestion('multichoice', `<p>See ${html}</p>`)),
  )
  const { tests, questions, problems } = await bring(file)
  expect(problems.map(({ position, skipped }) => [position, skipped])).toEqual([
    [1, false],
    [2, false],
    [3, false],
  ])
  expect(questions[0].prompt).toContain('Missing picture: map.png')
  expect(questions[2].prompt).toContain('<code>\\frac{1</code>')

  const publish = (settled) =>
    teacher.send('PATCH', `/tests/${tests[0].id}`, {
      status: 'published',
      questions: questions.map((question, at) =>
        at < settled ? { ...question, prompt: '<p>Settled</p>' } : question,
      ),
    })
  expect(await publish(0)).toMatchObject({ status: 400, body: { field: 'questions.0.prompt' } })
  expect(await publish(1)).toMatchObject({ status: 400, body: { field: 'questions.1.prompt' } })
  expect(await publish(2)).toMatchObject({ status: 200 })
})

test('entities stay as written, a cut file loses only its last question, and limits are refused by name', async () => {
  const { bring, send } = await startImporting()
  const declared = '<!DOCTYPE quiz [<!ENTITY word "expanded">]>'
  const { questions } = await bring(
    declared +
      moodleFile(
        moodleQuestion(
          'multichoice',
          'Say',
          '<answer fraction="100"><text>&word;</text></answer><answer><text>No</text></answer>',
        ),
      ).replace(/<\?.*?>/, ''),
  )
  expect(questions[0].options).toContain('&word;')
  const cut = await bring(
    moodleFile(moodleQuestion('multichoice', 'A?'), moodleQuestion('multichoice', 'B?')).slice(
      0,
      -30,
    ),
  )
  expect([cut.questions.length, cut.skipped]).toMatchObject([1, [{ position: 2 }]])

  const refusal = async (file) => (await send(file)).body.message
  expect(await refusal(`<quiz>${'<a>'.repeat(200_000)}`)).toMatch(/100 levels/)
  expect(await refusal('A?{T}\n\n'.repeat(10_001))).toMatch(/10,000 questions/)
  expect(await refusal('Dear parents,')).toMatch(/No questions/)
  expect(await refusal('')).toMatch(/No questions/)
  expect(await refusal(zipOf({ 'a.txt': 'A?{T}' }).slice(0, 40))).toMatch(/damaged/)
})

test('a Word file is refused if its one picture, counted wherever it is shown, passes the limit', async () => {
  const office = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships'
  const shown = `<w:r><w:pict><v:imagedata xmlns:v="urn:schemas-microsoft-com:vml" xmlns:r="${office}" r:id="one"/></w:pict></w:r>`
  const parts = {
    ...unzipSync(wordFile(paragraph(shown.repeat(12)))),
    'word/_rels/document.xml.rels': strToU8(
      `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships"><Relationship Id="one" Type="${office}/image" Target="one.png"/></Relationships>`,
    ),
    'word/one.png': new Uint8Array(10 * 2 ** 20),
  }
  await expect(readWord(parts).then(() => 'read')).rejects.toThrow('100 MB')
})

test('whatever is done to a file, it is read or refused in words', async () => {
  const { send } = await startImporting()
  const scraps = fc.constantFrom(
    ...'{}=~#%:*<>/"&;,\\\n\ud83d1A',
    '::',
    '->',
    '\n\n',
    'a) ',
    '2. ',
    'Answer: ',
    '</text>',
    '[[9]]',
    '1e999',
    '',
  )
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(40), scraps), { minLength: 1, maxLength: 6 })
  const property = fc.asyncProperty(
    fc.constantFrom(GIFT, TYPED, SHEET, MOODLE, QTI_3, CANVAS),
    edits,
    async (sample, changes) => {
      const edited = changes.reduce(
        (text, [at, cut, scrap]) =>
          text.slice(0, at % text.length) + scrap + text.slice((at % text.length) + cut),
        sample,
      )
      expect([200, 400]).toContain((await send(edited, 'dryRun=true')).status)
    },
  )
  await fc.assert(property, { seed: 17, numRuns: Number(process.env.FUZZ_RUNS ?? 200) })
})

describe.skipIf(!process.env.REFERENCE_DATA)('real banks', () => {
  const folderOf = (name) => join(process.env.REFERENCE_DATA, 'banks', name)
  const zipped = (name) =>
    zipOf(
      Object.fromEntries(
        readdirSync(folderOf(name)).map((file) => [file, readFileSync(join(folderOf(name), file))]),
      ),
    )
  const count = (questions, ...kinds) => questions.filter(({ kind }) => kinds.includes(kind)).length

  test('every question that Moodle reads comes in', async () => {
    const { bring } = await startImporting()
    const read = {}
    for (const name of ['picuino', 'bancosTecno', 'exo7', 'moodle', 'giftplay']) {
      const { questions, skipped, problems } = await bring(zipped(name))
      expect(skipped).toEqual([])
      expect(problems.filter(({ message }) => /picture|formula/.test(message))).toEqual([])
      read[name] = questions
    }
    expect(Object.values(read).map(({ length }) => length)).toEqual([127, 81, 9, 54, 26])
    expect([count(read.picuino, 'cloze'), count(read.exo7, 'numeric')]).toEqual([17, 3])
    expect(read.bancosTecno.filter(({ prompt }) => prompt.includes('<img'))).toHaveLength(7)
  })

  test('of the QTI examples, those that cannot be asked here are skipped by name', async () => {
    const { bring } = await startImporting()
    const { questions, skipped } = await bring(zipped('qti-examples'))
    const unfit =
      /^(adaptive|feedbackblock_|graphic_|hotspot|mc_|position_|select_|template|likert|choice_multiple_choc)/
    expect(skipped.map(({ file }) => file).sort()).toEqual(
      readdirSync(folderOf('qti-examples'))
        .filter((file) => unfit.test(file))
        .sort(),
    )
    expect(questions).toHaveLength(37 - skipped.length + 1)
  })
})
