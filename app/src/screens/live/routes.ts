import type { DomainRoutes } from '../../navigation/types'

declare module '../../navigation/types' {
  interface ScreenParams {
    LiveRoom: { sessionId: string }
    ScheduleLive: undefined
  }
}

const staff = ['teacher', 'admin'] as const

export const liveRoutes: DomainRoutes = {
  tabs: { Schedule: async () => (await import('./ScheduleScreen')).ScheduleScreen },
  screens: {
    LiveRoom: {
      path: 'live/:sessionId',
      roles: [...staff, 'student'],
      fullWidth: true,
      load: async () => (await import('./room/LiveRoomScreen')).LiveRoomScreen,
    },
    ScheduleLive: {
      path: 'schedule-live-class',
      roles: staff,
      load: async () => (await import('./ScheduleLiveScreen')).ScheduleLiveScreen,
    },
  },
}
