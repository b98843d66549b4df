/* eslint-disable lingui/no-unlocalized-strings -- these are the names of columns */
import { sql, type SqlBool } from 'kysely'
import { nameColumns } from '../../platform/db/search'
import type { Tables } from '../../platform/db/tables'
import { deleted, kept, wiped, type Holding, type Person, type Rows } from './holding'

const ERASED_NAME = 'Erased person'

const is = sql<SqlBool>

const byAddress = (by: string): Rows =>
  deleted(by, { where: ({ email }) => is`${sql.ref(by)} = ${email}` })

const reportFiles: Rows['files'] = (ids) =>
  sql`select 'reports/' || id || '.pdf' as key from reports where id in ${ids}`

/** Any report on a group, school or network that they were ever in may print their name. */
const mayNameThem = ({ id, schoolId, networkId }: Person) => is`
  "scopeId" in (${networkId}, ${schoolId}) or "scopeId" in (
    select "groupId" from "groupMembers" where "userId" = ${id}
    union select "groupId" from "pastMembers" where "userId" = ${id}
    union select "schoolId" from "pastPlacements" where "userId" = ${id}
  )`

/**
 * What every table holds of a person, and how that is exported and erased. A test
 * fails for a table or column that is missing here. What past figures rest on stays, without a name.
 */
export const HOLDINGS: { [Table in keyof Tables]?: Holding<Tables[Table]> } = {
  // Their work
  attempts: {
    rows: [
      deleted('studentId', { where: ({ id }) => is`"studentId" = ${id} and state <> 'graded'` }),
      wiped('studentId', { where: ({ id }) => is`"studentId" = ${id} and state = 'graded'` }),
    ],
    columns: `id networkId testId studentId attemptNumber reopenings reopenedAt retakeAllowedAt state
      holdReason totalPercent startedAt deadlineAt finishedAt submittedAt syncedLate timeUnverified
      firstFinishedAt decision regradedAt paper scores overrides`,
    wiped: { answers: '[]', answersAtDeadline: null, otherAnswers: null, deviceId: null },
    json: 'scores overrides answers answersAtDeadline otherAnswers',
  },
  progress: {
    rows: [wiped('studentId')],
    columns: 'id networkId classId studentId updatedAt finishedAt classRevision completedBlockIds',
    wiped: { answers: '[]', viewings: '[]' },
    json: 'completedBlockIds answers viewings',
  },
  results: {
    rows: [kept('studentId')],
    columns: 'studentId testId networkId finishedAt',
    withheld: 'result totals responses',
  },
  extensions: {
    rows: [deleted('studentId')],
    columns: 'studentId testId networkId extendedTo overridesClosedAt extraTimeMin',
  },
  allowances: { rows: [deleted('studentId')], columns: 'studentId networkId extraTimePercent' },
  excusals: { rows: [kept('studentId')], columns: 'studentId itemId networkId' },
  feedback: {
    rows: [deleted('studentId'), kept('markedBy', { exportOnly: 'itemId markedAt' })],
    columns: `workId questionId revision networkId itemId studentId commentIds note markedBy
      markedAt`,
    json: 'commentIds',
  },
  stockComments: {
    // They are shared by all who were given them, and `feedback` holds only their ids.
    rows: [
      kept('id', {
        where: ({ id }) => is`"itemId" in (select "itemId" from feedback where "studentId" = ${id})
          and exists (select 1 from feedback where "studentId" = ${id}
            and "commentIds" like '%"' || "stockComments".id || '"%')`,
      }),
    ],
    columns: 'id networkId itemId questionId text score createdAt',
  },
  termComments: {
    rows: [deleted('studentId')],
    columns: 'groupId termId subjectKey studentId networkId text',
  },
  assignmentStudents: { rows: [kept('studentId')], columns: 'assignmentId studentId networkId' },
  recoveredWork: {
    rows: [deleted('studentId')],
    columns: `id networkId studentId studentName itemId itemType title attemptNumber signed keptAt
      finishedAt percent answers`,
    json: 'answers',
  },
  returnedWork: {
    rows: [deleted('studentId')],
    columns: 'networkId studentId itemId era deviceId receivedAt restoreId outcome',
  },

  // Their devices
  receipts: {
    rows: [deleted('studentId')],
    columns: `studentId itemId networkId firstFetchedAt fetchedRevision downloadedAt
      firstDownloadedAt lastAssignedAt`,
  },
  devices: { rows: [deleted('studentId')], columns: 'studentId deviceId networkId lastSyncAt' },
  deviceDownloads: { rows: [deleted('studentId')], columns: 'studentId itemId deviceId networkId' },

  // Live classes and notices
  liveSessions: {
    rows: [kept('teacherId')],
    columns: 'id networkId groupId teacherId classId title startAt durationMin endsAt state',
    withheld: 'muted lastSeq speakerId turnId recording recordedClassId',
  },
  liveAttendance: {
    rows: [deleted('studentId')],
    columns: 'sessionId studentId networkId presentMs countedUntil',
  },
  liveAnswers: {
    rows: [deleted('studentId')],
    columns: 'questionId studentId networkId choice share answeredAt',
    json: 'choice',
  },
  chatMessages: {
    rows: [deleted('userId')],
    columns: 'sessionId seq id networkId userId text sentAt',
  },
  raisedHands: { rows: [deleted('userId')], columns: 'sessionId userId networkId raisedAt' },
  roomPresence: {
    // The process that holds the row writes it again, without them.
    rows: [deleted('attendees', { where: ({ id }) => is`attendees like ${`%"${id}"%`}` })],
    columns: 'sessionId networkId expiresAt',
    withheld: 'holderId attendees',
  },
  notifications: {
    // A notice names an item, never a person, and may be addressed to others too.
    rows: [
      kept('id', {
        where: ({ id }) =>
          is`id in (select "notificationId" from "notificationTargets" where "targetId" = ${id})`,
      }),
    ],
    columns: 'id networkId kind title sessionId itemId itemType at createdAt',
  },
  notificationTargets: {
    rows: [deleted('targetId')],
    columns: 'targetId notificationId networkId',
  },
  notificationReads: { rows: [deleted('userId')], columns: 'userId notificationId networkId' },

  // What they made. Classes and tests are the school's, with the uploads that they show.
  items: {
    rows: [kept('ownerId')],
    columns: `id networkId ownerId itemType status visibility title subject gradeLevel sourceId dueAt
      createdAt updatedAt`,
    withheld: `search originId revision closedAt timeLimitMin passThreshold startCode shuffleQuestions
      shuffleOptions answersReleasedAt mediaBytes topics partIds questions blocks renewals passages
      freeForPractice`,
  },
  assignments: {
    rows: [kept('createdBy')],
    columns: 'id networkId itemId groupId reason sourceTestId topicId createdBy createdAt',
  },
  media: {
    rows: [
      deleted('ownerId', {
        where: ({ id }) => is`"ownerId" = ${id} and state <> 'uploading'
          and not exists (select 1 from "mediaLinks" where "mediaId" = media.id)`,
        files: (ids) => sql`select "storageKey" as key from "mediaFiles" where "mediaId" in ${ids}`,
        exportOnly: '',
      }),
      wiped('ownerId'),
    ],
    columns: 'id networkId kind state filename contentType bytes workItemId',
    // With no date, the next sweep clears away an upload that is unfinished.
    wiped: { ownerId: null, touchedAt: 0 },
  },
  reports: {
    rows: [
      deleted('createdBy', { files: reportFiles }),
      deleted('scopeId', { files: reportFiles }),
      deleted('scopeId', { files: reportFiles, where: mayNameThem, exportOnly: '' }),
    ],
    columns: 'id networkId createdBy creatorRole scope scopeId testId title at createdAt',
  },

  // The record of changes
  auditEntries: {
    rows: [deleted('userId'), kept('actorId', { exportOnly: 'id at action itemId groupId' })],
    columns: 'id networkId at action actorId userId itemId groupId attemptId before after',
    json: 'before after',
  },
  testChanges: {
    rows: [kept('changedBy')],
    columns: 'testId networkId changedAt changedBy',
    withheld: 'questionIds regroups doneUpTo',
  },
  yearEnds: { rows: [kept('plannedBy')], columns: 'networkId termId plannedBy', withheld: 'plan' },
  erasures: { rows: [kept('userId')], columns: 'userId erasedAt' },

  // Signing in
  tokens: {
    rows: [byAddress('email'), deleted('cardHolderId')],
    columns: 'email cardHolderId expiresAt',
    withheld: 'hash',
  },
  signInCards: {
    rows: [deleted('studentId'), kept('issuedBy', { exportOnly: 'issuedAt' })],
    columns: 'studentId networkId issuedBy issuedAt',
    withheld: 'hash',
  },
  // These are how their devices are told.
  endedTokens: { rows: [kept('userId')], columns: 'userId expiresAt', withheld: 'hash' },
  revocations: { rows: [kept('userId')], columns: 'userId kind', withheld: 'mark' },
  signInCodes: {
    rows: [byAddress('email')],
    columns: 'email source wrongTries expiresAt',
    withheld: 'hash',
  },
  limitCounts: {
    rows: [deleted('subject'), byAddress('subject')],
    columns: 'subject kind count expiresAt',
  },
  issuedCodes: {
    rows: [deleted('userId'), wiped('issuedBy', { exportOnly: 'id issuedAt' })],
    columns: 'id networkId userId issuedBy issuedAt',
    wiped: { issuedByName: ERASED_NAME },
  },

  // Where they were, which decides the figures that they count in
  groupMembers: { rows: [kept('userId')], columns: 'groupId userId networkId role joinedAt' },
  pastMembers: { rows: [kept('userId')], columns: 'groupId userId networkId role joinedAt leftAt' },
  pastPlacements: {
    rows: [kept('userId')],
    columns: 'userId networkId schoolId role active placedAt endedAt',
  },
  staleStudents: { rows: [kept('studentId', { exportOnly: '' })], columns: 'networkId studentId' },
  studentTallies: {
    rows: [kept('studentId', { exportOnly: '' })],
    columns: 'studentId termId networkId schoolId assessed averages inDifficulty results timeZone',
  },
  users: {
    rows: [wiped('id')],
    columns: 'id networkId schoolId role active createdAt placedAt',
    wiped: {
      displayName: ERASED_NAME,
      ...nameColumns(ERASED_NAME),
      email: null,
      username: null,
      usernameKey: null,
      authId: 'erased',
    },
  },

  // Nothing of anyone
  backupFolders: { columns: 'path' },
  backupRuns: { columns: 'outcome at bytes encrypted warnings' },
  earlierParts: { columns: 'classId untilRevision networkId questions blocks passages' },
  formulae: { columns: 'id networkId drawn usedAt' },
  groups: { columns: 'id networkId schoolId name gradeLevel search sortKey archivedAt previousId' },
  imports: { columns: 'itemId networkId source digest fingerprints' },
  itemTopics: { columns: 'itemId topicId networkId' },
  questionIndex: {
    columns: `id itemId networkId questionId savedAt kind topicId origin promptHash wholeHash keyHash passageHash wording
      explained suitsPractice characters search`,
  },
  questionCopies: { columns: 'id networkId question' },
  itemWords: { columns: 'itemId networkId savedAt words' },
  unindexedItems: { columns: 'itemId networkId revision' },
  jobs: { columns: 'id kind payload runAt waitingSince tries claim' },
  liveQuestions: { columns: 'id networkId sessionId number state atSeconds', withheld: 'question' },
  liveRecordings: {
    rows: [kept('teacherId')],
    columns: 'sessionId networkId teacherId seconds hasScreen',
  },
  liveStreams: {
    columns: 'sessionId networkId clips lastClipAt nextClip encoderId heldUntil segments',
  },
  // These two go with their row of `media`.
  mediaFiles: {
    columns: 'mediaId version networkId storageKey name contentType bytes pieceHashes',
  },
  mediaLinks: { columns: 'itemId mediaId networkId shownIn' },
  pastGroupSchools: { columns: 'groupId networkId schoolId endedAt' },
  networks: { columns: 'id name createdAt timeZone language' },
  restores: { columns: 'id place backupAt restoredAt rehearsal' },
  schools: { columns: 'id networkId name search sortKey' },
  secrets: { columns: 'id value' },
  tallies: { columns: 'networkId termId schoolId tally' },
  terms: { columns: 'id networkId name from to' },
  topics: { columns: 'id networkId name search sortKey' },
}

export const everyHolding = () => Object.entries(HOLDINGS) as [keyof Tables, Holding][]
