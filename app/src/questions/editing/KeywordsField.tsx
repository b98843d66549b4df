import { CONTENT_LIMITS, t } from '@hybrid-school/core'
import { StyleSheet, View } from 'react-native'
import * as z from 'zod'
import { Stack, TextField } from '../../components/ui'
import { Field } from '../../components/ui/Field'
import { problemAt, type EditorProps } from './kind'
import { AddRow, RemoveRow, replaced, rowStyles, without } from './rows'
import { useRows } from './useRows'

export const TypedKeywords = z.object({
  keywords: z
    .array(z.object({ term: z.string(), weight: z.string(), alternatives: z.string().catch('') }))
    .catch([]),
})

export function KeywordsField({
  typed: { keywords },
  errors,
  inTest,
  onChange,
}: EditorProps<z.infer<typeof TypedKeywords>>) {
  const rows = useRows({
    count: keywords.length,
    range: [0, CONTENT_LIMITS.keywords],
    lastIsBlank: !keywords.at(-1)?.term,
    add: () => onChange({ keywords: [...keywords, { term: '', weight: '1', alternatives: '' }] }),
    remove: (row) => onChange({ keywords: without(keywords, row) }),
  })
  const withoutKeywords = inTest
    ? t('Without keywords, you mark each answer yourself.')
    : t('Without keywords, students get no instant feedback.')
  return (
    <Field
      label={t('Keywords and their weights')}
      hint={
        keywords.length > 0
          ? t(
              'Whole words or phrases, in any case, with or without accents. Put a semicolon between alternatives.',
            )
          : withoutKeywords
      }
    >
      {keywords.map((keyword, index) => {
        const number = index + 1
        const change = (fields: Partial<typeof keyword>) =>
          onChange({ keywords: replaced(keywords, index, { ...keyword, ...fields }) })
        const problem = (field: string) => problemAt(errors, 'keywords', index, field)
        return (
          <Stack key={index} gap="xs" style={rowStyles.section}>
            <View style={rowStyles.row}>
              <TextField
                {...rows.field(index)}
                hideLabel
                label={t('Keyword {number}', { number })}
                placeholder={t('Keyword')}
                autoCapitalize="none"
                style={rowStyles.fill}
                value={keyword.term}
                onChangeText={(term) => change({ term })}
                error={problem('term')}
              />
              <TextField
                hideLabel
                label={t('Weight {number}', { number })}
                inputMode="decimal"
                style={styles.weight}
                value={keyword.weight}
                onChangeText={(weight) => change({ weight })}
                error={problem('weight')}
              />
              <RemoveRow
                label={t('Remove keyword {number}', { number })}
                onPress={() => rows.remove(index)}
              />
            </View>
            <TextField
              hideLabel
              label={t('Alternatives to keyword {number}', { number })}
              placeholder={t('Alternatives (optional)')}
              autoCapitalize="none"
              value={keyword.alternatives}
              onChangeText={(alternatives) => change({ alternatives })}
              error={problem('alternatives')}
            />
          </Stack>
        )
      })}
      {rows.canAdd && <AddRow label={t('Add keyword')} onPress={rows.add} />}
    </Field>
  )
}

const styles = StyleSheet.create({ weight: { width: 68 } })
