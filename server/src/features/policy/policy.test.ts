import { closingTime, MINUTE_MS } from '@hybrid-school/core'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { storeExtension } from '../attempts/extensions'
import { deadlineOf } from '../attempts/store'
import { testFor } from '../attempts/studentTest'
import { statusAt, statusColumn } from '../items/status'
import {
  countableStudents,
  madeReport,
  maySeeSchoolTotals,
  onlyNamed,
  reportsMade,
} from './analytics'
import { assignedStudents, assignmentsOf, isAssigned } from './assigned'
import { changeableAssignments, readableAssignments } from './assignments'
import { maySeeAttempt, visibleAttempts } from './attempts'
import { attemptEndsBefore, staysOpenUntil, withDeadlines } from './deadlines'
import * as items from './items'
import { attendedGroupIds, mayAttend, readMayAttend } from './live'
import { mayUseMedia } from './media'
import * as people from './people'
import { itemsToDrawOn, mayDrawOn } from './practice'
import { startVariedNetwork } from './testing/variedNetwork'
import { attemptsToReview, attemptsWithNoMarker, maySeeProgress, visibleProgress } from './work'

const idsIn = async (query) =>
  (await query.clearSelect().select('id').execute()).map(({ id }) => id)

/** For each subject, `filter` gives just the rows that `predicate` allows. */
async function expectAgreement(name, subjects, rows, predicate, filter) {
  const verdicts = new Set()
  for (const subject of subjects) {
    const allowed = []
    for (const row of rows) {
      const verdict = Boolean(await predicate(subject, row))
      verdicts.add(verdict)
      if (verdict) allowed.push(row.id)
    }
    const found = await filter(subject)
    const foundIds = Array.isArray(found) ? found : await idsIn(found)
    const label = `${name}, for ${subject.user?.id ?? subject.id ?? subject}`
    expect.soft(foundIds.toSorted(), label).toEqual(allowed.toSorted())
  }
  expect.soft(verdicts.size, `${name} both allows and refuses`).toBe(2)
}

// Where the product needs only one side, the other is written here over the rows themselves.
test.each([1, 2])('each predicate agrees with its filter in network %i', async (seed) => {
  const { callers, network, rows } = await startVariedNetwork(seed)
  const staff = callers.filter(({ user }) => user.role !== 'student')
  const students = rows.users.filter(({ role }) => role === 'student')
  const itemOf = (id) => rows.items.find((item) => item.id === id)
  const isIn = (groupId, userId, role) =>
    rows.groupMembers.some((m) => m.groupId === groupId && m.userId === userId && m.role === role)
  const teaches = ({ user }, groupId) => user.role === 'admin' || isIn(groupId, user.id, 'teacher')
  const reaches = ({ id, groupId }, userId) =>
    isIn(groupId, userId, 'student') ||
    rows.assignmentStudents.some((named) => named.assignmentId === id && named.studentId === userId)
  const everReached = (given, userId) =>
    reaches(given, userId) ||
    rows.pastMembers.some((m) => m.groupId === given.groupId && m.userId === userId)
  function marks(scope, { testId, studentId }) {
    const { ownerId } = itemOf(testId)
    const givens = rows.assignments.filter((a) => a.itemId === testId && everReached(a, studentId))
    return (
      scope.user.role === 'admin' ||
      ownerId === scope.user.id ||
      givens.some((given) => given.createdBy === scope.user.id || teaches(scope, given.groupId))
    )
  }
  const sees = (scope, { id }) => people.seesStudents(scope, [id])
  const agree = (name, rows, predicate, filter, subjects = callers) =>
    expectAgreement(name, subjects, rows, predicate, filter)

  await agree('teaching', rows.groups, (scope, { id }) => teaches(scope, id), people.taughtGroupIds)
  await agree(
    'teaching, one by one',
    rows.groups,
    (scope, { id }) => people.teachesGroups(scope, [id]),
    people.taughtGroupIds,
  )
  await agree('seeing students', rows.users, sees, people.visibleStudentIds)
  await agree(
    'narrowing to visible students',
    students.filter(({ active }) => active),
    sees,
    (scope) => onlyNamed(scope, people.activeStudents(scope), undefined),
  )
  await agree(
    'seeing users',
    rows.users,
    (scope, { id }) =>
      scope.user.role === 'admin' ||
      id === scope.user.id ||
      rows.groupMembers.some(({ groupId, userId }) => userId === id && teaches(scope, groupId)),
    people.visibleUsers,
  )
  await agree(
    'seeing schools',
    rows.schools,
    (scope, { id }) =>
      scope.user.role === 'admin' ||
      id === scope.user.schoolId ||
      rows.groups.some((group) => group.schoolId === id && teaches(scope, group.id)),
    people.visibleSchools,
  )

  await agree(
    'being reached',
    rows.assignments,
    ({ user }, assignment) => reaches(assignment, user.id),
    (scope) => assignmentsOf(scope),
  )
  await agree(
    'being assigned',
    rows.users,
    async (item, user) => user.active && isAssigned(network, item.id, user.id),
    (item) => assignedStudents(network, item.id),
    rows.items,
  )
  const mayChangeAssignment = (scope, { createdBy, groupId }) =>
    staff.includes(scope) && (createdBy === scope.user.id || teaches(scope, groupId))
  await agree('changing assignments', rows.assignments, mayChangeAssignment, changeableAssignments)
  await agree(
    'reading assignments',
    rows.assignments,
    (scope, given) =>
      mayChangeAssignment(scope, given) ||
      (reaches(given, scope.user.id) && itemOf(given.itemId).status !== 'draft'),
    readableAssignments,
  )

  await agree('owning', rows.items, items.isOwner, (scope) =>
    scope.from('items').where(items.ownedBy(scope)),
  )
  await agree('changing items', rows.items, items.mayChange, items.changeableItems)
  await agree('the Library', rows.items, (_, item) => items.isInLibrary(item), items.libraryItems)
  const teachers = staff.filter(({ user }) => user.role === 'teacher')
  await agree('reusing', rows.items, items.mayReuse, items.itemsOnOffer, teachers)
  const isBorrowed = (item, { createdBy }) =>
    item.itemType === 'class' && items.isInLibrary(item) && createdBy !== item.ownerId
  await agree('managing', rows.items, items.mayManage, (scope) =>
    rows.items
      .filter(
        (item) =>
          items.mayChange(scope, item) ||
          (item.status !== 'draft' &&
            rows.assignments.some(
              (a) => a.itemId === item.id && teaches(scope, a.groupId) && !isBorrowed(item, a),
            )),
      )
      .map(({ id }) => id),
  )
  await agree('copying', rows.items, items.mayCopy, items.copyableItems)
  await agree('drawing on for practice', rows.items, mayDrawOn, itemsToDrawOn)
  await agree('working on', rows.items, items.mayWorkOn, items.itemsToWorkOn)
  await agree('reading items', rows.items, items.mayRead, items.readableItems)
  const itemIds = rows.items.map(({ id }) => id)
  await agree(
    'naming',
    rows.items,
    async (scope, item) =>
      (await items.mayRead(scope, item)) ||
      rows.attempts.some((it) => it.testId === item.id && it.studentId === scope.user.id) ||
      isAssigned(scope, item.id, scope.user.id),
    async (scope) => [...(await items.readNameable(scope, itemIds))],
  )
  await agree('using media', rows.media, mayUseMedia, async (scope) => {
    const readable = await idsIn(items.readableItems(scope))
    const isShown = (id) =>
      rows.mediaLinks.some(({ mediaId, itemId }) => mediaId === id && readable.includes(itemId))
    const isTheirs = (ownerId) =>
      scope.user.role === 'admin' || (teachers.includes(scope) && ownerId === scope.user.id)
    return rows.media.filter(({ id, ownerId }) => isTheirs(ownerId) || isShown(id)).map((m) => m.id)
  })

  await agree(
    'seeing attempts',
    rows.attempts,
    (scope, attempt) => maySeeAttempt(scope, attempt, itemOf(attempt.testId)),
    visibleAttempts,
  )
  await agree('seeing progress', rows.progress, maySeeProgress, visibleProgress)
  await agree('being asked to mark', rows.attempts, marks, attemptsToReview, staff)
  const teaching = (user) => ({ user: { ...user, role: 'teacher' } })
  await agree(
    'having nobody to mark it',
    rows.attempts,
    (_, attempt) => !staff.some(({ user }) => user.active && marks(teaching(user), attempt)),
    attemptsWithNoMarker,
    [network],
  )

  await agree(
    'attending',
    rows.groups,
    (scope, { id }) => mayAttend(scope, { groupId: id }),
    async (scope) => (await attendedGroupIds(scope).execute()).map((row) => row.id ?? row.groupId),
  )
  await agree(
    'staying in a room',
    rows.groups,
    async ({ user }, { id }) => (await readMayAttend(network, id))(user),
    async (scope) => (await attendedGroupIds(scope).execute()).map((row) => row.id ?? row.groupId),
  )

  await agree(
    'counting in totals',
    students,
    (scope, student) =>
      student.active && (maySeeSchoolTotals(scope.user, student.schoolId) || sees(scope, student)),
    (scope) => countableStudents(scope),
    staff,
  )
  await agree('having made a report', rows.reports, madeReport, reportsMade)
})

test('queries put deadlines where core does, to the millisecond', async () => {
  const { network, rows, now } = await startVariedNetwork(3)
  const moments = [0, 10, 20, 30, 40].flatMap((minutes) =>
    [0, 1].map((ms) => now + minutes * MINUTE_MS + ms),
  )
  const testOf = ({ testId }) => rows.items.find(({ id }) => id === testId)

  await expectAgreement(
    'staying open',
    moments,
    rows.items,
    (moment, item) => (closingTime(item) ?? Infinity) >= moment,
    (moment) => network.from('items').where(staysOpenUntil(moment)),
  )
  await expectAgreement(
    'being closed',
    moments,
    rows.items,
    (moment, item) => statusAt(item, moment) === 'closed',
    (moment) => network.from('items').where(statusColumn(moment), '=', 'closed'),
  )
  const given = fc.sample(
    fc.record({
      extendedTo: fc.constantFrom(null, now + 20 * MINUTE_MS, now + 40 * MINUTE_MS),
      overrides: fc.boolean(),
      extraTimeMin: fc.constantFrom(0, 7),
    }),
    { seed: 1, numRuns: rows.attempts.length },
  )
  const ownTests = new Map()
  await network.write(async (scope) => {
    const studentIds = [...new Set(rows.attempts.map(({ studentId }) => studentId))]
    await scope.insertAll(
      'allowances',
      studentIds
        .slice(1)
        .map((studentId, at) => ({ studentId, extraTimePercent: [25, 100][at % 2] })),
    )
    for (const [at, attempt] of rows.attempts.entries()) {
      const { overrides, ...extension } = given[at]
      const { studentId, testId } = attempt
      const overridesClosedAt = overrides && extension.extendedTo ? testOf(attempt).closedAt : null
      if (at % 4)
        await storeExtension(scope, testId, studentId, { ...extension, overridesClosedAt })
      ownTests.set(attempt.id, await testFor(scope, testOf(attempt), studentId))
    }
  })
  await expectAgreement(
    'running out of time',
    Array.from({ length: 51 }, (_, minutes) => now + minutes * MINUTE_MS + (minutes % 2)),
    rows.attempts,
    (moment, attempt) => (deadlineOf(attempt, ownTests.get(attempt.id)) ?? Infinity) < moment,
    async (moment) => {
      const attempts = withDeadlines(network.from('attempts'))
      const ended = await attempts.select('attempts.id').where(attemptEndsBefore(moment)).execute()
      return ended.map(({ id }) => id)
    },
  )
})
