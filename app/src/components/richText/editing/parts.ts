/** The parts that most writing never needs. */
export interface HeavyParts {
  maths(): Promise<typeof import('./maths')>
  pasting(): Promise<typeof import('./pasting')>
}
