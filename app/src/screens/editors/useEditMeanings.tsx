import {
  editedBlocks,
  questionTexts,
  readableText,
  t,
  tidyQuestion,
  withoutKey,
  type Class,
  type ClassParts,
  type EditMeaning,
} from '@hybrid-school/core'
import { useState } from 'react'
import { isRefusal } from '../../api/failure'
import { readAffected, type Item, type ItemChange } from '../../api/items'
import { Button, Card, Sheet, Stack, Text } from '../../components/ui'
import { useApi } from '../../stores/session'

const partsIn = ({ blocks = [], questions = [], passages }: ItemChange): ClassParts => ({
  blocks: blocks.map(({ id = '', type, mediaUrl, questionId }) => ({
    id,
    type,
    mediaUrl: mediaUrl ?? null,
    questionId: questionId ?? null,
  })),
  questions: questions.map((question) => tidyQuestion(question, question.id ?? '', '')),
  passages: passages?.map(({ id = '', html }) => ({ id, html })),
})

/** A question's prompt and options on a few lines. */
function wordingIn({ questions }: ClassParts, questionId: string | null) {
  const question = questions.find(({ id }) => id === questionId)
  if (!question) return undefined
  const [prompt, ...options] = questionTexts(withoutKey(question)).map((text) =>
    readableText(text, question.format),
  )
  return `${prompt}\n${options.join(' · ')}`.trim()
}

interface Doubt {
  number: number
  students: number
  /** Both are absent for a video. */
  before?: string
  after?: string
  /** With nothing, the teacher has gone back to the editor. */
  settle(meaning?: EditMeaning): void
}

/** Asks the teacher, before a class is saved, whether each reworded question and replaced video is a small fix or a new one. */
export function useEditMeanings() {
  const api = useApi()
  const [doubt, setDoubt] = useState<Doubt>()

  async function studentsWith({ id }: Class) {
    try {
      const { working, opened, finished } = await readAffected(api, 'class', id)
      return working + opened + finished
    } catch (error) {
      if (isRefusal(error, 'not_found')) return 0
      throw error
    }
  }

  /** Gives the fields to add to the save, or undefined if it is called off. */
  async function ask(stored: Item | undefined, change: ItemChange) {
    if (!stored || !('blocks' in stored) || stored.status === 'draft') return {}
    const edited = partsIn(change)
    const inDoubt = editedBlocks(stored, edited).filter(({ inDoubt }) => inDoubt)
    const students = inDoubt.length > 0 ? await studentsWith(stored) : 0
    if (students === 0) return {}
    // Nothing is made new unasked, even if the server's cleaning changes a text.
    const edits: Record<string, EditMeaning> = {}
    for (const { id } of edited.blocks) edits[id] = 'fix'
    for (const { block } of inDoubt) {
      const meaning = await new Promise<EditMeaning | undefined>((settle) =>
        setDoubt({
          number: edited.blocks.indexOf(block) + 1,
          students,
          before: wordingIn(stored, block.questionId),
          after: wordingIn(edited, block.questionId),
          settle,
        }),
      )
      if (!meaning) return undefined
      edits[block.id] = meaning
    }
    return { edits }
  }

  return {
    ask: (...save: Parameters<typeof ask>) => ask(...save).finally(() => setDoubt(undefined)),
    sheet: doubt && <DoubtSheet {...doubt} />,
  }
}

function DoubtSheet({ number, students, before, after, settle }: Doubt) {
  const part = before === undefined ? 'video' : 'question'
  return (
    <Sheet
      title={t(
        'Part {number}: a small fix, or a new {part, select, video {video} other {question}}?',
        { number, part },
      )}
      onClose={() => settle()}
    >
      <Text color="muted">
        {t('{students, plural, one {# student has} other {# students have}} this class already.', {
          students,
        })}
      </Text>
      {part === 'question' && (
        <Card>
          <Text variant="eyebrow">{t('Before')}</Text>
          <Text color="muted" numberOfLines={4}>
            {before}
          </Text>
          <Text variant="eyebrow">{t('Now')}</Text>
          <Text numberOfLines={4}>{after === before ? t('Its passage has changed.') : after}</Text>
        </Card>
      )}
      <Stack gap="xs">
        <Button variant="secondary" label={t('A small fix')} onPress={() => settle('fix')} />
        <Text variant="caption">{t('Their answers and progress stand.')}</Text>
      </Stack>
      <Stack gap="xs">
        <Button
          variant="secondary"
          label={part === 'video' ? t('A new video') : t('A new question')}
          onPress={() => settle('new')}
        />
        <Text variant="caption">
          {part === 'video'
            ? t('Everyone has it to watch, even those who watched the old one.')
            : t('Everyone is asked it again. Old answers stay beside the old wording.')}
        </Text>
      </Stack>
    </Sheet>
  )
}
