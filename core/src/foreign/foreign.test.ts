import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { t } from '../messages'
import { formulaeIn, htmlToPlainText, RICH_TAGS, scanHtml } from '../rich'
import { htmlOfPlainText, plainTextIfUnformatted } from '../text'
import {
  convertForeignHtml,
  convertPlainText,
  describeLosses,
  picturesInRtf,
  pictureSourcesIn,
  splitIntoSections,
} from '.'

const htmlOf = (source) => convertForeignHtml(source).html
const formulaeOf = (source) => formulaeIn([htmlOf(source)])
const latexOf = (source) => formulaeOf(source).map(({ latex }) => latex.replaceAll(' ', ''))
const saidOf = (source, options?) =>
  describeLosses(convertForeignHtml(source, options).losses).map((loss) => t(loss))

test.each([
  ['a tag', '3 × 10<sup>8</sup>'],
  [
    "Google Docs' style",
    '<b style="font-weight:normal"><p><span>3 × 10</span><span style="font-size:0.6em;vertical-align:super">8</span></p></b>',
  ],
  [
    'a class',
    '<style>.a{color:red}\n.font5\n{vertical-align:super}</style>3 × 10<font class=font5>8</font>',
  ],
  [
    "Word's raised text and Symbol font",
    `<p class=MsoNormal>3 <span style='font-family:Symbol'>´</span>\n10<span style='position:relative;top:-3pt;mso-text-raise:3.0pt'>8</span><o:p></o:p></p>`,
  ],
])('a power made with %s stays a power', (_, source) => {
  expect(convertForeignHtml(source)).toEqual({ html: '<p>3 × 10<sup>8</sup></p>', losses: [] })
})

test("Word's arrows, ticks and signs stay signs, and one that cannot is named", () => {
  const inFont = (font, text) => `<span style='font-family:${font}'><span>${text}</span></span>`
  expect(
    convertForeignHtml(`C ${inFont('Wingdings', 'à ü\uf0fb')} ${inFont('Symbol', 'Þ ^ ò')} 2`),
  ).toEqual({ html: '<p>C → ✓✗ ⇒ ⊥ ∫ 2</p>', losses: [] })
  expect(convertForeignHtml(`Ring${inFont('Wingdings', '(')}`)).toEqual({
    html: '<p>Ring</p>',
    losses: [{ kind: 'embedded', name: 'Wingdings' }],
  })
})

test('structure is kept, and wrappers are not', () => {
  expect(
    htmlOf(`<div><h1>Water</h1> loose <i>words</i>
      <table><caption>Forms</caption><thead><tr><th colspan=2>H<sub>2</sub>O</th></tr></thead>
      <tr><td>ice<td></table><ol start=3><li>one</li><ul><li>inner</li></ul></ol>
      <pre>if a &lt; b:\n  $x$</pre><a href="https://example.org/?a=1&b=2"><u>more</u></a></div>`),
  ).toBe(
    '<h2>Water</h2><p>loose <em>words</em></p><p>Forms</p>' +
      '<table><tbody><tr><th colspan="2"><p>H<sub>2</sub>O</p></th></tr><tr><td><p>ice</p></td><td><p></p></td></tr></tbody></table>' +
      '<ol start="3"><li><p>one</p><ul><li><p>inner</p></li></ul></li></ol>' +
      '<pre><code>if a &lt; b:\n  $x$</code></pre><p><a href="https://example.org/?a=1&amp;b=2">more</a></p>',
  )
})

describe('from Word', () => {
  const item = (level, sign, text) =>
    `<p style='mso-list:l0 level${level} lfo1'><![if !supportLists]><span style='mso-list:Ignore'>${sign}<span>&nbsp;</span></span><![endif]>${text}</p>`
  const run = (text) => `<i><span style='font-family:"Cambria Math"'><m:r>${text}</m:r></span></i>`
  const withPicture = (omml) =>
    `<!--[if gte msEquation 12]>${omml}<![endif]--><![if !msEquation]><span><!--[if gte vml 1]><v:shape></v:shape><![endif]--><![if !vml]><img src="file:///clip1.png"><![endif]></span><![endif]>`

  test('paragraphs with levels become lists', () => {
    expect(htmlOf(item(1, '1.', 'a') + item(2, '·', 'b') + item(1, '2.', 'c') + '<p>d</p>')).toBe(
      '<ol><li><p>a</p><ul><li><p>b</p></li></ul></li><li><p>c</p></li></ol><p>d</p>',
    )
  })

  test('a formula is kept, and its stand-in picture is not missed', () => {
    const square = `<m:sSup><m:sSupPr><m:ctrlPr></m:ctrlPr></m:sSupPr><m:e>${run('b')}</m:e><m:sup>${run('2')}</m:sup></m:sSup>`
    const root = `<m:rad><m:radPr><m:degHide m:val="on"/></m:radPr><m:deg></m:deg><m:e>${square}${run('-4ac')}</m:e></m:rad>`
    const omml = `<m:oMathPara><m:oMath>${run('x=')}<m:f><m:num>${run('−b±')}${root}</m:num><m:den>${run('2a')}</m:den></m:f></m:oMath></m:oMathPara>`
    const source = `<p>${withPicture(omml)} then <![if !vml]><img src="file:///clip2.png"><![endif]></p>`
    expect(formulaeOf(source)).toEqual([
      { latex: 'x=\\frac{-b±\\sqrt{{b}^{2}-4ac}}{2a}', display: true },
    ])
    expect(pictureSourcesIn(source)).toEqual(['file:///clip2.png'])
    expect(convertForeignHtml(source, { mediaFor: () => '/media/1' })).toMatchObject({
      html: expect.stringContaining('</span> then <img src="/media/1" alt=""></p>'),
      losses: [],
    })
  })

  const r = (text) => `<m:r><w:rPr><w:i/></w:rPr><m:t>${text}</m:t></m:r>`
  const e = (text) => `<m:e>${r(text)}</m:e>`
  test.each([
    [
      `<m:nary><m:naryPr><m:chr m:val="∑"/></m:naryPr><m:sub>${r('i=1')}</m:sub><m:sup/>${e('i')}</m:nary>`,
      '\\sum_{i=1}{i}',
    ],
    [
      `<m:d><m:dPr><m:begChr m:val="{"/><m:endChr m:val=""/></m:dPr><m:e><m:eqArr>${e('x&amp;=1')}${e('y&amp;=2')}</m:eqArr></m:e></m:d>`,
      '\\left\\{\\begin{aligned}x&=1\\\\y&=2\\end{aligned}\\right.',
    ],
    [`<m:func><m:fName>${r('sin')}</m:fName>${e('θ')}</m:func>`, '\\sinθ'],
    [
      `<m:sPre><m:sub>${r('6')}</m:sub><m:sup>${r('14')}</m:sup>${e('C')}</m:sPre>`,
      '{}_{6}^{14}{C}',
    ],
    [`<m:m><m:mr>${e('1')}${e('0')}</m:mr></m:m>${r('5%')}`, '\\begin{matrix}1&0\\end{matrix}5\\%'],
    [`<m:acc><m:accPr><m:chr m:val="\u20d7"/></m:accPr>${e('v')}</m:acc>`, '\\vec{v}'],
  ])('a .docx formula: %#', (omml, latex) => {
    expect(latexOf(`<m:oMath>${omml}</m:oMath>`)).toEqual([latex])
  })

  test('pictures are read from the RTF, once each, without those of formulae', () => {
    const picture = (kind, hex) =>
      `{\\pict{\\*\\picprop{\\sp{\\sn a}{\\sv 75}}}\\picw10\\${kind}\\bliptag-1{\\*\\blipuid ab12}${hex}}`
    const twice = (hex) =>
      `{\\*\\shppict${picture('pngblip', hex)}}{\\nonshppict${picture('wmetafile8', '00')}}`
    expect(
      picturesInRtf(
        `{\\rtf1{\\mmath{\\mmathPict${twice('11')}}}${twice('8950\r\n4e47')}${picture('emfblip', '01')}}`,
      ),
    ).toEqual([
      { type: 'image/png', hex: '89504e47' },
      { type: undefined, hex: '01' },
    ])
  })
})

const SQUARE = '<msup><mi>x</mi><mn>2</mn></msup>'
const annotated = (latex) =>
  `<math><semantics>${SQUARE}<annotation encoding="application/x-tex">${latex}</annotation></semantics></math>`

test.each([
  ['MathML', `<math display="block">${SQUARE}</math>`, true],
  ['MathML with a prefix', `<m:math>${SQUARE.replace(/<(\/?)/g, '<$1m:')}</m:math>`, false],
  [
    'KaTeX',
    `<span class="katex-display"><span class="katex"><span class="katex-mathml">${annotated('x^{2}')}</span><span class="katex-html">x2</span></span></span>`,
    true,
  ],
  [
    'Wikipedia',
    `<span class="mwe-math-element"><span style="display: none">${annotated('{\\displaystyle x^{2}}')}</span><img class="mwe-math-fallback-image-inline" src="https://example.org/a" alt="x"></span>`,
    false,
  ],
  [
    'Wikipedia, without its hidden part',
    '<span class="mwe-math-element"><img class="mwe-math-fallback-image-display" src="https://example.org/a" alt="{\\displaystyle x^{2}}"></span>',
    true,
  ],
  [
    'MathJax 2',
    '<span class="MathJax_Preview">x2</span><div class="MathJax_Display">x2</div><script type="math/tex; mode=display">x^{2}</script>',
    true,
  ],
  [
    'MathJax 2, without its script',
    `<span class="MathJax" data-mathml="<math>${SQUARE}</math>">x2</span>`,
    false,
  ],
  [
    'MathJax 3',
    `<mjx-container><mjx-math>x2</mjx-math><mjx-assistive-mml><math>${SQUARE}</math></mjx-assistive-mml></mjx-container>`,
    false,
  ],
  [
    'LaTeX that a spelling check cut in two',
    '<span>\\[x^</span><span class=SpellE>{2}\\]</span>',
    true,
  ],
])('a formula in %s arrives once', (_, source, display) => {
  expect(convertForeignHtml(source)).toEqual({
    html: `<p><span data-latex="x^{2}"${display ? ' data-display="block"' : ''}></span></p>`,
    losses: [],
  })
})

test("MathML's spaces stay spaces, and its empty rows add no lines", () => {
  const row = '<mtr><mtd><mn>−1</mn><mspace width="0.2em"/><mi>x</mi></mtd></mtr>'
  expect(latexOf(`<math><mtable><mtr/>${row}</mtable></math>`)).toEqual([
    '\\begin{matrix}-1\\;x\\end{matrix}',
  ])
})

test.each([
  ['<mi>sin</mi><mo>&#x2061;</mo><mn>90</mn><mo>°</mo>', '\\sin90°'],
  ['<msup><mrow><mn>5</mn><mi>x</mi></mrow><mn>2</mn></msup>', '{5x}^{2}'],
  ['<mn>2,5</mn><mi>kg</mi>', '2{,}5\\mathrm{kg}'],
  ['<msup><mi>f</mi><mo>′</mo></msup>', "f'"],
  ['<mover><mrow><mi>A</mi><mi>B</mi></mrow><mo>¯</mo></mover>', '\\overline{AB}'],
])('reads %s', (mathml, latex) => {
  expect(latexOf(`<math>${mathml}</math>`)).toEqual([latex])
})

test.each([
  ['Solve $x^2 = 4$, $2x$ and \\(y\\).', ['x^2 = 4', '2x', 'y']],
  ['$$\na+b\n$$', ['a+b']],
  ['It costs $5, so $n$ cost $5n$.', ['n', '5n']],
  ['Pens are $5 and books are $12.', []],
  ['From $5-$6, or US$7/US$8', []],
  ['5$ for one, 8$ for two', []],
  ['$5 for one and 8$ for two', []],
  ['Cheap is $, dear is $$ and the dearest is $$$', []],
])('finds the formulae of %j', (text, latex) => {
  expect(formulaeIn([convertPlainText(text)]).map((each) => each.latex)).toEqual(latex)
})

test('what cannot be kept is named', () => {
  const source = `<img src="https://example.org/cell.png" alt="A cell"><img src="file:///a.png">
    <iframe src="x"></iframe><a href="javascript:run()">here</a><span style="color:red">red</span>
    <math><mstack><mn>1</mn></mstack></math><ol type=a><li>one</ol>`
  expect(htmlOf(source)).toContain('[Picture: A cell]')
  expect(saidOf(source)).toEqual([
    'A picture is on another site (example.org), and was left out. Save it, then add the file.',
    'A picture did not come with the text. Add it by itself.',
    'A video, drawing or other object was left out (iframe).',
    'A link is now ordinary text.',
    'A formula could not be read in full. Check it.',
    'Lists with letters or Roman numerals now have numbers.',
    'Colours were not kept.',
  ])
  expect(
    saidOf('<a href="https://example.org">a</a><img src="/media/1">', { essay: true }),
  ).toEqual([
    'A link is now ordinary text.',
    'A picture or sound was left out: this field takes none.',
  ])
  expect(convertForeignHtml(`${'<div>'.repeat(5000)}deep`)).toEqual({
    html: '<p>deep</p>',
    losses: [{ kind: 'structure' }],
  })
})

test('any soup of tags keeps its words, in our vocabulary alone', () => {
  const names = 'p div b sup ul ol li table tr td h1 span blockquote font section'.split(' ')
  const piece = fc.oneof(
    fc.constantFrom(...names.flatMap((name) => [`<${name} onclick="x()">`, `</${name}>`])),
    fc.constantFrom('a', 'b ', ' c', '&lt;'),
  )
  const letters = (html) => [...htmlToPlainText(`<p>${html}</p>`).replace(/[^abc<]/g, '')].sort()
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 30, size: 'max' }), (pieces) => {
      const html = htmlOf(pieces.join(''))
      expect(letters(html)).toEqual(letters(pieces.filter((each) => each[0] !== '<').join('')))
      scanHtml(html, {
        open: (name, attributes) => expect([name in RICH_TAGS, attributes]).toEqual([true, {}]),
      })
    }),
    { seed: 13, numRuns: 300 },
  )
})

test('a long text is cut before headings, and nothing is lost', () => {
  const section = `<h2>Next</h2>${`<p>${'a &lt; b '.repeat(80)}<span data-latex="x"></span></p>`.repeat(6)}`
  expect(splitIntoSections(section.repeat(3))).toEqual([section, section, section])
  expect(splitIntoSections(section)).toEqual([section])
})

test('plain text comes back from its HTML exactly, and formatted text does not pass for plain', () => {
  const text = fc.string({
    unit: fc.constantFrom('a', ' ', '\n', '<', '>', '&', '&lt;', '<p>', '$1'),
  })
  fc.assert(
    fc.property(text, (typed) => plainTextIfUnformatted(htmlOfPlainText(typed)) === typed),
    { seed: 13 },
  )
  expect(plainTextIfUnformatted('<p>10<sup>8</sup></p>')).toBeUndefined()
})
