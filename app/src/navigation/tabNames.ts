import { phrase, type Phrase } from '@hybrid-school/core'
import type { TabName } from './types'

export const TAB_NAMES: Record<TabName, Phrase> = {
  Home: phrase('Home'),
  Offline: phrase('Offline'),
  Results: phrase('Results'),
  Dashboard: phrase('Dashboard'),
  Analytics: phrase('Analytics'),
  Library: phrase('Library'),
  Schedule: phrase(/* translators: the tab of live classes */ 'Schedule'),
  Console: phrase('Console'),
  Profile: phrase('Profile'),
}
