import { randomUUID } from 'node:crypto'
import {
  chunks,
  compareText,
  missingHandle,
  phrase,
  usernameKey,
  type AccessChange,
  type Group,
  type Role,
  type RosterImport,
  type RosterImportQuery,
  type User,
} from '@hybrid-school/core'
import { tidyCell } from '../../../platform/csv/read'
import type { NewRow, Scope } from '../../../platform/db/scope'
import { newGroupRow } from '../groups'
import { newSchoolRow } from '../schools'
import { ADDRESS_TAKEN, leavesGroup, memberRole, newUserRow } from '../users'
import { problemAt, type Entry, type RowProblem } from './entries'
import { disagreement, People, type Fields, type Person, type Refusal } from './people'
import type { SheetRow } from './sheet'
import { addTo, keyOf, type Snapshot } from './snapshot'
import { Steps } from './steps'
import { findUnlisted } from './unlisted'

const LEAVERS_AT_ONCE = 40

const groupKey = (schoolId: string | null, name: string) => `${schoolId} ${keyOf(name)}`

/** What is stored stays, unless what the row gives really differs. */
const keepSpelling = (
  stored: string | null | undefined,
  given: string | undefined,
  key: (text: string) => string,
) => (given === undefined || (stored && key(stored) === key(given)) ? stored : given)

type Named = Pick<Group, 'name'>

/** Works out what an import would write, row by row, without writing it. A bad row leaves no trace. */
export class ImportPlan {
  readonly steps = new Steps()
  readonly problems: RowProblem[] = []
  readonly newAdmins: string[] = []
  readonly accessChanges: AccessChange[] = []
  readonly unlisted: RosterImport['unlisted'] = []
  readonly unmatchedGroups: string[] = []
  readonly counts = { created: 0, updated: 0, unchanged: 0 }

  private readonly people = new People()
  private newIds: string[] = []
  private readonly schoolIds = new Map<string, string[]>()
  private readonly schoolNames: Map<string | null, string>
  private readonly groupIds = new Map<string, string[]>()
  /** The new groups that no student has given a grade level. */
  private readonly ungraded = new Map<string, NewRow<'groups'>>()

  constructor(
    private readonly scope: Scope,
    private readonly snapshot: Snapshot,
    private readonly defaults: RosterImportQuery,
    /** Those of the file's addresses that have an account in any network. */
    private readonly taken: Set<string>,
  ) {
    for (const before of snapshot.users) {
      const groupIds = new Set(snapshot.groupsOfUser.get(before.id)?.map(({ id }) => id))
      this.people.file({ ...before, before, groupIds, listedIn: new Set() })
    }
    this.schoolNames = new Map(snapshot.schools.map(({ id, name }) => [id, name]))
    for (const { id, name } of snapshot.schools) addTo(this.schoolIds, keyOf(name), id)
    for (const { id, name, schoolId } of snapshot.groups)
      addTo(this.groupIds, groupKey(schoolId, name), id)
  }

  /** `unread` are the rows that gave no entry. */
  take(entries: Entry[], unread: SheetRow[]) {
    // Handed out in order, so that each short write adds to few pages of the indexes by id.
    this.newIds = entries
      .map(() => randomUUID())
      .sort()
      .reverse()
    const leftOut = [...unread]
    for (const entry of entries) {
      const refusal = this.place(entry)
      if (!refusal) continue
      this.problems.push(problemAt(entry.row, ...refusal))
      leftOut.push(entry.row)
    }
    this.matchGroups(leftOut)
    for (const { outcome } of this.people.all) if (outcome) this.counts[outcome]++
    return this
  }

  /** The person as the row would leave them, but for their school. */
  private fieldsFor(entry: Entry, known?: Person): Omit<Fields, 'schoolId'> | Refusal {
    const { row } = entry
    if (entry.email && entry.email !== known?.email && this.taken.has(entry.email))
      return [row.addressField, ADDRESS_TAKEN]
    // What was chosen for the whole file fills in for new people only: it never moves or promotes anyone.
    const role = entry.role ?? known?.role ?? this.defaults.role
    if (!role)
      return ['role', phrase('No role is given. Fill it in, or choose one for the whole file.')]
    const email = entry.email ?? known?.email ?? null
    const number = keepSpelling(known?.username, entry.username, usernameKey) ?? null
    const username = role === 'student' ? number : null
    const missing = missingHandle({ role, email, username })
    if (missing) return [row.handleField, missing]
    const displayName = keepSpelling(known?.displayName, entry.displayName, tidyCell)
    if (!displayName) return ['name', phrase('No name is given.')]
    const active = entry.active ?? known?.active ?? true
    if (known?.id === this.scope.user.id && (role !== 'admin' || !active)) {
      return [active ? 'role' : 'active', phrase('An import cannot take away your own access.')]
    }
    return { email, username, displayName, role, active }
  }

  private place(entry: Entry): Refusal | undefined {
    const known = this.people.find(entry, this.schoolsFor(entry))
    const said = this.fieldsFor(entry, known)
    if (Array.isArray(said)) return said

    const schoolIds = this.schoolsFor(entry, known)
    if (schoolIds.length > 1)
      return ['school', phrase('Several schools have this name. Rename one of them first.')]
    if (entry.schoolId && !entry.school && schoolIds.length === 0)
      return [
        'schoolId',
        phrase('No school has this id. Give its name in a column headed "School".'),
      ]
    const newSchool =
      entry.school && schoolIds.length === 0 ? newSchoolRow(entry.school) : undefined
    const schoolId = newSchool?.id ?? schoolIds[0] ?? null
    const fields = { ...said, schoolId }
    const refusal = known?.firstRow
      ? disagreement(known, fields, entry)
      : this.people.clash(known, fields, entry)
    if (refusal) return refusal

    const before = known?.before
    const groups = (before && this.snapshot.groupsOfUser.get(before.id)) ?? []
    const left = before ? groups.filter((group) => leavesGroup(before, fields, group)) : []
    const kept = groups.filter((group) => !left.includes(group))
    const { staying, toJoin } = this.groupsNamed(entry, schoolId, kept)
    if (!schoolId && (fields.role !== 'admin' || toJoin.length > 0)) {
      return ['school', phrase('No school is given. Fill it in, or choose one for the whole file.')]
    }
    const twin = toJoin.find((name) => this.groupIds.get(groupKey(schoolId, name))?.[1])
    if (twin)
      return [
        'groups',
        phrase('This school has several groups named {name}. Rename one of them first.', {
          name: twin,
        }),
      ]

    if (newSchool) {
      this.steps.add('schools', newSchool)
      this.schoolNames.set(newSchool.id, newSchool.name)
      addTo(this.schoolIds, keyOf(newSchool.name), newSchool.id)
    }
    const person = known?.firstRow ? known : this.store(known, fields, left)
    const joining = toJoin.map((name) => this.groupFor(schoolId!, name))
    this.enrol(person, [...staying, ...joining], entry)
  }

  private enrol(person: Person, groupIds: string[], { row, gradeLevel }: Entry) {
    const { id: userId, role, firstRow } = person
    person.firstRow ??= row.number
    if (firstRow && groupIds.every((id) => person.listedIn.has(id))) {
      const advice = phrase('Row {firstRow} has this person too, and this row adds no group.', {
        firstRow,
      })
      this.problems.push(problemAt(row, row.handleField, advice))
    }
    for (const groupId of groupIds) {
      person.listedIn.add(groupId)
      if (person.groupIds.has(groupId)) continue
      person.groupIds.add(groupId)
      if (person.before) person.outcome = 'updated'
      this.grade(groupId, role, gradeLevel)
      this.steps.add('members', { groupId, userId, role: memberRole(role) })
    }
  }

  private matchGroups(leftOut: SheetRow[]) {
    for (const { group, members, inDoubt } of findUnlisted(
      this.people.all,
      this.snapshot,
      leftOut,
    )) {
      if (inDoubt) {
        this.unmatchedGroups.push(group.name)
        continue
      }
      const names = members.map(({ displayName }) => displayName)
      this.unlisted.push({
        group: group.name,
        school: this.schoolNames.get(group.schoolId)!,
        names,
      })
      if (!this.defaults.matchGroups) continue
      for (const member of members) member.outcome = 'updated'
      for (const some of chunks(members, LEAVERS_AT_ONCE))
        this.steps.add('leavers', { groupId: group.id, userIds: some.map(({ id }) => id) })
    }
  }

  /** The schools that the row could mean. The one that the person is in settles a tie. */
  private schoolsFor({ school, schoolId }: Entry, known?: Person) {
    if (schoolId && !school) return this.schoolNames.has(schoolId) ? [schoolId] : []
    const current = known ? known.schoolId : this.defaults.schoolId
    if (!school) return current ? [current] : []
    const named = this.schoolIds.get(keyOf(school)) ?? []
    return current && named.includes(current) ? [current] : named
  }

  /** The row's groups, once each: the ids of those that the person is in already, and the others' names. */
  private groupsNamed({ groups }: Entry, schoolId: string | null, kept: Snapshot['groups']) {
    const names = groups.flatMap(({ whole, names }) =>
      names.length > 1 && this.groupIds.has(groupKey(schoolId, whole)) ? [whole] : names,
    )
    const wanted = new Map(names.map((name) => [keyOf(name), name]))
    const staying = kept.filter(({ name }) => wanted.has(keyOf(name)))
    for (const { name } of staying) wanted.delete(keyOf(name))
    return { staying: staying.map(({ id }) => id), toJoin: [...wanted.values()] }
  }

  private groupFor(schoolId: string, name: string) {
    const key = groupKey(schoolId, name)
    const known = this.groupIds.get(key)?.[0]
    if (known) return known
    const group = newGroupRow({ schoolId, name })
    this.steps.add('groups', group)
    this.ungraded.set(group.id, group)
    addTo(this.groupIds, key, group.id)
    return group.id
  }

  /** A new group takes its first student's grade level. A teacher's, who may teach several, only fills a gap. */
  private grade(groupId: string, role: Role, gradeLevel: string) {
    const group = this.ungraded.get(groupId)
    if (!group || !gradeLevel) return
    group.gradeLevel = gradeLevel
    if (role === 'student') this.ungraded.delete(groupId)
  }

  private noteAccessChange(before: User, after: Fields, left: Named[]) {
    const ifChanged = <Key extends keyof Fields>(key: Key) =>
      after[key] === before[key] ? undefined : after[key]
    const [active, role, schoolId] = [ifChanged('active'), ifChanged('role'), ifChanged('schoolId')]
    if (active === undefined && !role && !schoolId) return
    const { email, username, displayName } = after
    const school = schoolId ? this.schoolNames.get(schoolId) : undefined
    const leaves = left.map(({ name }) => name).sort(compareText)
    this.accessChanges.push({ email, username, displayName, active, role, school, leaves })
  }

  /** Plans what a person's first row says of them. */
  private store(known: Person | undefined, fields: Fields, left: Snapshot['groups']) {
    if (fields.role === 'admin' && known?.role !== 'admin') this.newAdmins.push(fields.email!)
    const person: Person = known
      ? Object.assign(known, fields)
      : { ...fields, id: this.newIds.pop()!, groupIds: new Set(), listedIn: new Set() }
    this.people.file(person)
    const { before } = person
    if (!before) {
      this.steps.add('users', newUserRow(fields, this.scope.now(), person.id))
      person.outcome = 'created'
      return person
    }
    this.noteAccessChange(before, fields, left)
    for (const { id } of left) person.groupIds.delete(id)
    const changed = Object.entries(fields).some(
      ([field, value]) => before[field as keyof User] !== value,
    )
    if (changed) this.steps.add('changes', { before, after: { ...before, ...fields } })
    person.outcome = changed ? 'updated' : 'unchanged'
    return person
  }
}
