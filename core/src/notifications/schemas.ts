import * as z from 'zod'
import { Id, Instant, MAX_PAGE_SIZE, pageOf } from '../common'
import { ItemType } from '../content'
import { phrase, type Phrase } from '../messages'

export const NOTIFICATION_DAYS = 30

export const NotificationKind = z.enum([
  'live_scheduled',
  'live_moved',
  'live_cancelled',
  'new_work',
  'remedial_work',
  'essay_marked',
  'test_stopped',
  'test_resumed',
  'test_extended',
  'test_shortened',
  'test_reopened',
  'test_retake',
  'test_withdrawn',
  'work_accepted',
  'work_cleared',
  'work_commented',
  'work_declined',
  'work_entered',
  'work_entry_removed',
  'work_excused',
  'work_expected',
  'work_set_aside',
  'work_recovered',
  'work_regraded',
  'work_removed',
  'work_waiting',
  'work_withdrawn',
])
export type NotificationKind = z.infer<typeof NotificationKind>

export const NOTIFICATION_HEADINGS: Record<NotificationKind, Phrase> = {
  live_scheduled: phrase('Live class scheduled'),
  live_moved: phrase('Live class moved'),
  live_cancelled: phrase('Live class cancelled'),
  new_work: phrase('New work'),
  remedial_work: phrase('Recommended for you'),
  essay_marked: phrase('Your essay was marked'),
  test_stopped: phrase('Test closed: your answers are kept'),
  test_resumed: phrase('You can go on with your test'),
  test_extended: phrase('You have more time'),
  test_shortened: phrase('Your extra time was changed'),
  test_reopened: phrase('Your test was reopened'),
  test_retake: phrase('You can take this test again'),
  test_withdrawn: phrase('Taken off your list: your answers are kept'),
  work_accepted: phrase('Your work now counts'),
  work_cleared: phrase('Your teacher removed your progress'),
  work_commented: phrase('Your teacher wrote a comment'),
  work_declined: phrase('Your late answers were declined'),
  work_entered: phrase('Your teacher entered your marks'),
  work_entry_removed: phrase('Your teacher removed the marks that they had entered'),
  work_excused: phrase('You are excused from this'),
  work_expected: phrase('You are no longer excused from this'),
  work_set_aside: phrase('Your work was set aside'),
  work_recovered: phrase('The server lost this, but your teacher can read your answers'),
  work_regraded: phrase('Your work was marked again'),
  work_removed: phrase('Your teacher removed your attempt'),
  work_waiting: phrase('Your teacher is looking at your late work again'),
  work_withdrawn: phrase('Taken off your list'),
}

export const InboxNotification = z.object({
  id: Id,
  kind: NotificationKind,
  /** The title of the live session, class or test that it is about. */
  title: z.string(),
  sessionId: Id.nullable(),
  itemType: ItemType.nullable(),
  itemId: Id.nullable(),
  /** When the session starts, or the work is due. The device words it, in its own time zone. */
  at: Instant.nullable(),
  createdAt: Instant,
  read: z.boolean(),
})
export type InboxNotification = z.infer<typeof InboxNotification>

export const UnreadCount = z.object({ unread: z.int() })
export type UnreadCount = z.infer<typeof UnreadCount>

/** Newest first. `unread` counts the whole inbox, not just this page. */
export const Inbox = pageOf(InboxNotification).extend(UnreadCount.shape)
export type Inbox = z.infer<typeof Inbox>

/** Without `ids`, marks everything read. */
export const MarkRead = z.object({ ids: z.array(Id).max(MAX_PAGE_SIZE).optional() })
export type MarkRead = z.infer<typeof MarkRead>
