export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const

export const radius = { sm: 8, md: 14, control: 18, card: 24, pill: 999 } as const

export const sizes = {
  touch: 44,
  control: 54,
  /** The student's column in a browser. */
  column: 430,
  /** Staff get the side rail and two columns from this window width. */
  wideFrom: 900,
  widePage: 1120,
  narrowPage: 720,
  rail: 220,
} as const

export const motion = { pressedScale: 0.97, toastMs: 4000 } as const
