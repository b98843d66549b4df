import type { Drawing, Formulae } from '@hybrid-school/core'
import type { ReactNode } from 'react'
import type { TextStyle } from 'react-native'

export interface FormulaPictureProps {
  drawing: Drawing
  shapes: Formulae['shapes']
  /** Of the text around it, in points, as the reader sees it. */
  size: number
  color: string
  /** It stands in a line of text, on its baseline. */
  inline: boolean
}

export interface OffTheLineProps {
  script: 'sup' | 'sub'
  /** Of the text around it. */
  style: TextStyle & { fontSize: number }
  children: ReactNode
}

/** Whether a line of text makes room for what is in it. If not, its paragraph must. */
export type LinesGrow = boolean

export const SCRIPT_SCALE = 0.72

export function boxOf({ width, ascent, depth }: Drawing, size: number) {
  const points = (length: number) => (length * size) / 1000
  return {
    width: points(width),
    height: points(ascent + depth),
    depth: points(depth),
    viewBox: `0 ${-ascent} ${width} ${ascent + depth}`,
  }
}

export const paintOf = ({ color, stroke }: Drawing['layers'][number], ink: string) =>
  stroke ? { fill: 'none', stroke: color ?? ink, strokeWidth: stroke } : { fill: color ?? ink }
