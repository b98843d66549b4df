export const colors = {
  canvas: '#FBF6EC',
  surface: '#FFFFFF',
  border: '#E0D6C8',
  divider: '#EFE8DC',
  /** The empty part of a bar, and skeletons. */
  track: '#EADFCF',
  fieldBorder: '#8C8577',

  navy: '#07152D',
  navyRaised: '#16253F',
  onNavy: '#FFFFFF',
  onNavyMuted: '#AAB5C6',
  onNavyAccent: '#FDBA74',
  onNavyBad: '#FDA4AF',
  glow: 'rgba(243, 108, 33, 0.2)',
  scrim: 'rgba(7, 21, 45, 0.55)',

  /** A fill, under navy text. Orange text takes `accentText`. */
  accent: '#F36C21',
  accentText: '#C2410C',
  accentTint: '#FFF0E5',

  text: '#101828',
  muted: '#5C6A82',
  good: '#047857',
  waiting: '#B45309',
  bad: '#BE123C',
} as const

export type ColorName = keyof typeof colors

export const tones = {
  neutral: { text: colors.muted, fill: colors.canvas, border: colors.border },
  accent: { text: colors.accentText, fill: colors.accentTint, border: '#FED7AA' },
  good: { text: colors.good, fill: '#ECFDF5', border: '#A7F3D0' },
  waiting: { text: colors.waiting, fill: '#FFFBEB', border: '#FDE68A' },
  bad: { text: colors.bad, fill: '#FFF1F2', border: '#FECDD3' },
} as const

export type Tone = keyof typeof tones

export const shadows = {
  card: '0 6px 16px rgba(7, 21, 45, 0.05)',
  floating: '0 6px 20px rgba(7, 21, 45, 0.14)',
} as const
