import { fold, t, type ItemType } from '@hybrid-school/core'
import { useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { useController } from 'react-hook-form'
import { itemListQuery, taughtGroupsQuery, topicNamesQuery } from '../../api/items'
import { libraryQuery } from '../../api/library'
import { Card, Chips, SectionTitle } from '../../components/ui'
import { useApi } from '../../stores/session'
import { FormText, SuggestingField } from './fields'
import type { ItemValues } from './formModel'

const distinct = (values: string[]) => [
  ...new Map(values.filter(Boolean).map((value) => [fold(value), value])).values(),
]

export function DetailsCard({ type }: { type: ItemType }) {
  const api = useApi()
  const mine = useInfiniteQuery(itemListQuery(api, type)).data ?? []
  const shared = useInfiniteQuery(libraryQuery(api)).data
  const groups = useQuery(taughtGroupsQuery(api)).data ?? []
  const subjects = [...mine.map(({ subject }) => subject), ...(shared?.subjects ?? [])]
  const gradeLevels = [...groups, ...mine].map(({ gradeLevel }) => gradeLevel)
  return (
    <>
      <SectionTitle title={t('Details')} />
      <Card>
        <FormText name="title" label={t('Title')} />
        <FormText name="subject" label={t('Subject')} suggestions={distinct(subjects)} />
        <FormText name="gradeLevel" label={t('Grade level')} suggestions={distinct(gradeLevels)} />
        {type === 'class' && <Topics />}
      </Card>
    </>
  )
}

function Topics() {
  const known = useQuery(topicNamesQuery(useApi())).data ?? []
  const { field: topics } = useController<ItemValues, 'topics'>({ name: 'topics' })
  const { field: typed, fieldState } = useController<ItemValues, 'newTopic'>({ name: 'newTopic' })
  const chosen = new Set(topics.value.map(fold))

  function add(topic: string) {
    topics.onChange(distinct([...topics.value, topic.trim()]))
    typed.onChange('')
  }

  return (
    <>
      {topics.value.length > 0 && (
        <Chips
          label={t('Topics')}
          options={topics.value.map((topic) => ({ value: topic, label: topic }))}
          values={topics.value}
          onChange={topics.onChange}
        />
      )}
      <SuggestingField
        label={t('Add a topic')}
        hint={t('The class is offered as remedial work on its topics.')}
        error={fieldState.error?.message}
        value={typed.value}
        onChangeText={typed.onChange}
        onSubmitEditing={() => add(typed.value)}
        submitBehavior="submit"
        suggestions={known.filter((topic) => !chosen.has(fold(topic)))}
        onPick={add}
      />
    </>
  )
}
