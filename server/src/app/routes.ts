import { mistakeRoutes } from '../features/analytics/mistakes/routes'
import { analyticsRoutes } from '../features/analytics/routes'
import { signRoutes } from '../features/analytics/signs/routes'
import { assignmentRoutes } from '../features/assignments/routes'
import { attemptRoutes } from '../features/attempts/routes'
import { auditRoutes } from '../features/audit/routes'
import { authRoutes } from '../features/auth/routes'
import { formulaRoutes } from '../features/formulae/routes'
import { gradebookRoutes } from '../features/gradebook/routes'
import { homeRoutes } from '../features/home/routes'
import { itemRoutes } from '../features/items/routes'
import { liveRoutes } from '../features/live/routes'
import { liveStreamRoutes } from '../features/live/stream/routes'
import { markingRoutes } from '../features/marking/routes'
import { mediaRoutes } from '../features/media/routes'
import { notificationRoutes } from '../features/notifications/routes'
import { personalDataRoutes } from '../features/personalData/routes'
import { practiceRoutes } from '../features/practice/routes'
import { progressRoutes } from '../features/progress/routes'
import { questionFileRoutes } from '../features/questionFiles/routes'
import { questionSearchRoutes } from '../features/questionSearch/routes'
import { recoveryRoutes } from '../features/recovery/routes'
import { reportRoutes } from '../features/reports/routes'
import { rosterRoutes } from '../features/roster/routes'
import { sealingRoutes } from '../features/sealing/routes'
import { syncRoutes } from '../features/sync/routes'
import { socketRoutes } from './socket/routes'

/** Every feature's routes. Each plugin also registers its feature's jobs. */
export const ROUTES = [
  analyticsRoutes,
  mistakeRoutes,
  signRoutes,
  assignmentRoutes,
  attemptRoutes,
  auditRoutes,
  authRoutes,
  formulaRoutes,
  gradebookRoutes,
  homeRoutes,
  itemRoutes,
  liveRoutes,
  liveStreamRoutes,
  markingRoutes,
  mediaRoutes,
  notificationRoutes,
  personalDataRoutes,
  practiceRoutes,
  progressRoutes,
  questionFileRoutes,
  questionSearchRoutes,
  recoveryRoutes,
  reportRoutes,
  rosterRoutes,
  sealingRoutes,
  socketRoutes,
  syncRoutes,
]
