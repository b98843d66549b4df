import { ClassStatus, describeStatus, t, type ClassAnalysis } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { classAnalysisQuery } from '../../../api/analytics'
import { OfflineBanner, Page, QueryView, Row } from '../../../components/ui'
import type { ScreenProps } from '../../../navigation/types'
import { useApi } from '../../../stores/session'
import { Score, ShortList, SomeStudents, WHOLE_PAGE } from '../parts'
import { useOpenStudent } from '../views/useOpenStudent'
import { STATUS_LOOKS } from '../statusLooks'
import { useLive, useRefreshAnalytics } from '../useLive'
import { describeWork } from '../words'

const UNFINISHED_FIRST: ClassStatus[] = ['notStarted', 'downloaded', 'inProgress', 'finished']

interface ClassStudentListProps {
  students: ClassAnalysis['items']
  first?: number
}

export function ClassStudentList({ students, first }: ClassStudentListProps) {
  const open = useOpenStudent()
  const ordered = UNFINISHED_FIRST.flatMap((status) =>
    students.filter((student) => student.status === status),
  )
  return (
    <ShortList items={ordered} moreLabel={t('Show more students')} first={first}>
      {(student) => (
        <Row
          key={student.studentId}
          {...STATUS_LOOKS[student.status]}
          title={student.displayName}
          detail={describeWork(student)}
          trailing={student.status === 'inProgress' && <Score percent={student.percent} />}
          onPress={() => open(student.studentId)}
        />
      )}
    </ShortList>
  )
}

function partOf(show: string, { counts, blocks, items }: ClassAnalysis) {
  const status = ClassStatus.safeParse(show).data
  if (status) {
    const students = items.filter((student) => student.status === status)
    return { title: describeStatus(status), count: counts[status], students }
  }
  const place = blocks.findIndex(({ blockId }) => blockId === show)
  return {
    title:
      place < 0
        ? t('Stopped at a removed part')
        : t('Stopped at part {number}', { number: place + 1 }),
    count: blocks[place]?.stoppedHere ?? 0,
    students: items.filter(({ stoppedAt }) => stoppedAt === show),
  }
}

/** The students behind a headline figure of a class, or those who stopped at one of its blocks. */
export function ClassStudentsScreen({ route }: ScreenProps<'ClassStudents'>) {
  const { classId, groupId, show } = route.params
  const query = useQuery({ ...classAnalysisQuery(useApi(), classId, groupId), ...useLive() })
  return (
    <Page
      back
      title={query.data?.title ?? t('Class')}
      eyebrow={t('Class results')}
      onRefresh={useRefreshAnalytics()}
    >
      {query.data && <OfflineBanner />}
      <QueryView query={query}>
        {(analysis) => {
          const { students, ...part } = partOf(show, analysis)
          return (
            <SomeStudents {...part} named={students.length}>
              <ClassStudentList students={students} first={WHOLE_PAGE} />
            </SomeStudents>
          )
        }}
      </QueryView>
    </Page>
  )
}
