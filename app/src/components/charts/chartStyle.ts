import { t } from '@hybrid-school/core'
import { colors, fonts } from '../../theme'

export interface Bar {
  key: string
  label: string
  /** A shorter label, for under an upright bar. */
  tick?: string
  value: number
  /** The value as it is written. */
  shown: string
  threshold?: number
  /** Under its threshold. */
  low?: boolean
  /** Read out after the value, and written under a bar that has a row to itself. */
  detail?: string
  onPress?: () => void
}

export const chartTheme = {
  background: 'transparent',
  plotBackground: 'transparent',
  grid: colors.divider,
  mutedText: colors.muted,
  typography: { fontFamily: fonts.body, axisLabelSize: 11 },
}

/** What chart-kit leaves around its plot, which it does not report. The bottom includes a line of labels. */
export const PLOT_INSET = { top: 18, right: 14, bottom: 34, left: 10 }

export const fillOf = (bar: Bar) => (bar.low ? colors.accent : colors.navy)

export const thresholdStroke = { stroke: colors.accentText, strokeWidth: 1.5 }

/** It begins with the words that a level bar shows, in their order. */
export const describeBar = ({ label, shown, low, detail }: Bar) =>
  [`${label}: ${shown}`, detail, low && t('below the threshold')].filter(Boolean).join(', ')
