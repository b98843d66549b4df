import { schemasOf } from './fields'
import { defineKind } from './kind'
import { typedRules } from './typed'
import { ShortKey, shortKey, ShortKeyInput } from './typedKeys'

const { Whole, Shown, Input } = schemasOf('short')

/** A word or a few, which must be an accepted answer as a whole. */
export const short = defineKind(
  {
    Whole: Whole.extend(ShortKey.shape),
    Shown: Shown.extend(ShortKey.partial().shape),
    Input: Input.extend(ShortKeyInput.shape),
  },
  {
    ...typedRules(shortKey),
    shown: ({ matchCase, matchAccents }) => ({ matchCase, matchAccents }),
  },
)
