import { t, type LikeAnswers } from '@hybrid-school/core'
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { giveCredit, responsesQuery } from '../../../api/analytics'
import { failureMessage } from '../../../api/failure'
import { noteItemSaved } from '../../../api/items'
import { toast } from '../../../components/ui'
import { useApi } from '../../../stores/session'
import { useFreshOnView, useRefreshAnalytics } from '../useLive'
import { selectionOf, type QuestionParams } from '../viewParams'

export const useResponses = (params: QuestionParams) =>
  useQuery({
    ...responsesQuery(useApi(), selectionOf(params), params.ofTest, params.questionId),
    ...useFreshOnView(),
  })

export function useCredit({ ofTest, questionId }: QuestionParams) {
  const api = useApi()
  const queries = useQueryClient()
  const refresh = useRefreshAnalytics()
  return useMutation({
    mutationFn: ({ gap, text, credit }: LikeAnswers) =>
      giveCredit(api, ofTest, { questionId, gap, text, credit }),
    async onSuccess(saved) {
      await noteItemSaved(queries, 'test', saved)
      await refresh()
      toast(t('Everyone is marked again, and so is work that syncs later.'))
    },
    onError: (error) => toast(failureMessage(error), 'bad'),
  })
}

export type Crediting = ReturnType<typeof useCredit>
