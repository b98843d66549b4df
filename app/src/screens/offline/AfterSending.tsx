import { useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useRemoveDownload } from '../../offline/downloads/hooks'
import { useStudentWork } from '../../offline/StudentWorkProvider'

/** Brings the rest of the app in line with what the server said of each batch. */
export function AfterSending() {
  const { sender } = useStudentWork()
  const queries = useQueryClient()
  const removeDownload = useRemoveDownload()

  useEffect(
    () =>
      sender.onReplies((replies) => {
        const withdrawn = replies.filter(({ result }) => result.error?.code === 'forbidden')
        for (const { queued } of withdrawn) void removeDownload(queued.item.itemId)
        // A submission changes results and charts too. Progress is laid over Home as it is.
        const submitted = replies.some(({ queued }) => queued.entry.kind === 'attempt.submit')
        if (submitted || withdrawn.length > 0) void queries.invalidateQueries()
      }),
    [sender, queries, removeDownload],
  )
  return null
}
