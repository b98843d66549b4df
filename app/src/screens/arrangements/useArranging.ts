import type { StudentArrangements } from '@hybrid-school/core'
import { useMutation, useQueryClient } from '@tanstack/react-query'

export interface ArrangingProps {
  given: StudentArrangements
  name: string
  onDone: () => void
}

/** Held work may be judged again and a mark may leave the figures, so everything is refreshed. */
export function useArranging<Input>(arrange: (input: Input) => Promise<unknown>) {
  const queries = useQueryClient()
  return useMutation({ mutationFn: arrange, onSettled: () => void queries.invalidateQueries() })
}
