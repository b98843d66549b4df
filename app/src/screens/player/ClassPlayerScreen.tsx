import { joinFacts, t, type Block, type Class, type HomeItem } from '@hybrid-school/core'
import { Activity, useRef, useState } from 'react'
import type { ScrollView } from 'react-native'
import { isGone } from '../../api/failure'
import { Steps } from '../../components/question'
import { Banner, Button, Page, QueryView, Skeleton, toast } from '../../components/ui'
import type { ScreenProps } from '../../navigation/types'
import { classRef } from '../../offline/records'
import { useStudentWork, useWorkRecords } from '../../offline/StudentWorkProvider'
import { useAssignedItem, useHomeItem } from '../../offline/useAssignedItem'
import { useSaving } from '../../offline/useSaving'
import { WorkBanner } from '../../offline/WorkBanner'
import { DownloadControl } from '../downloads/DownloadControl'
import { classStanding, toHandIn } from './classModel'
import { ClassSummary } from './ClassSummary'
import { RecordedBlock } from './RecordedBlock'

export function ClassPlayerScreen({ route, navigation }: ScreenProps<'ClassPlayer'>) {
  const { classId } = route.params
  const { query, reading } = useAssignedItem('class', classId)
  const listed = useHomeItem(classId)

  if (query.data && !isGone(query.error)) {
    return <Player key={classId} lesson={query.data} listed={listed} leave={navigation.goBack} />
  }
  return (
    <Page back title={listed?.title ?? t('Class')}>
      {reading ? <Skeleton /> : <QueryView query={query}>{() => null}</QueryView>}
    </Page>
  )
}

/** In characters. A text this long is slow to draw, so it is drawn out of sight before its turn. */
const LONG_TEXT = 1000

/** A bare number needs the word. "6º ano" and "6th grade" have their own. */
const eyebrowOf = ({ subject, gradeLevel }: Class) =>
  joinFacts(
    subject,
    /^\d+$/.test(gradeLevel) ? t('Grade {gradeLevel}', { gradeLevel }) : gradeLevel,
  )

interface PlayerProps {
  lesson: Class
  listed: HomeItem | undefined
  leave: () => void
}

function Player({ lesson, listed, leave }: PlayerProps) {
  const work = useStudentWork()
  const records = useWorkRecords()
  const { save, failure } = useSaving()
  const scroll = useRef<ScrollView>(null)
  const { blocks } = lesson
  const standing = classStanding(lesson, listed, records)
  const { completedIds } = standing
  const done = blocks.map(({ id }) => completedIds.includes(id))
  const stoppedAt = blocks.find(({ id }) => id === records.place[lesson.id]?.partId)
  const resumeAt = stoppedAt ?? blocks[done.indexOf(false)]

  // By id, since the class can be edited while it is open. With no such block, the summary shows.
  const [blockId, setBlockId] = useState(resumeAt?.id ?? blocks[0]?.id)
  // A finished copy may open first, and the server's then turn out to have a new block.
  const [idle, setIdle] = useState(!resumeAt)
  if (idle && resumeAt) {
    setIdle(false)
    setBlockId(resumeAt.id)
  }
  const block = blocks.find(({ id }) => id === blockId)
  const index = block ? blocks.indexOf(block) : blocks.length
  const ahead = blocks
    .slice(index + 1, index + 2)
    .filter(({ html }) => html && html.length > LONG_TEXT)
  // In each block's key, so that one which is left ends for good, and its sound with it.
  const [turns, setTurns] = useState(0)

  function open(target: Block | undefined) {
    setIdle(false)
    setBlockId(target?.id)
    setTurns(turns + 1)
    scroll.current?.scrollTo({ y: 0, animated: false })
    save('place', () => work.keepPlace(lesson.id, () => ({ partId: target?.id })))
  }

  async function handIn(page: Block) {
    // The last letters typed may still be on their way to storage.
    await work.records.change(() => ({}))
    const due = toHandIn(lesson, page, completedIds, work.records.state.getState())
    for (const { blockId, answer } of due) await work.completeBlock(lesson, blockId, answer)
    if (due.some(({ answer }) => answer)) toast(t('Your answer is handed in.'))
  }

  function next(page: Block) {
    save(`next:${page.id}`, () =>
      page.type === 'text' ? work.completeBlock(lesson, page.id) : handIn(page),
    )
    // A question that was answered inside its video is not asked again.
    const due = toHandIn(lesson, page, completedIds, records).map(({ blockId }) => blockId)
    const isPassed = ({ id, pin }: Block) => pin && [...completedIds, ...due].includes(id)
    open(blocks.slice(index + 1).find((later) => !isPassed(later)))
  }

  const footer = (
    <>
      {index > 0 && (
        <Button
          repeatable
          variant="secondary"
          label={t('Back')}
          onPress={() => open(blocks[index - 1])}
        />
      )}
      {block ? (
        <Button
          grow
          repeatable={index < blocks.length - 1}
          label={index === blocks.length - 1 ? t('Finish') : t('Next')}
          iconAfter="arrow-forward"
          onPress={() => next(block)}
        />
      ) : (
        <Button grow label={t('Close')} onPress={leave} />
      )}
    </>
  )
  const download = {
    ...(listed ?? classRef(lesson)),
    revision: Math.max(lesson.revision, listed?.revision ?? 0),
  }

  return (
    <Page back eyebrow={eyebrowOf(lesson)} title={lesson.title} footer={footer} scrollRef={scroll}>
      {failure ?? <WorkBanner itemId={lesson.id} />}
      <Steps
        done={done}
        current={index}
        label={t('Parts completed')}
        caption={
          block
            ? t('Part {number} of {count}', { number: index + 1, count: blocks.length })
            : t('End of the class')
        }
      >
        <DownloadControl item={download} />
      </Steps>
      {block && standing.isOutdated(block.id) && (
        <Banner
          message={t(
            'Your teacher has replaced or removed this part. Connect to get the class as it is now.',
          )}
        />
      )}
      {block ? (
        [block, ...ahead].map((each, at) => (
          <Activity
            key={`${turns + at} ${each.id} ${each.mediaUrl} ${lesson.renewals?.[each.id]}`}
            mode={each === block ? 'visible' : 'hidden'}
          >
            <RecordedBlock
              lesson={lesson}
              block={each}
              completed={completedIds.includes(each.id)}
              save={save}
            />
          </Activity>
        ))
      ) : (
        <ClassSummary lesson={lesson} standing={standing} onOpen={open} />
      )}
    </Page>
  )
}
