import { countVisibleCharacters, t } from '@hybrid-school/core'
import { useMemo, useState } from 'react'
import { Field } from '../ui/Field'
import { EditorBox } from './EditorBox'

export { preloadRichTextField } from './EditorBox'

interface RichTextFieldProps {
  label: string
  /** HTML; empty when nothing is written. */
  value: string
  onChange: (html: string) => void
  /** In visible characters. An edit that would go over is turned down, with a message. */
  maxCharacters?: number
  /** A student's answer, which takes no pictures, sound or links. */
  essay?: boolean
  /** With this, a long paste is cut into sections, and the field keeps only the first. */
  onOverflow?: (sections: string[]) => void
  error?: string
}

export function RichTextField({ onChange, essay, error, ...props }: RichTextFieldProps) {
  const { label, value, maxCharacters } = props
  const used = useMemo(() => countVisibleCharacters(value), [value])
  const [tooLong, setTooLong] = useState(false)
  const tally = maxCharacters
    ? t('{used, number} of {maxCharacters, plural, other {# characters}}', { used, maxCharacters })
    : t('{used, plural, other {# characters}}', { used })
  const problem = tooLong
    ? t('{tally}. That would go over the limit, so it was not added.', { tally })
    : error

  return (
    <Field label={label} hint={tally} error={problem}>
      <EditorBox
        {...props}
        use={essay ? 'essay' : 'lesson'}
        invalid={!!problem}
        onChange={(html) => {
          setTooLong(false)
          onChange(html)
        }}
        onTooLong={() => setTooLong(true)}
      />
    </Field>
  )
}
