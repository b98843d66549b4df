import type { Role, YearEndPlan } from '@hybrid-school/core'
import type { Flag, Json } from '../../platform/db/columns'
import type { NameColumns } from '../../platform/db/search'

declare module '../../platform/db/tables' {
  interface Tables {
    networks: {
      id: string
      name: string
      createdAt: number
      /** Each is null until it is given, or taken from an administrator's device. */
      timeZone: string | null
      language: string | null
    }
    schools: NameColumns & { id: string; networkId: string; name: string }
    users: NameColumns & {
      id: string
      networkId: string
      schoolId: string | null
      authId: string
      email: string | null
      username: string | null
      usernameKey: string | null
      displayName: string
      role: Role
      active: Flag
      createdAt: number
      /** Since when they have had this school, role and standing; 0, the default, for always. */
      placedAt?: number
    }
    /** A school, role and standing that a person had, up to but not at `endedAt`. */
    pastPlacements: {
      userId: string
      networkId: string
      schoolId: string | null
      role: Role
      active: Flag
      placedAt: number
      endedAt: number
    }
    terms: { id: string; networkId: string; name: string; from: string; to: string }
    /** A year's end that waits for its term to finish, or is under way. */
    yearEnds: {
      networkId: string
      termId: string
      plan: Json<YearEndPlan>
      plannedBy: string | null
    }
    groups: NameColumns & {
      id: string
      networkId: string
      schoolId: string
      name: string
      gradeLevel: string
      archivedAt: number | null
      /** The group that went up to become this one. */
      previousId: string | null
    }
    /** A school that a group was in, up to but not at `endedAt`. */
    pastGroupSchools: { groupId: string; networkId: string; schoolId: string; endedAt: number }
    groupMembers: {
      groupId: string
      userId: string
      networkId: string
      role: 'student' | 'teacher'
      /** 0 where it is not known. */
      joinedAt: number
    }
    pastMembers: Tables['groupMembers'] & { leftAt: number }
  }
}
