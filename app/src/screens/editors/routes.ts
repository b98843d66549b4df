import type { DomainRoutes } from '../../navigation/types'

declare module '../../navigation/types' {
  interface ScreenParams {
    /** Without an id, the editor starts a new one. */
    ClassEditor: { classId?: string } | undefined
    TestEditor: { testId?: string } | undefined
  }
}

const roles = ['teacher', 'admin'] as const

// One module for both, so that the drag library stays out of the web app's first load.
const editors = () => import('./EditorScreens')

export const editorsRoutes: DomainRoutes = {
  screens: {
    ClassEditor: {
      path: 'edit/class/:classId?',
      roles,
      load: async () => (await editors()).ClassEditorScreen,
    },
    TestEditor: {
      path: 'edit/test/:testId?',
      roles,
      load: async () => (await editors()).TestEditorScreen,
    },
  },
}
