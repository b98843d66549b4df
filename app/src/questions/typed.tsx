import { phrase, t, type ShownQuestion } from '@hybrid-school/core'
import type { TypedKey } from './editing/AcceptedField'
import type { ViewsOf } from './kind'
import { gapPart, markedViews } from './marked'
import { TypedBox } from './TypedBox'

type TypedViews = ViewsOf<'numeric' | 'short', TypedKey>
type Typed = Extract<ShownQuestion, { kind: 'numeric' | 'short' }>

const typedViews = {
  ...markedViews((question: Typed, given) => [gapPart(question, given, question.format)]),
  answeredBy: 'typing',
  AnswerField: ({ question, given, onChange }) => (
    <TypedBox
      label={t('Your answer')}
      asked={question}
      text={given.text}
      onChange={(text) => onChange({ text })}
    />
  ),
} satisfies Partial<TypedViews>

export const numeric: TypedViews = {
  ...typedViews,
  name: phrase('Number'),
  instruction: phrase('Type a number'),
  icon: 'calculator-outline',
  editor: ({ AcceptedField, toNumericKey, toTypedKey, TypedKey }) => ({
    addLabel: phrase('Add number'),
    Typed: TypedKey,
    toTyped: toTypedKey,
    fromTyped: toNumericKey,
    Editor: (props) => <AcceptedField {...props} numeric />,
  }),
}

export const short: TypedViews = {
  ...typedViews,
  name: phrase('Short answer'),
  instruction: phrase('Short answer'),
  icon: 'text-outline',
  editor: ({ AcceptedField, toShortKey, toTypedKey, TypedKey }) => ({
    addLabel: phrase('Add short answer'),
    Typed: TypedKey,
    toTyped: toTypedKey,
    fromTyped: toShortKey,
    Editor: (props) => <AcceptedField {...props} numeric={false} />,
  }),
}
