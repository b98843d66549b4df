import {
  joinFacts,
  t,
  type NewPractice,
  type PracticePlan,
  type RemedialReply,
} from '@hybrid-school/core'
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { useState } from 'react'
import { failureMessage, isRefusal } from '../../../api/failure'
import { practicePlanQuery, sendPractice } from '../../../api/questions'
import {
  Banner,
  Button,
  Card,
  CheckRow,
  QueryView,
  Sheet,
  Stack,
  Text,
} from '../../../components/ui'
import { newId } from '../../../platform/ids'
import { useApi } from '../../../stores/session'
import { howHard, keyOfFound } from '../../library/foundQuestions'
import { KeyedQuestion } from '../../library/KeyedQuestion'

interface PracticeSheetProps extends Pick<NewPractice, 'topic' | 'studentIds' | 'sourceTestId'> {
  onSent: (sent: { reply: RemedialReply; title: string }) => void
  onClose: () => void
}

const summaryOf = ({ questions, withheld }: PracticePlan, topic: string) =>
  [
    questions.length > 0
      ? t('Easier ones first. Students see each answer once they have tried, offline too.')
      : t(
          'No question on {topic} is free for practice. Release a test’s answers, or tick “Free for practice” in a draft test.',
          { topic },
        ),
    withheld > 0 &&
      t(
        '{count, plural, one {# question is} other {# questions are}} left out, to keep a test’s answers secret.',
        { count: withheld },
      ),
  ]
    .filter(Boolean)
    .join(' ')

/** A short class on a topic, made from questions that exist, to read through and send. */
export function PracticeSheet({ onSent, onClose, ...request }: PracticeSheetProps) {
  const { topic, studentIds } = request
  const api = useApi()
  const queries = useQueryClient()
  const options = practicePlanQuery(api, { topic, studentIds })
  const plan = useQuery(options)
  const [id] = useState(newId)
  const [leftOut, setLeftOut] = useState<string[]>([])
  const kept = plan.data?.questions.filter((found) => !leftOut.includes(keyOfFound(found))) ?? []
  const title = t('Practice: {topic}', { topic })

  const send = useMutation({
    mutationFn() {
      const questions = kept.map(({ itemId, id }) => ({ itemId, id }))
      return sendPractice(api, { ...request, id, title, questions })
    },
    onSuccess: (reply) => onSent({ reply, title }),
    onError(error) {
      if (isRefusal(error, 'conflict')) void queries.resetQueries({ queryKey: options.queryKey })
    },
  })
  const failure = isRefusal(send.error, 'conflict')
    ? t('Nothing was sent: a question is no longer free for practice. Here is a new set.')
    : send.error && failureMessage(send.error)

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Stack style={{ flex: 1 }}>
          {!!failure && <Banner tone="bad" message={failure} />}
          <Button
            label={t('Send practice to {count, plural, one {# student} other {# students}}', {
              count: studentIds.length,
            })}
            disabled={kept.length === 0}
            busy={send.isPending}
            onPress={() => send.mutate()}
          />
        </Stack>
      }
    >
      <QueryView query={plan} needsConnection>
        {(data) => (
          <>
            <Text color="muted">{summaryOf(data, topic)}</Text>
            {data.questions.map((question, at) => {
              const key = keyOfFound(question)
              return (
                <Card key={key}>
                  <CheckRow
                    label={t('Question {number}', { number: at + 1 })}
                    detail={joinFacts(howHard(question), question.itemTitle)}
                    checked={!leftOut.includes(key)}
                    onChange={(keep) =>
                      setLeftOut(
                        keep ? leftOut.filter((other) => other !== key) : [...leftOut, key],
                      )
                    }
                  />
                  <KeyedQuestion
                    question={question}
                    passages={question.passage && [question.passage]}
                  />
                </Card>
              )
            })}
          </>
        )}
      </QueryView>
    </Sheet>
  )
}
