import { t, type User } from '@hybrid-school/core'
import { useMutation, useQuery } from '@tanstack/react-query'
import { issueCode, latestCodesQuery } from '../../api/roster'
import { Button, Card, SectionTitle, Sheet, Text } from '../../components/ui'
import { dateWords, dayAndTime } from '../../offline/timeWords'
import { useApi } from '../../stores/session'
import { Refusal } from './parts'

export function SignInCodes({ user }: { user: User }) {
  const api = useApi()
  const history = useQuery(latestCodesQuery(api, user.id))
  const issuing = useMutation({
    mutationFn: () => issueCode(api, user.id),
    onSuccess: () => void history.refetch(),
    gcTime: 0,
  })
  const issued = issuing.data
  return (
    <>
      <SectionTitle title={t('Signing in')} />
      <Card>
        <Text color="muted">
          {t(
            'If their e-mail does not arrive, give them a code yourself. Your name is recorded with it.',
          )}
        </Text>
        <Refusal error={issuing.error} />
        <Button
          compact
          variant="secondary"
          icon="key-outline"
          label={t('Issue a one-time code')}
          busy={issuing.isPending}
          onPress={() => issuing.mutate()}
        />
        {history.data?.items.map(({ id, issuedByName, issuedAt }) => (
          <Text key={id} variant="caption">
            {t('Issued by {name} {dayAndTime}', {
              name: issuedByName,
              dayAndTime: dayAndTime(Date.parse(issuedAt), history.dataUpdatedAt),
            })}
          </Text>
        ))}
      </Card>
      {issued && (
        <Sheet title={t('Code for {name}', { name: user.displayName })} onClose={issuing.reset}>
          <Text variant="title" centered selectable>
            {issued.code}
          </Text>
          <Text color="muted">
            {t(
              'They enter {email} on the sign-in screen, and then this code. It works once, until {time}, and is not shown again.',
              { email: issued.email, time: dateWords(issued.expiresAt, 'time') },
            )}
          </Text>
        </Sheet>
      )}
    </>
  )
}
