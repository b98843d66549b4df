import {
  isAnswered,
  joinFacts,
  t,
  type Block,
  type Class,
  type HomeItem,
} from '@hybrid-school/core'
import { useRef, useState } from 'react'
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
import { classStanding, practiceOn } from './classModel'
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

const eyebrowOf = ({ subject, gradeLevel }: Class) =>
  joinFacts(subject, /^\d/.test(gradeLevel) ? t('Grade {gradeLevel}', { gradeLevel }) : gradeLevel)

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

  function open(target: Block | undefined) {
    setIdle(false)
    setBlockId(target?.id)
    scroll.current?.scrollTo({ y: 0, animated: false })
    save('place', () => work.keepPlace(lesson.id, () => ({ partId: target?.id })))
  }

  /** Hands in what was typed or ticked on this page, and never checked. */
  function handInDrafts(page: Block) {
    const onPage = blocks.filter(({ id, pin }) => id === page.id || pin?.blockId === page.id)
    return onPage.filter(({ id, questionId }) => {
      const { question, given, draft } = practiceOn(lesson, questionId, records)
      const answer = question && !given && isAnswered(question, draft) ? draft : undefined
      // An answer can reach the server while its block is out of the class.
      if (answer || (given && !completedIds.includes(id)))
        save(`block:${id}`, () => work.completeBlock(lesson, id, answer))
      return answer
    })
  }

  function next(page: Block) {
    if (page.type === 'text') save(`block:${page.id}`, () => work.completeBlock(lesson, page.id))
    const handedIn = handInDrafts(page)
    if (handedIn.length > 0) toast(t('Your answer is handed in.'))
    // A question that was answered inside its video is not asked again.
    const isPassed = (later: Block) =>
      later.pin && (completedIds.includes(later.id) || handedIn.includes(later))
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
        label={t('Blocks completed')}
        caption={
          block
            ? t('Block {number} of {count}', { number: index + 1, count: blocks.length })
            : t('End of the class')
        }
      >
        <DownloadControl item={download} />
      </Steps>
      {block && standing.isOutdated(block.id) && (
        <Banner
          message={t(
            'Your teacher has replaced or removed this block. Connect to get the class as it is now.',
          )}
        />
      )}
      {block ? (
        <RecordedBlock
          key={`${block.id} ${block.mediaUrl} ${lesson.renewals?.[block.id]}`}
          lesson={lesson}
          block={block}
          completed={completedIds.includes(block.id)}
          save={save}
        />
      ) : (
        <ClassSummary lesson={lesson} standing={standing} onOpen={open} />
      )}
    </Page>
  )
}
