import {
  addWatchedRange,
  isVideoWatched,
  mergeAnswers,
  phrase,
  t,
  type Answer,
  type Block,
  type Class,
} from '@hybrid-school/core'
import { useRef, useState } from 'react'
import { answerTo } from '../../components/question'
import { Text } from '../../components/ui'
import { classWork } from '../../offline/overlay'
import { useStudentWork, useWorkRecords } from '../../offline/StudentWorkProvider'
import type { useSaving } from '../../offline/useSaving'
import { BlockView } from './BlockView'

/** A video stopped this near its end starts again from the beginning. */
const NEAR_END_SECONDS = 1

const TO_COMPLETE = {
  video: phrase('Watch the video to complete this block.'),
  file: phrase('Open the file to complete this block.'),
}

interface RecordedBlockProps {
  lesson: Class
  block: Block
  completed: boolean
  save: ReturnType<typeof useSaving>['save']
}

/** A block that saves what the student does with it. Give it the block's id as its key. */
export function RecordedBlock({ lesson, block, completed, save }: RecordedBlockProps) {
  const work = useStudentWork()
  const records = useWorkRecords()
  const place = records.place[lesson.id]
  // By file, not by block: what was watched of a video says nothing of one that replaces it.
  const video = block.mediaUrl ?? block.id
  const [viewing] = useState(place?.videos?.[video])
  const played = useRef(viewing?.played ?? [])

  const complete = (answer?: Answer) =>
    save(`block:${block.id}`, () => work.completeBlock(lesson, block.id, answer))

  function onPlayback({ from, to, duration }: { from: number; to: number; duration: number }) {
    played.current = addWatchedRange(played.current, [from, to])
    const seen = { seconds: duration - to < NEAR_END_SECONDS ? 0 : to, played: played.current }
    save(`video:${block.id}`, () =>
      work.keepPlace(lesson.id, ({ videos }) => ({
        partId: block.id,
        videos: { ...videos, [video]: seen },
      })),
    )
    if (!completed && isVideoWatched(played.current, duration)) complete()
  }

  function keepDraft(draft: Answer) {
    save(`draft:${block.id}`, () =>
      work.keepPlace(lesson.id, ({ drafts = [] }) => ({
        partId: block.id,
        drafts: mergeAnswers(drafts, [draft]),
      })),
    )
  }

  return (
    <>
      <BlockView
        item={lesson}
        block={block}
        video={{ startAt: viewing?.seconds, onPlayback }}
        onFileOpened={() => complete()}
        practice={{
          answer: answerTo(block.questionId, classWork(records, lesson.id).answers),
          draft: answerTo(block.questionId, place?.drafts),
          onDraft: keepDraft,
          onAnswer: complete,
        }}
      />
      {(block.type === 'video' || block.type === 'file') && (
        <Text role="status" variant="strong" color={completed ? 'good' : 'muted'}>
          {completed ? t('Completed.') : t(TO_COMPLETE[block.type])}
        </Text>
      )}
    </>
  )
}
