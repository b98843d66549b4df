import { CONTENT_LIMITS, gapNumbers, phrase, t, type Gap } from '@hybrid-school/core'
import * as z from 'zod'
import { Chips, Stack, Text } from '../../components/ui'
import { AcceptedField, toNumericKey, toShortKey, toTypedKey, TypedKey } from './AcceptedField'
import { problemsAt, type EditorProps, type KindEditor } from './kind'
import { OptionsField } from './OptionsField'
import { AddRow, replaced, rowStyles } from './rows'

const GAP_KINDS = [
  { value: 'short', label: phrase('Words') },
  { value: 'numeric', label: phrase('Number') },
  { value: 'single', label: phrase('Choice') },
] as const

const TypedGap = TypedKey.extend({
  kind: z.enum(['short', 'numeric', 'single']).catch('short'),
  options: z.array(z.string()).catch(['', '']),
  correct: z.array(z.number()).catch([]),
})
type TypedGap = z.infer<typeof TypedGap>

const Typed = z.object({ prompt: z.string().catch(''), gaps: z.array(TypedGap).catch([]) })
type Typed = z.infer<typeof Typed>

/** One for each mark in the text. The key of a mark that is cut stays in the form, to be pasted back. */
function markedGaps({ prompt, gaps }: Typed) {
  const last = Math.max(0, ...gapNumbers({ prompt, format: 'html' }))
  const length = Math.min(last, CONTENT_LIMITS.gaps)
  return Array.from({ length }, (_, at) => gaps[at] ?? TypedGap.parse({}))
}

function toGap(gap: TypedGap): Gap {
  const { kind, options, correct } = gap
  if (kind === 'single') return { kind, options, correct }
  return kind === 'short' ? { kind, ...toShortKey(gap) } : { kind, ...toNumericKey(gap) }
}

function GapsEditor({ typed, errors, locked, onChange }: EditorProps<Typed>) {
  const gaps = markedGaps(typed)
  const mark = `[[${gaps.length + 1}]]`
  const withMark = typed.prompt.endsWith('</p>')
    ? typed.prompt.replace(/ ?<\/p>$/, ` ${mark}</p>`)
    : `${typed.prompt}<p>${mark}</p>`
  return (
    <>
      {!locked && gaps.length < CONTENT_LIMITS.gaps && (
        <Stack gap="xs">
          <Text variant="caption">{t('Type {mark} where a gap goes.', { mark })}</Text>
          <AddRow
            label={t('Add a gap at the end')}
            onPress={() => onChange({ prompt: withMark })}
          />
        </Stack>
      )}
      {gaps.map((gap, at) => {
        const name = t('Gap {number}', { number: at + 1 })
        const all = [...gaps, ...typed.gaps.slice(gaps.length)]
        const field = {
          typed: gap,
          errors: problemsAt(errors, 'gaps', at),
          onChange: (change: Partial<TypedGap>) =>
            onChange({ gaps: replaced(all, at, { ...gap, ...change }) }),
        }
        return (
          <Stack key={at} gap="sm" role="group" aria-label={name} style={rowStyles.section}>
            <Text variant="strong">{name}</Text>
            {!locked && (
              <Chips
                hideLabel
                label={t('Answered with')}
                options={GAP_KINDS.map(({ value, label }) => ({ value, label: t(label) }))}
                value={gap.kind}
                onChange={(kind: TypedGap['kind']) => field.onChange({ kind })}
              />
            )}
            {gap.kind === 'single' ? (
              <OptionsField
                {...field}
                control="radio"
                label={t('Options: mark the correct one')}
                locked={locked}
              />
            ) : (
              <AcceptedField {...field} numeric={gap.kind === 'numeric'} />
            )}
          </Stack>
        )
      })}
    </>
  )
}

export const clozeEditor: KindEditor<'cloze', Typed> = {
  addLabel: phrase('Add gaps in a text'),
  Typed,
  toTyped: ({ prompt, gaps }) => ({
    prompt,
    gaps: gaps.map((gap) =>
      TypedGap.parse(gap.kind === 'single' ? gap : { kind: gap.kind, ...toTypedKey(gap) }),
    ),
  }),
  fromTyped: (typed) => ({ gaps: markedGaps(typed).map(toGap) }),
  Editor: GapsEditor,
}
