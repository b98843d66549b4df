import {
  commentsIn,
  joinFacts,
  settledMark,
  t,
  type EssayMark,
  type EssayToMark,
  type MarkingSheet,
} from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { useOnline } from '../../api/connectivity'
import { Banner, Button, Card, Inline, Text } from '../../components/ui'
import { essayKey, type QueuedMark } from '../../offline/markQueue'
import { useMarkQueue } from './hooks'
import { showScore } from './reviewModel'

function Waiting({ marks }: { marks: QueuedMark[] }) {
  const count = marks.filter(({ problem }) => !problem).length
  if (useOnline() || count === 0) return null
  const message = t(
    '{count, plural, one {# mark is} other {# marks are}} on this device, waiting to be sent.',
    { count },
  )
  return <Banner tone="waiting" icon="phone-portrait-outline" message={message} />
}

/** For the Dashboard, since a clash can come to light long after the marking. */
export function UnsentMarks() {
  const navigation = useNavigation()
  const marks = Object.values(useMarkQueue().queued)
  const titles = new Map(
    marks.flatMap(({ itemId, title, problem }) => (problem ? [[itemId, title]] : [])),
  )
  return (
    <>
      <Waiting marks={marks} />
      {[...titles].map(([itemId, title]) => (
        <Banner
          key={itemId}
          tone="bad"
          message={t('Some of your marks on “{title}” were not saved.', { title })}
          action={{
            label: t('See why'),
            onPress: () => navigation.navigate('Marking', { itemId }),
          }}
        />
      ))}
    </>
  )
}

interface MarkProblemsProps {
  itemId: string
  /** Absent if the item can no longer be opened. */
  sheet?: MarkingSheet
  showNames?: boolean
  onOpen?(essay: EssayToMark): void
}

/** Marks that the server did not take, each beside the one that stands. */
export function MarkProblems({ itemId, sheet, showNames, onOpen }: MarkProblemsProps) {
  const { queue, queued } = useMarkQueue()
  const marks = Object.values(queued).filter((mark) => mark.itemId === itemId)
  const stock = sheet?.comments ?? []

  function inWords(given: EssayMark) {
    const { score, note } = settledMark(given, stock)
    const comments = commentsIn(given, stock).map(({ text }) => text)
    return joinFacts(showScore(score), ...comments, note) || t('no mark')
  }

  function reasonFor(problem: NonNullable<QueuedMark['problem']>) {
    if (problem.outcome === 'refused') return problem.message
    if (problem.outcome === 'answerChanged')
      return t('The student has changed this answer since you read it.')
    const mark = inWords(problem.mark)
    return problem.markedBy
      ? t('{name} marked this first: {mark}', { name: problem.markedBy, mark })
      : t('Someone else marked this first: {mark}', { mark })
  }

  return (
    <>
      <Waiting marks={marks} />
      {marks.map(({ entry, title, problem }) => {
        if (!problem) return null
        const key = essayKey(entry)
        const essay = sheet?.essays.find((each) => essayKey(each) === key)
        const overrule = essay && problem.outcome === 'clash' && { ...essay, mark: problem.mark }
        return (
          <Card key={key} tone="waiting" role="alert">
            <Text variant="strong">
              {joinFacts(t('Not saved'), showNames && essay?.studentName)}
            </Text>
            <Text>{reasonFor(problem)}</Text>
            <Text>{t('Yours: {mark}', { mark: inWords(entry.mark) })}</Text>
            <Inline>
              {overrule && (
                <Button
                  compact
                  variant="secondary"
                  label={t('Use mine')}
                  onPress={() => void queue.give({ itemId, title }, [[overrule, entry.mark]])}
                />
              )}
              <Button
                compact
                variant="secondary"
                label={overrule ? t('Keep theirs') : t('Discard mine')}
                onPress={() => void queue.drop([key])}
              />
              {essay && (
                <Button
                  variant="link"
                  label={t('Read the answer')}
                  onPress={() => onOpen?.(essay)}
                />
              )}
            </Inline>
          </Card>
        )
      })}
    </>
  )
}
