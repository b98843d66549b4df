export const GIFT = String.raw`// A comment
$CATEGORY: $course$/top/Maths/Fractions

::Half:: Which is $\frac{1}{2}$ of 8? {
  ~$x = 2$ # Too few
  =$x = 4$
  ####Divide by two.
}

Rain is water.{T}

::Broken:: Which? {~one ~two}

Pi? {#=3.14:0.01 =%50%3..3.2}

A cat's young is a {=kitten =%50%cub}.

Match. {=1/2 -> half =1/4 -> quarter = -> third}

Even? {~%50%2 ~%-50%3 ~%50%4}

Is 1 \= 1\: why? {}
`

export const TYPED = `Science quiz

1. Which gas do plants take in? (2 marks)
a) Oxygen
*b) Carbon dioxide

2) Which are true?
1. Ice floats
2. Lead floats
A. The first   B. The second   C. Both
Answer: A
Explanation: Ice is less dense.

3. Which is a metal?
a) Wood
b) Tin

4. What is 7 × 6?
Answer: 42

5. Which is a mammal?
(a) Whale
(b) Shark

Answer key
5. a
`

export const SHEET = `Question;Option A;Option B;Option C;Correct answer;Points;Topic
Largest?;1;3;2;B;2,5;Numbers
Smallest?;30;10;20;10;;Numbers
Unknown?;x;y;z;w;;
Capital of Peru?;;;;Lima;;Places
`

const rich = (name: string, html: string) =>
  `<${name} format="html"><text><![CDATA[${html}]]></text></${name}>`
const answer = (text: string, fraction: number) =>
  `<answer fraction="${fraction}"><text>${text}</text></answer>`

export const moodleQuestion = (
  type: string,
  html: string,
  rest = answer('Yes', 100) + answer('No', 0),
) => `<question type="${type}">${rich('questiontext', html)}${rest}</question>`

export const moodleFile = (...questions: string[]) =>
  `<?xml version="1.0"?><quiz>${questions.join('')}</quiz>`

export const MOODLE = moodleFile(
  moodleQuestion('description', '<p>Otters live in rivers.</p>', ''),
  moodleQuestion('truefalse', 'They swim.', answer('false', 0) + answer('true', 100)),
  '<question type="category"><category><text>$course$/top/Rivers</text></category></question>',
  moodleQuestion('calculated', '{a} + {b}?'),
  moodleQuestion(
    'cloze',
    '<p>{2:NM:=4:0.5} legs and a {1:MC:wing~=tail}, or {1:SAC:=Fur~%50%hair}</p>',
    '',
  ),
  moodleQuestion(
    'gapselect',
    'A [[2]] eats [[1]].',
    ['fish', 'seal']
      .map((word) => `<selectoption><text>${word}</text><group>1</group></selectoption>`)
      .join(''),
  ),
  moodleQuestion(
    'multichoice',
    'Best?',
    `<defaultgrade>3</defaultgrade>${answer('Good', 50)}${answer('Best', 100)}`,
  ),
)

export const QTI_3 = `<qti-assessment-item identifier="tides" title="Tides">
<qti-response-declaration identifier="R" cardinality="multiple" base-type="identifier">
<qti-correct-response><qti-value>m</qti-value><qti-value>s</qti-value></qti-correct-response></qti-response-declaration>
<qti-item-body><p>Look: <img src="../art/tide.svg" alt="A beach"/></p><qti-choice-interaction response-identifier="R" max-choices="0">
<qti-prompt>What pulls the sea?</qti-prompt><qti-simple-choice identifier="w">Wind</qti-simple-choice>
<qti-simple-choice identifier="m">Moon</qti-simple-choice><qti-simple-choice identifier="s">Sun</qti-simple-choice>
</qti-choice-interaction></qti-item-body></qti-assessment-item>`

export const material = (text: string) => `<material><mattext>${text}</mattext></material>`
export const response = (id: string, label: string, options: string[]) =>
  `<response_lid ident="${id}">${label && material(label)}<render_choice>${options.map((option, at) => `<response_label ident="${at}">${material(option)}</response_label>`).join('')}</render_choice></response_lid>`
export const is = (id: string, value: string | number) =>
  `<varequal respident="${id}">${value}</varequal>`
const item = (type: string, shown: string, ...conditions: string[]) =>
  `<item><itemmetadata><qtimetadatafield><fieldlabel>question_type</fieldlabel><fieldentry>${type}_question</fieldentry></qtimetadatafield></itemmetadata><presentation>${shown}</presentation><resprocessing>${conditions.map((each) => `<respcondition><conditionvar>${each}</conditionvar><setvar>${100 / conditions.length}</setvar></respcondition>`).join('')}</resprocessing></item>`

export const CANVAS = `<questestinterop><assessment title="Week 1">${[
  item(
    'multiple_answers',
    material('Odd?') + response('r', '', ['1', '2', '3']),
    `<and>${is('r', 0)}<not>${is('r', 1)}</not>${is('r', 2)}</and>`,
  ),
  item(
    'numerical',
    `${material('About?')}<response_str ident="r"><render_fib/></response_str>`,
    `<or>${is('r', 5)}<and><vargte>4.9</vargte><varlte>5.1</varlte></and></or>`,
  ),
  item(
    'matching',
    material('Pair.') + response('a', 'Cow', ['Baa', 'Moo']) + response('b', 'Ewe', ['Baa', 'Moo']),
    is('a', 1),
    is('b', 0),
  ),
  item(
    'multiple_dropdowns',
    material('Grass is [hue].') + response('response_hue', 'hue', ['red', 'green']),
    is('response_hue', 1),
  ),
].join('')}</assessment></questestinterop>`

export const PICTURE =
  '<svg xmlns="http://www.w3.org/2000/svg" width="60" height="40"><rect width="60" height="40" fill="teal"/></svg>'
