import { joinFacts, phrase, t, type Phrase } from '@hybrid-school/core'
import type { Route } from '@react-navigation/native'
import { TAB_NAMES } from './tabNames'
import type { ScreenParams } from './types'

/** What kind of screen it is, never whose: a shared browser's history keeps these. */
const KINDS: Record<string, Phrase> = {
  ...TAB_NAMES,
  AssignRemedial: phrase('Assign remedial'),
  ClassEditor: phrase('Class editor'),
  ClassPlayer: phrase(/* translators: a lesson */ 'Class'),
  ClassResults: phrase('Class results'),
  ClassStudents: phrase('Students of a class'),
  FinishedWork: phrase('Finished work'),
  Gradebook: phrase('Gradebook'),
  GroupWork: phrase('Work by group'),
  Inbox: phrase('Notifications'),
  Insight: phrase('Results'),
  ItemList: phrase('My classes and tests'),
  LibraryItem: phrase('From the Library'),
  LiveRoom: phrase('Live class'),
  PaperMarks: phrase('Paper marks'),
  QuestionAnswers: phrase('Answers to a question'),
  Report: phrase('Report'),
  RecoveredWork: phrase('Recovered work'),
  Review: phrase('Answers'),
  Marking: phrase('Mark essays'),
  ReviewList: phrase('Needs review'),
  RosterGroup: phrase('Group'),
  ImportQuestions: phrase('Import questions'),
  RosterImport: phrase('Import roster'),
  RosterUser: phrase('Person'),
  ScheduleLive: phrase('Schedule live class'),
  SealedTest: phrase('Sealed test'),
  ShowQuestion: phrase('A question for the class'),
  SignInAgain: phrase('Sign in'),
  SignInCards: phrase('Sign-in cards'),
  History: phrase('Who did what'),
  TakeHome: phrase('Take-home pages'),
  Terms: phrase('Terms'),
  TestEditor: phrase('Test editor'),
  TestResults: phrase('Test results'),
  TestRunner: phrase('Test'),
  TestStudents: phrase('Students of a test'),
  TopicResults: phrase('Topic results'),
  ViewStudents: phrase('Students'),
  YearEnd: phrase('End the year'),
} satisfies Record<Exclude<keyof ScreenParams, 'Tabs'>, Phrase>

/** A tab goes by its own name. */
export function browserTitle(_options: unknown, route?: Route<string>) {
  const kind = route && KINDS[route.name]
  return joinFacts(kind && t(kind), t('Hybrid School'))
}
