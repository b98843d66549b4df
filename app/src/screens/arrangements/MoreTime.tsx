import { Allowance, ExtensionChange, t } from '@hybrid-school/core'
import { useState } from 'react'
import type * as z from 'zod'
import { extendTest, setAllowance } from '../../api/arrangements'
import { failureMessage, problemWith } from '../../api/failure'
import { DateTimeField } from '../../components/DateTimeField'
import { Banner, Button, SectionTitle, Text, TextField, toast } from '../../components/ui'
import { dateWords } from '../../offline/timeWords'
import { UNFINISHED_DATE } from '../../platform/DateTimeInput.types'
import { useApi } from '../../stores/session'
import { useArranging, type ArrangingProps } from './useArranging'

function useWholeNumber(initial: number, schema: z.ZodType) {
  const [text, onChangeText] = useState(initial > 0 ? String(initial) : '')
  const number = Number(text)
  const error = schema.safeParse(number).error?.issues[0]?.message
  return { number, field: { value: text, onChangeText, error, inputMode: 'numeric' as const } }
}

export function MoreTime({ given, name, onDone }: ArrangingProps) {
  const { testId, studentId, test } = given
  // Only what is edited here is sent, so that a colleague's change to the rest stands.
  const [opened] = useState(given)
  const api = useApi()
  const [dueAt, setDueAt] = useState(opened.dueAt)
  const minutes = useWholeNumber(opened.extraTimeMin, ExtensionChange.shape.extraTimeMin)
  const percent = useWholeNumber(opened.extraTimePercent, Allowance.shape.extraTimePercent)
  const change = {
    ...(dueAt !== opened.dueAt && { dueAt }),
    ...(minutes.number !== opened.extraTimeMin && { extraTimeMin: minutes.number }),
  }
  const changesTest = Object.keys(change).length > 0
  const changesAllowance = percent.number !== opened.extraTimePercent
  const isUnfinished = dueAt === UNFINISHED_DATE || !!minutes.field.error || !!percent.field.error
  const saving = useArranging<void>(async () => {
    if (changesTest) await extendTest(api, testId, { studentId, ...change })
    if (changesAllowance) await setAllowance(api, { studentId, extraTimePercent: percent.number })
  })
  const dateProblem = problemWith(saving.error, 'dueAt')
  function save() {
    saving.mutate(undefined, {
      onSuccess() {
        onDone()
        toast(t('Done. {name} is told at their next connection.', { name }))
      },
    })
  }

  if (test.closesAt === null && test.timeLimitMin === null) {
    return <Text color="muted">{t('This test has no due date or time limit to extend.')}</Text>
  }
  return (
    <>
      <SectionTitle title={t('More time')} />
      {test.closesAt !== null && (
        <DateTimeField
          label={t('Later due date')}
          clearLabel={t('Clear due date')}
          hint={t('For everyone else it closes {when}.', {
            when: dateWords(test.closesAt, 'dayAndTime'),
          })}
          error={dateProblem}
          value={dueAt}
          onChange={setDueAt}
        />
      )}
      {test.timeLimitMin !== null && (
        <>
          <TextField
            label={t('Extra minutes on this test')}
            hint={t('Everyone else has {minutes, plural, one {# minute} other {# minutes}}.', {
              minutes: test.timeLimitMin,
            })}
            {...minutes.field}
          />
          <TextField
            label={t('Extra time on every timed test (%)')}
            hint={t('A standing allowance, such as 25, for all their teachers’ tests.')}
            {...percent.field}
          />
        </>
      )}
      {saving.error && !dateProblem && <Banner tone="bad" message={failureMessage(saving.error)} />}
      <Button
        label={t('Save')}
        busy={saving.isPending}
        disabled={!(changesTest || changesAllowance) || isUnfinished}
        onPress={save}
      />
    </>
  )
}
