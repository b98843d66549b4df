import { CONTENT_LIMITS, phrase, t, type ListedAnswers } from '@hybrid-school/core'
import { View } from 'react-native'
import * as z from 'zod'
import { RichInput } from '../../components/richText'
import { IconButton } from '../../components/ui'
import { Field } from '../../components/ui/Field'
import { problemAt, type EditorProps, type KindEditor } from './kind'
import { AddRow, RemoveRow, replaced, rowStyles, withoutOption } from './rows'
import { blankProblem, ScrambledKey, toScramble, toStoredKey } from './scrambling'
import { useRows } from './useRows'

const Typed = z.object({
  ordering: ScrambledKey.catch(() => toScramble({ options: ['', ''], correct: [0, 1] })),
})
type Typed = z.infer<typeof Typed>

function OrderEditor({
  typed: { ordering },
  errors,
  locked,
  onChange,
  onDone,
}: EditorProps<Typed>) {
  const { options, correct } = ordering
  const rearrange = (key: ListedAnswers) =>
    onChange({ ordering: locked ? { ...ordering, ...key } : toScramble(key) })
  const rows = useRows({
    count: correct.length,
    range: [2, CONTENT_LIMITS.options],
    locked,
    lastIsBlank: !options[correct.at(-1) ?? -1],
    add: () => rearrange({ options: [...options, ''], correct: [...correct, options.length] }),
    remove: (row) => rearrange(withoutOption(ordering, correct[row]!)),
    onDone,
  })
  const moveUp = (row: number) =>
    rearrange({
      options,
      correct: replaced(replaced(correct, row, correct[row - 1]!), row - 1, correct[row]!),
    })

  return (
    <Field
      label={t('Items, in the right order')}
      hint={t('Students get them mixed up.')}
      error={problemAt(errors, 'options') ?? problemAt(errors, 'correct')}
    >
      {correct.map((option, row) => {
        const number = row + 1
        const name = t('Item {number}', { number })
        return (
          <View key={rows.keyOf(option)} style={rowStyles.row}>
            <RichInput
              {...rows.field(row)}
              hideLabel
              label={name}
              placeholder={name}
              style={rowStyles.fill}
              value={options[option]!}
              onChange={(html) =>
                onChange({ ordering: { ...ordering, options: replaced(options, option, html) } })
              }
              error={blankProblem(errors, options[option]!)}
            />
            <View style={rowStyles.button}>
              <IconButton
                plain
                repeatable
                icon="arrow-up"
                label={t('Move item {number} up', { number })}
                disabled={row === 0}
                onPress={() => moveUp(row)}
              />
            </View>
            {rows.canRemove && (
              <RemoveRow
                label={t('Remove item {number}', { number })}
                onPress={() => rows.remove(row)}
              />
            )}
          </View>
        )
      })}
      {rows.canAdd && <AddRow label={t('Add item')} onPress={rows.add} />}
    </Field>
  )
}

export const orderEditor: KindEditor<'order', Typed> = {
  addLabel: phrase('Add ordering'),
  Typed,
  toTyped: ({ options, correct = [] }) => ({
    // A draft's key may leave some out.
    ordering: { options, correct: [...new Set([...correct, ...options.keys()])], seed: '' },
  }),
  fromTyped: ({ ordering }) => toStoredKey(ordering),
  Editor: OrderEditor,
}
