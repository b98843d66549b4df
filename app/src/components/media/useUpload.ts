import { phrase, t, uploadSizeProblem, type MediaKind } from '@hybrid-school/core'
import { onlineManager } from '@tanstack/react-query'
import { useEffect, useEffectEvent, useState } from 'react'
import { ApiFailure, isOffline, isRefusal } from '../../api/failure'
import { pickFile } from '../../platform/pickFile'
import type { PickedFile } from '../../platform/pickFile.types'
import { useAccount, useApi } from '../../stores/session'
import { uploadFile } from './uploadFile'

const UNREADABLE = phrase('This file could not be read. Choose it again.')

const FIRST_RETRY_MS = 2_000
const LAST_RETRY_MS = 30_000

interface Attempt {
  file: PickedFile
  /** How many tries before this one failed. */
  failures: number
}

const mayPass = (error: unknown) =>
  error instanceof ApiFailure && (!isRefusal(error) || isRefusal(error, 'rate_limited'))

/** Returns what ends the waiting. */
function awaitNextTry(error: unknown, failures: number, tryAgain: () => void) {
  const stopListening = onlineManager.subscribe((online) => online && tryAgain())
  if (!mayPass(error)) return stopListening
  // `onlineManager` speaks only of changes, and one lost request is none.
  const delayMs = Math.min(FIRST_RETRY_MS * 2 ** failures, LAST_RETRY_MS)
  const timer = setTimeout(() => onlineManager.isOnline() && tryAgain(), delayMs)
  return () => {
    stopListening()
    clearTimeout(timer)
  }
}

function describeFailure(error: unknown) {
  if (isOffline(error)) return t('The connection was lost. The upload goes on when it is back.')
  return error instanceof ApiFailure ? error.message : t(UNREADABLE)
}

/** One upload at a time. It is pending from the choice of a file until it ends or is cancelled. */
export function useUpload(kind: MediaKind, onUploaded: (mediaUrl: string) => void) {
  const api = useApi()
  const accountKey = useAccount().key
  // Each try is a new object, which is what starts it.
  const [attempt, setAttempt] = useState<Attempt>()
  const [sentBytes, setSentBytes] = useState(0)
  const [problem, setProblem] = useState<string>()
  const announce = useEffectEvent(onUploaded)

  function start(file?: PickedFile, failures = 0) {
    setProblem(undefined)
    setAttempt(file && { file, failures })
  }

  useEffect(() => {
    if (!attempt) return
    const { file, failures } = attempt
    const stop = new AbortController()
    const { signal } = stop
    let stopWaiting: (() => void) | undefined
    uploadFile({
      api,
      accountKey,
      kind,
      file,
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
        else stopWaiting = awaitNextTry(error, failures, () => start(file, failures + 1))
      },
    )
    return () => {
      stop.abort()
      stopWaiting?.()
    }
  }, [api, accountKey, kind, attempt])

  async function choose() {
    const file = await pickFile(kind).catch(() => setProblem(t(UNREADABLE)))
    if (file) send(file)
  }

  function send(file: PickedFile) {
    const refusal = uploadSizeProblem(kind, file.bytes)
    if (refusal) return setProblem(t(refusal))
    setSentBytes(0)
    start(file)
  }

  const file = attempt?.file
  return { file, sentBytes, problem, choose, send, retry: () => start(file), cancel: () => start() }
}
