import { handleOf, joinFacts, t } from '@hybrid-school/core'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import {
  coverageChoicesQuery,
  type ChoosableCoverage,
  type CoverageChoice,
} from '../../../api/analytics'
import { CheckRow, QueryView, Row, Text, TextField } from '../../../components/ui'
import { useApi } from '../../../stores/session'
import { Remark, ShortList } from '../parts'
import { CHOICE_WORDS } from './coverageWords'
import { useSearch } from '../../../components/useSearch'

const SCOPE_ICONS = {
  student: 'person-outline',
  group: 'people-outline',
  school: 'school-outline',
} as const

/** Names a group's school, where the viewer has more than one. */
export function useSchoolNames() {
  const schools = useQuery(coverageChoicesQuery(useApi(), 'school')).data?.items ?? []
  return ({ schoolId }: CoverageChoice) =>
    schools.length > 1 ? schools.find(({ id }) => id === schoolId)?.name : undefined
}

export function useArchivedGroups(scope: ChoosableCoverage) {
  const enabled = scope === 'group'
  const { data } = useQuery({ ...coverageChoicesQuery(useApi(), 'archived'), enabled })
  return (enabled && data?.items) || []
}

interface CoverageChooserProps {
  scope: ChoosableCoverage
  onChoose: (choice: CoverageChoice) => void
}

export function CoverageChooser({ scope, onChoose }: CoverageChooserProps) {
  const api = useApi()
  const { q, field } = useSearch()
  const [archived, setArchived] = useState(false)
  const hasArchived = useArchivedGroups(scope).length > 0
  const query = useQuery({
    ...coverageChoicesQuery(api, archived && hasArchived ? 'archived' : scope, q),
    placeholderData: keepPreviousData,
  })
  const schoolOf = useSchoolNames()
  const words = CHOICE_WORDS[scope]
  return (
    <>
      <TextField label={t(words.search)} placeholder={t(words.search)} {...field} />
      {hasArchived && (
        <CheckRow label={t('Archived groups')} checked={archived} onChange={setArchived} />
      )}
      <QueryView query={query}>
        {({ items, nextCursor }) => (
          <>
            {items.length === 0 && <Remark>{t(words.noMatch)}</Remark>}
            <ShortList items={items} moreLabel={t(words.more)} first={30}>
              {(choice) => (
                <Row
                  key={choice.id}
                  icon={SCOPE_ICONS[scope]}
                  title={choice.name}
                  detail={
                    handleOf(choice) ??
                    joinFacts(
                      schoolOf(choice),
                      choice.archivedAt &&
                        t('archived in {year}', { year: choice.archivedAt.slice(0, 4) }),
                    )
                  }
                  onPress={() => onChoose(choice)}
                />
              )}
            </ShortList>
            {!!nextCursor && (
              <Text variant="caption">{t('There are more. Search to find them.')}</Text>
            )}
          </>
        )}
      </QueryView>
    </>
  )
}
