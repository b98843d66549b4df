import { joinFacts, t, type ImportProblem } from '@hybrid-school/core'
import { useState } from 'react'
import { Button, Row, RowList, SectionTitle } from '../../components/ui'

const ROWS_AT_ONCE = 8
const PLACES_NAMED = 12

/** A bank often has the same difference in every question, so each is said once, with its places. */
function grouped(problems: ImportProblem[]) {
  const groups = new Map<string, ImportProblem & { positions: number[] }>()
  for (const problem of problems) {
    const key = JSON.stringify([problem.file, problem.message])
    const group = groups.get(key) ?? { ...problem, positions: [] }
    if (problem.position > 0) group.positions.push(problem.position)
    groups.set(key, group)
  }
  return [...groups]
}

function placesInWords(positions: number[]) {
  if (positions.length === 0) return undefined
  const places = positions.slice(0, PLACES_NAMED).join(', ')
  const more = positions.length - PLACES_NAMED
  return more > 0
    ? t('Numbers {places} in the file, and {more} more', { places, more })
    : t('{count, plural, one {Number} other {Numbers}} {places} in the file', {
        count: positions.length,
        places,
      })
}

function ProblemList({ title, problems }: { title: string; problems: ImportProblem[] }) {
  const [shown, setShown] = useState(ROWS_AT_ONCE)
  const groups = grouped(problems)
  if (groups.length === 0) return null
  return (
    <>
      <SectionTitle title={title} />
      <RowList>
        {groups.slice(0, shown).map(([key, { file, positions, message, skipped }]) => (
          <Row
            key={key}
            icon={skipped ? 'close-circle-outline' : 'information-circle-outline'}
            tone={skipped ? 'bad' : 'neutral'}
            title={joinFacts(file, placesInWords(positions)) || t('The whole file')}
            detail={message}
          />
        ))}
      </RowList>
      {groups.length > shown && (
        <Button variant="link" label={t('Show more')} onPress={() => setShown(shown * 4)} />
      )}
    </>
  )
}

export function Problems({ problems }: { problems: ImportProblem[] }) {
  return (
    <>
      <ProblemList title={t('Left out')} problems={problems.filter(({ skipped }) => skipped)} />
      <ProblemList
        title={t('Different here')}
        problems={problems.filter(({ skipped }) => !skipped)}
      />
    </>
  )
}
