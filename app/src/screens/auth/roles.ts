import type { Role } from '@hybrid-school/core'

export const ROLE_NAMES: Record<Role, string> = {
  student: 'Student',
  teacher: 'Teacher',
  admin: 'Administrator',
}
