import { useTypeOver } from '../../platform/typeOver'
import { TextField, type TextFieldProps } from './TextField'

/** For scores that are typed one after another: the first key replaces what is there. */
export function ScoreField(props: TextFieldProps & { value: string }) {
  return <TextField inputMode="decimal" {...useTypeOver(props.value)} {...props} />
}
