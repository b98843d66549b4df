import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { DateTimeInput } from '../platform/DateTimeInput'
import type { DateTimeInputProps } from '../platform/DateTimeInput.types'
import { IconButton, Inline } from './ui'
import { Field, type FieldProps } from './ui/Field'

type DateTimeFieldProps = FieldProps &
  Pick<DateTimeInputProps, 'value' | 'onChange' | 'dayOnly'> & {
    /** Names the button that empties the field. A date that is required has none. */
    clearLabel?: string
  }

/** The platform's own date and time picker. */
export function DateTimeField({
  value,
  onChange,
  clearLabel,
  dayOnly,
  ...field
}: DateTimeFieldProps) {
  // Only drawing the input afresh empties a half-typed date in a browser.
  const [timesCleared, setTimesCleared] = useState(0)
  function clear() {
    onChange(null)
    setTimesCleared(timesCleared + 1)
  }
  return (
    <Field {...field}>
      <Inline gap="xs">
        <View style={styles.input}>
          <DateTimeInput
            key={timesCleared}
            label={field.label}
            value={value}
            onChange={onChange}
            dayOnly={dayOnly}
            invalid={!!field.error}
          />
        </View>
        {!!clearLabel && value !== null && (
          <IconButton plain icon="close" label={clearLabel} onPress={clear} />
        )}
      </Inline>
    </Field>
  )
}

const styles = StyleSheet.create({ input: { flex: 1 } })
