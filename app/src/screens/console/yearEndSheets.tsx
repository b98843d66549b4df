import {
  GroupFate,
  joinFacts,
  proposeFate,
  t,
  type EndingGroup,
  type Term,
  type YearEndOutcome,
} from '@hybrid-school/core'
import { useState } from 'react'
import { Banner, Button, CheckRow, Row, RowList, Sheet, Text } from '../../components/ui'
import { BoundText } from './forms'
import { Refusal } from './parts'
import { dayOfTerm } from './words'

type Action = GroupFate['action'] | 'stay'

const actionNames = (): Record<Action, string> => ({
  up: t('Goes up'),
  leave: t('Its students leave school'),
  archive: t('Is archived, and its students stay'),
  stay: t('Stays as it is'),
})

export const describeFate = ({ students }: EndingGroup, fate?: GroupFate) =>
  joinFacts(
    fate?.action === 'up'
      ? t('Goes up to {group}', { group: fate.name })
      : actionNames()[fate?.action ?? 'stay'],
    t('{count, plural, one {{count} student} other {{count} students}}', { count: students }),
  )

interface FateSheetProps {
  group: EndingGroup
  fate?: GroupFate
  onChange: (fate?: GroupFate) => void
  onClose: () => void
}

export function FateSheet({ group, fate, onChange, onClose }: FateSheetProps) {
  const offered = fate?.action === 'up' ? fate : proposeFate(group)
  const first = offered?.action === 'up' ? offered : group
  const [action, setAction] = useState<Action>(fate?.action ?? 'stay')
  const [name, setName] = useState(first.name)
  const [gradeLevel, setGradeLevel] = useState(first.gradeLevel)
  const parsed = GroupFate.safeParse({ groupId: group.id, action, name, gradeLevel })
  const errorOf = (field: string) =>
    parsed.error?.issues.find(({ path }) => path[0] === field)?.message
  function done() {
    if (action !== 'stay' && !parsed.success) return
    onChange(parsed.data)
    onClose()
  }
  return (
    <Sheet
      title={group.name}
      onClose={onClose}
      footer={<Button grow label={t('Done')} onPress={done} />}
    >
      <RowList>
        {Object.entries(actionNames()).map(([value, label]) => (
          <CheckRow
            key={value}
            kind="radio"
            label={label}
            checked={value === action}
            onChange={() => setAction(value as Action)}
          />
        ))}
      </RowList>
      {action === 'up' && (
        <>
          <BoundText
            label={t('Next year’s name')}
            value={name}
            error={errorOf('name')}
            onChange={setName}
          />
          <BoundText
            label={t('Next year’s grade level')}
            value={gradeLevel}
            error={errorOf('gradeLevel')}
            onChange={setGradeLevel}
          />
        </>
      )}
    </Sheet>
  )
}

interface PreviewSheetProps {
  term: Term
  outcome: YearEndOutcome
  ending: { mutate: () => void; isPending: boolean; error: Error | null }
  onClose: () => void
}

export function PreviewSheet({ term, outcome, ending, onClose }: PreviewSheetProps) {
  const { goingUp, archived, leavers, leaverNames, openTests } = outcome
  const atOnce = term.state === 'finished'
  const [names, more] = [leaverNames.join(', '), leavers - leaverNames.length]
  return (
    <Sheet
      title={t('What will change')}
      onClose={onClose}
      footer={
        <Button
          grow
          label={atOnce ? t('End the year now') : t('Schedule the year’s end')}
          busy={ending.isPending}
          onPress={() => ending.mutate()}
        />
      }
    >
      <Refusal error={ending.error} />
      <RowList>
        <Row
          icon="arrow-up-outline"
          title={t('{count, plural, one {# group goes up} other {# groups go up}}', {
            count: goingUp,
          })}
          detail={t('Each starts clean. Last year’s group is archived, with its results.')}
        />
        {archived > 0 && (
          <Row
            icon="archive-outline"
            title={t('{count, plural, one {# group ends} other {# groups end}}', {
              count: archived,
            })}
            detail={t('Results are kept. Live classes still to come are cancelled.')}
          />
        )}
        <Row
          icon="exit-outline"
          tone={leavers > 0 ? 'waiting' : 'neutral'}
          title={t(
            '{count, plural, =0 {Nobody is deactivated} one {# student is deactivated} other {# students are deactivated}}',
            { count: leavers },
          )}
          detail={more > 0 ? t('{names} and {more} more', { names, more }) : names}
        />
      </RowList>
      {openTests > 0 && (
        <Banner
          message={t(
            '{count, plural, one {# test is still open to these groups. It leaves their To do lists.} other {# tests are still open to these groups. They leave their To do lists.}}',
            { count: openTests },
          )}
        />
      )}
      <Text color="muted">
        {atOnce
          ? t('This takes effect at once, and cannot be undone.')
          : t('This takes effect on the day after {day}. Until then you can call it off.', {
              day: dayOfTerm(term.to),
            })}
      </Text>
    </Sheet>
  )
}
