import { phrase, t, type AnswerAsGiven, type AnswerFate, type Phrase } from '@hybrid-school/core'
import { GivenAnswer, QuestionPrompt } from '../../components/question'
import { SectionTitle, Stack } from '../../components/ui'

const FATES: Record<AnswerFate, Phrase> = {
  stands: phrase('Question'),
  replaced: phrase('Since replaced by your teacher'),
  removed: phrase('Since removed by your teacher'),
  second: phrase('Your answer on another device came first'),
}

/** Answers that are kept but no longer count, each beside the wording that the student saw. */
export function EarlierAnswers({ answers }: { answers: AnswerAsGiven[] }) {
  if (answers.length === 0) return null
  return (
    <>
      <SectionTitle title={t('Your earlier answers')} />
      {answers.map(({ question, passage, answer, fate }, place) => (
        <Stack key={place}>
          <QuestionPrompt
            question={question}
            passages={passage && [passage]}
            lead={t(FATES[fate])}
          />
          <GivenAnswer question={question} answer={answer} />
        </Stack>
      ))}
    </>
  )
}
