import { useIsFocused } from '@react-navigation/native'
import { useQueryClient } from '@tanstack/react-query'
import { ANALYTICS_KEY } from '../../api/analytics'

const REFRESH_EVERY_MS = 10_000

/** Query options that fetch again whenever a screen comes into view, and while it stays there. */
export const useLive = () => ({
  subscribed: useIsFocused(),
  staleTime: 0,
  refetchInterval: REFRESH_EVERY_MS,
})

/** For what is costly to work out: it is fetched when its screen comes into view, and then left. */
export const useFreshOnView = () => ({ ...useLive(), refetchInterval: false as const })

export function useRefreshAnalytics() {
  const queries = useQueryClient()
  return () => queries.invalidateQueries({ queryKey: ANALYTICS_KEY })
}
