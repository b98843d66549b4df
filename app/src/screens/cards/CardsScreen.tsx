import { handleOf, joinFacts, MAX_CARDS_AT_ONCE, t, type CardHolder } from '@hybrid-school/core'
import { useMutation, useQuery } from '@tanstack/react-query'
import { failureMessage } from '../../api/failure'
import { taughtGroupsQuery } from '../../api/items'
import { cardHoldersQuery, issueCards } from '../../api/roster'
import {
  Button,
  SideButton,
  confirm,
  EmptyNote,
  FocusCard,
  LongRowList,
  Page,
  PickerField,
  QueryView,
  Row,
  toast,
} from '../../components/ui'
import type { ScreenProps } from '../../navigation/types'
import { dayName } from '../../offline/timeWords'
import { useApi } from '../../stores/session'
import { NewCards } from './NewCards'

/** Asks first if it ends anybody's card. */
async function mayIssue(students: CardHolder[]) {
  const holders = students.filter(({ issuedAt }) => issuedAt)
  if (!holders[0]) return true
  const [count, name] = [holders.length, holders[0].displayName]
  return confirm({
    title: t('{count, plural, one {Replace the card of {name}?} other {Replace # cards?}}', {
      count,
      name,
    }),
    message: t(
      '{count, plural, one {The old card stops} other {The old cards stop}} working at once, on every device. No work is lost, but none is sent until the new card is used.',
      { count },
    ),
    confirmLabel: t('Replace and print'),
    destructive: true,
  })
}

export function CardsScreen({ route, navigation }: ScreenProps<'SignInCards'>) {
  const api = useApi()
  const { studentId } = route.params ?? {}
  const groups = useQuery({ ...taughtGroupsQuery(api), enabled: !studentId })
  const groupId = studentId ? undefined : (route.params?.groupId ?? groups.data?.[0]?.id)
  const chosen = !!(studentId ?? groupId)
  const query = useQuery({ ...cardHoldersQuery(api, { groupId, studentId }), enabled: chosen })
  const issuing = useMutation({
    async mutationFn(asked: CardHolder[]) {
      // A colleague may have printed some since the list was read.
      const { data: current = [] } = await query.refetch({ throwOnError: true })
      const askedIds = new Set(asked.map(({ studentId }) => studentId))
      const students = current
        .filter(({ studentId }) => askedIds.has(studentId))
        .slice(0, MAX_CARDS_AT_ONCE)
      if (students.length === 0 || !(await mayIssue(students))) return null
      return issueCards(
        api,
        students.map(({ studentId }) => studentId),
      )
    },
    onError: (error) => toast(failureMessage(error), 'bad'),
    onSettled: () => void query.refetch(),
    gcTime: 0,
  })
  if (issuing.data) return <NewCards {...issuing.data} onDone={issuing.reset} />

  const { mutate: issue, isPending: busy } = issuing

  const header = (
    <>
      {groupId && (
        <PickerField
          label={t('Group')}
          options={groups.data?.map(({ id, label }) => ({ value: id, label })) ?? []}
          value={groupId}
          onChange={(id) => navigation.setParams({ groupId: id })}
        />
      )}
      {chosen ? (
        <QueryView query={query} needsConnection>
          {(students) => <Summary students={students} busy={busy} onIssue={issue} />}
        </QueryView>
      ) : (
        <QueryView query={groups}>{() => <NoStudents />}</QueryView>
      )}
    </>
  )
  return (
    <Page back narrow scroll={false} title={t('Sign-in cards')}>
      <LongRowList
        header={header}
        items={query.data ?? []}
        keyOf={({ studentId }) => studentId}
        renderRow={(student) => {
          const { displayName: name, issuedAt } = student
          const day = issuedAt && dayName(Date.parse(issuedAt), query.dataUpdatedAt)
          return (
            <Row
              title={name}
              detail={joinFacts(
                handleOf(student),
                day ? t('Card made {day}', { day }) : t('No card'),
              )}
              action={
                <SideButton
                  icon="print-outline"
                  label={issuedAt ? t('Replace') : t(/* translators: a verb */ 'Print')}
                  accessibilityLabel={
                    issuedAt
                      ? t('Replace the card of {name}', { name })
                      : t('Print a card for {name}', { name })
                  }
                  disabled={busy}
                  onPress={() => issue([student])}
                />
              }
            />
          )
        }}
      />
    </Page>
  )
}

const NoStudents = () => (
  <EmptyNote
    icon="people-outline"
    title={t('No students here')}
    detail={t('Ask your administrator to add you to a group that has students.')}
  />
)

interface SummaryProps {
  students: CardHolder[]
  busy: boolean
  onIssue: (students: CardHolder[]) => void
}

/** Its main action is for those who lack a card, so that a newcomer costs nobody theirs. */
function Summary({ students, busy, onIssue }: SummaryProps) {
  if (students.length === 0) return <NoStudents />
  const lacking = students.filter(({ issuedAt }) => !issuedAt)
  const count = lacking.length
  return (
    <FocusCard
      title={t(
        '{count, plural, =0 {Everyone has a card} one {# student has no card} other {# students have no card}}',
        { count },
      )}
      detail={t(
        'A card signs its owner in on any device, with no e-mail. A new card ends the old one.',
      )}
      action={
        count > 0 ? { label: t('Print cards'), busy, onPress: () => onIssue(lacking) } : undefined
      }
    >
      {count < students.length && students.length > 1 && (
        <Button
          variant="linkOnNavy"
          label={t('Replace every card')}
          disabled={busy}
          onPress={() => onIssue(students)}
        />
      )}
    </FocusCard>
  )
}
