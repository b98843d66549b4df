/** Every table's row, by name. Each folder adds its own, from its `tables.ts`. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Tables {}

/** The tables whose rows belong to one network. */
export type NetworkTable = {
  [Name in keyof Tables]: Tables[Name] extends { networkId: string } ? Name : never
}[keyof Tables]
