import type { ReactNode } from 'react'

/** Mounted once for the student whose account is open. */
export function StudentWorkProvider({ children }: { children: ReactNode }) {
  return children
}
