import { CONTENT_LIMITS, t } from '@hybrid-school/core'
import type { FieldErrors } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { TextField } from '../../components/ui'
import { Field } from '../../components/ui/Field'
import { AddRow, RemoveRow, replaced, rowStyles } from './rows'

interface TypedKeywords {
  keywords: { term: string; weight: string }[]
}

interface KeywordsFieldProps {
  typed: TypedKeywords
  errors: FieldErrors<TypedKeywords> | undefined
  inTest: boolean
  onChange: (change: TypedKeywords) => void
}

export function KeywordsField({
  typed: { keywords },
  errors,
  inTest,
  onChange,
}: KeywordsFieldProps) {
  const withoutKeywords = inTest
    ? t('Without keywords, you mark each answer yourself.')
    : t('Without keywords, students get no instant feedback.')
  return (
    <Field
      label={t('Keywords and their weights')}
      hint={
        keywords.length > 0
          ? t('Whole words or phrases, in any case, with or without accents.')
          : withoutKeywords
      }
    >
      {keywords.map((keyword, index) => {
        const number = index + 1
        const change = (fields: Partial<typeof keyword>) =>
          onChange({ keywords: replaced(keywords, index, { ...keyword, ...fields }) })
        const problems = errors?.keywords?.[index]
        return (
          <View key={index} style={rowStyles.row}>
            <TextField
              hideLabel
              label={t('Keyword {number}', { number })}
              placeholder={t('Keyword')}
              autoCapitalize="none"
              style={rowStyles.fill}
              value={keyword.term}
              onChangeText={(term) => change({ term })}
              error={problems?.term?.message}
            />
            <TextField
              hideLabel
              label={t('Weight {number}', { number })}
              inputMode="decimal"
              style={styles.weight}
              value={keyword.weight}
              onChangeText={(weight) => change({ weight })}
              error={problems?.weight?.message}
            />
            <RemoveRow
              label={t('Remove keyword {number}', { number })}
              onPress={() => onChange({ keywords: keywords.filter((other) => other !== keyword) })}
            />
          </View>
        )
      })}
      {keywords.length < CONTENT_LIMITS.keywords && (
        <AddRow
          label={t('Add keyword')}
          onPress={() => onChange({ keywords: [...keywords, { term: '', weight: '1' }] })}
        />
      )}
    </Field>
  )
}

const styles = StyleSheet.create({ weight: { width: 68 } })
