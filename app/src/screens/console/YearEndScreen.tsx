import {
  compareText,
  joinFacts,
  proposeFate,
  t,
  type EndingGroup,
  type GroupFate,
  type Term,
  type YearEnd,
} from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { useMutation, useQuery } from '@tanstack/react-query'
import { useState, type ReactNode } from 'react'
import { callOffYearEnd, endYear, termsQuery, yearEndQuery } from '../../api/terms'
import {
  Banner,
  Button,
  CheckRow,
  Chips,
  EmptyNote,
  LongRowList,
  Page,
  PickerField,
  QueryView,
  Row,
  toast,
} from '../../components/ui'
import type { ScreenProps } from '../../navigation/types'
import { useApi } from '../../stores/session'
import { useRosterChange, useSchools } from './hooks'
import { Refusal } from './parts'
import { dayOfTerm } from './words'
import { describeFate, FateSheet, PreviewSheet } from './yearEndSheets'

export function YearEndScreen({ route, navigation }: ScreenProps<'YearEnd'>) {
  const api = useApi()
  const { termId } = route.params
  const terms = useQuery(termsQuery(api)).data ?? []
  const term = terms.find(({ id }) => id === termId)
  const query = useQuery(yearEndQuery(api, termId))
  const lastTerm = (
    <PickerField
      label={t('The year’s last term')}
      options={terms.map(({ id, name }) => ({ value: id, label: name }))}
      value={termId}
      onChange={(id) => navigation.setParams({ termId: id })}
    />
  )
  return (
    <Page back narrow scroll={false} title={t('End the year')}>
      <QueryView query={query} needsConnection>
        {(yearEnd) => term && <Plan key={termId} term={term} yearEnd={yearEnd} above={lastTerm} />}
      </QueryView>
    </Page>
  )
}

/** By group. One with none stays as it is. */
type Fates = Record<string, GroupFate | undefined>

function firstFates({ groups, scheduled }: YearEnd): Fates {
  if (scheduled) return Object.fromEntries(scheduled.groups.map((fate) => [fate.groupId, fate]))
  return Object.fromEntries(groups.map((group) => [group.id, proposeFate(group)]))
}

function Plan({ term, yearEnd, above }: { term: Term; yearEnd: YearEnd; above: ReactNode }) {
  const api = useApi()
  const navigation = useNavigation()
  const schools = useSchools()
  const { groups, scheduled } = yearEnd
  const [fates, setFates] = useState(() => firstFates(yearEnd))
  const [keepTeachers, setKeepTeachers] = useState(scheduled?.keepTeachers ?? true)
  const [editing, setEditing] = useState<EndingGroup>()
  const plan = { groups: groups.flatMap(({ id }) => fates[id] ?? []), keepTeachers }

  const preview = useMutation({ mutationFn: () => endYear(api, term.id, plan, true) })
  const ending = useRosterChange(
    () => endYear(api, term.id, plan, false),
    ({ state }) => {
      toast(state === 'done' ? t('The year is ended.') : t('The year’s end is scheduled.'))
      preview.reset()
      navigation.goBack()
    },
  )
  const callingOff = useRosterChange(() => callOffYearEnd(api, term.id))

  const levels = [...new Set(groups.map(({ gradeLevel }) => gradeLevel))].filter(Boolean)
  const ofLevel = (level: string) => groups.filter(({ gradeLevel }) => gradeLevel === level)
  const leaving = levels.filter((level) =>
    ofLevel(level).every(({ id }) => fates[id]?.action === 'leave'),
  )
  function setLeaving(chosen: string[]) {
    const changed = levels.filter((level) => chosen.includes(level) !== leaving.includes(level))
    const next = { ...fates }
    for (const group of changed.flatMap(ofLevel)) {
      const leaves = chosen.includes(group.gradeLevel)
      next[group.id] = leaves ? { groupId: group.id, action: 'leave' } : proposeFate(group)
    }
    setFates(next)
  }

  const controls = (
    <>
      {levels.length > 0 && (
        <Chips
          label={t('Grade levels that leave school')}
          options={levels.sort(compareText).map((value) => ({ value, label: value }))}
          values={leaving}
          onChange={setLeaving}
        />
      )}
      <CheckRow
        label={t('Teachers go up with their groups')}
        checked={keepTeachers}
        onChange={setKeepTeachers}
      />
      <Refusal error={preview.error ?? callingOff.error} />
      <Button
        label={t('Preview')}
        disabled={plan.groups.length === 0}
        busy={preview.isPending}
        onPress={() => preview.mutate()}
      />
    </>
  )
  return (
    <>
      <LongRowList
        items={groups}
        keyOf={({ id }) => id}
        header={
          <>
            {above}
            {scheduled && (
              <Banner
                message={t('This plan takes effect on the day after {day}.', {
                  day: dayOfTerm(term.to),
                })}
                action={{ label: t('Call off'), onPress: () => callingOff.mutate() }}
              />
            )}
            {groups.length > 0 ? (
              controls
            ) : (
              <EmptyNote
                icon="people-outline"
                title={t('No groups are left to move')}
                detail={t('Those that had students in this term are all archived.')}
              />
            )}
          </>
        }
        renderRow={(group) => (
          <Row
            icon="people-outline"
            tone={fates[group.id]?.action === 'leave' ? 'waiting' : 'accent'}
            title={joinFacts(group.name, !schools.onlyId && schools.nameOf(group.schoolId))}
            detail={describeFate(group, fates[group.id])}
            onPress={() => setEditing(group)}
          />
        )}
      />
      {editing && (
        <FateSheet
          group={editing}
          fate={fates[editing.id]}
          onChange={(fate) => setFates({ ...fates, [editing.id]: fate })}
          onClose={() => setEditing(undefined)}
        />
      )}
      {preview.data && (
        <PreviewSheet term={term} outcome={preview.data} ending={ending} onClose={preview.reset} />
      )}
    </>
  )
}
