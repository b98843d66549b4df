import { MAX_PAGE_SIZE, t, type ReviewEntry } from '@hybrid-school/core'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { failureMessage } from '../../api/failure'
import { acceptAllWork } from '../../api/review'
import { Banner, Button, toast } from '../../components/ui'
import { useApi } from '../../stores/session'
import { isHandedIn } from './lateWords'

export function AcceptAll({ held }: { held: ReviewEntry[] }) {
  const api = useApi()
  const queries = useQueryClient()
  const late = held.filter(isHandedIn).slice(0, MAX_PAGE_SIZE)
  const accepting = useMutation({
    mutationFn: (ids: string[]) => acceptAllWork(api, ids),
    onSuccess: ({ accepted }) =>
      toast(
        t('{count, plural, one {# late test} other {# late tests}} accepted.', {
          count: accepted.length,
        }),
      ),
    onSettled: () => void queries.invalidateQueries(),
  })
  if (late.length === 0) return null
  return (
    <>
      {accepting.error && <Banner tone="bad" message={failureMessage(accepting.error)} />}
      <Button
        variant="secondary"
        compact
        icon="checkmark-done-outline"
        label={t('Accept all late work ({count})', { count: late.length })}
        busy={accepting.isPending}
        onPress={() => accepting.mutate(late.map(({ id }) => id))}
      />
    </>
  )
}
