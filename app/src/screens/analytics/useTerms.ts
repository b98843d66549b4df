import { currentTermOf, t } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { ALL_TIME, opensOnTerm } from '../../api/analytics'
import { termsQuery } from '../../api/terms'
import { useApi } from '../../stores/session'
import { describePeriod, selectionOf, termIdOf, termPeriod, type ViewParams } from './viewParams'

/** The terms that have begun, newest first. */
export function useTerms() {
  const terms = useQuery(termsQuery(useApi())).data ?? []
  return terms.filter(({ state }) => state !== 'upcoming').reverse()
}

/** The period that a view shows, also when its address names none. */
export function usePeriod(view: ViewParams) {
  const terms = useTerms()
  const usual = opensOnTerm(selectionOf(view)) ? currentTermOf([...terms].reverse()) : undefined
  const term = terms.find(({ id }) => id === termIdOf(view.period)) ?? usual
  const unknownTerm = termIdOf(view.period) && t('One term')
  return {
    term,
    value: term ? termPeriod(term.id) : view.period || ALL_TIME,
    name: term?.name ?? (unknownTerm || describePeriod(view.period)),
    /** For a picker. */
    options: [
      ...terms.map(({ id, name }) => ({ value: termPeriod(id), label: name })),
      { value: ALL_TIME, label: describePeriod(ALL_TIME) },
    ],
    earlierTerms: term ? terms.filter(({ from }) => from < term.from) : [],
    /** What the address holds for a choice: nothing, for the one that it opens on. */
    paramOf(value: string) {
      const opens = opensOnTerm(selectionOf({ ...view, period: undefined })) && terms[0]
      return value === (opens ? termPeriod(opens.id) : ALL_TIME) ? undefined : value
    },
  }
}
