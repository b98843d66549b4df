import { t } from '@hybrid-school/core'
import { useMutation, useQuery } from '@tanstack/react-query'
import { readCsv, reportQuery } from '../../api/reports'
import { SideButton, toast } from '../../components/ui'
import type { ScreenProps } from '../../navigation/types'
import { saveFile } from '../../platform/saveFile'
import { useApi } from '../../stores/session'
import { selectionOf } from '../analytics/viewParams'
import { FAILED, PdfPage } from './PdfPage'

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const api = useApi()
  const selection = selectionOf(route.params)
  const options = reportQuery(api, selection)
  const query = useQuery(options)
  const report = query.data
  const csv = useMutation({
    mutationFn: async () =>
      saveFile(
        await readCsv(api, selection, report?.file.filename.replace(/\.pdf$/, '') ?? t('Report')),
      ),
    onSuccess: (finished) => finished && toast(t('CSV saved.')),
    onError: () => toast(t(FAILED), 'bad'),
  })

  return (
    <PdfPage
      title={t('Report')}
      eyebrow={report?.title}
      query={query}
      queryKey={options.queryKey}
      action={
        <SideButton
          label={t('CSV')}
          accessibilityLabel={t('Export CSV')}
          icon="grid-outline"
          busy={csv.isPending}
          onPress={csv.mutate}
        />
      }
    />
  )
}
