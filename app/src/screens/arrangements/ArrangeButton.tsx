import { t } from '@hybrid-school/core'
import { useState } from 'react'
import { IconButton } from '../../components/ui'
import { ArrangementsSheet, type StudentOnTest } from './ArrangementsSheet'

/** For a student's row in a list of those who have a test. */
export function ArrangeButton({ testId, studentId, displayName }: StudentOnTest) {
  const [open, setOpen] = useState(false)
  return (
    <>
      <IconButton
        plain
        icon="timer-outline"
        label={t('More time, reopen or retake for {name}', { name: displayName })}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ArrangementsSheet {...{ testId, studentId, displayName }} onClose={() => setOpen(false)} />
      )}
    </>
  )
}
