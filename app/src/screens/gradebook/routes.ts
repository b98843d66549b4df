import { STAFF_ROLES } from '@hybrid-school/core'
import type { GradebookChoice } from '../../api/gradebook'
import type { DomainRoutes } from '../../navigation/types'

declare module '../../navigation/types' {
  interface ScreenParams {
    /** With neither `subject` nor `anySubject`, a teacher's opens on their own subject. */
    Gradebook: (Partial<GradebookChoice> & { anySubject?: 'yes' }) | undefined
    /** It opens on the paper of `studentId`. */
    PaperMarks: GradebookChoice & { testId: string; studentId?: string }
    /** With `studentId`, only that student's page. */
    TakeHome: GradebookChoice & { studentId?: string }
  }
}

const screens = () => import('./screens')

export const gradebookRoutes: DomainRoutes = {
  screens: {
    Gradebook: {
      path: 'gradebook',
      roles: STAFF_ROLES,
      load: async () => (await screens()).GradebookScreen,
    },
    PaperMarks: {
      path: 'paper-marks/:groupId/:testId',
      roles: STAFF_ROLES,
      load: async () => (await screens()).PaperMarksScreen,
    },
    TakeHome: {
      path: 'take-home/:groupId',
      roles: STAFF_ROLES,
      load: async () => (await screens()).TakeHomeScreen,
    },
  },
}
