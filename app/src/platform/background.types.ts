/** Work while the app is closed, as far as the system allows. */
export interface Background {
  /** Has the system run `task` now and then. Call it as the script loads: there may be no screens. */
  runNowAndThen(task: () => Promise<void>): Promise<void>
  /** Asks for the queue to be sent when a connection returns, even if the app is closed by then. */
  sendWhenOnline(): Promise<void>
}
