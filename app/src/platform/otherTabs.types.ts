/** Other copies of the app that share this one's storage. */
export interface OtherTabs {
  /** Runs `task` while no other copy runs one of the same name. */
  exclusive(name: string, task: () => Promise<void>): Promise<void>
  onStorageChange(listener: () => void): () => void
}
