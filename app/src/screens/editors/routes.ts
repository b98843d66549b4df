import { STAFF_ROLES } from '@hybrid-school/core'
import type { DomainRoutes } from '../../navigation/types'

declare module '../../navigation/types' {
  interface ScreenParams {
    /** Without an id, the editor starts a new one. */
    ClassEditor: { classId?: string } | undefined
    TestEditor: { testId?: string } | undefined
    ImportQuestions: undefined
  }
}

// One module for both, so that the drag library stays out of the web app's first load.
const editors = () => import('./EditorScreens')

export const editorsRoutes: DomainRoutes = {
  screens: {
    ClassEditor: {
      path: 'edit/class/:classId?',
      roles: STAFF_ROLES,
      load: async () => (await editors()).ClassEditorScreen,
    },
    ImportQuestions: {
      path: 'bring-questions',
      roles: STAFF_ROLES,
      load: async () => (await import('../importing/ImportQuestionsScreen')).ImportQuestionsScreen,
    },
    TestEditor: {
      path: 'edit/test/:testId?',
      roles: STAFF_ROLES,
      load: async () => (await editors()).TestEditorScreen,
    },
  },
}
