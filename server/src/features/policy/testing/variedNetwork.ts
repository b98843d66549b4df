import { MINUTE_MS, type Role } from '@hybrid-school/core'
import fc from 'fast-check'
import { toFlag, toJson } from '../../../platform/db/columns'
import { type NewRow, Scope } from '../../../platform/db/scope'
import { nameColumns } from '../../../platform/db/search'
import type { NetworkTable } from '../../../platform/db/tables'
import { publishTest } from '../../../testing/content'
import { addClassroom } from '../../../testing/people'
import { startTestServer } from '../../../testing/testServer'

const ROLES: Role[] = ['admin', ...Array(4).fill('teacher'), ...Array(7).fill('student')]

const times = <Row>(count: number, make: (place: number) => Row) =>
  Array.from({ length: count }, (_, place) => make(place))

/**
 * A network whose rows are drawn from `seed`, beside another network with work of its own. They are
 * stored directly, to reach what only a history can: a student who owns a test, a group's draft.
 */
export async function startVariedNetwork(seed: number) {
  const server = await startTestServer()
  const neighbours = await addClassroom(await server.addNetwork('Lakeside Schools'))
  const { id: testId } = await publishTest(neighbours.teacher, [neighbours.group], {
    visibility: 'shared',
  })
  await neighbours.student.post('/attempts', { testId })
  const { queries } = server.services.database
  const anItem = await queries.selectFrom('items').selectAll().executeTakeFirstOrThrow()
  const anAttempt = await queries.selectFrom('attempts').selectAll().executeTakeFirstOrThrow()

  const { scope: network, addSchool } = await server.addNetwork()
  const now = server.clock.now()
  const draws = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 3000 })
  const pick = <const Choice>(choices: readonly Choice[]) => choices[draws.pop()! % choices.length]!
  const oneIn = (count: number) => draws.pop()! % count === 0
  const someOf = <Row>(rows: Row[], count: number) => rows.filter(() => oneIn(count))
  const named = (id: string) => ({ id, ...nameColumns(id) })
  const inMinutes = (minutes: number) => now + minutes * MINUTE_MS
  const read = <Table extends NetworkTable>(table: Table) =>
    network.from(table).selectAll().execute()
  async function add<Table extends NetworkTable>(table: Table, rows: NewRow<Table>[]) {
    await network.write((scope) => scope.insertAll(table, rows))
    return read(table)
  }

  await addSchool('Valley School')
  const schools = (await read('schools')).sort((a, b) => a.name.localeCompare(b.name))
  const users: NewRow<'users'>[] = ROLES.map((role, place) => ({
    ...named(`${role}-${place}`),
    role,
    schoolId: pick(schools).id,
    authId: `auth-${place}`,
    email: `${place}@example.org`,
    displayName: `${role} ${place}`,
    active: toFlag(!oneIn(5)),
    createdAt: now,
  }))
  const students = users.filter(({ role }) => role === 'student')
  const groups = times(4, (place) => ({
    ...named(`group-${place}`),
    name: `Group ${place}`,
    schoolId: pick(schools).id,
    gradeLevel: '7',
    archivedAt: null,
    previousId: null,
  }))
  const kinds = (['class', 'test'] as const).flatMap((itemType) =>
    (['draft', 'published', 'published', 'closed', 'archived'] as const).flatMap((status) =>
      (['private', 'private', 'shared'] as const).map((visibility) => ({
        itemType,
        status,
        visibility,
      })),
    ),
  )
  const items = kinds.map((kind, place) => ({
    ...anItem,
    ...kind,
    id: `item-${place}`,
    ownerId: pick(users.slice(0, 6)).id,
    dueAt: pick([null, inMinutes(10), inMinutes(30)]),
    closedAt: ['closed', 'archived'].includes(kind.status) ? inMinutes(20) : null,
    timeLimitMin: pick([null, 10, 30]),
  }))
  const classes = items.filter(({ itemType }) => itemType === 'class')
  const tests = items.filter(({ itemType }) => itemType === 'test')
  const assignments = times(40, (place) => ({
    id: `assignment-${place}`,
    itemId: pick(items).id,
    groupId: oneIn(3) ? null : pick(groups).id,
    reason: pick(['regular', 'remedial']),
    sourceTestId: null,
    topicId: null,
    createdBy: pick(users.slice(0, 6)).id,
    createdAt: now,
  }))
  const media = times(10, (place) => ({
    id: `media-${place}`,
    ownerId: pick([null, ...users.slice(0, 6).map(({ id }) => id)]),
    kind: 'file' as const,
    state: 'ready' as const,
    filename: 'sheet.pdf',
    contentType: 'application/pdf',
    bytes: 1,
    touchedAt: now,
  }))

  const rows = {
    schools,
    users: await add('users', users),
    groups: await add('groups', groups),
    groupMembers: await add(
      'groupMembers',
      groups.flatMap((group) =>
        someOf(users, 3).map(({ id, role }) => ({
          groupId: group.id,
          userId: id,
          role: role === 'student' ? role : ('teacher' as const),
          joinedAt: now,
        })),
      ),
    ),
    items: await add('items', items),
    assignments: await add('assignments', assignments),
    assignmentStudents: await add(
      'assignmentStudents',
      assignments.flatMap(({ id, groupId }) =>
        someOf(students, groupId ? 10 : 3).map((it) => ({ assignmentId: id, studentId: it.id })),
      ),
    ),
    attempts: await add(
      'attempts',
      tests.flatMap((test) =>
        someOf(students, 4).map(({ id }) => ({
          ...anAttempt,
          id: `${test.id}-${id}`,
          testId: test.id,
          studentId: id,
          startedAt: inMinutes(pick([0, 10])),
          reopenedAt: id.endsWith('1') ? inMinutes(20) : null,
        })),
      ),
    ),
    progress: await add(
      'progress',
      classes.flatMap((item) =>
        someOf(students, 6).map(({ id }) => ({
          id: `${item.id}-${id}`,
          classId: item.id,
          studentId: id,
          updatedAt: now,
          finishedAt: item.visibility === 'shared' && item.status !== 'draft' ? now : null,
          classRevision: 0,
          viewings: toJson([]),
          completedBlockIds: toJson([]),
          answers: toJson([]),
        })),
      ),
    ),
    media: await add('media', media),
    mediaLinks: await add(
      'mediaLinks',
      media.flatMap(({ id }) =>
        someOf(classes, 8).map((it) => ({
          itemId: it.id,
          mediaId: id,
          shownIn: 'content' as const,
        })),
      ),
    ),
    reports: await add(
      'reports',
      times(15, (place) => ({
        id: `report-${place}`,
        createdBy: pick(users.slice(0, 6)).id,
        creatorRole: pick(['admin', 'teacher']),
        scope: 'group' as const,
        scopeId: pick(groups).id,
        testId: null,
        title: 'Report',
        at: null,
        createdAt: now,
      })),
    ),
    pastMembers: await add(
      'pastMembers',
      groups.flatMap(({ id: groupId }) =>
        someOf(students, 4).map(({ id }) => ({
          ...{ groupId, userId: id, role: 'student' as const },
          ...{ joinedAt: 0, leftAt: now },
        })),
      ),
    ),
  }
  const callers = rows.users.map((user) => new Scope(server.services, user))
  return { network, callers, rows, now }
}
