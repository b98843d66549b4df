import type { Class, DemoAccount, MediaInfo, Page as ListPage, Role } from '@hybrid-school/core'
import { expect, type Page } from '@playwright/test'
import { ApiUser } from './api-user'
import type { ServerProcess } from './server-process'

export async function demoAccount(server: ServerProcess, role: string) {
  const { items }: ListPage<DemoAccount> = await (await fetch(`${server.url}/demo/accounts`)).json()
  const account = items.find((candidate) => candidate.role === role)
  if (!account) throw new Error('The demo’s roles are student, teacher and admin.')
  return account
}

export async function enterDemo(page: Page, server: ServerProcess, role: Role) {
  const { displayName } = await demoAccount(server, role)
  await page.goto(server.url)
  await page.getByRole('button', { name: displayName }).click()
  await page.getByRole('navigation').waitFor()
}

/** A screen of the demo: its address under /app/, the buttons to press there, and a text on it. */
export interface Stop {
  as: Role
  path: string
  press?: (string | RegExp)[]
  shows: string | RegExp
  /** The name of what stands in for content on its way, if not in English. */
  loading?: string | RegExp
}

export async function goTo(page: Page, server: ServerProcess, stop: Stop) {
  await page.goto(`${server.url}/app/${stop.path}`)
  await arriveAt(page, stop)
}

/** As `goTo`, in an app that is already running. Its screens are drawn afresh, as by Back. */
export async function moveTo(page: Page, stop: Stop) {
  // Told of the address that it is at, the app would keep its screens and their open sheets.
  const isThere = page.url().endsWith(`/app/${stop.path}`)
  for (const path of isThere ? ['sign-in', stop.path] : [stop.path]) {
    await page.evaluate(
      `history.replaceState(null, '', ${JSON.stringify(`/app/${path}`)}); dispatchEvent(new PopStateEvent('popstate'))`,
    )
    // The app marks the entry as its own once it has drawn it.
    await page.waitForFunction('history.state')
  }
  await arriveAt(page, stop)
}

async function arriveAt(page: Page, { press = [], shows, loading = 'Loading' }: Stop) {
  for (const name of press) {
    const controls = page.getByRole('button', { name }).or(page.getByRole('tab', { name }))
    await controls.first().click()
  }
  await page.getByText(shows).filter({ visible: true }).first().waitFor()
  await expect(page.getByRole('progressbar', { name: loading })).toHaveCount(0, {
    timeout: 60_000,
  })
}

/** The ids in the demo's addresses, which differ with each seeding. */
export async function demoIds(server: ServerProcess) {
  const signIn = async (role: Role) =>
    ApiUser.signIn(server, (await demoAccount(server, role)).email)
  const teacher = await signIn('teacher')
  async function first(list: string) {
    const { items } = await teacher.get<ListPage<{ id: string }>>(list)
    if (!items[0]) throw new Error(`The demo has nothing at ${list}.`)
    return items[0].id
  }
  const lesson = await first('/classes?q=Adding fractions')
  // A new demo is still making its video's small copy, which would change a download under way.
  for (const { type, mediaUrl } of (await teacher.get<Class>(`/classes/${lesson}`)).blocks) {
    if (type !== 'video') continue
    const state = async () => (await teacher.get<MediaInfo>(`${mediaUrl}/info`)).state
    await expect.poll(state, { timeout: 120_000 }).not.toBe('converting')
  }
  return {
    student: (await signIn('student')).id,
    group: await first('/groups?q=6A'),
    lesson,
    openTest: await first('/tests?q=Fractions in everyday life'),
    /** The one with a wrong key. */
    gradedTest: await first('/tests?q=Money and measures'),
    essay: await first('/needs-review?kind=essays'),
  }
}

export type DemoIds = Awaited<ReturnType<typeof demoIds>>

const stopFor =
  (as: Role) =>
  (path: string, shows: Stop['shows'], ...press: (string | RegExp)[]): Stop => ({
    as,
    path,
    press,
    shows,
  })

export const asStudent = stopFor('student')
const asTeacher = stopFor('teacher')
const asAdmin = stopFor('admin')

/** Every screen that staff have, and the main sheets over them. */
export function staffStops(ids: DemoIds) {
  const group = `group/${ids.group}`
  const classEditor = `edit/class/${ids.lesson}`
  const testEditor = `edit/test/${ids.openTest}`
  const testResults = `test-results/${ids.gradedTest}`
  return {
    dashboard: asTeacher('dashboard', 'My classes'),
    groupWork: asTeacher('group-work', 'Move the due date', /Money and measures/),
    signInCards: asTeacher('cards', 'Print cards'),
    gradebook: asTeacher('gradebook', 'Group average'),
    gradebookCell: asTeacher('gradebook', 'History of this mark', /, .*: \d+[.,]\d\s?%/),
    paperMarks: asTeacher(`paper-marks/${ids.group}/${ids.gradedTest}`, 'Give 0 for all'),
    takeHome: asTeacher(`take-home/${ids.group}?studentId=${ids.student}`, 'Amara Okafor'),
    allTests: asTeacher('all/test', 'Money and measures'),
    newClass: asTeacher('edit/class', 'Save draft'),
    classEditor: asTeacher(classEditor, 'Remove', /part 1/i),
    testEditor: asTeacher(testEditor, 'mark the correct one', /question 1/i),
    myQuestions: asTeacher('edit/test', 'of the points', 'Add from my questions'),
    itemMenu: asTeacher(testEditor, 'Make a copy', 'More actions'),
    release: asTeacher(testEditor, 'Close test and release', 'More actions', 'Release answers'),
    reviewList: asTeacher('needs-review/essays', 'wait here for your mark'),
    marking: asTeacher(`review/${ids.essay}`, 'Add a reusable comment', /^Mark question/),
    review: asTeacher(`review/${ids.essay}`, /question 1/i),
    importQuestions: asTeacher('bring-questions', 'Choose files'),
    library: asTeacher('library', 'Commas that change the meaning'),
    libraryItem: asTeacher(`shared/class/${ids.lesson}`, 'Same-sized pieces first', 'Preview'),
    schedule: asTeacher('schedule', 'Fractions: your questions'),
    scheduleLive: asTeacher('schedule-live-class', 'Duration (minutes)'),
    liveRoom: asTeacher('schedule', 'Start class', /^Join/),
    profile: asTeacher('profile', 'Sign out'),
    signInAgain: asTeacher('sign-in', /code/i),
    analytics: asTeacher('analytics', 'Average score per topic'),
    filters: asTeacher('analytics', 'Period', 'Filters'),
    chooseStudent: asTeacher('analytics', 'Amara Okafor', /^Student$/),
    student: asTeacher(`results/student/${ids.student}`, 'Average score per topic'),
    topic: asTeacher(`results/${group}/topic?topic=Fractions`, 'Assign remedial'),
    answers: asTeacher(
      `results/${group}/topic?topic=Fractions`,
      'Tap one for its students',
      'All answers',
    ),
    showQuestion: asTeacher(
      `results/${group}/topic?topic=Fractions`,
      'What did we answer?',
      'Show to the class',
    ),
    students: asTeacher(`results/${group}/students?show=assessed`, 'Lowest average first'),
    remedial: asTeacher(`remedial/${group}?topic=Fractions`, 'Fractions, step by step'),
    practice: asTeacher(`remedial/${group}?topic=Fractions`, 'Easier ones first', /^Make practice/),
    testResults: asTeacher(testResults, 'Check the key'),
    moreTime: asTeacher(testResults, 'Later due date', /^More time, reopen/),
    sealedTest: asTeacher('dashboard', 'On a device', /^End-of-term paper/),
    fixKey: asTeacher(testResults, 'Save and mark again', 'Fix key and mark again'),
    testStudents: asTeacher(`${testResults}/students`, 'Amara Okafor'),
    classResults: asTeacher(`class-results/${ids.lesson}`, 'Students who finished each part'),
    classStudents: asTeacher(`class-results/${ids.lesson}/students?show=finished`, 'students'),
    // A PDF's pages are drawn as they near the window, so wait for something on the first.
    report: asTeacher(`report/${group}`, 'Punctuation'),
    console: asAdmin('console', 'Abel Girma'),
    groups: asAdmin('console', '6 East', /^Groups$/),
    addPerson: asAdmin('console', 'Save', 'Add person'),
    person: asAdmin(`people/${ids.student}`, 'Issue a one-time code'),
    group: asAdmin(`groups/${ids.group}`, 'Amara Okafor'),
    enrol: asAdmin(`groups/${ids.group}`, 'Done', 'Enrol people'),
    backups: asAdmin('console', 'makes no backups by itself', /^Backups/),
    recoveredWork: asTeacher('recovered', 'They count in no result'),
    history: asAdmin('history', 'Changes to'),
    terms: asAdmin('terms', 'Move groups up, and archive last year'),
    yearEnd: asAdmin('terms', 'Teachers go up with their groups', 'End the year'),
    import: asAdmin('import', 'Choose a file'),
    network: asAdmin('analytics', 'Average score per school'),
    allContent: asAdmin('dashboard', 'Needs review'),
  }
}

/** Every screen that students have, and the main sheets over them. */
export function studentStops(ids: DemoIds) {
  const own = `student/${ids.student}`
  return {
    home: asStudent('home', 'Recommended for you'),
    inbox: asStudent('inbox', /^Sent /),
    finishedWork: asStudent('done', 'Money and measures'),
    ownResults: asStudent('results', 'Average score per topic'),
    ownTopic: asStudent(`results/${own}/topic?topic=Fractions`, 'Fractions'),
    ownReport: asStudent(`report/${own}`, 'Amara Okafor'),
    classPlayer: asStudent(`play/${ids.lesson}`, 'Downloaded'),
    testIntro: asStudent(`take/${ids.openTest}`, 'Start test'),
    testRunner: asStudent(`take/${ids.openTest}`, 'Question 3', 'Start test', 'All questions'),
    testResult: asStudent(`take/${ids.gradedTest}`, /^Score /),
    offline: asStudent('offline', 'Adding fractions'),
    waitingRoom: asStudent('home', /^Waiting for/, /^Join/),
    ownProfile: asStudent('profile', 'Sign out'),
    choosePin: asStudent('profile', 'New PIN', 'Set a PIN'),
    signOut: asStudent('profile', 'Sign out?', 'Sign out'),
  }
}
