import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { DateTimeInput } from '../platform/DateTimeInput'
import type { DateTimeInputProps } from '../platform/DateTimeInput.types'
import { IconButton, Inline } from './ui'
import { Field, type FieldProps } from './ui/Field'

type DateTimeFieldProps = FieldProps &
  Pick<DateTimeInputProps, 'value' | 'onChange'> & { optional?: boolean }

/** The platform's own date and time picker. An optional one can be cleared. */
export function DateTimeField({ value, onChange, optional, ...field }: DateTimeFieldProps) {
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
            invalid={!!field.error}
          />
        </View>
        {optional && value !== null && (
          <IconButton
            plain
            icon="close"
            label={`Clear ${field.label.toLowerCase()}`}
            onPress={clear}
          />
        )}
      </Inline>
    </Field>
  )
}

const styles = StyleSheet.create({ input: { flex: 1 } })
