import { currentTermOf, NewTerm, t, type Term } from '@hybrid-school/core'
import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { deleteTerm, saveTerm, termsQuery } from '../../api/terms'
import { DateTimeField } from '../../components/DateTimeField'
import {
  Badge,
  Button,
  confirm,
  EmptyNote,
  FocusCard,
  IconButton,
  Page,
  QueryView,
  Row,
  RowList,
} from '../../components/ui'
import { useApi } from '../../stores/session'
import { BoundText } from './forms'
import { useRosterChange } from './hooks'
import { Refusal } from './parts'
import { FormSheet } from './RecordSheet'
import { dayOfTerm, describeTerm } from './words'

/** The Console's way to the terms. */
export function TermsRow() {
  const navigation = useNavigation()
  const terms = useQuery(termsQuery(useApi())).data
  const running = terms?.find(({ state }) => state === 'running')
  return (
    <Row
      icon="calendar-outline"
      title={t('Terms and the year’s end')}
      detail={terms && (running?.name ?? t('No term is running'))}
      onPress={() => navigation.navigate('Terms')}
    />
  )
}

function YearEndCard({ term }: { term: Term }) {
  const navigation = useNavigation()
  const onPress = () => navigation.navigate('YearEnd', { termId: term.id })
  return term.endsYear ? (
    <FocusCard
      eyebrow={term.name}
      title={t('The year’s end is scheduled')}
      detail={t('This plan takes effect on the day after {day}.', { day: dayOfTerm(term.to) })}
      action={{ label: t('Change or call off'), onPress }}
    />
  ) : (
    <FocusCard
      eyebrow={t('The year’s end')}
      title={t('Move groups up, and archive last year')}
      detail={t('You see what will change before anything does.')}
      action={{ label: t('End the year'), onPress }}
    />
  )
}

export function TermsScreen() {
  const query = useQuery(termsQuery(useApi()))
  const [sheet, setSheet] = useState<{ term?: Term }>()
  const last = query.data?.find(({ endsYear }) => endsYear) ?? currentTermOf(query.data ?? [])
  return (
    <Page
      back
      narrow
      title={t('Terms')}
      action={<IconButton icon="add" label={t('Add term')} onPress={() => setSheet({})} />}
    >
      <QueryView query={query} needsConnection>
        {(terms) =>
          terms.length === 0 ? (
            <EmptyNote
              icon="calendar-outline"
              title={t('No terms yet')}
              detail={t('Add one with the + button. Analytics and reports then open on it.')}
            />
          ) : (
            <>
              {last && <YearEndCard term={last} />}
              <RowList>
                {[...terms].reverse().map((term) => (
                  <Row
                    key={term.id}
                    icon="calendar-outline"
                    tone={term.state === 'running' ? 'accent' : 'neutral'}
                    title={term.name}
                    detail={describeTerm(term)}
                    trailing={term.state === 'running' && <Badge tone="good" label={t('Now')} />}
                    onPress={() => setSheet({ term })}
                  />
                ))}
              </RowList>
            </>
          )
        }
      </QueryView>
      {sheet && <TermSheet term={sheet.term} onClose={() => setSheet(undefined)} />}
    </Page>
  )
}

function TermSheet({ term, onClose }: { term?: Term; onClose: () => void }) {
  const api = useApi()
  const deletion = useRosterChange((id: string) => deleteTerm(api, id), onClose)
  async function remove({ id, name }: Term) {
    const question = {
      title: t('Delete {term}?', { term: name }),
      message: t('No result is lost. Enter the same dates again to get its figures back.'),
      confirmLabel: t('Delete'),
      destructive: true,
    }
    if (await confirm(question)) deletion.mutate(id)
  }
  return (
    <FormSheet
      isNew={!term}
      title={term ? t('Edit term') : t('New term')}
      schema={NewTerm}
      initial={{ name: term?.name ?? '', from: term?.from ?? '', to: term?.to ?? '' }}
      onSave={(fields) => saveTerm(api, term?.id, fields)}
      onClose={onClose}
    >
      {(bind) => {
        function day(name: 'from' | 'to') {
          const { value, error, onChange } = bind(name)
          return {
            error,
            value: value || null,
            onChange: (day: string | null) => onChange(day ?? ''),
          }
        }
        return (
          <>
            <BoundText
              label={t('Name')}
              placeholder={t('Such as Term 1, 2027')}
              {...bind('name')}
            />
            <DateTimeField dayOnly label={t('First day')} {...day('from')} />
            <DateTimeField dayOnly label={t('Last day')} {...day('to')} />
            <Refusal error={deletion.error} />
            {term && (
              <Button
                compact
                variant="danger"
                label={t('Delete term')}
                busy={deletion.isPending}
                onPress={() => void remove(term)}
              />
            )}
          </>
        )
      }}
    </FormSheet>
  )
}
