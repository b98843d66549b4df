/** What only a browser needs. On a phone these do nothing. */
export interface Browser {
  /** Stores the app itself, so that it starts with no connection. */
  installOfflineShell(): Promise<void>
  /** So that the next person does not land on the last one's screen. */
  resetAddress(): void
  onOtherTabWrite(storageKey: string, listener: () => void): () => void
}
