import { handleOf, t, type AccessChange } from '@hybrid-school/core'
import { useState } from 'react'
import { Button, Card, Stack, Text } from '../../components/ui'

const NAMED_AT_FIRST = 10
const NAMED_PER_PRESS = 200

/** One heading for each thing that happens to the person. */
const headingsOf = ({ active, role, school }: AccessChange) =>
  [
    active === false && t('Deactivated, so they cannot sign in'),
    active === true && t('Active again'),
    role &&
      t(
        '{role, select, student {Role changed to student} teacher {Role changed to teacher} other {Role changed to administrator}}',
        { role },
      ),
    school && t('Moved to {school}', { school }),
  ].filter((heading) => typeof heading === 'string')

function describe(change: AccessChange) {
  const [name, handle] = [change.displayName, handleOf(change) ?? '']
  return change.leaves.length > 0
    ? t('{name} ({email}), leaves {groups}', {
        name,
        email: handle,
        groups: change.leaves.join(', '),
      })
    : `${name} (${handle})`
}

export function People({ heading, people }: { heading: string; people: string[] }) {
  const [named, setNamed] = useState(NAMED_AT_FIRST)
  const more = Math.min(people.length - named, NAMED_PER_PRESS)
  return (
    <Stack gap="xs">
      <Text variant="strong">
        {t('{heading}: {count, plural, one {{count} person} other {{count} people}}', {
          heading,
          count: people.length,
        })}
      </Text>
      <Text>{people.slice(0, named).join('\n')}</Text>
      {more > 0 && (
        <Button
          variant="link"
          label={t('Show {more} more', { more })}
          onPress={() => setNamed(named + more)}
        />
      )}
    </Stack>
  )
}

/** Names everyone whom a file deactivates, lets back in, gives another role or moves. */
export function AccessChanges({ changes }: { changes: AccessChange[] }) {
  const byHeading = new Map<string, AccessChange[]>()
  for (const change of changes) {
    for (const heading of headingsOf(change)) {
      if (!byHeading.get(heading)?.push(change)) byHeading.set(heading, [change])
    }
  }
  if (byHeading.size === 0) return null
  return (
    <Card>
      {[...byHeading].map(([heading, people]) => (
        <People key={heading} heading={heading} people={people.map(describe)} />
      ))}
    </Card>
  )
}
