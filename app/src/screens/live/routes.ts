import { STAFF_ROLES } from '@hybrid-school/core'
import type { DomainRoutes } from '../../navigation/types'

declare module '../../navigation/types' {
  interface ScreenParams {
    LiveRoom: { sessionId: string }
    /** With an id, the form changes that session. */
    ScheduleLive: { sessionId?: string } | undefined
  }
}

export const liveRoutes: DomainRoutes = {
  tabs: { Schedule: async () => (await import('./ScheduleScreen')).ScheduleScreen },
  screens: {
    LiveRoom: {
      path: 'live/:sessionId',
      roles: [...STAFF_ROLES, 'student'],
      fullWidth: true,
      load: async () => (await import('./room/LiveRoomScreen')).LiveRoomScreen,
    },
    ScheduleLive: {
      path: 'schedule-live-class/:sessionId?',
      roles: STAFF_ROLES,
      load: async () => (await import('./ScheduleLiveScreen')).ScheduleLiveScreen,
    },
  },
}
