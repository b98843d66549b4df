import { phrase, t } from '@hybrid-school/core'
import { Text } from '../../components/ui'
import { useStudentWork, useWorkRecords } from '../../offline/StudentWorkProvider'
import { BlockView } from './BlockView'
import { earlierAnswers } from './classModel'
import { EarlierAnswers } from './EarlierAnswers'
import { RecordedQuestion, type RecordedProps } from './RecordedQuestion'
import { RecordedVideo } from './RecordedVideo'

const TO_COMPLETE = {
  video: phrase('Watch the video to complete this part.'),
  file: phrase('Open the file to complete this part.'),
}

/** A block that saves what the student does with it. Give it the block's id as its key. */
export function RecordedBlock({ completed, ...props }: RecordedProps & { completed: boolean }) {
  const { lesson, block, save } = props
  const work = useStudentWork()
  const records = useWorkRecords()

  if (block.type === 'question') {
    const earlier = earlierAnswers(lesson, records)
    return (
      <>
        <RecordedQuestion {...props} />
        <EarlierAnswers
          classId={lesson.id}
          answers={earlier.filter(({ question }) => question.id === block.questionId)}
        />
      </>
    )
  }
  return (
    <>
      {block.type === 'video' ? (
        <RecordedVideo {...props} completed={completed} />
      ) : (
        <BlockView
          item={lesson}
          block={block}
          onFileOpened={() => save(`block:${block.id}`, () => work.completeBlock(lesson, block.id))}
        />
      )}
      {block.type !== 'text' && (
        <Text role="status" variant="strong" color={completed ? 'good' : 'muted'}>
          {completed ? t('Completed.') : t(TO_COMPLETE[block.type])}
        </Text>
      )}
    </>
  )
}
