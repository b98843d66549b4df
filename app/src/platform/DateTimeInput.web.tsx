import { format } from 'date-fns/format'
import type { CSSProperties } from 'react'
import { colors, radius, sizes, space, typeScale } from '../theme'
import { UNFINISHED_DATE, type DateTimeInputProps } from './DateTimeInput.types'

/** A date, a time and the browser's calendar button, in letter heights. */
const CONTENT_EMS = 13.25
/** This input cannot wrap, so large text grows only as far as still shows the time. */
const FITTING_SIZE = `calc((100cqi - ${2 * space.md}px) / ${CONTENT_EMS})`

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
  fontSize: `clamp(16px, ${FITTING_SIZE}, ${typeScale.reading.fontSize}px)`,
}

export function DateTimeInput({ label, value, onChange, invalid, dayOnly }: DateTimeInputProps) {
  const shown = (moment: string) =>
    dayOnly ? moment : format(new Date(moment), "yyyy-MM-dd'T'HH:mm")
  const read = (typed: string) => (dayOnly ? typed : new Date(typed).toISOString())
  function report({ target }: { target: HTMLInputElement }) {
    const empty = target.validity.badInput ? UNFINISHED_DATE : null
    const entered = target.value ? read(target.value) : empty
    if (entered !== value) onChange(entered)
  }
  return (
    <div style={{ containerType: 'inline-size' }}>
      <input
        type={dayOnly ? 'date' : 'datetime-local'}
        aria-label={label}
        aria-invalid={invalid}
        // Without a maximum, browsers take six digits for the year.
        max={dayOnly ? '9999-12-30' : '9999-12-30T23:59'}
        value={value && value !== UNFINISHED_DATE ? shown(value) : ''}
        onChange={report}
        // Typing a date with no time changes nothing that the browser reports.
        onBlur={(event) => event.target.value === '' && report(event)}
        style={{ ...box, borderColor: invalid ? colors.bad : colors.fieldBorder }}
      />
    </div>
  )
}
