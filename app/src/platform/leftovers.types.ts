/** Removes what viewing, sharing or printing a report left behind. Reports name students. */
export type ClearLeftovers = () => void
