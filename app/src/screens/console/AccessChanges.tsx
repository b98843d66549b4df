import { counted, type AccessChange } from '@hybrid-school/core'
import { useState } from 'react'
import { Button, Card, Stack, Text } from '../../components/ui'
import { ROLE_NAMES } from '../auth/roles'

const NAMED_AT_FIRST = 10
const NAMED_PER_PRESS = 200

/** One heading for each thing that happens to the person. */
const headingsOf = ({ active, role, school }: AccessChange) =>
  [
    active === false && 'Deactivated, so they cannot sign in',
    active === true && 'Active again',
    role && `Role changed to ${ROLE_NAMES[role].toLowerCase()}`,
    school && `Moved to ${school}`,
  ].filter((heading) => typeof heading === 'string')

const describe = ({ displayName, email, leaves }: AccessChange) =>
  `${displayName} (${email})${leaves.length > 0 ? `, leaves ${leaves.join(', ')}` : ''}`

function People({ heading, people }: { heading: string; people: AccessChange[] }) {
  const [named, setNamed] = useState(NAMED_AT_FIRST)
  const more = Math.min(people.length - named, NAMED_PER_PRESS)
  return (
    <Stack gap="xs">
      <Text variant="strong">{`${heading}: ${counted(people.length, 'person', 'people')}`}</Text>
      <Text>{people.slice(0, named).map(describe).join('\n')}</Text>
      {more > 0 && (
        <Button variant="link" label={`Show ${more} more`} onPress={() => setNamed(named + more)} />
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
        <People key={heading} heading={heading} people={people} />
      ))}
    </Card>
  )
}
