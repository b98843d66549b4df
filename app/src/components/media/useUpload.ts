import { uploadSizeProblem, type MediaKind } from '@hybrid-school/core'
import { onlineManager } from '@tanstack/react-query'
import { useEffect, useEffectEvent, useState } from 'react'
import { ApiFailure, isOffline, isRefusal } from '../../api/failure'
import { pickFile } from '../../platform/pickFile'
import type { PickedFile } from '../../platform/pickFile.types'
import { useAccount, useApi } from '../../stores/session'
import { uploadFile } from './uploadFile'

const UNREADABLE = 'This file could not be read. Choose it again.'

function describeFailure(error: unknown) {
  if (isOffline(error)) return 'The connection was lost. The upload goes on when it is back.'
  return error instanceof ApiFailure ? error.message : UNREADABLE
}

/** One upload at a time. It is pending from the choice of a file until it ends or is cancelled. */
export function useUpload(kind: MediaKind, onUploaded: (mediaUrl: string) => void) {
  const api = useApi()
  const accountKey = useAccount().key
  // Each try is a new object, which is what starts it.
  const [attempt, setAttempt] = useState<{ file: PickedFile }>()
  const [sentBytes, setSentBytes] = useState(0)
  const [problem, setProblem] = useState<string>()
  const announce = useEffectEvent(onUploaded)

  function start(file?: PickedFile) {
    setProblem(undefined)
    setAttempt(file && { file })
  }

  useEffect(() => {
    if (!attempt) return
    const stop = new AbortController()
    const { signal } = stop
    let stopWaiting: (() => void) | undefined
    uploadFile({
      api,
      accountKey,
      kind,
      file: attempt.file,
      signal,
      onProgress: setSentBytes,
    }).then(
      (mediaUrl) => {
        if (signal.aborted) return
        announce(mediaUrl)
        start()
      },
      (error: unknown) => {
        if (signal.aborted) return
        setProblem(describeFailure(error))
        // Sending the same file again would get the same answer.
        if (isRefusal(error, 'too_large', 'unsupported_type')) setAttempt(undefined)
        else stopWaiting = onlineManager.subscribe((online) => online && start(attempt.file))
      },
    )
    return () => {
      stop.abort()
      stopWaiting?.()
    }
  }, [api, accountKey, kind, attempt])

  async function choose() {
    const file = await pickFile(kind).catch(() => setProblem(UNREADABLE))
    if (!file) return
    const refusal = uploadSizeProblem(kind, file.bytes)
    if (refusal) return setProblem(refusal)
    setSentBytes(0)
    start(file)
  }

  const file = attempt?.file
  return { file, sentBytes, problem, choose, retry: () => start(file), cancel: () => start() }
}
