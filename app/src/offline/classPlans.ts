import { toInstant, type Answer, type Class, type Viewing } from '@hybrid-school/core'
import { classWork } from './overlay'
import { enqueue, type Stamps } from './queue'
import { classRef, type Plan } from './records'

// What each thing that a student does in a class changes in their records.

/** The copy that the student saw. */
export type SeenClass = Pick<Class, 'id' | 'title' | 'revision' | 'renewals'> &
  Partial<Pick<Class, 'questions'>>

const progressOn = ({ id, revision }: SeenClass) => ({ classId: id, revision })

export function planBlock(
  stamps: Stamps,
  lesson: SeenClass,
  blockId: string,
  answer?: Answer,
): Plan {
  const answeredAt = toInstant(stamps.clock.now())
  return (records) => {
    const { completedBlockIds } = classWork(records, lesson.id, lesson.renewals)
    if (!answer && completedBlockIds.includes(blockId)) return {}
    const answers = answer ? [{ ...answer, answeredAt }] : []
    const body = { ...progressOn(lesson), completedBlockIds: [blockId], answers }
    const place = records.place[lesson.id]
    const drafts = place?.drafts?.filter(({ questionId }) => questionId !== answer?.questionId)
    return {
      queue: enqueue(stamps, records, classRef(lesson), { kind: 'progress', body }),
      place: answer && drafts ? { [lesson.id]: { ...place, drafts } } : {},
    }
  }
}

export function planViewing(stamps: Stamps, lesson: SeenClass, viewing: Viewing): Plan {
  const body = { ...progressOn(lesson), completedBlockIds: [], viewings: [viewing] }
  return (records) => ({
    queue: enqueue(stamps, records, classRef(lesson), { kind: 'progress', body }),
  })
}
