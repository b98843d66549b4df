import {
  addWatchedRange,
  formatMoment,
  isVideoWatched,
  playedStretches,
  t,
  type Block,
} from '@hybrid-school/core'
import { useRef, useState } from 'react'
import type { Playback } from '../../components/media/playbackMeter'
import { VideoBlock } from '../../components/media/VideoBlock'
import { Button, Text } from '../../components/ui'
import { useStudentWork, useWorkRecords } from '../../offline/StudentWorkProvider'
import { practiceOn } from './classModel'
import { RecordedQuestion, type RecordedProps } from './RecordedQuestion'

/** A video stopped this near its end starts again from the beginning. */
const NEAR_END_SECONDS = 1

const momentOf = ({ pin }: Block) => pin?.atSeconds ?? 0

/** Gives the handler that keeps what is played of a video block, and where to start it. */
function useViewing({ lesson, block, save }: RecordedProps, completed: boolean) {
  const work = useStudentWork()
  // By file, not by block: what was watched of a video says nothing of one that replaces it.
  const video = block.mediaUrl ?? block.id
  const [viewing] = useState(useWorkRecords().place[lesson.id]?.videos?.[video])
  const played = useRef(viewing?.played ?? [])
  const playedThisVisit = useRef<typeof played.current>([])
  const reported = useRef('')

  function onPlayback({ from, to, duration }: Playback) {
    // Watched before this visit and yet not complete: the teacher has removed the progress.
    const startsAnew = !completed && isVideoWatched(viewing?.played ?? [], duration)
    playedThisVisit.current = addWatchedRange(playedThisVisit.current, [from, to])
    played.current = startsAnew
      ? playedThisVisit.current
      : addWatchedRange(played.current, [from, to])
    // The school is told only of each new tenth, so a video costs a dozen writes however long it is.
    const stretches = playedStretches(played.current, duration)
    const isWatched = isVideoWatched(played.current, duration)
    const news = `${stretches.length} ${isWatched} ${startsAnew}`
    if (news !== reported.current) {
      reported.current = news
      save(`viewing:${block.id}`, () =>
        work.recordViewing(lesson, { blockId: block.id, seconds: duration, stretches }),
      )
      if (isWatched && !completed)
        save(`block:${block.id}`, () => work.completeBlock(lesson, block.id))
    }
    // Stored last, or a kill in between would look like a removal.
    const seen = { seconds: duration - to < NEAR_END_SECONDS ? 0 : to, played: played.current }
    save(`video:${block.id}`, () =>
      work.keepPlace(lesson.id, ({ videos }) => ({
        partId: block.id,
        videos: { ...videos, [video]: seen },
      })),
    )
  }

  return { startAt: viewing?.seconds, onPlayback }
}

/** A video block, which stops at each question pinned to it that is not yet answered. */
export function RecordedVideo({ completed, ...props }: RecordedProps & { completed: boolean }) {
  const { lesson, block, save } = props
  const records = useWorkRecords()
  const viewing = useViewing(props, completed)
  const [askingId, setAskingId] = useState<string>()
  const [passedIds, setPassedIds] = useState<string[]>([])

  const pinned = lesson.blocks
    .filter(({ pin }) => pin?.blockId === block.id)
    .sort((a, b) => momentOf(a) - momentOf(b))
  const isAnswered = ({ questionId }: Block) => !!practiceOn(lesson, questionId, records).given
  const ahead = pinned.filter((each) => !passedIds.includes(each.id) && !isAnswered(each))
  const asking = pinned.find(({ id }) => id === askingId)
  const due = asking ?? ahead[0]

  function goOn({ id }: Block) {
    setPassedIds([...passedIds, id])
    setAskingId(undefined)
  }

  return (
    <>
      <VideoBlock
        block={block}
        {...viewing}
        stop={
          due && {
            atSeconds: momentOf(due),
            holding: !!asking,
            onReached: () => setAskingId(due.id),
          }
        }
      />
      {pinned.length > 0 && (
        <Text role="status" aria-live="polite" color="muted">
          {asking
            ? t('Paused at {moment} for a question.', { moment: formatMoment(momentOf(asking)) })
            : t('Questions in this video: {answered} of {count} answered.', {
                answered: pinned.filter(isAnswered).length,
                count: pinned.length,
              })}
        </Text>
      )}
      {asking && (
        <>
          <RecordedQuestion key={asking.id} lesson={lesson} block={asking} save={save} />
          <Button
            variant={isAnswered(asking) ? 'accent' : 'secondary'}
            icon="play"
            label={isAnswered(asking) ? t('Go on with the video') : t('Answer after the video')}
            onPress={() => goOn(asking)}
          />
        </>
      )}
    </>
  )
}
