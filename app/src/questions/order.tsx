import {
  offeredOrder,
  orderShare,
  phrase,
  readableText,
  t,
  type ShownQuestion,
} from '@hybrid-school/core'
import { Button, Inline, Stack, Text } from '../components/ui'
import type { AnswerProps, ViewsOf } from './kind'
import { markedViews } from './marked'
import { OptionRow, OPTION_LOOKS } from './OptionList'

type Order = Extract<ShownQuestion, { kind: 'order' }>

/** Each tap gives the next number. No row moves, so neither a thumb nor the focus loses its place. */
function Numbering({ question, given: { choice = [] }, onChange }: AnswerProps<Order>) {
  const { id, prompt, options, format, correct = [] } = question
  const offered = question.offered ?? offeredOrder({ id, options, correct })
  const count = options.length
  return (
    <Stack gap="sm" role="group" aria-label={readableText(prompt, format)}>
      {offered.map((option) => {
        const number = choice.indexOf(option) + 1
        const words = readableText(options[option]!, format)
        const others = choice.filter((other) => other !== option)
        return (
          <OptionRow
            key={option}
            control="checkbox"
            text={options[option]!}
            format={format}
            marker={number ? String(number) : ''}
            label={
              number ? t('{words}, number {number} of {count}', { words, number, count }) : words
            }
            chosen={number > 0}
            look={number ? OPTION_LOOKS.numbered : OPTION_LOOKS.plain}
            onPress={() => onChange({ choice: number ? others : [...choice, option] })}
          />
        )
      })}
      <Inline spread>
        <Text aria-live="polite" variant="label" color="muted">
          {choice.length < count
            ? t('Tap the one that is number {number}.', { number: choice.length + 1 })
            : t('Each has its number.')}
        </Text>
        <Button
          variant="link"
          label={t('Start again')}
          disabled={choice.length === 0}
          onPress={() => onChange({ choice: [] })}
        />
      </Inline>
    </Stack>
  )
}

export const order: ViewsOf<'order'> = {
  name: phrase('Ordering'),
  instruction: phrase('Tap them in order'),
  icon: 'swap-vertical-outline',
  editor: ({ orderEditor }) => orderEditor,

  answeredBy: 'taps',
  AnswerField: Numbering,
  ...markedViews(({ options, correct }: Order, given) => {
    const textsOf = (order: number[] = []) => order.flatMap((option) => options[option] ?? [])
    const key = correct && {
      right: textsOf(correct),
      share: orderShare({ options, correct }, given),
    }
    return [{ given: textsOf(given.choice), key }]
  }),
}
