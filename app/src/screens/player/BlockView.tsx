import type { Block, Class } from '@hybrid-school/core'
import { FileBlock } from '../../components/media/FileBlock'
import { VideoBlock } from '../../components/media/VideoBlock'
import { RichText } from '../../components/richText'
import { Card } from '../../components/ui'
import { PracticeQuestion, type PracticeProps } from './PracticeQuestion'

interface BlockViewProps {
  item: Pick<Class, 'blocks' | 'questions' | 'passages'>
  block: Block
  practice?: PracticeProps
  onFileOpened?: () => void
}

/** One block as a student sees it. It records nothing itself, so a teacher's preview can use it. */
export function BlockView({ item, block, practice, onFileOpened }: BlockViewProps) {
  switch (block.type) {
    case 'video':
      return <VideoBlock key={block.id} block={block} />
    case 'file':
      return <FileBlock key={block.id} block={block} onOpened={onFileOpened} />
    case 'text':
      return (
        <Card>
          <RichText html={block.html ?? ''} />
        </Card>
      )
    case 'question': {
      const question = item.questions.find(({ id }) => id === block.questionId)
      const sharing = item.questions.filter(({ passageId }) => passageId === question?.passageId)
      const first = item.blocks.find(({ questionId }) =>
        sharing.some(({ id }) => id === questionId),
      )
      return (
        question && (
          <PracticeQuestion
            key={block.id}
            question={question}
            passages={item.passages}
            passageRead={first?.id !== block.id}
            {...practice}
          />
        )
      )
    }
  }
}
