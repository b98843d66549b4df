import type { Route } from '@react-navigation/native'
import type { ScreenParams } from './types'

/** What kind of screen it is, never whose: a shared browser's history keeps these. */
const KINDS: Record<string, string> = {
  AssignRemedial: 'Assign remedial',
  ClassEditor: 'Class editor',
  ClassPlayer: 'Class',
  ClassResults: 'Class results',
  ClassStudents: 'Students of a class',
  FinishedWork: 'Finished work',
  Inbox: 'Notifications',
  Insight: 'Results',
  ItemList: 'My classes and tests',
  LibraryItem: 'From the Library',
  LiveRoom: 'Live class',
  Report: 'Report',
  Review: 'Answers',
  ReviewList: 'Needs review',
  RosterGroup: 'Group',
  RosterImport: 'Import roster',
  RosterUser: 'Person',
  ScheduleLive: 'Schedule live class',
  SignInAgain: 'Sign in',
  TestEditor: 'Test editor',
  TestResults: 'Test results',
  TestRunner: 'Test',
  TestStudents: 'Students of a test',
  TopicResults: 'Topic results',
  ViewStudents: 'Students',
} satisfies Record<Exclude<keyof ScreenParams, 'Tabs'>, string>

/** A tab goes by its own name. */
export const browserTitle = (_options: unknown, route?: Route<string>) =>
  route ? `${KINDS[route.name] ?? route.name} · Hybrid School` : 'Hybrid School'
