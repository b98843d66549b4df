import {
  phrase,
  readableText,
  replaceGapMarks,
  t,
  type GapAnswer,
  type ShownQuestion,
} from '@hybrid-school/core'
import { useMemo } from 'react'
import { Stack } from '../components/ui'
import type { AnswerProps, ViewsOf } from './kind'
import { gapPart, inFormat, markedViews } from './marked'
import { OptionChips, OptionLegend } from './OptionChips'
import type { Optioned } from './ownOrder'
import { TypedBox } from './TypedBox'

type Cloze = Extract<ShownQuestion, { kind: 'cloze' }> & Optioned

const BLANK = '____'
const WORDS_AROUND = 4

/** Names each gap with the words around it, so that a long text need not be scrolled back to. */
function gapLabels({ prompt, format, gaps }: Cloze) {
  const text = readableText(prompt, format).replace(/\s+/g, ' ')
  return gaps.map((_, at) => {
    const number = at + 1
    const [before = '', after = ''] = text
      .split(`[[${number}]]`)
      .map((side) => replaceGapMarks({ prompt: side }, () => '…').split(' '))
      .map((words, side) => {
        if (words.length <= WORDS_AROUND + 1) return words.join(' ')
        return side === 0
          ? `…${words.slice(-WORDS_AROUND - 1).join(' ')}`
          : `${words.slice(0, WORDS_AROUND + 1).join(' ')}…`
      })
    return t('Gap {number}: {words}', { number, words: `${before}${BLANK}${after}`.trim() })
  })
}

function GapFields({ question, given, onChange }: AnswerProps<Cloze>) {
  const { gaps, format, optionSeed } = question
  const labels = useMemo(() => gapLabels(question), [question])
  const fill = (filled: number, answer: GapAnswer) =>
    onChange({ gaps: gaps.map((_, at) => (at === filled ? answer : (given.gaps?.[at] ?? {}))) })

  return gaps.map((gap, at) => {
    const { text, choice } = given.gaps?.[at] ?? {}
    const label = labels[at]!
    if (gap.kind !== 'single')
      return (
        <TypedBox
          key={at}
          {...{ label, text }}
          asked={gap}
          onChange={(text) => fill(at, { text })}
        />
      )
    const optioned = { ...gap, format, optionSeed: optionSeed && `${optionSeed} ${at}` }
    return (
      <Stack key={at} gap="sm">
        <OptionLegend question={optioned} />
        <OptionChips
          label={label}
          question={optioned}
          chosen={choice?.[0]}
          onChange={(option) => fill(at, { choice: [option] })}
        />
      </Stack>
    )
  })
}

export const cloze: ViewsOf<'cloze'> = {
  name: phrase('Gaps in a text'),
  instruction: phrase('Fill in the gaps'),
  icon: 'reader-outline',
  editor: ({ clozeEditor }) => clozeEditor,
  drawnPrompt: (question) => replaceGapMarks(question, (number) => `(${number})\u00a0${BLANK}`),

  answeredBy: 'typing',
  AnswerField: GapFields,
  ...markedViews(({ gaps, format }: Cloze, given) =>
    gaps.map((gap, at) => ({
      asked: inFormat(t('Gap {number}', { number: at + 1 }), format),
      ...gapPart(gap, given.gaps?.[at], format),
    })),
  ),
}
