import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { expectText, press } from '../../testing/user'
import { useFormulaeOf } from '../../api/formulae'
import { createRef, useState } from 'react'
import { DeviceEventEmitter, Platform, View, type ScrollView } from 'react-native'
import { space } from '../../theme'
import { AnswerField, Prompt } from '../question'
import { focusedWebField, FormScroll } from '../ui/FormScroll'
import { RichInput, RichText, RichTextField } from '.'
import { isRichPaste, readClipboard } from './editing/clipboard'
import { convertPasted } from './editing/pasting'
import { editorProps, findWebView, sendFromEditor, typeInEditor } from './testing/editor'

function Essay() {
  const [value, setValue] = useState('<p>Half</p>')
  return <RichTextField label="Your answer" value={value} onChange={setValue} maxCharacters={10} />
}

test('the editor in its web view gets the text, and its changes are counted as they are seen', async () => {
  render(<Essay />)
  expect(await editorProps()).toMatchObject({ value: '<p>Half</p>', maxCharacters: 10 })

  await typeInEditor('<p><strong>a</strong> &amp; 👩🏽‍🏫</p>')
  expect(screen.getByText('5 of 10 characters')).toBeVisible()

  await sendFromEditor('onTooLong')
  expect(screen.getByRole('alert')).toHaveTextContent(/not added/)
})

test('a web view that the system ended is replaced by one with the latest text', async () => {
  render(<Essay />)
  await typeInEditor('<p>Half of</p>')
  const { onRenderProcessGone } = (await findWebView()).props
  await act(async () => onRenderProcessGone())
  expect(await editorProps()).toMatchObject({ value: '<p>Half of</p>' })
})

test('iOS is told to scroll an editor out from under the keyboard, which Android does by itself', async () => {
  const scroll = createRef<ScrollView>()
  render(
    <FormScroll ref={scroll}>
      <Essay />
    </FormScroll>,
  )
  const scrollTo = jest.fn()
  const port = { measureInWindow: (answer) => answer(0, 100, 390, 350) }
  Object.assign(scroll.current, { scrollTo, getNativeScrollRef: () => port })
  await sendFromEditor('onFocus')
  Object.assign(focusedWebField.current, {
    measureInWindow: (answer) => answer(0, 400, 350, 280),
    measureLayout: (_port, answer) => answer(0, 500, 350, 280),
  })

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }))
  const endInView = { y: 500 + 280 + space.xxl - 350 }
  expect(scrollTo.mock.calls).toEqual(Platform.OS === 'ios' ? [[endInView]] : [])
})

test('formatted text is drawn without its scripts and pictures', async () => {
  render(
    <RichText html='<p>One <b>half</b></p><script>run()</script><img src="http://other.test/a.png">' />,
  )
  await expectText('half')
  expect(JSON.stringify(screen.toJSON())).not.toMatch(/run\(\)|other\.test/)
})

test('plain text with angle brackets shows as typed', async () => {
  render(<RichText html="a<b and c>d" />)
  await expectText('a<b and c>d')
})

test('an essay that is nested past the limit shows its words, without their formatting', async () => {
  render(
    <>
      <RichText html="<p>One <b>half</b></p>" />
      <RichText html={`${'<b>'.repeat(5000)}Very <i>deep</i>`} />
    </>,
  )
  await expectText('half')
  await expectText('Very deep')
  expect(screen.queryByText('deep')).toBeNull()
})

test('a formula that came with its item stands on the baseline, in a line that says it aloud', async () => {
  const layers = [{ marks: [['bar', 100, -250]] }]
  const drawing = { width: 1000, ascent: 1000, depth: 500, spoken: 'one half', layers, words: [] }
  const item = { formulae: { drawings: { '\\(1/2\\)': drawing }, shapes: { bar: 'm0 0h9v9z' } } }
  function Lesson() {
    useFormulaeOf(item)
    return <RichText html='<p>Take <span data-latex="1/2"></span> of 10<sup>2</sup></p>' />
  }
  render(<Lesson />)

  await screen.findByLabelText('Take one half of 10²')
  const line = screen.getByLabelText('Take one half of 10²')
  const { height, width } = screen.getByLabelText('one half').props.style
  // Only what is above the baseline is in the view, and the line has room for the rest.
  expect(height).toBeCloseTo(width)
  expect(line).toHaveStyle({ lineHeight: Math.ceil(2 * (0.5 * 1.15 + 0.37) * 16) })
  expect(JSON.stringify(screen.toJSON())).toContain('M100 -250m0 0h9v9z')
})

test.each([
  ['text', 'Water is [[1]].\nالماء سائل'],
  ['html', '<p>Water is [[1]].</p><p>الماء سائل</p>'],
])(
  'in %s, a gap is marked in its place, and each paragraph runs its own way',
  async (format, text) => {
    render(<Prompt question={{ kind: 'cloze', prompt: text, format }} />)

    await expectText('Water is (1) ____.')
    expect(screen.getByText('Water is (1) ____.')).not.toHaveStyle({ textAlign: 'right' })
    expect(screen.getByText('الماء سائل')).toHaveStyle({
      writingDirection: 'rtl',
      textAlign: 'right',
    })
  },
)

function Options() {
  const [options, setOptions] = useState(['<p>1 &lt; 2</p>', '<p>10<sup>8</sup></p>'])
  return options.map((value, index) => (
    <RichInput
      key={index}
      label={`Option ${index}`}
      value={value}
      onChange={(html) => setOptions(options.map((old, at) => (at === index ? html : old)))}
    />
  ))
}

test('options have no web view until one is opened, and then only that one', async () => {
  const pages = () => screen.root.findAll(({ props }) => props.injectedJavaScriptObject)
  render(
    <View>
      <Options />
    </View>,
  )
  fireEvent(screen.getByDisplayValue('1 < 2'), 'focus')
  fireEvent.changeText(screen.getByLabelText('Option 0'), '1 < 3')
  expect(pages()).toHaveLength(0)

  await press('√x, Add a formula, picture or formatting to Option 0')
  expect(await editorProps()).toMatchObject({ label: 'Option 0', value: '<p>1 &lt; 3</p>' })

  await press(/^10/)
  expect(await editorProps()).toMatchObject({ label: 'Option 1', value: '<p>10<sup>8</sup></p>' })
  expect(screen.getByDisplayValue('1 < 3')).toBeVisible()
})

test('a plain box says what a paste may have lost, and says nothing of typing', () => {
  render(
    <View>
      <Options />
    </View>,
  )
  const box = screen.getByLabelText('Option 0')
  fireEvent(box, 'focus')
  for (const typed of ['1 < 22', '1 < 22 metres ', '1 < 2 metres '])
    fireEvent.changeText(box, typed)
  expect(screen.queryByText(/Pasted as plain text/)).toBeNull()

  fireEvent.changeText(box, '1 < 3 × 108 metres ')
  expect(screen.getByText(/Pasted as plain text/)).toBeVisible()
})

test('the equations that Google Docs leaves out of a paste are counted', async () => {
  const copied = { resolved: { dsl_spacers: 'Solve \u001ax=1\u001e and \u001ay=2\u001e' } }
  const forms = {
    'text/html': '<p>Solve and</p>',
    'application/x-vnd.google-docs-document-slice-clip+wrapped': JSON.stringify({
      data: JSON.stringify(copied),
    }),
  }
  const pasted = readClipboard({ getData: (type) => forms[type] ?? '', files: [] })

  expect(isRichPaste(pasted)).toBe(true)
  expect(await convertPasted(pasted, false, {})).toEqual({
    html: '<p>Solve and</p>',
    notices: [expect.stringContaining('Google Docs left out 2 equations.')],
  })
})

test('options to match are not shown as stored, which may be the order of the key', () => {
  const options = ['Fe', 'Sn', 'Au', 'Ag', 'Cu']
  const question = { id: 'q', kind: 'match', prompt: 'Match.', stems: ['Iron'], options }
  const onChange = jest.fn()
  render(<AnswerField question={question} onChange={onChange} />)

  const shown = screen.getAllByText(/^(Fe|Sn|Au|Ag|Cu)$/).map(({ props }) => props.children)
  expect(shown).not.toEqual(options)
  expect([...shown].sort()).toEqual([...options].sort())
  fireEvent.press(screen.getByText('Fe'))
  expect(onChange).toHaveBeenCalledWith({ questionId: 'q', choice: [0] })
})
