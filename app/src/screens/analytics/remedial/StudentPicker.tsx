import { describeEvidence, t } from '@hybrid-school/core'
import { CheckRow } from '../../../components/ui'
import { Remark, Score, Section, ShortList } from '../parts'
import { studentLines } from '../words'
import type { Candidate } from './useCandidates'

const MOST_AT_FIRST = 40

interface StudentPickerProps {
  candidates: Candidate[]
  selected: ReadonlySet<string>
  onChange: (selected: ReadonlySet<string>) => void
}

export function StudentPicker({ candidates, selected, onChange }: StudentPickerProps) {
  const flagged = candidates.filter(({ inNeed }) => inNeed).length
  const everyone = new Set(candidates.map(({ studentId }) => studentId))

  function toggle(studentId: string) {
    const next = new Set(selected)
    if (!next.delete(studentId)) next.add(studentId)
    onChange(next)
  }

  const action =
    selected.size > 0
      ? { label: t('Select none'), onPress: () => onChange(new Set()) }
      : { label: t('Select all'), onPress: () => onChange(everyone) }
  return (
    <Section title={t('Who gets it')} action={candidates.length > 1 ? action : undefined}>
      {candidates.length === 0 && (
        <Remark>{t('None of your students here is in difficulty on this topic.')}</Remark>
      )}
      <ShortList
        items={candidates}
        moreLabel={t('Show more students')}
        first={Math.min(MOST_AT_FIRST, flagged + 3)}
      >
        {({ studentId, displayName, difficulty, detail }) => (
          <CheckRow
            key={studentId}
            label={displayName}
            detail={difficulty ? studentLines(difficulty, describeEvidence(difficulty)) : detail}
            trailing={
              difficulty && (
                <Score percent={difficulty.averagePercent} threshold={difficulty.threshold} />
              )
            }
            checked={selected.has(studentId)}
            onChange={() => toggle(studentId)}
          />
        )}
      </ShortList>
    </Section>
  )
}
