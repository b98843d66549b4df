import type { TextStyle } from './typesetter'

/** The app's colours, on white paper. */
export const INK = {
  navy: '#07152D',
  onNavy: '#FFFFFF',
  onNavyMuted: '#AAB5C6',
  onNavyAccent: '#FDBA74',
  accent: '#F36C21',
  accentText: '#C2410C',
  cream: '#FBF6EC',
  track: '#EADFCF',
  border: '#E0D6C8',
  text: '#101828',
  muted: '#5C6A82',
  bad: '#BE123C',
}

export const TYPE = {
  title: { face: 'title', size: 24, color: INK.text },
  heading: { face: 'title', size: 14, color: INK.text },
  figure: { face: 'title', size: 17, color: INK.text },
  eyebrow: { face: 'bold', size: 8, color: INK.accentText },
  label: { face: 'bold', size: 7.5, color: INK.muted },
  strong: { face: 'bold', size: 9, color: INK.text },
  alarm: { face: 'bold', size: 9, color: INK.bad },
  body: { face: 'body', size: 9, color: INK.text },
  note: { face: 'body', size: 8, color: INK.muted },
} satisfies Record<string, TextStyle>
