import type { Difficulty, StudentName } from '@hybrid-school/core'
import { useQuery, useQueryClient } from '@tanstack/react-query'
import {
  allDifficultyQuery,
  classAnalysisQuery,
  heatMapQuery,
  participationQuery,
} from '../../../api/analytics'
import { useApi } from '../../../stores/session'
import { groupIdOf, selectionOf, type ViewParams } from '../viewParams'

export interface Candidate extends StudentName {
  difficulty?: Difficulty
}

/** Those in difficulty, lowest first, then the rest of the roster. With no roster, only the first. */
function candidatesOf(flagged: Difficulty[], roster?: StudentName[]): Candidate[] {
  const others = new Map(roster?.map((student) => [student.studentId, student]))
  const first = flagged.filter(({ studentId }) => !roster || others.delete(studentId))
  return [...first.map((difficulty) => ({ ...difficulty, difficulty })), ...others.values()]
}

/** Whom remedial work can be sent to. Fetched once, so that the list holds still under the teacher's thumb. */
export function useCandidates(view: ViewParams, topic: string | undefined, classId?: string) {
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

  return useQuery({
    queryKey: ['remedial-candidates', selection, topic, classId],
    async queryFn() {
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
