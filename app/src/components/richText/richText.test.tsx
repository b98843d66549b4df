import { render, screen } from '@testing-library/react-native'
import { useState } from 'react'
import { RichText, RichTextField } from '.'
import { editorProps, sendFromEditor, typeInEditor } from './testing/editor'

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

test('formatted text is drawn without its scripts and pictures', async () => {
  render(
    <RichText html='<p>One <b>half</b></p><script>run()</script><img src="http://other.test/a.png">' />,
  )
  expect(await screen.findByText('half')).toBeVisible()
  expect(JSON.stringify(screen.toJSON())).not.toMatch(/run\(\)|other\.test/)
})

test('plain text with angle brackets shows as typed', async () => {
  render(<RichText html="a<b and c>d" />)
  expect(await screen.findByText('a<b and c>d')).toBeVisible()
})
