import type { AttemptReview, ReviewKind } from '@hybrid-school/core'
import { useIsFocused } from '@react-navigation/native'
import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query'
import { useEffect, useEffectEvent, useState } from 'react'
import { useStore } from 'zustand'
import { attemptReviewQuery, reviewListQuery } from '../../api/review'
import { deviceEngine } from '../../offline/engine/deviceEngine'
import { listenToKeys } from '../../platform/keys'
import { useAccount, useApi } from '../../stores/session'
import type { useLive } from '../analytics/useLive'

export function useReviewList(kind: ReviewKind, options?: ReturnType<typeof useLive>) {
  return useInfiniteQuery({
    ...reviewListQuery(useApi(), kind),
    ...options,
    select: ({ pages }) => ({
      entries: pages.flatMap(({ items }) => items),
      total: pages[0]?.total ?? 0,
    }),
  })
}

/** A change to one attempt. It can move any list and any figure, so all of them are refreshed. */
export function useAttemptChange<Input>(change: (input: Input) => Promise<AttemptReview>) {
  const api = useApi()
  const queries = useQueryClient()
  return useMutation({
    mutationFn: change,
    onSuccess: (review) =>
      queries.setQueryData(attemptReviewQuery(api, review.id).queryKey, review),
    onSettled: () => void queries.invalidateQueries(),
  })
}

export function useMarkQueue() {
  const account = useAccount()
  const [queue] = useState(() => deviceEngine.partsOf(account).marks!)
  return { queue, queued: useStore(queue.state) }
}

/** Shortcuts, by `KeyboardEvent.key` with letters in lower case, while the screen is in front. */
export function useKeys(actions: Partial<Record<string, () => void>>) {
  const isFocused = useIsFocused()
  const take = useEffectEvent((key: string) => {
    const action = actions[key] ?? actions[key.toLowerCase()]
    action?.()
    return !!action
  })
  useEffect(() => (isFocused ? listenToKeys((key) => take(key)) : undefined), [isFocused])
}
