/** Removes what picking, opening, sharing or printing a file left behind. Reports name students. */
export type ClearLeftovers = () => void
