export interface DateTimeInputProps {
  label: string
  /** ISO 8601. It is shown and chosen in the device's time zone. */
  value: string | null
  onChange: (value: string | null) => void
  invalid: boolean
}
