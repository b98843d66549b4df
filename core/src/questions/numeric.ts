import { schemasOf } from './fields'
import { defineKind } from './kind'
import { typedRules } from './typed'
import { NumericKey, numericKey, NumericKeyInput } from './typedKeys'

const { Whole, Shown, Input } = schemasOf('numeric')

/** One number, within a tolerance of an accepted one. */
export const numeric = defineKind(
  {
    Whole: Whole.extend(NumericKey.shape),
    Shown: Shown.extend(NumericKey.partial().shape),
    Input: Input.extend(NumericKeyInput.shape),
  },
  { ...typedRules(numericKey), shown: ({ unit }) => ({ unit }) },
)
