import {
  formatPercent,
  joinFacts,
  phrase,
  t,
  type AuditAction,
  type AuditEntry,
  type AuditFacts,
  type Role,
} from '@hybrid-school/core'
import { dateWords } from '../../offline/timeWords'
import { roleName } from '../auth/roles'

type Names = Record<'actor' | 'person' | 'item' | 'group', string>

const SENTENCES: Record<AuditAction, (names: Names) => string> = {
  marked: ({ actor, person, item }) =>
    t('{actor} marked {person} on {item}.', { actor, person, item }),
  regraded: ({ actor, person, item }) =>
    t('{actor} fixed the key of {item}, so {person} was marked again.', { actor, person, item }),
  accepted: ({ actor, person, item }) =>
    t('{actor} accepted late work by {person} on {item}.', { actor, person, item }),
  declined: ({ actor, person, item }) =>
    t('{actor} declined late work by {person} on {item}.', { actor, person, item }),
  setAside: ({ actor, person, item }) =>
    t('{actor} set aside work by {person} on {item}.', { actor, person, item }),
  decisionUndone: ({ actor, person, item }) =>
    t('{actor} undid a decision on work by {person} on {item}.', { actor, person, item }),
  deadlineMoved: ({ actor, person, item }) =>
    t('{actor} moved a deadline, so work by {person} on {item} now counts.', {
      actor,
      person,
      item,
    }),
  reopened: ({ actor, person, item }) =>
    t('{actor} reopened {item} for {person}.', { actor, person, item }),
  resubmitted: ({ person, item }) => t('{person} handed in {item} again.', { person, item }),
  retakeAllowed: ({ actor, person, item }) =>
    t('{actor} let {person} retake {item}.', { actor, person, item }),
  attemptRemoved: ({ actor, person, item }) =>
    t('{actor} removed an attempt by {person} at {item}.', { actor, person, item }),
  progressRemoved: ({ actor, person, item }) =>
    t('{actor} removed the progress of {person} on {item}.', { actor, person, item }),
  paperMarked: ({ actor, person, item }) =>
    t('{actor} entered paper marks for {person} on {item}.', { actor, person, item }),
  excused: ({ actor, person, item }) =>
    t('{actor} excused {person} from {item}.', { actor, person, item }),
  excusalEnded: ({ actor, person, item }) =>
    t('{actor} no longer excuses {person} from {item}.', { actor, person, item }),
  keyChanged: ({ actor, item }) => t('{actor} changed a key in {item}.', { actor, item }),
  answersReleased: ({ actor, item }) =>
    t('{actor} released the answers of {item}.', { actor, item }),
  dueDateChanged: ({ actor, item }) =>
    t('{actor} changed the due date of {item}.', { actor, item }),
  timeLimitChanged: ({ actor, item }) =>
    t('{actor} changed the time limit of {item}.', { actor, item }),
  testClosed: ({ actor, item }) => t('{actor} closed {item}.', { actor, item }),
  testReopened: ({ actor, item }) => t('{actor} opened {item} again.', { actor, item }),
  extended: ({ actor, person, item }) =>
    t('{actor} changed the due date of {item} for {person}.', { actor, person, item }),
  extraTimeChanged: ({ actor, person, item }) =>
    t('{actor} changed the extra time of {person} on {item}.', { actor, person, item }),
  allowanceChanged: ({ actor, person }) =>
    t('{actor} changed the extra time of {person} on every timed test.', { actor, person }),
  personAdded: ({ actor, person }) => t('{actor} added {person}.', { actor, person }),
  roleChanged: ({ actor, person }) => t('{actor} changed the role of {person}.', { actor, person }),
  schoolChanged: ({ actor, person }) =>
    t('{actor} changed the school of {person}.', { actor, person }),
  deactivated: ({ actor, person }) => t('{actor} deactivated {person}.', { actor, person }),
  reactivated: ({ actor, person }) => t('{actor} reactivated {person}.', { actor, person }),
  personDeleted: ({ actor }) => t('{actor} deleted a person who had no work.', { actor }),
  personErased: ({ actor }) => t('{actor} erased a person.', { actor }),
  handedOver: ({ actor, item }) => t('{actor} handed over {item}.', { actor, item }),
  enrolled: ({ actor, person, group }) =>
    t('{actor} enrolled {person} in {group}.', { actor, person, group }),
  unenrolled: ({ actor, person, group }) =>
    t('{actor} took {person} out of {group}.', { actor, person, group }),
  rosterImported: ({ actor }) => t('{actor} imported a roster.', { actor }),
  yearEnded: ({ actor }) => t('{actor} ended the year.', { actor }),
}

const NONE = phrase(/* translators: no mark, date or limit, in "From … to …" */ 'none')

const nameIn = ({ names }: AuditEntry, id: string | null) => names[id ?? ''] ?? t('(deleted)')

export const sentenceOf = (entry: AuditEntry) =>
  SENTENCES[entry.action]({
    actor: entry.actorId ? nameIn(entry, entry.actorId) : t('The server'),
    person: nameIn(entry, entry.userId),
    item: t('“{title}”', { title: nameIn(entry, entry.itemId) }),
    group: nameIn(entry, entry.groupId),
  })

export const timeOf = (at: string) => dateWords(at, 'dayOfYearAndTime')

/** The value that an entry changed. Undefined where its sentence says all. */
function valueOf(entry: AuditEntry, facts: AuditFacts) {
  const { totalPercent, keyInWords, dueAt, extraTimePercent, role, schoolId, ownerId } = facts
  const minutes = facts.timeLimitMin ?? facts.extraTimeMin
  const percent = totalPercent ?? extraTimePercent
  const id = ownerId ?? schoolId
  if (percent !== undefined) return formatPercent(percent)
  if (minutes) return t('{minutes, plural, one {# minute} other {# minutes}}', { minutes })
  if (keyInWords?.length) return t('“{title}”', { title: keyInWords.join('; ') })
  if (dueAt) return timeOf(dueAt)
  if (role) return roleName(role as Role)
  return id ? nameIn(entry, id) : undefined
}

const NOT_COMPARED: AuditAction[] = ['enrolled', 'unenrolled', 'personAdded', 'retakeAllowed']
const MOST_SCORES_SHOWN = 5

type Value = string | number | null | undefined

const questionChange = (number: number, from: Value, to: Value) =>
  t('Question {number}: from {from} to {to}', { number, from: from ?? NONE, to: to ?? NONE })

function scoreChanges({ action, before, after }: AuditEntry) {
  if (!['marked', 'paperMarked', 'regraded'].includes(action)) return []
  const changes = (after.scorePerQuestion ?? []).flatMap((to, place) => {
    const from = before.scorePerQuestion?.[place] ?? null
    return from === to ? [] : questionChange(place + 1, from, to)
  })
  if (changes.length <= MOST_SCORES_SHOWN) return changes
  return [t('{count, plural, one {# score} other {# scores}} changed', { count: changes.length })]
}

/** How it stood before and after, or '' if there is nothing to add. */
export function changeOf(entry: AuditEntry) {
  const { action, before, after } = entry
  const [from, to] = [valueOf(entry, before), valueOf(entry, after)]
  if (NOT_COMPARED.includes(action) || (!from && !to)) return joinFacts(to, ...scoreChanges(entry))
  const { questionNumber: number } = after
  if (number && from === to) {
    return t('Question {number}: the same answers, marked another way', { number })
  }
  if (number) return questionChange(number, from, to)
  const change = t('From {from} to {to}', { from: from ?? NONE, to: to ?? NONE })
  return joinFacts(change, ...scoreChanges(entry))
}
