import {
  phrase,
  rulesOf,
  t,
  type AnswerAsGiven,
  type AnswerFate,
  type Phrase,
} from '@hybrid-school/core'
import { GivenAnswer, QuestionPrompt, TeacherComments } from '../../components/question'
import { SectionTitle, Stack } from '../../components/ui'

const FATES: Record<AnswerFate, Phrase> = {
  stands: phrase('Question'),
  replaced: phrase('Since replaced by your teacher'),
  removed: phrase('Since removed by your teacher'),
  second: phrase('Your answer on another device came first'),
}

/** Answers that are kept but no longer count, each beside the wording that the student saw. */
export function EarlierAnswers({
  classId,
  answers,
}: {
  classId: string
  answers: AnswerAsGiven[]
}) {
  if (answers.length === 0) return null
  return (
    <>
      <SectionTitle title={t('Your earlier answers')} />
      {answers.map(({ question, passage, answer, fate, revision }, place) => (
        <Stack key={place}>
          <QuestionPrompt
            question={question}
            passages={passage && [passage]}
            lead={t(FATES[fate])}
          />
          <GivenAnswer question={question} answer={answer} />
          {fate !== 'second' && rulesOf(question).teacherMarks && (
            <TeacherComments
              on={classId}
              questionId={question.id}
              isToIt={(to) => to === revision}
            />
          )}
        </Stack>
      ))}
    </>
  )
}
