import { randomUUID } from 'node:crypto'
import { phrase, type Block, type BlockInput } from '@hybrid-school/core'
import { ApiError } from '../../../platform/http/apiError'
import type { CleanBlocks } from '../richText/clean'

const holdsMedia = ({ type }: Pick<Block, 'type'>) => type === 'video' || type === 'file'

/** A client can reorder by moving blocks in the list or by changing their `order`: whichever it did counts. */
function inOrder(blocks: BlockInput[], stored: Block[]) {
  const storedOrder = new Map(stored.map(({ id, order }) => [id, order]))
  const renumbered =
    blocks.every(({ order }) => order !== undefined) &&
    blocks.some(({ id = '', order }) => order !== storedOrder.get(id))
  return renumbered ? blocks.toSorted((a, b) => a.order! - b.order!) : blocks
}

export function toStoredBlocks(blocks: CleanBlocks, stored: Block[]): Block[] {
  return inOrder(blocks, stored).map(({ id = randomUUID(), type, ...block }, order) => ({
    id,
    type,
    order,
    mediaUrl: (holdsMedia({ type }) && block.mediaUrl) || null,
    html: type === 'text' ? (block.html ?? '') : null,
    questionId: (type === 'question' && block.questionId) || null,
    ...(type === 'question' && block.pin && { pin: block.pin }),
  }))
}

export function checkBlocks(blocks: Block[], questions: { id: string }[], published: boolean) {
  const unused = new Set(questions.map(({ id }) => id))
  const videoIds = new Set(blocks.filter(({ type }) => type === 'video').map(({ id }) => id))
  for (const [index, block] of blocks.entries()) {
    if (block.pin && !videoIds.has(block.pin.blockId)) {
      throw new ApiError(
        'invalid_request',
        phrase("Give the id of one of this class's video blocks."),
        {
          field: `blocks.${index}.pin.blockId`,
        },
      )
    }
    if (block.type === 'question' && !unused.delete(block.questionId ?? '')) {
      throw new ApiError(
        'invalid_request',
        phrase("Give the id of one of this class's questions that no other block uses."),
        { field: `blocks.${index}.questionId` },
      )
    }
    if (published && holdsMedia(block) && !block.mediaUrl) {
      throw new ApiError(
        'upload_pending',
        phrase(
          '{kind, select, video {Part {number} is still waiting for its video.} other {Part {number} is still waiting for its file.}}',
          { kind: block.type, number: index + 1 },
        ),
      )
    }
  }
}
