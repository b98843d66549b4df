import { phrase, t } from '@hybrid-school/core'
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { useCallback, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useOnline } from '../../api/connectivity'
import { failureMessage, isRefusal } from '../../api/failure'
import { readCsv, reportQuery } from '../../api/reports'
import { Button, EmptyNote, OfflineNote, Page, Skeleton, toast } from '../../components/ui'
import type { ScreenProps } from '../../navigation/types'
import { PdfView } from '../../platform/PdfView'
import { printFile, saveFile, shareFile } from '../../platform/saveFile'
import { useApi } from '../../stores/session'
import { space } from '../../theme'
import { selectionOf } from '../analytics/viewParams'

const FAILED = phrase('Report failed, try again.')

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

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const api = useApi()
  const queries = useQueryClient()
  const online = useOnline()
  const selection = selectionOf(route.params)
  const options = reportQuery(api, selection)
  const { data: report, error } = useQuery(options)
  const [unreadable, setUnreadable] = useState(false)
  const noteUnreadable = useCallback(() => setUnreadable(true), [])

  const action = useMutation({
    mutationFn: ({ handOver }: (typeof ACTIONS)[number]) => handOver(report!.file),
    onSuccess: (finished, { done }) => finished && done && toast(t(done)),
    onError: (_, { failed }) => toast(t(failed), 'bad'),
  })
  const csv = useMutation({
    mutationFn: async () =>
      saveFile(
        await readCsv(api, selection, report?.file.filename.replace(/\.pdf$/, '') ?? t('Report')),
      ),
    onSuccess: (finished) => finished && toast(t('CSV saved.')),
    onError: () => toast(t(FAILED), 'bad'),
  })

  function retry() {
    setUnreadable(false)
    void queries.resetQueries({ queryKey: options.queryKey })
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
      title={t('Report')}
      eyebrow={report?.title}
      action={
        <Button
          compact
          variant="secondary"
          label={t('CSV')}
          accessibilityLabel={t('Export CSV')}
          icon="grid-outline"
          busy={csv.isPending}
          onPress={csv.mutate}
        />
      }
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
