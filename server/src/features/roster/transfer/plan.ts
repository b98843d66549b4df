import {
  compareText,
  fold,
  phrase,
  type AccessChange,
  type Group,
  type Phrase,
  type Role,
  type RosterImportQuery,
  type User,
} from '@hybrid-school/core'
import { tidyCell } from '../../../platform/csv/read'
import type { NewRow, Scope } from '../../../platform/db/scope'
import { newGroupRow } from '../groups'
import { newSchoolRow } from '../schools'
import { ADDRESS_TAKEN, leavesGroup, memberRole, newUserRow } from '../users'
import { problemAt, type Entry, type RowProblem } from './entries'
import { addTo, type Snapshot } from './snapshot'
import { Steps } from './steps'
import type { Field } from './vocabulary'

const keyOf = (name: string) => tidyCell(fold(name))
const groupKey = (schoolId: string | null, name: string) => `${schoolId} ${keyOf(name)}`

type Fields = Omit<User, 'id' | 'authId' | 'networkId'>
type Named = Pick<Group, 'name'>
type Refusal = [field: Field, message: Phrase]

/** Works out what an import would write, row by row, without writing it. A bad row leaves no trace. */
export class ImportPlan {
  readonly steps = new Steps()
  readonly problems: RowProblem[] = []
  readonly newAdmins: string[] = []
  readonly accessChanges: AccessChange[] = []
  readonly counts = { created: 0, updated: 0, unchanged: 0 }

  private readonly usersByEmail: Map<string, User>
  private readonly schoolIds = new Map<string, string[]>()
  private readonly schoolNames: Map<string | null, string>
  private readonly groupIds = new Map<string, string[]>()
  /** The new groups that no student has given a grade level. */
  private readonly ungraded = new Map<string, NewRow<'groups'>>()
  private readonly firstRows = new Map<string, number>()

  constructor(
    private readonly scope: Scope,
    private readonly snapshot: Snapshot,
    private readonly defaults: RosterImportQuery,
    /** Those of the file's addresses that have an account in any network. */
    private readonly taken: Set<string>,
  ) {
    this.usersByEmail = new Map(snapshot.users.map((user) => [user.email, user]))
    this.schoolNames = new Map(snapshot.schools.map(({ id, name }) => [id, name]))
    for (const { id, name } of snapshot.schools) addTo(this.schoolIds, keyOf(name), id)
    for (const { id, name, schoolId } of snapshot.groups)
      addTo(this.groupIds, groupKey(schoolId, name), id)
  }

  add(entry: Entry) {
    const refusal = this.place(entry)
    if (refusal) this.problems.push(problemAt(entry.row, ...refusal))
    else this.firstRows.set(entry.email, entry.row.number)
  }

  private place(entry: Entry): Refusal | undefined {
    const { email } = entry
    const firstRow = this.firstRows.get(email)
    if (firstRow) {
      return [
        'email',
        phrase(
          "Row {firstRow} has this address too, so this row was left out. List all of a person's groups in one cell.",
          { firstRow },
        ),
      ]
    }
    const before = this.usersByEmail.get(email)
    if (!before && this.taken.has(email)) return ['email', ADDRESS_TAKEN]

    // What was chosen for the whole file fills in for new people only: it never moves or promotes anyone.
    const role = entry.role ?? before?.role ?? this.defaults.role
    if (!role)
      return ['role', phrase('No role is given. Fill it in, or choose one for the whole file.')]
    const sameName =
      before && (entry.displayName ?? tidyCell(before.displayName)) === tidyCell(before.displayName)
    const displayName = sameName ? before.displayName : entry.displayName
    if (!displayName) return ['name', phrase('No name is given.')]
    const active = entry.active ?? before?.active ?? true
    if (before?.id === this.scope.user.id && (role !== 'admin' || !active)) {
      return [active ? 'role' : 'active', phrase('An import cannot take away your own access.')]
    }

    const schoolIds = this.schoolsFor(entry, before)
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
    const fields = { email, displayName, role, schoolId, active }
    const groups = (before && this.snapshot.groupsOfUser.get(before.id)) ?? []
    const left = before ? groups.filter((group) => leavesGroup(before, fields, group)) : []
    const kept = groups.filter((group) => !left.includes(group))
    const toJoin = this.groupsToJoin(entry, schoolId, kept)
    if (!schoolId && (role !== 'admin' || toJoin.length > 0)) {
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
    if (role === 'admin' && before?.role !== 'admin') this.newAdmins.push(email)
    if (before) this.noteAccessChange(before, fields, left)
    const userId = this.storeUser(before, fields, toJoin.length > 0)
    for (const name of toJoin) {
      if (!schoolId) break
      const groupId = this.groupFor(schoolId, name)
      this.grade(groupId, role, entry.gradeLevel)
      this.steps.add('members', { groupId, userId, role: memberRole(role) })
    }
  }

  /** The schools that the row could mean. The one that the person is in settles a tie. */
  private schoolsFor({ school, schoolId }: Entry, before?: User) {
    if (schoolId && !school) return this.schoolNames.has(schoolId) ? [schoolId] : []
    const current = before ? before.schoolId : this.defaults.schoolId
    if (!school) return current ? [current] : []
    const named = this.schoolIds.get(keyOf(school)) ?? []
    return current && named.includes(current) ? [current] : named
  }

  /** The row's groups, once each, less those that the person is in already and stays in. */
  private groupsToJoin({ groups }: Entry, schoolId: string | null, kept: Named[]) {
    const names = groups.flatMap(({ whole, names }) =>
      names.length > 1 && this.groupIds.has(groupKey(schoolId, whole)) ? [whole] : names,
    )
    const wanted = new Map(names.map((name) => [keyOf(name), name]))
    for (const { name } of kept) wanted.delete(keyOf(name))
    return [...wanted.values()]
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
    const { email, displayName } = after
    const school = schoolId ? this.schoolNames.get(schoolId) : undefined
    const leaves = left.map(({ name }) => name).sort(compareText)
    this.accessChanges.push({ email, displayName, active, role, school, leaves })
  }

  private storeUser(before: User | undefined, fields: Fields, joins: boolean) {
    if (!before) {
      const row = newUserRow(fields, this.scope.now())
      this.steps.add('users', row)
      this.counts.created++
      return row.id
    }
    const changed = Object.entries(fields).some(
      ([field, value]) => before[field as keyof User] !== value,
    )
    if (changed) this.steps.add('changes', { before, after: { ...before, ...fields } })
    this.counts[changed || joins ? 'updated' : 'unchanged']++
    return before.id
  }
}
