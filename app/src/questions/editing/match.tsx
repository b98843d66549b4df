import {
  CONTENT_LIMITS,
  optionLetter,
  phrase,
  readableText,
  t,
  type ListedAnswers,
} from '@hybrid-school/core'
import { View } from 'react-native'
import * as z from 'zod'
import { RichInput } from '../../components/richText'
import { Inline, PickerField, Stack } from '../../components/ui'
import { Field } from '../../components/ui/Field'
import { problemAt, type EditorProps, type KindEditor } from './kind'
import { AddRow, RemoveRow, replaced, rowStyles, without, withoutOption } from './rows'
import { blankProblem, ScrambledKey, toScramble, toStoredKey } from './scrambling'
import { useRows } from './useRows'

const Typed = z.object({
  stems: z.array(z.string()).catch(['', '']),
  pairing: ScrambledKey.catch(() => toScramble({ options: ['', ''], correct: [0, 1] })),
})
type Typed = z.infer<typeof Typed>

/** A match that was typed for several items is offered once. */
function withoutRepeats({ options, correct, seed }: ScrambledKey) {
  const distinct = [...new Set(options)]
  return { options: distinct, correct: correct.map((key) => distinct.indexOf(options[key]!)), seed }
}

function PairsEditor({ typed, errors, locked, onChange, onDone }: EditorProps<Typed>) {
  const { stems, pairing } = typed
  const { options, correct } = pairing
  const rearrange = (key: ListedAnswers, newStems = stems) =>
    onChange({ stems: newStems, pairing: toScramble(key) })
  const reword = (option: number, html: string) =>
    onChange({ pairing: { ...pairing, options: replaced(options, option, html) } })
  const isShared = (row: number) => without(correct, row).includes(correct[row]!)
  const spare = CONTENT_LIMITS.options - options.length

  const rows = useRows({
    count: stems.length,
    range: [2, Math.min(CONTENT_LIMITS.options, stems.length + spare)],
    columns: 2,
    locked,
    lastIsBlank: !stems.at(-1) && !options[correct.at(-1) ?? -1],
    add: () =>
      rearrange({ options: [...options, ''], correct: [...correct, options.length] }, [
        ...stems,
        '',
      ]),
    remove(row) {
      const rest = { options, correct: without(correct, row) }
      rearrange(isShared(row) ? rest : withoutOption(rest, correct[row]!), without(stems, row))
    },
    onDone,
  })

  function rematch(row: number, html: string) {
    if (!isShared(row)) return reword(correct[row]!, html)
    rearrange({ options: [...options, html], correct: replaced(correct, row, options.length) })
  }

  // A published test's key is fixed by choosing another option, since answers name the options.
  const choices = locked
    ? options.map((option, at) => ({ value: String(at), label: readableText(option, 'html') }))
    : []
  const listed = [...options.keys()].filter((option) => locked || !correct.includes(option))

  return (
    <Field
      label={t('Pairs')}
      hint={t('Students get the matches mixed up.')}
      error={['stems', 'options', 'correct'].map((name) => problemAt(errors, name)).find(Boolean)}
    >
      {stems.map((stem, row) => {
        const number = row + 1
        const [name, matchName] = [t('Item {number}', { number }), t('Match {number}', { number })]
        const option = options[correct[row]!]!
        return (
          <View key={rows.keyOf(row)} style={[rowStyles.row, rowStyles.section]}>
            <Stack gap="xs" style={rowStyles.fill}>
              <RichInput
                {...rows.field(row)}
                label={name}
                value={stem}
                onChange={(html) => onChange({ stems: replaced(stems, row, html) })}
                error={problemAt(errors, 'stems', row)}
              />
              {locked ? (
                <PickerField
                  label={matchName}
                  options={choices}
                  value={String(correct[row])}
                  onChange={(key) =>
                    onChange({ pairing: { ...pairing, correct: replaced(correct, row, +key) } })
                  }
                />
              ) : (
                <RichInput
                  {...rows.field(row, 1)}
                  label={matchName}
                  value={option}
                  onChange={(html) => rematch(row, html)}
                  error={blankProblem(errors, option)}
                />
              )}
            </Stack>
            {rows.canRemove && (
              <RemoveRow
                label={t('Remove pair {number}', { number })}
                onPress={() => rows.remove(row)}
              />
            )}
          </View>
        )
      })}
      {listed.map((option, place) => {
        const number = place + 1
        const name = locked
          ? t('Option {letter}', { letter: optionLetter(place) })
          : t('Wrong match {number}', { number })
        return (
          <View key={`${listed.length} ${place}`} style={[rowStyles.row, rowStyles.section]}>
            <RichInput
              label={name}
              style={rowStyles.fill}
              value={options[option]!}
              onChange={(html) => reword(option, html)}
              error={blankProblem(errors, options[option]!)}
            />
            {!locked && (
              <RemoveRow
                label={t('Remove wrong match {number}', { number })}
                onPress={() => rearrange(withoutOption(pairing, option))}
              />
            )}
          </View>
        )
      })}
      {rows.canAdd && (
        <Inline gap="xs">
          <AddRow label={t('Add pair')} onPress={rows.add} />
          <AddRow
            label={t('Add a wrong match')}
            onPress={() => rearrange({ options: [...options, ''], correct })}
          />
        </Inline>
      )}
    </Field>
  )
}

export const matchEditor: KindEditor<'match', Typed> = {
  addLabel: phrase('Add matching'),
  Typed,
  toTyped({ stems, options, correct = [] }) {
    // A draft's stem may have no option yet.
    const all = [...options]
    const keys = stems.map((_, stem) => correct[stem] ?? all.push('') - 1)
    return { stems, pairing: { options: all, correct: keys, seed: '' } }
  },
  fromTyped: ({ stems, pairing }) => ({
    stems,
    ...toStoredKey(pairing.seed ? withoutRepeats(pairing) : pairing),
  }),
  Editor: PairsEditor,
}
