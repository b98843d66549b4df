import { phrase, t } from '@hybrid-school/core'
import { useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query'
import { useCallback, useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useOnline } from '../../api/connectivity'
import { failureMessage, isRefusal } from '../../api/failure'
import { Button, EmptyNote, OfflineNote, Page, Skeleton, toast } from '../../components/ui'
import { PdfView } from '../../platform/PdfView'
import { printFile, saveFile, shareFile } from '../../platform/saveFile'
import type { MadeFile } from '../../platform/saveFile.types'
import { space } from '../../theme'

export const FAILED = phrase('Report failed, try again.')

const ACTIONS = [
  {
    label: phrase(/* translators: a verb */ 'Download'),
    handOver: saveFile,
    done: phrase('Report saved.'),
    failed: phrase('Download failed, try again.'),
  },
  {
    label: phrase(/* translators: a verb */ 'Print'),
    handOver: printFile,
    failed: phrase('Print failed, try again.'),
  },
  {
    label: phrase(/* translators: a verb */ 'Share'),
    handOver: shareFile,
    failed: phrase('Share failed, try again.'),
  },
]

interface PdfPageProps {
  title: string
  eyebrow?: string
  action?: ReactNode
  query: { data?: { file: MadeFile }; error: Error | null }
  queryKey: QueryKey
}

/** Shows a PDF that the server makes, to download, print or share. */
export function PdfPage({ query: { data: report, error }, queryKey, ...heading }: PdfPageProps) {
  const queries = useQueryClient()
  const online = useOnline()
  const [unreadable, setUnreadable] = useState(false)
  const noteUnreadable = useCallback(() => setUnreadable(true), [])

  const action = useMutation({
    mutationFn: ({ handOver }: (typeof ACTIONS)[number]) => handOver(report!.file),
    onSuccess: (finished, { done }) => finished && done && toast(t(done)),
    onError: (_, { failed }) => toast(t(failed), 'bad'),
  })

  function retry() {
    setUnreadable(false)
    void queries.resetQueries({ queryKey })
  }

  function content() {
    if (report && !unreadable) return <PdfView file={report.file} onError={noteUnreadable} />
    if (!error && !unreadable) return <Skeleton />
    if (!online) return <OfflineNote onRetry={retry} />
    return (
      <EmptyNote
        icon="alert-circle-outline"
        tone="bad"
        title={t(FAILED)}
        detail={isRefusal(error) ? failureMessage(error) : undefined}
        action={{ label: t('Retry'), onPress: retry }}
      />
    )
  }

  return (
    <Page
      back
      narrow
      scroll={false}
      {...heading}
      footer={ACTIONS.map((each) => (
        <Button
          key={each.label.text}
          grow
          variant={each.handOver === shareFile ? 'primary' : 'secondary'}
          label={t(each.label)}
          disabled={!report}
          busy={action.isPending && action.variables === each}
          style={styles.action}
          onPress={() => action.mutate(each)}
        />
      ))}
    >
      {content()}
    </Page>
  )
}

const styles = StyleSheet.create({ action: { paddingHorizontal: space.md } })
