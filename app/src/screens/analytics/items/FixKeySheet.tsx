import { inPlainWords, optionLetter, t, type QuestionAnalysis } from '@hybrid-school/core'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useState } from 'react'
import { View } from 'react-native'
import { fixKey } from '../../../api/analytics'
import { failureMessage } from '../../../api/failure'
import { noteItemSaved } from '../../../api/items'
import { Prompt } from '../../../components/question'
import { Banner, Button, CheckRow, RowList, Sheet, Text, toast } from '../../../components/ui'
import { viewsOf } from '../../../questions/registry'
import { useApi } from '../../../stores/session'

interface FixKeySheetProps {
  testId: string
  question: QuestionAnalysis
  onClose: () => void
}

export function FixKeySheet({ testId, question, onClose }: FixKeySheetProps) {
  const { questionId, number, options, correct, likelyKey } = inPlainWords(question)
  const { keyPicker } = viewsOf(question)
  const api = useApi()
  const queries = useQueryClient()
  // The statistics only raise a doubt, so the teacher picks the new key.
  const [key, setKey] = useState(correct)
  const changed = key.length !== correct.length || key.some((option) => !correct.includes(option))
  const regrade = useMutation({
    mutationFn: () => fixKey(api, testId, questionId, key),
    async onSuccess(saved) {
      await noteItemSaved(queries, 'test', saved)
      onClose()
      toast(t('Key fixed. Every attempt is marked again.'))
    },
  })

  function pick(option: number, on: boolean) {
    if (keyPicker === 'radio') setKey([option])
    else
      setKey(on ? [...key, option].sort((a, b) => a - b) : key.filter((other) => other !== option))
  }

  return (
    <Sheet
      title={t('Key of question {number}', { number })}
      onClose={onClose}
      footer={
        <Button
          grow
          label={t('Save and mark again')}
          disabled={!changed || key.length === 0}
          busy={regrade.isPending}
          onPress={regrade.mutate}
        />
      }
    >
      <Prompt question={question} variant="strong" />
      <View role={keyPicker === 'radio' ? 'radiogroup' : 'group'} aria-label={t('Correct answer')}>
        <RowList>
          {options.map((text, option) => (
            <CheckRow
              key={option}
              kind={keyPicker}
              label={`${optionLetter(option)}  ${text}`}
              detail={
                correct.includes(option)
                  ? t('The key now')
                  : option === likelyKey
                    ? t('Chosen by the stronger students')
                    : undefined
              }
              checked={key.includes(option)}
              onChange={(on) => pick(option, on)}
            />
          ))}
        </RowList>
      </View>
      <Text color="muted">
        {t(
          'Every attempt at this test is marked again, and so is work that syncs later. Scores set by a teacher are kept.',
        )}
      </Text>
      {regrade.isError && <Banner tone="bad" message={failureMessage(regrade.error)} />}
    </Sheet>
  )
}
