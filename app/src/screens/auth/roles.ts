import { phrase, t, type Phrase, type Role } from '@hybrid-school/core'

const ROLE_NAMES: Record<Role, Phrase> = {
  student: phrase('Student'),
  teacher: phrase('Teacher'),
  admin: phrase('Administrator'),
}

export const roleName = (role: Role) => t(ROLE_NAMES[role])
