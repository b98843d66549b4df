import { analyticsRoutes } from '../screens/analytics/routes'
import { cardsRoutes } from '../screens/cards/routes'
import { consoleRoutes } from '../screens/console/routes'
import { dashboardRoutes } from '../screens/dashboard/routes'
import { editorsRoutes } from '../screens/editors/routes'
import { gradebookRoutes } from '../screens/gradebook/routes'
import { homeRoutes } from '../screens/home/routes'
import { libraryRoutes } from '../screens/library/routes'
import { liveRoutes } from '../screens/live/routes'
import { notificationsRoutes } from '../screens/notifications/routes'
import { offlineRoutes } from '../screens/offline/routes'
import { playerRoutes } from '../screens/player/routes'
import { profileRoutes } from '../screens/profile/routes'
import { recoveryRoutes } from '../screens/recovery/routes'
import { reportsRoutes } from '../screens/reports/routes'
import { reviewRoutes } from '../screens/review/routes'
import { runnerRoutes } from '../screens/runner/routes'
import { sealedRoutes } from '../screens/sealed/routes'
import type { DomainRoutes } from './types'

export const domains: DomainRoutes[] = [
  analyticsRoutes,
  cardsRoutes,
  consoleRoutes,
  dashboardRoutes,
  editorsRoutes,
  gradebookRoutes,
  homeRoutes,
  libraryRoutes,
  liveRoutes,
  notificationsRoutes,
  offlineRoutes,
  playerRoutes,
  profileRoutes,
  recoveryRoutes,
  reportsRoutes,
  reviewRoutes,
  runnerRoutes,
  sealedRoutes,
]
