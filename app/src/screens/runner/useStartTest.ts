import { foldCode, START_CODE_LENGTH, t, type Test } from '@hybrid-school/core'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { isRefusal, worthRetrying } from '../../api/failure'
import { assignedItemQuery } from '../../api/home'
import { useStudentWork } from '../../offline/StudentWorkProvider'
import { useApi } from '../../stores/session'

class WrongCode extends Error {}

export const startCodeProblem = (error: unknown) =>
  error instanceof WrongCode || isRefusal(error, 'wrong_start_code') ? error.message : undefined

/** Starts a test, from the copy on the device if `here`. A sealed one is given what was typed as its code. */
export function useStartTest(test: Test, here: boolean) {
  const work = useStudentWork()
  const api = useApi()
  const queries = useQueryClient()

  async function startHere(code: string | undefined) {
    if (code === undefined) return work.startDownloadedTest(test)
    const opened = await (await import('../../offline/unseal')).unsealTest(test, code)
    if (opened) return work.startDownloadedTest(opened, code)
    throw new WrongCode(t('That is not the start code of this test. Check it, and try again.'))
  }

  return useMutation({
    async mutationFn(typed: string | undefined) {
      const code = typed === undefined ? undefined : foldCode(typed)
      if (code !== undefined && code.length !== START_CODE_LENGTH) {
        throw new WrongCode(
          t('A start code has {count} letters and digits.', { count: START_CODE_LENGTH }),
        )
      }
      if (here) return startHere(code)
      const started = await work.startTest(test.id, code)
      queries.setQueryData(assignedItemQuery(api, 'test', test.id).queryKey, started)
    },
    // If only the reply was lost the timer is already running. Asking again gives the same attempt.
    retry: (failures, error) => !(error instanceof WrongCode) && worthRetrying(failures, error),
  })
}
