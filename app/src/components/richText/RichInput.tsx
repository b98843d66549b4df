import { htmlOfPlainText, plainTextIfUnformatted } from '@hybrid-school/core'
import type { Ref } from 'react'
import { TextField } from '../ui'
import type { FieldProps } from '../ui/Field'
import { RichTextField } from './RichTextField'

export interface RichInputProps extends Omit<FieldProps, 'onNavy'> {
  /** HTML; empty when nothing is written. */
  value: string
  onChange: (html: string) => void
  placeholder?: string
  multiline?: boolean
  autoFocus?: boolean
  onSubmitEditing?: () => void
  ref?: Ref<{ focus(): void }>
}

/** A plain input, until its text has formatting. */
export function RichInput({ value, onChange, ref, ...props }: RichInputProps) {
  const text = plainTextIfUnformatted(value)
  if (text === undefined) return <RichTextField {...props} value={value} onChange={onChange} />
  return (
    <TextField
      {...props}
      ref={ref as never}
      value={text}
      onChangeText={(typed) => onChange(htmlOfPlainText(typed))}
    />
  )
}
