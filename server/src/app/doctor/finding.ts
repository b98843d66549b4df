/** What one check saw. With `advice`, something needs doing. */
export interface Finding {
  seen: string
  advice?: string
}
