import { t } from '@hybrid-school/core'
import { queryOptions, useQuery } from '@tanstack/react-query'
import { readGradebookFile } from '../../api/gradebook'
import { MADE_ANEW } from '../../api/reports'
import type { ScreenProps } from '../../navigation/types'
import { useApi } from '../../stores/session'
import { PdfPage } from '../reports/PdfPage'

export function TakeHomeScreen({ route: { params } }: ScreenProps<'TakeHome'>) {
  const api = useApi()
  const title = params.studentId ? t('Take-home page') : t('Take-home pages')
  const options = queryOptions({
    ...MADE_ANEW,
    queryKey: ['take-home', params, title],
    queryFn: async () => ({ file: await readGradebookFile(api, params, 'pdf', title) }),
  })
  return <PdfPage title={title} query={useQuery(options)} queryKey={options.queryKey} />
}
