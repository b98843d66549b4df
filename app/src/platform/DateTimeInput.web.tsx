import { format } from 'date-fns'
import type { CSSProperties } from 'react'
import { colors, radius, sizes, space, typeScale } from '../theme'
import type { DateTimeInputProps } from './DateTimeInput.types'

const box: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minWidth: 0,
  minHeight: sizes.control,
  paddingInline: space.md,
  borderRadius: radius.control,
  borderWidth: 1,
  borderStyle: 'solid',
  backgroundColor: colors.surface,
  color: colors.text,
  outlineColor: colors.accent,
  fontFamily: typeScale.reading.fontFamily,
  fontSize: typeScale.reading.fontSize,
}

export function DateTimeInput({ label, value, onChange, invalid }: DateTimeInputProps) {
  return (
    <input
      type="datetime-local"
      aria-label={label}
      aria-invalid={invalid}
      // Without a maximum, browsers take six digits for the year.
      max="9999-12-30T23:59"
      value={value ? format(new Date(value), "yyyy-MM-dd'T'HH:mm") : ''}
      onChange={({ target }) =>
        onChange(target.value ? new Date(target.value).toISOString() : null)
      }
      style={{ ...box, borderColor: invalid ? colors.bad : colors.fieldBorder }}
    />
  )
}
