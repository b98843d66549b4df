export interface Notice {
  /** Posting an id again replaces what it showed or scheduled before. */
  id: string
  title: string
  body: string
}

export type NoticePermission = 'granted' | 'denied' | 'undetermined' | 'unavailable'

/** The notifications that the system shows outside the app. None comes from a push service. */
export interface Notifier {
  permission(): Promise<NoticePermission>
  requestPermission(): Promise<void>
  /** Shows it now, or after `delayMs`. */
  post(notice: Notice, delayMs?: number): Promise<void>
  /** Removes those that match, whether shown or still scheduled. */
  withdraw(matches: (id: string) => boolean): Promise<void>
  /** The number on the app's icon. */
  setBadge(count: number): Promise<void>
  /** Reports each tap once, including one made before there was a listener. */
  onTap(listener: (id: string) => void): () => void
}
