import { useMutation } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { failureMessage } from '../../api/failure'

const RETRY_AFTER_MS = 15_000

/**
 * A request that may be sent again once it has taken 15 seconds. The first is not cancelled: a code
 * works only once, so its late answer may be the only good one.
 */
export function usePatientRequest<Input = void>(request: (input: Input) => Promise<unknown>) {
  const { mutate, reset, isPending, error, submittedAt } = useMutation({ mutationFn: request })
  const [slowRequest, setSlowRequest] = useState<number>()

  useEffect(() => {
    if (!isPending) return
    const timer = setTimeout(() => setSlowRequest(submittedAt), RETRY_AFTER_MS)
    return () => clearTimeout(timer)
  }, [isPending, submittedAt])

  const slow = isPending && slowRequest === submittedAt
  const busy = isPending && !slow
  return {
    send: (input: Input) => void (busy || mutate(input)),
    clearError: () => void (error && reset()),
    busy,
    slow,
    error: error ? failureMessage(error) : undefined,
  }
}
