import { phrase, readableText, rightStems, type ShownQuestion } from '@hybrid-school/core'
import { RichText } from '../components/richText'
import { Stack } from '../components/ui'
import type { AnswerProps, ViewsOf } from './kind'
import { markedViews } from './marked'
import { OptionChips, OptionLegend } from './OptionChips'
import type { Optioned } from './ownOrder'

type Match = Extract<ShownQuestion, { kind: 'match' }>

function Pairs({
  question: asked,
  given: { choice = [] },
  onChange,
}: AnswerProps<Match & Optioned>) {
  // Shuffled even where the test is not: a program may have stored them in the order of the key.
  const question = { ...asked, optionSeed: asked.optionSeed ?? asked.id }
  const { stems, format } = question
  const pair = (paired: number, option: number) =>
    onChange({ choice: stems.map((_, at) => (at === paired ? option : (choice[at] ?? -1))) })
  return (
    <Stack gap="lg">
      <OptionLegend question={question} />
      {stems.map((stem, at) => (
        <Stack key={at} gap="xs">
          <RichText text={stem} format={format} variant="button" />
          <OptionChips
            hideLabel
            label={readableText(stem, format)}
            question={question}
            chosen={choice[at]}
            onChange={(option) => pair(at, option)}
          />
        </Stack>
      ))}
    </Stack>
  )
}

export const match: ViewsOf<'match'> = {
  name: phrase('Matching'),
  instruction: phrase('Match each one'),
  icon: 'git-compare-outline',
  editor: ({ matchEditor }) => matchEditor,

  answeredBy: 'taps',
  AnswerField: Pairs,
  ...markedViews(({ stems, options, correct }: Match, given) => {
    const right = correct && rightStems({ options, correct }, given)
    const textOf = (option = -1) => (option in options ? [options[option]!] : [])
    return stems.map((asked, at) => ({
      asked,
      given: textOf(given.choice?.[at]),
      key: right && { right: textOf(correct[at]), share: Number(right.includes(at)) },
    }))
  }),
}
