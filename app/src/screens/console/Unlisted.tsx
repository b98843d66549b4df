import { joinFacts, t, type RosterImport } from '@hybrid-school/core'
import { Card, CheckRow, Text } from '../../components/ui'
import { People } from './AccessChanges'
import { nameSome } from './words'

interface UnlistedProps {
  report: RosterImport
  matching: boolean
  /** None once the import has begun. */
  onChange?: (matching: boolean) => void
}

/** Who is in the file's groups but not in the file, and the choice to take them out. */
export function Unlisted({
  report: { unlisted, unmatchedGroups },
  matching,
  onChange,
}: UnlistedProps) {
  if (unlisted.length === 0 && unmatchedGroups.length === 0) return null
  const people = unlisted.flatMap(({ group, school, names }) =>
    names.map((name) => joinFacts(name, group, school)),
  )
  return (
    <Card>
      <CheckRow
        label={t('Make groups match the file')}
        detail={t(
          'Takes out of a group anyone whom the file does not list in it. Their results are kept.',
        )}
        checked={matching}
        disabled={!onChange}
        onChange={(checked) => onChange?.(checked)}
      />
      {people.length > 0 && (
        <People
          heading={matching ? t('Taken out of a group') : t('Not listed, but staying')}
          people={people}
        />
      )}
      {unmatchedGroups.length > 0 && (
        <Text color="muted">
          {t('Nobody is taken out of {groups} until the rows that were left out are fixed.', {
            groups: nameSome(unmatchedGroups),
          })}
        </Text>
      )}
    </Card>
  )
}
