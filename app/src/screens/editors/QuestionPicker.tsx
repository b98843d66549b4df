import { joinFacts, QuestionKind, t, type FoundQuestion, type ItemType } from '@hybrid-school/core'
import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { topicNamesQuery } from '../../api/items'
import { questionSearchQuery } from '../../api/questions'
import { promptInWords } from '../../components/question'
import {
  Button,
  CheckRow,
  IconButton,
  Inline,
  nextPageOf,
  PickerField,
  QueryView,
  RowList,
  Sheet,
  Stack,
  Text,
  TextField,
} from '../../components/ui'
import { useSearch } from '../../components/useSearch'
import { viewsOf } from '../../questions/registry'
import { useApi } from '../../stores/session'
import { space } from '../../theme'
import { howHard, keyOfFound } from '../library/foundQuestions'
import { KeyedQuestion } from '../library/KeyedQuestion'

const PROMPT_CHARACTERS = 200

function warningOf({ practised, secret }: FoundQuestion, type: ItemType) {
  if (type === 'test' && practised) return t('It is in a class, so students may know its answer.')
  if (type === 'class' && secret)
    return t('It is in a test whose answers are secret. A class would give its answer away.')
  return undefined
}

interface FoundRowProps {
  type: ItemType
  question: FoundQuestion
  checked: boolean
  disabled: boolean
  onChange: (checked: boolean) => void
}

function FoundRow({ type, question, ...check }: FoundRowProps) {
  const [shown, setShown] = useState(false)
  const words = promptInWords(question) || t('Picture or sound')
  const label = words.length > PROMPT_CHARACTERS ? `${words.slice(0, PROMPT_CHARACTERS)}…` : words
  const warning = warningOf(question, type)
  const facts = joinFacts(t(viewsOf(question).name), question.topic, question.itemTitle)
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.fill}>
          <CheckRow label={label} detail={`${howHard(question)}\n${facts}`} {...check} />
        </View>
        <IconButton
          icon={shown ? 'chevron-up' : 'eye-outline'}
          label={shown ? t('Hide {label}', { label }) : t('Preview {label}', { label })}
          onPress={() => setShown(!shown)}
        />
      </View>
      {(!!warning || shown) && (
        <Stack style={styles.under}>
          {!!warning && (
            <Text variant="label" color="waiting">
              {warning}
            </Text>
          )}
          {shown && (
            <KeyedQuestion question={question} passages={question.passage && [question.passage]} />
          )}
        </Stack>
      )}
    </View>
  )
}

interface QuestionPickerProps {
  /** Of the item that they are added to. */
  type: ItemType
  /** How many more it can hold. */
  room: number
  onAdd: (questions: FoundQuestion[]) => void
  onClose: () => void
}

export function QuestionPicker({ type, room, onAdd, onClose }: QuestionPickerProps) {
  const api = useApi()
  const { q, field } = useSearch()
  const [topic, setTopic] = useState('')
  const [kind, setKind] = useState<QuestionKind | ''>('')
  const [chosen, setChosen] = useState<FoundQuestion[]>([])
  const topics = useQuery(topicNamesQuery(api)).data ?? []
  const query = useInfiniteQuery(questionSearchQuery(api, { q, topic, kind }))

  function row(question: FoundQuestion) {
    const others = chosen.filter((other) => keyOfFound(other) !== keyOfFound(question))
    return (
      <FoundRow
        key={keyOfFound(question)}
        {...{ type, question }}
        checked={others.length < chosen.length}
        disabled={others.length >= room}
        onChange={(checked) => setChosen(checked ? [...others, question] : others)}
      />
    )
  }

  return (
    <Sheet
      title={t('Add from my questions')}
      onClose={onClose}
      footer={
        <Button
          grow
          label={t(
            '{count, plural, =0 {Tick the questions to add} one {Add # question} other {Add # questions}}',
            { count: chosen.length },
          )}
          disabled={chosen.length === 0}
          onPress={() => onAdd(chosen)}
        />
      }
    >
      <TextField label={t('Search questions')} placeholder={t('Search')} {...field} />
      <Inline>
        <View style={styles.fill}>
          <PickerField
            label={t('Topic')}
            options={[
              { value: '', label: t('Any topic') },
              ...topics.map((name) => ({ value: name, label: name })),
            ]}
            value={topic}
            onChange={setTopic}
          />
        </View>
        <View style={styles.fill}>
          <PickerField<typeof kind>
            label={t('Kind')}
            options={[
              { value: '', label: t('Any kind') },
              ...QuestionKind.options.map((kind) => ({
                value: kind,
                label: t(viewsOf({ kind }).name),
              })),
            ]}
            value={kind}
            onChange={setKind}
          />
        </View>
      </Inline>
      <QueryView query={query} needsConnection>
        {(questions) =>
          questions.length === 0 ? (
            <Text color="muted">
              {q || topic || kind
                ? t('Nothing matches that.')
                : t('Questions that you write or import, and those in the Library, appear here.')}
            </Text>
          ) : (
            <RowList>
              {questions.map(row)}
              {query.hasNextPage && (
                <Button
                  variant="link"
                  label={t('Show more')}
                  iconAfter="chevron-down"
                  busy={query.isFetchingNextPage}
                  onPress={nextPageOf(query)}
                />
              )}
            </RowList>
          )
        }
      </QueryView>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  fill: { flex: 1 },
  under: { paddingBottom: space.md },
})
