import { STAFF_ROLES, type Coverage } from '@hybrid-school/core'
import type { DomainRoutes } from '../../navigation/types'
import type { FilterParams, Offer, QuestionParams, ViewParams } from './viewParams'

/** With neither `subject` nor `anySubject`, a teacher's opens on their own subject. */
type AnalyticsParams = FilterParams & { scope?: Coverage; scopeId?: string; anySubject?: 'yes' }

declare module '../../navigation/types' {
  interface TabParams {
    Analytics: AnalyticsParams | undefined
  }
  interface ScreenParams {
    Insight: ViewParams
    TopicResults: ViewParams & { topic: string }
    ViewStudents: ViewParams & { topic?: string; show: 'assessed' | 'inDifficulty' | 'coverage' }
    AssignRemedial: ViewParams & Offer & { topic?: string }
    /** `answer` is the id of the like answers whose students it opens on. */
    QuestionAnswers: QuestionParams & { answer?: string }
    ShowQuestion: QuestionParams
    TestResults: { testId: string; groupId?: string; termId?: string }
    /** `show` is `graded`, `toReview`, a band of the distribution, or nothing for everyone. */
    TestStudents: { testId: string; groupId?: string; termId?: string; show?: string }
    ClassResults: { classId: string; groupId?: string }
    /** `show` is a status, or the block at which they stopped. */
    ClassStudents: { classId: string; groupId?: string; show: string }
  }
}

// One module for them all, or the chart library would be moved into the web app's first load.
const screens = () => import('./screens')

export const analyticsRoutes: DomainRoutes = {
  tabs: {
    Analytics: async () => (await screens()).AnalyticsScreen,
    Results: async () => (await screens()).OwnResultsScreen,
  },
  screens: {
    Insight: {
      path: 'results/:scope/:scopeId',
      roles: STAFF_ROLES,
      load: async () => (await screens()).InsightScreen,
    },
    TopicResults: {
      path: 'results/:scope/:scopeId/topic',
      roles: [...STAFF_ROLES, 'student'],
      load: async () => (await screens()).TopicScreen,
    },
    ViewStudents: {
      path: 'results/:scope/:scopeId/students',
      roles: STAFF_ROLES,
      load: async () => (await screens()).ViewStudentsScreen,
    },
    AssignRemedial: {
      path: 'remedial/:scope/:scopeId',
      roles: STAFF_ROLES,
      load: async () => (await screens()).AssignRemedialScreen,
    },
    QuestionAnswers: {
      path: 'answers/:scope/:scopeId/:ofTest/:questionId',
      roles: STAFF_ROLES,
      load: async () => (await screens()).QuestionAnswersScreen,
    },
    ShowQuestion: {
      path: 'show/:scope/:scopeId/:ofTest/:questionId',
      roles: STAFF_ROLES,
      load: async () => (await screens()).ShowQuestionScreen,
    },
    TestResults: {
      path: 'test-results/:testId',
      roles: STAFF_ROLES,
      load: async () => (await screens()).TestResultsScreen,
    },
    TestStudents: {
      path: 'test-results/:testId/students',
      roles: STAFF_ROLES,
      load: async () => (await screens()).TestStudentsScreen,
    },
    ClassStudents: {
      path: 'class-results/:classId/students',
      roles: STAFF_ROLES,
      load: async () => (await screens()).ClassStudentsScreen,
    },
    ClassResults: {
      path: 'class-results/:classId',
      roles: STAFF_ROLES,
      load: async () => (await screens()).ClassResultsScreen,
    },
  },
  companion: {
    roles: ['student'],
    load: async () => (await import('./KeepOwnResults')).KeepOwnResults,
  },
}
