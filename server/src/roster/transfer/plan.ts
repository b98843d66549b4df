import {
  fold,
  type Role,
  type RosterImportQuery,
  type RosterProblem,
  type User,
} from '@hybrid-school/core'
import { tidyCell } from '../../csv/read'
import type { NewRow, Scope } from '../../db/scope'
import { newGroupRow } from '../groups'
import { newSchoolRow } from '../schools'
import { ADDRESS_TAKEN, memberRole, newUserRow } from '../users'
import { problemAt, type Entry } from './entries'
import { addTo, type Snapshot } from './snapshot'
import type { Field } from './vocabulary'

const keyOf = (name: string) => fold(tidyCell(name))
const groupKey = (schoolId: string | null, name: string) => `${schoolId} ${keyOf(name)}`

type Refusal = [field: Field, message: string]

/** Works out what an import would write, row by row, without writing it. A bad row leaves no trace. */
export class ImportPlan {
  readonly schools: NewRow<'schools'>[] = []
  readonly groups = new Map<string, NewRow<'groups'>>()
  readonly users: NewRow<'users'>[] = []
  readonly members: NewRow<'groupMembers'>[] = []
  readonly changes: { before: User; after: User }[] = []
  readonly problems: RosterProblem[] = []
  readonly newAdmins: string[] = []
  readonly counts = { created: 0, updated: 0, unchanged: 0 }

  private readonly usersByEmail: Map<string, User>
  private readonly schoolIds = new Map<string, string[]>()
  private readonly groupIds = new Map<string, string[]>()
  private readonly gradedByStudent = new Set<string>()
  private readonly firstRows = new Map<string, number>()

  constructor(
    private readonly scope: Scope,
    private readonly snapshot: Snapshot,
    private readonly defaults: RosterImportQuery,
    /** Those of the file's addresses that have an account in any network. */
    private readonly taken: Set<string>,
  ) {
    this.usersByEmail = new Map(snapshot.users.map((user) => [user.email, user]))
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
        `Row ${firstRow} has this address too, so this row was left out. List all of a person's groups in one cell.`,
      ]
    }
    const before = this.usersByEmail.get(email)
    if (!before && this.taken.has(email)) return ['email', ADDRESS_TAKEN]

    // What was chosen for the whole file fills in for new people only: it never moves or promotes anyone.
    const role = entry.role ?? before?.role ?? this.defaults.role
    if (!role) return ['role', 'No role is given. Fill it in, or choose one for the whole file.']
    const sameName =
      before && (entry.displayName ?? tidyCell(before.displayName)) === tidyCell(before.displayName)
    const displayName = sameName ? before.displayName : entry.displayName
    if (!displayName) return ['name', 'No name is given.']
    const active = entry.active ?? before?.active ?? true
    if (before?.id === this.scope.user.id && (role !== 'admin' || !active)) {
      return [active ? 'role' : 'active', 'An import cannot take away your own access.']
    }

    const schoolIds = this.schoolsFor(entry, before)
    if (schoolIds.length > 1)
      return ['school', 'Several schools have this name. Rename one of them first.']
    if (entry.schoolId && !entry.school && schoolIds.length === 0)
      return ['schoolId', 'No school has this id. Give its name in a column headed "School".']
    const newSchool =
      entry.school && schoolIds.length === 0 ? newSchoolRow(entry.school) : undefined
    const schoolId = newSchool?.id ?? schoolIds[0] ?? null
    const keepsGroups = before && memberRole(before.role) === memberRole(role)
    const toJoin = this.groupsToJoin(entry, schoolId, keepsGroups ? before.id : undefined)
    if (!schoolId && (role !== 'admin' || toJoin.length > 0)) {
      return ['school', 'No school is given. Fill it in, or choose one for the whole file.']
    }
    const twin = toJoin.find((name) => this.groupIds.get(groupKey(schoolId, name))?.[1])
    if (twin)
      return ['groups', `This school has several groups named ${twin}. Rename one of them first.`]

    if (newSchool) {
      this.schools.push(newSchool)
      addTo(this.schoolIds, keyOf(newSchool.name), newSchool.id)
    }
    if (role === 'admin' && before?.role !== 'admin') this.newAdmins.push(email)
    const userId = this.storeUser(
      before,
      { email, displayName, role, schoolId, active },
      toJoin.length > 0,
    )
    for (const name of toJoin) {
      if (!schoolId) break
      const groupId = this.groupFor(schoolId, name)
      this.grade(groupId, role, entry.gradeLevel)
      this.members.push({ groupId, userId, role: memberRole(role) })
    }
  }

  /** The schools that the row could mean. The one that the person is in settles a tie. */
  private schoolsFor({ school, schoolId }: Entry, before?: User) {
    if (schoolId && !school)
      return this.snapshot.schools.some(({ id }) => id === schoolId) ? [schoolId] : []
    const current = before ? before.schoolId : this.defaults.schoolId
    if (!school) return current ? [current] : []
    const named = this.schoolIds.get(keyOf(school)) ?? []
    return current && named.includes(current) ? [current] : named
  }

  /** The row's groups, once each, less those that the person is in already. */
  private groupsToJoin({ groups }: Entry, schoolId: string | null, userId = '') {
    const names = groups.flatMap(({ whole, names }) =>
      names.length > 1 && this.groupIds.has(groupKey(schoolId, whole)) ? [whole] : names,
    )
    const wanted = new Map(names.map((name) => [keyOf(name), name]))
    for (const { name } of this.snapshot.groupsOfUser.get(userId) ?? []) wanted.delete(keyOf(name))
    return [...wanted.values()]
  }

  private groupFor(schoolId: string, name: string) {
    const key = groupKey(schoolId, name)
    const known = this.groupIds.get(key)?.[0]
    if (known) return known
    const group = newGroupRow({ schoolId, name })
    this.groups.set(group.id, group)
    addTo(this.groupIds, key, group.id)
    return group.id
  }

  /** A new group takes its first student's grade level. A teacher's, who may teach several, only fills a gap. */
  private grade(groupId: string, role: Role, gradeLevel: string) {
    const group = this.groups.get(groupId)
    if (!group || !gradeLevel || this.gradedByStudent.has(groupId)) return
    group.gradeLevel = gradeLevel
    if (role === 'student') this.gradedByStudent.add(groupId)
  }

  private storeUser(
    before: User | undefined,
    fields: Omit<User, 'id' | 'authId' | 'networkId'>,
    joins: boolean,
  ) {
    if (!before) {
      const row = newUserRow(fields, this.scope.now())
      this.users.push(row)
      this.counts.created++
      return row.id
    }
    const changed = Object.entries(fields).some(
      ([field, value]) => before[field as keyof User] !== value,
    )
    if (changed) this.changes.push({ before, after: { ...before, ...fields } })
    this.counts[changed || joins ? 'updated' : 'unchanged']++
    return before.id
  }
}
