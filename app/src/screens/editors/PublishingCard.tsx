import { fold, phrase, t, type ItemType } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { taughtGroupsQuery } from '../../api/items'
import { DateTimeField } from '../../components/DateTimeField'
import {
  Banner,
  Card,
  CheckRow,
  Chips,
  QueryView,
  SectionTitle,
  Text,
  TextField,
} from '../../components/ui'
import { useApi } from '../../stores/session'
import { FormText } from './fields'
import type { ItemValues } from './formModel'

const MAX_GROUPS_OFFERED = 12

const VISIBILITIES = [
  { value: 'private', label: phrase('Private') },
  { value: 'shared', label: phrase('Shared with the network') },
] as const

const DUE_HINTS = {
  class: phrase('Optional. The class stays open after it.'),
  test: phrase('Optional. The test closes at this time.'),
}

export function PublishingCard({ type, isDraft }: { type: ItemType; isDraft: boolean }) {
  const { field: dueAt, fieldState: due } = useController<ItemValues, 'dueAt'>({ name: 'dueAt' })
  const { field: visibility } = useController<ItemValues, 'visibility'>({ name: 'visibility' })
  return (
    <>
      <SectionTitle title={t('Publishing')} />
      <Card>
        <Groups />
        <DateTimeField
          clearLabel={t('Clear due date')}
          label={t('Due date')}
          hint={t(DUE_HINTS[type])}
          error={due.error?.message}
          value={dueAt.value}
          onChange={dueAt.onChange}
        />
        {type === 'test' && (
          <>
            <FormText
              name="timeLimitMin"
              label={t('Time limit (minutes)')}
              hint={t(
                'Optional, and fixed once the test is on a phone. Students need a connection to start a timed test, unless it is sealed.',
              )}
              inputMode="numeric"
            />
            <FormText
              name="passThreshold"
              label={t('Pass threshold (%)')}
              hint={t('A student below this on a topic is in difficulty.')}
              inputMode="numeric"
            />
            <Sealing />
            <Shuffling />
            {isDraft && <FreeForPractice />}
          </>
        )}
        <Chips
          label={t('Visibility')}
          hint={
            visibility.value === 'shared'
              ? t('Once saved, staff in your network can find it in the Library and copy it.')
              : t('It stays out of the Library.')
          }
          options={VISIBILITIES.map(({ value, label }) => ({ value, label: t(label) }))}
          value={visibility.value}
          onChange={visibility.onChange}
        />
      </Card>
    </>
  )
}

function Sealing() {
  const { field, fieldState } = useController<ItemValues, 'sealed'>({ name: 'sealed' })
  return (
    <>
      <CheckRow
        label={t('Seal this test')}
        detail={t(
          'It downloads ahead, locked, and opens in the room with a code from your Dashboard. No network is needed there.',
        )}
        checked={field.value}
        onChange={field.onChange}
      />
      {fieldState.error?.message && <Banner tone="bad" message={fieldState.error.message} />}
    </>
  )
}

function FreeForPractice() {
  const { field } = useController<ItemValues, 'freeForPractice'>({ name: 'freeForPractice' })
  return (
    <CheckRow
      label={t('Free for practice')}
      detail={t('While it is a draft, its questions can be sent as practice, with their answers.')}
      checked={field.value}
      onChange={field.onChange}
    />
  )
}

function Shuffling() {
  const { field: options } = useController<ItemValues, 'shuffleOptions'>({ name: 'shuffleOptions' })
  const { field: questions } = useController<ItemValues, 'shuffleQuestions'>({
    name: 'shuffleQuestions',
  })
  return (
    <>
      <CheckRow
        label={t('Shuffle the options')}
        detail={t('Each student gets an order of their own. “None of these” keeps its place.')}
        checked={options.value}
        onChange={options.onChange}
      />
      <CheckRow
        label={t('Shuffle the questions')}
        detail={t('Those that share a passage stay together.')}
        checked={questions.value}
        onChange={questions.onChange}
      />
    </>
  )
}

function Groups() {
  const query = useQuery(taughtGroupsQuery(useApi()))
  const { field } = useController<ItemValues, 'groupIds'>({ name: 'groupIds' })
  const [search, setSearch] = useState('')
  return (
    <QueryView query={query} skeleton={<Text variant="caption">{t('Loading your groups…')}</Text>}>
      {(groups) => {
        if (groups.length === 0) {
          return (
            <Text color="muted">
              {t('You teach no group yet. An administrator can add you to one.')}
            </Text>
          )
        }
        const matches = groups
          .filter(({ label }) => fold(label).includes(fold(search)))
          .slice(0, MAX_GROUPS_OFFERED)
        const offered = groups.filter(
          (group) => matches.includes(group) || field.value.includes(group.id),
        )
        return (
          <>
            {groups.length > MAX_GROUPS_OFFERED && (
              <TextField label={t('Find a group')} value={search} onChangeText={setSearch} />
            )}
            <Chips
              label={t('Groups')}
              options={offered.map(({ id, label }) => ({ value: id, label }))}
              values={field.value}
              onChange={field.onChange}
            />
          </>
        )
      }}
    </QueryView>
  )
}
