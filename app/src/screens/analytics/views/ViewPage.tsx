import { joinFacts, t } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { overviewQuery } from '../../../api/analytics'
import { Inline, OfflineBanner, Page, QueryView, useWideLayout } from '../../../components/ui'
import { StyleSheet, View } from 'react-native'
import { useApi } from '../../../stores/session'
import { useLive, useRefreshAnalytics } from '../useLive'
import { selectionOf, type FilterParams, type ViewParams } from '../viewParams'
import { ExportButton } from './ExportButton'
import { Filters, useFilterWords } from './Filters'
import { Overview } from './Overview'

export interface ViewPageProps {
  view: ViewParams
  /** Its filter is about to change, so its figures would only flash by. */
  unsettled?: boolean
  onFilter: (change: FilterParams) => void
  /** A tab's title. Without one, the page is named after its scope and has a way back. */
  title?: string
  above?: ReactNode
  chooser?: (name?: string) => ReactNode
}

export function ViewPage({ view, unsettled, onFilter, title, above, chooser }: ViewPageProps) {
  const wide = useWideLayout()
  const query = useQuery({
    ...overviewQuery(useApi(), selectionOf(view)),
    ...useLive(),
    enabled: !unsettled,
  })
  const name = query.data?.name
  return (
    <Page
      back={!title}
      title={title ?? name ?? t('Results')}
      eyebrow={joinFacts(
        title
          ? name
          : t(
              /* translators: whose results these are */ '{scope, select, student {student} group {group} school {school} network {network} other {test}}',
              { scope: view.scope },
            ),
        query.data?.school,
        useFilterWords(view),
      )}
      onRefresh={useRefreshAnalytics()}
      action={<ExportButton view={view} />}
    >
      <Inline gap="md">
        {!!above && <View style={wide ? styles.beside : styles.over}>{above}</View>}
        <Inline style={styles.beside}>
          {chooser?.(name)}
          <Filters view={view} onFilter={onFilter} />
        </Inline>
      </Inline>
      <QueryView query={query}>
        {(analytics) => (
          <>
            <OfflineBanner />
            <Overview key={view.scopeId} view={view} analytics={analytics} onFilter={onFilter} />
          </>
        )}
      </QueryView>
    </Page>
  )
}

const styles = StyleSheet.create({ over: { width: '100%' }, beside: { flex: 1 } })
