import { joinFacts, t, type ShownQuestion } from '@hybrid-school/core'
import { viewsOf } from '../../questions/registry'
import { Stack, Text } from '../ui'

/** Beyond this a prompt is a passage to read, which a heading's type would make tiring. */
const LONG_PROMPT = 140

interface QuestionPromptProps {
  question: Pick<ShownQuestion, 'kind' | 'prompt'>
  /** Goes before the kind of question, such as "4 points". */
  lead: string
}

export function QuestionPrompt({ question: { kind, prompt }, lead }: QuestionPromptProps) {
  return (
    <Stack gap="sm">
      <Text variant="eyebrow">{joinFacts(lead, t(viewsOf({ kind }).instruction))}</Text>
      <Text variant={prompt.length > LONG_PROMPT ? 'reading' : 'heading'} level={2}>
        {prompt}
      </Text>
    </Stack>
  )
}
