import { mergeAnswers, t, type Answer, type Test } from '@hybrid-school/core'
import { useCallback, useEffect, useRef, useState } from 'react'
import type { ScrollView } from 'react-native'
import {
  AnswerField,
  answerChecker,
  answerTo,
  promptInWords,
  QuestionPrompt,
  Steps,
} from '../../components/question'
import { Badge, Button, confirm, FocusCard, Page, Row, RowList, Sheet } from '../../components/ui'
import { usePrompts } from '../../components/ui/prompts'
import { useStudentWork, useWorkRecords } from '../../offline/StudentWorkProvider'
import { useSaving } from '../../offline/useSaving'
import { WorkBanner } from '../../offline/WorkBanner'
import { useOwnQuestions } from '../../questions/ownOrder'
import { viewsOf } from '../../questions/registry'
import { Countdown } from './Countdown'

interface QuestionPagesProps {
  test: Test
  stored: Answer[]
  deadlineAt: number | null
}

export function QuestionPages({ test, stored, deadlineAt }: QuestionPagesProps) {
  const work = useStudentWork()
  const stoppedAt = useWorkRecords().place[test.id]?.partId
  const { save, failure } = useSaving()
  const scroll = useRef<ScrollView>(null)
  const questions = useOwnQuestions(test)
  // By id, since the teacher can move questions while the test is open.
  const [openId, setOpenId] = useState(stoppedAt ?? questions[0]?.id)
  const index = Math.max(
    0,
    questions.findIndex(({ id }) => id === openId),
  )
  const [listing, setListing] = useState(false)
  const [ranOut, setRanOut] = useState(() => work.clock.now() >= (deadlineAt ?? Infinity))
  const timeUp = ranOut && deadlineAt !== null
  // What was given on this screen stays on it, and is submitted, even if storing it failed.
  const [given, setGiven] = useState<Answer[]>([])
  const answers = mergeAnswers(stored, given)
  const [whichAnswered] = useState(answerChecker)
  const answered = whichAnswered(questions, answers)
  const question = questions[index]
  const isLast = index >= questions.length - 1

  // A submission that is retried must carry the answers as they are by then.
  const newest = useRef(given)
  const handIn = useCallback(
    () => save('submit', () => work.submitTest(test.id, newest.current)),
    [save, work, test.id],
  )

  useEffect(() => {
    if (!timeUp) return
    usePrompts.getState().question?.answer(false)
    // A test that is opened after its time may have been given more since.
    if (newest.current.length === 0) save('submit', () => work.submitOverdueTests())
    else handIn()
  }, [timeUp, handIn, save, work])

  useEffect(
    () => save('place', () => work.keepPlace(test.id, () => ({ partId: openId }))),
    [save, work, test.id, openId],
  )

  function change(answer: Answer, isTyped: boolean) {
    newest.current = mergeAnswers(newest.current, [answer])
    setGiven(newest.current)
    save(answer.questionId, () =>
      isTyped ? work.draftAnswer(test.id, answer) : work.saveAnswers(test.id, [answer]),
    )
  }

  function open(target: number) {
    setOpenId(questions[target]?.id)
    setListing(false)
    scroll.current?.scrollTo({ y: 0, animated: false })
  }

  async function submit() {
    const blank = answered.filter((isGiven) => !isGiven).length
    const sure = await confirm({
      title: t('Submit your answers?'),
      message:
        blank > 0
          ? t(
              '{blank, plural, one {# question has} other {# questions have}} no answer. You cannot change them afterwards.',
              { blank },
            )
          : t('You cannot change them afterwards.'),
      confirmLabel: t('Submit answers'),
      cancelLabel: t('Keep working'),
    })
    if (sure) handIn()
  }

  const footer = (
    <>
      {index > 0 && (
        <Button repeatable variant="secondary" label={t('Back')} onPress={() => open(index - 1)} />
      )}
      {isLast ? (
        <Button grow variant="accent" label={t('Submit')} onPress={() => void submit()} />
      ) : (
        <Button
          grow
          repeatable
          label={t('Next')}
          iconAfter="arrow-forward"
          onPress={() => open(index + 1)}
        />
      )}
    </>
  )
  const timer = deadlineAt !== null && (
    <Countdown test={test} deadlineAt={deadlineAt} onTimeUp={setRanOut} />
  )

  if (timeUp || !question) {
    return (
      <Page back eyebrow={test.subject} title={test.title} action={timer}>
        {failure}
        <FocusCard title={t('Time is up')} detail={t('Your answers are being submitted.')} />
      </Page>
    )
  }
  return (
    <Page
      back
      eyebrow={test.subject}
      title={test.title}
      action={timer}
      footer={footer}
      scrollRef={scroll}
    >
      {failure ?? <WorkBanner itemId={test.id} />}
      <Steps
        done={answered}
        current={index}
        label={t('Questions answered')}
        caption={t('Question {number} of {count}', { number: index + 1, count: questions.length })}
      >
        <Button variant="link" label={t('All questions')} onPress={() => setListing(true)} />
      </Steps>
      <QuestionPrompt
        question={question}
        passages={test.passages}
        lead={t('{points, plural, one {# point} other {# points}}', { points: question.points })}
      />
      <AnswerField
        key={question.id}
        question={question}
        answer={answerTo(question.id, answers)}
        onChange={(answer) => change(answer, viewsOf(question).answeredBy === 'typing')}
      />
      {listing && (
        <Sheet title={t('All questions')} onClose={() => setListing(false)}>
          <RowList>
            {questions.map(promptInWords).map((prompt, at) => (
              <Row
                key={at}
                title={t('Question {number}', { number: at + 1 })}
                detail={prompt.length > 80 ? `${prompt.slice(0, 80)}…` : prompt}
                onPress={() => open(at)}
                trailing={
                  <Badge
                    label={answered[at] ? t('Answered') : t('No answer')}
                    tone={answered[at] ? 'good' : 'waiting'}
                  />
                }
              />
            ))}
          </RowList>
        </Sheet>
      )}
    </Page>
  )
}
