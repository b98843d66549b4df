import {
  formatNumber,
  formatPercent,
  joinFacts,
  percentOf,
  sum,
  t,
  type MarkSheet,
  type PaperMarks,
} from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { failureMessage } from '../../api/failure'
import { markSheetQuery, savePaperMarks } from '../../api/gradebook'
import { DateTimeField } from '../../components/DateTimeField'
import {
  Banner,
  Button,
  SideButton,
  Card,
  Columns,
  confirm,
  EmptyNote,
  Inline,
  OfflineBanner,
  Page,
  PickerField,
  QueryView,
  Row,
  RowList,
  SectionTitle,
  Text,
  toast,
} from '../../components/ui'
import type { ScreenProps } from '../../navigation/types'
import { useLeaveGuard } from '../../navigation/useLeaveGuard'
import { UNFINISHED_DATE } from '../../platform/DateTimeInput.types'
import { useApi } from '../../stores/session'
import { useArranging } from '../arrangements/useArranging'
import { savedScores, type Student, type TypedScores } from './paperMarksModel'
import { PasteSheet } from './PasteSheet'
import { ScoreFields } from './ScoreFields'
import { useTypedPapers } from './useTypedPapers'

export function PaperMarksScreen({ route: { params } }: ScreenProps<'PaperMarks'>) {
  const query = useQuery(markSheetQuery(useApi(), params.testId, params))
  if (query.data?.students.length) return <Papers sheet={query.data} {...params} />
  return (
    <Page back title={t('Paper marks')}>
      <QueryView query={query}>
        {() => <EmptyNote icon="people-outline" title={t('No students yet')} />}
      </QueryView>
    </Page>
  )
}

/** The sitting that was entered before, or else the test's due date once that has passed. */
function likelySitting({ students, dueAt }: MarkSheet, studentId?: string) {
  const sat = students.filter(({ paper }) => paper)
  const entered = sat.find((student) => student.studentId === studentId) ?? sat[0]
  const now = new Date().toISOString()
  return entered?.paper?.satAt ?? (dueAt && dueAt < now ? dueAt : now)
}

const confirmReplacing = (students: Student[]) =>
  confirm({
    title: t('Replace {count, plural, one {# attempt} other {# attempts}} with paper marks?', {
      count: students.length,
    }),
    message: t(
      'These students have an attempt of their own: {names}. It stays on record, and counts again if you remove the paper marks.',
      { names: students.map(({ displayName }) => displayName).join(', ') },
    ),
    confirmLabel: t('Replace'),
    destructive: true,
  })

const describeSaved = (student: Student) =>
  student.paper
    ? t('Other marks have been saved meanwhile: {scores}', {
        scores: savedScores(student)
          .map((score) => formatNumber(score))
          .join('; '),
      })
    : t('These marks have been removed meanwhile.')

interface PapersProps {
  sheet: MarkSheet
  testId: string
  studentId?: string
}

/** One paper at a time, as they lie on the pile. */
function Papers({ sheet, testId, studentId: firstId }: PapersProps) {
  const api = useApi()
  const { questions, students } = sheet
  const papers = useTypedPapers(sheet)
  const { changed, scoresOf, isOvertaken } = papers
  const [currentId, setCurrentId] = useState(firstId)
  const [usualSitting, setUsualSitting] = useState(() => likelySitting(sheet, firstId))
  const [satAt, setSatAt] = useState<string | null>(usualSitting)
  const [tried, setTried] = useState(false)
  const [pasting, setPasting] = useState(false)
  const saving = useArranging(async (requests: PaperMarks[]) => {
    for (const request of requests) await savePaperMarks(api, testId, request)
  })

  const place = Math.max(
    0,
    students.findIndex(({ studentId }) => studentId === currentId),
  )
  const [current, next] = [students[place]!, students[place + 1]]
  const redated = satAt !== usualSitting
  useLeaveGuard(changed.length > 0, t('The scores that you typed are not saved.'))

  const fill = (scores: TypedScores) => papers.fill(new Map([[current.studentId, scores]]))
  function settle(choose: (student: Student) => void) {
    choose(current)
    if (saving.error) saving.reset()
  }
  const goOn = () => next && setCurrentId(next.studentId)

  function totalOf(student: Student) {
    const [scores, points] = [scoresOf(student), sum(questions.map(({ points }) => points))]
    return scores && points > 0 ? formatPercent(percentOf(sum(scores), points)) : undefined
  }

  const questionIds = questions.map(({ id }) => id)
  const saySaved = (count: number) =>
    toast(t('Saved for {count, plural, one {# student} other {# students}}.', { count }))

  const onOtherDates = students.flatMap(({ studentId, paper }) =>
    paper && paper.satAt !== satAt
      ? { studentId, scorePerQuestion: paper.scorePerQuestion, seen: paper.scorePerQuestion }
      : [],
  )
  function redate(satAt: string) {
    const request = { satAt, questionIds, marks: onOtherDates }
    saving.mutate([request], {
      onSuccess() {
        setUsualSitting(satAt)
        saySaved(request.marks.length)
      },
    })
  }

  async function save() {
    setTried(true)
    const unfinished = changed.find((student) => !scoresOf(student))
    if (unfinished) {
      setCurrentId(unfinished.studentId)
      return toast(
        t('{name} needs a score for each question.', { name: unfinished.displayName }),
        'bad',
      )
    }
    const overtaken = changed.find(isOvertaken)
    if (overtaken) {
      setCurrentId(overtaken.studentId)
      const name = overtaken.displayName
      return toast(t('{name}: These marks have been changed meanwhile.', { name }), 'bad')
    }
    if (!satAt || satAt === UNFINISHED_DATE) return
    const displaced = changed.filter(({ hasOwnAttempt }) => hasOwnAttempt)
    if (displaced.length > 0 && !(await confirmReplacing(displaced))) return
    const requestFor = (some: Student[], satAt?: string) => ({
      satAt,
      questionIds,
      marks: some.map((student) => ({
        studentId: student.studentId,
        scorePerQuestion: scoresOf(student)!,
        replace: student.hasOwnAttempt,
        seen: papers.seenOf(student),
      })),
    })
    // A correction keeps its own date, unless the teacher has chosen another.
    const requests = [
      requestFor(
        changed.filter(({ paper }) => redated || !paper),
        satAt,
      ),
      requestFor(changed.filter(({ paper }) => !redated && paper)),
    ]
    saving.mutate(
      requests.filter(({ marks }) => marks.length > 0),
      {
        onSuccess() {
          papers.forgetSaved()
          setTried(false)
          saySaved(changed.length)
        },
      },
    )
  }

  const listed = students.filter((student) => student.paper || changed.includes(student))
  return (
    <Page
      back
      eyebrow={sheet.title}
      title={t('Paper marks')}
      action={
        <SideButton icon="clipboard-outline" label={t('Paste')} onPress={() => setPasting(true)} />
      }
      footer={
        <>
          <Button
            grow
            repeatable
            variant="secondary"
            label={t('Next student')}
            disabled={!next}
            onPress={goOn}
          />
          <Button
            grow
            label={t('{count, plural, =0 {Save} other {Save #}}', { count: changed.length })}
            disabled={changed.length === 0}
            busy={saving.isPending}
            onPress={() => void save()}
          />
        </>
      }
    >
      <OfflineBanner message={t('You are offline. Saving needs a connection.')} />
      {saving.error && <Banner tone="bad" message={failureMessage(saving.error)} />}
      <Columns>
        <Card>
          <PickerField
            label={t('Student {number} of {count}', { number: place + 1, count: students.length })}
            options={students.map(({ studentId, displayName }) => ({
              value: studentId,
              label: displayName,
            }))}
            value={current.studentId}
            onChange={setCurrentId}
          />
          {current.hasOwnAttempt && (
            <Banner
              message={t(
                'This student has an attempt of their own. Leave the scores empty to keep it.',
              )}
            />
          )}
          {isOvertaken(current) && (
            <Banner
              tone="accent"
              icon="git-compare-outline"
              message={describeSaved(current)}
              action={{ label: t('Use mine'), onPress: () => settle(papers.insist) }}
            />
          )}
          <ScoreFields
            questions={questions}
            typed={papers.typedBy(current)}
            strict={tried && changed.includes(current)}
            onChange={fill}
            onFinish={goOn}
          />
          <Inline spread>
            <Text variant="section">{totalOf(current) ?? '–'}</Text>
            {changed.includes(current) && (
              <Button
                variant="link"
                label={isOvertaken(current) ? t('Keep theirs') : t('Undo')}
                onPress={() => settle(papers.undo)}
              />
            )}
            <Button
              variant="link"
              label={t('Give 0 for all')}
              onPress={() => fill(Object.fromEntries(questions.map(({ id }) => [id, '0'])))}
            />
          </Inline>
        </Card>
        <>
          <DateTimeField
            label={t('Sat on')}
            hint={t('The marks count in the term and month of this date.')}
            value={satAt}
            onChange={setSatAt}
            error={tried && (!satAt || satAt === UNFINISHED_DATE) ? t('Fill this in.') : undefined}
          />
          {redated && !!satAt && satAt !== UNFINISHED_DATE && onOtherDates.length > 0 && (
            <Button
              variant="secondary"
              label={t(
                'Give this date to {count, plural, one {# saved paper} other {# saved papers}}',
                {
                  count: onOtherDates.length,
                },
              )}
              disabled={saving.isPending}
              onPress={() => redate(satAt)}
            />
          )}
          {listed.length > 0 && (
            <>
              <SectionTitle title={t('On paper')} />
              <RowList>
                {listed.map((student) => (
                  <Row
                    key={student.studentId}
                    title={student.displayName}
                    detail={joinFacts(
                      totalOf(student) ?? t('Scores missing or out of range'),
                      changed.includes(student) ? t('not saved yet') : t('saved'),
                      isOvertaken(student) && t('changed meanwhile'),
                    )}
                    detailColor={scoresOf(student) && !isOvertaken(student) ? undefined : 'bad'}
                    onPress={() => setCurrentId(student.studentId)}
                  />
                ))}
              </RowList>
            </>
          )}
        </>
      </Columns>
      {pasting && (
        <PasteSheet
          sheet={sheet}
          onClose={() => setPasting(false)}
          onPaste={(pasted) => {
            papers.fill(pasted)
            setCurrentId([...pasted.keys()][0])
            setPasting(false)
          }}
        />
      )}
    </Page>
  )
}
