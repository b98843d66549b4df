import type { Cast } from '../../server/src/testing/storedReleases'

const PARTS = ['', '/filters', '/difficulty', '/students', '/silence', '/remedial']

/** Every view of the analytics, whole and filtered, as whom to ask and for what. */
export function figureRequests({ people, ids }: Pick<Cast, 'people' | 'ids'>) {
  const students = ['ana', 'ben', 'cy', 'dee', 'fay'].map((name) => `student/${people[name]!.id}`)
  const group = `group/${ids.group}`
  const views = [`network/${ids.network}`, `school/${ids.school}`, group, ...students]
  const filters = ['', `?testId=${ids.test}`, '?from=2000-01-01&to=2100-01-01']
  const paths = [
    ...views.flatMap((view) => PARTS.map((part) => view + part)),
    ...[group, ...students].map((view) => `${view}/heat-map`),
    ...students.map((view) => `${view}/tests`),
  ]
  return [
    ...paths.flatMap((path) =>
      filters.map((filter) => ({ as: 'admin', path: `/analytics/${path}${filter}` })),
    ),
    ...[
      '/analytics/weakest-topics',
      `/analytics/school/${ids.school}`,
      `/tests/${ids.test}/analysis?groupId=${ids.group}`,
    ].map((path) => ({ as: 'teacher', path })),
  ]
}
