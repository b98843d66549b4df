import type { QuestionKind, ShownQuestion } from '@hybrid-school/core'
import { Stack, Text } from '../ui'

const KINDS: Record<QuestionKind, string> = {
  single: 'Single choice',
  multi: 'Choose all that apply',
  essay: 'Written answer',
}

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
      <Text variant="eyebrow">{`${lead} · ${KINDS[kind]}`}</Text>
      <Text variant={prompt.length > LONG_PROMPT ? 'reading' : 'heading'} level={2}>
        {prompt}
      </Text>
    </Stack>
  )
}
