import {
  phrase,
  progressPercent,
  t,
  type Block,
  type BlockType,
  type Class,
  type Phrase,
} from '@hybrid-school/core'
import { Banner, FocusCard, Row, RowList, SectionTitle, type IconName } from '../../components/ui'
import { unsentItemIds } from '../../offline/queue'
import { useWorkRecords } from '../../offline/StudentWorkProvider'
import { earlierAnswers, type ClassStanding } from './classModel'
import { EarlierAnswers } from './EarlierAnswers'

const KINDS: Record<BlockType, { task: Phrase; icon: IconName }> = {
  video: { task: phrase('Watch the video'), icon: 'play-outline' },
  text: { task: phrase('Read the text'), icon: 'reader-outline' },
  question: { task: phrase('Answer the question'), icon: 'help-outline' },
  file: { task: phrase('Open the file'), icon: 'document-outline' },
}

interface ClassSummaryProps {
  lesson: Class
  standing: ClassStanding
  onOpen: (block: Block) => void
}

/** The page after the last block: how far the student got, and what is left. */
export function ClassSummary({ lesson, standing, onOpen }: ClassSummaryProps) {
  const records = useWorkRecords()
  const unsent = unsentItemIds(records).has(lesson.id)
  const { blockIds, completedIds, isOutdated } = standing
  const percent = progressPercent(blockIds, completedIds)
  const isHere = (id: string) => !isOutdated(id) && lesson.blocks.some((block) => block.id === id)
  const toFetch = blockIds.filter((id) => !completedIds.includes(id) && !isHere(id)).length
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
      {toFetch > 0 && (
        <Banner
          message={t(
            'Your teacher has changed this class. Connect to get {count, plural, one {# new part} other {# new parts}}.',
            { count: toFetch },
          )}
        />
      )}
      <RowList>
        {lesson.blocks.map(
          (block, index) =>
            !completedIds.includes(block.id) &&
            !isOutdated(block.id) && (
              <Row
                key={block.id}
                title={t(KINDS[block.type].task)}
                detail={t('Part {number}', { number: index + 1 })}
                icon={KINDS[block.type].icon}
                onPress={() => onOpen(block)}
              />
            ),
        )}
      </RowList>
      <EarlierAnswers classId={lesson.id} answers={earlierAnswers(lesson, records)} />
    </>
  )
}
