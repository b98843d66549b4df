import type { ReactNode } from 'react'

/** Mounted once for the student whose account is open. */
export function DownloadsProvider({ children }: { children: ReactNode }) {
  return children
}
