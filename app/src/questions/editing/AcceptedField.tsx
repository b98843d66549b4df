import {
  CONTENT_LIMITS,
  creditOf,
  formatNumber,
  readQuantity,
  t,
  writeNumber,
  type ShownGap,
} from '@hybrid-school/core'
import { StyleSheet, View } from 'react-native'
import * as z from 'zod'
import { CheckRow, Inline, TextField } from '../../components/ui'
import { Field } from '../../components/ui/Field'
import { numberLanguage } from '../language'
import { problemAt, toNumber, type EditorProps } from './kind'
import { AddRow, RemoveRow, replaced, rowStyles, without } from './rows'
import { useRows } from './useRows'

const FULL_CREDIT = '100'
const NEW_ANSWER = { text: '', tolerance: '', percent: FULL_CREDIT }

/** The key of a number or a short answer, as typed. It is one form, so that changing kind loses nothing. */
export const TypedKey = z.object({
  answers: z
    .array(z.object({ text: z.string(), tolerance: z.string(), percent: z.string() }))
    .min(1)
    .catch([NEW_ANSWER]),
  unit: z.string().catch(''),
  matchCase: z.boolean().catch(false),
  matchAccents: z.boolean().catch(false),
})
export type TypedKey = z.infer<typeof TypedKey>

const written = (value?: number) =>
  value === undefined ? '' : writeNumber(value, numberLanguage())
/** Without the noise of binary fractions, so that an untouched key is sent back as it came. */
const tidied = (value: number) => Number(value.toPrecision(15))

export const toTypedKey = (key: Exclude<ShownGap, { kind: 'single' }>) =>
  TypedKey.parse({
    ...key,
    answers: key.accepted?.map((answer) => ({
      text: 'text' in answer ? answer.text : written(answer.value),
      tolerance: 'text' in answer ? '' : written(answer.tolerance),
      percent: formatNumber(tidied(100 * creditOf(answer))),
    })),
  })

const isFilled = ({ text }: { text: string }) => text.trim() !== ''
const creditFrom = (percent: string) =>
  percent === FULL_CREDIT ? {} : { credit: tidied(toNumber(percent) / 100) }

export function toNumericKey({ answers, unit }: TypedKey) {
  const read = (text: string) => readQuantity(text, unit, numberLanguage()) ?? NaN
  const accepted = answers.filter(isFilled).map(({ text, tolerance, percent }) => ({
    value: read(text),
    ...(tolerance.trim() && { tolerance: read(tolerance) }),
    ...creditFrom(percent),
  }))
  return { accepted, unit }
}

export const toShortKey = ({ answers, matchCase, matchAccents }: TypedKey) => ({
  accepted: answers.filter(isFilled).map(({ text, percent }) => ({ text, ...creditFrom(percent) })),
  matchCase,
  matchAccents,
})

interface AcceptedFieldProps extends Omit<EditorProps<TypedKey>, 'inTest' | 'locked'> {
  numeric: boolean
}

export function AcceptedField({ numeric, typed, errors, onChange, onDone }: AcceptedFieldProps) {
  const { answers, unit } = typed
  const rows = useRows({
    count: answers.length,
    range: [1, CONTENT_LIMITS.accepted],
    lastIsBlank: !isFilled(answers.at(-1)!),
    add: () => onChange({ answers: [...answers, NEW_ANSWER] }),
    remove: (row) => onChange({ answers: without(answers, row) }),
    onDone,
  })
  const withCredit = answers.length > 1 || answers[0]!.percent !== FULL_CREDIT

  function readAs(text: string) {
    const number = numeric ? written(readQuantity(text, unit, numberLanguage()) ?? undefined) : ''
    return number && number !== text.trim() ? t('Read as {number}', { number }) : undefined
  }

  return (
    <Field hideLabel label={t('Accepted answers')} error={problemAt(errors, 'accepted')}>
      {answers.map((answer, row) => {
        const number = row + 1
        const change = (fields: Partial<typeof answer>) =>
          onChange({ answers: replaced(answers, row, { ...answer, ...fields }) })
        // Empty rows are not sent, so those that are have other places.
        const problem = (field: string) =>
          problemAt(errors, 'accepted', answers.filter(isFilled).indexOf(answer), field)
        return (
          <View key={rows.keyOf(row)} style={rowStyles.row}>
            <Inline gap="xs" style={styles.fields}>
              <TextField
                {...rows.field(row)}
                label={t('Answer {number}', { number })}
                autoCapitalize="none"
                style={styles.answer}
                value={answer.text}
                onChangeText={(text) => change({ text })}
                hint={readAs(answer.text)}
                error={problem(numeric ? 'value' : 'text')}
              />
              {numeric && (
                <TextField
                  label={t('Give or take')}
                  aria-label={t('Give or take, for answer {number}', { number })}
                  inputMode="decimal"
                  placeholder="0"
                  style={styles.figure}
                  value={answer.tolerance}
                  onChangeText={(tolerance) => change({ tolerance })}
                  error={problem('tolerance')}
                />
              )}
              {withCredit && (
                <TextField
                  label={t('Earns (%)')}
                  aria-label={t('Earns (%), for answer {number}', { number })}
                  inputMode="decimal"
                  style={styles.figure}
                  value={answer.percent}
                  onChangeText={(percent) => change({ percent })}
                  error={
                    problem('credit') &&
                    t('Enter a number from {least} to {most}.', { least: 0, most: 100 })
                  }
                />
              )}
            </Inline>
            {rows.canRemove && (
              <View style={styles.underLabel}>
                <RemoveRow
                  label={t('Remove answer {number}', { number })}
                  onPress={() => rows.remove(row)}
                />
              </View>
            )}
          </View>
        )
      })}
      {rows.canAdd && <AddRow label={t('Accept another answer')} onPress={rows.add} />}
      {numeric ? (
        <TextField
          label={t('Unit (optional)')}
          autoCapitalize="none"
          value={unit}
          onChangeText={(unit) => onChange({ unit })}
          error={problemAt(errors, 'unit')}
        />
      ) : (
        <View>
          <CheckRow
            label={t('Capitals count')}
            checked={typed.matchCase}
            onChange={(matchCase) => onChange({ matchCase })}
          />
          <CheckRow
            label={t('Accents count')}
            checked={typed.matchAccents}
            onChange={(matchAccents) => onChange({ matchAccents })}
          />
        </View>
      )}
    </Field>
  )
}

const styles = StyleSheet.create({
  fields: { flex: 1, alignItems: 'flex-start' },
  answer: { flexGrow: 100, flexBasis: 140 },
  figure: { flexGrow: 1, width: 88 },
  underLabel: { marginTop: 22 },
})
