import {
  mergeAnswers,
  rulesOf,
  stillCounts,
  t,
  type Answer,
  type Block,
  type Class,
} from '@hybrid-school/core'
import { TeacherComments } from '../../components/question'
import { Banner } from '../../components/ui'
import { useStudentWork, useWorkRecords } from '../../offline/StudentWorkProvider'
import type { useSaving } from '../../offline/useSaving'
import { BlockView } from './BlockView'
import { practiceOn } from './classModel'

export interface RecordedProps {
  lesson: Class
  block: Block
  save: ReturnType<typeof useSaving>['save']
}

/** A question block that keeps what is typed, and hands in what is checked. */
export function RecordedQuestion({ lesson, block, save }: RecordedProps) {
  const work = useStudentWork()
  const { question, given, draft } = practiceOn(lesson, block.questionId, useWorkRecords())
  if (!question) return null
  if (given && !given.answer) {
    const message = t('You answered this in a newer copy of the class. Connect to see your answer.')
    return <Banner tone="neutral" message={message} />
  }

  function keepDraft(changed: Answer) {
    const recorded = { ...changed, revision: lesson.revision }
    save(`draft:${block.id}`, () =>
      work.keepPlace(lesson.id, ({ partId, drafts = [] }) => ({
        partId: block.pin ? partId : block.id,
        drafts: mergeAnswers(drafts, [recorded]),
      })),
    )
  }

  const shown = given?.question ?? question
  return (
    <>
      {shown !== question && (
        <Banner
          tone="neutral"
          message={t('Your teacher has edited this question. Here it is as you answered it.')}
        />
      )}
      <BlockView
        // An edit can arrive while it is open, and a choice on the screen names the old options.
        key={JSON.stringify(shown)}
        item={{ ...lesson, questions: [shown] }}
        block={block}
        practice={{
          answer: given?.answer,
          draft,
          onDraft: keepDraft,
          onAnswer: (answer) =>
            save(`block:${block.id}`, () => work.completeBlock(lesson, block.id, answer)),
        }}
      />
      {given && rulesOf(shown).teacherMarks && (
        <TeacherComments
          on={lesson.id}
          questionId={shown.id}
          isToIt={(revision) => stillCounts(lesson.renewals, shown.id, revision)}
        />
      )}
    </>
  )
}
