import {
  phrase,
  progressPercent,
  t,
  type Block,
  type BlockType,
  type Class,
  type Phrase,
} from '@hybrid-school/core'
import { FocusCard, Row, RowList, SectionTitle, type IconName } from '../../components/ui'
import { unsentItemIds } from '../../offline/queue'
import { useWorkRecords } from '../../offline/StudentWorkProvider'

const KINDS: Record<BlockType, { task: Phrase; icon: IconName }> = {
  video: { task: phrase('Watch the video'), icon: 'play-outline' },
  text: { task: phrase('Read the text'), icon: 'reader-outline' },
  question: { task: phrase('Answer the question'), icon: 'help-outline' },
  file: { task: phrase('Open the file'), icon: 'document-outline' },
}

interface ClassSummaryProps {
  lesson: Class
  completedIds: string[]
  onOpen: (block: Block) => void
}

/** The page after the last block: how far the student got, and what is left. */
export function ClassSummary({ lesson, completedIds, onOpen }: ClassSummaryProps) {
  const unsent = unsentItemIds(useWorkRecords()).has(lesson.id)
  const blockIds = lesson.blocks.map(({ id }) => id)
  const percent = progressPercent(blockIds, completedIds)
  const where = unsent
    ? t('Your progress is saved on this phone until the school has it.')
    : t('Your teacher has your progress.')
  return (
    <>
      <FocusCard
        eyebrow={percent === 100 ? t('Class complete') : t('Not finished yet')}
        title={t('{percent}% done', { percent })}
        detail={percent > 0 ? where : undefined}
        icon={percent === 100 ? 'checkmark-circle' : undefined}
      />
      {percent < 100 && lesson.blocks.length > 0 && <SectionTitle title={t('Still to do')} />}
      <RowList>
        {lesson.blocks.map(
          (block, index) =>
            !completedIds.includes(block.id) && (
              <Row
                key={block.id}
                title={t(KINDS[block.type].task)}
                detail={t('Block {number}', { number: index + 1 })}
                icon={KINDS[block.type].icon}
                onPress={() => onOpen(block)}
              />
            ),
        )}
      </RowList>
    </>
  )
}
