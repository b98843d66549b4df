import { StyleSheet, View } from 'react-native'
import { DateTimeInput } from '../platform/DateTimeInput'
import type { DateTimeInputProps } from '../platform/DateTimeInput.types'
import { IconButton, Inline } from './ui'
import { Field, type FieldProps } from './ui/Field'

type DateTimeFieldProps = FieldProps &
  Pick<DateTimeInputProps, 'value' | 'onChange'> & { optional?: boolean }

/** The platform's own date and time picker. An optional one can be cleared. */
export function DateTimeField({ value, onChange, optional, ...field }: DateTimeFieldProps) {
  return (
    <Field {...field}>
      <Inline gap="xs">
        <View style={styles.input}>
          <DateTimeInput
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
            onPress={() => onChange(null)}
          />
        )}
      </Inline>
    </Field>
  )
}

const styles = StyleSheet.create({ input: { flex: 1 } })
