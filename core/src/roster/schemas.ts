import * as z from 'zod'
import { Email, Id, Instant, optionalText, PageQuery, requiredText, Switch } from '../common'
import { t } from '../messages'

export const Role = z.enum(['student', 'teacher', 'admin'])
export type Role = z.infer<typeof Role>

export const STAFF_ROLES: readonly Role[] = ['teacher', 'admin']

export const School = z.object({ id: Id, networkId: Id, name: z.string() })
export type School = z.infer<typeof School>

export const User = z.object({
  id: Id,
  authId: z.string(),
  /** Null for a student who signs in with a card alone. */
  email: z.string().nullable(),
  /** A student's admission number, unique in their school. */
  username: z.string().nullable(),
  displayName: z.string(),
  role: Role,
  networkId: Id,
  /** Null for an administrator who belongs to no one school. */
  schoolId: Id.nullable(),
  active: z.boolean(),
})
export type User = z.infer<typeof User>

export const Group = z.object({
  id: Id,
  schoolId: Id,
  name: z.string(),
  gradeLevel: z.string(),
  teacherIds: z.array(Id),
  studentIds: z.array(Id),
  /** Those of its teachers and students who are deactivated. */
  inactiveIds: z.array(Id),
  /** An archived group has no students and takes no work. Its teachers can still read its results. */
  archivedAt: Instant.nullable(),
})
export type Group = z.infer<typeof Group>

const MAX_GROUP_MEMBERS = 10_000

/** The name of a network, school, group or person. */
export const RosterName = requiredText(200)
export const Username = requiredText(100)
export const GroupGradeLevel = optionalText(60)
const MemberIds = z.array(Id).max(MAX_GROUP_MEMBERS)

export const NewSchool = z.object({ name: RosterName })
export type NewSchool = z.infer<typeof NewSchool>

export const NewUser = z.object({
  email: Email.nullish(),
  username: Username.nullish(),
  displayName: RosterName,
  role: Role,
  /** Only an administrator can do without one. */
  schoolId: Id.nullish(),
  active: z.boolean().optional(),
})
export type NewUser = z.infer<typeof NewUser>

export const UserChanges = NewUser.partial()
export type UserChanges = z.infer<typeof UserChanges>

export const NewGroup = z.object({
  schoolId: Id,
  name: RosterName,
  gradeLevel: GroupGradeLevel.optional(),
  teacherIds: MemberIds.optional(),
  studentIds: MemberIds.optional(),
})
export type NewGroup = z.infer<typeof NewGroup>

export const GroupChanges = NewGroup.partial()
export type GroupChanges = z.infer<typeof GroupChanges>

/** Unlike a whole new list of members, this cannot undo another administrator's change. */
export const Enrolment = z.object({ add: MemberIds.optional(), remove: MemberIds.optional() })
export type Enrolment = z.infer<typeof Enrolment>

export const SchoolQuery = PageQuery.extend({ q: optionalText(200).optional() })
export type SchoolQuery = z.infer<typeof SchoolQuery>

export const GroupQuery = SchoolQuery.extend({
  schoolId: Id.optional(),
  userId: Id.optional(),
  /** Lists the archived groups in place of the others. */
  archived: z.stringbool().optional(),
})
export type GroupQuery = z.infer<typeof GroupQuery>

export const UserQuery = SchoolQuery.extend({
  schoolId: Id.optional(),
  groupId: Id.optional(),
  role: Role.optional(),
  active: z.stringbool().optional(),
})
export type UserQuery = z.infer<typeof UserQuery>

export const MAX_ROSTER_BYTES = 20 * 1024 * 1024

export const RosterImportQuery = z.object({
  schoolId: z.union([Id, z.literal('').transform(() => undefined)]).optional(),
  role: z
    .union([Role, z.literal('').transform(() => undefined)], {
      error: () => t('Use student, teacher or admin.'),
    })
    .optional(),
  dryRun: Switch,
  /** Takes the report's `unlisted` out of their groups. */
  matchGroups: Switch,
})
export type RosterImportQuery = z.infer<typeof RosterImportQuery>

export const RosterProblem = z.object({
  /** As a spreadsheet numbers it. */
  row: z.int(),
  /** The heading, as the file spells it. */
  column: z.string(),
  value: z.string(),
  message: z.string(),
})
export type RosterProblem = z.infer<typeof RosterProblem>

/** Someone whom an import gives another standing, role or school. Only what changes is given. */
export const AccessChange = z.object({
  email: User.shape.email,
  username: User.shape.username,
  displayName: z.string(),
  active: z.boolean().optional(),
  role: Role.optional(),
  /** The name of their new school. */
  school: z.string().optional(),
  /** The names of the groups that this takes them out of. */
  leaves: z.array(z.string()),
})
export type AccessChange = z.infer<typeof AccessChange>

/** The counts are of users. */
export const RosterImport = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  problems: z.array(RosterProblem),
  newSchools: z.array(z.string()),
  newGroups: z.array(z.string()),
  /** The addresses that the file makes administrators, for the preview to point out. */
  newAdmins: z.array(z.string()),
  accessChanges: z.array(AccessChange),
  /** The members of the file's groups whom it does not list there. */
  unlisted: z.array(
    z.object({ group: z.string(), school: z.string(), names: z.array(z.string()) }),
  ),
  /** Groups that keep such members in any case, since a row that names them was left out. */
  unmatchedGroups: z.array(z.string()),
  ignoredColumns: z.array(z.string()),
  /** A workbook's other sheets that hold anything. */
  ignoredSheets: z.array(z.string()),
  /** A few of the names that the file adds or changes, as they are stored: those beyond ASCII first. */
  sampleNames: z.array(z.string()),
})
export type RosterImport = z.infer<typeof RosterImport>
