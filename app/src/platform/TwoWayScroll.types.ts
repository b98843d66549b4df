import type { ReactNode } from 'react'

export interface Size {
  width: number
  height: number
}

/** Scrolls both ways, under a top row and beside a first column that stay in view. */
export interface TwoWayScrollProps {
  label: string
  /** Of the part that scrolls. */
  content: Size
  /** The width of `side` and the height of `top`. */
  frozen: Size
  corner: ReactNode
  top: ReactNode
  side: ReactNode
  children: ReactNode
  onScroll: (offset: { x: number; y: number }) => void
  /** Says whether it used the key. If so, the one child with a `tabIndex` of 0 gets the focus. */
  onKey: (key: string, withControl: boolean) => boolean
}
