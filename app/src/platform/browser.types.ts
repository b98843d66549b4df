/** What only a browser needs. On a phone these do nothing. */
export interface Browser {
  /** Stores the app itself, or its newer release, so that it starts with no connection. */
  storeApp(): Promise<void>
  /** True once the app is stored; false where it cannot be. */
  whenAppStored(): Promise<boolean>
  /** Moves to a release that was stored earlier. It reloads the page: call it at start-up, with no request under way. */
  takeUpdate(): Promise<void>
  /** NetInfo does not listen for these events in Chromium, where they are the first sign of a change. */
  onConnectionChange(listener: () => void): () => void
  /** Has the browser ask, in its own words, before the page is reloaded or closed. Gives a way to stop. */
  askBeforeUnload(): () => void
  /** For screen readers and spelling checkers. */
  declareLanguage(tag: string): void
  /** So that the next person does not land on the last one's screen. */
  resetAddress(): void
}
