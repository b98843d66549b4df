import {
  DAY_MS,
  formatPercent,
  joinFacts,
  REOPENED_FOR_MS,
  standingAttempt,
  t,
  type StudentArrangements,
} from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { giveSecondChance, type SecondChance } from '../../api/arrangements'
import { failureMessage } from '../../api/failure'
import { Banner, Button, confirm, Inline, Row, RowList, toast } from '../../components/ui'
import { useApi } from '../../stores/session'
import { useArranging, type ArrangingProps } from './useArranging'

type Attempts = StudentArrangements['attempts']

function describeState({ state, totalPercent }: Attempts[number]) {
  if (state === 'graded') return t('Score {percent}', { percent: formatPercent(totalPercent) })
  if (state === 'submitted') return t('Not counted')
  return state === 'inProgress' ? t('In progress') : t('Awaiting review')
}

export function AttemptList({ attempts, onOpen }: { attempts: Attempts; onOpen: () => void }) {
  const navigation = useNavigation()
  if (attempts.length === 0) return null
  const standing = attempts.length > 1 && standingAttempt(attempts)
  return (
    <RowList>
      {attempts.map((attempt) => (
        <Row
          key={attempt.id}
          title={t('Attempt {number}', { number: attempt.attemptNumber ?? 1 })}
          detail={joinFacts(
            describeState(attempt),
            attempt === standing && attempt.state === 'graded' && t('This one counts'),
          )}
          onPress={() => {
            onOpen()
            navigation.navigate('Review', { attemptId: attempt.id })
          }}
        />
      ))}
    </RowList>
  )
}

function confirmChance(chance: SecondChance, name: string, { own }: StudentArrangements) {
  const sentences = [
    chance === 'retake'
      ? t(
          'They start again with no answers. This attempt stays on record, and counts until the new one is marked.',
        )
      : t('They go on from their answers, and have no mark until they submit again.'),
    chance === 'reopen' &&
      own.timeLimitMin !== null &&
      t('The timer starts again now, with {minutes, plural, one {# minute} other {# minutes}}.', {
        minutes: own.timeLimitMin,
      }),
    own.closed &&
      t('The test has closed, so it opens to them for {days} days.', {
        days: REOPENED_FOR_MS / DAY_MS,
      }),
  ]
  return confirm({
    title:
      chance === 'retake'
        ? t('Allow {name} a retake?', { name })
        : t('Reopen the attempt of {name}?', { name }),
    message: sentences.filter(Boolean).join(' '),
    confirmLabel: chance === 'retake' ? t('Allow retake') : t('Reopen'),
  })
}

export function SecondChances({ given, name, onDone }: ArrangingProps) {
  const api = useApi()
  const latest = given.attempts.at(-1)
  const giving = useArranging((chance: SecondChance) => giveSecondChance(api, latest!.id, chance))
  if (!latest || latest.state === 'inProgress') return null
  if (latest.retakeAllowedAt) {
    const message = given.own.closed
      ? t('The retake was not taken in time. A later due date opens it again.')
      : t('A retake is open.')
    return <Banner tone="neutral" message={message} />
  }

  const button = (chance: SecondChance) => ({
    busy: giving.isPending && giving.variables === chance,
    disabled: giving.isPending && giving.variables !== chance,
    async onPress() {
      if (!(await confirmChance(chance, name, given))) return
      giving.mutate(chance, {
        onSuccess() {
          onDone()
          toast(t('Done. {name} is told at their next connection.', { name }))
        },
      })
    },
  })
  return (
    <>
      <Inline>
        <Button grow variant="secondary" label={t('Reopen attempt')} {...button('reopen')} />
        <Button grow variant="secondary" label={t('Allow a retake')} {...button('retake')} />
      </Inline>
      {giving.error && <Banner tone="bad" message={failureMessage(giving.error)} />}
    </>
  )
}
