import { type AffectedStudents, counted, type ItemType } from '@hybrid-school/core'
import type { ApiClient } from '../../api/client'
import { isRefusal } from '../../api/failure'
import { readAffected, type Item, type ItemChange } from '../../api/items'
import { confirm } from '../../components/ui'
import { dayAndTime } from '../../offline/timeWords'

const WORDS = {
  test: {
    working: 'sitting it now',
    finished: 'handed it in',
    pastDue: 'The test closes at once, and the time ends for those who are sitting it.',
    removal:
      'It is archived instead: the time ends for those who are sitting it, and all work is kept.',
  },
  class: {
    working: 'part-way through it',
    finished: 'finished it',
    pastDue: 'The class stays open, and shows as overdue.',
    removal: 'It is archived instead: students can no longer open it, and their work is kept.',
  },
}

/** Such as "2 students are sitting it now: Ana, Ben. 1 more has handed it in." Empty for nobody. */
function inWords(type: ItemType, { working, opened, finished, names }: AffectedStudents) {
  const sentences: string[] = []
  const say = (count: number, [one, many]: [string, string], rest: string) => {
    if (count === 0) return
    const subject = sentences.length > 0 ? `${count} more` : counted(count, 'student')
    sentences.push(`${subject} ${count === 1 ? one : many} ${rest}.`)
  }
  const others = working > names.length ? ` and ${counted(working - names.length, 'other')}` : ''
  const named = names.length > 0 ? `: ${names.join(', ')}${others}` : ''
  say(working, ['is', 'are'], WORDS[type].working + named)
  say(opened, ['has', 'have'], 'opened it, and may be working offline')
  say(finished, ['has', 'have'], WORDS[type].finished)
  return sentences.join(' ')
}

async function whoIsAffected(api: ApiClient, type: ItemType, id: string, groupIds?: string[]) {
  try {
    return inWords(type, await readAffected(api, type, id, groupIds))
  } catch (error) {
    // Only an item that no student has opened can have been deleted.
    if (isRefusal(error, 'not_found')) return ''
    throw error
  }
}

const paragraphs = (...texts: string[]) => texts.filter(Boolean).join('\n\n')

export async function confirmRemoval(api: ApiClient, type: ItemType, { id, status }: Item) {
  const who = await whoIsAffected(api, type, id)
  const unopened =
    status === 'draft'
      ? 'This cannot be undone.'
      : 'Nobody is working on it. If any student has ever opened it, it is archived instead; otherwise this cannot be undone.'
  return confirm({
    title: `Delete this ${type}?`,
    message: who ? paragraphs(who, WORDS[type].removal) : unopened,
    confirmLabel: 'Delete',
    destructive: true,
  })
}

/** Asks about each thing in a save that could surprise the teacher. False once they decline one. */
export async function confirmSave(
  api: ApiClient,
  type: ItemType,
  stored: Item | undefined,
  { status, dueAt, groupIds = [] }: ItemChange,
) {
  const isLive = stored !== undefined && stored.status !== 'draft'
  if (!isLive && status !== 'published') return true
  const who = async (keptGroupIds?: string[]) =>
    isLive ? whoIsAffected(api, type, stored.id, keptGroupIds) : ''
  const now = Date.now()
  const due = dueAt ? Date.parse(dueAt) : Infinity
  const questions: Parameters<typeof confirm>[0][] = []

  if (status === 'closed') {
    questions.push({
      title: 'Close this test now?',
      message: paragraphs(
        (await who()) || 'Nobody is sitting it.',
        'Nobody can start it after this, and the time ends for those who are sitting it.',
      ),
      confirmLabel: 'Close now',
    })
  }
  if (due < now && !(isLive && due === Date.parse(stored.dueAt ?? ''))) {
    questions.push({
      title: 'This due date has passed',
      message: paragraphs(
        `You chose ${dayAndTime(due, now)}. ${WORDS[type].pastDue}`,
        (await who()) || `Nobody is ${WORDS[type].working}.`,
      ),
      confirmLabel: 'Save this date',
      destructive: true,
    })
  }
  const losing = await who(groupIds)
  if (losing) {
    questions.push({
      title: `Take this ${type} from the unticked groups?`,
      message: paragraphs(
        losing,
        'They can no longer open it. Their work so far is kept, and ticking the group again gives it back.',
      ),
      confirmLabel: 'Take it away',
      destructive: true,
    })
  }
  if (status === 'published' && groupIds.length === 0) {
    questions.push({
      title: 'Publish to no group?',
      message: `Students get this ${type} only if you send it to them as remedial work, or choose groups later.`,
      confirmLabel: 'Publish anyway',
    })
  }

  for (const question of questions) if (!(await confirm(question))) return false
  return true
}
