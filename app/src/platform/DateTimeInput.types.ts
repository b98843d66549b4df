/** The value of a field that is half filled in, which must not pass for an empty one. */
export const UNFINISHED_DATE = 'unfinished'

export interface DateTimeInputProps {
  label: string
  /** ISO 8601, or `UNFINISHED_DATE`. It is shown and chosen in the device's time zone. */
  value: string | null
  onChange: (value: string | null) => void
  invalid: boolean
  /** Asks for a day with no time. The value is then a date such as 2027-01-31, in no zone. */
  dayOnly?: boolean
}
