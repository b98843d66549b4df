import { joinFacts, readableText, t, type Passage, type ShownQuestion } from '@hybrid-school/core'
import { useState } from 'react'
import { viewsOf } from '../../questions/registry'
import { RichText, type RichTextLook } from '../richText'
import { Button, Card, Inline, Stack, Text } from '../ui'

/** Beyond this a prompt is a passage to read, which a heading's type would make tiring. */
const LONG_PROMPT = 140

type Prompted = Pick<ShownQuestion, 'kind' | 'prompt' | 'format' | 'passageId'>

const drawnPrompt = (question: Prompted) =>
  viewsOf(question).drawnPrompt?.(question) ?? question.prompt

/** For a list or a label. */
export const promptInWords = (question: Prompted) =>
  readableText(drawnPrompt(question), question.format)

function PassageCard({ html, folded }: { html: string; folded: boolean }) {
  const [open, setOpen] = useState(!folded)
  return (
    <Stack gap="xs">
      <Inline>
        <Button
          repeatable
          variant="link"
          iconAfter={open ? 'chevron-up' : 'chevron-down'}
          label={open ? t('Hide the passage') : t('Show the passage')}
          onPress={() => setOpen(!open)}
        />
      </Inline>
      {open && (
        <Card>
          <RichText text={html} format="html" />
        </Card>
      )}
    </Stack>
  )
}

interface PromptProps {
  question: Prompted
  /** Those of its class or test. */
  passages?: Passage[]
}

/** A question among others, or one that has been answered. Its passage is a tap away. */
export function Prompt({
  question,
  passages,
  unfolded,
  ...look
}: PromptProps & RichTextLook & { unfolded?: boolean }) {
  const passage = passages?.find(({ id }) => id === question.passageId)
  return (
    <>
      {!!passage?.html && <PassageCard key={passage.id} html={passage.html} folded={!unfolded} />}
      <RichText variant="button" text={drawnPrompt(question)} format={question.format} {...look} />
    </>
  )
}

/** A question as it is asked. `lead` goes before its kind, such as "4 points". A passage that was read starts folded, so that the question is in sight. */
export function QuestionPrompt({
  question,
  passages,
  lead,
  passageRead,
}: PromptProps & { lead: string; passageRead?: boolean }) {
  const isLong = promptInWords(question).length > LONG_PROMPT
  return (
    <Stack gap="sm">
      <Text variant="eyebrow">{joinFacts(lead, t(viewsOf(question).instruction))}</Text>
      <Prompt
        unfolded={!passageRead}
        {...{ question, passages }}
        variant={isLong ? 'reading' : 'heading'}
        level={2}
      />
    </Stack>
  )
}
