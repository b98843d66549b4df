import { joinFacts, t, type Coverage } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { ALL_TIME, coverageChoicesQuery, type CoverageChoice } from '../../../api/analytics'
import { Button, EmptyNote, Page, QueryView, Segments, Sheet } from '../../../components/ui'
import type { TabProps } from '../../../navigation/types'
import { useAccount, useApi } from '../../../stores/session'
import { useTerms } from '../useTerms'
import { termPeriod } from '../viewParams'
import { CoverageChooser, useArchivedGroups, useSchoolNames } from './CoverageChooser'
import { useFilterChoices } from './Filters'
import { ViewPage, type ViewPageProps } from './ViewPage'
import { CHOICE_WORDS, COVERAGE_NAMES } from './coverageWords'

const SCOPES = ['student', 'group', 'school', 'network'] as const

/** Until a subject or a test is chosen, a teacher's view is of their own subject. */
function OnOwnSubject({ anySubject, view, ...page }: ViewPageProps & { anySubject: boolean }) {
  const choices = useFilterChoices(view)
  const isChosen = anySubject || !!view.subject || !!view.testId
  return (
    <ViewPage
      {...page}
      view={isChosen ? view : { ...view, subject: choices.data?.ownSubject }}
      unsettled={!isChosen && choices.isLoading}
    />
  )
}

export function AnalyticsScreen({ route, navigation }: TabProps<'Analytics'>) {
  const api = useApi()
  const { role, schoolId, networkId } = useAccount().membership
  const { scope: asked, scopeId: askedId, anySubject, ...filter } = route.params ?? {}
  const tabs = SCOPES.filter((value) => value !== 'network' || role === 'admin').map((value) => ({
    value,
    label: t(COVERAGE_NAMES[value]),
  }))
  const scope =
    tabs.find(({ value }) => value === asked)?.value ?? (role === 'admin' ? 'network' : 'group')

  const [lastOpened, setLastOpened] = useState<Partial<Record<Coverage, string>>>({})
  const [choosing, setChoosing] = useState(false)
  const choosable = scope === 'network' ? 'school' : scope
  const words = CHOICE_WORDS[choosable]
  const choices = useQuery(coverageChoicesQuery(api, choosable))
  const first = choices.data?.items[0]?.id
  const usual = { student: undefined, group: first, school: schoolId ?? first, network: networkId }
  const scopeId = (asked === scope ? askedId : undefined) ?? usual[scope]

  const schoolOf = useSchoolNames()
  const chosen = choices.data?.items.find(({ id }) => id === scopeId)
  const chosenName = chosen && joinFacts(chosen.name, scope === 'group' && schoolOf(chosen))

  const terms = useTerms()
  const archived = useArchivedGroups(choosable)
  /** An archived group opens on its own last term, which is no period for the next that is chosen. */
  function periodFor({ archivedAt }: CoverageChoice) {
    if (!archivedAt) return chosen || scope !== 'group' ? filter.period : undefined
    const last = terms.find(({ to }) => to <= archivedAt)
    return last ? termPeriod(last.id) : ALL_TIME
  }

  function choose(choice: CoverageChoice) {
    setChoosing(false)
    const period = periodFor(choice)
    const compare = period === filter.period ? filter.compare : undefined
    navigation.setParams({ scope, scopeId: choice.id, period, compare })
  }

  const segments = (
    <Segments
      label={t('Whose results')}
      options={tabs}
      value={scope}
      onChange={(next) => {
        setLastOpened({ ...lastOpened, [scope]: scopeId })
        if (next !== scope) navigation.setParams({ scope: next, scopeId: lastOpened[next] })
      }}
    />
  )

  if (!scopeId) {
    return (
      <Page title={t('Analytics')} eyebrow={scope === 'student' ? t(words.choose) : undefined}>
        {segments}
        <QueryView query={choices}>
          {({ items }) =>
            items.length + archived.length > 0 ? (
              <CoverageChooser scope={choosable} onChoose={choose} />
            ) : (
              <EmptyNote
                icon="people-outline"
                title={t(words.none)}
                detail={
                  role === 'admin'
                    ? t('Add them in the Console. Their results appear here.')
                    : t('Ask your administrator to add you to a group that has students.')
                }
              />
            )
          }
        </QueryView>
      </Page>
    )
  }

  const hasOthers = scope !== 'network' && (choices.data?.items.length ?? 0) + archived.length > 1
  return (
    <OnOwnSubject
      title={t('Analytics')}
      view={{ ...filter, scope, scopeId }}
      anySubject={role === 'admin' || !!anySubject}
      onFilter={(change) =>
        navigation.setParams('subject' in change ? { ...change, anySubject: 'yes' } : change)
      }
      above={segments}
      chooser={(name) =>
        hasOthers && (
          <>
            <Button
              compact
              grow
              variant="secondary"
              label={chosenName ?? name ?? t(words.choose)}
              accessibilityLabel={t(words.change(chosenName ?? name ?? t('None')))}
              iconAfter="chevron-down"
              onPress={() => setChoosing(true)}
            />
            <Sheet visible={choosing} title={t(words.choose)} onClose={() => setChoosing(false)}>
              <CoverageChooser scope={choosable} onChoose={choose} />
            </Sheet>
          </>
        )
      }
    />
  )
}
