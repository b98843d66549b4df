import { expect, test } from 'vitest'
import { startImporting, zipOf } from './testing/importing'
import { is, material, response } from './testing/samples'

const rule = (when, set, more = '') =>
  `<respcondition><conditionvar>${when}</conditionvar>${set}${more}</respcondition>`
const add = (points, name = 'SCORE') => `<setvar varname="${name}" action="Add">${points}</setvar>`
const TYPED = '<response_str ident="r"><render_fib/></response_str>'

async function fromQti1(shown, rules, rest = '') {
  const { bring } = await startImporting()
  const item = `<item><presentation>${shown}</presentation><resprocessing>${rules.join('')}</resprocessing>${rest}</item>`
  const { questions, keys, problems } = await bring(`<questestinterop>${item}</questestinterop>`)
  return { question: questions[0], key: keys[0], said: problems.map((it) => it.message).join() }
}

test('a count of wrong answers is no score, and the best match is the key', async () => {
  const options = ['Baa', 'Low', 'Moo']
  const { key } = await fromQti1(
    material('Pair.') + response('a', 'Cow', options) + response('b', 'Ewe', options),
    [
      rule(is('a', 0), add(2, 'D2L_Incorrect')),
      rule(is('a', 1), add(1, 'D2L_Correct')),
      rule(is('a', 2), add(2, 'D2L_Correct')),
      rule(is('b', 0), add(2, 'D2L_Correct')),
    ],
  )
  expect(key).toEqual([
    ['Cow', 'Moo'],
    ['Ewe', 'Baa'],
  ])
})

test('a choice keeps the words inside it, and names its lost sound and penalty', async () => {
  const { question, said } = await fromQti1(
    `${material('Listen.')}<material><mataudio uri="cow.mp3"/></material>${response('r', 'Who is it?', ['Cow', 'Ewe'])}`,
    [rule(is('r', 0), add(1)), rule(is('r', 1), add(-1))],
  )
  expect(question.prompt).toMatch(/Listen\.[^]*Who is it\?/)
  expect(said).toContain('left out (audio)')
  expect(said).toContain('took points away')
})

test('a typed answer keeps its capitals, and names the rules and feedback that it loses', async () => {
  const { question, said } = await fromQti1(
    material('Cobalt?') + TYPED,
    [
      rule('<varequal case="Yes">Co</varequal>', add(1), '<displayfeedback linkrefid="f"/>'),
      rule('<varsubstring>cobalt</varsubstring>', add(1)),
    ],
    `<itemfeedback ident="f">${material('Not CO.')}</itemfeedback>`,
  )
  expect(question.matchCase).toBe(true)
  expect(said).toContain('marking rules of its own')
  expect(said).toContain('feedback')
})

const qtiItem = (type, key, body, rest = '') =>
  `<assessmentItem identifier="i"><responseDeclaration identifier="R" cardinality="single" baseType="${type}"><correctResponse><value>${key}</value></correctResponse></responseDeclaration>${rest}<itemBody>${body}</itemBody></assessmentItem>`
const GAP = '<p>About <textEntryInteraction responseIdentifier="R"/></p>'
const markedBy = (check) =>
  `<responseProcessing><responseCondition><responseIf>${check}</responseIf></responseCondition></responseProcessing>`

test('a number keeps a tolerance that differs on each side, and a range in rules is named', async () => {
  const { bring } = await startImporting()
  const given = '<variable identifier="R"/>'
  const uneven = `<equal toleranceMode="absolute" tolerance="1 3">${given}<correct identifier="R"/></equal>`
  const [question] = (await bring(qtiItem('float', 10, GAP, markedBy(uneven)))).questions
  expect(question.gaps[0].accepted).toEqual([{ value: 11, tolerance: 2 }])
  const least = `<gte>${given}<baseValue baseType="float">19</baseValue></gte>`
  const { problems } = await bring(qtiItem('float', 20, GAP, markedBy(least)))
  expect(problems[0].message).toContain('marking rules of its own')
})

test('an essay keeps its model answer, and a text that it shares with others', async () => {
  const { bring } = await startImporting()
  const item = qtiItem(
    'string',
    'It was hungry.',
    '<p>Why?</p><extendedTextInteraction responseIdentifier="R"/>',
    '<assessmentStimulusRef identifier="s" href="fox.xml"/>',
  )
  const fox =
    '<assessmentStimulus><stimulusBody><p>A fox saw grapes.</p></stimulusBody></assessmentStimulus>'
  const { tests, questions } = await bring(zipOf({ 'why.xml': item, 'fox.xml': fox }))
  expect(tests[0].passages).toEqual([
    { id: questions[0].passageId, html: '<p>A fox saw grapes.</p>' },
  ])
  expect(questions[0].modelAnswer).toBe('It was hungry.')
  const alone = await (await startImporting()).bring(item)
  expect(alone.problems[0].message).toContain('fox.xml')
})

const choiceOf = (attributes = '') =>
  `<choiceInteraction responseIdentifier="R" ${attributes}><simpleChoice identifier="a">Cow</simpleChoice><simpleChoice identifier="b">Ewe</simpleChoice></choiceInteraction>`

test('what a publisher wrote for teachers is named, and not shown to students', async () => {
  const { bring } = await startImporting()
  const asides =
    '<teacherNotes>Say it aloud.</teacherNotes><rationales><rationale>The cow is right.</rationale></rationales>'
  const { questions, problems } = await bring(
    qtiItem('identifier', 'a', `<p>Who lows?</p>${choiceOf()}${asides}`),
  )
  expect(questions[0].prompt).toBe('Who lows?')
  expect(problems.map(({ message }) => message)).toEqual([
    expect.stringContaining('Say it aloud.'),
    expect.stringContaining('The cow is right.'),
  ])
})

test('a choice that allows one pick is a single one, however its answer is declared', async () => {
  const { bring } = await startImporting()
  const item = qtiItem('identifier', 'a', `<p>Who lows?</p>${choiceOf('maxChoices="1"')}`)
  const { questions, keys } = await bring(item.replace('single', 'multiple'))
  expect([questions[0].kind, keys]).toEqual(['single', [['Cow']]])
})

test('a matching names its penalty, an operator of its own, and a thing that has no partner', async () => {
  const { bring } = await startImporting()
  const set = (...names) =>
    `<simpleMatchSet>${names.map((it) => `<simpleAssociableChoice identifier="${it}">${it}</simpleAssociableChoice>`).join('')}</simpleMatchSet>`
  const item = qtiItem(
    'directedPair',
    'Cow Moo</value><value>Ewe Baa',
    `<p>Pair.</p><matchInteraction responseIdentifier="R">${set('Cow', 'Ewe', 'Fish')}${set('Moo', 'Baa')}</matchInteraction>`,
    markedBy('<customOperator class="lenient"/>'),
  ).replace(
    '</correctResponse>',
    '$&<mapping><mapEntry mapKey="Cow Baa" mappedValue="-1"/></mapping>',
  )
  const { questions, problems } = await bring(item)
  expect(questions[0].stems).toEqual(['Cow', 'Ewe'])
  expect(problems.map(({ message }) => message).join()).toMatch(
    /points away.*“Fish”.*rules of its own/,
  )
})

test('a gap that takes a word several times is left out', async () => {
  const { bring } = await startImporting()
  const body =
    '<gapMatchInteraction responseIdentifier="R"><gapText identifier="leg">Leg</gapText><gapText identifier="fin">Fin</gapText><p>A hen has <gap identifier="g"/></p></gapMatchInteraction>'
  const { questions, skipped } = await bring(
    qtiItem('directedPair', 'leg g</value><value>leg g', body),
  )
  expect([questions, skipped[0].message]).toEqual([[], expect.stringContaining('with several')])
})
