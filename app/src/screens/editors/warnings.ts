import { originOf, phrase, t, type AffectedStudents, type ItemType } from '@hybrid-school/core'
import type { ApiClient } from '../../api/client'
import { isRefusal } from '../../api/failure'
import { readAffected, type Item, type ItemChange } from '../../api/items'
import { readPractised } from '../../api/questions'
import { confirm } from '../../components/ui'
import { dayAndTime } from '../../offline/timeWords'

const WORDS = {
  test: {
    nobody: phrase('Nobody is sitting it now.'),
    pastDue: phrase('The test closes at once, and the time ends for those who are sitting it.'),
    removal: phrase(
      'It is archived instead: the time ends for those who are sitting it, and all work is kept.',
    ),
  },
  class: {
    nobody: phrase('Nobody is part-way through it.'),
    pastDue: phrase('The class stays open, and shows as overdue.'),
    removal: phrase(
      'It is archived instead: students can no longer open it, and their work is kept.',
    ),
  },
}

function whoIsWorking(type: ItemType, { working: count, names }: AffectedStudents) {
  if (names.length === 0)
    return t(
      '{count, plural, one {# student is} other {# students are}} {type, select, test {sitting it now} other {part-way through it}}.',
      { count, type },
    )
  return t(
    '{count, plural, one {# student is} other {# students are}} {type, select, test {sitting it now} other {part-way through it}}: {names}{others, plural, =0 {} one { and # other} other { and # others}}.',
    { count, type, names: names.join(', '), others: count - names.length },
  )
}

/** Such as "2 students are sitting it now: Ana, Ben. 1 more has handed it in." Empty for nobody. */
function inWords(type: ItemType, affected: AffectedStudents) {
  const { working, opened, finished } = affected
  const moreThan = (named: number) => (named > 0 ? 'yes' : 'no')
  const sentences = [
    working > 0 && whoIsWorking(type, affected),
    opened > 0 &&
      t(
        '{more, select, yes {{count, plural, one {# more has} other {# more have}}} other {{count, plural, one {# student has} other {# students have}}}} it on a device, and may be working offline.',
        { more: moreThan(working), count: opened },
      ),
    finished > 0 &&
      t(
        '{more, select, yes {{count, plural, one {# more has} other {# more have}}} other {{count, plural, one {# student has} other {# students have}}}} {type, select, test {handed it in} other {finished it}}.',
        { more: moreThan(working + opened), count: finished, type },
      ),
  ]
  return sentences.filter(Boolean).join(' ')
}

async function affectedUnlessDeleted(...request: Parameters<typeof readAffected>) {
  try {
    return await readAffected(...request)
  } catch (error) {
    // Only an item that has reached no student can have been deleted.
    if (isRefusal(error, 'not_found')) return undefined
    throw error
  }
}

async function whoIsAffected(api: ApiClient, type: ItemType, id: string, groupIds?: string[]) {
  const affected = await affectedUnlessDeleted(api, type, id, groupIds)
  return affected ? inWords(type, affected) : ''
}

const paragraphs = (...texts: string[]) => texts.filter(Boolean).join('\n\n')

export async function confirmRemoval(api: ApiClient, type: ItemType, { id, status }: Item) {
  const who = await whoIsAffected(api, type, id)
  const unopened =
    status === 'draft'
      ? t('This cannot be undone.')
      : t(
          'Nobody is working on it. If it has reached any student’s device, it is archived instead; otherwise this cannot be undone.',
        )
  return confirm({
    title: type === 'test' ? t('Delete this test?') : t('Delete this class?'),
    message: who ? paragraphs(who, t(WORDS[type].removal)) : unopened,
    confirmLabel: t('Delete'),
    destructive: true,
  })
}

/** Asks about each thing in a save that could surprise the teacher. False once they decline one. */
export async function confirmSave(
  api: ApiClient,
  type: ItemType,
  stored: Pick<Item, 'id' | 'status' | 'dueAt'> | undefined,
  { status, dueAt, groupIds, questions: asked = [] }: ItemChange,
) {
  const isLive = stored !== undefined && stored.status !== 'draft'
  if (!isLive && status !== 'published') return true
  const who = async (keptGroupIds?: string[]) =>
    isLive ? whoIsAffected(api, type, stored.id, keptGroupIds) : ''
  const now = Date.now()
  const due = dueAt ? Date.parse(dueAt) : Infinity
  const questions: Parameters<typeof confirm>[0][] = []

  // Practice may have been made from this very draft, before a question was reworded.
  const traced = asked.map(({ id, ...question }) => ({
    ...question,
    origin:
      stored && id
        ? originOf(stored.id, { id, origin: question.origin ?? undefined })
        : question.origin,
  }))
  const practised = type === 'test' && !isLive ? (await readPractised(api, traced)).places : []
  if (practised.length > 0) {
    questions.push({
      title: t('Students may know these answers'),
      message: t(
        '{count, plural, one {Question {numbers} is} other {Questions {numbers} are}} also practice in a published class, which puts the answers on students’ phones.',
        { count: practised.length, numbers: practised.map((place) => place + 1).join(', ') },
      ),
      confirmLabel: t('Publish with them'),
    })
  }
  if (status === 'closed') {
    questions.push({
      title: t('Close this test now?'),
      message: paragraphs(
        (await who()) || t('Nobody is sitting it.'),
        t('Nobody can start it after this, and the time ends for those who are sitting it.'),
      ),
      confirmLabel: t('Close now'),
    })
  }
  if (due < now && !(isLive && due === Date.parse(stored.dueAt ?? ''))) {
    questions.push({
      title: t('This due date has passed'),
      message: paragraphs(
        t('You chose {when}. {effect}', {
          when: dayAndTime(due, now),
          effect: WORDS[type].pastDue,
        }),
        (await who()) || t(WORDS[type].nobody),
      ),
      confirmLabel: t('Save this date'),
      destructive: true,
    })
  }
  const losing = groupIds && (await who(groupIds))
  if (losing) {
    questions.push({
      title:
        type === 'test'
          ? t('Take this test from the unticked groups?')
          : t('Take this class from the unticked groups?'),
      message: paragraphs(
        losing,
        t(
          'They can no longer open it. Their work so far is kept, and ticking the group again gives it back.',
        ),
      ),
      confirmLabel: t('Take it away'),
      destructive: true,
    })
  }
  const otherGroups =
    status === 'published' &&
    stored &&
    groupIds &&
    (await affectedUnlessDeleted(api, type, stored.id, groupIds))?.otherGroups
  if (otherGroups && !isLive) {
    questions.push({
      title: t('Publish to other groups too?'),
      message: t(
        'A colleague or an administrator chose {count, plural, one {# group} other {# groups}} that you do not teach. Those students get it too.',
        { count: otherGroups },
      ),
      confirmLabel: t('Publish anyway'),
    })
  }
  if (status === 'published' && groupIds?.length === 0 && !otherGroups) {
    questions.push({
      title: t('Publish to no group?'),
      message:
        type === 'test'
          ? t(
              'Students get this test only if you send it to them as remedial work, or choose groups later.',
            )
          : t(
              'Students get this class only if you send it to them as remedial work, or choose groups later.',
            ),
      confirmLabel: t('Publish anyway'),
    })
  }

  for (const question of questions) if (!(await confirm(question))) return false
  return true
}
