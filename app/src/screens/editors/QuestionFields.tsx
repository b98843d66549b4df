import { CONTENT_LIMITS, optionLetter, QuestionKind } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import type { FieldErrors } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { topicNamesQuery } from '../../api/items'
import { Button, Icon, IconButton, PickerField, Tappable, TextField } from '../../components/ui'
import { Field } from '../../components/ui/Field'
import { useApi } from '../../stores/session'
import { colors, sizes, space } from '../../theme'
import { SuggestingField } from './fields'
import { KIND_NAMES, withoutOption, type QuestionValues } from './formModel'

const KINDS = QuestionKind.options.map((value) => ({ value, label: KIND_NAMES[value] }))

interface QuestionProps {
  question: QuestionValues
  errors: FieldErrors<QuestionValues> | undefined
  /** A class's questions are practice: they have no points, and count toward no topic. */
  inTest: boolean
  locked: boolean
  onChange: (change: Partial<QuestionValues>) => void
}

const replaced = <Entry,>(list: Entry[], at: number, entry: Entry) =>
  list.map((old, index) => (index === at ? entry : old))

export function QuestionFields(props: QuestionProps) {
  const { question, errors, inTest, locked, onChange } = props
  const topics = useQuery(topicNamesQuery(useApi())).data
  return (
    <>
      {!locked && (
        <PickerField
          label="Kind"
          options={KINDS}
          value={question.kind}
          onChange={(kind) =>
            onChange({
              kind,
              correct: kind === 'single' && question.correct.length > 1 ? [] : question.correct,
            })
          }
        />
      )}
      <TextField
        multiline
        label="Question"
        value={question.prompt}
        onChangeText={(prompt) => onChange({ prompt })}
        error={errors?.prompt?.message}
      />
      {question.kind === 'essay' ? <EssayKey {...props} /> : <Options {...props} />}
      {inTest && (
        <>
          <TextField
            label="Points"
            inputMode="decimal"
            editable={!locked}
            value={question.points}
            onChangeText={(points) => onChange({ points })}
            error={errors?.points?.message}
          />
          <SuggestingField
            label="Topic"
            hint="Difficulty is reported by topic, and remedial work is found by it."
            suggestions={topics}
            value={question.topic}
            onChangeText={(topic) => onChange({ topic })}
            error={errors?.topic?.message}
          />
        </>
      )}
    </>
  )
}

function Options({ question, errors, locked, onChange }: QuestionProps) {
  const { kind, options, correct } = question
  const single = kind === 'single'
  function mark(option: number) {
    if (single) return onChange({ correct: [option] })
    onChange({
      correct: correct.includes(option)
        ? correct.filter((other) => other !== option)
        : [...correct, option],
    })
  }
  return (
    <Field
      label={single ? 'Options: mark the correct one' : 'Options: mark all that are correct'}
      error={errors?.options?.message ?? errors?.correct?.message}
    >
      {options.map((option, index) => {
        const name = `Option ${optionLetter(index)}`
        const marked = correct.includes(index)
        const icons = single
          ? (['radio-button-off', 'checkmark-circle'] as const)
          : (['square-outline', 'checkbox'] as const)
        return (
          <View key={index} style={styles.row}>
            <Tappable
              role={single ? 'radio' : 'checkbox'}
              aria-label={`${name} is correct`}
              aria-checked={marked}
              onPress={() => mark(index)}
              style={styles.mark}
            >
              <Icon
                name={icons[marked ? 1 : 0]}
                size={26}
                color={marked ? colors.good : colors.muted}
              />
            </Tappable>
            <TextField
              hideLabel
              label={name}
              placeholder={name}
              style={styles.fill}
              value={option}
              onChangeText={(text) => onChange({ options: replaced(options, index, text) })}
              error={errors?.options?.[index]?.message}
            />
            {!locked && options.length > 2 && (
              <View style={styles.remove}>
                <IconButton
                  plain
                  icon="close"
                  label={`Remove ${name}`}
                  onPress={() => onChange(withoutOption(question, index))}
                />
              </View>
            )}
          </View>
        )
      })}
      {!locked && options.length < CONTENT_LIMITS.options && (
        <Button
          variant="link"
          icon="add"
          label="Add option"
          style={styles.add}
          onPress={() => onChange({ options: [...options, ''] })}
        />
      )}
    </Field>
  )
}

function EssayKey({
  question: { keywords, modelAnswer },
  errors,
  inTest,
  onChange,
}: QuestionProps) {
  const withoutKeywords = inTest
    ? 'Without keywords, you mark each answer yourself.'
    : 'Without keywords, students get no instant feedback.'
  return (
    <>
      <Field
        label="Keywords and their weights"
        hint={
          keywords.length > 0
            ? 'Whole words or phrases, in any case, with or without accents.'
            : withoutKeywords
        }
      >
        {keywords.map((keyword, index) => {
          const change = (fields: Partial<typeof keyword>) =>
            onChange({ keywords: replaced(keywords, index, { ...keyword, ...fields }) })
          const problems = errors?.keywords?.[index]
          return (
            <View key={index} style={styles.row}>
              <TextField
                hideLabel
                label={`Keyword ${index + 1}`}
                placeholder="Keyword"
                autoCapitalize="none"
                style={styles.fill}
                value={keyword.term}
                onChangeText={(term) => change({ term })}
                error={problems?.term?.message}
              />
              <TextField
                hideLabel
                label={`Weight ${index + 1}`}
                inputMode="decimal"
                style={styles.weight}
                value={keyword.weight}
                onChangeText={(weight) => change({ weight })}
                error={problems?.weight?.message}
              />
              <View style={styles.remove}>
                <IconButton
                  plain
                  icon="close"
                  label={`Remove keyword ${index + 1}`}
                  onPress={() =>
                    onChange({ keywords: keywords.filter((other) => other !== keyword) })
                  }
                />
              </View>
            </View>
          )
        })}
        {keywords.length < CONTENT_LIMITS.keywords && (
          <Button
            variant="link"
            icon="add"
            label="Add keyword"
            style={styles.add}
            onPress={() => onChange({ keywords: [...keywords, { term: '', weight: '1' }] })}
          />
        )}
      </Field>
      <TextField
        multiline
        label="Model answer"
        value={modelAnswer}
        onChangeText={(text) => onChange({ modelAnswer: text })}
        error={errors?.modelAnswer?.message}
      />
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
  fill: { flex: 1 },
  mark: {
    width: sizes.touch,
    height: sizes.control,
    marginLeft: -space.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  remove: { height: sizes.control, marginRight: -space.md, justifyContent: 'center' },
  weight: { width: 68 },
  add: { alignSelf: 'flex-start' },
})
