import { countAnswered, t, type Answer, type Test } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { Button, confirm, FocusCard, OfflineBanner, Page, Text } from '../../components/ui'
import { testRef } from '../../offline/records'
import { useStudentWork } from '../../offline/StudentWorkProvider'
import { useSaving } from '../../offline/useSaving'
import { Answers } from './TestResult'

const ASK_EVERY_MS = 5_000

/** A test that its teacher ended while the student was sitting it. */
export function StoppedTest({ test, answers }: { test: Test; answers: Answer[] }) {
  const work = useStudentWork()
  const { save, failure } = useSaving()
  useQuery({
    queryKey: ['work', 'stopped', test.id],
    queryFn: () => work.refresh(testRef(test)).then(() => true),
    refetchInterval: ASK_EVERY_MS,
    gcTime: 0,
    meta: { persist: false },
  })
  const answered = countAnswered(test.questions, answers)

  async function submit() {
    const sure = await confirm({
      title: t('Submit your answers?'),
      message: t(
        'A question with no answer scores 0. You cannot go on afterwards, even if the test opens again.',
      ),
      confirmLabel: t('Submit answers'),
      cancelLabel: t('Wait'),
    })
    if (sure) save('submit', () => work.submitTest(test.id))
  }

  return (
    <Page
      back
      eyebrow={test.subject}
      title={test.title}
      footer={
        <Button
          grow
          variant="secondary"
          label={t('Submit what I have')}
          onPress={() => void submit()}
        />
      }
    >
      {failure ?? (
        <OfflineBanner message={t('Offline. Connect to see if the test has opened again.')} />
      )}
      <FocusCard
        eyebrow={t('Not submitted')}
        icon="lock-closed-outline"
        title={t('Your teacher has closed this test')}
        detail={t(
          'You answered {answered} of {count, plural, one {# question} other {# questions}}, and your answers are saved.',
          { answered, count: test.questions.length },
        )}
      />
      <Text color="muted">
        {t(
          'If it opens again, you go on from where you were. If not, you can submit what you have, or leave it for your teacher to decide.',
        )}
      </Text>
      <Answers test={test} answers={answers} />
    </Page>
  )
}
