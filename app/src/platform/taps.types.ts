export interface Spot {
  x: number
  y: number
}

export interface Tap {
  /** When the finger lifted, in ms, however much later a busy app hears of it. */
  time: number
  /** A keyboard or a screen reader presses a control at no spot. */
  spot: Spot | undefined
  control: unknown
}
