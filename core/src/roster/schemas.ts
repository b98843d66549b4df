import * as z from 'zod'
import { Id } from '../common'

export const Role = z.enum(['student', 'teacher', 'admin'])
export type Role = z.infer<typeof Role>

export const School = z.object({ id: Id, networkId: Id, name: z.string() })
export type School = z.infer<typeof School>

export const User = z.object({
  id: Id,
  authId: z.string(),
  email: z.string(),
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
})
export type Group = z.infer<typeof Group>
