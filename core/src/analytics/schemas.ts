import * as z from 'zod'
import { GivenInstant, Id, Instant, optionalText, pageOf, PageQuery } from '../common'
import { ItemType } from '../content'
import { t } from '../messages'

/** Whose results a view covers. `test` is everyone who was given one test, on that test alone. */
export const Coverage = z.enum(['student', 'group', 'school', 'network', 'test'])
export type Coverage = z.infer<typeof Coverage>

export const AnalyticsParams = z.object({ scope: Coverage, scopeId: Id })
export type AnalyticsParams = z.infer<typeof AnalyticsParams>

const PeriodEdge = z.union([GivenInstant, z.iso.date()], {
  error: () => t('Give a date, such as 2027-01-31.'),
})

/** The query of every route under /analytics/:scope/:scopeId. */
export const AnalyticsFilter = z.object({
  subject: optionalText(100).optional(),
  testId: Id.optional(),
  /** Both ends are included. A date with no time is that whole day in the network's time zone. */
  from: PeriodEdge.optional(),
  to: PeriodEdge.optional(),
  /** A period by name, in place of `from` and `to`. */
  termId: Id.optional(),
  /** Another term, whose figures are set beside these. */
  compareTermId: Id.optional(),
})
export type AnalyticsFilter = z.infer<typeof AnalyticsFilter>

export const TopicFilter = AnalyticsFilter.extend({ topic: optionalText(100).optional() })
export type TopicFilter = z.infer<typeof TopicFilter>

export const TopicPageQuery = TopicFilter.extend(PageQuery.shape)
export type TopicPageQuery = z.infer<typeof TopicPageQuery>

/** How a set of students is doing, on one topic or over all of them. */
export const Performance = z.object({
  /** Null when nobody is assessed. */
  averagePercent: z.number().nullable(),
  assessed: z.int(),
  notAssessed: z.int(),
  inDifficulty: z.int(),
  /** Of all the students, assessed or not. Null when there are none. */
  difficultyPercent: z.number().nullable(),
})
export type Performance = z.infer<typeof Performance>

export const TopicPerformance = Performance.extend({
  topic: z.string(),
  averagePercent: z.number(),
  difficultyPercent: z.number(),
  /** The mean of the assessed students' thresholds. */
  threshold: z.number(),
  /** How many of the assessed have too few scored questions to be sure of. */
  thinEvidence: z.int(),
  /** How many of those in difficulty might not be, once a teacher has read their essays. */
  unconfirmed: z.int(),
})
export type TopicPerformance = z.infer<typeof TopicPerformance>

export const TrendPoint = z.object({
  /** Such as "2027-01". Months with no results are left out. */
  month: z.string(),
  averagePercent: z.number(),
  assessed: z.int(),
})
export type TrendPoint = z.infer<typeof TrendPoint>

export const Summary = Performance.extend({
  students: z.int(),
  /** Essays that await review, and so are in no figure yet. */
  waitingEssays: z.int(),
  /** The topic that needs attention first comes first. Only topics with a result are listed. */
  topics: z.array(TopicPerformance),
  trend: z.array(TrendPoint),
})
export type Summary = z.infer<typeof Summary>

export const ComparisonRow = Performance.extend({
  scope: z.enum(['group', 'school']),
  scopeId: Id,
  name: z.string(),
  students: z.int(),
  /** Whether the viewer may open its own view. */
  canOpen: z.boolean(),
  /** With `compareTermId`, if it had students then. A group that went up has the figures of the one that it was. */
  earlier: Performance.optional(),
})
export type ComparisonRow = z.infer<typeof ComparisonRow>

/** GET /analytics/:scope/:scopeId/comparison?topic= : a view's `comparison`, on one topic. */
export const Comparison = z.object({ items: z.array(ComparisonRow) })
export type Comparison = z.infer<typeof Comparison>

/** GET /analytics/:scope/:scopeId */
export const Analytics = Summary.extend({
  ...AnalyticsParams.shape,
  name: z.string(),
  /** The name of a group's or a student's school. */
  school: z.string().optional(),
  /** A network's schools or a school's groups, most in difficulty first. Otherwise empty. */
  comparison: z.array(ComparisonRow),
  /** In many students' view of one test, while essays wait: the figures of the test's analysis. */
  graded: z.object({ attempts: z.int(), averagePercent: z.number().nullable() }).optional(),
  /** With `compareTermId`. A group is compared with the one that it was then, which `name` names. */
  earlier: Summary.extend({ term: z.string(), name: z.string() }).optional(),
})
export type Analytics = z.infer<typeof Analytics>

export const StudentName = z.object({ studentId: Id, displayName: z.string() })
export type StudentName = z.infer<typeof StudentName>

/** Where to find a student in a list wider than a group. A school's own lists leave out `school`. */
export const Whereabouts = z.object({
  school: z.string().optional(),
  /** For a teacher, only the groups that they teach. */
  groups: z.array(z.string()).optional(),
})
export type Whereabouts = z.infer<typeof Whereabouts>

export const ListedStudent = StudentName.extend(Whereabouts.shape)
export type ListedStudent = z.infer<typeof ListedStudent>

/** One student on one topic. */
export const TopicStanding = z.object({
  averagePercent: z.number(),
  threshold: z.number(),
  inDifficulty: z.boolean(),
  tests: z.int(),
  questions: z.int(),
  waitingEssays: z.int(),
  thinEvidence: z.boolean(),
  /** In difficulty, but full marks on essays that only keywords have scored would end that. */
  unconfirmed: z.boolean(),
})
export type TopicStanding = z.infer<typeof TopicStanding>

export const Difficulty = z.object({
  ...ListedStudent.shape,
  topic: z.string(),
  ...TopicStanding.shape,
})
export type Difficulty = z.infer<typeof Difficulty>

/** GET /analytics/:scope/:scopeId/difficulty?topic= : a row per student and topic, lowest first. */
export const DifficultyPage = pageOf(Difficulty).extend({
  /** Rows on all pages. */
  total: z.int(),
  /** Further rows that the figures count, of students whom the viewer may not see by name. */
  unnamed: z.int(),
})
export type DifficultyPage = z.infer<typeof DifficultyPage>

export const AssessedQuery = TopicPageQuery.extend({ only: z.enum(['inDifficulty']).optional() })
export type AssessedQuery = z.infer<typeof AssessedQuery>

/** GET /analytics/:scope/:scopeId/students?topic=&only= : the students behind an average, lowest first. */
export const AssessedPage = pageOf(
  ListedStudent.extend({ averagePercent: z.number(), topicsBelow: z.int() }),
).extend({ total: DifficultyPage.shape.total, unnamed: DifficultyPage.shape.unnamed })
export type AssessedPage = z.infer<typeof AssessedPage>

/** GET /analytics/:scope/:scopeId/heat-map, for a group or a student. */
export const HeatMap = z.object({
  topics: z.array(z.string()),
  /** By name. `cells` follow `topics`; null is "not assessed". */
  rows: z.array(
    StudentName.extend({
      averagePercent: z.number().nullable(),
      cells: z.array(TopicStanding.nullable()),
    }),
  ),
})
export type HeatMap = z.infer<typeof HeatMap>

/** GET /analytics/:scope/:scopeId/filters?subject=&from=&to= : the choices that have results, newest test first. */
export const FilterChoices = z.object({
  subjects: z.array(z.string()),
  /** For a teacher, where there are several: the one that most of their published work is in. */
  ownSubject: z.string().optional(),
  tests: z.array(z.object({ testId: Id, title: z.string(), subject: z.string() })),
})
export type FilterChoices = z.infer<typeof FilterChoices>

/**
 * Where a student stands with a test. `downloaded`: it is on their device, where finished work may
 * be waiting. `held`: their work waits for a teacher to accept it. `missed`: it closed untaken.
 */
export const TestStatus = z.enum([
  'graded',
  'awaitingReview',
  'held',
  'setAside',
  'inProgress',
  'downloaded',
  'notStarted',
  'missed',
  'excused',
])
export type TestStatus = z.infer<typeof TestStatus>

export const TestWork = z.object({
  status: TestStatus,
  attemptId: Id.nullable(),
  totalPercent: z.number().nullable(),
  finishedAt: Instant.nullable(),
  syncedLate: z.boolean(),
  /** The last sync of the device that holds the test, or else of any of the student's. */
  lastSyncAt: Instant.nullable(),
})
export type TestWork = z.infer<typeof TestWork>

export const Unassessed = ListedStudent.extend({
  status: z.enum([...TestStatus.options, 'notAssigned']),
  /** The test that the status speaks of; null when they were given none, or it is a colleague's private one. */
  testId: Id.nullable(),
  testTitle: z.string().nullable(),
  lastSyncAt: Instant.nullable(),
})
export type Unassessed = z.infer<typeof Unassessed>

/** GET /analytics/:scope/:scopeId/silence?topic= : who is not assessed, and why. Only those that the viewer may see. */
export const UnassessedPage = pageOf(Unassessed).extend({ total: z.int() })
export type UnassessedPage = z.infer<typeof UnassessedPage>

export const StudentTest = TestWork.extend({
  /** Null for a colleague's private test, whose title and attempt are withheld too. */
  testId: Id.nullable(),
  title: z.string(),
  subject: z.string(),
  dueAt: Instant.nullable(),
  passThreshold: z.int(),
  answersReleased: z.boolean(),
  topics: z.array(
    z.object({
      topic: z.string(),
      earned: z.number(),
      possible: z.number(),
      waitingEssays: z.int(),
    }),
  ),
})
export type StudentTest = z.infer<typeof StudentTest>

/** GET /analytics/student/:scopeId/tests?topic= : tests taken or given, newest first. */
export const StudentTestPage = pageOf(StudentTest)
export type StudentTestPage = z.infer<typeof StudentTestPage>

const beforeAndAfter = {
  /** The topic average over work finished before the remedial work was sent. */
  beforePercent: z.number().nullable(),
  /** The same since the student finished it or, if they have not, since it was sent. Null until there is some. */
  afterPercent: z.number().nullable(),
}

/** How the topic average of some students has moved. */
export const AverageChange = z.object({
  /** Students with results both before and after. Once there are any, both averages are theirs alone. */
  reassessed: z.int(),
  ...beforeAndAfter,
})
export type AverageChange = z.infer<typeof AverageChange>

export const FollowUp = z.object({
  assignmentId: Id,
  itemType: ItemType,
  /** Null for a colleague's private item, whose title is withheld too. */
  itemId: Id.nullable(),
  title: z.string(),
  /** Null when it was sent for no one topic: the averages then cover all of the item's topics. */
  topic: z.string().nullable(),
  sentAt: Instant,
  sent: z.int(),
  finished: z.int(),
  /** Of those who finished it. */
  ...AverageChange.shape,
  /** Of the rest, for comparison: low scorers tend to rise with no help at all. Null when all finished. */
  unfinished: AverageChange.nullable(),
  students: z.array(
    StudentName.extend({ finished: z.boolean(), canWithdraw: z.boolean(), ...beforeAndAfter }),
  ),
})
export type FollowUp = z.infer<typeof FollowUp>

/** GET /analytics/:scope/:scopeId/remedial?topic= : newest first, for students that the viewer may see. */
export const FollowUpPage = pageOf(FollowUp)
export type FollowUpPage = z.infer<typeof FollowUpPage>

/** GET /analytics/weakest-topics : up to five, over every group that the caller teaches. */
export const WeakestTopics = z.object({
  students: z.int(),
  assessed: z.int(),
  /** Only topics with somebody in difficulty. */
  topics: z.array(
    TopicPerformance.extend({
      /** The groups where somebody is in difficulty on it, most first. */
      groups: z.array(
        z.object({ groupId: Id, name: z.string(), students: z.int(), inDifficulty: z.int() }),
      ),
    }),
  ),
})
export type WeakestTopics = z.infer<typeof WeakestTopics>
