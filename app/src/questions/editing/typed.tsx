import { phrase } from '@hybrid-school/core'
import { AcceptedField, toNumericKey, toShortKey, toTypedKey, TypedKey } from './AcceptedField'
import type { KindEditor } from './kind'

export const numeric: KindEditor<'numeric', TypedKey> = {
  addLabel: phrase('Add number'),
  Typed: TypedKey,
  toTyped: toTypedKey,
  fromTyped: toNumericKey,
  Editor: (props) => <AcceptedField {...props} numeric />,
}

export const short: KindEditor<'short', TypedKey> = {
  addLabel: phrase('Add short answer'),
  Typed: TypedKey,
  toTyped: toTypedKey,
  fromTyped: toShortKey,
  Editor: (props) => <AcceptedField {...props} numeric={false} />,
}
