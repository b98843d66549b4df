export interface Choice<Value extends string = string> {
  value: Value
  label: string
  /** For screen readers, where the label of a chip is only a letter. */
  spoken?: string
}
