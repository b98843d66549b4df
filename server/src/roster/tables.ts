import type { Role } from '@hybrid-school/core'
import type { Flag } from '../db/columns'

/** Each `search` holds the folded text that searches match and lists are sorted by. */
export interface RosterTables {
  networks: { id: string; name: string; createdAt: number }
  schools: { id: string; networkId: string; name: string; search: string }
  users: {
    id: string
    networkId: string
    schoolId: string | null
    authId: string
    email: string
    displayName: string
    role: Role
    active: Flag
    search: string
    createdAt: number
  }
  groups: {
    id: string
    networkId: string
    schoolId: string
    name: string
    gradeLevel: string
    search: string
  }
  groupMembers: { groupId: string; userId: string; networkId: string; role: 'student' | 'teacher' }
}
