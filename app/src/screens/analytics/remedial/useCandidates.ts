import { fold, type Difficulty, type StudentName } from '@hybrid-school/core'
import { useQuery, useQueryClient } from '@tanstack/react-query'
import {
  allDifficultyQuery,
  classAnalysisQuery,
  heatMapQuery,
  participationQuery,
  practiceQuery,
  responsesQuery,
} from '../../../api/analytics'
import { useApi } from '../../../stores/session'
import { groupIdOf, selectionOf, type Offer, type ViewParams } from '../viewParams'
import { describePractised } from '../words'

export interface Candidate extends StudentName {
  /** Ticked to begin with. */
  inNeed?: boolean
  difficulty?: Difficulty
  detail?: string
}

/** Those in difficulty, lowest first, then the rest of the roster. With no roster, only the first. */
function candidatesOf(flagged: Difficulty[], roster?: StudentName[]): Candidate[] {
  const others = new Map(roster?.map((student) => [student.studentId, student]))
  const first = flagged.filter(({ studentId }) => !roster || others.delete(studentId))
  return [
    ...first.map((difficulty) => ({ ...difficulty, difficulty, inNeed: true })),
    ...others.values(),
  ]
}

/** Whom remedial work can be sent to. Fetched once, so that the list holds still under the teacher's thumb. */
export function useCandidates(view: ViewParams & Offer, topic: string | undefined) {
  const { classId, ofTest, questionId, answer, practice } = view
  const api = useApi()
  const queries = useQueryClient()
  const selection = selectionOf(view)
  const fresh = { staleTime: 0 }

  async function readRoster() {
    const { scope, scopeId } = view
    if (classId)
      return (
        await queries.fetchQuery({ ...classAnalysisQuery(api, classId, groupIdOf(view)), ...fresh })
      ).items
    if (scope === 'test')
      return (await queries.fetchQuery({ ...participationQuery(api, scopeId), ...fresh })).items
    if (scope === 'school' || scope === 'network') return undefined
    return (await queries.fetchQuery({ ...heatMapQuery(api, selection), ...fresh })).rows
  }

  async function readWhoAnswered(testId: string, questionId: string) {
    const query = responsesQuery(api, selection, testId, questionId)
    const { items } = await queries.fetchQuery({ ...query, ...fresh })
    const students = items.find(({ id }) => id === answer)?.students ?? []
    return students.map((student) => ({ ...student, inNeed: true }))
  }

  async function readWhoPractised() {
    const { topics } = await queries.fetchQuery({ ...practiceQuery(api, selection), ...fresh })
    const students = topics.find((each) => fold(each.topic) === fold(topic ?? ''))?.students ?? []
    return students.map((student) => ({
      ...student,
      inNeed: student.struggling,
      detail: describePractised(student),
    }))
  }

  return useQuery({
    queryKey: [
      'remedial-candidates',
      selection,
      topic,
      { classId, ofTest, questionId, answer, practice },
    ],
    async queryFn(): Promise<Candidate[]> {
      if (ofTest && questionId) return readWhoAnswered(ofTest, questionId)
      if (practice) return readWhoPractised()
      const flagged = topic
        ? queries.fetchQuery({ ...allDifficultyQuery(api, { ...selection, topic }), ...fresh })
        : []
      return candidatesOf(...(await Promise.all([flagged, readRoster()])))
    },
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
    meta: { persist: false },
  })
}
