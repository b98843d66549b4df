import {
  describeSign,
  describeWhereabouts,
  joinFacts,
  t,
  type SignedStudent,
} from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { worthALookQuery } from '../../../api/analytics'
import { QueryView, Row, Text, type RowProps } from '../../../components/ui'
import { useApi } from '../../../stores/session'
import { Remark, Section, ShortList } from '../parts'
import { useLive } from '../useLive'
import { useOpenStudent } from '../views/useOpenStudent'

const FRESH_FOR_MS = 60_000

const lookOf = ({ signs }: SignedStudent): Pick<RowProps, 'icon' | 'tone'> =>
  signs[0]?.rule === 'notSynced'
    ? { icon: 'cloud-offline-outline', tone: 'neutral' }
    : { icon: 'eye-outline', tone: 'waiting' }

/** The Dashboard's early signs, over all the groups that one teaches. It waits until there is one. */
export function WorthALook() {
  const openStudent = useOpenStudent()
  const query = useQuery({
    ...worthALookQuery(useApi()),
    ...useLive(),
    staleTime: FRESH_FOR_MS,
    refetchInterval: 5 * FRESH_FOR_MS,
  })
  const count = query.data?.items.length
  if (query.isPending || (count === 0 && query.data?.recovered.length === 0)) return null

  const row = (student: SignedStudent, look = lookOf(student)) => (
    <Row
      key={student.studentId}
      {...look}
      title={joinFacts(student.displayName, describeWhereabouts(student))}
      detail={student.signs.map(describeSign).join('\n')}
      onPress={() => openStudent(student.studentId)}
    />
  )
  return (
    <Section
      title={t('Worth a look')}
      note={
        count
          ? t('{count, plural, one {{count} student} other {{count} students}}', { count })
          : undefined
      }
    >
      <QueryView query={query}>
        {({ items, recovered }) => (
          <>
            {items.length === 0 ? (
              <Remark>
                {t('Nobody stands out by marks, missed tests, practice or a silent phone.')}
              </Remark>
            ) : (
              <ShortList items={items} moreLabel={t('Show more students worth a look')} first={3}>
                {(student) => row(student)}
              </ShortList>
            )}
            {recovered.length > 0 && (
              <>
                <Text variant="button" level={3}>
                  {t('Back on track')}
                </Text>
                <ShortList
                  items={recovered}
                  moreLabel={t('Show more students who are back on track')}
                  first={2}
                >
                  {(student) => row(student, { icon: 'trending-up-outline', tone: 'good' })}
                </ShortList>
              </>
            )}
          </>
        )}
      </QueryView>
    </Section>
  )
}
