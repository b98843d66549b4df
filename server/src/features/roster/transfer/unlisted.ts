import { compareText } from '@hybrid-school/core'
import { memberRole } from '../users'
import type { Person } from './people'
import type { SheetRow } from './sheet'
import { addTo, keyOf, type Snapshot } from './snapshot'

/** A bad row's cells may be in the wrong columns, so any of them may name a group. */
const namesIn = ({ cells }: SheetRow) =>
  cells.flatMap((cell) => [cell, ...cell.replaceAll('"', '').split(/[;,|\r\n]/)]).map(keyOf)

/**
 * For each of the file's groups, the members whom it does not list there. A group's teachers count
 * only if the file lists a teacher for it, and its students likewise. A group is `inDoubt` if a row
 * that was left out names it, since that row may have been theirs.
 */
export function findUnlisted(people: Set<Person>, { groups }: Snapshot, leftOut: SheetRow[]) {
  const side = (groupId: string, { role }: Person) => `${groupId} ${memberRole(role)}`
  const listed = new Set<string>()
  for (const person of people) for (const id of person.listedIn) listed.add(side(id, person))

  const unlisted = new Map<string, Person[]>()
  for (const person of people) {
    for (const id of person.groupIds) {
      if (listed.has(side(id, person)) && !person.listedIn.has(id)) addTo(unlisted, id, person)
    }
  }
  if (unlisted.size === 0) return []
  const doubted = new Set(leftOut.flatMap(namesIn))
  return groups
    .filter(({ id }) => unlisted.has(id))
    .sort((a, b) => compareText(a.name, b.name))
    .map((group) => ({
      group,
      members: unlisted.get(group.id)!,
      inDoubt: doubted.has(keyOf(group.name)),
    }))
}
