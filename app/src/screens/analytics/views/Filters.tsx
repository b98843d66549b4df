import { joinFacts, t } from '@hybrid-school/core'
import { useQuery } from '@tanstack/react-query'
import { format } from 'date-fns/format'
import { subMonths } from 'date-fns/subMonths'
import { useState } from 'react'
import { filterChoicesQuery } from '../../../api/analytics'
import { Button, PickerField, Sheet } from '../../../components/ui'
import { useApi } from '../../../stores/session'
import { usePeriod } from '../useTerms'
import {
  describePeriod,
  isFiltered,
  monthName,
  monthsOf,
  monthsPeriod,
  NO_FILTER,
  selectionOf,
  type FilterParams,
  type ViewParams,
} from '../viewParams'

const MONTHS_OFFERED = 60
const BY_MONTH = 'months'
const periodOptions = () => [
  ...['7', '30', '90', '365'].map((value) => ({ value, label: describePeriod(value) })),
  { value: BY_MONTH, label: t('Choose months') },
]

const recentMonths = () =>
  Array.from({ length: MONTHS_OFFERED }, (_, ago) => format(subMonths(Date.now(), ago), 'yyyy-MM'))

export const useFilterChoices = ({ scope, scopeId, period }: ViewParams) =>
  useQuery(filterChoicesQuery(useApi(), selectionOf({ scope, scopeId, period })))

export function useFilterWords(view: ViewParams) {
  const test = useFilterChoices(view).data?.tests.find(({ testId }) => testId === view.testId)
  return joinFacts(
    view.subject,
    view.testId && (test?.title ?? t('One test')),
    usePeriod(view).name,
  )
}

interface FiltersProps {
  view: ViewParams
  onFilter: (change: FilterParams) => void
}

export function Filters({ view, onFilter }: FiltersProps) {
  const [open, setOpen] = useState(false)
  const close = () => setOpen(false)
  const count = [view.subject, view.testId, view.period, view.compare].filter(Boolean).length
  return (
    <>
      <Button
        compact
        variant={count > 0 ? 'primary' : 'secondary'}
        icon="options-outline"
        label={count > 0 ? t('Filters ({count})', { count }) : t('Filters')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={t('Filters')}
        onClose={close}
        footer={
          <>
            <Button
              grow
              variant="secondary"
              label={t(/* translators: a verb: remove the filters */ 'Clear')}
              disabled={!isFiltered(view)}
              onPress={() => onFilter(NO_FILTER)}
            />
            <Button grow label={t('Done')} onPress={close} />
          </>
        }
      >
        <FilterFields view={view} onFilter={onFilter} />
      </Sheet>
    </>
  )
}

function FilterFields({ view, onFilter }: FiltersProps) {
  const { subjects = [], tests = [] } = useFilterChoices(view).data ?? {}
  const { subject = '', testId = '', period = '' } = view
  const shown = usePeriod(view)
  const months = monthsOf(period)
  const [recent] = useState(recentMonths)
  const monthOptions = recent.map((value) => ({ value, label: monthName(value) }))

  // A filter outlives a change of group, so what is chosen is offered even where it has no results.
  const subjectOptions = [...new Set(['', ...subjects, subject])].map((value) => ({
    value,
    label: value || t('All subjects'),
  }))
  const testOptions = tests
    .filter((test) => !subject || test.subject === subject || test.testId === testId)
    .map((test) => ({ value: test.testId, label: test.title }))
  if (testId && !testOptions.some(({ value }) => value === testId)) {
    testOptions.push({ value: testId, label: t('A test with no results here') })
  }

  return (
    <>
      <PickerField
        label={t('Subject')}
        options={subjectOptions}
        value={subject}
        onChange={(value) => onFilter({ subject: value || undefined, testId: undefined })}
      />
      <PickerField
        label={t('Test')}
        options={[{ value: '', label: t('All tests') }, ...testOptions]}
        value={testId}
        onChange={(value) => onFilter({ testId: value || undefined, compare: undefined })}
      />
      <PickerField
        label={t(/* translators: a span of time */ 'Period')}
        options={[...shown.options, ...periodOptions()]}
        value={months ? BY_MONTH : shown.value}
        onChange={(value) =>
          onFilter({
            period: value === BY_MONTH ? monthsPeriod(recent[0]!) : shown.paramOf(value),
            compare: undefined,
          })
        }
      />
      {shown.earlierTerms.length > 0 && (
        <PickerField
          label={t('Compare with')}
          options={[
            { value: '', label: t('No other term') },
            ...shown.earlierTerms.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={view.compare ?? ''}
          onChange={(value) => onFilter({ compare: value || undefined })}
        />
      )}
      {months && (
        <>
          <PickerField
            label={t('First month')}
            options={monthOptions}
            value={months.first}
            onChange={(first) =>
              onFilter({ period: monthsPeriod(first, first > months.last ? first : months.last) })
            }
          />
          <PickerField
            label={t('Last month')}
            options={monthOptions.filter(({ value }) => value >= months.first)}
            value={months.last}
            onChange={(last) => onFilter({ period: monthsPeriod(months.first, last) })}
          />
        </>
      )}
    </>
  )
}
